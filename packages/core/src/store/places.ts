import { folderRole, type FolderRole } from '../folder-roles';
import type { MessagePlace } from '../model';
import type { SqlValue } from '../ports';
import { insertRows } from './insert-rows';
import type { Sql } from './store';

/** For a parameter that is a JSON array. */
export const LISTED = '(SELECT value FROM json_each(?))';

/** A mail that is being stored has no detail yet, and is linked after its places are added. */
const IS_LINKED = 'EXISTS (SELECT 1 FROM mail_detail WHERE mail_detail.serial = mail.serial)';

/** Only the roles that bear on a mail's standing, so that an upgrade passes over the inbox. */
function placeRole(folder: string): FolderRole | null {
  const role = folderRole(folder);
  return role === 'sent' || role === 'junk' || role === 'trash' ? role : null;
}

/**
 * Sets `is_own` and `is_discarded` anew on the mail that meets `condition`. Its story depends on
 * who wrote it, so a mail that changes hands is linked again.
 */
async function updateStanding(sql: Sql, condition: string, params: SqlValue[]): Promise<void> {
  const places = 'SELECT 1 FROM place WHERE place.serial = mail.serial';
  const isOwn = `(sender_address IN (SELECT lower(email) FROM mailbox WHERE email != '')
    OR EXISTS (${places} AND role = 'sent'))`;
  const isDiscarded = `(NOT EXISTS (${places} AND coalesce(role, '') NOT IN ('junk', 'trash')))`;
  await sql.query(
    `UPDATE mail SET is_own = ${isOwn}, is_discarded = ${isDiscarded},
       stories_version = iif(is_own = ${isOwn} OR NOT ${IS_LINKED}, stories_version, 0)
     WHERE ${condition} AND serial NOT IN leaving
       AND (is_own != ${isOwn} OR is_discarded != ${isDiscarded})`,
    params,
  );
}

export interface NewPlace {
  place: MessagePlace;
  serial: number;
  position: number;
}

export async function addPlaces(sql: Sql, places: readonly NewPlace[]): Promise<void> {
  await insertRows(
    sql,
    'place (mailbox_id, folder, uid, serial, position, role)',
    places.map(({ place: { mailboxId, folder, uid }, serial, position }) => {
      return [mailboxId, folder, uid, serial, position, placeRole(folder)];
    }),
  );
  await updateStanding(sql, `serial IN ${LISTED}`, [JSON.stringify(places.map((it) => it.serial))]);
}

/** Call it when these become, or cease to be, a mailbox's address. */
export function reviewAddresses(sql: Sql, addresses: readonly string[]): Promise<void> {
  const wanted = addresses.filter(Boolean).map((address) => address.toLowerCase());
  return updateStanding(sql, `sender_address IN ${LISTED}`, [JSON.stringify(wanted)]);
}

/** For places that were copied from schema 3, which knew no roles and no own mail. */
export async function reviewAllPlaces(sql: Sql): Promise<void> {
  const folders = await sql.query<{ mailbox_id: string; name: string }>('SELECT * FROM folder');
  for (const { mailbox_id: mailboxId, name } of folders.filter((it) => placeRole(it.name))) {
    const here = 'mailbox_id = ? AND folder = ?';
    await sql.query(`UPDATE place SET role = ? WHERE ${here}`, [placeRole(name), mailboxId, name]);
    await updateStanding(sql, `serial IN (SELECT serial FROM place WHERE ${here})`, [
      mailboxId,
      name,
    ]);
  }
  await updateStanding(sql, 'sender_address IN (SELECT lower(email) FROM mailbox)', []);
}

/**
 * Removes a mailbox's or a folder's places. Mail that has no other is out of search at once; its
 * rows go in small steps (see `Upkeep`), so that this needs little time and little room.
 */
export async function deleteMessages(
  sql: Sql,
  { mailboxId, folder }: { mailboxId: string; folder?: string },
): Promise<void> {
  const params = folder === undefined ? [mailboxId] : [mailboxId, folder];
  const here = `mailbox_id = ?${folder === undefined ? '' : ' AND folder = ?'}`;
  const [found] = await sql.query<{ serials: string }>(
    `SELECT json_group_array(serial) AS serials FROM place WHERE ${here}`,
    params,
  );
  if (!found || found.serials === '[]') return;
  await sql.query(`DELETE FROM place WHERE ${here}`, params);
  await sql.query(
    `INSERT OR IGNORE INTO leaving SELECT value FROM json_each(?)
     WHERE NOT EXISTS (SELECT 1 FROM place WHERE serial = value) ORDER BY value`,
    [found.serials],
  );
  await sql.exec(`UPDATE upkeep SET mail_total = mail_total - changes(),
    traces_left = traces_left + changes() + 1, old_terms_hold_traces = has_old_terms`);
  await sql.query(
    `UPDATE mail_count SET total = (SELECT count(DISTINCT serial) FROM place WHERE mailbox_id = ?)
     WHERE mailbox_id = ?`,
    [mailboxId, mailboxId],
  );
  await updateStanding(
    sql,
    'serial IN (SELECT value FROM json_each(?) WHERE value NOT IN leaving)',
    [found.serials],
  );
}

/** Distinct mails by mailbox. One that is in two mailboxes counts in each. */
export async function countMessages(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql.query<{ mailbox_id: string; total: number }>('SELECT * FROM mail_count');
  return new Map(rows.map((row) => [row.mailbox_id, row.total]));
}

export async function lastUid(sql: Sql, mailboxId: string, folder: string): Promise<number> {
  const [row] = await sql.query<{ uid: number | null }>(
    'SELECT max(uid) AS uid FROM place WHERE mailbox_id = ? AND folder = ?',
    [mailboxId, folder],
  );
  return row?.uid ?? 0;
}
