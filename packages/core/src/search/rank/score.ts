import type { Day } from '../../model';
import { TRAIT, type Catalogue } from '../../store/catalogue';
import {
  both,
  has,
  membersOf,
  onlyIn,
  setOf,
  sizeOf,
  without,
  type MailSet,
} from '../../store/mail-set';
import { hasUnspaced } from '../../text/scripts';
import type { Question } from '../question/question';
import { styleOf, type QuestionStyle } from '../question/word';
import type { Evidence } from '../retrieve/retrieve';
import { WEIGHTS } from '../weights';
import { createContest } from './contenders';
import { rangeFit, traitFactor, type RangeFit } from './factors';
import { topBy } from './order';
import { createScorer } from './scorer';
import { scratch } from './scratch';
import { storyMates } from './story-mates';
import { FULL_COVERAGE, scoreText, type TextScores } from './text-score';
import type { WeighedWord } from './weigh';

/** The mail that answers a question. The arrays of numbers are by serial. */
export interface Scores {
  /** All that has any of the words. */
  matching: MailSet;
  /** Mail that has none of them, and changes one that has. */
  changes: number[];
  /** Those of both that could reach the list. Only they have a score and an aptness. */
  contenders: number[];
  score: Float64Array;
  /** The score without how often and where the words stand: mails that are equal in it tie. */
  aptness: Float32Array;
  /** Mail that has none of the words, and only names a day of the range. */
  rangeOnly: number[];
  fit: RangeFit | null;
  /** How the words tell mails apart. Without any, time alone does. */
  style: QuestionStyle | null;
}

/** Whether any word says more than who wrote or got the mail. */
function hasTopic({ people }: Question, words: readonly WeighedWord[]): boolean {
  const named = people.filter(({ role }) => role !== 'any');
  const isName = (term: string): boolean =>
    named.some(
      ({ terms, name }) => terms.includes(term) || (hasUnspaced(term) && name.includes(term)),
    );
  return words.some((word) => !word.hint && !word.terms.every(isName));
}

/** Mail that matches, whatever its words. Its sums and coverages are all known. */
function wholly(
  matching: MailSet,
  known: Pick<TextScores, 'sum' | 'unit' | 'coverage'>,
): TextScores {
  return { ...known, matching, visit: (mail, _, take) => take(membersOf(both(mail, matching))) };
}

/** The mail that a question without words lists, each as if it matched in full. */
function scoresWithoutWords(
  { pick, wroteIt }: Question,
  { catalogue, allowed }: Evidence,
  fit: RangeFit | null,
): TextScores {
  const { sets } = catalogue;
  const size = catalogue.traits.length;
  let matching = allowed ?? (pick || wroteIt ? sets.all : setOf([], size));
  if (fit) matching = both(fit.possible(), allowed ?? sets.all);
  return wholly(wroteIt ? both(sets.sent, matching) : matching, {
    sum: scratch('sum', Int32Array, size).fill(1),
    unit: 1,
    coverage: scratch('coverage', Int32Array, size).fill(FULL_COVERAGE),
  });
}

/** Makes the sum and coverage of some mail known. */
function scoreAll(mail: MailSet, text: TextScores): void {
  text.visit(
    mail,
    () => true,
    () => undefined,
  );
}

/** The mail that has the words and meets the conditions. */
function scoresWithWords(
  { phrases }: Question,
  { catalogue, allowed }: Evidence,
  words: readonly WeighedWord[],
): TextScores {
  const text = scoreText(words, allowed, catalogue);
  if (!allowed || phrases.length === 0) return text;
  // A quotation matches, whatever its words are worth.
  scoreAll(allowed, text);
  for (const serial of membersOf(allowed)) text.sum[serial] ||= 1;
  return wholly(allowed, text);
}

