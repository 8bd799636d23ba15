import { fold } from '../text/normalize';
import { HAN, HIRAGANA, KATAKANA, RARE_HAN } from '../text/scripts';
import { bigramsOf } from '../text/tokenize';
import { FILLER_PHRASES } from './filler-words';
import type { Word } from './words';
import { P } from './p';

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
  `^(?:${PARTICLE}|[こそあど][のれ]|[あいすな]る|[しいっ][たて](?:い[るた])?|され[るたて].*|とい[うわ].*|いう|ない|こと|もの|ため|くれ[るた]|さん|わたし|うち|か)[かの]?$`,
);

/** How the kana after a kanji begin when they inflect it, unlike the ごみ of 粗大ごみ. */
const ENDING = /^(?:[しさすせでだなまっいんられりわえ]|.[るたてなまっいらりれすしさ])/;

function word(text: string, weight: number, hint = false): Word {
  const typed = fold(text);
  return { typed, terms: bigramsOf(typed), weight, hint };
}

function hanWords(run: string): Word[] {
  const characters = Array.from(run);
  if (characters.length === 1) return [word(run, P.lone)];
  return [
    ...bigramsOf(run).map((pair) => word(pair, Math.pow(characters.length - 1, -P.comp))),
    ...characters.map((character) => word(character, P.char, true)),
  ];
}

function hiraganaWords(run: string, before: string, isFirst: boolean): Word[] {
  if (before && run.length > 1 && !ENDING.test(run) && !GRAMMAR.test(run))
    return [word(run, P.tail)];
  if (before) {
    // An ending, as in 届く: its first letter tells verbs apart, and the rest is mostly grammar.
    return bigramsOf(before + run).map((pair, index) =>
      word(pair, index === 0 ? P.oku : P.rest, true),
    );
  }
  if (run.length < 2 || GRAMMAR.test(run)) return [];
  return [word(run, isFirst ? 1 : P.hira)];
}

/** The words of a run of Japanese, Chinese, Korean or another script without spaces. */
export function unspacedWords(run: string): Word[] {
  const phrases = run
    .replace(FILLER_PHRASES, ' ')
    .replace(PARTICLE_AFTER_WORD, '$1 ')
    .replace(PARTICLE_AFTER_KANA, '$1 ')
    .split(' ');
  const ctx = P.ctx
    ? bigramsOf(
        run
          .replace(FILLER_PHRASES, ' ')
          .trim()
          .replace(/[はをがに]$/, ''),
      )
        .filter((p) => !p.includes(' ') && /[ぁ-ゖ]/.test(p))
        .map((p) => word(p, P.ctx, true))
    : [];
  return ctx.concat(
    phrases.flatMap((phrase, position) =>
      [...phrase.matchAll(SCRIPT_RUNS)].flatMap(
        ({ 0: text, 1: han, 2: hiragana, 3: katakana, index }) => {
          const before = Array.from(phrase.slice(0, index)).pop() ?? '';
          if (hiragana) return hiraganaWords(text, before, position === 0);
          if (han) return hanWords(text);
          return katakana ? [word(text, P.kata)] : bigramsOf(text).map((pair) => word(pair, 1));
        },
      ),
    ),
  );
}
