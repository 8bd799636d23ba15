/** Unique, not secret: it names a mailbox or a keychain item. */
export function randomId(): string {
  return Math.floor(Math.random() * Number.MAX_SAFE_INTEGER).toString(36);
}
