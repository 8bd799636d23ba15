import { INBOX } from '../folder-roles';
import { withoutInvisible } from '../text/characters';

/** Spaces of any width go, and the invisible marks that come along when text is pasted. */
function withoutBlanks(text: string): string {
  return withoutInvisible(text.normalize('NFKC')).replace(/\s/g, '');
}

/** A Japanese keyboard types 。 for a dot and ー for a hyphen. */
function toPlainName(text: string): string {
  return withoutBlanks(text)
    .toLowerCase()
    .replace(/。/g, '.')
    .replace(/[ー‐–−]/g, '-');
}

/** Also takes `mailto:` links and `Name <address>`. */
export function cleanAddress(typed: string): string {
  const text = toPlainName(typed);
  return (/<([^<>]*)>/.exec(text)?.[1] ?? text).replace(/^mailto:|[.,;]$/g, '');
}

/** Takes a pasted `imaps://host:993/` apart. The scheme is dropped: it never turns TLS off. */
export function cleanHost(typed: string): { host: string; port: string | null } {
  const [authority = ''] = toPlainName(typed)
    .replace(/^[a-z]+:\/\//, '')
    .split('/');
  const withPort = /^(\[.*\]|[^:]*):(\d+)$/.exec(authority);
  const host = (withPort?.[1] ?? authority).replace(/^\[(.*)\]$/, '$1').replace(/\.$/, '');
  return { host, port: withPort?.[2] ?? null };
}

export function cleanPort(typed: string): string {
  return withoutBlanks(typed);
}

/** Capitals stay, since a server may tell them apart. */
export function cleanUserName(typed: string): string | null {
  return withoutInvisible(typed.normalize('NFKC')).trim() || null;
}

/** A generated password holds no space, though it may be shown in groups or copied with one. */
export function cleanAppPassword(typed: string): string {
  return withoutBlanks(typed);
}

/** Byte for byte, but for a line end that was copied along: no password can hold one. */
export function cleanPassword(typed: string): string {
  return typed.replace(/\r?\n$|\r$/, '');
}

/** Only INBOX is case-insensitive, and full-width letters can be part of any other name. */
export function cleanFolders(typed: readonly string[]): string[] {
  const names = typed.map((name) =>
    name.normalize('NFKC').trim().toUpperCase() === INBOX ? INBOX : name.normalize('NFC').trim(),
  );
  return [...new Set(names)].filter((name) => name !== '');
}
