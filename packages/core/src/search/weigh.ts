import type { Sql } from '../store/store';
import { countTerms } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import { P } from './p';
import type { Question } from './question';
import { completionsOf, correctionsOf } from './spelling';
import { synonymsOf } from './synonyms';
import { unspacedCorrection } from './unspaced-spelling';
import type { Word } from './words';

export interface WeighedTerm {
  term: string;
  /** How many messages hold it. */
  messages: number;
  /** What one match is worth. */
  worth: number;
}

/** One way in which mail can hold a word. */
export interface Reading {
  kind: 'typed' | 'completion' | 'correction' | 'synonym';
  terms: WeighedTerm[];
}

export interface WeighedWord extends Word {
  readings: Reading[];
}

const OTHER_LANGUAGE = 0.6;
const COMPLETION_OF_KNOWN_WORD = 0.4;
/** Counting a lone kanji reads every pair that it begins, which is too slow for a mere hint. */
const ASSUMED_SHARE_OF_HINT = 0.1;

/** BM25's inverse document frequency, in the form that stays positive in a tiny mailbox. */
function rarity(messages: number, total: number): number {
  return Math.pow(Math.log(1 + (total - messages + 0.5) / (messages + 0.5)), P.pow);
}

function isUncounted(word: Word): boolean {
  return word.hint && word.typed.length === 1 && hasUnspaced(word.typed);
}

/** Finds out from the index how each word can be read, and what each reading is worth. */
export async function weighWords(
  sql: Sql,
  question: Question,
): Promise<{ words: WeighedWord[]; total: number }> {
  const { words, unfinished } = question;
  if (words.length === 0) return { words: [], total: 0 };
  const synonyms = synonymsOf(words, question.topic);
  const counted = words.filter((word) => !isUncounted(word)).flatMap((word) => word.terms);
  const { total, byTerm } = await countTerms(sql, [
    ...new Set([...counted, ...[...synonyms.values()].flat()]),
  ]);
  const count = (term: string): number => byTerm.get(term) ?? total * ASSUMED_SHARE_OF_HINT;
  const isKnown = (word: Word): boolean => word.terms.some((term) => count(term) > 0);

  const mayGrow =
    unfinished && (unfinished.typed.length >= 3 || words.length === 1 || !isKnown(unfinished));
  const completions = mayGrow ? await completionsOf(sql, unfinished, isKnown(unfinished)) : [];
  const corrections = await correctionsOf(
    sql,
    words.filter(
      (word) =>
        !word.hint &&
        !isKnown(word) &&
        !synonyms.get(word)?.length &&
        !(word === unfinished && completions.length > 0),
    ),
  );

  function readingsOf(word: Word): Reading[] {
    const weight = word.weight / Math.pow(word.terms.length, 1 - P.multi);
    const typed = word.terms.map((term) => ({
      term,
      messages: count(term),
      worth: weight * rarity(count(term), total),
    }));
    const ceiling = typed.reduce((sum, { worth }) => sum + worth, 0);
    // A stand-in never outweighs the word typed, however rare it is.
    const standIn = (
      kind: Reading['kind'],
      term: string,
      messages: number,
      share: number,
    ): Reading => ({
      kind,
      terms: [{ term, messages, worth: share * Math.min(ceiling, rarity(messages, total)) }],
    });
    const correction = corrections.get(word);
    const readings: Reading[] = [
      { kind: 'typed', terms: typed },
      ...(word === unfinished ? completions : []).map(({ term, messages }) =>
        standIn('completion', term, messages, isKnown(word) ? COMPLETION_OF_KNOWN_WORD : 1),
      ),
      ...(correction ? [standIn('correction', correction.term, correction.messages, P.fix)] : []),
      ...(synonyms.get(word) ?? []).map((term) =>
        standIn(
          'synonym',
          term,
          count(term),
          P.syn * (hasUnspaced(term) === hasUnspaced(word.typed) ? 1 : OTHER_LANGUAGE),
        ),
      ),
    ];
    return readings.filter((reading) => reading.terms.some((term) => term.messages > 0));
  }

  const weighed = words.map((word) => ({ ...word, readings: readingsOf(word) }));
  const respelt = await unspacedCorrection(sql, question.topic, (pair) => byTerm.get(pair) === 0);
  if (respelt) {
    const { typed, term, messages } = respelt;
    const terms = [{ term, messages, worth: P.fix * rarity(messages, total) }];
    weighed.push({
      typed,
      terms: [],
      weight: 1,
      hint: false,
      readings: [{ kind: 'correction', terms }],
    });
  }
  return { words: weighed, total };
}
