import { matchPeople, matchRun } from '../../store/match-expression';
import type { Sql } from '../../store/store';
import { anyMatches } from '../../store/vocabulary';
import { fold } from '../../text/normalize';
import { hasUnspaced } from '../../text/scripts';
import { stemOf } from '../../text/stem';
import { STOP_WORDS } from '../../text/stop-words';
import { bigramsOf, tokenize } from '../../text/tokenize';
import { completionsOf } from './completions';
import { termsOfName, type NamedPerson } from './people';
import type { Question } from './question';
import { correctionsOf, isSpeltRight, type Dictionary } from './spelling';
import { correctableWords, unspacedCorrection } from './unspaced-spelling';
import { asMeant, plainWord, type StandIn, type Word } from './word';

/** Bounds the work for a pasted paragraph of unknown words. */
const MAX_CORRECTED = 3;
const MAX_RESPELT = 8;

/** "From Owen contract" names Owen, so each start of a name is tried, the longest first. */
function startsOf({ name, role }: NamedPerson): NamedPerson[] {
  const parts = name.split(/ +/);
  const starts = parts
    .map((_, dropped) => parts.slice(0, parts.length - dropped).join(' '))
    .filter((start) => start === name || start !== 'an')
    .map((start) => ({ name: start, role, terms: termsOfName(start) }));
  // Trailing filler adds no term, and is no part of the name.
  return starts.filter(
    ({ terms }, index) => terms.length > 0 && terms.join() !== starts[index + 1]?.terms.join(),
  );
}

/** Checkup as "check up", and colour as color. */
function otherSpellings(typed: string, dictionary: Dictionary): string[][] {
  // A word in no dictionary may part anywhere, as wifi and obrien do.
  const isPart = dictionary.isEnglishWord(typed)
    ? (part: string) => part.length > 1 && dictionary.isEnglishWord(part)
    : () => true;
  const halves = Array.from(typed.slice(2), (_, at) => [
    typed.slice(0, at + 1),
    typed.slice(at + 1),
  ]);
  return [
    ...halves.filter((parts) => parts.every((part) => !STOP_WORDS.has(part) && isPart(part))),
    ...dictionary.otherCountrySpellings(typed).map((other) => [other]),
  ].map((parts) => parts.map(stemOf));
}

/** The last release indexed an address as its parts. Only its senders still have the last of them. */
function matchOldSender(address: string): string {
  return matchPeople('from', [tokenize(address).join(' ')]);
}

/** A confirmed name is a full word, even if it is Will or An. */
function withNames(words: Word[], people: NamedPerson[]): Word[] {
  const names = people.flatMap(({ terms }) => terms).filter((term) => /^[a-z]+$/.test(term));
  const missing = names.filter((term) => !words.some((word) => word.terms.includes(term)));
  return [
    ...missing.map((term) => plainWord(term, [term])),
    ...words.map((word) => (word.hint && names.includes(word.terms[0]!) ? asMeant(word) : word)),
  ];
}

/**
 * Reads a question against the mail that there is. Only the people whom some mail has in their role
 * stay, and the words get the spellings, completions and corrections that the mail has.
 */
export async function resolveQuestion(sql: Sql, question: Question): Promise<Question> {
  const { exact, unfinished } = question;
  const spaced = question.words.filter((word) => !word.hint && !hasUnspaced(word.typed));
  const lettered = spaced.filter((word) => /^[a-z]{4,24}$/.test(word.typed));
  const dictionary = spaced.length > 0 ? await import('./english-words') : null;
  const spellings = new Map(
    lettered
      .slice(0, MAX_RESPELT)
      .map(({ typed }) => [typed, dictionary ? otherSpellings(typed, dictionary) : []]),
  );
  const unspaced = exact ? [] : correctableWords(question.topic);
  const addresses = spaced.map(({ typed }) => typed).filter((typed) => typed.includes('@'));
  const named = question.people.map(startsOf);

  const matchPerson = ({ role, terms }: NamedPerson): string => matchPeople(role, terms);
  const asked = [
    ...new Set([
      ...named.flat().map(matchPerson),
      ...addresses.map(matchOldSender),
      ...spaced.flatMap((word) => [word.terms, ...word.variants]).map(matchRun),
      ...[...spellings.values()].flat().map(matchRun),
      ...unspaced.flatMap((run) => bigramsOf(fold(run))).map((pair) => matchRun([pair])),
    ]),
  ];
  const answers = await anyMatches(sql, asked);
  const found = new Set(asked.filter((_, index) => answers[index]));
  const isFound = (terms: string[]): boolean => found.has(matchRun(terms));

  const people = named.flatMap(
    (starts) => starts.find((each) => found.has(matchPerson(each))) ?? [],
  );
  const correction = await unspacedCorrection(sql, unspaced, (pair) => isFound([pair]));
  const misspelt = new Set<string>();

  /** Notes a word that has none, and is misspelt. */
  async function completionsFor(word: Word, english: Dictionary): Promise<StandIn[]> {
    const { typed } = word;
    const isKnown = isFound(word.terms) || word.variants.length > 0;
    const isWord = (letters: string): boolean => isSpeltRight(letters, english);
    // A keyboard may add a space to half a word, and habit adds * or ?.
    const completes =
      typed === unfinished
        ? typed.length >= 3 || spaced.length === 1 || !isKnown
        : typed === spaced[spaced.length - 1]?.typed &&
          /^[a-z]{3,}$/.test(typed) &&
          !isKnown &&
          !isWord(typed);
    const completions = completes ? await completionsOf(sql, word, isKnown, isWord) : [];
    const mayCorrect = completions.length === 0 && !isKnown && !exact;
    if (mayCorrect && /^[a-z]{4,24}$/.test(typed) && !isWord(typed)) misspelt.add(typed);
    return completions;
  }

  const words: Word[] = [];
  for (const word of question.words) {
    if (dictionary && spaced.includes(word)) {
      const variants = [...word.variants, ...(spellings.get(word.typed) ?? [])].filter(isFound);
      if (addresses.includes(word.typed) && found.has(matchOldSender(word.typed)))
        variants.push(tokenize(word.typed));
      words.push({
        ...word,
        variants,
        standIns: await completionsFor({ ...word, variants }, dictionary),
      });
    } else if (correction && !word.hint && fold(correction.typed).includes(word.typed)) {
      const isMisspelt = !word.terms.every((pair) => isFound([pair]));
      words.push(isMisspelt ? { ...word, standIns: [correction] } : word);
    } else words.push(word);
  }
  const corrections = dictionary
    ? await correctionsOf(sql, [...misspelt].slice(0, MAX_CORRECTED), dictionary)
    : [];
  const corrected = words.map((word) =>
    misspelt.has(word.typed) && !word.hint
      ? { ...word, standIns: corrections.filter(({ typed }) => typed === word.typed) }
      : word,
  );
  return { ...question, people, words: withNames(corrected, people) };
}
