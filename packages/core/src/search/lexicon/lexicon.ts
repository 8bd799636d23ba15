import { memoize } from '../../text/memoize';
import { fold, normalize } from '../../text/normalize';
import { HAN, hasUnspaced, KATAKANA, SPACED } from '../../text/scripts';
import { beginningsOf, stemOf } from '../../text/stem';
import { STOP_WORDS } from '../../text/stop-words';
import { entriesBeginning, parseLine, SUBJECTS, type Entry } from './table';

/** What the lexicon knows of some words of a question. Everything is folded. */
export interface Sense {
  /** The words of the text that it covers. */
  typed: string;
  /** Wordings that mean about the same, without the typed one. */
  same: string[];
  /** Things whose mention suggests that a mail is about it. */
  related: string[];
}

interface Match extends Entry {
  typed: string;
  start: number;
  end: number;
}

const CACHE_SIZE = 2000;
const WORDS = new RegExp(`[${SPACED}]+`, 'g');
const LETTER = new RegExp(`[${SPACED}]`);
/** Beside these a lone kanji is part of a word, or a counter. */
const KANJI_OR_DIGIT = new RegExp(`[${HAN}0-9]`);
const KATAKANA_LETTER = new RegExp(`[${KATAKANA}]`);
const FOLDED_KANA = /^[ぁ-ゖー]+$/;
const PARTICLE_BEFORE = /(?:.[のはがをにでともへや]|から|まで|って|[おご])$/;
const PARTICLE_AFTER =
  /^(?:[のはがをにでともへや]|から|まで|って|いつ|いくら|だい|だっ|する|し[たて]|さん)/;
/** A word keeps its sense before these: 歯医者代 is still about the 歯医者. */
const JOINS_WORDS = /[の代料費屋]/;
/** Katakana of this length is rarely part of an unrelated word. */
const DISTINCT_KATAKANA = 4;
/** A neighbouring entry of this length shows where a kana word ends. */
const DISTINCT_NEIGHBOUR = 3;

const foldedLine = memoize((line) => parseLine(fold(line)), CACHE_SIZE);
const stemmed = memoize(stemOf, CACHE_SIZE);
const singular = (words: string): string => words.replace(/s\b/g, '');

/** The English entries whose first word has this stem. */
const entriesOfStem = memoize((stem): Entry[] => {
  const beginnings = stem.length === 1 ? [`${stem} `] : beginningsOf(stem);
  return beginnings
    .flatMap(entriesBeginning)
    .filter(({ wording }) => stemmed(wording.split(' ')[0]!) === stem);
}, CACHE_SIZE);

/** The entries that begin with these folded characters, in either kana. */
const entriesOfOpening = memoize((opening): Entry[] => {
  const [first = [], second = ['']] = opening.split('').map((character) => {
    const isKana = character >= 'ぁ' && character <= 'ゖ';
    return isKana ? [character, String.fromCharCode(character.charCodeAt(0) + 0x60)] : [character];
  });
  return first
    .flatMap((one) => second.flatMap((two) => entriesBeginning(one + two)))
    .filter(({ wording }) => hasUnspaced(wording))
    .map(({ wording, line }) => ({ wording: fold(wording), line }));
}, CACHE_SIZE);

