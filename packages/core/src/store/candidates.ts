import { addDays, startOfDay } from '../dates/days';
import type { DayRange } from '../model';
import type { SqlValue } from '../ports';
import { MENTION_IN_RANGE, mentionRangeParams } from './mentions';
import { SUMMARY_COLUMNS, type SummaryRow } from './message-reads';
import type { Sql } from './store';

/** How many hits are looked at to find a pool's distinct mails and to break its ties. */
const HITS_PER_POOL = 300;

/** One way of choosing messages that are worth scoring. All of its conditions must hold. */
export interface Pool {
  /** An FTS5 expression. */
  match?: string;
  mentions?: DayRange;
  arrived?: DayRange;
  /** How many to take by bm25. Without it the pool is ordered by time alone. */
  best?: number;
  /** How many to take by time; with `best`, among those that score nearly as well as the first. */
  newest: number;
}

export interface Candidate extends SummaryRow {
  sender: string;
  bodyText: string;
  quotedSpans: string;
  namesRange: number;
  hasDate: number;
}

export function arrivalBounds({ from, to }: DayRange): [number, number] {
  return [startOfDay(from).getTime(), startOfDay(addDays(to, 1)).getTime() - 1];
}

function hitsQuery({ match, mentions, arrived, best }: Pool, params: SqlValue[]): string {
  const conditions = ['true'];
  // Without the +, FTS5 would run the whole match again for each listed row.
  const serial = match ? '+term_index.rowid' : 'serial';
  if (match) {
    conditions.push('term_index MATCH ?');
    params.push(match);
  }
  if (mentions) {
    conditions.push(`${serial} IN (SELECT serial FROM fact WHERE ${MENTION_IN_RANGE})`);
    params.push(...mentionRangeParams(mentions));
  }
  if (arrived) {
    const inRange = 'received_at BETWEEN ? AND ?';
    conditions.push(match ? `${serial} IN (SELECT serial FROM mail WHERE ${inRange})` : inRange);
    params.push(...arrivalBounds(arrived));
  }
  const where = `WHERE ${conditions.join(' AND ')}`;
  if (match && best) {
    return `SELECT rowid AS serial, -bm25(term_index, 3, 2, 1, 1, 0.5, 1, 1) AS score FROM term_index ${where}
      ORDER BY score DESC`;
  }
  const source = match ? 'term_index CROSS JOIN mail ON serial = term_index.rowid' : 'mail';
  return `SELECT serial, 0 AS score FROM ${source} ${where} ORDER BY received_at DESC`;
}

function poolQuery(pool: Pool, params: SqlValue[]): string {
  return `SELECT * FROM (
    WITH hit AS MATERIALIZED (
      SELECT serial, score, received_at
      FROM (${hitsQuery(pool, params)} LIMIT ${HITS_PER_POOL}) CROSS JOIN mail USING (serial)
      WHERE serial NOT IN leaving)
    SELECT * FROM (SELECT serial FROM hit ORDER BY score DESC, received_at DESC LIMIT ${pool.best ?? 0})
    UNION ALL
    SELECT * FROM (SELECT serial FROM hit WHERE score >= 0.8 * (SELECT max(score) FROM hit)
      ORDER BY received_at DESC LIMIT ${pool.newest}))`;
}

/** The pools' messages with their text, oldest import first, in one call. */
export async function readCandidates(
  sql: Sql,
  pools: readonly Pool[],
  mentions: DayRange | null,
): Promise<Candidate[]> {
  if (pools.length === 0) return [];
  const params: SqlValue[] = mentions ? mentionRangeParams(mentions) : [];
  const anyMention = 'SELECT 1 FROM fact WHERE fact.serial = mail.serial AND first_day NOT NULL';
  const namesRange = mentions ? `EXISTS (${anyMention} AND ${MENTION_IN_RANGE})` : '0';
  return sql.query(
    `SELECT ${SUMMARY_COLUMNS}, body_text AS bodyText, sender_name || ' ' || sender_address AS sender,
       (SELECT json_group_array(atom) FROM mail_detail, json_tree(quoted)
        WHERE mail_detail.serial = mail.serial AND atom NOT NULL) AS quotedSpans,
       ${namesRange} AS namesRange, EXISTS (${anyMention}) AS hasDate
     FROM mail JOIN mail_body USING (serial)
     WHERE serial IN (${pools.map((pool) => poolQuery(pool, params)).join(' UNION ALL ')})
     ORDER BY serial`,
    params,
  );
}
