import dayjs from 'dayjs';
import type { Day, DayRange } from '../model';

/** The day on which a moment falls in the device's time zone. */
export function dayOf(date: Date): Day {
  return dayOfSerial(serialOf(date.getFullYear(), date.getMonth() + 1, date.getDate()));
}

/** The first moment of a day in the device's time zone. */
export function startOfDay(day: Day): Date {
  return dayjs(day).toDate();
}

export function addDays(day: Day, count: number): Day {
  return dayOfSerial(serialOfDay(day) + count);
}

export function daysIn(range: DayRange): Day[] {
  if (range.from === range.to) return [range.from];
  const first = serialOfDay(range.from);
  const length = serialOfDay(range.to) - first + 1;
  return Array.from({ length }, (_, index) => dayOfSerial(first + index));
}

/** Days since 1970-01-01: cheap to add and compare, and blind to daylight saving. */
export type Serial = number;

const DAY_MS = 86_400_000;

/** A month or day beyond its limit rolls over. */
export function serialOf(year: number, month: number, day: number): Serial {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function serialOfDay(day: Day): Serial {
  return Date.parse(day) / DAY_MS;
}

export function dayOfSerial(serial: Serial): Day {
  const { year, month, day } = partsOf(serial);
  return `${String(year).padStart(4, '0')}-${month < 10 ? '0' : ''}${month}-${day < 10 ? '0' : ''}${day}`;
}

export function partsOf(serial: Serial): { year: number; month: number; day: number } {
  const date = new Date(serial * DAY_MS);
  return { year: date.getUTCFullYear(), month: date.getUTCMonth() + 1, day: date.getUTCDate() };
}

/** Monday is 0. */
export function weekdayOf(serial: Serial): number {
  return (((serial + 3) % 7) + 7) % 7;
}
