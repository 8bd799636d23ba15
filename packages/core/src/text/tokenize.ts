import type { Person } from '../model';
import type { Pace } from '../pacing';
import { compoundTerms, monthTerms, stopWordNames, wholeTerm } from './compounds';
import { fileNamePieces } from './file-names';
import { memoize } from './memoize';
import { fold } from './normalize';
import { GROUPED_NUMBER } from './numbers';
import { hasUnspaced, LINE_WRAP, RARE_HAN, SPACED, UNSPACED, WORD } from './scripts';
import { readWord, termsOfWord } from './stem';
import { STOP_WORDS } from './stop-words';

// Each function named …TermText gives what the index is fed: terms with one or more spaces between.
// The running text's come first, so that neighbours stay neighbours, and then the compounds'.

/** Words with the punctuation that may make them one thing. */
const SPACED_CHUNK = `${GROUPED_NUMBER}|[${SPACED}]+(?:[-‐&.,_+@][${SPACED}]+){0,12}`;
const UNSPACED_PIECE = `(?:[${UNSPACED}]+|${RARE_HAN})`;
const CHUNKS = new RegExp(
  `${SPACED_CHUNK}|${UNSPACED_PIECE}(?:(?:${LINE_WRAP})?${UNSPACED_PIECE}){0,200}`,
  'g',
);
const WORDS = new RegExp(WORD, 'g');
const ONE_WORD = new RegExp(`^[${SPACED}]+$`);
const WRAPS = new RegExp(LINE_WRAP, 'g');
const STARTS_UNSPACED = new RegExp(`^${UNSPACED_PIECE}`);
/** Stands on both sides of a chunk's compound terms, until they are moved to the end. */
const ASIDE = '\t';
/** Longer chunks seldom come again. */
const MAX_REMEMBERED_LENGTH = 40;

/** The overlapping pairs of a run of unspaced script; a lone character stands for itself. */
export function bigramsOf(run: string): string[] {
  const characters = Array.from(run);
  if (characters.length === 1) return characters;
  const pairs: string[] = [];
  for (let index = 1; index < characters.length; index++) {
    pairs.push(characters[index - 1]! + characters[index]!);
  }
  return pairs;
}

/** The last character is a term too, so that every character begins one. */
function unspacedTerms(chunk: string): string {
  const run = chunk.includes('\n') ? chunk.replace(WRAPS, '') : chunk;
  // "abc" becomes "a ab bc c" in one native pass.
  const doubled = run.replace(/[^]/gu, '$& $&');
  return doubled.slice(doubled.indexOf(' ') + 1);
}

function readChunk(chunk: string): string {
  if (ONE_WORD.test(chunk)) return readWord(chunk);
  if (STARTS_UNSPACED.test(chunk)) return unspacedTerms(chunk);
  const running = chunk.match(WORDS)?.map(termsOfWord).join(' ') ?? '';
  // Covid-19 joined is covid and 19 again, which must not count twice.
  const compounds = compoundTerms(chunk).filter((term) => !` ${running} `.includes(` ${term} `));
  return compounds.length === 0 ? running : running + ASIDE + compounds.join(' ') + ASIDE;
}

const termsOfChunk = memoize(readChunk, 100_000, MAX_REMEMBERED_LENGTH);

function readTerms(folded: string): { running: string; compounds: string } {
  const pieces = (folded.match(CHUNKS)?.map(termsOfChunk).join(' ') ?? '').split(ASIDE);
  let running = pieces[0]!;
  let compounds = '';
  for (let index = 1; index < pieces.length; index += 2) {
    compounds += ` ${pieces[index]}`;
    running += pieces[index + 1];
  }
  return { running, compounds };
}

function withNames(terms: string, text: string, folded: string): string {
  const names = stopWordNames(text).concat(monthTerms(folded));
  return names.length === 0 ? terms : `${terms} ${names.join(' ')}`;
}

export function termText(text: string): string {
  if (text === '') return '';
  const folded = fold(text);
  const { running, compounds } = readTerms(folded);
  return withNames(running + compounds, text, folded);
}

/** How much text is read between two pauses, in characters. */
export const TERM_STEP = 16_000;
/** No chunk goes on past such a line end. */
const FIRM_LINE_END = /[\n -~。]\r?\n/g;

/** The terms of `termText`, for a text so long that reading it at once would hold up the screen. */
export async function pacedTermText(text: string, pace: Pace): Promise<string> {
  const folded = fold(text);
  let running = '';
  let compounds = '';
  for (let start = 0, end; start < folded.length; start = end) {
    await pace();
    FIRM_LINE_END.lastIndex = start + TERM_STEP;
    end = FIRM_LINE_END.test(folded) ? FIRM_LINE_END.lastIndex : folded.length;
    const step = readTerms(folded.slice(start, end));
    running += ` ${step.running}`;
    compounds += step.compounds;
  }
  await pace();
  return withNames(running + compounds, text, folded);
}

/** The terms of a text's words, in order. */
export function tokenize(text: string): string[] {
  return readTerms(fold(text)).running.split(' ').filter(Boolean);
}

const PUBLIC_SUFFIX =
  /(?:\.(?:ac|ad|co|com|ed|edu|go|gov|gr|lg|ltd|ne|net|or|org|sch)(?=\.[a-z]{2}$))?\.[a-z]+$/;

/** An address or a domain without its com or co.jp, which says nothing of whose it is. */
export function withoutPublicSuffix(address: string): string {
  return address.replace(PUBLIC_SUFFIX, '');
}

/** In a name, An, Do and So are no grammar. */
export function stopWordsOfName(name: string): string[] {
  return (fold(name).match(WORDS) ?? []).filter((word) => word.length > 1 && STOP_WORDS.has(word));
}

const termsOfName = memoize((name) => {
  // People type 田中太郎 for someone who writes 田中 太郎.
  const closedUp = hasUnspaced(name) && /\s/.test(name) ? name.replace(/\s+/g, '') : '';
  const seam = tokenize(closedUp).filter((pair) => hasUnspaced(pair) && !fold(name).includes(pair));
  return [termText(name), ...seam, ...stopWordsOfName(name)].join(' ');
}, 10_000);

const termsOfAddress = memoize((address) => {
  const folded = fold(address);
  const { running, compounds } = readTerms(withoutPublicSuffix(folded).replace('@', ' '));
  return `${running}${compounds} ${wholeTerm(folded)}`;
}, 10_000);

export function peopleTermText(people: readonly Person[]): string {
  return people
    .map(({ name, address }) => {
      // Many programs give the address as the name too.
      const named = name.includes('@') && name.toLowerCase().includes(address.toLowerCase());
      return `${termsOfName(named && address ? '' : name)} ${termsOfAddress(address)}`;
    })
    .join(' ');
}

export function fileTermText(names: readonly string[]): string {
  if (names.length === 0) return '';
  const split = names.map((name) =>
    fileNamePieces(name)
      .map(({ text }) => text)
      .join(' '),
  );
  const terms = termText(split.join('\n\n'));
  const known = new Set(terms.split(' '));
  const unsplit = termText(names.join('\n\n')).split(' ');
  return [terms, ...unsplit.filter((term) => !known.has(term))].join(' ');
}
