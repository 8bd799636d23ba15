import { isLoneCharacter, matchTerm } from './match-expression';
import { LAST_SERIAL, MESSAGE_COUNT } from './message-reads';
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

/** During a rebuild, the mail that it has not reached is only in the index before. */
const GENERATIONS = ['', 'old_'];

function inBoth(select: (prefix: string) => string): string {
  return `SELECT term, sum(doc) AS messages FROM (${GENERATIONS.map(select).join(' UNION ALL ')})
    GROUP BY term`;
}

/** Those of the terms that the index holds. */
export function knownTerms(sql: Sql, terms: readonly string[]): Promise<TermCount[]> {
  const asked = JSON.stringify([...new Set(terms)]);
  return sql.query(
    inBoth(
      (prefix) =>
        `SELECT term, doc FROM json_each(?) CROSS JOIN ${prefix}vocabulary ON term = value`,
    ),
    GENERATIONS.map(() => asked),
  );
}

/** The first `limit` terms in alphabetical order that begin so, from each generation. */
export function termsBeginning(sql: Sql, start: string, limit: number): Promise<TermCount[]> {
  return sql.query(
    inBoth(
      (prefix) => `SELECT * FROM (SELECT term, doc FROM ${prefix}vocabulary
        WHERE term >= ? AND term <= ? || ${LAST_CHARACTER} LIMIT ${limit})`,
    ),
    GENERATIONS.flatMap(() => [start, start]),
  );
}

/** The index before may have no column of recipients. */
function forOldIndex(expression: string): string {
  return expression.includes('{recipients}') ? '""' : expression.replace(' recipients}', '}');
}

/** For each FTS5 expression, whether any mail matches it. */
export async function anyMatches(sql: Sql, expressions: readonly string[]): Promise<boolean[]> {
  if (expressions.length === 0) return [];
  const rows = await sql.query<{ found: number }>(
    `SELECT EXISTS (SELECT 1 FROM term_index WHERE term_index MATCH value ->> 0)
       OR EXISTS (SELECT 1 FROM old_term_index WHERE old_term_index MATCH value ->> 1) AS found
     FROM json_each(?)`,
    [JSON.stringify(expressions.map((each) => [each, forOldIndex(each)]))],
  );
  return rows.map((row) => row.found === 1);
}