/** A change repeats few of the words: "Sorry, make that Friday". It is as apt as what it changes. */
function addChanges(
  { changes, contenders, score, aptness, fit, style }: Scores,
  { asksFor, pick }: Question,
  { traits, changedBy, arrival }: Catalogue,
  scoreIfMatching: (serial: number) => boolean,
  isListable: (serial: number) => boolean,
): void {
  // A mail can change one line of another, and then says nothing of the rest.
  const neededOf = (change: number): number =>
    asksFor === 'day' || pick === 'next' || fit?.of(change) ? 0 : WEIGHTS.changeAptness;
  const { changed, inherited } = WEIGHTS[style ?? 'short'];
  const outdated = contenders.filter((serial) => changedBy[serial]);
  for (let serial of outdated.sort((a, b) => arrival[a]! - arrival[b]! || a - b)) {
    for (let change = changedBy[serial]!; traits[change]; change = changedBy[(serial = change)]!) {
      if (!isListable(change)) break;
      if (score[change] === 0 && scoreIfMatching(change)) contenders.push(change);
      const earned = (score[serial]! / changed) * inherited * (changedBy[change] ? changed : 1);
      if (aptness[change]! < aptness[serial]! * neededOf(change) || earned <= score[change]!) break;
      if (arrival[change]! <= arrival[serial]!) break;
      if (score[change] === 0) for (const list of [changes, contenders]) list.push(change);
      score[change] = earned;
      aptness[change] = Math.max(aptness[change]!, aptness[serial]!);
    }
  }
}

/**
 * The spec's score, term matches and 5 for a mention in the range, and what the question adds.
 * The best `limit` mails are among the contenders.
 */
export function scoreMail(
  question: Question,
  evidence: Evidence,
  words: readonly WeighedWord[],
  today: Day,
  limit: number,
): Scores {
  const { catalogue, allowed, namingDay } = evidence;
  const { traits } = catalogue;
  const { range, pick } = question;
  const hasWords = words.some((word) => !word.hint);
  const style = hasTopic(question, words) ? styleOf(words) : null;
  const fit = rangeFit(question, evidence, style);
  const text = hasWords
    ? scoresWithWords(question, evidence, words)
    : scoresWithoutWords(question, evidence, fit);
  const { matching } = text;
  const looksAhead = style !== null && pick !== 'first' && !(range && range.to < today);
  const outlook = { today, hasWords, looksAhead, style, fit };
  const scorer = createScorer(question, evidence, words, text, outlook);
  const { score, aptness, scoreOf } = scorer;

  const weights = WEIGHTS[style ?? 'short'];
  const tie = pick
    ? Math.min(weights.tieInStory.score, weights.tieForTimeWord.score)
    : weights.tieInStory.score;
  // A time word or a range looks at all near ties. Otherwise only those in a listed story count.
  const tiesInStories = !pick && !fit;
  const { contenders, enter } = createContest(text, catalogue, score, scoreOf, limit);
  for (const tier of scorer.tiers()) enter(tier, tiesInStories ? 1 : tie);

  const listable = allowed ?? catalogue.sets.all;
  const scores: Scores = {
    matching,
    changes: [],
    contenders,
    score,
    aptness,
    rangeOnly: [],
    fit,
    style,
  };
  if (looksAhead) {
    const scoreIfMatching = (serial: number): boolean =>
      has(matching, serial) && scoreOf(serial) > 0;
    addChanges(scores, question, catalogue, scoreIfMatching, (serial) => has(listable, serial));
  }
  if (tiesInStories && style && contenders.length >= limit) {
    const mates = storyMates(topBy(contenders, score, catalogue, limit), catalogue);
    enter(scorer.tierOf(mates), tie);
  }
  if (hasWords && namingDay.length > 0 && sizeOf(matching) > 0) {
    scores.rangeOnly = onlyIn(without(listable, matching), namingDay).filter(
      (serial) => score[serial] === 0,
    );
  }
  for (const serial of scores.rangeOnly) {
    const own = traits[serial]!;
    score[serial] =
      traitFactor(own, question, null) * (own & TRAIT.promotion ? WEIGHTS.promotion.alone : 1);
  }
  return scores;
}
