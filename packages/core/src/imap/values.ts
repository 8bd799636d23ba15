import { latin1fromString, latin1toString } from '@exodus/bytes/single-byte.js';

/** NIL, an atom or quoted string (one character per byte), a literal, or a list. */
export type Value = null | string | Uint8Array | Value[];

// One native scan finds every token. Closing marks are optional, so that no search for one can
// fail and start again, which would take quadratic time.
const TOKEN = /[()]|"[^"\\]*(?:\\.[^"\\]*)*"?|BODY\[[^\]]*\]?(?:<\d*>)?|\n?[^ ()"\n]+/gi;

function unquote(token: string): string {
  const text = token.slice(1, -1);
  return text.includes('\\') ? text.replace(/\\(["\\])/g, '$1') : text;
}

/** Reads a frame's data (RFC 3501, 4) without recursion. Null if its brackets do not match. */
export function parseValues(text: string, literals: readonly Uint8Array[]): Value[] | null {
  const tokens = text.match(TOKEN) ?? [];
  const enclosing: Value[][] = [];
  let list: Value[] = [];

  // Indexed, because an iterator is slow without a JIT and this runs for every message.
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index]!;
    switch (token[0]) {
      case '"':
        list.push(unquote(token));
        break;
      case '(':
        enclosing.push(list);
        list = [];
        break;
      case ')': {
        const parent = enclosing.pop();
        if (!parent) return null;
        parent.push(list);
        list = parent;
        break;
      }
      case '\n':
        list.push(literals[Number(token)] ?? null);
        break;
      case 'N':
      case 'n':
        list.push(token === 'NIL' || token.toUpperCase() === 'NIL' ? null : token);
        break;
      default:
        list.push(token);
    }
  }
  return enclosing.length === 0 ? list : null;
}

/** Any string may come as a literal. */
export function asText(value: Value | undefined): string | null {
  if (typeof value === 'string') return value;
  return value instanceof Uint8Array ? latin1toString(value) : null;
}

/** Short content may come as a quoted string. */
export function asBytes(value: Value | undefined): Uint8Array | null {
  if (value instanceof Uint8Array) return value;
  return typeof value === 'string' ? latin1fromString(value) : null;
}

export function asNumber(value: Value | undefined): number | null {
  const number = typeof value === 'string' && value !== '' ? Number(value) : NaN;
  return Number.isSafeInteger(number) && number >= 0 ? number : null;
}
