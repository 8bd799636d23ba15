/** The inside of a character class: what takes no room on screen and is no part of a word. */
export const INVISIBLE =
  '\\u034f\\u00ad\\u061c\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2064\\u2066-\\u2069\\ufeff';

const INVISIBLES = new RegExp(`[${INVISIBLE}]`, 'g');
/** Emoji, Arabic and Indic scripts are drawn differently without their joiners. */
const NEEDLESS = new RegExp(
  `[${INVISIBLE}](?!(?<=\\u200c)[\\u0600-\\u0dff]|(?<=\\u200d)[\\u0600-\\u0dff\\u2190-\\u2bff\\ud83c-\\ud83e])`,
  'g',
);

/** For text that is compared or sent on. */
export function withoutInvisible(text: string): string {
  return text.replace(INVISIBLES, '');
}

/** For text that is shown: the joiners that shape letters and emoji stay. */
export function withoutNeedlessInvisible(text: string): string {
  return text.replace(NEEDLESS, '');
}

/** The offset itself, or the one before it if it stands inside a surrogate pair. */
export function characterStart(text: string, offset: number): number {
  const isInside =
    (text.charCodeAt(offset) & 0xfc00) === 0xdc00 &&
    (text.charCodeAt(offset - 1) & 0xfc00) === 0xd800;
  return isInside ? offset - 1 : offset;
}

/** `slice` for offsets from 0 up, which never cuts a character in two. */
export function sliceWhole(text: string, start: number, end = text.length): string {
  return text.slice(characterStart(text, start), characterStart(text, end));
}

/** At most `maxLength` long, ending in an ellipsis when cut. */
export function clip(text: string, maxLength: number): string {
  return text.length <= maxLength ? text : `${sliceWhole(text, 0, maxLength - 1)}…`;
}
