import { addDays } from '../../dates/days';
import { FACT_KINDS } from '../../model';
import { FACT_KINDS_SHIFT, TRAIT, type Catalogue } from '../../store/catalogue';
import { either, has, setOf, without, type MailSet } from '../../store/mail-set';
import type { Question } from '../question/question';
import type { QuestionStyle } from '../question/word';
import { arrivedSince, secondsOf } from '../retrieve/conditions';
import type { Evidence } from '../retrieve/retrieve';
import { WEIGHTS } from '../weights';
import type { TextScores } from './text-score';

/** Low enough for one tier of the list to follow all of another. */
export const LOWER_TIER = 1e-6;
/** A bill names its month for some weeks before and after it. */
const PERIOD_REACH_SECONDS = 62 * 86_400;

/** What a mail's traits make of its score. */
export function traitFactor(
  traits: number,
  { wantsFile, wroteIt, asksFor }: Question,
  style: QuestionStyle | null,
): number {
  let factor = traits & TRAIT.discarded ? LOWER_TIER ** 2 : 1;
  if (traits & TRAIT.own) factor *= wroteIt ? WEIGHTS.ownMailAskedFor : style ? WEIGHTS.ownMail : 1;
  if (wantsFile && traits & TRAIT.hasFiles) factor *= WEIGHTS.hasFileAskedFor;
  if (asksFor && (traits >> FACT_KINDS_SHIFT) & (1 << FACT_KINDS.indexOf(asksFor))) {
    factor *= WEIGHTS.hasFactAskedFor[style ?? 'short'];
  }
  return factor;
}

/** The most that the traits of a mail make of its score, if it has none of `lacking`. */
export function topTraitFactor(
  question: Question,
  style: QuestionStyle | null,
  lacking = 0,
): number {
  const lowering = TRAIT.discarded | (question.wroteIt ? 0 : TRAIT.own);
  return traitFactor(~(lowering | lacking), question, style);
}

/** How well mail fits a range that the question mentions. */
export interface RangeFit {
  of(serial: number): number;
  top: number;
  /** The mail that names the range or came in it. No other fits at all. */
  possible(): MailSet;
}

export function rangeFit(
  { range, rangeMeans, looksBack, wantsOffer }: Question,
  { catalogue, namingDay, namingPeriod }: Evidence,
  style: QuestionStyle | null,
): RangeFit | null {
  if (!range || rangeMeans !== 'mention') return null;
  const { arrival, traits } = catalogue;
  const since = arrivedSince(catalogue);
  const { fit } = WEIGHTS;
  // The last day of a sale is not the day of "my flight next week".
  const ignored = style && !wantsOffer ? TRAIT.promotion : 0;
  const namesDay = setOf(namingDay, traits.length);
  const [start, end] = [secondsOf(range.from), secondsOf(addDays(range.to, 1))];
  // "The invoice last month" may name no day of last month at all.
  const arrived = looksBack || namingPeriod ? fit.arrived : 0;
  return {
    top: fit.namesDay + arrived + (namingPeriod ? fit.periodInSubject + fit.periodInText : 0),
    possible: () =>
      [
        ...(arrived ? [without(since(range.from), since(addDays(range.to, 1)))] : []),
        ...(namingPeriod ? [namingPeriod.inSubject, namingPeriod.inText] : []),
      ].reduce(either, namesDay),
    of(serial) {
      const time = arrival[serial]!;
      let sum = has(namesDay, serial) && !(traits[serial]! & ignored) ? fit.namesDay : 0;
      if (time >= start && time < end) sum += arrived;
      if (
        namingPeriod &&
        time >= start - PERIOD_REACH_SECONDS &&
        time < end + PERIOD_REACH_SECONDS
      ) {
        if (has(namingPeriod.inSubject, serial)) sum += fit.periodInSubject;
        if (has(namingPeriod.inText, serial)) sum += fit.periodInText;
      }
      return sum;
    },
  };
}

/**
 * A question that singles out one advert may well mean it. One that dozens match alike is in
 * everyday words, and means the owner's own affairs. So does one that other mail answers as well.
 */
export function promotionFactor(
  { matching, coverage, visit }: TextScores,
  { sets }: Catalogue,
): number {
  const { alone, rivalled, rivalCoverage } = WEIGHTS.promotion;
  let best = 0;
  let alike = 1;
  visit(
    sets.promotions,
    (bound) => bound.coverage >= best,
    (serials) => {
      for (let index = 0, { length } = serials; index < length; index++) {
        const covered = coverage[serials[index]!]!;
        if (covered < best) continue;
        alike = covered === best ? alike + 1 : 1;
        best = covered;
      }
    },
  );
  if (alone / alike <= rivalled) return alone / alike;

  const needed = best * rivalCoverage;
  let hasRival = needed === 0;
  visit(
    without(matching, sets.promotions),
    (bound) => !hasRival && bound.coverage >= needed,
    (serials) => (hasRival ||= serials.some((serial) => coverage[serial]! >= needed)),
  );
  return hasRival ? rivalled : alone / alike;
}
