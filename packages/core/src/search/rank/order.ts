import { serialOfDay } from '../../dates/days';
import type { Day } from '../../model';
import { TRAIT, type Catalogue } from '../../store/catalogue';
import type { TimePick } from '../question/pick';
import type { Question } from '../question/question';
import type { Scores } from './score';
import { WEIGHTS } from '../weights';

/** Negative if the first serial goes first. */
type Comparison = (a: number, b: number) => number;

/** The first `limit` by a number, the highest first and the newer on a tie, without sorting all. */
export function topBy(
  serials: ArrayLike<number>,
  value: ArrayLike<number>,
  { arrival }: Catalogue,
  limit: number,
): number[] {
  if (limit <= 0) return [];
  const compare: Comparison = (a, b) => value[b]! - value[a]! || arrival[b]! - arrival[a]! || b - a;
  let kept: number[] = [];
  let [floor, floorArrival] = [-Infinity, 0];
  for (let index = 0; index < serials.length; index++) {
    const serial = serials[index]!;
    if (value[serial]! < floor) continue;
    if (value[serial] === floor && arrival[serial]! < floorArrival) continue;
    if (kept.push(serial) < 2 * limit) continue;
    kept = kept.sort(compare).slice(0, limit);
    [floor, floorArrival] = [value[kept[limit - 1]!]!, arrival[kept[limit - 1]!]!];
  }
  return kept.sort(compare).slice(0, limit);
}

/** Which of two mails that match alike is meant. With no time word, the one that holds now. */
function preference(
  pick: TimePick | null,
  score: Float64Array,
  catalogue: Catalogue,
  today: Day,
): Comparison {
  const { arrival, changedBy, plansUntil } = catalogue;
  const day = serialOfDay(today);
  const better: Comparison = (a, b) => score[b]! - score[a]! || b - a;
  const newer: Comparison = (a, b) => arrival[b]! - arrival[a]! || better(a, b);
  if (pick === 'first') return (a, b) => arrival[a]! - arrival[b]! || better(a, b);
  const standing: Comparison = (a, b) => Math.sign(changedBy[a]!) - Math.sign(changedBy[b]!);
  const isAhead = (serial: number): number => Number(plansUntil[serial]! >= day);
  if (pick === 'previous')
    return (a, b) => isAhead(a) - isAhead(b) || standing(a, b) || newer(a, b);
  if (pick !== 'next') return (a, b) => standing(a, b) || newer(a, b);
  const daysAhead = (serial: number): number =>
    isAhead(serial) ? plansUntil[serial]! - day : Number.MAX_SAFE_INTEGER;
  return (a, b) => standing(a, b) || daysAhead(a) - daysAhead(b) || newer(a, b);
}

/**
 * The best `limit` mails. Those of one story that match about as well count as tied, so the one that
 * is meant takes the place of the story's best. A time word chooses the very first in that way among all mail.
 */
export function bestFirst(
  { contenders, score, aptness, style }: Scores,
  { pick, wroteIt }: Question,
  catalogue: Catalogue,
  today: Day,
  limit: number,
): number[] {
  const { story, traits } = catalogue;
  const listed = topBy(contenders, score, catalogue, limit);
  if (listed.length === 0 || !(style || pick)) return listed;
  const { tieInStory, tieForTimeWord } = WEIGHTS[style ?? 'short'];
  const prefers = preference(pick, score, catalogue, today);

  function meantAmong(mails: readonly number[], best: number, tie: typeof tieInStory): number {
    const [leastScore, leastAptness] = [score[best]! * tie.score, aptness[best]! * tie.aptness];
    // A reply of the owner's is no news, and an advert is no next appointment.
    const unlike = ((wroteIt ? 0 : TRAIT.own) | TRAIT.promotion) & ~traits[best]!;
    let meant = best;
    for (let index = 0; index < mails.length; index++) {
      const serial = mails[index]!;
      if (score[serial]! < leastScore || aptness[serial]! < leastAptness) continue;
      if (!(traits[serial]! & unlike) && prefers(serial, meant) < 0) meant = serial;
    }
    return meant;
  }

  const members = new Map(listed.map((serial): [number, number[]] => [story[serial]!, []]));
  for (const serial of contenders) members.get(story[serial]!)?.push(serial);

  const order = new Set<number>();
  for (const serial of listed) {
    const mails = members.get(story[serial]!) ?? [];
    members.delete(story[serial]!);
    const leader = meantAmong(mails, serial, tieInStory);
    if (pick && order.size === 0) {
      const first = meantAmong(contenders, serial, tieForTimeWord);
      if (prefers(first, leader) < 0) order.add(first);
    }
    order.add(leader).add(serial);
  }
  return [...order].slice(0, limit);
}
