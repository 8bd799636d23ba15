import { TRAIT, type Catalogue } from '../../store/catalogue';
import type { Bound } from './batches';
import { FULL_COVERAGE, type TextScores } from './text-score';

export interface Scorer {
  score(serial: number): number;
  /** The least text sum with which a mail that covers no more than this could reach a score. */
  sumNeeded(score: number, coverage: number): number;
  /** At most 1. */
  promotionFactor(): number;
}

const BAND_SHIFT = 12;
const BANDS = (FULL_COVERAGE >> BAND_SHIFT) + 1;
const MAX_SUM = 2 ** 31 - 1;

/**
 * Scores each matching mail, unless its text proves that it cannot have `tie` times the score of
 * the best `limit`. A changed mail is always scored, since it brings its change to the list.
 */
export function scoreContenders(
  { matching, sum, coverage, visit }: TextScores,
  { traits, changedBy }: Catalogue,
  scorer: Scorer,
  limit: number,
  tie: number,
): number[] {
  const contenders: number[] = [];
  // By band of coverage.
  const [needed, neededOfPromotion] = [new Int32Array(BANDS), new Int32Array(BANDS)];
  const [shift, promotion] = [BAND_SHIFT, TRAIT.promotion];
  let best: number[] = [];
  let floor = 0;
  let forPromotion = 1;

  function raiseFloor(): void {
    best = best.sort((a, b) => b - a).slice(0, limit);
    floor = best[limit - 1] ?? 0;
    for (let band = 0; band < BANDS; band++) {
      const neededFor = (score: number): number =>
        Math.min(scorer.sumNeeded(score, ((band + 1) << shift) / FULL_COVERAGE) - 1, MAX_SUM);
      needed[band] = Math.max(0, neededFor(floor * tie));
      neededOfPromotion[band] = Math.max(0, neededFor((floor * tie) / forPromotion));
    }
  }

  function take(serials: readonly number[]): void {
    for (let index = 0, { length } = serials; index < length; index++) {
      const serial = serials[index]!;
      const band = coverage[serial]! >> shift;
      if (changedBy[serial] === 0) {
        if (sum[serial]! < needed[band]!) continue;
        if (traits[serial]! & promotion) {
          if (sum[serial]! < neededOfPromotion[band]!) continue;
          forPromotion = scorer.promotionFactor();
        }
      }
      contenders.push(serial);
      const score = scorer.score(serial);
      if (score > floor && best.push(score) >= 2 * limit) raiseFloor();
    }
    if (best.length >= limit) raiseFloor();
  }

  const couldReach = (bound: Bound): boolean =>
    bound.sum >= needed[Math.min(bound.coverage >> shift, BANDS - 1)]!;
  visit(matching, couldReach, take);
  return contenders;
}
