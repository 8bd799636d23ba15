import { loginNames } from '../imap/providers';
import { addFolders, deleteFolder } from '../store/folders';
import { releaseKey } from '../store/keychain-keys';
import { emptyMailbox, listRealMailboxes, saveAccount } from '../store/mailboxes';
import type { Sql } from '../store/store';
import { editEffects, type EditEffects } from './edit-effects';
import { MailboxError, type MailboxSettings, type StoredMailbox } from './mailbox-types';

/** Two addresses can be aliases of one login, whose mail would then be imported twice. */
function isSameAccount(mailbox: StoredMailbox, settings: MailboxSettings): boolean {
  const isSameServer = mailbox.host === settings.host && mailbox.port === settings.port;
  return (
    mailbox.email === settings.email ||
    (isSameServer && loginNames(settings).includes(mailbox.loginName))
  );
}

export async function refuseRepeat(
  sql: Sql,
  settings: MailboxSettings,
  ownId?: string,
): Promise<void> {
  const others = (await listRealMailboxes(sql)).filter((mailbox) => mailbox.id !== ownId);
  if (others.some((it) => isSameAccount(it, settings))) throw new MailboxError('alreadyAdded');
}

/** Refuses an edit that would send the stored password somewhere new. */
export async function checkEdit(
  sql: Sql,
  id: string,
  settings: MailboxSettings,
): Promise<EditEffects & { mailbox: StoredMailbox }> {
  const mailbox = (await listRealMailboxes(sql)).find((it) => it.id === id);
  if (!mailbox) throw new MailboxError('mailboxGone');
  const effects = editEffects(mailbox, settings);
  if (effects.needsPassword && settings.password === '') {
    throw new MailboxError('passwordNeededAgain');
  }
  return { ...effects, mailbox };
}

export interface MailboxDraft extends MailboxSettings {
  id: string;
  loginName: string;
}

/** For a transaction. It checks again, since another save may have come during the login. */
export async function writeMailbox(
  sql: Sql,
  draft: MailboxDraft,
  credentialRef: string,
): Promise<void> {
  await refuseRepeat(sql, draft, draft.id);
  await saveAccount(sql, { ...draft, credentialRef });
  await addFolders(sql, draft.id, draft.folders);
}

/** For a transaction. Without `newKey` the password stays. Returns whether it removed mail. */
export async function writeEdit(sql: Sql, draft: MailboxDraft, newKey?: string): Promise<boolean> {
  const { mailbox, replacesAccount, removedFolders } = await checkEdit(sql, draft.id, draft);
  if (replacesAccount) await emptyMailbox(sql, draft.id);
  else for (const name of removedFolders) await deleteFolder(sql, draft.id, name);
  if (newKey) await releaseKey(sql, mailbox.credentialRef);
  await writeMailbox(sql, draft, newKey ?? mailbox.credentialRef);
  return replacesAccount || removedFolders.length > 0;
}
