import {
  ADDRESS,
  compoundTerms,
  isMonthTerm,
  isWholeTerm,
  stopWordNames,
  wholeTerm,
} from '../text/compounds';
import { hasUnspaced, UNSPACED } from '../text/scripts';
import { fileNamePieces } from '../text/file-names';
import { fold } from '../text/normalize';
import { stopWordsOfName, tokenize, withoutPublicSuffix } from '../text/tokenize';

// FTS5 query text. Only the tokenizer's terms get in, each quoted, so no input is ever syntax.

function isLoneCharacter(token: string): boolean {
  return hasUnspaced(token) && Array.from(token).length === 1;
}

const SPACE_IN_UNSPACED = new RegExp(`(?<=[${UNSPACED}])\\s+(?=[${UNSPACED}])`, 'g');

function matchTokens(tokens: readonly string[]): string {
  const last = tokens[tokens.length - 1]!;
  if (!isLoneCharacter(last)) return `"${tokens.join(' ')}"`;
  // In the mail the run may go on, and then its last character here only begins a pair.
  const endsPair = tokens[tokens.length - 2]?.endsWith(last) ?? false;
  return endsPair ? `"${tokens.slice(0, -1).join(' ')}"` : `"${tokens.join(' ')}" *`;
}

/** The text's terms, next to each other and in order. Null if it has none. */
export function matchPhrase(text: string): string | null {
  const tokens = tokenize(text);
  if (tokens.length === 0) return null;
  // A space in Japanese may be a line break in the mail, which the index closes up.
  const closedUp = text.replace(SPACE_IN_UNSPACED, '');
  return closedUp === text
    ? matchTokens(tokens)
    : `(${matchTokens(tokens)} OR ${matchTokens(tokenize(closedUp))})`;
}

/** Terms that stand next to each other, in order. */
export function matchRun(terms: readonly string[]): string {
  return terms.length === 1 ? matchTerm(terms[0]!) : `"${terms.join(' ')}"`;
}

/** A term is a stem, or literal text in an unspaced script. */
export function matchTerm(term: string): string {
  const isLiteral = hasUnspaced(term) && !isWholeTerm(term) && !isMonthTerm(term);
  return (isLiteral && matchPhrase(term)) || `"${term}"`;
}

export function matchAny(terms: readonly string[]): string {
  return `(${terms.map(matchTerm).join(' OR ')})`;
}

const PEOPLE_COLUMNS = { from: 'sender', to: 'recipients', any: 'sender recipients' };

/** Mail whose sender, or whose recipients, have all the terms. */
export function matchPeople(role: keyof typeof PEOPLE_COLUMNS, terms: readonly string[]): string {
  return `({${PEOPLE_COLUMNS[role]}} : (${terms.map(matchTerm).join(' AND ')}))`;
}

/** An expression that no mail matches. */
const NOTHING = '""';
const AN_ADDRESS = new RegExp(ADDRESS);

function joined(expressions: readonly (string | null)[], operator: 'AND' | 'OR'): string | null {
  const given = [...new Set(expressions)].filter((each) => each !== null);
  return given.length === 0 ? null : `(${given.join(` ${operator} `)})`;
}

/** A name's words in any order, an address, or a domain. */
function matchName(text: string): string | null {
  const folded = fold(text);
  const address = AN_ADDRESS.exec(folded)?.[0];
  // The parts find it in an index that the last release made, which has no whole addresses.
  if (address) return joined([matchTerm(wholeTerm(address)), matchPhrase(address)], 'OR');
  const name = /^@|\.(?:com|org|net|edu|gov|[a-z]{2})$/.test(folded)
    ? withoutPublicSuffix(folded)
    : folded;
  const words = name.replace(/(?:さん|さま|様|くん|ちゃん)$/, '').split(/[\s,]+/);
  return (
    joined(words.map(matchWords), 'AND') ?? joined(stopWordsOfName(name).map(matchTerm), 'AND')
  );
}

/** The words in order, or the one thing that they make: Wi-Fi is also wifi, and AT&T has no words. */
function matchWords(text: string): string | null {
  const folded = fold(text);
  const whole = [...compoundTerms(folded), ...stopWordNames(folded.toUpperCase())].filter(
    (term) => term === wholeTerm(folded) || term === tokenize(folded.replace(/[-‐ ]/g, '')).join(),
  );
  return joined([matchPhrase(text), ...whole.map(matchTerm)], 'OR');
}

/** What a filter's text asks of the columns that it names. The caller restricts it to those. */
export function matchFilter(filter: {
  kind: 'from' | 'to' | 'subject' | 'filename' | 'word';
  text: string;
}): string {
  const { kind, text } = filter;
  if (kind === 'from' || kind === 'to') return matchName(text) ?? NOTHING;
  const split = kind === 'filename' ? fileNamePieces(text).map((piece) => piece.text) : [text];
  return joined([matchWords(text), matchWords(split.join(' '))], 'OR') ?? NOTHING;
}
