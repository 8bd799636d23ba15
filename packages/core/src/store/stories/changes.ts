import { findChanges } from '../../insight/changes/find-changes';
import { Statement, type Earlier } from '../../insight/changes/statement';
import { rereadInsight, type Insight } from '../../insight/read-insight';
import type { Pace } from '../../pacing';
import type { SqlValue } from '../../ports';
import { insertRows } from '../insert-rows';
import { shownIdOf } from '../message-id';
import { readMessages } from '../message-reads';
import { LISTED } from '../places';
import type { Sql } from '../store';
import type { Pair } from './grouping';
import type { Looker } from './lookers';
import { keepRecent, recentStatements } from './recent-statements';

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
 * Compares `lookers` with their candidates. `fresh` is the mail just linked, and `unlinked` loses
 * the changes that it had a part in.
 */
export async function updateChanges(
  sql: Sql,
  lookers: Looker[],
  fresh: ReadonlyMap<number, Insight>,
  unlinked: number[],
  pace: Pace,
): Promise<{ made: Pair[]; lost: Pair[] }> {
  const recent = recentStatements(sql);
  for (const serial of [...fresh.keys(), ...unlinked]) recent.delete(serial);
  if (lookers.length + unlinked.length === 0) return { made: [], lost: [] };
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
