import { distance } from 'fastest-levenshtein';
import type { Sql } from '../../store/store';
import { knownTerms, termsBeginning, type TermCount } from '../../store/vocabulary';
import { stemOf } from '../../text/stem';
import { STOP_WORDS } from '../../text/stop-words';
import { everydayWords, isEverydayWord } from '../lexicon/lexicon';
import type * as EnglishWords from './english-words';
import type { StandIn } from './word';

export type Dictionary = typeof EnglishWords;

const ALPHABET = Array.from('abcdefghijklmnopqrstuvwxyz');
const VOWELS = 'aeiouy';
/** How likely each slip is, against one another. */
const LIKELIHOOD = { doubling: 8, swap: 8, omission: 4, vowel: 3, other: 1, twoSlips: 0.1 };
const FIRST_LETTER = 0.25;
const EVERYDAY = 2;
/** A word of the lexicon that no mail has may still find mail through its synonyms. */
const MESSAGES_OF_SYNONYM = 0.2;
const MAX_CORRECTIONS = 3;
const CLOSE_RUNNER_UP = 1 / 3;
const MIN_LENGTH_FOR_TWO_SLIPS = 7;
const NAMES_READ = 2000;

/** With two slips, this much of a name must be right. */
const startOfName = (typed: string): string => typed.slice(0, 3);

export function isSpeltRight(word: string, dictionary: Dictionary): boolean {
  return dictionary.isEnglishWord(word) || isEverydayWord(word);
}

/** What may have been meant, with one slip, and how likely that slip is. */
function oneSlipAway(typed: string): Map<string, number> {
  const meant = new Map<string, number>();
  // A short word with another first letter is simply another word.
  for (let index = typed.length < 6 ? 1 : 0; index <= typed.length; index++) {
    const add = (word: string, likelihood: number): void => {
      const scaled = index === 0 ? likelihood * FIRST_LETTER : likelihood;
      if (scaled > (meant.get(word) ?? 0)) meant.set(word, scaled);
    };
    const head = typed.slice(0, index);
    const here = typed.charAt(index);
    const rest = typed.slice(index + 1);
    add(head + rest, head.endsWith(here) ? LIKELIHOOD.doubling : LIKELIHOOD.other);
    add(head + rest.charAt(0) + here + rest.slice(1), LIKELIHOOD.swap);
    for (const letter of ALPHABET) {
      const isVowelSlip = VOWELS.includes(letter) && VOWELS.includes(here);
      add(head + letter + rest, isVowelSlip ? LIKELIHOOD.vowel : LIKELIHOOD.other);
      add(head + letter + here + rest, letter === here ? LIKELIHOOD.doubling : LIKELIHOOD.omission);
    }
  }
  meant.delete(typed);
  return meant;
}

interface Candidate {
  word: string;
  term: string;
  likelihood: number;
}

/** Stemming hundreds of non-words is slow, and a name's stem mostly differs in its last letter only. */
function asName(word: string, likelihood: number): Candidate {
  return { word, term: word.replace(/([^aeiou])y$/, '$1i').replace(/[es]$/, ''), likelihood };
}

/** What a typed word may have been meant as: real words, and names that only mail could have. */
interface Guesses {
  typed: string;
  words: Candidate[];
  names: Candidate[];
}

function asWord(word: string, likelihood: number): Candidate {
  return { word, term: stemOf(word), likelihood };
}

