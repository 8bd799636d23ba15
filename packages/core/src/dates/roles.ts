import type { DayRole, Span } from '../model';
import { speaksOfThePast } from './calendar';
import type { DateContext, DateMatch } from './date-match';
import type { SignName } from './sign-names';
import { holds, shows } from './signs';

/** How far from a date a word of change can stand, in characters. */
const REACH = 110;
/** A time this shortly before the mail was sent is when the mail's news happened. */
const JUST_NOW_MINUTES = 20;

export interface TimedDate {
  match: DateMatch;
  time: string | null;
  quoted: boolean;
}

/** `moved` only drops a day if the mail goes on to give another. */
type Verdict = DayRole | 'moved';

/** Whether a date on the mail's own day tells of something that has happened. */
function isOver({ match, time }: TimedDate, context: DateContext): boolean {
  if (time) {
    const minute = Number(time.slice(3));
    const minutesAgo = context.minute - Number(time.slice(0, 2)) * 60 - minute;
    if (minutesAgo < 0 && minute % 5 === 0) return false;
    // Nobody plans for 9:14, but that is when a sign-in or a payment happened.
    if (minutesAgo >= 0 && (minutesAgo <= JUST_NOW_MINUTES || minute % 5 !== 0)) return true;
  }
  return shows('done', context, match) || speaksOfThePast(context, match);
}

/** What the wording around a date says of it, read no further than its neighbours. */
function changeOf(match: DateMatch, room: Span, context: DateContext): Verdict | null {
  const start = Math.max(room.start, match.start - REACH);
  const end = Math.min(room.end, match.end + REACH);
  if (!holds('change', context, start, end)) return null;
  const text = context.text.slice(start, end);
  const own = { text, original: text, hasJapanese: context.hasJapanese };
  const says = (name: SignName): boolean =>
    shows(name, own, { start: match.start - start, end: match.end - start });
  if (says('former')) return 'dropped';
  if (says('declined')) return 'record';
  const verdict = says('cancelled') ? 'dropped' : says('movedAway') ? 'moved' : null;
  return verdict && !shows('condition', context, match) ? verdict : null;
}

/** "Moved from May 3 to May 10", "5月3日から10日に変更", or an arrow in a mail about a change. */
function movesTo(from: DateMatch, to: DateMatch, context: DateContext): boolean {
  if (to.start - from.end > REACH || !holds('moveJoint', context, from.end, to.start)) return false;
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
  const change = changeOf(match, room, context);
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
    verdicts.includes('plan') && holds('cancelsAll', context, 0, context.subjectEnd);
  if (!isCancellation && verdicts.every((verdict) => verdict === 'plan' || verdict === 'record'))
    return verdicts;

  const plans = dates.filter((date, index) => verdicts[index] === 'plan' && isOwnText(date));
  const roles = dates.map(({ match }, index): DayRole => {
    const verdict = verdicts[index] ?? 'plan';
    if (verdict !== 'moved') return verdict;
    return plans.some((plan) => plan.match.from !== match.from) ? 'dropped' : 'plan';
  });
  // "October 6 and 8 are cancelled"
  for (let index = dates.length - 2; index >= 0; index--) {
    const [end = 0, start = 0] = [dates[index]?.match.end, dates[index + 1]?.match.start];
    const isListed = holds('listJoint', context, end, Math.min(start, end + 9));
    if (isListed && roles[index + 1] === 'dropped' && roles[index] === 'plan')
      roles[index] = 'dropped';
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
