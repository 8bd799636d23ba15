import type { Span } from '../../model';
import { fold } from '../../text/normalize';
import { UNSPACED_RUN, WORD } from '../../text/scripts';
import { termsOfWord } from '../../text/stem';
import { FILLER_WORDS } from './filler-words';
import { unspacedWords } from './unspaced-words';

/** A part of the question that is scored on its own: a word, or a pair of kanji. */
export interface Word {
  /** Folded. */
  typed: string;
  /** One term, or the pairs of a word in kana. */
  terms: string[];
  /** 1, or less for a part that means little alone. */
  weight: number;
  /** A hint only helps to order mail that other words found. */
  hint: boolean;
}

const PIECES = new RegExp(`(${UNSPACED_RUN})|(?:(?!${UNSPACED_RUN})[^])+`, 'g');
const WORDS = new RegExp(WORD, 'g');

export function asFiller(word: Word): Word {
  return { ...word, weight: 0.25, hint: true };
}

function spacedWords(text: string): Word[] {
  const words =
    fold(text)
      .replace(/\b\w+n['’]t\b/g, ' ')
      .match(WORDS) ?? [];
  return words.flatMap((typed) => {
    const terms = termsOfWord(typed).split(' ').filter(Boolean);
    const parts = terms.map((term) => ({ typed, terms: [term], weight: 1, hint: false }));
    return FILLER_WORDS.has(typed) ? parts.map(asFiller) : parts;
  });
}

/** The words of a normalised text, in order, each once. */
export function wordsOf(text: string): Word[] {
  const words = new Map<string, Word>();
  for (const [piece, run] of text.matchAll(PIECES)) {
    for (const word of run ? unspacedWords(run) : spacedWords(piece)) {
      const key = word.terms.join(' ');
      if (word.weight > (words.get(key)?.weight ?? 0)) words.set(key, word);
    }
  }
  return [...words.values()];
}

export function meansSomething(text: string): boolean {
  return wordsOf(text).some((word) => !word.hint);
}

export function blankOut(text: string, spans: readonly Span[]): string {
  return spans.reduce(
    (rest, { start, end }) => rest.slice(0, start) + ' '.repeat(end - start) + rest.slice(end),
    text,
  );
}
