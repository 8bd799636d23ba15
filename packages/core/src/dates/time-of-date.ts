import type { Span } from '../model';
import type { DateContext, DateMatch } from './date-match';
import { holds } from './signs';
import { timesIn, type FoundTime } from './times';

const REACH_AFTER = 80;
const REACH_BEFORE = 30;
/** How far a "Time:" line may stand from its date's line, in characters. */
const FIELD_REACH = 120;
const LONGEST_LIST_JOINT = 8;
const HINT = /\d(?:[:.]\d| ?[ap]\.?m| o'?c| in the| at n| toni)|at \d|noon|mid[dn]|[時午]/;
const JOINT_BEFORE = /^[ ,]{0,2}(?:(?:[a-z]{1,3}t|utc) )?(?:on )?$/;
const SENTENCE_END = /[!?。]|[a-z]{3}\. /;
const NO_WORDS = /^[^a-z\d\u3041-\u9fff]*$/;

/** A date, with its line. */
export interface PlacedDate {
  match: DateMatch;
  line: Span;
}

/** "3-5pm" is one time that starts at three. */
function timeRangesIn(context: DateContext, start: number, end: number): FoundTime[] {
  if (end - start < 2 || !HINT.test(context.text.slice(start, end))) return [];
  const ranges: FoundTime[] = [];
  for (const time of timesIn(context, { start, end })) {
    const last = ranges[ranges.length - 1];
    if (last && holds('timeRangeJoint', context, last.end, time.start)) last.end = time.end;
    else ranges.push(time);
  }
  return ranges;
}

/** The time on the date's own line, in the `room` that no other date claims. */
function timeBeside(
  { match, line }: PlacedDate,
  room: Span,
  context: DateContext,
): FoundTime | null {
  const { text } = context;
  const { start, end } = match;
  const from = Math.max(room.start, line.start, start - REACH_BEFORE);
  const before = timeRangesIn(context, from, start).pop();
  // A span starts at the time inside it: "Oct 9 at 5pm to Oct 11 at 9am".
  const inside = match.to > match.from ? timeRangesIn(context, start, end)[0] : undefined;
  const after =
    inside ?? timeRangesIn(context, end, Math.min(room.end, line.end, end + REACH_AFTER))[0];
  const isClose = after !== undefined && after.start - end <= 4;
  if (before && !isClose && JOINT_BEFORE.test(text.slice(before.end, start))) return before;
  if (after && !SENTENCE_END.test(text.slice(end, after.start))) {
    const isNextDates =
      !isClose && room.end < line.end && text.slice(after.end, room.end) === ' on ';
    if (!isNextDates) return after;
  }
  const isFirstInLine = room.start <= line.start;
  return before && isFirstInLine && !SENTENCE_END.test(text.slice(before.end, start))
    ? before
    : null;
}

/** "Time: 8:00 AM" on a line below, or a time alone right under the date or under such a label. */
function timeBelow(
  { match, line }: PlacedDate,
  room: Span,
  context: DateContext,
): FoundTime | null {
  const { text } = context;
  // A date in the middle of prose has no fields.
  if (room.end <= line.end || line.end - match.end > REACH_BEFORE) return null;
  const [time] = timeRangesIn(context, line.end, Math.min(room.end, line.end + FIELD_REACH));
  if (!time) return null;
  const start = text.lastIndexOf('\n', time.start) + 1;
  const isOnNextDatesLine =
    room.end < text.length && !text.slice(time.end, room.end).includes('\n');
  if (isOnNextDatesLine) return null;
  if (holds('timeLabel', context, start, time.start)) return time;
  if (!NO_WORDS.test(text.slice(start, time.start))) return null;
  const above = text.slice(line.end, start).trimEnd();
  const labelStart = line.end + above.lastIndexOf('\n') + 1;
  return above === '' || holds('timeLabel', context, labelStart, line.end + above.length)
    ? time
    : null;
}

/** "Time: 8:00 AM" on the line right above "Date: January 7". */
function timeAbove(
  { match, line }: PlacedDate,
  room: Span,
  context: DateContext,
): FoundTime | null {
  const { text } = context;
  if (
    line.start < 2 ||
    !/: *$/.test(text.slice(line.start, Math.min(match.start, line.start + REACH_BEFORE)))
  )
    return null;
  const start = text.lastIndexOf('\n', line.start - 2) + 1;
  if (start < room.start || line.start - start > REACH_AFTER) return null;
  const [time] = timeRangesIn(context, start, line.start);
  return time && holds('timeLabel', context, start, time.start) ? time : null;
}

/** Whether only a comma or an "and" stands between this date and the next. */
export function isListedWithNext(
  dates: readonly PlacedDate[],
  index: number,
  context: DateContext,
): boolean {
  const end = dates[index]?.match.end ?? 0;
  const start = dates[index + 1]?.match.start ?? Infinity;
  return start - end <= LONGEST_LIST_JOINT && holds('listJoint', context, end, start);
}

/** The time that goes with each date, if any. */
export function timesOf(dates: readonly PlacedDate[], context: DateContext): (FoundTime | null)[] {
  let claimed = 0;
  const times = dates.map((date, index) => {
    const room = { start: claimed, end: dates[index + 1]?.match.start ?? context.text.length };
    const time =
      timeBeside(date, room, context) ??
      timeBelow(date, room, context) ??
      timeAbove(date, room, context);
    claimed = Math.max(date.match.end, time?.end ?? 0);
    return time;
  });
  // In "October 6, 8 and 10 at 4pm" the time is each day's.
  for (let index = dates.length - 2; index >= 0; index--) {
    const next = times[index + 1];
    if (next && !times[index] && isListedWithNext(dates, index, context)) times[index] = next;
  }
  return times;
}
