import { deleteMessages } from './places';
import type { Sql } from './store';

export interface Folder {
  id: number;
  mailboxId: string;
  name: string;
  /** Null until the folder is first opened. */
  uidValidity: number | null;
  /** Every UID up to this one is stored, pending or gone from the server. */
  lastUid: number;
}

/** In the order added. */
export function listFolders(sql: Sql, mailboxId: string): Promise<Folder[]> {
  return sql.query<Folder>(
    `SELECT id, mailbox_id AS mailboxId, name, uid_validity AS uidValidity, last_uid AS lastUid
     FROM folder WHERE mailbox_id = ? ORDER BY id`,
    [mailboxId],
  );
}

/** Folders that the mailbox already has keep their place. */
export async function addFolders(
  sql: Sql,
  mailboxId: string,
  names: readonly string[],
): Promise<void> {
  await sql.query(
    'INSERT OR IGNORE INTO folder (mailbox_id, name) SELECT ?, value FROM json_each(?)',
    [mailboxId, JSON.stringify(names)],
  );
}

/** With its mail and pending UIDs. */
export async function deleteFolder(sql: Sql, mailboxId: string, name: string): Promise<void> {
  await deleteMessages(sql, { mailboxId, folder: name });
  await sql.query('DELETE FROM folder WHERE mailbox_id = ? AND name = ?', [mailboxId, name]);
}

/** Removes its mail and pending UIDs, which a new UIDVALIDITY has made meaningless. */
export async function clearFolder(sql: Sql, folder: Folder): Promise<void> {
  await deleteMessages(sql, { mailboxId: folder.mailboxId, folder: folder.name });
  await sql.query('DELETE FROM pending_uid WHERE folder_id = ?', [folder.id]);
}

export async function savePosition(sql: Sql, folder: Folder): Promise<void> {
  await sql.query('UPDATE folder SET uid_validity = ?, last_uid = ? WHERE id = ?', [
    folder.uidValidity,
    folder.lastUid,
    folder.id,
  ]);
}
