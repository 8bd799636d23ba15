import { ahead, holdsAt, matchAt } from '../../text/sticky';
import { candidatesFor, nextWeekday } from '../calendar';
import {
  joinNeighbours,
  movedTo,
  withDoubt,
  type DateContext,
  type DateMatch,
  type Pass,
} from '../date-match';
import { weekdayOf, type Serial } from '../days';
import { WEEKDAY } from '../en/words';
import { LASTING } from '../ja/days';
import { MAX_SPAN_DAYS } from '../limits';
import { numberOf } from '../numbers';
import { holds, shows } from '../signs';

const LONGEST_JOINT = 28;
/** "Oct 12 - Oct 9" is two dates with a dash between them, and not most of a year. */
const LONGEST_WITHOUT_YEAR = 300;
const DAY_BEFORE_MONTH = /\d(?:st|nd|rd|th)? (?:of )?[a-z]{3}/;
const STARTS_WITH_WEEKDAY = ahead(WEEKDAY);

function hasFullDate({ written }: DateMatch): boolean {
  return written?.year !== undefined && written.month !== undefined;
}

/** In "Nov 18 - Dec 19, 2015" the year is written once, at the end. */
function withYearOf(second: DateMatch, first: DateMatch): DateMatch {
  const year = second.written?.year;
  const { written } = first;
  if (year === undefined || written?.month === undefined || written.year !== undefined)
    return first;
  const isYearBefore = written.month > (second.written?.month ?? written.month);
  const [day] = candidatesFor({ ...written, year: isYearBefore ? year - 1 : year }, first.from);
  return movedTo(first, day);
}

/** In "Fri 18 - Sun 20 December" so is the month. */
function withMonthOf(second: DateMatch, first: DateMatch, { text }: DateContext): DateMatch {
  const distance = (second.written?.day ?? 0) - (first.written?.day ?? Infinity);
  if (first.kind !== 'dayOfMonth' || second.kind !== 'named' || distance < 1) return first;
  if (!DAY_BEFORE_MONTH.test(text.slice(second.start, second.end))) return first;
  const day = second.from - distance;
  const fitsWeekday =
    !holdsAt(STARTS_WITH_WEEKDAY, text, first.start) || weekdayOf(day) === weekdayOf(first.from);
  return fitsWeekday ? { ...movedTo(first, day), kind: 'named', doubtful: false } : first;
}

/** The first day from `first` on that fits what `second` says. */
function dayAfter(first: DateMatch, second: DateMatch): Serial | undefined {
  const { kind, from, written } = second;
  if (kind === 'weekday') return nextWeekday(weekdayOf(from), first.from);
  if (!written || hasFullDate(second)) return from >= first.from ? from : undefined;
  const reach = hasFullDate(first) ? Infinity : LONGEST_WITHOUT_YEAR;
  return candidatesFor({ month: written.month, day: written.day }, first.from).find(
    (day) => day >= first.from && day - first.from <= reach,
  );
}

function fits(from: Serial, to: Serial, { isQuestion }: DateContext): boolean {
  return isQuestion || to - from < MAX_SPAN_DAYS;
}

/** Completes each of the two from the other, and joins them if they are the ends of a span. */
function join(left: DateMatch, right: DateMatch, context: DateContext): DateMatch[] | null {
  const isList = holds('listJoint', context, left.end, right.start);
  if (!isList && !holds('spanJoint', context, left.end, right.start)) return null;
  // "Moved from March 4 to March 11" names two days, and not the week between them.
  const isSpan = isList ? shows('between', context, left) : !shows('moveNotSpan', context, right);
  const lacksMonth = right.written !== undefined && right.written.month === undefined;
  // In "next Tuesday or Wednesday" both are next week's.
  const lacksWeek =
    left.kind === 'relative' && right.kind === 'weekday' && isList && !right.doubtful;
  const dated = withMonthOf(right, left, context);
  if (!isSpan && !lacksMonth && !lacksWeek) return dated === left ? null : [dated, right];

  const first = withYearOf(right, dated);
  const day = dayAfter(first, right);
  if (day === undefined) return [first, right];
  const second = movedTo(right, day);
  // One sure end vouches for the other, and so does 〜 between two pairs of numbers.
  const isSure =
    !first.doubtful ||
    (isSpan && !second.doubtful) ||
    (first.kind === 'numeric' && context.text.slice(first.end, second.start).includes('~'));
  if (isSpan && fits(first.from, second.to, context)) {
    const kind = first.kind === 'periodAsName' ? 'period' : first.kind;
    return [{ ...first, kind, to: second.to, end: second.end, doubtful: !isSure }];
  }
  return [first, second].map((end) => (isSure ? withDoubt(end, false) : end));
}

/** 10/9から3日間 */
function withLength(
  match: DateMatch,
  next: DateMatch | undefined,
  context: DateContext,
): DateMatch {
  const [words, count, unit] = matchAt(LASTING, context.text, match.end) ?? [];
  if (!words || (next && next.start < match.end + words.length)) return match;
  const to = match.from + numberOf(count) * (unit === '週' ? 7 : 1) - 1;
  if (to < match.to || !fits(match.from, to, context)) return match;
  return { ...match, to, end: match.end + words.length };
}

/** "October 9-11" and "10/9〜10/11" cover their days. */
export const joinSpans: Pass = (matches, context) => {
  const joined = joinNeighbours(matches, LONGEST_JOINT, (left, right) =>
    join(left, right, context),
  );
  if (!context.hasJapanese) return joined;
  return joined.map((match, index) => withLength(match, joined[index + 1], context));
};
