import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { IMAP_LIMITS } from './limits';

const HIDDEN = '•••';
/** A server that echoes a command may cut or garble it, so this much of its start counts too. */
const TELLING_LENGTH = 6;
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\0-\x1f\x7f]+/g;
/** Dovecot ends its replies with the time that they took: `(0.001 + 0.000 secs)`. */
const TIMING = / \([\d.+ ]+ secs\)/;

/** How many of the password's characters `text` spells from `start` on, escaped or not. */
function echoAt(text: string, start: number, password: string): { matched: number; end: number } {
  let end = start;
  let matched = 0;
  for (; matched < password.length && end < text.length; end++) {
    if (text[end]!.toLowerCase() === password[matched]!.toLowerCase()) matched++;
    else if (matched === 0 || text[end] !== '\\') break;
  }
  return { matched, end };
}

function withoutPassword(text: string, password: string): string {
  let shown = '';
  for (let at = 0; at < text.length && shown.length < IMAP_LIMITS.serverTextLength;) {
    const { matched, end } = echoAt(text, at, password);
    const isWhole = matched > 0 && matched === password.length;
    // There is no telling where a garbled echo ends.
    if (!isWhole && matched >= TELLING_LENGTH) return shown + HIDDEN;
    shown += isWhole ? HIDDEN : text[at];
    at = isWhole ? end : at + 1;
  }
  return shown;
}

/** A server's words, fit to store and show: decoded, short, and without the password. */
export function presentServerText(bytes: string, password: string): string | null {
  // Enough that an echo which starts in the kept text is seen whole.
  const start = bytes.slice(0, 4 * IMAP_LIMITS.serverTextLength + 2 * IMAP_LIMITS.fieldBytes);
  const text = withoutPassword(utf8toStringLoose(latin1fromString(start)), password);
  return text.replace(CONTROLS, ' ').replace(TIMING, '').trim() || null;
}
