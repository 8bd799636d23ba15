import type { Frame } from './framer';
import { ImapError } from './imap-source';
import { IMAP_LIMITS } from './limits';
import { asNumber, parseValues, type Value } from './values';

export interface Status {
  kind: 'status';
  /** `*` when untagged. */
  tag: string;
  result: 'OK' | 'NO' | 'BAD' | 'BYE' | 'PREAUTH';
  /** The first word in its square brackets, in upper case; empty without them. */
  code: string;
  /** All that follows the result, the brackets too. One character per byte. */
  text: string;
}

export type Response =
  | Status
  | { kind: 'continuation' }
  | { kind: 'exists'; count: number }
  | { kind: 'search'; uids: number[] }
  | { kind: 'fetch'; uid: number; items: Map<string, Value> }
  /** Valid but of no use here, or a FETCH that cannot be read and so answers nothing. */
  | { kind: 'other' };

export const LAST_POSSIBLE_UID = 0xffff_ffff;

const OTHER: Response = { kind: 'other' };
const NUMBERED = /^\* (\d+) (FETCH|EXISTS)\b/i;
const SEARCH = /^\* SEARCH\b/i;
const STATUS = /^([^ ]+) (OK|NO|BAD|BYE|PREAUTH)\b *(?:\[([\w-]*))?/i;

/** A FETCH item's name without what servers echo differently: case, field names and origin. */
export function itemKey(name: string): string {
  const fields = name.indexOf(' ');
  const end = fields < 0 ? name.indexOf(']') : fields;
  return (end < 0 ? name : name.slice(0, end)).toUpperCase();
}

function isUid(number: number): boolean {
  return number > 0 && number <= LAST_POSSIBLE_UID && Number.isInteger(number);
}

function parseFetch(data: string, literals: Uint8Array[]): Response {
  const list = data.length > IMAP_LIMITS.fetchLineBytes ? null : parseValues(data, literals)?.[0];
  if (!Array.isArray(list)) return OTHER;
  const items = new Map<string, Value>();
  for (let index = 0; index < list.length; index += 2) {
    const name = list[index];
    const value = list[index + 1];
    if (typeof name !== 'string' || value === undefined) return OTHER;
    items.set(itemKey(name), value);
  }
  const uid = asNumber(items.get('UID'));
  return uid === null ? OTHER : { kind: 'fetch', uid, items };
}

function parseStatus(text: string): Status | null {
  const [, tag, result, code = ''] = STATUS.exec(text) ?? [];
  if (!tag || !result) return null;
  return {
    kind: 'status',
    tag,
    result: result.toUpperCase() as Status['result'],
    code: code.toUpperCase(),
    text: text.slice(tag.length + result.length + 1).trimStart(),
  };
}

/** Throws `badResponse` for a line that is not IMAP: nothing after it could be trusted. */
export function parseResponse({ text, literals }: Frame): Response {
  const numbered = NUMBERED.exec(text);
  if (numbered) {
    return numbered[2]!.toUpperCase() === 'FETCH'
      ? parseFetch(text.slice(numbered[0].length), literals)
      : { kind: 'exists', count: Number(numbered[1]) };
  }
  if (SEARCH.test(text)) {
    return { kind: 'search', uids: text.split(' ').map(Number).filter(isUid) };
  }
  if (text[0] === '+') return { kind: 'continuation' };
  const status = parseStatus(text);
  if (status) return status;
  // Passing over an ESEARCH, which is never asked for, would make a full folder look empty.
  if (text === '' || (text.startsWith('* ') && !text.startsWith('* ESEARCH'))) return OTHER;
  throw new ImapError('badResponse');
}

/** The number in a response code such as `[UIDNEXT 12]`. */
export function numberInCode(response: Response, code: string): number | null {
  if (response.kind !== 'status' || response.code !== code) return null;
  return asNumber(/^\[\S+ (\d+)\]/.exec(response.text)?.[1]);
}
