import { ahead, behind, holdsAt, matchAt } from '../../text/sticky';
import { candidatesFor, nextWeekday } from '../calendar';
import { weekdayOf, type Serial } from '../days';
import { MAX_SPAN_DAYS } from '../limits';
import { JAPANESE_COUNT, numberOf } from '../numbers';
import type { Reading, Source } from '../reading';
import { mergeNeighbours } from './neighbours';

const TIME =
  '(?:,? ?(?:at |from |の)?(?:午[前後])?\\d{1,2}(?:[:.]\\d\\d ?(?:[ap]m)?| ?[ap]m|時(?:半|\\d\\d分)?))?';
const THROUGH = new RegExp(
  `^${TIME} {0,3}(?:--?|[~ー]|(?:\\r?\\n)?to|through|thru|till?|until|から|より)[ 、\\r\\n]{0,3}$`,
);
const AND = /^ ?(?:[,、・&と]|,? ?and|,? ?or|または|か) ?$/;
const LONGEST_JOINT = 28;
const BETWEEN = behind('\\bbetween (?:the )?');
const MOVED_BEFORE = behind(
  '\\b(?:(?:mov|chang|reschedul|postpon)(?:e|ed|ing)|(?:push|switch|shift)(?:ed)?|extended|delayed|' +
    'brought forward)\\b[^.\\n]{0,50}',
);
const MOVED_AFTER = ahead(`${TIME} ?[にへ](?!かけ|わた)`);
const LASTING = ahead(`(?:から|より)の?(${JAPANESE_COUNT})(日|週)間(?![後前以])`);
/** "Oct 12 - Oct 9" is two dates with a dash between them, and not most of a year. */
const LONGEST_WITHOUT_YEAR = 300;

function moveTo(reading: Reading, day: Serial | undefined): void {
  if (day === undefined) return;
  reading.to += day - reading.from;
  reading.from = day;
}

function hasFullDate({ written }: Reading): boolean {
  return written?.year !== undefined && written.month !== undefined;
}

/** In "Nov 18 - Dec 19, 2015" the year is written once, at the end. */
function borrowYear(first: Reading, second: Reading): void {
  const year = second.written?.year;
  const { written } = first;
  if (year === undefined || written?.month === undefined || written.year !== undefined) return;
  const isYearBefore = written.month > (second.written?.month ?? written.month);
  moveTo(first, candidatesFor({ ...written, year: isYearBefore ? year - 1 : year }, first.from)[0]);
}

/** The first day from `first` on that fits what `second` says. */
function dayAfter(first: Reading, second: Reading): Serial | undefined {
  const { kind, from, written } = second;
  if (kind === 'weekday') return nextWeekday(weekdayOf(from), first.from);
  if (!written || hasFullDate(second)) return from >= first.from ? from : undefined;
  const reach = hasFullDate(first) ? Infinity : LONGEST_WITHOUT_YEAR;
  return candidatesFor({ month: written.month, day: written.day }, first.from).find(
    (day) => day >= first.from && day - first.from <= reach,
  );
}

/** "Moved from March 4 to March 11" names two days, and not the week between them. */
function isMove(first: Reading, second: Reading, joint: string, text: string): boolean {
  if (holdsAt(MOVED_AFTER, text, second.end)) return true;
  return joint.includes('to') && holdsAt(MOVED_BEFORE, text, first.start);
}

function fits(from: Serial, to: Serial, { isQuestion }: Source): boolean {
  return isQuestion || to - from < MAX_SPAN_DAYS;
}

/** Completes each of the two from the other, and joins them if they are the ends of a span. */
function join(first: Reading, second: Reading, source: Source): Reading | null {
  const { text } = source;
  const joint = text.slice(first.end, second.start);
  const isList = AND.test(joint);
  if (!isList && !THROUGH.test(joint)) return null;
  const isSpan = isList ? holdsAt(BETWEEN, text, first.start) : !isMove(first, second, joint, text);
  const lacksMonth = second.written !== undefined && second.written.month === undefined;
  // In "next Tuesday or Wednesday" both are next week's.
  const lacksWeek =
    first.kind === 'relative' && second.kind === 'weekday' && isList && !second.weak;
  if (!isSpan && !lacksMonth && !lacksWeek) return null;

  borrowYear(first, second);
  const day = dayAfter(first, second);
  if (day === undefined) return null;
  moveTo(second, day);
  // One sure end vouches for the other, and so does 〜 between two pairs of numbers.
  const isSure =
    !first.weak || (isSpan && !second.weak) || (first.kind === 'numeric' && joint.includes('~'));
  if (isSure) first.weak = second.weak = false;
  if (!isSpan || !fits(first.from, second.to, source)) return null;
  return { ...first, to: second.to, end: second.end };
}

/** 10/9から3日間 */
function applyLength(reading: Reading, next: Reading | undefined, source: Source): void {
  const [words, count, unit] = matchAt(LASTING, source.text, reading.end) ?? [];
  if (!words || (next && next.start < reading.end + words.length)) return;
  const to = reading.from + numberOf(count) * (unit === '週' ? 7 : 1) - 1;
  if (to < reading.to || !fits(reading.from, to, source)) return;
  reading.to = to;
  reading.end += words.length;
}

/** "October 9-11" and "10/9〜10/11" cover their days. */
export function mergeSpans(readings: Reading[], source: Source): Reading[] {
  const merged = mergeNeighbours(
    readings,
    (first, second) => join(first, second, source),
    LONGEST_JOINT,
  );
  merged.forEach((reading, index) => applyLength(reading, merged[index + 1], source));
  return merged;
}
