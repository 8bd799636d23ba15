import { characterStart, INVISIBLE } from './characters';
import { memoize } from './memoize';

/** Normalising sorts each run of combining marks in quadratic time, so it is given short pieces. */
const PIECE_LENGTH = 512;
/** A piece ends before a character that never joins the one before it, if one is near. */
const TO_SAFE_END = /[^\0-\u02ff\u0e01-\u0e2e\u3000ぁ-ゖァ-ヺ\u4e00-\u9fff\uac00-\ud7a3]{0,32}/y;

function piecesOf(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0, end; start < text.length; start = end) {
    TO_SAFE_END.lastIndex = start + PIECE_LENGTH;
    end = TO_SAFE_END.test(text) ? characterStart(text, TO_SAFE_END.lastIndex) : text.length;
    pieces.push(text.slice(start, end));
  }
  return pieces;
}

/** NFKC, for a short text. */
export function compatibilityForm(text: string): string {
  const form = text.normalize('NFKC');
  // iOS leaves the voicing mark of half-width ｶﾞ apart.
  return form.includes('\u3099') || form.includes('\u309a') ? form.normalize('NFC') : form;
}

/** NFKC, in lower case. */
export function normalize(text: string): string {
  return piecesOf(text).map(compatibilityForm).join('').toLowerCase();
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
  أ: 'ا',
  إ: 'ا',
  آ: 'ا',
  ٱ: 'ا',
};
const ACCENTS = '\\u0300-\\u036f';
/** With Arabic's stretching stroke. */
const VOWEL_MARKS =
  '\\u0591-\\u05bd\\u05bf\\u05c1\\u05c2\\u05c4\\u05c5\\u05c7\\u0640\\u064b-\\u065f\\u0670';
const UNSPOKEN = `${ACCENTS}${VOWEL_MARKS}${INVISIBLE}\\ufe00-\\ufe0d`;
/** The joiners in emoji are in no word, and leaving them keeps such mail quick to fold. */
export const NOT_EMOJI_JOINER = '(?!(?<=\\u200d)[\\u2600-\\u27bf\\ud83c-\\ud83e])';
const CHANGED = `[${UNSPOKEN}ァ-ヶß-ɏά-ΰςϊ-ώёḀ-ỿ\\u0622\\u0623\\u0625\\u0671]`;
const FOLDABLE = new RegExp(`${CHANGED}${NOT_EMOJI_JOINER}(?:(?!\\u200d)${CHANGED})*`, 'g');
const DROPPED = new RegExp(`[${UNSPOKEN}]`, 'g');

function foldCharacter(character: string): string {
  if (character >= 'ァ' && character <= 'ヶ') {
    return String.fromCharCode(character.charCodeAt(0) - KANA_DISTANCE);
  }
  return PLAIN_LETTERS[character] ?? character.normalize('NFD').replace(DROPPED, '');
}

export function toKatakana(folded: string): string {
  return folded.replace(/[ぁ-ゖ]/g, (kana) =>
    String.fromCharCode(kana.charCodeAt(0) + KANA_DISTANCE),
  );
}

const foldRun = memoize((run) => run.split('').map(foldCharacter).join(''));

const encoder = new TextEncoder();
const NOT_ASCII = /[^\0-\x7f]/;

/** Encoding is native, where a regular expression would be interpreted character by character. */
export function isAscii(text: string): boolean {
  if (NOT_ASCII.test(text.slice(0, 64))) return false;
  return text.length <= 64 || encoder.encode(text).length === text.length;
}

function foldPiece(piece: string): string {
  return compatibilityForm(piece).toLowerCase().replace(FOLDABLE, foldRun);
}

/** A text in short pieces, each with its folded form. */
export function foldedPieces(text: string): { piece: string; folded: string }[] {
  return piecesOf(text).map((piece) => ({ piece, folded: foldPiece(piece) }));
}

/**
 * The form in which texts are compared: normalised, without accents, vowel marks or invisible
 * characters, and with katakana as hiragana. Kana are never decomposed, so が stays apart from か.
 */
export function fold(text: string): string {
  return isAscii(text) ? text.toLowerCase() : piecesOf(text).map(foldPiece).join('');
}
