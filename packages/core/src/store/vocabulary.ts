import { matchTerm } from './match-expression';
import { MESSAGE_COUNT } from './message-reads';
import type { Sql } from './store';

export interface TermCount {
  term: string;
  /** How many messages hold it. */
  messages: number;
}

export interface TermCounts {
  total: number;
  byTerm: Map<string, number>;
}

export async function countTerms(sql: Sql, terms: readonly string[]): Promise<TermCounts> {
  const rows = await sql.query<{ messages: number }>(
    `SELECT (SELECT count(*) FROM term_index WHERE term_index MATCH value) AS messages
     FROM json_each(?) UNION ALL SELECT ${MESSAGE_COUNT}`,
    [JSON.stringify(terms.map(matchTerm))],
  );
  return {
    total: rows[terms.length]?.messages ?? 0,
    byTerm: new Map(terms.map((term, index) => [term, rows[index]?.messages ?? 0])),
  };
}

/** Those of the terms that the index holds. */
export function knownTerms(sql: Sql, terms: readonly string[]): Promise<TermCount[]> {
  return sql.query(
    'SELECT term, doc AS messages FROM json_each(?) CROSS JOIN vocabulary ON term = value',
    [JSON.stringify(terms)],
  );
}

/** For each prefix, the first `limit` terms in alphabetical order that begin with it. */
export function termsBeginning(
  sql: Sql,
  prefixes: readonly string[],
  limit: number,
): Promise<TermCount[]> {
  const select = `SELECT * FROM (SELECT term, doc AS messages FROM vocabulary
    WHERE term >= ? AND term <= ? || char(0x2fff) LIMIT ${limit})`;
  return sql.query(
    prefixes.map(() => select).join(' UNION '),
    prefixes.flatMap((prefix) => [prefix, prefix]),
  );
}

/** For each FTS5 expression, whether any message matches it. */
export async function anyMatches(sql: Sql, expressions: readonly string[]): Promise<boolean[]> {
  const rows = await sql.query<{ found: number }>(
    'SELECT EXISTS (SELECT 1 FROM term_index WHERE term_index MATCH value) AS found FROM json_each(?)',
    [JSON.stringify(expressions)],
  );
  return rows.map((row) => row.found === 1);
}
