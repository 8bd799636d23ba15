import { expect, test } from 'vitest';
import { timeAgo } from './time-ago';
import { createTranslator } from './translator';

test.each([
  ['2025-10-08T12:00:20Z', 'just now'],
  ['2025-10-08T11:58:00Z', '2 min ago'],
  ['2025-10-08T08:30:00Z', '3 hr ago'],
  ['2025-10-07T11:00:00Z', '1 day ago'],
])('%s is %s', (time, words) => {
  expect(timeAgo(createTranslator('en').t, time, new Date('2025-10-08T12:00:00Z'))).toBe(words);
});