function englishMatches(folded: string): Match[] {
  const words = folded.replace(/['’]s\b/g, 's').match(WORDS) ?? [];
  const stems = words.map(stemmed);
  const matches: Match[] = [];
  stems.forEach((stem, start) => {
    for (const { wording, line } of entriesOfStem(stem)) {
      const parts = wording.split(' ');
      if (!parts.every((part, index) => stemmed(part) === stems[start + index])) continue;
      const end = start + parts.length;
      const typed = words.slice(start, end).join(' ');
      if (!STOP_WORDS.has(typed)) matches.push({ wording, line, typed, start, end });
    }
  });
  // One stem can be two things, as in train and training: the typed form's own entry wins.
  const isAsTyped = (match: Match): boolean => singular(match.wording) === singular(match.typed);
  const known = new Set(matches.filter(isAsTyped).map((match) => match.typed));
  return matches.filter((match) => !known.has(match.typed) || isAsTyped(match));
}

/** `written` is `folded` with its katakana kept, since a change of script parts two words. */
function isWholeWord(match: Match, all: Match[], written: string, folded: string): boolean {
  const { typed, start, end } = match;
  const before = folded.charAt(start - 1);
  const after = folded.charAt(end);
  if (LETTER.test(typed.charAt(0)) && LETTER.test(before)) return false;
  if (!FOLDED_KANA.test(typed)) return typed.length > 1 || !KANJI_OR_DIGIT.test(before + after);

  const isKatakana = (index: number): boolean => KATAKANA_LETTER.test(written.charAt(index));
  const inKatakana = isKatakana(start);
  if (inKatakana && typed.length >= DISTINCT_KATAKANA) return true;
  const runsOn = (index: number): boolean =>
    FOLDED_KANA.test(folded.charAt(index)) && isKatakana(index) === inKatakana;
  const neighbours = all.filter((other) => other.typed.length >= DISTINCT_NEIGHBOUR);
  const begins =
    !runsOn(start - 1) ||
    PARTICLE_BEFORE.test(written.slice(Math.max(0, start - 2), start)) ||
    neighbours.some((other) => other.end === start);
  const ends =
    !runsOn(end) ||
    PARTICLE_AFTER.test(written.slice(end, end + 3)) ||
    neighbours.some((other) => other.start === end);
  return begins && ends;
}

function japaneseMatches(written: string, folded: string): Match[] {
  const found: Match[] = [];
  for (let start = 0; start < folded.length; start++) {
    for (const opening of new Set([folded.charAt(start), folded.slice(start, start + 2)])) {
      for (const { wording, line } of entriesOfOpening(opening)) {
        if (!folded.startsWith(wording, start)) continue;
        found.push({ wording, line, typed: wording, start, end: start + wording.length });
      }
    }
  }
  const words = found.filter((match) => isWholeWord(match, found, written, folded));
  const isInside = (inner: Match, outer: Match): boolean =>
    inner.start >= outer.start && inner.end <= outer.end && inner.typed !== outer.typed;
  const spans = (start: number, end: number): boolean =>
    start === end ||
    (JOINS_WORDS.test(folded.charAt(start)) && spans(start + 1, end)) ||
    words.some((word) => word.start === start && word.end <= end && spans(word.end, end));
  // 電気料金 is made of 電気 and 料金, but 歯医者 is no kind of 医者.
  return words.filter((inner) =>
    words.every(
      (outer) =>
        !isInside(inner, outer) || (spans(outer.start, inner.start) && spans(inner.end, outer.end)),
    ),
  );
}

/** A sense for each entry that occurs in a question's text. */
export function lookUp(text: string): Sense[] {
  const written = normalize(text).replace(/[^ァ-ヶ]+/g, (run) => fold(run));
  const folded = fold(written);
  const matches = englishMatches(folded);
  if (hasUnspaced(folded)) matches.push(...japaneseMatches(written, folded));

  return [...new Set(matches.map((match) => match.typed))].map((typed) => {
    const own = matches.filter((match) => match.typed === typed);
    const lines = own.map((match) => foldedLine(match.line));
    const seen = new Set([typed, ...own.map((match) => match.wording)]);
    const isNew = (wording: string): boolean => !seen.has(wording) && !!seen.add(wording);
    const same = lines.flatMap((line) => line.same).filter(isNew);
    return { typed, same, related: lines.flatMap((line) => line.related).filter(isNew) };
  });
}

let vocabulary: { list: string[]; set: Set<string> } | undefined;

function englishVocabulary(): NonNullable<typeof vocabulary> {
  if (!vocabulary) {
    const set = new Set(SUBJECTS.join('').match(/[a-z]{2,}/g));
    vocabulary = { list: [...set], set };
  }
  return vocabulary;
}

/** Every English word of the lexicon, once. */
export function everydayWords(): readonly string[] {
  return englishVocabulary().list;
}

/** Whether the lexicon has this spelling or its singular. Stems would let "insurence" pass. */
export function isEverydayWord(word: string): boolean {
  const folded = fold(word);
  if (hasUnspaced(folded)) return lookUp(word).some((sense) => sense.typed === folded);
  const { set } = englishVocabulary();
  return set.has(folded) || set.has(singular(folded));
}
