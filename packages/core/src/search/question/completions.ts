import type { Sql } from '../../store/store';
import { knownTerms, termsBeginning } from '../../store/vocabulary';
import { isWholeTerm } from '../../text/compounds';
import { stemOf } from '../../text/stem';
import type { StandIn, Word } from './word';

const COMPLETIONS = 5;
/** One or two letters begin a large part of the vocabulary, and reading all of it is slow. */
const TERMS_READ_FOR_SHORT_PREFIX = 150;
const TERMS_READ = 2000;

const ENDINGS =
  'ing ings ed es ies ied ment ation ition ion ance ence ery ary ity ness able ible ally ly ful ive ous ize ise ant ent al er ate'.split(
    ' ',
  );

/** The words made by finishing an ending that the text stops inside. */
function finishedForms(typed: string): string[] {
  return ENDINGS.flatMap((ending) =>
    Array.from(ending, (_, length) => length)
      .filter(
        (length) =>
          length > 0 && typed.length - length >= 3 && typed.endsWith(ending.slice(0, length)),
      )
      .map((length) => typed + ending.slice(length)),
  );
}

/** The commonest terms that a half-typed word may become. */
export async function completionsOf(
  sql: Sql,
  { typed, terms: [own = ''] }: Word,
  isKnown: boolean,
  isWord: (letters: string) => boolean,
): Promise<StandIn[]> {
  const isLetters = /^[a-z]+$/.test(typed);
  const prefix = isLetters ? typed : own;
  const limit = prefix.length < 3 ? TERMS_READ_FOR_SHORT_PREFIX : TERMS_READ;
  let found = (await termsBeginning(sql, [prefix], limit)).filter(
    ({ term }) => term !== own && isWholeTerm(term) === isWholeTerm(own),
  );
  // "appointme" has already passed its stem, "appoint".
  if (found.length === 0 && isLetters && !isKnown)
    found = await knownTerms(sql, finishedForms(typed).filter(isWord).map(stemOf));
  return found
    .sort((a, b) => b.messages - a.messages)
    .slice(0, COMPLETIONS)
    .map(({ term }) => ({ kind: 'completion', terms: [term], word: term, typed }));
}
