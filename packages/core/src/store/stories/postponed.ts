// An import goes back in time, so each batch gives the same lookers one more candidate. Rather than
// be compared anew each time, the lookers of old mail wait in `uncompared` for upkeep.
import { hashOf } from '../../text/hash';
import { insertRows } from '../insert-rows';
import { LISTED } from '../places';
import type { Sql } from '../store';
import { TOUCHED_LOOKERS, type KeyMoment } from './lookers';

/** Changes to this many of the newest mails never wait. */
export const PROMPTLY_COMPARED = 5000;

export async function mayPostpone(sql: Sql, moments: readonly KeyMoment[]): Promise<boolean> {
  if (moments.length === 0) return false;
  const newer = await sql.query(
    `SELECT 1 FROM mail WHERE received_at > ? LIMIT 1 OFFSET ${PROMPTLY_COMPARED - 1}`,
    [moments.reduce((latest, moment) => Math.max(latest, moment[1]), -Infinity)],
  );
  return newer.length > 0;
}

export async function postpone(
  sql: Sql,
  moments: readonly KeyMoment[],
  relinked: readonly number[],
): Promise<void> {
  // A mail that is linked anew may have ceased to be a looker, and must then lose its changes.
  const lookers = `${TOUCHED_LOOKERS}
    UNION ALL SELECT changed_by FROM change WHERE changed_by IN ${LISTED}`;
  const params = [JSON.stringify(moments), JSON.stringify(relinked)];
  const due = await sql.query<{ serial: number; sender: string }>(
    `SELECT serial, sender_address AS sender FROM mail
     WHERE serial IN (${lookers}) AND serial NOT IN leaving
       AND serial NOT IN (SELECT serial FROM uncompared)`,
    params,
  );
  const rows = due.map(({ serial, sender }) => [serial, hashOf(sender)]);
  await insertRows(sql, 'uncompared', rows);
  if (relinked.length === 0) return;
  // It may also read differently, though the same candidates are found.
  await sql.query(`UPDATE link SET compared = '?' WHERE serial IN (${lookers})`, params);
}

/** Sender by sender, as their mails share their candidates, which are then read once. */
export async function takePostponed(sql: Sql, count: number): Promise<number[]> {
  const rows = await sql.query<{ serial: number }>(
    `DELETE FROM uncompared WHERE serial IN
       (SELECT serial FROM uncompared ORDER BY sender, serial LIMIT ${count}) RETURNING serial`,
  );
  return rows.map(({ serial }) => serial);
}
