import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';
import PostalMime, { decodeWords } from 'postal-mime';
import { decodeHeaderBytes } from './header';
import type { MimePart } from './mime-part';
import { parsePartHeader } from './part-header';
import { toLine } from './stored-text';

/** The file name in the part's own header if that was fetched, else in its description. */
export async function readFileName(
  part: MimePart,
  partHeader: Uint8Array | undefined,
  bodyCharset: string | undefined,
): Promise<string> {
  const { parameters, dispositionParameters } = partHeader?.length
    ? parsePartHeader(latin1toString(partHeader))
    : part;
  return (
    (await readParameter(dispositionParameters, 'filename', bodyCharset)) ||
    (await readParameter(parameters, 'name', bodyCharset))
  );
}

/** The RFC 2231 form comes first: a plain one beside it is an ASCII stand-in for old readers. */
async function readParameter(
  parameters: Record<string, string>,
  name: string,
  bodyCharset: string | undefined,
): Promise<string> {
  const decode = (value = ''): string => decodeHeaderBytes(latin1fromString(value), bodyCharset);
  const pieces = Object.keys(parameters)
    .filter((key) => key.startsWith(name) && /^\*\d*\*?$/.test(key.slice(name.length)))
    .map((key) => `; filename${key.slice(name.length)}=${quote(decode(parameters[key]))}`);
  if (pieces.length === 0) return toLine(decodeWords(decode(parameters[name])));
  const mail = await PostalMime.parse(`Content-Disposition: attachment${pieces.join('')}\n\n`);
  return toLine(mail.attachments[0]?.filename ?? '');
}

function quote(value: string): string {
  return `"${value.replace(/[\r\n]/g, '').replace(/["\\]/g, '\\$&')}"`;
}
