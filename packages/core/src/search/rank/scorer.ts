import { serialOfDay } from '../../dates/days';
import type { Day } from '../../model';
import { TRAIT } from '../../store/catalogue';
import { both, either, has, without, type MailSet } from '../../store/mail-set';
import type { Question } from '../question/question';
import { lengthOf, type QuestionStyle } from '../question/word';
import type { Evidence } from '../retrieve/retrieve';
import { WEIGHTS } from '../weights';
import type { Tier } from './contenders';
import { LOWER_TIER, promotionFactor, topTraitFactor, traitFactor, type RangeFit } from './factors';
import { scratch } from './scratch';
import { FULL_COVERAGE, type TextScores } from './text-score';
import type { WeighedWord } from './weigh';

/** What a question makes of the mail, beside its words. */
export interface Outlook {
  today: Day;
  hasWords: boolean;
  /** What is still ahead, and has not been changed, is preferred. */
  looksAhead: boolean;
  style: QuestionStyle | null;
  fit: RangeFit | null;
}

/** The score of one mail, and the bounds that spare scoring most. The two must agree. */
export interface Scorer {
  /** By serial; 0 until the mail is scored. */
  score: Float64Array;
  aptness: Float32Array;
  scoreOf(serial: number): number;
  /** All matching mail. What the question favours is apart, so its factors loosen no other bound. */
  tiers(): Tier[];
  /** For any mail. */
  tierOf(mail: MailSet): Tier;
}

export function createScorer(
  question: Question,
  { catalogue, people }: Evidence,
  words: readonly WeighedWord[],
  text: TextScores,
  { today, hasWords, looksAhead, style, fit }: Outlook,
): Scorer {
  const { traits, changedBy, plansUntil } = catalogue;
  const { matching, sum, unit, coverage } = text;
  const score = scratch('score', Float64Array, traits.length);
  const aptness = scratch('aptness', Float32Array, traits.length);

  const firstDayAhead = serialOfDay(today);
  const { rangeBonus, rangeFactor, leastCoverage } = WEIGHTS;
  const { namedPerson, stillAhead, changed } = WEIGHTS[style ?? 'short'];
  const coveragePower = Math.min(
    WEIGHTS.coveragePower.words / lengthOf(words),
    WEIGHTS.coveragePower.most,
  );
  const factors = new Map<number, number>();
  // 0 until it is first needed.
  let forPromotion = (hasWords || fit) && !question.wantsOffer ? 0 : 1;
  // The best so far: the coverage of a mail that is no promotion, and any mail's aptness.
  let bestOther = 0;
  let bestAptness = 0;
  const top = people.reduce(
    (all, { role }) => all * namedPerson[role],
    topTraitFactor(question, style),
  );

  function tierOf(mail: MailSet, topFactor: number, topFit: number, share = (): number => 1): Tier {
    return {
      mail,
      sumNeeded(wanted, covered) {
        // Every mail of a person outranks a better text, so nothing is ruled out by its text.
        if (!style) return 0;
        const fitted = topFit * covered * covered;
        const factor = topFactor * (1 + rangeFactor * fitted);
        // A schedule folds each line by its mail's aptness.
        if (question.kind === 'schedule' && covered * factor > WEIGHTS.onTopic * bestAptness)
          return 0;
        const value = wanted / factor / share() / stillAhead;
        return (
          (value - rangeBonus * Math.min(fitted, 1)) /
          unit /
          (covered + leastCoverage) ** coveragePower
        );
      },
    };
  }

  function tiers(): Tier[] {
    const { promotions, sent, withFiles } = catalogue.sets;
    const favoured = [
      ...people.map(({ mail }) => mail),
      ...(question.wroteIt ? [sent] : []),
      ...(question.wantsFile ? [withFiles] : []),
      ...(fit && style ? [fit.possible()] : []),
    ];
    const plain = topTraitFactor(question, style, TRAIT.own | TRAIT.hasFiles);
    const { alone, rivalled, rivalCoverage } = WEIGHTS.promotion;
    const topOfPromotion = (): number =>
      forPromotion || (bestOther >= rivalCoverage * FULL_COVERAGE ? rivalled : alone);
    const others = without(matching, promotions);
    const lifted = favoured.length > 0 ? favoured.reduce(either) : null;
    return [
      ...(lifted ? [tierOf(both(lifted, others), top, fit?.top ?? 0)] : []),
      tierOf(lifted ? without(others, lifted) : others, plain, 0),
      tierOf(promotions, top, fit?.top ?? 0, topOfPromotion),
    ];
  }

  function scoreOf(serial: number): number {
    const own = traits[serial]!;
    let covered = coverage[serial]! / FULL_COVERAGE;
    let value = sum[serial]! * unit * (covered + leastCoverage) ** coveragePower;
    let factor = factors.get(own);
    if (factor === undefined) factors.set(own, (factor = traitFactor(own, question, style)));
    if (style) {
      for (let person = 0; person < people.length; person++) {
        if (has(people[person]!.mail, serial)) factor *= namedPerson[people[person]!.role];
      }
    } else if (hasWords) {
      // All their mail ties, above any that only talks of them.
      covered = Number(people.some(({ mail }) => has(mail, serial)));
      value = covered || value * LOWER_TIER;
    }
    const fitted = fit ? fit.of(serial) * covered * covered : 0;
    if (fitted > 0) {
      value += rangeBonus * Math.min(fitted, 1);
      factor *= 1 + rangeFactor * fitted;
    }
    aptness[serial] = covered * factor;
    if (aptness[serial]! > bestAptness) bestAptness = aptness[serial]!;
    if (own & TRAIT.promotion) factor *= forPromotion ||= promotionFactor(text, catalogue);
    else if (coverage[serial]! > bestOther) bestOther = coverage[serial]!;
    if (looksAhead && changedBy[serial]) factor *= changed;
    else if (looksAhead && plansUntil[serial]! >= firstDayAhead) factor *= stillAhead;
    return (score[serial] = value * factor);
  }

  return { score, aptness, scoreOf, tiers, tierOf: (mail) => tierOf(mail, top, fit?.top ?? 0) };
}
