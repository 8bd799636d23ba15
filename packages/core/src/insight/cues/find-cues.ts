import { DATE_WORDS } from '../../dates/en/words';
import type { Span } from '../../model';
import { memoize } from '../../text/memoize';
import { hasUnspaced } from '../../text/scripts';
import { holdsAt } from '../../text/sticky';
import type { CueKind, CueTable } from './cue-kinds';
import { ENGLISH_CUES } from './english';
import { JAPANESE_CUES } from './japanese';
import { grouped, WORD_END, wordFinder } from './word-finder';

export interface Cue extends Span {
  kind: CueKind;
  phrase: string;
}

export interface Cues {
  /** The telling phrases, in order. */
  cues: Cue[];
  /** Where `DATE_WORDS` stand, if the whole text was looked at. */
  dateWords?: number[];
  /** It has Japanese, or another script without spaces. */
  isUnspaced: boolean;
}

/** What a long mail is, it says at its start; its footer is at its end. */
const HEAD_LENGTH = 6000;
const TAIL_LENGTH = 2500;

function spellingsOf(phrase: string): string[] {
  const choice = /\(([^()]*)\)/.exec(phrase);
  if (!choice) return [phrase];
  return choice[1]!.split('|').flatMap((each) => spellingsOf(phrase.replace(choice[0], each)));
}

interface Entry {
  phrase: string;
  kinds: CueKind[];
  /** Where its first letter of the alphabet stands: 2 in "% off". */
  lead: number;
}

function entriesOf(table: CueTable): Entry[] {
  const entries = new Map<string, Entry>();
  for (const [kind, phrases] of Object.entries(table) as [CueKind, string][]) {
    for (const phrase of new Set(phrases.split(/,\s*/).flatMap(spellingsOf))) {
      if (!entries.get(phrase)?.kinds.push(kind))
        entries.set(phrase, { phrase, kinds: [kind], lead: phrase.search(/[a-z]/) });
    }
  }
  return [...entries.values()];
}

function addCues(cues: Cue[], { phrase, kinds }: Entry, start: number): void {
  for (let index = 0; index < kinds.length; index++) {
    cues.push({ kind: kinds[index]!, phrase, start, end: start + phrase.length });
  }
}

type Finder = (text: string, shift: number, found: Cues) => void;

/** The pattern knows this much of each phrase: a larger one is slow to compile. */
const OPENING_LENGTH = 8;
const WORD_EDGE = /\b/y;
const PHRASE_END = /(?![\d_a-\uffff])/y;

function englishFinder(): Finder {
  const byOpening = grouped(entriesOf(ENGLISH_CUES), ({ phrase, lead }) =>
    phrase.slice(lead, lead + OPENING_LENGTH),
  );
  const openings = [...byOpening.keys()].map((it) =>
    it.length < OPENING_LENGTH ? it + WORD_END : it,
  );
  const findWords = wordFinder([...openings, ...DATE_WORDS]);
  const meaningOf = memoize((opening) => ({
    isDateWord: DATE_WORDS.some((word) => opening.startsWith(word)),
    entries: [...opening]
      .flatMap((_, last) => byOpening.get(opening.slice(0, last + 1)) ?? [])
      .sort((a, b) => b.lead - a.lead || b.phrase.length - a.phrase.length),
  }));
  return (wrapped, shift, { cues, dateWords }) => {
    const text = wrapped.replaceAll('\n', ' ');
    let taken = -1;
    findWords(text, (at, opening) => {
      const { isDateWord, entries } = meaningOf(opening);
      if (isDateWord) dateWords?.push(at);
      for (let index = 0; index < entries.length && taken < at; index++) {
        const { phrase, lead } = entries[index]!;
        const start = at - lead;
        if (start <= taken || !text.startsWith(phrase, start)) continue;
        const end = start + phrase.length;
        if (text[end] !== ' ' && !holdsAt(PHRASE_END, text, end)) continue;
        if ((lead > 0 || text[start - 1] !== ' ') && !holdsAt(WORD_EDGE, text, start)) continue;
        addCues(cues, entries[index]!, start + shift);
        taken = start;
      }
    });
  };
}

/** Every phrase has two characters or more, so looking at every other character finds them all. */
function japaneseFinder(): Finder {
  const entries = entriesOf(JAPANESE_CUES);
  const byPair = grouped(
    entries,
    ({ phrase }) => (phrase.charCodeAt(0) << 14) ^ phrase.charCodeAt(1),
  );
  // Of the pairs that open a phrase: a bit for what may stand before a character, and after it.
  const neighbours = new Int32Array(0x10000);
  for (const { phrase } of entries) {
    neighbours[phrase.charCodeAt(1)]! |= 0x10000 << (phrase.charCodeAt(0) & 15);
    neighbours[phrase.charCodeAt(0)]! |= 1 << (phrase.charCodeAt(1) & 15);
  }
  return (text, shift, { cues }) => {
    const addAt = (at: number, first: number, second: number): void => {
      const alike = byPair.get((first << 14) ^ second);
      for (let index = 0; alike && index < alike.length; index++) {
        const entry = alike[index]!;
        if (text.startsWith(entry.phrase, at)) addCues(cues, entry, at + shift);
      }
    };
    for (let at = 1, count = text.length; at < count; at += 2) {
      const code = text.charCodeAt(at);
      const bits = neighbours[code]!;
      if (!bits) continue;
      if (bits >> 16) {
        const before = text.charCodeAt(at - 1);
        if (bits & (0x10000 << (before & 15))) addAt(at - 1, before, code);
      }
      if (bits & 0xffff) {
        const after = text.charCodeAt(at + 1);
        if (bits & (1 << (after & 15))) addAt(at, code, after);
      }
    }
  };
}

let findEnglish: Finder | undefined;
let findJapanese: Finder | undefined;

const scan: Finder = (text, shift, found) => {
  if (/[a-z]/.test(text)) (findEnglish ??= englishFinder())(text, shift, found);
  if (!found.isUnspaced) return;
  const isMixed = found.cues.length > 0;
  (findJapanese ??= japaneseFinder())(text, shift, found);
  if (isMixed) found.cues.sort((a, b) => a.start - b.start);
};

/** In a text in plain form. One pass over its words serves the dates and all of `insight/`. */
export function findCues(plain: string): Cues {
  const tail = plain.length - TAIL_LENGTH;
  const isLong = tail > HEAD_LENGTH;
  const found: Cues = {
    cues: [],
    dateWords: isLong ? undefined : [],
    isUnspaced: hasUnspaced(plain),
  };
  scan(isLong ? plain.slice(0, HEAD_LENGTH) : plain, 0, found);
  if (isLong) scan(plain.slice(tail), tail, found);
  return found;
}
