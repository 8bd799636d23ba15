import { fold } from '../../text/normalize';
import { HAN, HIRAGANA, KATAKANA, RARE_HAN } from '../../text/scripts';
import { bigramsOf } from '../../text/tokenize';
import { isEverydayWord, lookUp } from '../lexicon/lexicon';
import { WEIGHTS } from '../weights';
import { FILLER_PHRASES } from './filler-words';
import { plainWord, type Word } from './word';

// There is no dictionary: a change of script marks the words, and hiragana between them is grammar.

const PARTICLE =
  '(?:から|まで|より|など|とは|[にでへと][はのも]|が(?![らりるれっ])|[はにでとのもへや])';
const PARTICLE_AFTER_WORD = new RegExp(
  `([^${HIRAGANA} ])(?:さん|さま|ちゃん|くん)?${PARTICLE}|を`,
  'g',
);
const PARTICLE_AFTER_KANA = new RegExp(
  `([${HIRAGANA}]{2})(?:から|まで|[はがにでとの])(?![${HIRAGANA}ー])(?!$)`,
  'g',
);
const SCRIPT_RUNS = new RegExp(
  `((?:[${HAN}]|${RARE_HAN})+)|([${HIRAGANA}][${HIRAGANA}ー]*)|([${KATAKANA}]+)|[^${HAN}${HIRAGANA}${KATAKANA}]+`,
  'g',
);
const GRAMMAR = new RegExp(
  `^(?:${PARTICLE}|[こそあど][のれ]|[あいすな]る|[しいっ][たて](?:い[るた])?|され[るたて].*|とい[うわ].*|いう|いい|ない|に?な(?:った|る|ります)|どう|だった|あった|こと|もの|ため|くれ[るた]|さん|わたし|うち|か)[かの]?$`,
);

/** How the kana after a kanji begin when they inflect it, unlike the ごみ of 粗大ごみ. */
const ENDING = /^(?:[しさすせでだなまっいんられりわえ]|.[るたてなまっいらりれすしさの])/;

const KANA_ONLY = new RegExp(`^[${HIRAGANA}ー]{2,}$`);
const HAS_HIRAGANA = new RegExp(`[${HIRAGANA}]`);

/** A long word has many pairs, which together count for less than as many words. */
export function shareOfPair(pairs: number): number {
  return pairs ** -0.3;
}

function word(text: string, weight: number, hint = false): Word {
  const typed = fold(text);
  return { ...plainWord(typed, bigramsOf(typed)), weight, hint };
}

function hanWords(run: string): Word[] {
  const characters = Array.from(run);
  if (characters.length === 1) return [word(run, WEIGHTS.part.loneKanji)];
  const pairs = bigramsOf(run);
  return [
    ...pairs.map((pair) => word(pair, shareOfPair(pairs.length))),
    ...characters.map((character) => word(character, WEIGHTS.part.faint, true)),
  ];
}

/** Nothing marks the words of はいしゃのよやく, so it is parted only where the lexicon knows one. */
function kanaParts(run: string): string[] {
  const known = run.length < 6 ? [] : lookUp(run).map((sense) => sense.typed);
  if (known.includes(run)) return [run];
  const longestFirst = known.filter((each) => each.length > 2).sort((a, b) => b.length - a.length);
  if (longestFirst.length === 0) return [run];
  return run
    .split(new RegExp(`の?(${longestFirst.join('|')})の?`))
    .filter((part) => part.length > 1 && !GRAMMAR.test(part));
}

function hiraganaWords(run: string, before: string, isFirst: boolean): Word[] {
  const isWord = run.length > 1 && !GRAMMAR.test(run) && !(before && ENDING.test(run));
  const weight = isFirst && !before ? 1 : WEIGHTS.part.kanaAfterWord;
  if (isWord) return kanaParts(run).map((part) => word(part, weight));
  return before ? [word(before + run.charAt(0), WEIGHTS.part.verb, true)] : [];
}

function phraseWords(phrase: string, position: number): Word[] {
  return [...phrase.matchAll(SCRIPT_RUNS)].flatMap((match) => {
    const [text, han, hiragana, katakana] = match;
    const before = Array.from(phrase.slice(0, match.index)).pop() ?? '';
    if (hiragana) return hiraganaWords(text, before, position === 0);
    if (han) return hanWords(text);
    if (!katakana) return bigramsOf(text).map((pair) => word(pair, 1));
    // After other words, one letter is a word just begun, and nearly all mail has it.
    const isBegun = text.length === 1 && (before !== '' || position > 0);
    return [word(text, isBegun ? WEIGHTS.part.faint : 1, isBegun)];
  });
}

/** The wording around the words. A particle at the end only asks. */
function contextHints(clause: string): Word[] {
  return bigramsOf(clause.replace(/[はをがに]$/, ''))
    .filter((pair) => pair.length > 1 && HAS_HIRAGANA.test(pair))
    .map((pair) => word(pair, WEIGHTS.part.faint, true));
}

/** The words of a run of Japanese, Chinese, Korean or another script without spaces. */
export function unspacedWords(run: string): Word[] {
  // おやつ and いつも only look like grammar.
  if (KANA_ONLY.test(run) && isEverydayWord(run)) return [word(run, 1)];
  const content = run.replace(FILLER_PHRASES, ' ');
  const phrases = content
    .replace(PARTICLE_AFTER_WORD, '$1 ')
    .replace(PARTICLE_AFTER_KANA, '$1 ')
    .split(' ');
  return [...phrases.flatMap(phraseWords), ...content.split(' ').flatMap(contextHints)];
}
