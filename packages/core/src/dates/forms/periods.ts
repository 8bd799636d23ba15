import dayjs, { type Dayjs } from 'dayjs';
import { nearest, weekdayInWeek } from '../calendar';
import { dayOfSerial, serialOf, type Serial } from '../days';
import { FIRST_YEAR, LAST_YEAR } from '../limits';
import type { Meaning, Source } from '../reading';

export type Unit = 'day' | 'week' | 'weekend' | 'month' | 'year';

export function period(from: Serial, to: Serial): Meaning {
  return { kind: 'period', from, to };
}

function serialOfDate(date: Dayjs): Serial {
  return serialOf(date.year(), date.month() + 1, date.date());
}

function moved({ today }: Source, count: number, unit: Unit): Dayjs {
  return dayjs(dayOfSerial(today)).add(count, unit === 'weekend' ? 'week' : unit);
}

/** The whole calendar unit that lies `shift` units ahead. Weeks run from Monday to Sunday. */
export function wholeUnit(unit: Unit, shift: number, source: Source): Meaning {
  if (unit === 'week' || unit === 'weekend') {
    const sunday = weekdayInWeek(6, shift, source.today);
    return period(sunday - (unit === 'week' ? 6 : 1), sunday);
  }
  const date = moved(source, shift, unit);
  return period(serialOfDate(date.startOf(unit)), serialOfDate(date.endOf(unit)));
}

/** From today to the day `count` units ahead, or back when it is negative. */
export function stretch(unit: Unit, count: number, source: Source): Meaning {
  const end = serialOfDate(moved(source, count, unit));
  return period(Math.min(source.today, end), Math.max(source.today, end));
}

export function wholeYear(year: number): Meaning | null {
  if (year < FIRST_YEAR || year > LAST_YEAR) return null;
  return period(serialOf(year, 1, 1), serialOf(year, 12, 31));
}

/** Without a year: the nearest such month, or the latest one that has begun if `isPast`. */
export function wholeMonth(
  month: number,
  year: number | undefined,
  source: Source,
  isPast = false,
): Meaning | null {
  if (month < 1 || month > 12 || !wholeYear(year ?? source.year)) return null;
  const thisMonth = source.year * 12 + source.month;
  const months = [-1, 0, 1].map((step) => (source.year + step) * 12 + month);
  const chosen =
    nearest(
      months.filter((one) => !isPast || one <= thisMonth),
      thisMonth,
    ) ?? thisMonth;
  const fullYear = year ?? (chosen - month) / 12;
  return period(serialOf(fullYear, month, 1), serialOf(fullYear, month + 1, 0));
}

/** The start, middle or end of a week, month or year: about a third of it. */
export function thirdOf(whole: Meaning | null, third: number): Meaning | null {
  if (!whole || third < 0) return whole;
  const length = whole.to - whole.from + 1;
  if (length < 7) return whole;
  const size = length > 31 ? 122 : length > 7 ? 10 : 2;
  const from = whole.from + third * size;
  return period(from, third === 2 ? whole.to : from + size - 1);
}
