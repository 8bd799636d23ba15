import type { Sql } from './store';

export interface TermCount {
  term: string;
  /** How many messages hold it. */
  messages: number;
}

const LAST_CHARACTER = 'char(0x10ffff)';
/** During a rebuild, the mail that it has not reached is only in the index before. */
const GENERATIONS = ['', 'old_'];

function inBoth(select: (prefix: string) => string): string {
  return `SELECT term, sum(doc) AS messages FROM (${GENERATIONS.map(select).join(' UNION ALL ')})
    GROUP BY term`;
}

/** Those of the terms that the index holds. */
export async function knownTerms(sql: Sql, terms: readonly string[]): Promise<TermCount[]> {
  if (terms.length === 0) return [];
  const asked = JSON.stringify([...new Set(terms)]);
  return sql.query(
    inBoth(
      (prefix) =>
        `SELECT term, doc FROM json_each(?) CROSS JOIN ${prefix}vocabulary ON term = value`,
    ),
    GENERATIONS.map(() => asked),
  );
}

/** For each start, the first `limit` terms in alphabetical order, from each generation. */
export function termsBeginning(
  sql: Sql,
  starts: readonly string[],
  limit: number,
): Promise<TermCount[]> {
  const asked = [...new Set(starts)];
  const select = (
    prefix: string,
  ): string => `SELECT * FROM (SELECT term, doc FROM ${prefix}vocabulary
    WHERE term >= ? AND term <= ? || ${LAST_CHARACTER} LIMIT ${limit})`;
  return sql.query(
    inBoth((prefix) => asked.map(() => select(prefix)).join(' UNION ALL ')),
    GENERATIONS.flatMap(() => asked.flatMap((start) => [start, start])),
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
