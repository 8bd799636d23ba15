import { expect, test } from 'vitest';
import { dateLabels } from './date-labels';
import { createTranslator } from './translator';

const en = dateLabels(createTranslator('en'), '2025-10-08');
const ja = dateLabels(createTranslator('ja'), '2025-10-08');

test('a row shows the time for today, and the year only when it differs', () => {
  expect(en.brief('2025-10-07T15:05:00Z')).toBe('12:05 AM');
  expect(en.brief('2025-10-07T14:55:00Z')).toBe('Oct 7');
  expect(en.brief('2002-08-22T03:00:00Z')).toBe('Aug 22, 2002');
  expect(ja.full('2025-10-07T06:05:00Z')).toBe('2025年10月7日(火) 15:05');
});

test('a range names its weekdays', () => {
  expect(en.range({ from: '2025-10-09', to: '2025-10-09' })).toBe('Thu, Oct 9');
  expect(en.range({ from: '2025-12-29', to: '2026-01-04' })).toBe('Mon, Dec 29 – Sun, Jan 4, 2026');
  expect(ja.range({ from: '2025-10-06', to: '2025-10-12' })).toBe('10月6日(月)〜10月12日(日)');
});
