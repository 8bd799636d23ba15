import { TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import PostalMime from 'postal-mime';
import { declaredCharset, decodeJisRuns, likelyCharsets, looksDecoded } from './charset';
import { formatForwardedHeader, readHeader } from './header';
import { htmlToText } from './html/html-to-text';
import type { MimePart } from './mime-part';
import { isEncoded, isFlowed, isForwarded, isHtml } from './part-kinds';
import { toBodyText } from './stored-text';

const EQUALS_SIGN = 0x3d;
const utf8 = new TextDecoder();

/** The plain text of a part, from its content or the start of it. */
export async function readPartText(part: MimePart, bytes: Uint8Array): Promise<string> {
  if (isForwarded(part)) return formatForwardedHeader(readHeader(bytes, null));
  const decoded = await decode(part, withoutCutEscape(part, bytes));
  const text = toBodyText(isHtml(part) ? htmlToText(decoded) : decoded);
  // What a cut leaves of a character.
  return text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}

async function decode(part: MimePart, content: Uint8Array): Promise<string> {
  let text = '';
  for (const charset of likelyCharsets(declaredCharset(part))) {
    text = await decodeAs(charset, part, content);
    if (looksDecoded(text)) break;
  }
  return decodeJisRuns(text);
}

async function decodeAs(
  charset: string | null,
  part: MimePart,
  content: Uint8Array,
): Promise<string> {
  // The commonest part has no MIME left to undo, and a parser costs more than its text.
  if (charset === 'utf-8' && !isEncoded(part) && !isFlowed(part)) return utf8.decode(content);
  const mail = await PostalMime.parse(asMessage(part, charset, content));
  return mail.html ?? mail.text ?? '';
}

function withoutCutEscape(part: MimePart, bytes: Uint8Array): Uint8Array {
  const wasCut = part.encoding === 'quoted-printable' && bytes.length < part.size;
  return wasCut && bytes[bytes.length - 2] === EQUALS_SIGN ? bytes.subarray(0, -2) : bytes;
}

/** A fetched part comes without its header, so one is written from the structure. */
function asMessage(part: MimePart, charset: string | null, content: Uint8Array): ArrayBuffer {
  const encoding = isEncoded(part) ? `Content-Transfer-Encoding:${part.encoding}\n` : '';
  const header = latin1fromString(`${contentType(part, charset)}${encoding}\n`);
  const message = new Uint8Array(header.length + content.length);
  message.set(header);
  message.set(content, header.length);
  return message.buffer;
}

function contentType(part: MimePart, charset: string | null): string {
  let type = isHtml(part) ? 'text/html' : 'text/plain';
  if (charset) type += `;charset=${charset}`;
  if (isFlowed(part)) type += ';format=flowed';
  if (part.parameters.delsp?.toLowerCase() === 'yes') type += ';delsp=yes';
  return `Content-Type:${type}\n`;
}
