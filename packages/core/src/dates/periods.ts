import type { Dayjs } from 'dayjs';
import { dateOfSerial, nearest, serialOfDate, tenseAsked, weekdayInWeek } from './calendar';
import { serialOf, type Serial } from './days';
import { FIRST_YEAR, LAST_YEAR } from './limits';
import type { DateMeaning, DateContext } from './date-match';

export type Unit = 'day' | 'week' | 'weekend' | 'month' | 'year';

function period(from: Serial, to: Serial): DateMeaning {
  return { kind: 'period', from, to };
}

function moved({ today }: DateContext, count: number, unit: Unit): Dayjs {
  return dateOfSerial(today).add(count, unit === 'weekend' ? 'week' : unit);
}

/** The whole calendar unit that lies `shift` units ahead. Weeks run from Monday to Sunday. */
export function wholeUnit(unit: Unit, shift: number, context: DateContext): DateMeaning {
  if (unit === 'week' || unit === 'weekend') {
    const sunday = weekdayInWeek(6, shift, context.today);
    return period(sunday - (unit === 'week' ? 6 : 1), sunday);
  }
  const date = moved(context, shift, unit);
  return period(serialOfDate(date.startOf(unit)), serialOfDate(date.endOf(unit)));
}

/** From today to the day `count` units ahead, or back when it is negative. */
export function stretch(unit: Unit, count: number, context: DateContext): DateMeaning {
  const end = serialOfDate(moved(context, count, unit));
  return period(Math.min(context.today, end), Math.max(context.today, end));
}

export function wholeYear(year: number): DateMeaning | null {
  if (year < FIRST_YEAR || year > LAST_YEAR) return null;
  return period(serialOf(year, 1, 1), serialOf(year, 12, 31));
}

/** How far ahead of this month a question about plans is centred. */
const MONTHS_AHEAD = 3;

/** Without a year: the nearest such month, or in a question about the past the latest one begun. */
export function wholeMonth(
  month: number,
  year: number | undefined,
  context: DateContext,
): DateMeaning | null {
  if (month < 1 || month > 12 || !wholeYear(year ?? context.year)) return null;
  const tense = tenseAsked(context);
  const thisMonth = context.year * 12 + context.month;
  const months = [-1, 0, 1].map((step) => (context.year + step) * 12 + month);
  const chosen =
    nearest(
      months.filter((one) => tense !== 'past' || one <= thisMonth),
      thisMonth + (tense === 'future' ? MONTHS_AHEAD : 0),
    ) ?? thisMonth;
  const fullYear = year ?? (chosen - month) / 12;
  return period(serialOf(fullYear, month, 1), serialOf(fullYear, month + 1, 0));
}

/** The start, middle or end of a week, month or year: about a third of it. */
export function thirdOf(whole: DateMeaning | null, third: number): DateMeaning | null {
  if (!whole || third < 0) return whole;
  const length = whole.to - whole.from + 1;
  if (length < 7) return whole;
  const size = length > 31 ? 122 : length > 7 ? 10 : 2;
  const from = whole.from + third * size;
  return period(from, third === 2 ? whole.to : from + size - 1);
}

/** The month or year only says which thing is meant. */
export function asName(whole: DateMeaning | null): DateMeaning | null {
  return whole && { ...whole, kind: 'periodAsName' };
}
