import type { Span } from '../../model';
import type { Source } from '../reading';
import { timesIn } from '../times';

const REACH_AFTER = 80;
const REACH_BEFORE = 30;
const HINT = /\d ?(?:[:時]|[ap]\.?m|o'?c|in the|toni)|at \d|noon|mid[dn]|[時午]/;
const JOINT_BEFORE = /^[ ,]{0,2}(?:(?:[a-z]{1,3}t|utc) )?(?:on )?$/;
const SENTENCE_END = /[!?。]|[a-z]{3}\. /;

/** The time that goes with a date, looked for in the `room` that no other date claims. */
export function timeOf(date: Span, room: Span, { text }: Source): string | null {
  const from = Math.max(room.start, date.start - REACH_BEFORE);
  const nearby = text.slice(from, Math.min(room.end, date.end + REACH_AFTER));
  if (!HINT.test(nearby)) return null;
  const [start, end] = [date.start - from, date.end - from];
  const times = timesIn(nearby);
  const before = times.filter((time) => time.start < start);
  const after = times.find((time) => time.end > end);
  const gap = nearby.slice(before[before.length - 1]?.end, start);
  // "3-5pm on Friday" starts at its first time.
  if (before[0] && JOINT_BEFORE.test(gap) && !(after && after.start - end <= 4))
    return before[0].time;
  if (after && !SENTENCE_END.test(nearby.slice(end, after.start))) return after.time;
  const isFirstInLine = room.start === 0 || text[room.start - 1] === '\n';
  return before[0] && isFirstInLine && !SENTENCE_END.test(gap) ? before[0].time : null;
}
