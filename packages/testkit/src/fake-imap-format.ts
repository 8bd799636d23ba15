import type { MimePart } from '@mailsearch/core/internals';

/** Writes an IMAP string. All text here has one character per byte. */
export type WriteString = (text: string) => string;

export const asLiteral: WriteString = (text) => `{${text.length}}\r\n${text}`;

export const asQuoted: WriteString = (text) =>
  /^[ -~]*$/.test(text) ? JSON.stringify(text) : asLiteral(text);

export function formatInternalDate(date: Date): string {
  const [, day, month, year, time] = date.toUTCString().split(' ');
  return `${day}-${month}-${year} ${time} +0000`;
}

const EMPTY_ENVELOPE = `(${Array(10).fill('NIL').join(' ')})`;

/** BODYSTRUCTURE, as in RFC 3501, 7.4.2. Line counts are 0 and envelopes are empty. */
export function formatStructure(part: MimePart, write: WriteString): string {
  function pairs(parameters: Record<string, string>): string {
    const words = Object.entries(parameters).flat();
    return words.length > 0 ? `(${words.map(write).join(' ')})` : 'NIL';
  }

  const [type = '', subtype = ''] = part.type.split('/');
  const children = part.children.map((child) => formatStructure(child, write)).join('');
  const parameters = pairs(part.parameters);
  const disposition = part.disposition
    ? `(${write(part.disposition)} ${pairs(part.dispositionParameters)})`
    : 'NIL';
  if (type === 'multipart' && children) {
    return `(${children} ${write(subtype)} ${parameters} ${disposition} NIL NIL)`;
  }
  const fields = [write(type), write(subtype), parameters, 'NIL NIL', write(part.encoding)];
  const extra = children ? ` ${EMPTY_ENVELOPE} ${children} 0` : type === 'text' ? ' 0' : '';
  return `(${fields.join(' ')} ${part.size}${extra} NIL ${disposition} NIL NIL)`;
}
