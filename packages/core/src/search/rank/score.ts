import { addDays, serialOfDay } from '../../dates/days';
import { FACT_KINDS, type Day } from '../../model';
import { FACT_KINDS_SHIFT, TRAIT, type Catalogue } from '../../store/catalogue';
import { hasUnspaced } from '../../text/scripts';
import type { Question } from '../question/question';
import { everyMail, secondsOf, setOf } from '../retrieve/conditions';
import type { Evidence } from '../retrieve/retrieve';
import { scoreText, type TextScores } from './text-score';
import type { WeighedWord } from './weigh';
import { WEIGHTS } from './weights';

/** Every mail that answers a question. The arrays are by serial. */
export interface Scores {
  matching: number[];
  score: Float64Array;
  /** The score without how often and where the words stand: mails that are equal in it tie. */
  aptness: Float32Array;
  /** Mail that has none of the words, and only names a day of the range. */
  rangeOnly: number[];
  /** Whether any of `matching` fits the range. */
  fitsRange: boolean;
  /** How the words tell mails apart. Without any, time alone does. */
  style: QuestionStyle | null;
}

/** A few words name a thing, and a sentence describes one mail. */
export type QuestionStyle = 'short' | 'long';

/** Low enough for one tier of the list to follow all of another. */
const LOWER_TIER = 1e-6;
/** A bill names its month for some weeks before and after it. */
const PERIOD_REACH_SECONDS = 62 * 86_400;
const TRAIT_COMBINATIONS = 1 << (FACT_KINDS_SHIFT + FACT_KINDS.length);

/** What a mail's traits make of its score. */
function traitFactor(traits: number, question: Question, style: QuestionStyle | null): number {
  const { wantsFile, wroteIt, asksFor } = question;
  const has = (trait: number): boolean => (traits & trait) !== 0;
  let factor = has(TRAIT.discarded) ? LOWER_TIER ** 2 : 1;
  if (has(TRAIT.own)) factor *= wroteIt ? WEIGHTS.ownMailAskedFor : style ? WEIGHTS.ownMail : 1;
  if (wantsFile && has(TRAIT.hasFiles)) factor *= WEIGHTS.hasFileAskedFor;
  if (asksFor && has(1 << (FACT_KINDS_SHIFT + FACT_KINDS.indexOf(asksFor)))) {
    factor *= WEIGHTS.hasFactAskedFor[style ?? 'short'];
  }
  return factor;
}

/** How well each mail fits a range that the question mentions, or null without one. */
function rangeFit(
  { range, rangeMeans }: Question,
  { catalogue, namingDay, namingPeriod }: Evidence,
  today: Day,
): ((serial: number) => number) | null {
  if (!range || rangeMeans !== 'mention') return null;
  const { arrival } = catalogue;
  const { fit } = WEIGHTS;
  const namesDay = setOf(namingDay, catalogue);
  const [start, end] = [secondsOf(range.from), secondsOf(addDays(range.to, 1))];
  // "The invoice last month" may name no day of last month at all.
  const countsArrival = range.to < today || namingPeriod !== null;
  return (serial) => {
    const time = arrival[serial]!;
    let sum = namesDay[serial]! * fit.namesDay;
    if (countsArrival && time >= start && time < end) sum += fit.arrived;
    if (namingPeriod && time >= start - PERIOD_REACH_SECONDS && time < end + PERIOD_REACH_SECONDS) {
      if (namingPeriod.inSubject[serial]) sum += fit.periodInSubject;
      if (namingPeriod.inText[serial]) sum += fit.periodInText;
    }
    return sum;
  };
}

function styleOf({ people }: Question, words: readonly WeighedWord[]): QuestionStyle | null {
  const named = people.filter(({ role }) => role !== 'any');
  const isName = (term: string): boolean =>
    named.some(
      ({ terms, name }) => terms.includes(term) || (hasUnspaced(term) && name.includes(term)),
    );
  const telling = words.filter((word) => !word.hint);
  if (telling.every((word) => word.terms.every(isName))) return null;
  const length = telling.reduce((sum, { weight }) => sum + weight, 0);
  return length <= WEIGHTS.shortQuestion ? 'short' : 'long';
}

/** The mail that a question without words lists, each as if it matched in full. */
function scoresWithoutWords(question: Question, evidence: Evidence, today: Day): TextScores {
  const { catalogue, allowed, namingDay } = evidence;
  const { range, pick, wroteIt } = question;
  const { traits } = catalogue;
  const fitOf = rangeFit(question, evidence, today);
  let matching = allowed ?? (pick || wroteIt ? everyMail(catalogue) : []);
  if (range && fitOf) {
    const near = range.to < today ? everyMail(catalogue) : namingDay;
    matching = near.filter((serial) => traits[serial] && fitOf(serial) > 0);
  }
  return {
    matching: wroteIt ? matching.filter((serial) => traits[serial]! & TRAIT.own) : matching,
    sum: new Float64Array(traits.length).fill(1),
    coverage: new Float32Array(traits.length).fill(1),
  };
}

/** The mail that has the words and meets the conditions. */
function textScores(
  question: Question,
  evidence: Evidence,
  words: readonly WeighedWord[],
  today: Day,
): TextScores {
  const { catalogue, allowed } = evidence;
  const hasWords = words.some((word) => !word.hint);
  const text = hasWords
    ? scoreText(words, catalogue.traits.length)
    : scoresWithoutWords(question, evidence, today);
  if (!allowed) return text;
  if (hasWords && question.phrases.length > 0) {
    // A quotation matches, whatever its words are worth.
    for (const serial of allowed) text.sum[serial] ||= WEIGHTS.footerOnly;
    return { ...text, matching: [...allowed] };
  }
  const isAllowed = setOf(allowed, catalogue);
  return { ...text, matching: text.matching.filter((serial) => isAllowed[serial]) };
}

