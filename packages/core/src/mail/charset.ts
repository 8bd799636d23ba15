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

/**
 * The charsets to try, in order; null leaves it to an HTML part's meta tag, else windows-1252.
 * Mailers write ASCII, ISO-8859-1 or ISO-2022-JP by default, whatever they send.
 */
export function likelyCharsets(declared: string | null): (string | null)[] {
  const isWestern = declared === null || normalizeEncoding(declared) === 'windows-1252';
  if (isWestern) return ['utf-8', declared];
  return declared.startsWith('iso-2022-jp') ? ['utf-8', 'euc-jp', 'shift_jis'] : [declared];
}

/** A wrong charset fails on most of what is not ASCII. A cut or a stray byte fails on little. */
export function looksDecoded(text: string): boolean {
  if (!text.includes('\ufffd')) return true;
  const failures = text.split('\ufffd').length - 1;
  return failures * 4 <= text.replace(/[^\x80-\uffff]+/g, '').length;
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
  let text = utf8toStringLoose(bytes);
  for (const label of likelyCharsets(bodyCharset)) {
    if (looksDecoded(text)) break;
    const encoding = normalizeEncoding(label ?? '');
    const extendsAscii = encoding && !/^(?:utf-16|iso-2022|replacement)/.test(encoding);
    text = new TextDecoder(extendsAscii ? encoding : 'windows-1252').decode(bytes);
  }
  return decodeJisRuns(text);
}
