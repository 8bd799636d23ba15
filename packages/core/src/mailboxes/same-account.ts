import { ImapError, type ImapSource } from '../imap/imap-source';
import { listFolders, listHeld } from '../store/folders';
import type { Sql } from '../store/store';
import { HEADER_ONLY, isSameMail } from '../sync/reused-uids';
import { tryFolder } from './find-folders';

/** Of each folder, the newest that both the phone and the server have. */
const COMPARED_MESSAGES = 20;

/**
 * Whether `source` shows the account that the mailbox was imported from: some stored messages are
 * there under their UIDVALIDITY, UID and Message-ID, and none of those compared differs. Equal
 * UIDVALIDITY alone proves nothing, as some providers give every inbox the same.
 */
export async function isSameAccount(
  sql: Sql,
  source: ImapSource,
  mailboxId: string,
): Promise<boolean> {
  const verdicts: (boolean | null)[] = [];
  for (const folder of await listFolders(sql, mailboxId)) {
    if (folder.lastUid === 0) continue;
    const state = await tryFolder(source, folder.name);
    if (state instanceof ImapError && state.code !== 'folderMissing') throw state;
    if (state instanceof ImapError || state.uidValidity !== folder.uidValidity) continue;
    const uids = await source.listUids(folder.name, 0);
    const held = await listHeld(sql, folder, uids, COMPARED_MESSAGES);
    const headers = await source.fetch(held.map(({ uid }) => ({ uid, sections: HEADER_ONLY })));
    verdicts.push(...held.map((mail) => isSameMail(mail, headers.get(mail.uid)?.[0])));
  }
  return verdicts.includes(true) && !verdicts.includes(false);
}
