import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { INVISIBLE } from '../text/characters';
import { MAX_MESSAGE_BYTES } from './limits';

// eslint-disable-next-line no-control-regex -- They are what is being removed.
const BREAK = /[\0-\x1f\x7f][\0- \x7f]*/g;
/** A plain part of nothing but spaces and zero-width marks must give way to the HTML one. */
const VISIBLE = new RegExp(`[^\\s${INVISIBLE}]`);

/** A subject or a name: a fold, a tab or a control character becomes one space. */
export function toLine(text: string): string {
  return text.replace(BREAK, ' ').trim();
}

/** LF line ends, no NUL (SQLite ends a text there), and no blank lines at either end. */
export function toBodyText(text: string): string {
  if (!VISIBLE.test(text)) return '';
  const lines = text.replaceAll('\0', '').replaceAll('\r\n', '\n').replaceAll('\r', '\n').trimEnd();
  const firstCharacter = lines.length - lines.trimStart().length;
  return lines.slice(lines.lastIndexOf('\n', firstCharacter) + 1);
}

/** Cuts between characters. Decoding can triple a text's size, so the fetch's cut is not enough. */
export function cutToLimit(text: string): string {
  if (text.length * 3 <= MAX_MESSAGE_BYTES) return text;
  const bytes = utf8fromStringLoose(text);
  if (bytes.length <= MAX_MESSAGE_BYTES) return text;
  let end = MAX_MESSAGE_BYTES;
  while (isContinuationByte(bytes[end] ?? 0)) end -= 1;
  return utf8toStringLoose(bytes.subarray(0, end));
}

/** Whether another character might not have fitted. */
export function fillsLimit(text: string): boolean {
  return utf8fromStringLoose(text).length > MAX_MESSAGE_BYTES - 4;
}

function isContinuationByte(byte: number): boolean {
  return (byte & 0xc0) === 0x80;
}
