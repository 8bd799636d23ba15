import { expect, test } from 'vitest';
import { listItems } from './list-items';

const itemsOf = (search) =>
  listItems({ kind: 'found', search: { text: 'q', results: [], schedule: [], ...search } });
const typesOf = (search) =>
  itemsOf(search)
    .map(({ type }) => type)
    .join(' ');
const results = [{ serial: 1 }];
const line = (date, offset) => ({ date, offset, messageId: 'm' });

test('a lookup has the answer above its rows, unless it found nothing', () => {
  expect(typesOf({ kind: 'lookup', results })).toBe('status answer row');
  expect(typesOf({ kind: 'lookup' })).toBe('status noMatch');
});

test('a schedule is grouped by day, has no answer, and keeps the rows below', () => {
  const schedule = [line('2025-10-06', 0), line('2025-10-06', 9), line('2025-10-10', 20)];
  const search = { kind: 'schedule', schedule, results };
  expect(typesOf(search)).toBe('status scheduleTitle day line line day line title row');
  expect(new Set(itemsOf(search).map(({ key }) => key)).size).toBe(9);
});

test('a row keeps its key when its question runs again, but not under another', () => {
  const keyOf = (search) => itemsOf({ kind: 'lookup', ...search }).at(-1).key;
  expect(keyOf({ results: [{ serial: 2 }, ...results] })).toBe(keyOf({ results }));
  expect(keyOf({ results, text: 'other' })).not.toBe(keyOf({ results }));
});
