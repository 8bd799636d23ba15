import type { Sql } from './store';

/** After this many broken connections a message may be their cause, so it is fetched alone. */
export const SUSPECT_BREAKS = 2;

const IN_LINE = `NOT refused AND breaks < ${SUSPECT_BREAKS}`;
const THESE = 'folder_id = ? AND uid IN (SELECT value FROM json_each(?))';

/** What was known of a message when its UID was found. */
export interface Sighting {
  /** In milliseconds. Mail received from then on counts as new; with null, none does. */
  newFrom: number | null;
  /** A time at which it had not been delivered yet. */
  deliveredAfter: string | null;
}

/** A message that failed before, and now waits until the rest of its folder is in. */
export interface SetAside {
  uid: number;
  breaks: number;
  /** 1 once the fault has proved to be the message's own. */
  isSkipped: number;
  isUpgrade: number;
}

function onUids(statement: string) {
  return async (sql: Sql, folderId: number, uids: readonly number[]): Promise<void> => {
    if (uids.length > 0) await sql.query(statement, [folderId, JSON.stringify(uids)]);
  };
}

export const removePending = onUids(`DELETE FROM pending_uid WHERE ${THESE}`);
export const markRefused = onUids(
  `UPDATE pending_uid SET refused = 1, is_skipped = 1 WHERE ${THESE}`,
);
export const markWaiting = onUids(`UPDATE pending_uid SET is_skipped = 0 WHERE ${THESE}`);
export const markSuspect = onUids(
  `UPDATE pending_uid SET breaks = max(breaks + 1, ${SUSPECT_BREAKS}) WHERE ${THESE}`,
);
export const countBreak = onUids(`UPDATE pending_uid SET breaks = breaks + 1 WHERE ${THESE}`);
export const markNotUpgrade = onUids(`UPDATE pending_uid SET is_upgrade = 0 WHERE ${THESE}`);

/** Of `uids`, queues those that have no place, and as upgrades those whose mail is still to complete. */
export async function addPending(
  sql: Sql,
  folderId: number,
  uids: readonly number[],
  { newFrom, deliveredAfter }: Sighting,
): Promise<void> {
  await sql.query(
    `INSERT INTO pending_uid (folder_id, uid, is_upgrade, new_from, delivered_after)
     SELECT folder.id, value, place.serial IS NOT NULL, ?, ?
     FROM folder CROSS JOIN json_each(?)
       LEFT JOIN place ON (place.mailbox_id, place.folder, place.uid) = (folder.mailbox_id, name, value)
     WHERE folder.id = ? AND (place.serial IS NULL OR to_complete)
     ON CONFLICT DO UPDATE SET is_upgrade = excluded.is_upgrade`,
    [newFrom, deliveredAfter, JSON.stringify(uids), folderId],
  );
}

/** A mail with several places is completed through one of them. */
export async function removeCompleted(sql: Sql, folderId: number): Promise<void> {
  await sql.query(
    `DELETE FROM pending_uid WHERE folder_id = ? AND is_upgrade AND EXISTS (
       SELECT 1 FROM folder CROSS JOIN place
         ON (place.mailbox_id, place.folder, place.uid) = (folder.mailbox_id, name, pending_uid.uid)
       WHERE folder.id = folder_id AND NOT to_complete)`,
    [folderId],
  );
}

export async function readSightings(
  sql: Sql,
  folderId: number,
  uids: readonly number[],
): Promise<Map<number, Sighting>> {
  const rows = await sql.query<Sighting & { uid: number }>(
    `SELECT uid, new_from AS newFrom, delivered_after AS deliveredAfter FROM pending_uid
     WHERE ${THESE} AND new_from IS NOT NULL`,
    [folderId, JSON.stringify(uids)],
  );
  return new Map(rows.map((row) => [row.uid, row]));
}

export async function countInLine(
  sql: Sql,
  folderId: number,
): Promise<{ imports: number; upgrades: number }> {
  const [counts] = await sql.query<{ imports: number; upgrades: number }>(
    `SELECT total(NOT is_upgrade) AS imports, total(is_upgrade) AS upgrades
     FROM pending_uid WHERE folder_id = ? AND ${IN_LINE}`,
    [folderId],
  );
  return counts!;
}

/** Highest UID first. */
export async function nextInLine(
  sql: Sql,
  folderId: number,
  isUpgrade: boolean,
  limit: number,
): Promise<number[]> {
  const rows = await sql.query<{ uid: number }>(
    `SELECT uid FROM pending_uid WHERE folder_id = ? AND is_upgrade = ? AND ${IN_LINE}
     ORDER BY uid DESC LIMIT ?`,
    [folderId, Number(isUpgrade), limit],
  );
  return rows.map((row) => row.uid);
}

/** Those most likely to break the connection come last. */
export function listSetAside(sql: Sql, folderId: number): Promise<SetAside[]> {
  return sql.query<SetAside>(
    `SELECT uid, breaks, is_skipped AS isSkipped, is_upgrade AS isUpgrade FROM pending_uid
     WHERE folder_id = ? AND NOT (${IN_LINE}) ORDER BY breaks, uid DESC`,
    [folderId],
  );
}

/** A twin is only worked on while its folder's older mail is wanted. */
const ACTIVE_FOLDERS = `SELECT folder.* FROM folder LEFT JOIN folder AS own ON own.id = folder.twin_of
  WHERE own.id IS NULL OR own.older_mail = 'wanted'`;

/** Messages that are known of and not stored, less those that a server would not give. */
export async function countWaiting(sql: Sql, mailboxId?: string): Promise<number> {
  const [row] = await sql.query<{ total: number }>(
    `SELECT count(*) AS total FROM (${ACTIVE_FOLDERS}) AS folder
       CROSS JOIN pending_uid ON folder_id = folder.id
     WHERE mailbox_id = coalesce(?, mailbox_id) AND NOT is_skipped AND NOT is_upgrade`,
    [mailboxId ?? null],
  );
  return row?.total ?? 0;
}

/**
 * The mailboxes that the owner has not stopped. One that was saved just before a kill, and so was
 * never listed, is unfinished too.
 */
export function listUnstopped(sql: Sql): Promise<{ id: string; isUnfinished: number }[]> {
  return sql.query(
    `SELECT id, EXISTS (
       SELECT 1 FROM (${ACTIVE_FOLDERS}) AS folder WHERE mailbox_id = mailbox.id AND (
         (uid_validity IS NULL AND problems = '[]') OR
         EXISTS (SELECT 1 FROM pending_uid WHERE folder_id = folder.id AND NOT is_skipped))
     ) AS isUnfinished FROM mailbox WHERE NOT is_stopped`,
  );
}
