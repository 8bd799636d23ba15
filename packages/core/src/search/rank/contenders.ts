import type { Catalogue } from '../../store/catalogue';
import type { MailSet } from '../../store/mail-set';
import type { Bound } from './batches';
import { FULL_COVERAGE, type TextScores } from './text-score';

/** Mail whose score has the same bound, given its text. */
export interface Tier {
  mail: MailSet;
  /** The least text sum with which a mail that covers no more than this could reach a score. */
  sumNeeded(score: number, coverage: number): number;
}

const BAND_SHIFT = 12;
const BANDS = (FULL_COVERAGE >> BAND_SHIFT) + 1;
const MAX_SUM = 2 ** 31 - 1;
/** A tier's bound can tighten as mail is scored, so it is asked again after this many. */
const SCORED_A_BOUND = 256;

export interface Contest {
  /** The mail that has been scored. */
  contenders: number[];
  /**
   * Scores each mail of a tier, unless its text proves that it cannot have `tie` times the score of
   * the best `limit`. A changed mail is always scored, since it brings its change to the list.
   */
  enter(tier: Tier, tie: number): void;
}

/** `scoreOf` writes into `scores`. */
export function createContest(
  { sum, coverage, visit }: TextScores,
  { changedBy }: Catalogue,
  scores: Float64Array,
  scoreOf: (serial: number) => number,
  limit: number,
): Contest {
  const contenders: number[] = [];
  // By band of coverage.
  const needed = new Int32Array(BANDS);
  const shift = BAND_SHIFT;
  let best: number[] = [];
  let floor = 0;

  function raiseFloor(tier: Tier, tie: number): void {
    if (best.length < limit) return;
    best = best.sort((a, b) => b - a).slice(0, limit);
    floor = best[limit - 1] ?? 0;
    for (let band = 0; band < BANDS; band++) {
      const least = tier.sumNeeded(floor * tie, ((band + 1) << shift) / FULL_COVERAGE) - 1;
      needed[band] = Math.max(0, Math.min(least, MAX_SUM));
    }
  }

  function take(serials: readonly number[], tier: Tier, tie: number): void {
    for (let index = 0, { length } = serials; index < length; index++) {
      const serial = serials[index]!;
      if (sum[serial]! < needed[coverage[serial]! >> shift]! && changedBy[serial] === 0) continue;
      if (scores[serial]) continue;
      const score = scoreOf(serial);
      const isDue = contenders.push(serial) % SCORED_A_BOUND === 0;
      if ((score > floor && best.push(score) >= 2 * limit) || isDue) raiseFloor(tier, tie);
    }
    raiseFloor(tier, tie);
  }

  const couldReach = (bound: Bound): boolean =>
    bound.sum >= needed[Math.min(bound.coverage >> shift, BANDS - 1)]!;
  return {
    contenders,
    enter(tier, tie) {
      raiseFloor(tier, tie);
      visit(tier.mail, couldReach, (serials) => take(serials, tier, tie));
    },
  };
}
