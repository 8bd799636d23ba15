import type { ServerAddress } from '../ports';

/** A server that shows only a folder's newest messages, and where its provider keeps the rest. */
export interface FolderCap {
  limit: number;
  exportServer: ServerAddress;
}

/** By host and not by address, so that a password only goes on to the provider that has it. */
const EXPORT_HOSTS = new Map([
  ['imap.mail.yahoo.com', 'export.imap.mail.yahoo.com'],
  ['imap.aol.com', 'export.imap.aol.com'],
]);

export function folderCapOf(host: string): FolderCap | null {
  const exportHost = EXPORT_HOSTS.get(host);
  if (!exportHost) return null;
  return { limit: 10_000, exportServer: { host: exportHost, port: 993, tls: true } };
}
