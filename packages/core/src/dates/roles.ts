import type { DayRole, Span } from '../model';
import { ahead, holdsAt } from '../text/sticky';
import { speaksOfThePast } from './calendar';
import { namesItsMonth, type DateContext, type DateMatch } from './date-match';
import type { SignName } from './sign-names';
import { holds, shows, type SignText } from './signs';
import { isListedWithNext, type PlacedDate } from './time-of-date';
import type { FoundTime } from './times';

/** How far from a date a word of change can stand, in characters. */
const REACH = 110;
/** A time this shortly before the mail was sent is when the mail's news happened. */
const JUST_NOW_MINUTES = 20;
/** A shorter line was ended by its writer. */
const FULL_LINE = 50;
const NOON = 12 * 60;
/** A line end that a mail program put into a sentence: the line is full, and no field follows. */
const SOFT_WRAP = ahead(`(?<=[^\\n]{${FULL_LINE}}[^\\n.:!?])\\r?\\n(?=[a-z\\d])(?![^\\n]{0,24}: )`);

export interface TimedDate extends PlacedDate {
  time: FoundTime | null;
  quoted: boolean;
}

/** `moved` only drops a day if the mail goes on to give another. */
type Verdict = DayRole | 'moved';

/** These only count where no condition or question goes with them. */
const CHANGES: [SignName, Verdict][] = [
  ['declined', 'record'],
  ['cancelled', 'dropped'],
  ['movedAway', 'moved'],
];

/** Whether a date on the mail's own day tells of something that has happened. */
function isOver({ match, line, time }: TimedDate, context: DateContext): boolean {
  if (time) {
    const minute = Number(time.time.slice(3));
    const minutesAgo = context.minute - Number(time.time.slice(0, 2)) * 60 - minute;
    // Nobody plans for 9:14 gone by, or to the second, but sign-ins and payments happen then.
    if (/:\d\d:/.test(context.text.slice(time.start, time.end))) return true;
    if (minutesAgo < 0 && minute % 5 === 0) return false;
    if (minutesAgo >= 0 && (minutesAgo <= JUST_NOW_MINUTES || minute % 5 !== 0)) return true;
  } else if (namesItsMonth(match)) {
    const isDateline =
      context.text.slice(line.start, line.end).trim().length === match.end - match.start;
    if (isDateline) return true;
  }
  if (context.minute >= NOON && holds('morning', context, match.start, match.end)) return true;
  return shows('done', context, match) || speaksOfThePast(context, match);
}

/** A piece of the text with its wrapped sentences whole again, at the same length. */
function unwrapped({ text, hasJapanese }: DateContext, start: number, end: number): SignText {
  let piece = text.slice(start, end);
  if (piece.includes('\n')) {
    piece = piece.replace(/\r?\n(?=[a-z\d])/g, (feed, at: number) =>
      holdsAt(SOFT_WRAP, text, start + at) ? ' '.repeat(feed.length) : feed,
    );
  }
  return { text: piece, original: piece, hasJapanese };
}

/** What the wording around a date says of it, read no further than its neighbours. */
function changeOf({ match, line }: TimedDate, room: Span, context: DateContext): Verdict | null {
  const mayWrap = line.end - line.start > FULL_LINE;
  const start = Math.max(room.start, match.start - REACH, line.start - FULL_LINE);
  const end = Math.min(room.end, match.end + REACH, mayWrap ? Infinity : line.end);
  if (!holds('change', context, start, end)) return null;
  const own = unwrapped(context, start, end);
  const says = (name: SignName): boolean =>
    shows(name, own, { start: match.start - start, end: match.end - start });
  if (says('former')) return 'dropped';
  const verdict = CHANGES.find(([name]) => says(name))?.[1];
  return verdict && !shows('condition', context, match) ? verdict : null;
}

/** "Moved from May 3 to May 10", "5月3日から10日に変更", or an arrow in a mail about a change. */
function movesTo(from: DateMatch, to: DateMatch, context: DateContext): boolean {
  if (to.start - from.end > REACH) return false;
  if (!holds('moveJoint', unwrapped(context, from.end, to.start), 0, REACH)) return false;
  if (shows('condition', context, to)) return false;
  const isArrow = /[→⇒>]\s*$/.test(context.text.slice(from.end, to.start));
  if (!isArrow) return shows('moveVerb', context, to);
  return (
    holds('announcesChange', context, 0, context.subjectEnd) ||
    holds('announcesChange', context, Math.max(0, from.start - REACH), to.end + REACH)
  );
}

function verdictOf(dates: readonly TimedDate[], index: number, context: DateContext): Verdict {
  const date = dates[index];
  if (!date) return 'plan';
  const { match } = date;
  const next = dates[index + 1]?.match;
  const room = { start: dates[index - 1]?.match.end ?? 0, end: next?.start ?? context.text.length };
  // A past day can still be the one that was given up: "Monday's delivery was moved to Friday".
  if (match.to < context.today - 7) return 'record';
  if (next && movesTo(match, next, context)) return 'dropped';
  const change = changeOf(date, room, context);
  if (match.to < context.today) return change === 'dropped' ? change : 'record';
  if (change) return change;
  if (match.to === context.today && isOver(date, context)) return 'record';
  return match.to > match.from && shows('accountedPeriod', context, match) ? 'record' : 'plan';
}

/** What a mail says of each of its dates. In doubt, it is a plan. */
export function rolesOf(dates: readonly TimedDate[], context: DateContext): DayRole[] {
  const verdicts = dates.map((_, index) => verdictOf(dates, index, context));
  const isOwnText = ({ match, quoted }: TimedDate): boolean =>
    !quoted && match.start >= context.subjectEnd;
  const isCancellation =
    context.subjectEnd > 0 &&
    verdicts.includes('plan') &&
    holds('cancelsAll', context, 0, context.subjectEnd);
  if (!isCancellation && verdicts.every((verdict) => verdict === 'plan' || verdict === 'record'))
    return verdicts;

  // A deadline is not the day that something moved to.
  const newDays = dates.filter(
    (date, index) =>
      verdicts[index] === 'plan' && isOwnText(date) && !shows('deadline', context, date.match),
  );
  const roles = dates.map(({ match }, index): DayRole => {
    const verdict = verdicts[index] ?? 'plan';
    if (verdict !== 'moved') return verdict;
    return newDays.some((day) => day.match.from !== match.from) ? 'dropped' : 'plan';
  });
  // "October 6 and 8 are cancelled"
  for (let index = dates.length - 2; index >= 0; index--) {
    const isDropped = roles[index + 1] === 'dropped' && isListedWithNext(dates, index, context);
    if (isDropped && roles[index] === 'plan') roles[index] = 'dropped';
  }
  // Under "Booking cancelled", the booking's fields are what is cancelled, or else the first day.
  let isNamed = roles.includes('dropped');
  dates.forEach(({ match, quoted }, index) => {
    if (!isCancellation || quoted || roles[index] !== 'plan' || shows('stands', context, match))
      return;
    if (!isNamed || shows('bookingField', context, match)) roles[index] = 'dropped';
    isNamed = true;
  });
  // The subject and quoted text speak of the same day as the mail's own words.
  const own = new Map<number, DayRole | undefined>();
  dates.forEach((date, index) => {
    if (isOwnText(date) && own.get(date.match.from) !== 'plan')
      own.set(date.match.from, roles[index]);
  });
  return dates.map((date, index) =>
    !isOwnText(date) && own.get(date.match.from) === 'dropped'
      ? 'dropped'
      : (roles[index] ?? 'plan'),
  );
}
