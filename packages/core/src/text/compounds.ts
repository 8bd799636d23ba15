import { GROUPED_NUMBER, joinedDigits } from './numbers';
import { SPACED } from './scripts';
import { termsOfWord } from './stem';
import { STOP_WORDS } from './stop-words';

// Things that are written in parts and meant as one. Each gets a term beside those of its parts.

const PART = `[${SPACED}]+`;
export const ADDRESS = `${PART}(?:[-._+]${PART}){0,8}@${PART}(?:[-.]${PART}){1,8}`;
/** AT&T, M&S. */
export const INITIALS = `[a-z]{1,3}&[a-z]{1,2}(?![${SPACED}])`;
export const HYPHENATED = `${PART}(?:[-‐]${PART})+`;

const COMPOUNDS = new RegExp(
  `(${ADDRESS})|(${INITIALS})|(${GROUPED_NUMBER})|(${HYPHENATED})|${PART}`,
  'g',
);
/** Longer ones are the slugs of links, and keys. */
const MAX_JOINED_LENGTH = 24;
const WIDTH_DISTANCE = '！'.charCodeAt(0) - '!'.charCodeAt(0);
const WHOLE = /[＠＆\u3000]/;

/** The index splits at ASCII punctuation, so this one's is made wide, which no folded text is. */
export function wholeTerm(folded: string): string {
  return folded.replace(/[ -/@_]/g, (mark) =>
    mark === ' ' ? '\u3000' : String.fromCharCode(mark.charCodeAt(0) + WIDTH_DISTANCE),
  );
}

export function isWholeTerm(term: string): boolean {
  return WHOLE.test(term);
}

/** The terms of wi-fi written as wifi. */
export function joinedTerms(compound: string): string[] {
  const joined = compound.replace(/[-‐& ]/g, '');
  const terms = joined.length > MAX_JOINED_LENGTH ? '' : termsOfWord(joined);
  return terms === '' ? [] : terms.split(' ');
}

/** The terms that a short stretch of folded text has beside those of its words. */
export function compoundTerms(folded: string): string[] {
  const terms: string[] = [];
  if (!/[-‐&@\d]/.test(folded)) return terms;
  for (let match; (match = COMPOUNDS.exec(folded));) {
    const { 0: text, 1: address, 2: initials, 3: number, 4: hyphenated } = match;
    if (address || initials) terms.push(wholeTerm(text));
    if (number) terms.push(...joinedDigits(text));
    if (initials || hyphenated) terms.push(...joinedTerms(text));
  }
  return terms;
}

const TITLES = /T(?:he|HE) [A-Z][A-Za-z]{0,4}\b/g;

/** The terms of names such as The Who, which only their capitals tell from grammar. */
export function stopWordNames(text: string): string[] {
  return (text.match(TITLES) ?? [])
    .map((title) => title.toLowerCase())
    .filter((title) => title.length > 5 && STOP_WORDS.has(title.slice(4)))
    .map(wholeTerm);
}

/** 3月 of a folded text, which as 3 and 月 would be found in any date. */
export function monthTerms(folded: string): string[] {
  const terms: string[] = [];
  for (let at = folded.indexOf('月'); at >= 0; at = folded.indexOf('月', at + 1)) {
    const month = /(?:^|\D)0?(1[0-2]|[1-9]) ?$/.exec(folded.slice(Math.max(0, at - 4), at));
    if (month) terms.push(`${month[1]}月`);
  }
  return terms;
}

export function isMonthTerm(term: string): boolean {
  return /^\d+月$/.test(term);
}
