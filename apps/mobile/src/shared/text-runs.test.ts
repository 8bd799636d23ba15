import { expect, test } from 'vitest';
import { textRuns } from './text-runs';

const TEXT = 'pay the fee today';
const MARKS = [
  { start: 0, end: 3 },
  { start: 8, end: 11 },
];

const drawn = (part?) =>
  textRuns(TEXT, MARKS, part)
    .map(({ start, end, mark }) => (mark ? `[${TEXT.slice(start, end)}]` : TEXT.slice(start, end)))
    .join('');

test('marks fall on exactly their characters', () => {
  expect(drawn()).toBe('[pay] the [fee] today');
});

test('a part shows its share of a mark that crosses its edge', () => {
  expect(drawn({ start: 1, end: 9 })).toBe('[ay] the [f]');
  expect(drawn({ start: 3, end: 8 })).toBe(' the ');
});
