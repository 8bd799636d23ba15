import { ahead, behind, holdsAt } from '../../text/sticky';
import { candidatesFor, nextWeekday } from '../calendar';
import { partsOf, serialOf, weekdayOf, type Serial } from '../days';
import { MAX_SPAN_DAYS } from '../limits';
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
/** "Moved from March 4 to March 11" names two days, and not the week between them. */
const MOVED_BEFORE = behind(
  '\\b(?:mov(?:e|ed|ing)|chang(?:e|ed|ing)|reschedul(?:e|ed|ing)|postponed?|push(?:ed)?|switch(?:ed)?|shift(?:ed)?|extended|delayed|brought forward)\\b[^.\\n]{0,50}',
);
const MOVED_AFTER = ahead(`${TIME} ?[にへ](?!かけ|わた)`);

function onOrAfter(second: Reading, first: Reading): Serial | undefined {
  const { written } = second;
  if (second.kind === 'weekday') return nextWeekday(weekdayOf(second.from), first.from);
  if (!written || (written.year !== undefined && written.month !== undefined)) return second.from;
  return candidatesFor({ month: written.month, day: written.day }, first.from).find(
    (day) => day >= first.from,
  );
}

/** In "Nov 18 - Dec 19, 2015" the year is written once, at the end. */
function takeYear(first: Reading, second: Reading): void {
  const year = second.written?.year;
  if (year === undefined || first.written?.month === undefined || first.written.year !== undefined)
    return;
  const { month, day } = partsOf(first.from);
  const isYearBefore = month > (second.written?.month ?? month);
  first.from = first.to = serialOf(isYearBefore ? year - 1 : year, month, day);
}

/** Completes each of the two from the other, and joins them if they are the ends of a span. */
function join(first: Reading, second: Reading, { text, isQuestion }: Source): Reading | null {
  const joint = text.slice(first.end, second.start);
  const isList = AND.test(joint);
  if (!isList && !THROUGH.test(joint)) return null;
  const isSpan = isList
    ? holdsAt(BETWEEN, text, first.start)
    : !holdsAt(MOVED_AFTER, text, second.end) &&
      !(/to/.test(joint) && holdsAt(MOVED_BEFORE, text, first.start));
  const lacksMonth = second.written !== undefined && second.written.month === undefined;
  if (!isSpan && !(lacksMonth && (isList || second.kind === 'named'))) return null;
  takeYear(first, second);
  const day = second.kind === 'period' ? second.from : onOrAfter(second, first);
  // A year later is no end of a span, but a date that happens to follow a dash.
  if (
    day === undefined ||
    day < first.from ||
    (second.written?.year === undefined &&
      !isQuestion &&
      day - second.from > 300 &&
      first.written?.year === undefined &&
      day - first.from > 300)
  )
    return null;
  second.to += day - second.from;
  second.from = day;
  if (!first.weak || (!second.weak && isSpan)) first.weak = second.weak = false;
  if (!isSpan || (!isQuestion && second.to - first.from >= MAX_SPAN_DAYS)) return null;
  const weak = first.weak && first.kind !== 'numeric';
  return {
    ...first,
    to: second.to,
    end: second.end,
    weak: weak || (first.weak && joint.trim() !== '~'),
  };
}

/** "October 9-11" and "10/9〜10/11" cover their days. */
export function mergeSpans(readings: Reading[], source: Source): Reading[] {
  return mergeNeighbours(readings, (first, second) => join(first, second, source), LONGEST_JOINT);
}
