import type { MessagePlace } from '../model';
import type { Sql } from './store';

/**
 * Marks mails as new, and returns how many. The owner's own are only news in the inbox. Marks from before
 * `firstSerial` go, unless their mail is newer than all of these.
 */
export async function markNew(
  sql: Sql,
  serials: readonly number[],
  { isInbox, firstSerial }: { isInbox: boolean; firstSerial: number },
): Promise<number> {
  if (serials.length === 0) return 0;
  const marked = await sql.query(
    `INSERT INTO new_mark SELECT serial FROM mail
     WHERE serial IN (SELECT value FROM json_each(?)) AND (? OR NOT is_own) RETURNING serial`,
    [JSON.stringify(serials), Number(isInbox)],
  );
  if (marked.length === 0) return 0;
  await sql.query(
    `DELETE FROM new_mark WHERE serial < ? AND
       (SELECT received_at FROM mail WHERE serial = new_mark.serial) <=
       (SELECT max(received_at) FROM mail WHERE serial IN (SELECT value FROM json_each(?)))`,
    [firstSerial, JSON.stringify(serials)],
  );
  return marked.length;
}

export async function listNewMarks(sql: Sql): Promise<number[]> {
  const rows = await sql.query<{ serial: number }>('SELECT serial FROM new_mark');
  return rows.map((row) => row.serial);
}

export async function clearNewMark(sql: Sql, place: MessagePlace): Promise<void> {
  await sql.query(
    `DELETE FROM new_mark WHERE serial =
       (SELECT serial FROM place WHERE mailbox_id = ? AND folder = ? AND uid = ?)`,
    [place.mailboxId, place.folder, place.uid],
  );
}
