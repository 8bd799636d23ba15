import { monthTerms } from '../../text/compounds';
import { UNSPACED_RUN } from '../../text/scripts';
import { spacedWords } from './spaced-words';
import { unspacedWords } from './unspaced-words';
import { plainWord, type Word } from './word';

const PIECES = new RegExp(`((?<!\\d)(?:0?[1-9]|1[0-2])月)|(${UNSPACED_RUN})`);

function wordsOfPiece(piece: string | undefined, index: number): Word[] {
  if (!piece) return [];
  // Splitting gives other text, a month and a run in turn.
  if (index % 3 === 1) return monthTerms(piece).map((term) => plainWord(term, [term]));
  return index % 3 === 2 ? unspacedWords(piece) : spacedWords(piece);
}

/** The words of a normalised text, in order, each once. */
export function wordsOf(text: string): Word[] {
  const words = new Map<string, Word>();
  const pieces = text.replace(/(\d)ー(?=\d)/g, '$1-').split(PIECES);
  for (const word of pieces.flatMap(wordsOfPiece)) {
    const key = word.terms.join(' ');
    if (word.weight > (words.get(key)?.weight ?? 0)) words.set(key, word);
  }
  return [...words.values()];
}

export function meansSomething(text: string): boolean {
  return wordsOf(text).some((word) => !word.hint);
}
