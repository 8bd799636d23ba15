import { deleteMessages } from './places';
import type { Sql } from './store';

/** What became of the offer to get the mail that a provider's cap hides. */
export type OlderMail = 'offered' | 'declined' | 'wanted' | 'fetched';

export interface Folder {
  id: number;
  mailboxId: string;
  /** As its places have it. A twin's is `<export host>/<nameOnServer>`. */
  name: string;
  nameOnServer: string;
  /** Null until the folder is first opened. */
  uidValidity: number | null;
  /** Every UID up to this one is stored, pending or gone from the server. */
  lastUid: number;
  /** How many messages the server had up to `lastUid`. Null until its UIDs have added up to that. */
  serverCount: number | null;
}

const FOLDERS = `SELECT folder.id, folder.mailbox_id AS mailboxId, folder.name,
    coalesce(own.name, folder.name) AS nameOnServer, folder.uid_validity AS uidValidity,
    folder.last_uid AS lastUid, folder.server_count AS serverCount
  FROM folder LEFT JOIN folder AS own ON own.id = folder.twin_of WHERE folder.mailbox_id = ?`;

/** In the order added, without their twins. */
export function listFolders(sql: Sql, mailboxId: string): Promise<Folder[]> {
  return sql.query(`${FOLDERS} AND own.id IS NULL ORDER BY folder.id`, [mailboxId]);
}

/** The export host's twins of the folders whose older mail is wanted. */
export function listWantedTwins(sql: Sql, mailboxId: string): Promise<Folder[]> {
  return sql.query(`${FOLDERS} AND own.older_mail = 'wanted' ORDER BY folder.id`, [mailboxId]);
}

