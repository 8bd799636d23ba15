import { WEIGHTS } from '../weights';

/** What may be meant in place of a word. */
export interface StandIn {
  kind: 'completion' | 'correction';
  /** A run of adjacent terms. */
  terms: string[];
  /** A correction as it is spelt, or a completion's term. */
  word: string;
  /** What it stands in for. A word in kanji is several `Word`s. */
  typed: string;
}

/** A part of the question that is scored on its own: a word, or a pair of kanji. */
export interface Word {
  /** Folded. */
  typed: string;
  /** One term, or the pairs of a word in kana. */
  terms: string[];
  /** Other spellings that are worth as much, each a run of adjacent terms. */
  variants: string[][];
  /** The likeliest first. Empty until the question is resolved. */
  standIns: StandIn[];
  /** 1, or less for a part that means little alone. */
  weight: number;
  /** A hint only helps to order mail that other words found. */
  hint: boolean;
}

export function plainWord(typed: string, terms: string[], variants: string[][] = []): Word {
  return { typed, terms, variants, standIns: [], weight: 1, hint: false };
}

export function asFiller(word: Word): Word {
  return { ...word, weight: WEIGHTS.part.faint, hint: true };
}

export function asMeant(word: Word): Word {
  return { ...word, weight: 1, hint: false };
}

/** A few words name a thing, and a sentence describes one mail. */
export type QuestionStyle = 'short' | 'long';

export function lengthOf(words: readonly Word[]): number {
  return words.reduce((sum, { hint, weight }) => sum + (hint ? 0 : weight), 0);
}

export function styleOf(words: readonly Word[]): QuestionStyle {
  return lengthOf(words) <= WEIGHTS.shortQuestion ? 'short' : 'long';
}
