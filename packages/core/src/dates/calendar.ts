import { ahead, behind, holdsAt } from '../text/sticky';
import type { Span } from '../model';
import { partsOf, serialOf, weekdayOf, type Serial } from './days';
import { FIRST_YEAR, LAST_YEAR } from './limits';
import type { Kind, Meaning, Source, WrittenDate } from './reading';

function existing(year: number, month: number, day: number): Serial | null {
  const serial = serialOf(year, month, day);
  return day >= 1 && serial < serialOf(year, month + 1, 1) ? serial : null;
}

/** Every day within reach of `around` that the written parts could mean, in order. */
export function candidatesFor({ year, month, day }: WrittenDate, around: Serial): Serial[] {
  if (month !== undefined && (month < 1 || month > 12)) return [];
  if (year !== undefined && (year < FIRST_YEAR || year > LAST_YEAR)) return [];
  const here = partsOf(around);
  const found: Serial[] = [];
  // Two years either way always hold a February 29.
  const reach = year === undefined ? 2 : 0;
  for (let step = -reach; step <= reach; step++) {
    const serial =
      month === undefined
        ? existing(here.year, here.month + step, day)
        : existing((year ?? here.year) + step, month, day);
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
export function writtenDay(kind: Kind, written: WrittenDate, source: Source): Meaning | null {
  const day = nearest(candidatesFor(written, source.today), source.today);
  return day === undefined ? null : { kind, from: day, to: day, written };
}

/** "The 20th of next month". */
export function dayInMonth(monthsAhead: number, day: number, source: Source): Meaning | null {
  const serial = existing(source.year, source.month + monthsAhead, day);
  return serial === null ? null : { kind: 'relative', from: serial, to: serial };
}

/** "The 20th": the next one, or the last one in a sentence about the past. */
export function dayOfMonth(day: number, source: Source, span: Span): Meaning | null {
  const days = candidatesFor({ day }, source.today);
  const serial = speaksOfThePast(source, span)
    ? days.filter((candidate) => candidate <= source.today).pop()
    : days.find((candidate) => candidate >= source.today);
  if (serial === undefined) return null;
  return { kind: 'dayOfMonth', from: serial, to: serial, written: { day } };
}

/** February and March share their weekdays, and mail is mostly about what is to come. */
const LOOKING_AHEAD_DAYS = 10;

/** "Friday the 20th". */
export function nearestOnWeekday(
  written: WrittenDate,
  weekday: number,
  { today }: Source,
): Serial | undefined {
  return nearest(
    candidatesFor(written, today).filter((day) => weekdayOf(day) === weekday),
    today + LOOKING_AHEAD_DAYS,
  );
}

/** The century that puts a two-digit year at most 20 years ahead. */
export function fullYear(twoDigits: number, source: Source): number {
  return twoDigits + (2000 + twoDigits > source.year + 20 ? 1900 : 2000);
}

/** `from` itself, if it is that weekday. */
export function nextWeekday(weekday: number, from: Serial): Serial {
  return from + ((weekday - weekdayOf(from) + 7) % 7);
}

export function weekdayInWeek(weekday: number, weeksAhead: number, today: Serial): Serial {
  return today - weekdayOf(today) + weeksAhead * 7 + weekday;
}

/** "On Friday": the next one, or the last one in a sentence about the past. */
export function looseWeekday(weekday: number, source: Source, span: Span): Serial {
  return nextWeekday(weekday, source.today - (speaksOfThePast(source, span) ? 6 : 0));
}

const CLAUSE = '[^.,;!?\\n。、]';
const PAST_VERB =
  'was|were|had|did|went|came|saw|met|said|told|spoke|got|took|sent|left|paid|bought|' +
  '(?:announc|arriv|call|happen|report|discuss|mention|receiv|talk|visit|attend|miss)ed|' +
  'thanks for|thank you for';
const PAST_BEFORE = behind(`\\b(?:${PAST_VERB})\\b${CLAUSE}{0,50}`, '\\bsince (?:the )?');
const PAST_AFTER = ahead(
  `(?:'s)?(?: \\w{1,12})? (?:was|were|went)\\b`,
  `${CLAUSE}{0,14}(?:ありがとう|お疲れ|お世話になりまし|届いた|来た|きた|もらった|届きまし)`,
  '(?<=月)のメール',
);
const FUTURE_BEFORE = behind(
  `(?:\\b(?:will|would|can|could|should|is|are|due|if|going|coming|hoping|wondering|thinking|planning)|'ll|'d)\\b${CLAUSE}{0,50}`,
  '\\b(?:to|for|until|till|by|before) (?:this |the )?',
);

const FUTURE_AFTER = ahead(' (?:works|suits|is|will|would)\\b');

export function speaksOfThePast({ text }: Source, { start, end }: Span): boolean {
  if (holdsAt(PAST_AFTER, text, end)) return true;
  if (!holdsAt(PAST_BEFORE, text, start)) return false;
  return !holdsAt(FUTURE_BEFORE, text, start) && !holdsAt(FUTURE_AFTER, text, end);
}
