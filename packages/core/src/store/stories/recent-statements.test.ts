import { expect, it } from 'vitest';
import { keepRecent } from './recent-statements';

it('keeps the statements that were used last, within a bound on their text', () => {
  const mail = { bodyText: 'x'.repeat(400_000) };
  const recent = new Map();
  for (const serial of [1, 2, 1, 3]) {
    keepRecent(recent, new Map([[serial, { serial, insight: { mail } }]]));
  }
  expect([...recent.keys()]).toEqual([1, 3]);
});