function bestOf(
  { typed, words, names }: Guesses,
  known: ReadonlyMap<string, number>,
  dictionary: Dictionary,
): StandIn[] {
  const isWordsTerm = (term: string): boolean =>
    dictionary.englishWordsBeginning(term.slice(0, -1)).some((word) => stemOf(word) === term);
  const scored = [
    ...words,
    ...names.filter(
      ({ word, term }) => known.has(term) && stemOf(word) === term && !isWordsTerm(term),
    ),
  ]
    .map((candidate) => {
      const isEveryday = isEverydayWord(candidate.word);
      // With no mail to vouch for it, the slip must be a likely one: Greg is not grey.
      const isPlain = isEveryday && typed.length > 4 && candidate.likelihood > LIKELIHOOD.other;
      const messages = known.get(candidate.term) ?? (isPlain ? MESSAGES_OF_SYNONYM : 0);
      const score = candidate.likelihood * Math.log1p(messages) * (isEveryday ? EVERYDAY : 1);
      return { ...candidate, score };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
  return scored
    .filter(({ term }, index) => scored.findIndex((other) => other.term === term) === index)
    .filter(({ score }) => score >= scored[0]!.score * CLOSE_RUNNER_UP)
    .slice(0, MAX_CORRECTIONS)
    .map(({ word, term }) => ({ kind: 'correction', terms: [term], word, typed }));
}

function realWords(prefix: string, dictionary: Dictionary): string[] {
  return [
    ...dictionary.englishWordsBeginning(prefix),
    ...everydayWords().filter((word) => word.startsWith(prefix)),
  ];
}

function withOneSlip(typed: string, dictionary: Dictionary): Guesses {
  const real = new Set(realWords(typed.charAt(0), dictionary));
  const words: Candidate[] = [];
  const names: Candidate[] = [];
  for (const [word, likelihood] of oneSlipAway(typed)) {
    const keepsFirst = word[0] === typed[0];
    if (keepsFirst ? real.has(word) : isSpeltRight(word, dictionary)) {
      if (!STOP_WORDS.has(word)) words.push(asWord(word, likelihood));
    } else if (word.length >= 4) {
      names.push({ word, term: word, likelihood });
      if (likelihood >= LIKELIHOOD.swap) names.push(asWord(word, likelihood));
      else if (/[yes]$/.test(word)) names.push(asName(word, likelihood));
    }
  }
  return { typed, words, names };
}

function withTwoSlips(typed: string, alike: readonly TermCount[], dictionary: Dictionary): Guesses {
  const isTwoAway = (word: string): boolean =>
    word.length >= MIN_LENGTH_FOR_TWO_SLIPS - 1 &&
    Math.abs(word.length - typed.length) <= 2 &&
    distance(word, typed) <= 2;
  return {
    typed,
    words: realWords(typed.slice(0, 2), dictionary)
      .filter(isTwoAway)
      .map((word) => asWord(word, LIKELIHOOD.twoSlips)),
    names: alike
      .filter(
        ({ term }) =>
          term.startsWith(startOfName(typed)) && /^[a-z]+$/.test(term) && isTwoAway(term),
      )
      .map(({ term }) => ({ word: term, term, likelihood: LIKELIHOOD.twoSlips })),
  };
}

/**
 * The real words, and the names in the mail, that each misspelt word most likely is: one slip away,
 * or two for a long word. Stems are never compared, since "shutle" is near the stem of "shutting".
 */
export async function correctionsOf(
  sql: Sql,
  misspelt: readonly string[],
  dictionary: Dictionary,
): Promise<StandIn[]> {
  async function bestOfEach(all: Guesses[]): Promise<StandIn[]> {
    const terms = all.flatMap(({ words, names }) => [...words, ...names].map(({ term }) => term));
    const known = new Map((await knownTerms(sql, terms)).map((row) => [row.term, row.messages]));
    return all.flatMap((guesses) => bestOf(guesses, known, dictionary));
  }

  const near = await bestOfEach(misspelt.map((typed) => withOneSlip(typed, dictionary)));
  const left = misspelt.filter(
    (typed) => typed.length >= MIN_LENGTH_FOR_TWO_SLIPS && !near.some((it) => it.typed === typed),
  );
  if (left.length === 0) return near;
  const alike = await termsBeginning(sql, left.map(startOfName), NAMES_READ);
  return near.concat(await bestOfEach(left.map((typed) => withTwoSlips(typed, alike, dictionary))));
}
