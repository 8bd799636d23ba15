import { fromBase64 } from '@exodus/bytes/base64.js';
import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import PostalMime, { decodeText } from 'postal-mime';
import { formatForwardedHeader, readHeader } from './header';
import { htmlToText } from './html/html-to-text';
import { charsetOf, isEncoded, isForwarded, isHtml, type MimePart } from './mime-part';
import { toBodyText } from './stored-text';

const EQUALS_SIGN = 0x3d;

/** The plain text of a part, from its content or, if `isCut`, the start of it. */
export async function readPartText(
  part: MimePart,
  bytes: Uint8Array,
  isCut: boolean,
): Promise<string> {
  if (isForwarded(part)) return formatForwardedHeader(readHeader(bytes));
  // Half a character at the end would make the library take unlabelled UTF-8 for windows-1252.
  const charset = charsetOf(part) ?? (isCut && !isHtml(part) ? 'utf-8' : undefined);
  const endsInEscape = isCut && isEncoded(part) && bytes[bytes.length - 2] === EQUALS_SIGN;
  const decoded = await decode(part, charset, endsInEscape ? bytes.subarray(0, -2) : bytes);
  const text = toBodyText(isHtml(part) ? htmlToText(decoded) : decoded);
  return text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}

/** Null for quoted-printable, and for base64 that is cut or irregular, which the parser forgives. */
function plainBytes(part: MimePart, content: Uint8Array): Uint8Array | null {
  if (!isEncoded(part)) return content;
  if (part.encoding !== 'base64') return null;
  try {
    return fromBase64(latin1toString(content).replaceAll('\r\n', ''));
  } catch {
    return null;
  }
}

async function decode(
  part: MimePart,
  charset: string | undefined,
  content: Uint8Array,
): Promise<string> {
  const { format, delsp } = part.parameters;
  const isFlowed = format?.toLowerCase() === 'flowed';
  // The commonest parts have little MIME left to undo, and a parser costs more than their text.
  const bytes = isFlowed ? null : plainBytes(part, content);
  if (bytes) return decodeText(bytes, charset, isHtml(part));

  // A fetched part comes without its header, so one is written from the structure.
  let header = `Content-Type:${isHtml(part) ? 'text/html' : 'text/plain'}`;
  if (charset) header += `;charset=${charset}`;
  if (isFlowed) header += `;format=flowed${delsp?.toLowerCase() === 'yes' ? ';delsp=yes' : ''}`;
  if (isEncoded(part)) header += `\nContent-Transfer-Encoding:${part.encoding}`;
  const start = latin1fromString(`${header}\n\n`);
  const message = new Uint8Array(start.length + content.length);
  message.set(start);
  message.set(content, start.length);
  const mail = await PostalMime.parse(message.buffer);
  return mail.html ?? mail.text ?? '';
}
