import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createImapSource } from './client';
import { IMAP_LIMITS } from './limits';

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

async function list(uids, sinceUid, faults = {}) {
  const server = createFakeImap({ faults });
  for (const uid of uids) {
    server.folder().uidNext = uid;
    server.deliver([new Uint8Array()]);
  }
  const found = await createImapSource(server.account, server.openSocket).listUids(
    'INBOX',
    sinceUid,
  );
  return { found, searches: server.commands.filter((command) => command.includes('SEARCH')) };
}

it('finds new mail with one search', async () => {
  expect(await list(upTo(8), 5)).toEqual({ found: [6, 7, 8], searches: ['UID SEARCH UID 6:8'] });
});

it('does not take the last message for a new one when UIDNEXT is missing', async () => {
  expect(await list(upTo(5), 5, { omitUidNext: true })).toEqual({
    found: [],
    searches: ['UID SEARCH UID 6:*'],
  });
});

it('needs one search for a few messages among billions of UIDs', async () => {
  const uids = [7, 2_000_000_000, 4_294_967_295];
  expect(await list(uids, 0)).toEqual({ found: uids, searches: ['UID SEARCH UID 1:4294967295'] });
});

it('lists a large folder in ranges', async () => {
  const { found, searches } = await list(upTo(25_000), 0);
  expect(found).toEqual(upTo(25_000));
  expect(searches).toHaveLength(3);
});

it('misses nothing when a server keeps the low end of a capped result', async () => {
  function onCommand(command) {
    const [, first, last] = /SEARCH UID (\d+):(\d+)/.exec(command) ?? [];
    const uids = upTo(50).filter((uid) => uid >= first && uid <= last);
    if (first) return { untagged: `* SEARCH ${uids.slice(0, 7).join(' ')}\r\n`, reply: 'OK' };
  }
  expect((await list(upTo(50), 0, { onCommand })).found).toEqual(upTo(50));
});

it('lists exactly the UIDs above the last, whatever the gaps and the cap', async () => {
  const uid = fc.oneof(fc.integer({ min: 1, max: 60 }), fc.integer({ min: 1, max: 2 ** 31 }));
  const faults = fc.record({
    searchCap: fc.integer({ min: 1, max: 50 }),
    omitUidNext: fc.boolean(),
    unsolicited: fc.boolean(),
  });
  const uidList = fc.uniqueArray(uid, { maxLength: 40, size: 'max' });
  await fc.assert(
    fc.asyncProperty(uidList, fc.nat(60), faults, async (uids, sinceUid, chosen) => {
      uids.sort((a, b) => a - b);
      const { found } = await list(uids, sinceUid, chosen);
      expect(found).toEqual(uids.filter((each) => each > sinceUid));
    }),
    { seed: 1 },
  );
});

it('fails rather than report an empty folder when a search is refused', async () => {
  const onCommand = (command) => (command.includes('SEARCH') ? { reply: 'NO Later' } : undefined);
  await expect(list([1], 0, { onCommand })).rejects.toThrow('serverBusy');
});

it('gives up on a server that hands out UIDs one by one', async () => {
  const uids = upTo(IMAP_LIMITS.searchesPerFolder + 1);
  await expect(list(uids, 0, { searchCap: 1 })).rejects.toThrow('badResponse');
});
