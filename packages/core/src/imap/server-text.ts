import { latin1fromString } from '@exodus/bytes/single-byte.js';
import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { IMAP_LIMITS } from './limits';

const HIDDEN = '•••';
/** A server that echoes a command may cut it short, so this much of its start counts too. */
const TELLING_LENGTH = 6;
// eslint-disable-next-line no-control-regex
const CONTROLS = /[\0-\x1f\x7f]+/g;

function sameLetter(a: string | undefined, b: string | undefined): boolean {
  return a !== undefined && a.toLowerCase() === b?.toLowerCase();
}

/** How much of `text` from `start` on spells the secret's start, with or without escapes. */
function echoLength(text: string, start: number, secret: string): number {
  let end = start;
  let matched = 0;
  while (matched < secret.length) {
    if (sameLetter(text[end], secret[matched])) matched++;
    else if (matched === 0 || text[end] !== '\\') break;
    end++;
  }
  return matched >= Math.min(secret.length, TELLING_LENGTH) ? end - start : 0;
}

/** A server's words, fit to store and show: decoded, short, and without the password. */
export function presentServerText(bytes: string, password: string): string | null {
  // Enough that an echo which starts in the kept text is seen whole.
  const start = bytes.slice(0, 4 * IMAP_LIMITS.serverTextLength + 2 * IMAP_LIMITS.fieldBytes);
  const text = utf8toStringLoose(latin1fromString(start));
  let shown = '';
  for (let at = 0; at < text.length && shown.length < IMAP_LIMITS.serverTextLength;) {
    const echo = echoLength(text, at, password);
    shown += echo > 0 ? HIDDEN : text[at];
    at += Math.max(1, echo);
  }
  return shown.replace(CONTROLS, ' ').trim() || null;
}
