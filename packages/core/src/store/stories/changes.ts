import { findChanges } from '../../insight/changes/find-changes';
import { Statement, TIES, type Earlier, type Tie } from '../../insight/changes/statement';
import { rereadInsight, type Insight } from '../../insight/read-insight';
import { kindOfKey } from '../../insight/story-keys';
import type { Pace } from '../../pacing';
import type { SqlValue } from '../../ports';
import { insertRows } from '../insert-rows';
import { shownIdOf } from '../message-id';
import { readMessages } from '../message-reads';
import { LISTED } from '../places';
import type { Sql } from '../store';
import type { Pair } from './grouping';
import { keepRecent, recentStatements } from './recent-statements';

/**
 * A mail is compared with the latest few that are still open among the last ones before it under
 * each key. That bounds the work, and depends on their dates alone, not on when they were stored.
 */
const LOOKED_AT = 48;
const COMPARED = 12;

/** A key, and the time of a mail that came or went under it. */
export type KeyMoment = [key: number, time: number];

interface Looker {
  serial: number;
  candidates: Map<number, Tie>;
  compared: string;
}

/** The mails that may change others, and whose view of those is no longer what it was. */
async function findLookers(
  sql: Sql,
  moments: KeyMoment[],
  fresh: ReadonlySet<number>,
): Promise<Looker[]> {
  const rows = await sql.query<{
    serial: number;
    compared: string | null;
    key: number;
    open: string | null;
  }>(
    `SELECT link.serial, compared, looked.value AS key,
       (SELECT group_concat(serial) FROM (
          SELECT serial FROM (
            SELECT serial, open_until FROM story_key
            WHERE key = looked.value AND received_at < mail.received_at
            ORDER BY received_at DESC LIMIT ${LOOKED_AT})
          WHERE open_until >= mail.received_at LIMIT ${COMPARED})) AS open
     FROM link CROSS JOIN mail USING (serial) CROSS JOIN json_each(looks_at) AS looked
     WHERE link.serial NOT IN leaving AND link.serial IN (
       SELECT later.serial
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
         ON looks_back AND later.key = touched.key AND later.received_at BETWEEN time AND reach)`,
    [JSON.stringify(moments)],
  );
  const lookers = new Map<number, Looker>();
  for (const { serial, compared, key, open } of rows) {
    const looker = lookers.get(serial) ?? {
      serial,
      candidates: new Map<number, Tie>(),
      compared: compared ?? '',
    };
    lookers.set(serial, looker);
    const { tie } = kindOfKey(key);
    for (const candidate of open?.split(',').map(Number) ?? []) {
      const known = looker.candidates.get(candidate);
      if (!known || TIES.indexOf(tie) < TIES.indexOf(known)) looker.candidates.set(candidate, tie);
    }
  }
  return [...lookers.values()].flatMap((looker) => {
    const compared = [...looker.candidates]
      .sort(([a], [b]) => a - b)
      .map(([serial, tie]) => serial + tie[0]!)
      .join('');
    const isStale =
      compared !== looker.compared ||
      [...looker.candidates.keys()].some((serial) => fresh.has(serial));
    return isStale ? [{ ...looker, compared }] : [];
  });
}

async function readStatements(
  sql: Sql,
  lookers: Looker[],
  known: ReadonlyMap<number, Insight>,
  pace: Pace,
): Promise<Map<number, Statement>> {
  const statements = new Map<number, Statement>();
  const recent = recentStatements(sql);
  const missing: number[] = [];
  for (const serial of new Set(
    lookers.flatMap(({ serial, candidates }) =>
      candidates.size > 0 ? [serial, ...candidates.keys()] : [],
    ),
  )) {
    const insight = known.get(serial);
    if (insight) statements.set(serial, new Statement(serial, insight));
    else missing.push(serial);
  }
  if (missing.length === 0) return statements;
  const ids = await sql.query<{ serial: number; id: string | null }>(
    `SELECT value AS serial, ${shownIdOf('wanted.value')} AS id FROM json_each(?) AS wanted`,
    [JSON.stringify(missing)],
  );
  const serials = new Map<string, number>();
  for (const { serial, id } of ids) {
    if (id === null) continue;
    const statement = recent.get(serial);
    if (statement) statements.set(serial, statement);
    else serials.set(id, serial);
  }
  for (const message of await readMessages(sql, [...serials.keys()])) {
    await pace();
    const serial = serials.get(message.id)!;
    statements.set(serial, new Statement(serial, rereadInsight(message)));
  }
  return statements;
}

