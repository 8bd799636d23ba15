import type { Sql } from './store';

/** After this many broken connections a message may be their cause, so it is fetched alone. */
export const SUSPECT_BREAKS = 2;

const IN_LINE = `NOT refused AND breaks < ${SUSPECT_BREAKS}`;
const THESE = 'folder_id = ? AND uid IN (SELECT value FROM json_each(?))';

/** A message that failed before, and now waits until the rest of its folder is in. */
export interface SetAside {
  uid: number;
  breaks: number;
}

function onUids(statement: string) {
  return async (sql: Sql, folderId: number, uids: readonly number[]): Promise<void> => {
    if (uids.length > 0) await sql.query(statement, [folderId, JSON.stringify(uids)]);
  };
}

export const addPending = onUids(
  'INSERT OR IGNORE INTO pending_uid (folder_id, uid) SELECT ?, value FROM json_each(?)',
);
export const removePending = onUids(`DELETE FROM pending_uid WHERE ${THESE}`);
export const markRefused = onUids(`UPDATE pending_uid SET refused = 1 WHERE ${THESE}`);
export const markSuspect = onUids(
  `UPDATE pending_uid SET breaks = max(breaks + 1, ${SUSPECT_BREAKS}) WHERE ${THESE}`,
);
export const countBreak = onUids(`UPDATE pending_uid SET breaks = breaks + 1 WHERE ${THESE}`);

export async function countInLine(sql: Sql, folderId: number): Promise<number> {
  const [row] = await sql.query<{ total: number }>(
    `SELECT count(*) AS total FROM pending_uid WHERE folder_id = ? AND ${IN_LINE}`,
    [folderId],
  );
  return row?.total ?? 0;
}

/** Highest UID first. */
export async function nextInLine(sql: Sql, folderId: number, limit: number): Promise<number[]> {
  const rows = await sql.query<{ uid: number }>(
    `SELECT uid FROM pending_uid WHERE folder_id = ? AND ${IN_LINE} ORDER BY uid DESC LIMIT ?`,
    [folderId, limit],
  );
  return rows.map((row) => row.uid);
}

/** Those most likely to break the connection come last. */
export function listSetAside(sql: Sql, folderId: number): Promise<SetAside[]> {
  return sql.query<SetAside>(
    `SELECT uid, breaks FROM pending_uid WHERE folder_id = ? AND NOT (${IN_LINE})
     ORDER BY breaks, uid DESC`,
    [folderId],
  );
}

/** Also true of a mailbox that was saved just before a kill, and so was never listed. */
export async function hasUntriedMail(sql: Sql): Promise<boolean> {
  const rows = await sql.query(
    `SELECT 1 FROM folder JOIN mailbox ON mailbox.id = mailbox_id
     WHERE NOT is_stopped AND (
       (uid_validity IS NULL AND problems = '[]') OR EXISTS (
         SELECT 1 FROM pending_uid
         WHERE folder_id = folder.id AND NOT refused AND breaks <= ${SUSPECT_BREAKS}))
     LIMIT 1`,
  );
  return rows.length > 0;
}
