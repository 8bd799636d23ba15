import { loginNames } from '../imap/providers';
import type { MailboxSettings, StoredMailbox } from './mailbox-types';

export interface EditEffects {
  /** The stored password only ever goes where it went before. */
  needsPassword: boolean;
  /** Another host or login name. Only the server can tell whether that is another account. */
  changesLogin: boolean;
  /** The folders that the server has not shown under these names yet. */
  unopenedFolders: string[];
  removedFolders: string[];
}

/** What saving `settings` over `mailbox` would change. */
export function editEffects(mailbox: StoredMailbox, settings: MailboxSettings): EditEffects {
  const changesLogin =
    settings.host !== mailbox.host || !loginNames(settings).includes(mailbox.loginName);
  const opened = openedFolders(mailbox);
  return {
    needsPassword: changesLogin || settings.port !== mailbox.port || settings.tls !== mailbox.tls,
    changesLogin,
    unopenedFolders: settings.folders.filter((name) => !opened.includes(name)),
    removedFolders: mailbox.folders.filter((name) => !settings.folders.includes(name)),
  };
}

export function openedFolders(mailbox: StoredMailbox): string[] {
  return Object.keys(mailbox.uidValidityByFolder);
}
