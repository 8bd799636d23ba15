import type { Day, ScheduleLine } from '@mailsearch/core';

/** `last` closes the schedule's card. */
export type ScheduleItem = { key: string } & (
  | { type: 'scheduleTitle'; hasPlans: boolean; last: boolean }
  | { type: 'day'; day: Day }
  | { type: 'line'; line: ScheduleLine; last: boolean }
  | ({ type: 'dayFold' } & DayFold)
);

/** The row that stands for a day's lines that are not plans. */
export interface DayFold {
  day: Day;
  changed: number;
  others: number;
  open: boolean;
  last: boolean;
}

function byDay(schedule: readonly ScheduleLine[]): Map<Day, ScheduleLine[]> {
  const days = new Map<Day, ScheduleLine[]>();
  for (const line of schedule) {
    const lines = days.get(line.date);
    if (lines) lines.push(line);
    else days.set(line.date, [line]);
  }
  return days;
}

function dayItems(day: Day, lines: ScheduleLine[], list: string, open: boolean): ScheduleItem[] {
  const itemOf = (line: ScheduleLine): ScheduleItem => ({
    key: `line/${day}/${line.messageId}/${line.offset}/${list}`,
    type: 'line',
    line,
    last: false,
  });
  const folded = lines.filter(({ state }) => state !== 'plan');
  const changed = folded.filter(({ state }) => state === 'changed').length;
  const fold = { day, changed, others: folded.length - changed, open, last: false };
  return [
    { key: `day/${day}/${list}`, type: 'day', day },
    ...lines.filter(({ state }) => state === 'plan').map(itemOf),
    ...(folded.length > 0
      ? [{ key: `dayFold/${day}/${list}`, type: 'dayFold' as const, ...fold }]
      : []),
    ...(open ? folded.map(itemOf) : []),
  ];
}

/** Under each day its plans, and then one row that folds its other lines. */
export function scheduleItems(
  schedule: readonly ScheduleLine[],
  list: string,
  unfolded: readonly (number | Day)[],
): ScheduleItem[] {
  const hasPlans = schedule.some(({ state }) => state === 'plan');
  const items: ScheduleItem[] = [
    { key: 'schedule', type: 'scheduleTitle', hasPlans, last: false },
    ...[...byDay(schedule)].flatMap(([day, lines]) =>
      dayItems(day, lines, list, unfolded.includes(day)),
    ),
  ];
  return items.map((item, index) => (index === items.length - 1 ? { ...item, last: true } : item));
}
