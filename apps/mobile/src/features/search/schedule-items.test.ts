import { expect, test } from 'vitest';
import { scheduleItems } from './schedule-items';

const SCHEDULE = [
  ['2025-10-06', 'other'],
  ['2025-10-06', 'plan'],
  ['2025-10-06', 'changed'],
  ['2025-10-07', 'plan'],
  ['2025-10-08', 'other'],
].map(([date, state], offset) => ({ date, state, offset, messageId: 'a' }));

function outline(schedule, unfolded = []) {
  return scheduleItems(schedule, 'q', unfolded)
    .map((item) => (item.line?.state ?? item.type) + (item.last ? '.' : ''))
    .join(' ');
}

test('each day shows its plans, and folds the rest behind one row', () => {
  expect(outline(SCHEDULE)).toBe('scheduleTitle day plan dayFold day plan day dayFold.');
  expect(scheduleItems(SCHEDULE, 'q', [])[3]).toMatchObject({ changed: 1, others: 1 });
});

test('an open fold lists its lines in order', () => {
  expect(outline(SCHEDULE, ['2025-10-06', '2025-10-08'])).toBe(
    'scheduleTitle day plan dayFold other changed day plan day dayFold other.',
  );
});

test('the title tells when no line is a plan, and closes an empty card', () => {
  expect(scheduleItems(SCHEDULE.slice(-1), 'q', [])[0]).toMatchObject({ hasPlans: false });
  expect(outline([])).toBe('scheduleTitle.');
});
