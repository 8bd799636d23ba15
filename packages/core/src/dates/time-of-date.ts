import type { Span } from '../model';
import type { DateContext, DateMatch } from './date-match';
import { holds, shows } from './signs';
import { timesIn, type FoundTime } from './times';

/** How far a time may stand from its date on their line, in characters. */
const REACH = 80;
/** What a field's line holds beside its date. */
const LABEL_LENGTH = 30;
/** How far a "Time:" line may stand from its date's line, in characters. */
const FIELD_REACH = 120;
/** The length of " at ". */
const CLOSE = 4;
const LONGEST_LIST_JOINT = 8;
const JOINT_BEFORE = /^[ ,]{0,2}(?:(?:[a-z]{1,3}t|utc) )?(?:on )?$/;
/** A sentence that opens with a time goes on from the date before it. */
const ENDS_BEFORE_TIME = /[!?。](?! ?$)|[a-z]{3}\. /;
/** From a time's last two characters on, as the dot of "p.m." ends nothing. */
const ENDS_BEFORE_DATE = /[!?。]|[a-z]{3}\. |^(?!\.m)..\. (?!on |$)/;
const NO_WORDS = /^[^a-z\d\u3041-\u9fff]*$/;
/** An itinerary or a programme under its day: "Chicago (ORD) 7:05 AM", "受付 9:00". */
const ROW_LABEL = /^[^:.!?。,、]{1,24}(?<! (?:at|by|until|on|is) )$/;
const ROWS_BETWEEN = /^\r?\n(?:[^\n.。]{1,30}\n)?$/;

/** A date, with its line. */
export interface PlacedDate {
  match: DateMatch;
  line: Span;
}

/** "3-5pm" is one time that starts at three, and "moved from 3pm to 5pm" is five. */
function timeRangesIn(context: DateContext, start: number, end: number): FoundTime[] {
  if (end - start < 2) return [];
  const ranges: FoundTime[] = [];
  for (const time of timesIn(context, { start, end })) {
    const last = ranges[ranges.length - 1];
    if (last && shows('newTime', context, time)) ranges[ranges.length - 1] = time;
    else if (last && holds('timeRangeJoint', context, last.end, time.start)) last.end = time.end;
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
  // A span starts at the time inside it: "Oct 9 at 5pm to Oct 11 at 9am".
  const inside = match.to > match.from ? timeRangesIn(context, start, end)[0] : undefined;
  const after = inside ?? timeRangesIn(context, end, Math.min(room.end, line.end, end + REACH))[0];
  if (after && after.start - end <= CLOSE) return after;
  const from = Math.max(room.start, line.start, start - REACH);
  const before = timeRangesIn(context, from, start).pop();
  if (before && JOINT_BEFORE.test(text.slice(before.end, start))) return before;
  if (after && !ENDS_BEFORE_TIME.test(text.slice(end, after.start))) {
    const isNextDates = room.end < line.end && text.slice(after.end, room.end) === ' on ';
    if (!isNextDates) return after;
  }
  const isFirstInLine = room.start <= line.start;
  return before && isFirstInLine && !ENDS_BEFORE_DATE.test(text.slice(before.end - 2, start))
    ? before
    : null;
}

/** "Time: 8:00 AM" on a line below, or a row's time right under the date or under such a label. */
function timeBelow(
  { match, line }: PlacedDate,
  room: Span,
  context: DateContext,
): FoundTime | null {
  const { text } = context;
  // A date in the middle of prose has no fields.
  if (room.end <= line.end || line.end - match.end > LABEL_LENGTH) return null;
  const [time] = timeRangesIn(context, line.end, Math.min(room.end, line.end + FIELD_REACH));
  if (!time) return null;
  const start = text.lastIndexOf('\n', time.start) + 1;
  const isOnNextDatesLine =
    room.end < text.length && !text.slice(time.end, room.end).includes('\n');
  if (isOnNextDatesLine) return null;
  if (holds('timeLabel', context, start, time.start)) return time;
  const lead = text.slice(start, time.start);
  if (!NO_WORDS.test(lead)) {
    const isHeading = line.end - line.start <= LABEL_LENGTH && line.end - match.end <= 1;
    const isRow =
      isHeading && ROW_LABEL.test(lead) && ROWS_BETWEEN.test(text.slice(line.end, start));
    return isRow && !shows('deadline', context, match) && !shows('openingHours', context, time)
      ? time
      : null;
  }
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
    !/: *$/.test(text.slice(line.start, Math.min(match.start, line.start + LABEL_LENGTH)))
  )
    return null;
  const start = text.lastIndexOf('\n', line.start - 2) + 1;
  if (start < room.start || line.start - start > REACH) return null;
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
    // "By midnight on Friday" is that day's end, and not its start.
    const endsTheDay = time && (time.time >= '24' || context.text.startsWith('midn', time.start));
    return endsTheDay ? { ...time, time: '23:59' } : time;
  });
  // In "October 6, 8 and 10 at 4pm" the time is each day's.
  for (let index = dates.length - 2; index >= 0; index--) {
    const next = times[index + 1];
    if (next && !times[index] && isListedWithNext(dates, index, context)) times[index] = next;
  }
  // A subject's time is that of its day wherever the body gives none.
  const day = dates[0]?.match;
  const [announced] = times;
  if (!day || !announced || announced.end > context.subjectEnd) return times;
  return times.map(
    (time, index) => time ?? (dates[index]?.match.from === day.from ? announced : null),
  );
}
