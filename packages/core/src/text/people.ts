import type { Person } from '../model';

/** `Name <address>`, or whichever of the two there is. */
export function formatPerson({ name, address }: Person): string {
  return name && address ? `${name} <${address}>` : address || name;
}

/** Reads what `formatPerson` writes. */
export function personOf(text: string): Person {
  const open = text.endsWith('>') ? text.lastIndexOf('<') : -1;
  if (open >= 0) return { name: text.slice(0, open).trim(), address: text.slice(open + 1, -1) };
  return /^\S+@\S+$/.test(text) ? { name: '', address: text } : { name: text, address: '' };
}

export function nameOf({ name, address }: Person): string {
  return name || address;
}
