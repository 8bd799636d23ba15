import { expect, test } from 'vitest';
import { listItems } from './list-items';

function itemsOf({ text = 'q', order = 'best', results = [], ...rest }, shown = {}) {
  const found = { text, results, count: results.length, rangeOnly: 0, schedule: [], ...rest };
  return listItems(
    { kind: 'found', search: { kind: 'lookup', request: { text, order }, ...found } },
    { starred: new Set(), unfolded: [], ...shown },
  );
}
const typesOf = (search, shown?) =>
  itemsOf(search, shown)
    .map(({ type }) => type)
    .join(' ');
const mail = (serial, story = serial) => ({ id: `m${serial}`, serial, story });
const results = [mail(1)];
const line = (date, offset) => ({ date, offset, messageId: 'm', state: 'plan' });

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
  expect(keyOf({ results: [mail(2), ...results] })).toBe(keyOf({ results }));
  expect(keyOf({ results, text: 'other' })).not.toBe(keyOf({ results }));
});

test('a story is folded under its leading row, until it is opened or the order is by date', () => {
  const story = { results: [mail(1), mail(2), mail(3, 1)] };
  expect(typesOf(story)).toBe('status answer row fold row');
  expect(typesOf(story, { unfolded: [1] })).toBe('status answer row fold row row');
  expect(typesOf({ ...story, order: 'newest' })).toBe('status answer row row row');
});

test('mail that only fits the range is set apart, and more is offered while there is more', () => {
  const search = { results: [mail(1), mail(2, 1)], rangeOnly: 1, nothingInRange: true, count: 70 };
  expect(typesOf(search)).toBe('status outOfRange answer row rangeOnly row more');
});

test('filters without a question have no answer', () => {
  expect(typesOf({ text: '', order: 'newest', results })).toBe('status row');
});
