import { expect, test } from 'vitest';
import { openingPlace, stepFrom } from './opening-place';

const body = [10, 50, 90].map((start) => ({ start, end: start + 5, kind: 'term' }));
const marks = { subject: [], body, best: 2 };

test('a message opens at its best match, or at the top without one', () => {
  expect(openingPlace(marks, null)).toEqual({ offset: 90, match: 2 });
  expect(openingPlace({ subject: [], body: [], best: null }, null)).toEqual({
    offset: null,
    match: null,
  });
});

test("an answer's passage comes before the best match, even with no match in it", () => {
  expect(openingPlace(marks, { start: 40, end: 70 })).toEqual({ offset: 40, match: 1 });
  expect(openingPlace(marks, { start: 20, end: 50 })).toEqual({ offset: 20, match: null });
});

test('stepping goes round, and leaves a passage for the matches on either side', () => {
  expect(stepFrom(body, { offset: 90, match: 2 }, 1)).toEqual({ offset: 10, match: 0 });
  expect(stepFrom(body, { offset: 10, match: 0 }, -1)).toEqual({ offset: 90, match: 2 });
  expect(stepFrom(body, { offset: 20, match: null }, 1).match).toBe(1);
  expect(stepFrom(body, { offset: 20, match: null }, -1).match).toBe(0);
});
