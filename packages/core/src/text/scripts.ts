// Character classes for regular expressions. Older Hermes has no \p{…}.

export const HIRAGANA = 'ぁ-ゖゝゞ';
export const KATAKANA = 'ァ-ヺー';
export const HAN = '々〆〇\\u3400-\\u9fff\\uf900-\\ufaff';
/** The ideographs beyond the basic plane, as in the name 𠮷田. */
export const RARE_HAN = '[\\ud840-\\ud8bf][\\udc00-\\udfff]';
/** Thai, Lao, Burmese and Khmer have no spaces either, and Korean attaches its particles. */
const OTHER_UNSPACED = '\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17d3\\uac00-\\ud7a3';

/** Scripts that are indexed as overlapping pairs of characters. */
export const UNSPACED = HIRAGANA + KATAKANA + HAN + OTHER_UNSPACED;

/** Digits and lower-case letters of the scripts that put spaces between words. */
export const SPACED =
  'a-z0-9\\u00df-\\u00f6\\u00f8-\\u02af\\u0370-\\u0588\\u05d0-\\u05ea\\u0620-\\u06d3' +
  '\\u0900-\\u0963\\u0966-\\u0dff\\u10a0-\\u10ff\\u1200-\\u135f\\u1e00-\\u1fff';

/** One word of a spaced script. "24,200" is one word. */
export const WORD = `\\d{1,3}(?:,\\d{3})+(?!\\d)|[${SPACED}]+`;
export const UNSPACED_RUN = `(?:[${UNSPACED}]+|${RARE_HAN})+`;

const UNSPACED_CHARACTER = new RegExp(`[${UNSPACED}]|${RARE_HAN}`);

export function hasUnspaced(text: string): boolean {
  return UNSPACED_CHARACTER.test(text);
}

/** Where a mail program broke a line of unspaced script, with the next line's indent or quote marks. */
export const LINE_WRAP = '\\r?\\n[ >]{0,8}';
