import { addDays, serialOfDay } from '../../dates/days';
import { FACT_KINDS, type Day } from '../../model';
import { FACT_KINDS_SHIFT, TRAIT } from '../../store/catalogue';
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
  coverage: Float32Array;
  /** Mail that has none of the words, and only names a day of the range. */
  rangeOnly: number[];
  /** Whether any of `matching` fits the range. */
  fitsRange: boolean;
  /** Whether the words told the mails apart. If not, time alone orders them. */
  isByText: boolean;
}

/** Low enough for one tier of the list to follow all of another. */
const LOWER_TIER = 1e-9;
/** A bill names its month for some weeks before and after it. */
const PERIOD_REACH_DAYS = 62;
const TRAIT_COMBINATIONS = 1 << (FACT_KINDS_SHIFT + FACT_KINDS.length);

/** What a mail's traits make of its score. */
function traitFactor(traits: number, question: Question, isByText: boolean): number {
  const { wantsOffer, wantsFile, wroteIt, asksFor, range } = question;
  const has = (trait: number): boolean => (traits & trait) !== 0;
  let factor = has(TRAIT.discarded) ? LOWER_TIER : 1;
  if (has(TRAIT.own)) factor *= wroteIt ? WEIGHTS.ownMailAskedFor : isByText ? WEIGHTS.ownMail : 1;
  if (has(TRAIT.promotion) && (question.words.length > 0 || range)) {
    factor *= wantsOffer ? WEIGHTS.promotionAskedFor : WEIGHTS.promotion;
  }
  if (wantsFile && has(TRAIT.hasFiles)) factor *= WEIGHTS.hasFileAskedFor;
  if (asksFor && has(1 << (FACT_KINDS_SHIFT + FACT_KINDS.indexOf(asksFor)))) {
    factor *= WEIGHTS.hasFactAskedFor;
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
  const reach = PERIOD_REACH_DAYS * 86_400;
  // "The invoice last month" may name no day of last month at all.
  const countsArrival = range.to < today || namingPeriod !== null;
  return (serial) => {
    const time = arrival[serial]!;
    let sum = namesDay[serial]! * fit.namesDay;
    if (countsArrival && time >= start && time < end) sum += fit.arrived;
    if (namingPeriod && time >= start - reach && time < end + reach) {
      if (namingPeriod.inSubject[serial]) sum += fit.periodInSubject;
      if (namingPeriod.inText[serial]) sum += fit.periodInText;
    }
    return sum;
  };
}

/** Whether the words say no more than who wrote the mail, or to whom. */
function onlyNamesPeople({ words, people }: Question): boolean {
  const named = people.filter(({ role }) => role !== 'any');
  const isName = (term: string): boolean =>
    named.some(
      ({ terms, name }) => terms.includes(term) || (hasUnspaced(term) && name.includes(term)),
    );
  return named.length > 0 && words.every((word) => word.hint || word.terms.every(isName));
}

/** The mail that a question without words lists, each as if it matched in full. */
function scoresWithoutWords(question: Question, evidence: Evidence, today: Day): TextScores {
  const { catalogue, allowed, namingDay } = evidence;
  const { range, rangeMeans, pick, wroteIt } = question;
  let matching = allowed ?? (pick || wroteIt ? everyMail(catalogue) : []);
  if (range && rangeMeans === 'mention') {
    const fitOf = rangeFit(question, evidence, today)!;
    const near = range.to < today ? everyMail(catalogue) : namingDay;
    matching = near.filter((serial) => catalogue.traits[serial] && fitOf(serial) > 0);
  }
  if (wroteIt) matching = matching.filter((serial) => catalogue.traits[serial]! & TRAIT.own);
  const { length } = catalogue.traits;
  return {
    matching,
    sum: new Float64Array(length).fill(1),
    coverage: new Float32Array(length).fill(1),
  };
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
  const hasWords = words.some((word) => !word.hint);
  const isByText = hasWords && !onlyNamesPeople(question);
  const text = hasWords
    ? scoreText(words, traits.length)
    : scoresWithoutWords(question, evidence, today);
  const { sum: score, coverage } = text;
  let { matching } = text;
  const isAllowed = allowed && setOf(allowed, catalogue);
  if (isAllowed) matching = matching.filter((serial) => isAllowed[serial]);
  // A quotation matches, whatever its words are worth.
  for (const serial of question.phrases.length > 0 && hasWords ? allowed! : []) {
    if (score[serial] !== 0) continue;
    matching.push(serial);
    score[serial] = WEIGHTS.footerOnly;
  }

  const fitOf = rangeFit(question, evidence, today);
  const factors = new Float64Array(TRAIT_COMBINATIONS);
  const looksAhead =
    isByText && question.pick !== 'first' && !(question.range && question.range.to < today);
  const firstDayAhead = looksAhead ? serialOfDay(today) : Infinity;
  const { stillAhead, changed, rangeBonus, rangeFactor, namedPerson, footerOnly } = WEIGHTS;
  const isShort = words.filter((word) => word.importance > 0).length <= WEIGHTS.shortQuestion;
  const power = WEIGHTS.coverage[isShort ? 'short' : 'long'];
  let fitsRange = !fitOf && matching.length > 0;

  for (let index = 0; index < matching.length; index++) {
    const serial = matching[index]!;
    const covered = coverage[serial]!;
    let value = score[serial]! * (covered + footerOnly) ** power;
    if (!isByText && hasWords) {
      // All their mail ties, above any that only talks of them.
      const isTheirs = people.some(({ mail }) => mail[serial]);
      value = isTheirs ? 1 : value * Math.sqrt(LOWER_TIER);
      coverage[serial] = Number(isTheirs);
    }
    const fit = fitOf ? fitOf(serial) * covered * covered : 0;
    if (fit > 0) {
      value = (value + rangeBonus * (fit < 1 ? fit : 1)) * (1 + rangeFactor * fit);
      fitsRange = true;
    }
    if (isByText) {
      for (let person = 0; person < people.length; person++) {
        if (people[person]!.mail[serial]) value *= namedPerson[people[person]!.role];
      }
      if (changedBy[serial]) value *= changed;
      else if (plansUntil[serial]! >= firstDayAhead) value *= stillAhead;
    }
    const own = traits[serial]!;
    score[serial] = value * (factors[own] ||= traitFactor(own, question, isByText));
  }

  const rangeOnly =
    hasWords && matching.length > 0
      ? namingDay.filter((it) => traits[it] && score[it] === 0 && (!isAllowed || isAllowed[it]))
      : [];
  for (const serial of rangeOnly) score[serial] = traitFactor(traits[serial]!, question, false);
  return { matching, score, coverage, rangeOnly, fitsRange, isByText };
}
