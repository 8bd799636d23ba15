import { memoize } from './memoize';

export function normalize(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

const KANA_DISTANCE = 'ァ'.charCodeAt(0) - 'ぁ'.charCodeAt(0);
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ı: 'i',
  ς: 'σ',
  ё: 'е',
};
const INVISIBLE = '\\u0300-\\u036f\\ufe00-\\ufe0f\\u00ad\\u200b-\\u200d\\u2060\\ufeff';
const FOLDABLE = new RegExp(`[${INVISIBLE}ァ-ヶß-ɏά-ΰςϊ-ώёḀ-ỿ]+`, 'g');
const DROPPED = new RegExp(`[${INVISIBLE}]`, 'g');

function foldCharacter(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ') {
    return String.fromCharCode(character.charCodeAt(0) - KANA_DISTANCE);
  }
  return PLAIN_LETTERS[character] ?? character.normalize('NFD').replace(DROPPED, '');
}

const foldRun = memoize((run) => run.split('').map(foldCharacter).join(''));

const encoder = new TextEncoder();

/** Native, where a regular expression would be interpreted character by character. */
export function isAscii(text: string): boolean {
  return encoder.encode(text).length === text.length;
}

/**
 * The form in which texts are compared: normalised, without accents or invisible characters, and
 * with katakana as hiragana. Kana are never decomposed, so が stays apart from か.
 */
export function fold(text: string): string {
  return isAscii(text)
    ? text.toLowerCase()
    : normalize(text).replace(FOLDABLE, (run) => foldRun(run));
}
