import { expect, test } from 'vitest';
import { openingPlace, stepFrom } from './opening-place';

const body = [10, 50, 90].map((start) => ({ start, end: start + 5, kind: 'term' }));

test('a message opens at its passage, on the first match there if it has one', () => {
  expect(openingPlace(body, { start: 40, end: 100 })).toEqual({ offset: 40, match: 1 });
  expect(openingPlace(body, { start: 20, end: 50 })).toEqual({ offset: 20, match: null });
  expect(openingPlace(body, null)).toEqual({ offset: null, match: null });
});

test('stepping goes round, and leaves a passage for the matches on either side', () => {
  expect(stepFrom(body, { offset: 90, match: 2 }, 1)).toEqual({ offset: 10, match: 0 });
  expect(stepFrom(body, { offset: 10, match: 0 }, -1)).toEqual({ offset: 90, match: 2 });
  expect(stepFrom(body, { offset: 20, match: null }, 1).match).toBe(1);
  expect(stepFrom(body, { offset: 20, match: null }, -1).match).toBe(0);
});
