import type { Sql } from '../store/store';
import { SHARE_OF_COMMON_TERM, type TermCount, type TermCounter } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import type { Question } from './question/question';
import { completionsOf, correctionsOf } from './question/spelling';
import { synonymsOf } from './synonyms';
import { unspacedCorrection } from './question/unspaced-spelling';
import { shareOfPair, SLIGHT_HINT } from './question/unspaced-words';
import type { Word } from './question/words';

export interface WeighedTerm extends TermCount {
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

/** A term that may be meant in place of a word, and the share of the word's worth that it gets. */
interface StandIn extends TermCount {
  kind: Reading['kind'];
  share: number;
}

const SHARE = { correction: 0.7, synonym: 0.5, translation: 0.45, completionOfKnownWord: 0.4 };

/** BM25's inverse document frequency, in the form that stays positive in a tiny mailbox. */
function rarity(messages: number, total: number): number {
  return Math.log(1 + (total - messages + 0.5) / (messages + 0.5));
}

function isCounted(word: Word): boolean {
  return !(word.hint && word.weight <= SLIGHT_HINT && hasUnspaced(word.typed));
}

function weigh(word: Word, own: TermCount[], standIns: StandIn[], total: number): WeighedWord {
  const weight = word.weight * shareOfPair(own.length);
  const terms = own.map((term) => ({ ...term, worth: weight * rarity(term.messages, total) }));
  // A stand-in never outweighs the word typed, however rare it is.
  const ceiling = own.length > 0 ? terms.reduce((sum, { worth }) => sum + worth, 0) : Infinity;
  const readings: Reading[] = [
    { kind: 'typed', terms },
    ...standIns.map(({ kind, share, term, messages }) => ({
      kind,
      terms: [{ term, messages, worth: share * Math.min(ceiling, rarity(messages, total)) }],
    })),
  ];
  return {
    ...word,
    readings: readings.filter((each) => each.terms.some((term) => term.messages > 0)),
  };
}

/** Finds out from the index how each word can be read, and what each reading is worth. */
export async function weighWords(
  sql: Sql,
  countTerms: TermCounter,
  { words, unfinished, topic }: Question,
): Promise<{ words: WeighedWord[]; total: number }> {
  if (words.length === 0) return { words: [], total: 0 };
  const synonyms = synonymsOf(words, topic);
  const counted = words.filter(isCounted).flatMap((word) => word.terms);
  const { total, byTerm } = await countTerms([...counted, ...[...synonyms.values()].flat()]);
  const withCount = (term: string): TermCount => ({
    term,
    messages: byTerm.get(term) ?? total * SHARE_OF_COMMON_TERM,
  });
  const isKnown = (word: Word): boolean => word.terms.some((term) => byTerm.get(term) !== 0);

  const standIns = new Map<Word, StandIn[]>(
    words.map((word) => [
      word,
      (synonyms.get(word) ?? []).map((term) => ({
        ...withCount(term),
        kind: 'synonym',
        share: hasUnspaced(term) === hasUnspaced(word.typed) ? SHARE.synonym : SHARE.translation,
      })),
    ]),
  );
  if (unfinished && (unfinished.typed.length >= 3 || words.length === 1 || !isKnown(unfinished))) {
    const share = isKnown(unfinished) ? SHARE.completionOfKnownWord : 1;
    for (const term of await completionsOf(sql, unfinished, isKnown(unfinished))) {
      standIns.get(unfinished)?.push({ ...term, kind: 'completion', share });
    }
  }
  // A word that has synonyms or completions is spelt right.
  const unknown = words.filter(
    (word) => !word.hint && !isKnown(word) && !standIns.get(word)?.length,
  );
  const asCorrection = (term: TermCount): StandIn[] => [
    { ...term, kind: 'correction', share: SHARE.correction },
  ];
  for (const [word, term] of await correctionsOf(sql, unknown))
    standIns.set(word, asCorrection(term));

  const weighed = words.map((word) =>
    weigh(word, word.terms.map(withCount), standIns.get(word) ?? [], total),
  );
  const respelt = await unspacedCorrection(
    sql,
    countTerms,
    topic,
    (pair) => byTerm.get(pair) === 0,
  );
  if (respelt) {
    const word = { typed: respelt.typed, terms: [], weight: 1, hint: false };
    weighed.push(weigh(word, [], asCorrection(respelt), total));
  }
  return { words: weighed, total };
}
