import { INBOX } from '../folder-roles';
import { isGmail } from '../imap/providers';
import { narrowFolderOffer, openFolderOffer } from '../store/folder-offers';
import { addFolders, deleteFolder } from '../store/folders';
import { releaseKey } from '../store/keychain-keys';
import { emptyMailbox, listRealMailboxes, saveAccount } from '../store/mailboxes';
import type { Sql } from '../store/store';
import { editEffects, type EditEffects } from './edit-effects';
import { EXTRA_FOLDERS, hasExtra } from './extra-folders';
import { MailboxError, type MailboxSettings, type StoredMailbox } from './mailbox-types';

/** Two addresses can be aliases of one login, whose mail would then be downloaded twice. */
export async function refuseRepeat(
  sql: Sql,
  settings: MailboxSettings,
  ownId?: string,
): Promise<void> {
  const others = (await listRealMailboxes(sql)).filter((mailbox) => mailbox.id !== ownId);
  if (others.some(({ email }) => email === settings.email)) throw new MailboxError('alreadyAdded');
  const alias = others.find(
    (other) => other.port === settings.port && !editEffects(other, settings).changesLogin,
  );
  if (alias) throw new MailboxError('loginAlreadyAdded', null, [alias.email]);
}

export async function readMailbox(sql: Sql, id: string): Promise<StoredMailbox> {
  const mailbox = (await listRealMailboxes(sql)).find((it) => it.id === id);
  if (!mailbox) throw new MailboxError('mailboxGone');
  return mailbox;
}

/** Refuses an edit that would send the stored password somewhere new. */
export async function checkEdit(
  sql: Sql,
  id: string,
  settings: MailboxSettings,
): Promise<EditEffects & { mailbox: StoredMailbox }> {
  const mailbox = await readMailbox(sql, id);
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

/** It checks again, since another save may have come during the login. */
async function writeMailbox(sql: Sql, draft: MailboxDraft, credentialRef: string): Promise<void> {
  await refuseRepeat(sql, draft, draft.id);
  await saveAccount(sql, { ...draft, credentialRef });
  await addFolders(sql, draft.id, draft.folders);
}

/** For a transaction. */
export async function writeNew(sql: Sql, draft: MailboxDraft, key: string): Promise<void> {
  await writeMailbox(sql, draft, key);
  const isInboxOnly = draft.folders.every((name) => name === INBOX);
  if (isInboxOnly) await openFolderOffer(sql, draft.id, EXTRA_FOLDERS);
}

/** For a transaction. Without `newKey` the password stays. Returns whether it removed mail. */
export async function writeEdit(
  sql: Sql,
  draft: MailboxDraft & { replacesAccount: boolean },
  newKey?: string,
): Promise<boolean> {
  const { id, folders, replacesAccount } = draft;
  const { mailbox, removedFolders } = await checkEdit(sql, id, draft);
  if (replacesAccount) await emptyMailbox(sql, id);
  else for (const name of removedFolders) await deleteFolder(sql, id, name);
  if (newKey) await releaseKey(sql, mailbox.credentialRef);
  await writeMailbox(sql, draft, newKey ?? mailbox.credentialRef);
  const choice = { folders, isGmail: isGmail(draft) };
  await narrowFolderOffer(
    sql,
    id,
    EXTRA_FOLDERS.filter((extra) => hasExtra(choice, extra)),
  );
  return replacesAccount || removedFolders.length > 0;
}
