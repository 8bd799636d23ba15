import type { Sql } from '../../store/store';
import { termsBeginning, type TermCount, type TermCounter } from '../../store/vocabulary';
import { fold } from '../../text/normalize';
import { HAN, HIRAGANA, KATAKANA } from '../../text/scripts';
import { bigramsOf } from '../../text/tokenize';

const WORDS = new RegExp(`(?<![${HAN}])[${HAN}]{3,6}(?![${HAN}])|[${KATAKANA}]{3,12}`, 'g');
const KANA = new RegExp(`[${HIRAGANA}ー]`);
const NEIGHBOURS_READ = 300;

/** Spellings with the character at `index` changed, dropped, swapped or given a neighbour. */
function variantsAt(word: string, index: number, letters: string[]): string[] {
  const head = word.slice(0, index);
  const tail = word.slice(index);
  const replaced = letters.map((letter) => head + letter + tail.slice(1));
  // A slip in kanji is a wrong conversion, which keeps the length.
  if (!KANA.test(word)) return replaced;
  return [
    ...replaced,
    ...letters.map((letter) => head + letter + tail),
    head + tail.slice(1),
    head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
  ].filter((variant) => variant.length >= 3);
}

/** The nearest spelling in the mail for the first word in kanji or katakana with an unknown pair. */
export async function unspacedCorrection(
  sql: Sql,
  countTerms: TermCounter,
  topic: string,
  isUnknown: (pair: string) => boolean,
): Promise<(TermCount & { typed: string }) | null> {
  const typed = topic.match(WORDS)?.find((run) => bigramsOf(fold(run)).some(isUnknown));
  if (!typed) return null;
  const word = fold(typed);
  const index = bigramsOf(word).findIndex(isUnknown) + 1;
  const pairs = await termsBeginning(sql, [word.charAt(index - 1)], NEIGHBOURS_READ);
  const letters = pairs
    .map(({ term }) => term.slice(1))
    .filter((letter) => letter && KANA.test(letter) === KANA.test(word));
  const { byTerm } = await countTerms(variantsAt(word, index, letters));
  const [term, messages] = [...byTerm].sort((a, b) => b[1] - a[1])[0] ?? [];
  return term && messages ? { typed, term, messages } : null;
}