/** The names of those that hold mail, in the order added. */
export async function listFilledFolders(sql: Sql, mailboxId: string): Promise<string[]> {
  const rows = await sql.query<Folder>(
    `${FOLDERS} AND EXISTS (
       SELECT 1 FROM place WHERE (place.mailbox_id, place.folder) = (folder.mailbox_id, folder.name))
     ORDER BY folder.id`,
    [mailboxId],
  );
  return [...new Set(rows.map((row) => row.nameOnServer))];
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

/** With its twin, mail and pending UIDs. */
export async function deleteFolder(sql: Sql, mailboxId: string, name: string): Promise<void> {
  const twins = await sql.query<Folder>(`${FOLDERS} AND own.name = ?`, [mailboxId, name]);
  for (const folder of [...twins.map((twin) => twin.name), name]) {
    await deleteMessages(sql, { mailboxId, folder });
  }
  await sql.query('DELETE FROM folder WHERE mailbox_id = ? AND name = ?', [mailboxId, name]);
}

/** Removes its mail and pending UIDs, which a new UIDVALIDITY has made meaningless. */
export async function clearFolder(sql: Sql, folder: Folder): Promise<void> {
  await deleteMessages(sql, { mailboxId: folder.mailboxId, folder: folder.name });
  await sql.query('DELETE FROM pending_uid WHERE folder_id = ?', [folder.id]);
}

export async function savePosition(sql: Sql, folder: Folder): Promise<void> {
  await sql.query(
    'UPDATE folder SET uid_validity = ?, last_uid = ?, server_count = ? WHERE id = ?',
    [folder.uidValidity, folder.lastUid, folder.serverCount, folder.id],
  );
}

/** When the newest mail of a mailbox was received, in milliseconds; null if it has none. */
export async function newestReceivedAt(sql: Sql, mailboxId: string): Promise<number | null> {
  const [row] = await sql.query<{ time: number }>(
    `SELECT received_at AS time FROM mail
     WHERE EXISTS (SELECT 1 FROM place WHERE serial = mail.serial AND +mailbox_id = ?)
     ORDER BY received_at DESC LIMIT 1`,
    [mailboxId],
  );
  return row?.time ?? null;
}

/** UIDs have 32 bits, so no server gives out one from here on. */
const RETIRED = 2 ** 32;

export interface HeldUid {
  uid: number;
  serial: number;
  messageIdHeader: string | null;
}

/** The places among `uids`, highest first. */
export function listHeld(
  sql: Sql,
  folder: Folder,
  uids: readonly number[],
  limit = uids.length,
): Promise<HeldUid[]> {
  return sql.query(
    `SELECT uid, serial, message_id_header AS messageIdHeader FROM place JOIN mail USING (serial)
     WHERE mailbox_id = ? AND folder = ? AND uid IN (SELECT value FROM json_each(?))
     ORDER BY uid DESC LIMIT ?`,
    [folder.mailboxId, folder.name, JSON.stringify(uids), limit],
  );
}

export async function listHighestHeld(sql: Sql, folder: Folder, limit: number): Promise<number[]> {
  const rows = await sql.query<{ uid: number }>(
    `SELECT uid FROM place WHERE mailbox_id = ? AND folder = ? AND uid < ${RETIRED}
     ORDER BY uid DESC LIMIT ?`,
    [folder.mailboxId, folder.name, limit],
  );
  return rows.map((row) => row.uid);
}

/** Frees these UIDs for other mail. The mail that had them stays, under numbers of its own. */
export async function retireUids(
  sql: Sql,
  folder: Folder,
  first: number,
  last = RETIRED - 1,
): Promise<void> {
  const here = [folder.mailboxId, folder.name];
  const [row] = await sql.query<{ shift: number }>(
    `SELECT max(coalesce(max(uid), 0) + 1, ${RETIRED}) AS shift FROM place
     WHERE mailbox_id = ? AND folder = ?`,
    here,
  );
  await sql.query(
    'UPDATE place SET uid = uid + ? WHERE mailbox_id = ? AND folder = ? AND uid BETWEEN ? AND ?',
    [row!.shift - first, ...here, first, last],
  );
}

/** Makes the offer, unless one was made before and `isNews` is not set. */
export async function offerOlderMail(sql: Sql, folderId: number, isNews: boolean): Promise<void> {
  await sql.query(
    `UPDATE folder SET older_mail = 'offered'
     WHERE id = ? AND (older_mail IS NULL OR (? AND older_mail != 'wanted'))`,
    [folderId, Number(isNews)],
  );
}

/** Once the server shows the whole folder. */
export async function withdrawOlderMail(sql: Sql, folderId: number): Promise<void> {
  await sql.query(`UPDATE folder SET older_mail = NULL WHERE id = ? AND older_mail != 'wanted'`, [
    folderId,
  ]);
}

const IS_OPEN_OFFER = `older_mail IN ('offered', 'declined')`;

export function listOlderMailOffers(
  sql: Sql,
): Promise<{ mailboxId: string; name: string; olderMail: OlderMail }[]> {
  return sql.query(
    `SELECT mailbox_id AS mailboxId, name, older_mail AS olderMail FROM folder
     WHERE ${IS_OPEN_OFFER} ORDER BY id`,
  );
}

/** For a transaction. With `exportHost` the offer is taken; with null, declined. */
export async function answerOlderMail(
  sql: Sql,
  mailboxId: string,
  exportHost: string | null,
): Promise<void> {
  const offered = `mailbox_id = ? AND ${IS_OPEN_OFFER}`;
  if (exportHost) {
    await sql.query(
      `INSERT OR IGNORE INTO folder (mailbox_id, name, twin_of)
       SELECT mailbox_id, ? || '/' || name, id FROM folder WHERE ${offered}`,
      [exportHost, mailboxId],
    );
  }
  await sql.query(`UPDATE folder SET older_mail = ? WHERE ${offered}`, [
    exportHost ? 'wanted' : 'declined',
    mailboxId,
  ]);
}

/** Ends the work on a twin. */
export async function settleOlderMail(sql: Sql, twin: Folder, to: OlderMail): Promise<void> {
  await sql.query(
    'UPDATE folder SET older_mail = ? WHERE id = (SELECT twin_of FROM folder WHERE id = ?)',
    [to, twin.id],
  );
}
