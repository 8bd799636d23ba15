import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { expect, it } from 'vitest';
import { openStore } from './open-store';

it('lets a writer wait for the searches under way, also failed ones, but not for later ones', async () => {
  const store = await openStore(openNodeDatabase());
  const order = [];
  const search = store.searching(async () => {
    for (const step of [1, 2, 3]) order.push(...(await store.query('SELECT ? AS step', [step])));
    throw new Error('refused');
  });
  const written = store.searchesDone().then(() => order.push('write'));
  void store.searching(() => new Promise(() => {}));
  await expect(search).rejects.toThrow('refused');
  await written;
  expect(order).toEqual([{ step: 1 }, { step: 2 }, { step: 3 }, 'write']);
});

it('does not let a transaction wait for good on a search that is queued behind it', async () => {
  const store = await openStore(openNodeDatabase());
  const [search] = await store.transaction(async () => {
    const queued = store.searching(() => store.query('SELECT 1 AS found'));
    await store.searchesDone();
    return [queued];
  });
  expect(await search).toEqual([{ found: 1 }]);
});
