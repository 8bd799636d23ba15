import dayjs, { type Dayjs } from 'dayjs';
import weekdayPlugin from 'dayjs/plugin/weekday.js';
import type { Span } from '../model';
import { dayOfSerial, partsOf, serialOf, weekdayOf, type Serial } from './days';
import { FIRST_YEAR, LAST_YEAR } from './limits';
import type { DateKind, DateMeaning, DateContext, WrittenDate } from './date-match';
import { holds, shows } from './signs';

dayjs.extend(weekdayPlugin);

/** Weeks run from Monday to Sunday, whatever the device's language. */
const MONDAY_FIRST: ILocale = { name: 'monday-first', weekStart: 1, formats: {}, relativeTime: {} };
const HALF_A_YEAR = 182;

export function dateOfSerial(serial: Serial): Dayjs {
  return dayjs(dayOfSerial(serial));
}

export function serialOfDate(date: Dayjs): Serial {
  return serialOf(date.year(), date.month() + 1, date.date());
}

function existing(year: number, month: number, day: number): Serial | null {
  const serial = serialOf(year, month, day);
  return day >= 1 && (day <= 28 || serial < serialOf(year, month + 1, 1)) ? serial : null;
}

/** Every day within reach of `around` that the written parts could mean, in order. */
export function candidatesFor({ year, month, day }: WrittenDate, around: Serial): Serial[] {
  if (month !== undefined && (month < 1 || month > 12)) return [];
  if (year !== undefined && (year < FIRST_YEAR || year > LAST_YEAR)) return [];
  if (year !== undefined && month !== undefined) {
    const serial = existing(year, month, day);
    return serial === null ? [] : [serial];
  }
  const here = partsOf(around);
  const found: Serial[] = [];
  // Two years either way always hold a February 29.
  for (let step = -2; step <= 2; step++) {
    const serial =
      month === undefined
        ? existing(here.year, here.month + step, day)
        : existing(here.year + step, month, day);
    if (serial !== null) found.push(serial);
  }
  return found;
}

/** The later one on a tie. */
export function nearest(days: Serial[], target: Serial): Serial | undefined {
  let best = days[0];
  for (const day of days) {
    if (best === undefined || Math.abs(day - target) <= Math.abs(best - target)) best = day;
  }
  return best;
}

/** A missing year is the one nearest today. Null for a day that does not exist. */
export function writtenDay(
  kind: DateKind,
  written: WrittenDate,
  context: DateContext,
): DateMeaning | null {
  const { today } = context;
  const { year, month = 0 } = written;
  const thisYears =
    !year && month >= 1 && month <= 12 && existing(context.year, month, written.day);
  const day =
    thisYears && Math.abs(thisYears - today) < HALF_A_YEAR
      ? thisYears
      : nearest(candidatesFor(written, today), today);
  return day === undefined ? null : { kind, from: day, to: day, written };
}

/** "The 20th of next month". */
export function dayInMonth(
  monthsAhead: number,
  day: number,
  context: DateContext,
): DateMeaning | null {
  const serial = existing(context.year, context.month + monthsAhead, day);
  return serial === null ? null : { kind: 'relative', from: serial, to: serial };
}

/** "The 20th": the next one, or the last one in a sentence about the past. */
export function dayOfMonth(day: number, context: DateContext, isPast: boolean): DateMeaning | null {
  const days = candidatesFor({ day }, context.today);
  const serial = isPast
    ? days.filter((candidate) => candidate <= context.today).pop()
    : days.find((candidate) => candidate >= context.today);
  if (serial === undefined) return null;
  return { kind: 'dayOfMonth', from: serial, to: serial, written: { day } };
}

/** February and March share their weekdays, and mail is mostly about what is to come. */
const LOOKING_AHEAD_DAYS = 10;

/** "Friday the 20th". */
export function nearestOnWeekday(
  written: WrittenDate,
  weekday: number,
  { today }: DateContext,
): Serial | undefined {
  return nearest(
    candidatesFor(written, today).filter((day) => weekdayOf(day) === weekday),
    today + LOOKING_AHEAD_DAYS,
  );
}

/** "Fri 20", where a near month has such a day. */
export function dayOnWeekday(
  day: number,
  weekday: number,
  context: DateContext,
  doubtful = false,
): DateMeaning | null {
  const written = { day };
  const serial = nearestOnWeekday(written, weekday, context);
  // A heading may still give a row its month.
  const from = serial ?? (doubtful ? candidatesFor(written, context.today)[0] : undefined);
  return from === undefined ? null : { kind: 'dayOfMonth', from, to: from, written, doubtful };
}

/** The century that puts a two-digit year at most 20 years ahead. */
export function fullYear(twoDigits: number, context: DateContext): number {
  return twoDigits + (2000 + twoDigits > context.year + 20 ? 1900 : 2000);
}

/** `from` itself, if it is that weekday. */
export function nextWeekday(weekday: number, from: Serial): Serial {
  return from + ((weekday - weekdayOf(from) + 7) % 7);
}

export function weekdayInWeek(weekday: number, weeksAhead: number, today: Serial): Serial {
  const date = dateOfSerial(today).locale(MONDAY_FIRST);
  return serialOfDate(date.weekday(weeksAhead * 7 + weekday));
}

export function speaksOfThePast(context: DateContext, span: Span): boolean {
  return shows('past', context, span) && !shows('future', context, span);
}

export type Tense = 'past' | 'future' | 'open';

/** Which way a whole question looks. */
export function tenseAsked(context: DateContext): Tense {
  const { length } = context.text;
  if (holds('asksFuture', context, 0, length)) return 'future';
  return holds('asksPast', context, 0, length) || holds('bill', context, 0, length)
    ? 'past'
    : 'open';
}
