import { latin1fromString } from '@exodus/bytes/single-byte.js';
import PostalMime from 'postal-mime';
import { declaredCharset, decodeJisRuns } from './charset';
import { formatForwardedHeader, readHeader } from './header';
import { htmlToText } from './html/html-to-text';
import { isForwarded, isHtml } from './layout';
import type { MimePart } from './mime-part';
import { toBodyText } from './stored-text';

/**
 * Labels that mailers write by default, whatever they send. Under a label that it does not know,
 * postal-mime reads UTF-8 if the bytes are that, and windows-1252 otherwise.
 */
const UNRELIABLE_CHARSET = /^iso-(?:8859-1|2022-jp.*)$/;
const EQUALS_SIGN = 0x3d;

/** The plain text of a part, from its content or the start of it. */
export async function readPartText(part: MimePart, bytes: Uint8Array): Promise<string> {
  if (isForwarded(part)) return formatForwardedHeader(readHeader(bytes, null));
  const mail = await PostalMime.parse(asMessage(part, withoutCutEscape(part, bytes)));
  const decoded = decodeJisRuns(mail.html ?? mail.text ?? '');
  const text = toBodyText(isHtml(part) ? htmlToText(decoded) : decoded);
  // What a cut leaves of a character.
  return text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}

function withoutCutEscape(part: MimePart, bytes: Uint8Array): Uint8Array {
  const wasCut = part.encoding === 'quoted-printable' && bytes.length < part.size;
  return wasCut && bytes[bytes.length - 2] === EQUALS_SIGN ? bytes.subarray(0, -2) : bytes;
}

/** A fetched part comes without its header, so one is written from the structure. */
function asMessage(part: MimePart, content: Uint8Array): ArrayBuffer {
  const header = latin1fromString(`${contentType(part)}${transferEncoding(part)}\n`);
  const message = new Uint8Array(header.length + content.length);
  message.set(header);
  message.set(content, header.length);
  return message.buffer;
}

function contentType(part: MimePart): string {
  const charset = declaredCharset(part)?.replace(UNRELIABLE_CHARSET, 'unknown');
  let type = isHtml(part) ? 'text/html' : 'text/plain';
  if (charset) type += `;charset=${charset}`;
  if (part.parameters.format?.toLowerCase() === 'flowed') type += ';format=flowed';
  if (part.parameters.delsp?.toLowerCase() === 'yes') type += ';delsp=yes';
  return `Content-Type:${type}\n`;
}

function transferEncoding({ encoding }: MimePart): string {
  const isEncoded = encoding === 'base64' || encoding === 'quoted-printable';
  return isEncoded ? `Content-Transfer-Encoding:${encoding}\n` : '';
}
