import { serialOfDay } from '../../dates/days';
import type { Day } from '../../model';
import { TRAIT, type Catalogue } from '../../store/catalogue';
import type { TimePick } from '../question/pick';
import type { Question } from '../question/question';
import type { Scores } from './score';
import { WEIGHTS } from './weights';

/** Negative if the first serial goes first. */
type Comparison = (a: number, b: number) => number;

/** The first `limit` by a number, the highest first and the newer on a tie, without sorting all. */
export function topBy(
  serials: readonly number[],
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
function preference(pick: TimePick | null, catalogue: Catalogue, today: Day): Comparison {
  const { arrival, changedBy, plansUntil } = catalogue;
  const day = serialOfDay(today);
  const newer: Comparison = (a, b) => arrival[b]! - arrival[a]! || b - a;
  if (pick === 'first') return (a, b) => newer(b, a);
  const standing: Comparison = (a, b) => Math.sign(changedBy[a]!) - Math.sign(changedBy[b]!);
  if (pick !== 'next') return (a, b) => standing(a, b) || newer(a, b);
  const daysAhead = (serial: number): number =>
    plansUntil[serial]! >= day ? plansUntil[serial]! - day : Number.MAX_SAFE_INTEGER;
  return (a, b) => standing(a, b) || daysAhead(a) - daysAhead(b) || newer(a, b);
}

/**
 * The best `limit` mails. Those of one story that match about as well count as tied, so the one that
 * is meant takes the place of the story's best. The very first is chosen in that way among all mail.
 */
export function bestFirst(
  { matching, score, aptness, style }: Scores,
  { pick, wroteIt }: Question,
  catalogue: Catalogue,
  today: Day,
  limit: number,
): number[] {
  const { story, traits } = catalogue;
  const listed = topBy(matching, score, catalogue, limit);
  if (listed.length === 0 || !(style || pick)) return listed;
  const { tieInStory, tieInAll, tieForTimeWord } = WEIGHTS[style ?? 'short'];
  const prefers = preference(pick, catalogue, today);

  function meantAmong(mails: readonly number[], best: number, tie: typeof tieInAll): number {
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
  const isListedStory = new Uint8Array(story.length);
  for (const key of members.keys()) isListedStory[key] = 1;
  for (let index = 0; index < matching.length; index++) {
    const serial = matching[index]!;
    if (isListedStory[story[serial]!]) members.get(story[serial]!)!.push(serial);
  }

  const order = new Set<number>();
  for (const serial of listed) {
    const mails = members.get(story[serial]!) ?? [];
    members.delete(story[serial]!);
    const leader = meantAmong(mails, serial, tieInStory);
    if (order.size === 0) {
      const first = meantAmong(matching, serial, pick ? tieForTimeWord : tieInAll);
      if (prefers(first, leader) < 0) order.add(first);
    }
    order.add(leader).add(serial);
  }
  return [...order].slice(0, limit);
}
