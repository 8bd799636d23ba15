import { SHARE_OF_COMMON_TERM, type TermCount, type TermCounter } from '../store/vocabulary';
import { hasUnspaced } from '../text/scripts';
import type { Question } from './question/question';
import { synonymsOf } from './synonyms';
import { shareOfPair, SLIGHT_HINT } from './question/unspaced-words';
import type { Word } from './question/word';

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

function termOf(run: string[]): string {
  if (!hasUnspaced(run[0]!)) return run.join(' ');
  return run.reduce((text, pair) => text + pair.slice(-1));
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
  countTerms: TermCounter,
  { words, topic }: Question,
): Promise<{ words: WeighedWord[]; total: number }> {
  if (words.length === 0) return { words: [], total: 0 };
  const synonyms = synonymsOf(words, topic);
  const counted = words.filter(isCounted).flatMap((word) => word.terms);
  const others = words
    .flatMap((word) => [...word.variants, ...word.standIns.map((each) => each.terms)])
    .map(termOf);
  const { total, byTerm } = await countTerms([
    ...counted,
    ...others,
    ...[...synonyms.values()].flat(),
  ]);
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
  for (const word of words) {
    const completed = isKnown(word) ? SHARE.completionOfKnownWord : 1;
    standIns.get(word)?.push(
      ...word.variants.map((run): StandIn => ({
        ...withCount(termOf(run)),
        kind: 'synonym',
        share: 1,
      })),
      ...word.standIns.map(({ kind, terms }) => ({
        ...withCount(termOf(terms)),
        kind,
        share: kind === 'correction' ? SHARE.correction : completed,
      })),
    );
  }
  return {
    words: words.map((word) =>
      weigh(word, word.terms.map(withCount), standIns.get(word) ?? [], total),
    ),
    total,
  };
}
