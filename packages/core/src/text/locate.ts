import type { Span } from '../model';
import { memoize } from './memoize';
import { hasUnspaced, SPACED, WORD } from './scripts';
import { beginningsOf, termsOfWord } from './stem';

const WORD_HERE = new RegExp(WORD, 'y');
const WORD_CHARACTER = new RegExp(`[${SPACED}]`);

function isDigit(code: number): boolean {
  return code >= 48 && code <= 57;
}

function isWordCharacter(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  if (code > 127) return WORD_CHARACTER.test(text.charAt(index));
  return (code >= 97 && code <= 122) || isDigit(code);
}

/** The end of the word at `start` if it has the term, or else 0. */
function endOfTerm(text: string, start: number, term: string): number {
  let wordStart = start;
  if (isWordCharacter(text, start - 1)) {
    // Inside a word, a term can only begin where letters and digits meet, as in "b14".
    if (isDigit(text.charCodeAt(start - 1)) === isDigit(text.charCodeAt(start))) return 0;
    while (start - wordStart <= 40 && isWordCharacter(text, wordStart - 1)) wordStart--;
  }
  WORD_HERE.lastIndex = wordStart;
  if (!WORD_HERE.test(text)) return 0;
  const end = WORD_HERE.lastIndex;
  const terms = termsOfWord(text.slice(wordStart, end));
  return terms === term || terms.endsWith(` ${term}`) || terms.startsWith(`${term} `) ? end : 0;
}

const needlesOf = memoize((term) => {
  const literal = hasUnspaced(term);
  return { literal, needles: literal ? [term] : beginningsOf(term) };
});

/**
 * Where a term stands in a folded text, at most `limit` times for each spelling. It jumps between
 * likely places with `indexOf`, which is many times faster than tokenizing the text.
 */
export function locate(folded: string, term: string, limit: number): Span[] {
  const { literal, needles } = needlesOf(term);
  const spans: Span[] = [];
  for (let index = 0; index < needles.length; index++) {
    const needle = needles[index]!;
    let start = folded.indexOf(needle);
    for (let found = 0; start >= 0 && found < limit; start = folded.indexOf(needle, start + 1)) {
      const end = literal ? start + needle.length : endOfTerm(folded, start, term);
      // 1月 is not in 11月.
      const insideNumber = isDigit(needle.charCodeAt(0)) && isDigit(folded.charCodeAt(start - 1));
      if (end === 0 || insideNumber) continue;
      spans.push({ start, end });
      found++;
    }
  }
  return spans;
}
