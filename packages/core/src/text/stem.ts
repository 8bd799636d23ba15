import { stem } from 'porter2';
import { IRREGULAR_FORMS } from './irregular-forms';
import { memoize } from './memoize';
import { STOP_WORDS } from './stop-words';

/** Longer strings are keys and encoded data, which nobody types. */
const MAX_WORD_LENGTH = 40;

const IRREGULAR_STEMS = new Map<string, string>();
const IRREGULAR_BY_STEM = new Map<string, string[]>();
for (const [plain = '', ...forms] of IRREGULAR_FORMS) {
  IRREGULAR_BY_STEM.set(stem(plain), forms);
  for (const form of forms) IRREGULAR_STEMS.set(form, stem(plain));
}

export function stemOf(letters: string): string {
  return IRREGULAR_STEMS.get(letters) ?? stem(letters);
}

/** A folded word's terms, with spaces between; empty for a stop word. */
export function readWord(word: string): string {
  if (STOP_WORDS.has(word) || word.length > MAX_WORD_LENGTH) return '';
  if (/^[a-z]+$/.test(word)) return stemOf(word);
  if (word.includes(',')) return word.replaceAll(',', '');
  // Split, so that "B14", "B-14" and "B 14" are the same.
  const halves = /^([a-z]+)(\d+)$/.exec(word) ?? /^(\d+)([a-z]+)$/.exec(word);
  return halves ? halves.slice(1).map(termsOfWord).filter(Boolean).join(' ') : word;
}

export const termsOfWord = memoize(readWord);

/** Strings with one of which every word that has this term begins. */
export const beginningsOf = memoize((term): string[] => {
  if (/^\d{4,}$/.test(term)) return [term, term.replace(/\B(?=(\d{3})+$)/g, ',')];
  // The stemmer can rewrite a last letter: hoping → hope, copy → copi, possibility → possibl.
  const root = term.length > 2 ? term.replace(/[eiy]$|(b)l$/, '$1') : term;
  const irregular = IRREGULAR_BY_STEM.get(term) ?? [];
  return [root, ...irregular.filter((form) => !form.startsWith(root))];
});