/**
 * A question that singles out one advert may well mean it. One that dozens match alike is in
 * everyday words, and means the owner's own affairs.
 */
function promotionFactor(
  { wantsOffer }: Question,
  { matching, coverage }: TextScores,
  { traits }: Catalogue,
): number {
  if (wantsOffer) return WEIGHTS.promotion.askedFor;
  const { promotion } = TRAIT;
  const { alone, crowding } = WEIGHTS.promotion;
  let [best, alike] = [0, 1];
  for (let index = 0; index < matching.length; index++) {
    const serial = matching[index]!;
    if (!(traits[serial]! & promotion)) continue;
    if (coverage[serial] === best) alike++;
    else if (coverage[serial]! > best) [best, alike] = [coverage[serial]!, 1];
  }
  return alone * alike ** -crowding;
}

/** The spec's score, term matches and 5 for a mention in the range, and what the question adds. */
export function scoreMail(
  question: Question,
  evidence: Evidence,
  words: readonly WeighedWord[],
  today: Day,
): Scores {
  const { catalogue, allowed, people, namingDay } = evidence;
  const { traits, changedBy, plansUntil } = catalogue;
  const { range, pick } = question;
  const hasWords = words.some((word) => !word.hint);
  const style = styleOf(question, words);
  const text = textScores(question, evidence, words, today);
  const { matching, sum: score, coverage: aptness } = text;

  const fitOf = rangeFit(question, evidence, today);
  const factors = new Float64Array(TRAIT_COMBINATIONS);
  const forPromotion = hasWords || fitOf ? promotionFactor(question, text, catalogue) : 1;
  const looksAhead = style !== null && pick !== 'first' && !(range && range.to < today);
  const firstDayAhead = serialOfDay(today);
  const { rangeBonus, rangeFactor, footerOnly } = WEIGHTS;
  const { coveragePower, namedPerson, stillAhead, over, changed } = WEIGHTS[style ?? 'short'];
  const { promotion } = TRAIT;
  let fitsRange = !fitOf && matching.length > 0;

  for (let index = 0; index < matching.length; index++) {
    const serial = matching[index]!;
    const own = traits[serial]!;
    let covered = aptness[serial]!;
    let value = score[serial]! * (covered + footerOnly) ** coveragePower;
    let factor = (factors[own] ||= traitFactor(own, question, style));
    if (style) {
      for (let person = 0; person < people.length; person++) {
        if (people[person]!.mail[serial]) factor *= namedPerson[people[person]!.role];
      }
    } else if (hasWords) {
      // All their mail ties, above any that only talks of them.
      covered = Number(people.some(({ mail }) => mail[serial]));
      value = covered || value * LOWER_TIER;
    }
    const fit = fitOf ? fitOf(serial) * covered * covered : 0;
    if (fit > 0) {
      value += rangeBonus * (fit < 1 ? fit : 1);
      factor *= 1 + rangeFactor * fit;
      fitsRange = true;
    }
    aptness[serial] = covered * factor;
    if (own & promotion) factor *= forPromotion;
    if (looksAhead) {
      if (changedBy[serial]) factor *= changed;
      else if (plansUntil[serial])
        factor *= plansUntil[serial]! >= firstDayAhead ? stillAhead : over;
    }
    score[serial] = value * factor;
  }

  const isAllowed = allowed && setOf(allowed, catalogue);
  const rangeOnly = (hasWords && matching.length > 0 ? namingDay : []).filter(
    (serial) => traits[serial] && score[serial] === 0 && (!isAllowed || isAllowed[serial]),
  );
  for (const serial of rangeOnly) {
    const own = traits[serial]!;
    score[serial] =
      traitFactor(own, question, null) * (own & promotion ? WEIGHTS.promotion.alone : 1);
  }
  const scores = { matching, score, aptness, rangeOnly, fitsRange, style };
  if (looksAhead && !allowed && !range) addChanges(scores, question, catalogue);
  return scores;
}

/** A change repeats few of the words: "Sorry, make that Friday". It is as apt as what it changes. */
function addChanges(scores: Scores, { asksFor, pick }: Question, catalogue: Catalogue): void {
  const { matching, score, aptness, style } = scores;
  const { traits, changedBy, arrival } = catalogue;
  // A mail can change one line of another, and then says nothing of the rest.
  const needed = asksFor === 'day' || pick === 'next' ? 0 : WEIGHTS.changeAptness;
  const { changed, inherited } = WEIGHTS[style ?? 'short'];
  const outdated = matching.filter((serial) => changedBy[serial]);
  for (let serial of outdated.sort((a, b) => arrival[a]! - arrival[b]! || a - b)) {
    for (let change = changedBy[serial]!; traits[change]; change = changedBy[(serial = change)]!) {
      const earned = (score[serial]! / changed) * inherited * (changedBy[change] ? changed : 1);
      if (aptness[change]! < aptness[serial]! * needed || earned <= score[change]!) break;
      if (arrival[change]! <= arrival[serial]!) break;
      if (score[change] === 0) matching.push(change);
      score[change] = earned;
      aptness[change] = Math.max(aptness[change]!, aptness[serial]!);
    }
  }
}
