import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';
import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import type { MimePart } from './mime-part';

/* eslint-disable no-control-regex -- ISO-2022-JP is made of escape sequences. */
const JIS_RUN = /\x1b(?:\$[@B]|\([BIJ])[\0-\x7f]*/g;
/** Left where two encoded texts were joined. The Encoding Standard calls it an error. */
const IDLE_ESCAPE = /\x1b(?:\$[@B]|\([BIJ])(?=\x1b)/g;
/* eslint-enable no-control-regex */

const jisDecoder = new TextDecoder('iso-2022-jp');

/** The declared charset. Servers say `us-ascii` for a part that declares none. */
export function declaredCharset(part: MimePart): string | null {
  const label = /^[\s"']*([\w.:-]+)/.exec(part.parameters.charset ?? '')?.[1]?.toLowerCase();
  return label && label !== 'us-ascii' ? label : null;
}

/** Decodes the ISO-2022-JP in a text. Its escapes give it away under any label, or under none. */
export function decodeJisRuns(text: string): string {
  if (!text.includes('\x1b')) return text;
  return text.replace(JIS_RUN, (run) =>
    jisDecoder.decode(latin1fromString(run.replace(IDLE_ESCAPE, ''))),
  );
}

/** Raw header bytes are UTF-8 (RFC 6532), but older mailers write them in the body's charset. */
export function decodeHeaderBytes(bytes: Uint8Array, bodyCharset: string | null): string {
  const text = utf8toStringLoose(bytes);
  if (!text.includes('\ufffd')) return decodeJisRuns(text);
  const encoding = normalizeEncoding(bodyCharset ?? '');
  if (encoding === 'utf-8') return text;
  const extendsAscii = encoding && !/^(?:utf-16|iso-2022|replacement)/.test(encoding);
  return decodeJisRuns(new TextDecoder(extendsAscii ? encoding : 'windows-1252').decode(bytes));
}
