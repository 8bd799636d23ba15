import { distance } from 'fastest-levenshtein';
import type { Sql } from '../../store/store';
import { knownTerms, termsBeginning, type TermCount } from '../../store/vocabulary';
import { stemOf } from '../../text/stem';
import type { Word } from './words';

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
const COMPLETIONS = 5;
/** One or two letters begin a large part of the vocabulary, and reading all of it is slow. */
const TERMS_READ_FOR_SHORT_PREFIX = 150;
const TERMS_READ = 2000;
/** Bounds the work for a pasted paragraph of unknown words. */
const MAX_CORRECTIONS = 3;

function commonestFirst(terms: TermCount[]): TermCount[] {
  return terms.sort((a, b) => b.messages - a.messages);
}

/** The commonest terms that a half-typed word may become. */
export async function completionsOf(
  sql: Sql,
  { typed, terms }: Word,
  isKnown: boolean,
): Promise<TermCount[]> {
  const prefix = /\d/.test(typed) ? terms[0]! : typed;
  const longer = await termsBeginning(
    sql,
    [prefix],
    prefix.length < 3 ? TERMS_READ_FOR_SHORT_PREFIX : TERMS_READ,
  );
  const others = longer.filter(({ term }) => term !== terms[0]);
  if (others.length > 0 || isKnown || !/^[a-z]+$/.test(typed))
    return commonestFirst(others).slice(0, COMPLETIONS);
  // "appointme" has already passed its stem, "appoint".
  return knownTerms(sql, finishedForms(typed).map(stemOf));
}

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

function editsAt(word: string, index: number): string[] {
  const head = word.slice(0, index);
  const tail = word.slice(index);
  const rest = tail.slice(1);
  const edits = [head + rest, head + tail.charAt(1) + tail.charAt(0) + tail.slice(2)];
  for (const letter of ALPHABET) edits.push(head + letter + tail, head + letter + rest);
  return edits;
}

/** The terms of the words that are one edit away. */
function termsOneEditAway({ typed, terms: [term = ''] }: Word): Set<string> {
  const variants: string[] = [];
  // A short word with another first letter is simply another word.
  for (let index = typed.length < 6 ? 1 : 0; index <= typed.length; index++) {
    // Stemming hundreds of variants is slow, and an early edit leaves a long word's ending alone.
    const isEarly = typed.length >= 8 && index < term.length - 4;
    variants.push(...(isEarly ? editsAt(term, index) : editsAt(typed, index).map(stemOf)));
  }
  return new Set(variants);
}

/** The nearest indexed term of each unknown word: one edit away, or two for a long word. */
export async function correctionsOf(
  sql: Sql,
  unknown: readonly Word[],
): Promise<Map<Word, TermCount>> {
  const corrections = new Map<Word, TermCount>();
  const words = unknown
    .filter((word) => /^[a-z]{4,24}$/.test(word.typed))
    .slice(0, MAX_CORRECTIONS);
  if (words.length === 0) return corrections;

  const variants = words.map(termsOneEditAway);
  const known = commonestFirst(
    await knownTerms(
      sql,
      variants.flatMap((each) => [...each]),
    ),
  );
  words.forEach((word, index) => {
    const nearest = known.find(({ term }) => variants[index]!.has(term));
    if (nearest) corrections.set(word, nearest);
  });

  const long = words.filter((word) => !corrections.has(word) && word.terms[0]!.length >= 7);
  if (long.length === 0) return corrections;
  const alike = commonestFirst(
    await termsBeginning(
      sql,
      long.map((word) => word.typed.slice(0, 3)),
      TERMS_READ,
    ),
  );
  for (const word of long) {
    const nearest = alike.find(
      ({ term }) => term.length >= 6 && distance(term, word.terms[0]!) <= 2,
    );
    if (nearest) corrections.set(word, nearest);
  }
  return corrections;
}
