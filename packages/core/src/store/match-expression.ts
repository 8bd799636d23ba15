import { isMonthTerm, isWholeTerm } from '../text/compounds';
import { hasUnspaced } from '../text/scripts';
import { tokenize } from '../text/tokenize';

// FTS5 query text. Only the tokenizer's terms get in, each quoted, so no input is ever syntax.

export function isLoneCharacter(token: string): boolean {
  return hasUnspaced(token) && Array.from(token).length === 1;
}

/** The text's terms, next to each other and in order. Null if it has none. */
export function matchPhrase(text: string): string | null {
  const tokens = tokenize(text);
  if (tokens.length === 0) return null;
  const last = tokens[tokens.length - 1]!;
  if (!isLoneCharacter(last)) return `"${tokens.join(' ')}"`;
  // In the mail the run may go on, and then its last character here only begins a pair.
  const endsPair = tokens[tokens.length - 2]?.endsWith(last) ?? false;
  return endsPair ? `"${tokens.slice(0, -1).join(' ')}"` : `"${tokens.join(' ')}" *`;
}

/** A term is a stem, or literal text in an unspaced script. */
export function matchTerm(term: string): string {
  const isLiteral = hasUnspaced(term) && !isWholeTerm(term) && !isMonthTerm(term);
  return (isLiteral && matchPhrase(term)) || `"${term}"`;
}

export function matchAny(terms: readonly string[]): string {
  return `(${terms.map(matchTerm).join(' OR ')})`;
}

export function matchSender(terms: readonly string[]): string {
  return `(sender : (${terms.map(matchTerm).join(' AND ')}))`;
}
