// A looker is a mail that may change earlier ones, which are its candidates.
import { TIES, type Tie } from '../../insight/changes/statement';
import { kindOfKey } from '../../insight/story-keys';
import type { Pace } from '../../pacing';
import { LISTED } from '../places';
import type { Sql } from '../store';

/**
 * A mail is compared with the latest few that are still open among the last ones before it under
 * each key. That bounds the work, and depends on their dates alone, not on when they were stored.
 */
const LOOKED_AT = 48;
const COMPARED = 12;

/** A key, and the time of a mail that came or went under it. */
export type KeyMoment = [key: number, time: number];

export interface Looker {
  serial: number;
  candidates: Map<number, Tie>;
  /** Its candidates as `link` stores them. */
  compared: string;
  /** Whether it was last compared with these. */
  isSame: boolean;
}

/** The serial of each looker that may see one of the moments in the parameter. */
export const TOUCHED_LOOKERS = `SELECT later.serial
  FROM (
    SELECT key, time, coalesce((
      SELECT received_at FROM story_key WHERE key = moment.key AND received_at > time
      ORDER BY received_at LIMIT 1 OFFSET ${LOOKED_AT}), 1e18) AS reach
    FROM (SELECT value ->> 0 AS key, value ->> 1 AS time FROM json_each(?) LIMIT -1 OFFSET 0) AS moment
    WHERE EXISTS (
      SELECT 1 FROM story_key INDEXED BY story_key_looking
      WHERE looks_back AND key = moment.key AND received_at >= time)
    LIMIT -1 OFFSET 0) AS touched
  CROSS JOIN story_key AS later INDEXED BY story_key_looking
    ON looks_back AND later.key = touched.key AND later.received_at BETWEEN time AND reach`;

/** Those that `moments` touch, and the mails of `serials`, which need not look at anything now. */
export async function findLookers(
  sql: Sql,
  moments: readonly KeyMoment[],
  serials: readonly number[],
  pace: Pace,
): Promise<Looker[]> {
  if (moments.length + serials.length === 0) return [];
  const rows = await sql.query<{ serial: number; before: string | null; views: string }>(
    `SELECT link.serial, compared AS before,
       (SELECT json_group_array(json_array(looked.value, json(
          (SELECT json_group_array(serial) FROM (
            SELECT serial FROM (
              SELECT serial, open_until FROM story_key
              WHERE key = looked.value AND received_at < mail.received_at
              ORDER BY received_at DESC LIMIT ${LOOKED_AT})
            WHERE open_until >= mail.received_at LIMIT ${COMPARED})))))
        FROM json_each(looks_at) AS looked) AS views
     FROM link CROSS JOIN mail USING (serial)
     WHERE link.serial NOT IN leaving
       AND link.serial IN (${TOUCHED_LOOKERS} UNION ALL SELECT * FROM ${LISTED})`,
    [JSON.stringify(moments), JSON.stringify(serials)],
  );
  const lookers: Looker[] = [];
  for (const { serial, before, views } of rows) {
    await pace();
    const candidates = new Map<number, Tie>();
    for (const [key, open] of JSON.parse(views) as [number, number[]][]) {
      const { tie } = kindOfKey(key);
      for (const candidate of open) {
        const known = candidates.get(candidate);
        if (!known || TIES.indexOf(tie) < TIES.indexOf(known)) candidates.set(candidate, tie);
      }
    }
    const compared = [...candidates.keys()]
      .sort((a, b) => a - b)
      .map((candidate) => candidate + candidates.get(candidate)![0]!)
      .join('');
    lookers.push({ serial, candidates, compared, isSame: compared === (before ?? '') });
  }
  return lookers;
}
