import { loginNames } from '../imap/providers';
import type { MailboxSettings, StoredMailbox } from './mailbox-types';

export interface EditEffects {
  /** The stored password only ever goes where it went before. */
  needsPassword: boolean;
  /** Another account: all of the mailbox's mail is removed, and the import starts afresh. */
  replacesAccount: boolean;
  /** Their mail is removed. */
  removedFolders: string[];
  addedFolders: string[];
}

/** What saving `settings` over `mailbox` would do, for the form to ask about and `edit` to obey. */
export function editEffects(mailbox: StoredMailbox, settings: MailboxSettings): EditEffects {
  const otherLogin =
    settings.host !== mailbox.host || !loginNames(settings).includes(mailbox.loginName);
  return {
    needsPassword: otherLogin || settings.port !== mailbox.port || settings.tls !== mailbox.tls,
    replacesAccount: otherLogin || settings.email !== mailbox.email,
    removedFolders: mailbox.folders.filter((name) => !settings.folders.includes(name)),
    addedFolders: settings.folders.filter((name) => !mailbox.folders.includes(name)),
  };
}
