/** The name in `Name <address>`, or the address when there is no name. */
export function senderName(from: string): string {
  const addressAt = from.endsWith('>') ? from.lastIndexOf('<') : -1;
  if (addressAt < 0) return from.trim();
  return from.slice(0, addressAt).trim() || from.slice(addressAt + 1, -1);
}
