import { decodeBody } from 'postal-mime';
import { formatForwardedHeader, readHeader } from './header';
import { htmlToText } from './html/html-to-text';
import { charsetOf, isEncoded, isForwarded, isHtml, type MimePart } from './mime-part';
import { toBodyText } from './stored-text';

const EQUALS_SIGN = 0x3d;

/** The plain text of a part, from its content or, if `isCut`, the start of it. */
export function readPartText(part: MimePart, bytes: Uint8Array, isCut: boolean): string {
  if (isForwarded(part)) return formatForwardedHeader(readHeader(bytes));
  // Half a character at the end would make the library take unlabelled UTF-8 for windows-1252.
  const charset = charsetOf(part) ?? (isCut && !isHtml(part) ? 'utf-8' : undefined);
  const endsInEscape = isCut && isEncoded(part) && bytes[bytes.length - 2] === EQUALS_SIGN;
  const decoded = decodeBody(endsInEscape ? bytes.subarray(0, -2) : bytes, {
    encoding: part.encoding,
    charset,
    html: isHtml(part),
    flowed: part.parameters.format?.toLowerCase() === 'flowed',
    delSp: part.parameters.delsp?.toLowerCase() === 'yes',
  });
  const text = toBodyText(isHtml(part) ? htmlToText(decoded) : decoded);
  return text.endsWith('\ufffd') ? text.slice(0, -1) : text;
}