function changeRows(
  { serial, candidates }: Looker,
  statements: Map<number, Statement>,
): SqlValue[][] {
  const later = statements.get(serial);
  const earlier: Earlier[] = [];
  candidates.forEach((tie, candidate) => {
    const statement = statements.get(candidate);
    if (statement) earlier.push({ statement, tie });
  });
  earlier.sort((a, b) => (a.statement.order < b.statement.order ? 1 : -1));
  if (!later || earlier.length === 0) return [];
  return findChanges(later, earlier).map((change) => [
    change.serial,
    serial,
    change.effect,
    JSON.stringify(change.days.map(({ field, start, from }) => `${field} ${start} ${from}`)),
  ]);
}

/** A repeat has one day, which ends its list. */
const firstChanger = (serial: string, condition: string): string => `(
  SELECT found.changed_by FROM (
    SELECT changed_by, effect, days FROM change WHERE change.serial = ${serial} AND effect != 'repeat'
    UNION ALL
    SELECT onward.changed_by, 'mail', repeated.days
    FROM change AS repeated CROSS JOIN change AS onward ON onward.serial = repeated.changed_by
    WHERE repeated.serial = ${serial} AND repeated.effect = 'repeat' AND onward.effect = 'mail'
      AND instr(onward.days, substr(repeated.days, -12, 10))) AS found
  CROSS JOIN mail AS later ON later.serial = found.changed_by
  WHERE ${condition} ORDER BY later.received_at, later.message_id_header LIMIT 1)`;

async function markChanged(sql: Sql, serials: number[]): Promise<void> {
  const concerned = `(SELECT * FROM ${LISTED}
    UNION SELECT serial FROM change WHERE effect = 'repeat' AND changed_by IN ${LISTED})`;
  const params = [JSON.stringify(serials), JSON.stringify(serials)];
  await sql.query(
    `UPDATE mail SET changed_by = ${firstChanger('mail.serial', "effect = 'mail'")} WHERE serial IN ${concerned}`,
    params,
  );
  const namesFact = `instr(days, '"' || fact.field || ' ' || fact.start || ' ' || fact.first_day || '"')`;
  await sql.query(
    `UPDATE fact SET changed_by = ${firstChanger('fact.serial', namesFact)} WHERE serial IN ${concerned} AND kind = 'day'`,
    params,
  );
}

/**
 * Brings the changes up to date once keys have come and gone. `fresh` is the mail just linked, and
 * `unlinked` what was linked before and is now gone or linked anew.
 */
export async function updateChanges(
  sql: Sql,
  moments: KeyMoment[],
  fresh: ReadonlyMap<number, Insight>,
  unlinked: number[],
  pace: Pace,
): Promise<{ made: Pair[]; lost: Pair[] }> {
  const recent = recentStatements(sql);
  for (const serial of [...fresh.keys(), ...unlinked]) recent.delete(serial);
  const lookers = moments.length > 0 ? await findLookers(sql, moments, new Set(fresh.keys())) : [];
  if (lookers.length + unlinked.length === 0) return { made: [], lost: [] };
  // In a large mailbox, one batch can bring hundreds of stored mails to be compared again.
  const statements = await readStatements(sql, lookers, fresh, pace);
  const rows: SqlValue[][] = [];
  for (const looker of lookers) {
    await pace();
    rows.push(...changeRows(looker, statements));
  }
  keepRecent(recent, statements);

  const former = await sql.query<{ serial: number; changer: number }>(
    `DELETE FROM change WHERE changed_by IN ${LISTED} OR serial IN ${LISTED}
     RETURNING serial, changed_by AS changer`,
    [
      JSON.stringify([...lookers.map(({ serial }) => serial), ...unlinked]),
      JSON.stringify(unlinked),
    ],
  );
  await insertRows(sql, 'change', rows);
  if (lookers.length > 0) {
    await sql.query(
      'UPDATE link SET compared = value ->> 1 FROM json_each(?) WHERE serial = value ->> 0',
      [JSON.stringify(lookers.map(({ serial, compared }) => [serial, compared]))],
    );
  }
  const made = rows.map((row) => row.slice(0, 2) as Pair);
  const before = former.map(({ serial, changer }): Pair => [serial, changer]);
  if (made.length + before.length > 0)
    await markChanged(
      sql,
      [...made, ...before].map(([serial]) => serial),
    );
  const kept = new Set(made.map(String));
  return { made, lost: before.filter((pair) => !kept.has(String(pair))) };
}
