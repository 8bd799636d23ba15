import { isLoneCharacter, matchTerm } from './match-expression';
import { MESSAGE_COUNT } from './message-reads';
import { LAST_SERIAL } from './messages';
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

const LAST_CHARACTER = 'char(0x10ffff)';
const INSTANCES_READ = 3000;
export const SHARE_OF_COMMON_TERM = 0.1;

/** A lone kanji begins many pairs. Past some thousand uses it is simply taken to be common. */
const COUNT_CHARACTER = `
  SELECT iif(count(*) < ${INSTANCES_READ}, count(DISTINCT doc),
    max(count(DISTINCT doc), ${SHARE_OF_COMMON_TERM} * ${MESSAGE_COUNT}))
  FROM (SELECT doc FROM term_instance
    WHERE term >= wanted AND term <= wanted || ${LAST_CHARACTER} LIMIT ${INSTANCES_READ})`;

export type TermCounter = (terms: readonly string[]) => Promise<TermCounts>;

const MAX_REMEMBERED = 5000;

/**
 * Counting reads a term's whole list of messages, and each keystroke asks for the same terms
 * again, so counts are remembered until a message is added or removed.
 */
export function createTermCounter(sql: Sql): TermCounter {
  let memory = { state: '', counts: new Map<string, number>() };
  return async (terms) => {
    const known = memory;
    const unique = [...new Set(terms)];
    const asked = unique.map((term) => [
      isLoneCharacter(term) ? term : matchTerm(term),
      known.counts.get(term),
    ]);
    const [row] = await sql.query<{ total: number; state: string; counts: string }>(
      `SELECT total, state, (
         SELECT json_group_array(CASE
           WHEN state = ? AND remembered NOT NULL THEN remembered
           WHEN length(wanted) = 1 THEN (${COUNT_CHARACTER})
           ELSE (SELECT count(*) FROM term_index WHERE term_index MATCH wanted) END)
         FROM (SELECT value ->> 0 AS wanted, value ->> 1 AS remembered FROM json_each(?))
       ) AS counts
       FROM (SELECT ${MESSAGE_COUNT} AS total, ${MESSAGE_COUNT} || ' ' || ${LAST_SERIAL} AS state)`,
      [known.state, JSON.stringify(asked)],
    );
    const { total, state, counts } = row!;
    if (state !== memory.state || memory.counts.size > MAX_REMEMBERED)
      memory = { state, counts: new Map() };
    const byTerm = new Map(
      (JSON.parse(counts) as number[]).map((count, index) => [unique[index]!, count]),
    );
    for (const [term, count] of byTerm) memory.counts.set(term, count);
    return { total, byTerm };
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
    WHERE term >= ? AND term <= ? || ${LAST_CHARACTER} LIMIT ${limit})`;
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
