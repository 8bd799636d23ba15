import type { Span } from '../model';
import { HYPHENATED, INITIALS, isMonthTerm, isWholeTerm, joinedTerms } from './compounds';
import { fileNamePieces } from './file-names';
import { memoize } from './memoize';
import { fold } from './normalize';
import { DIGIT_SEPARATOR, MIN_JOINED_DIGITS } from './numbers';
import { foldWithOffsets } from './offsets';
import { hasUnspaced, LINE_WRAP, SPACED, WORD } from './scripts';
import { beginningsOf, termsOfWord } from './stem';
import { matchAt } from './sticky';

const WORD_HERE = new RegExp(WORD, 'y');
const COMPOUND_HERE = new RegExp(`${INITIALS}|${HYPHENATED}`, 'y');
const WORD_CHARACTER = new RegExp(`[${SPACED}]`);
const LONG_NUMBER = new RegExp(`^\\d{${MIN_JOINED_DIGITS},}$`);
/** Wi-fi and check-up are joined, but no word is hyphenated later than this. */
const MAX_FIRST_PART = 14;

/** One way in which a term can be written. */
interface Spelling {
  /** What it begins with. */
  needle: string;
  /** The hyphen or line end that the needle ends in, if it is broken by one. */
  mark?: string;
  /** Where it ends if it does begin at `start`, or else 0. */
  endOf(text: string, start: number): number;
}

function isDigit(code: number): boolean {
  return code >= 48 && code <= 57;
}

function isWordCharacter(text: string, index: number): boolean {
  const code = text.charCodeAt(index);
  if (code > 127) return WORD_CHARACTER.test(text.charAt(index));
  return (code >= 97 && code <= 122) || isDigit(code);
}

function endOfWord(text: string, start: number, term: string): number {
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

function endOfCompound(text: string, start: number, term: string): number {
  // Inside a longer compound it is no term, and looking would read that compound again and again.
  const isInside = isWordCharacter(text, start - (text[start - 1] === '-' ? 2 : 1));
  const compound = isInside ? null : matchAt(COMPOUND_HERE, text, start)?.[0];
  return compound && joinedTerms(compound).includes(term) ? start + compound.length : 0;
}

function matching(needles: string[], source: string, broken: string[] = []): Spelling[] {
  const pattern = new RegExp(source, 'y');
  const endOf = (text: string, start: number): number => {
    pattern.lastIndex = start;
    return pattern.test(text) ? pattern.lastIndex : 0;
  };
  return [...needles.map((needle) => ({ needle, endOf })), ...brokenSpellings(broken, endOf)];
}

function brokenSpellings(needles: string[], endOf: Spelling['endOf']): Spelling[] {
  return needles.map((needle) => ({ needle, mark: needle.slice(-1), endOf }));
}

function escaped(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

/** The starts of a text that are followed by one of the breaks. */
function brokenStarts(text: string, breaks: string): string[] {
  const characters = Array.from(text).slice(0, MAX_FIRST_PART + 1);
  return characters
    .slice(1)
    .flatMap((_, at) => Array.from(breaks, (mark) => characters.slice(0, at + 1).join('') + mark));
}

function wordSpellings(term: string): Spelling[] {
  const beginnings = beginningsOf(term);
  const plain = (text: string, start: number): number => endOfWord(text, start, term);
  const joined = (text: string, start: number): number => endOfCompound(text, start, term);
  return [
    ...beginnings.map((needle) => ({ needle, endOf: plain })),
    ...brokenSpellings(
      beginnings.flatMap((it) => brokenStarts(`${it} `, term.length > 5 ? '-' : '-&')),
      joined,
    ),
  ];
}

const spellingsOf = memoize((term): Spelling[] => {
  if (isWholeTerm(term)) {
    const text = fold(term);
    return matching([text], `(?<![${SPACED}])${escaped(text)}(?![${SPACED}])`);
  }
  if (isMonthTerm(term)) {
    const month = term.slice(0, -1);
    return matching([term, `0${term}`, `${month} 月`], `(?<!\\d)0?${month} ?月`);
  }
  if (hasUnspaced(term)) {
    const wrapped = Array.from(term, escaped).join(`(?:${LINE_WRAP})?`);
    return matching([term], wrapped, brokenStarts(term, '\n\r'));
  }
  if (!LONG_NUMBER.test(term)) return wordSpellings(term);
  // What stands before it can be a country code, or the 0 that replaces one.
  const digits = Array.from(term).join(`(?:,|${DIGIT_SEPARATOR})?`);
  return matching([term.charAt(0)], `(?<=^|\\D|\\+\\d{1,3}|\\b[01])${digits}(?!\\d)`);
}, 2000);

const ENDING_LENGTH = 3;

/** Each use of a mark with the characters before it, as one short text. */
function endingsIn(text: string, mark: string): string {
  const endings: string[] = [];
  for (let at = text.indexOf(mark); at >= 0; at = text.indexOf(mark, at + 1)) {
    endings.push(text.slice(Math.max(0, at + 1 - ENDING_LENGTH), at + 1));
    while (text[at + 1] === mark) at++;
  }
  return endings.join('');
}

/**
 * Tells where a term stands in a folded text, in order, at most `limit` times for each spelling. It
 * jumps between likely places with `indexOf`, which is many times faster than tokenizing the text.
 */
export function locatorOf(folded: string): (term: string, limit: number) => Span[] {
  const endings: Record<string, string> = {};
  return (term, limit) => {
    const spellings = spellingsOf(term);
    const spans: Span[] = [];
    for (let index = 0; index < spellings.length; index++) {
      const { needle, mark, endOf } = spellings[index]!;
      // A term can be broken in a dozen places, and each would cost a scan of the whole text.
      if (
        mark &&
        !(endings[mark] ??= endingsIn(folded, mark)).includes(needle.slice(-ENDING_LENGTH))
      )
        continue;
      let start = folded.indexOf(needle);
      for (let found = 0; start >= 0 && found < limit; start = folded.indexOf(needle, start + 1)) {
        const end = endOf(folded, start);
        if (end === 0) continue;
        spans.push({ start, end });
        found++;
      }
    }
    if (spans.length < 2) return spans;
    return spans
      .sort((a, b) => a.start - b.start || b.end - a.end)
      .filter((span, index) => index === 0 || span.start !== spans[index - 1]!.start);
  };
}

/** Where a term stands in a file name, as offsets into the name as it is written. */
export function locateInFileName(name: string, term: string): Span[] {
  const within = (text: string, shift: number): Span[] => {
    const { folded, unfold } = foldWithOffsets(text);
    return locatorOf(folded)(term, folded.length)
      .map(unfold)
      .map(({ start, end }) => ({ start: start + shift, end: end + shift }));
  };
  const inPieces = fileNamePieces(name).flatMap(({ text, start }) => within(text, start));
  return inPieces.length > 0 ? inPieces : within(name, 0);
}
