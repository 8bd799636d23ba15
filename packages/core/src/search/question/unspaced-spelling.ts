import { matchRun, matchTerm } from '../../store/match-expression';
import type { Sql } from '../../store/store';
import { anyMatches, termsBeginning } from '../../store/vocabulary';
import { fold, toKatakana } from '../../text/normalize';
import { HAN, HIRAGANA, KATAKANA } from '../../text/scripts';
import { bigramsOf } from '../../text/tokenize';
import { isEverydayWord, lookUp } from '../lexicon/lexicon';
import type { StandIn } from './word';

const WORDS = new RegExp(`(?<![${HAN}])[${HAN}]{3,6}(?![${HAN}])|[${KATAKANA}]{3,12}`, 'g');
const KANA = new RegExp(`[${HIRAGANA}ー]`);
const NEIGHBOURS_READ = 300;
/** Kanji that make a new word of any other, as 代 does in 駐車場代. */
const AFFIXES =
  /^[御新旧再未不非無各全前元本来今毎副総]|[代費料金額税日時月年分券証書状届表先元用者人員生中後前内外別済化性的式法制権率数量名店所場室館会部課係号便品類]$/;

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

/** A word that no mail has is still spelt right if it is made of words. */
function isMadeOfWords(typed: string, isKnown: (pair: string) => boolean): boolean {
  const word = fold(typed);
  if (KANA.test(word)) return isEverydayWord(typed);
  const listed = lookUp(typed).map((sense) => sense.typed);
  const isWord = (part: string): boolean =>
    listed.includes(part) || (part.length > 1 && bigramsOf(part).every(isKnown));
  const isCompound = (text: string): boolean =>
    isWord(text) ||
    Array.from(text).some((_, at) => isWord(text.slice(0, at)) && isWord(text.slice(at)));
  return isCompound(word) || isCompound(word.replace(AFFIXES, ''));
}

/** A word ends before a particle or with its run: 運動不 is only the start of 運動不足. */
function matchWholeWord(word: string): string {
  const pairs = bigramsOf(word);
  return ['', ...'のをはがにでとも']
    .map((particle) => matchRun([...pairs, word.slice(-1) + particle]))
    .join(' OR ');
}

/** The words in kanji or katakana that are long enough to have a spelling corrected. */
export function correctableWords(topic: string): string[] {
  return topic.match(WORDS) ?? [];
}

/** The nearest spelling in the mail for the first of the words that is misspelt. */
export async function unspacedCorrection(
  sql: Sql,
  words: readonly string[],
  isKnown: (pair: string) => boolean,
): Promise<StandIn | null> {
  const typed = words.find(
    (run) => !bigramsOf(fold(run)).every(isKnown) && !isMadeOfWords(run, isKnown),
  );
  if (!typed) return null;
  const word = fold(typed);
  const index = bigramsOf(word).findIndex((pair) => !isKnown(pair)) + 1;
  const pairs = await termsBeginning(sql, [word.charAt(index - 1)], NEIGHBOURS_READ);
  const letters = pairs
    .sort((a, b) => b.messages - a.messages)
    .map(({ term }) => term.slice(1))
    .filter((letter) => letter && KANA.test(letter) === KANA.test(word));
  const variants = variantsAt(word, index, letters);
  const found = await anyMatches(sql, variants.map(matchTerm));
  const meant = variants.filter((_, at) => found[at]);
  const ends = await anyMatches(sql, meant.map(matchWholeWord));
  const best = meant.find(isEverydayWord) ?? meant.find((_, at) => ends[at]);
  if (!best) return null;
  return { kind: 'correction', terms: bigramsOf(best), word: toKatakana(best), typed };
}
