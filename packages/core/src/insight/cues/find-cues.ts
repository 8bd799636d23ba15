import type { Span } from '../../model';
import { hasUnspaced } from '../../text/scripts';
import type { CueKind, CueTable } from './cue-kinds';
import { ENGLISH_CUES } from './english';
import { JAPANESE_CUES } from './japanese';

export interface Cue extends Span {
  kind: CueKind;
  phrase: string;
}

/** What a long mail is, it says at its start; its footer is at its end. */
const HEAD_LENGTH = 6000;
const TAIL_LENGTH = 2500;

function spellingsOf(phrase: string): string[] {
  const choice = /\(([^()]*)\)/.exec(phrase);
  if (!choice) return [phrase];
  return choice[1]!.split('|').flatMap((each) => spellingsOf(phrase.replace(choice[0], each)));
}

function kindsByPhrase(table: CueTable): Map<string, CueKind[]> {
  const kinds = new Map<string, CueKind[]>();
  for (const [kind, phrases] of Object.entries(table) as [CueKind, string][]) {
    for (const phrase of new Set(phrases.split(/,\s*/).flatMap(spellingsOf))) {
      kinds.set(phrase, [...(kinds.get(phrase) ?? []), kind]);
    }
  }
  return kinds;
}

function grouped<Key>(phrases: string[], keyOf: (phrase: string) => Key): Map<Key, string[]> {
  const groups = new Map<Key, string[]>();
  for (const phrase of phrases) {
    const key = keyOf(phrase);
    if (!groups.get(key)?.push(phrase)) groups.set(key, [phrase]);
  }
  return groups;
}

/** A pattern that tries each letter once, however many phrases share it. */
function trieOf(phrases: string[], depth: number): string {
  const longer = phrases.filter((phrase) => phrase.length > depth);
  const branches = [...grouped(longer, (phrase) => phrase[depth])].map(
    ([letter, rest]) => letter + trieOf(rest, depth + 1),
  );
  if (longer.length < phrases.length) branches.push(phrases[0]![depth - 2] === ' ' ? '' : '\\b');
  return branches.length > 1 ? `(?:${branches.join('|')})` : branches[0]!;
}

function addCues(cues: Cue[], kinds: CueKind[], phrase: string, start: number): void {
  for (let index = 0; index < kinds.length; index++) {
    cues.push({ kind: kinds[index]!, phrase, start, end: start + phrase.length });
  }
}

type Finder = (text: string, shift: number, cues: Cue[]) => void;

/** The pattern knows each phrase's first word and next letter: a larger one is slow to compile. */
function englishFinder(): Finder {
  const kinds = kindsByPhrase(ENGLISH_CUES);
  const longestFirst = [...kinds.keys()].sort((a, b) => b.length - a.length);
  const openingOf = (phrase: string): string => /^\S+(?: \S)?/.exec(phrase)![0];
  const byOpening = grouped(longestFirst, openingOf);
  for (const [opening, phrases] of byOpening) {
    const [word = ''] = opening.split(' ');
    if (word !== opening && kinds.has(word)) phrases.push(word);
  }
  const pattern = new RegExp(`\\b${trieOf([...byOpening.keys()], 0)}`, 'g');
  return (wrapped, shift, cues) => {
    const text = wrapped.split('\n').join(' ');
    pattern.lastIndex = 0;
    for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
      const at = match.index;
      pattern.lastIndex = at + 2;
      const phrases = byOpening.get(match[0])!;
      for (let index = 0; index < phrases.length; index++) {
        const phrase = phrases[index]!;
        if (!text.startsWith(phrase, at) || text.charCodeAt(at + phrase.length) > 96) continue;
        addCues(cues, kinds.get(phrase)!, phrase, at + shift);
        break;
      }
    }
  };
}

const OPENS = 1;
const FOLLOWS = 2;

/** Every phrase has two characters or more, so looking at every other character finds them all. */
function japaneseFinder(): Finder {
  const kinds = kindsByPhrase(JAPANESE_CUES);
  const pairOf = (first: number, second: number): number => (first << 14) ^ second;
  const byPair = grouped([...kinds.keys()], (it) => pairOf(it.charCodeAt(0), it.charCodeAt(1)));
  const places = new Uint8Array(0x10000);
  for (const phrase of kinds.keys()) {
    places[phrase.charCodeAt(0)]! |= OPENS;
    places[phrase.charCodeAt(1)]! |= FOLLOWS;
  }
  return (text, shift, cues) => {
    const addAt = (phrases: string[] | undefined, at: number): void => {
      for (let index = 0; phrases && index < phrases.length; index++) {
        const phrase = phrases[index]!;
        if (text.startsWith(phrase, at)) addCues(cues, kinds.get(phrase)!, phrase, at + shift);
      }
    };
    for (let at = 1, count = text.length; at < count; at += 2) {
      const code = text.charCodeAt(at);
      const place = places[code]!;
      if (place === 0) continue;
      if (place & FOLLOWS) {
        const before = text.charCodeAt(at - 1);
        if (places[before]! & OPENS) addAt(byPair.get(pairOf(before, code)), at - 1);
      }
      if (place & OPENS && at + 1 < count) {
        const after = text.charCodeAt(at + 1);
        if (places[after]! & FOLLOWS) addAt(byPair.get(pairOf(code, after)), at);
      }
    }
  };
}

let findEnglish: Finder | undefined;
let findJapanese: Finder | undefined;

/** The telling phrases of a text in plain form, in order. One pass serves all of `insight/`. */
export function findCues(plain: string): Cue[] {
  const cues: Cue[] = [];
  const scan = (start: number, end: number): void => {
    const text = plain.slice(start, end);
    (findEnglish ??= englishFinder())(text, start, cues);
    if (!hasUnspaced(text)) return;
    (findJapanese ??= japaneseFinder())(text, start, cues);
    cues.sort((a, b) => a.start - b.start);
  };
  const isLong = plain.length > HEAD_LENGTH + TAIL_LENGTH;
  scan(0, isLong ? HEAD_LENGTH : plain.length);
  if (isLong) scan(plain.length - TAIL_LENGTH, plain.length);
  return cues;
}
