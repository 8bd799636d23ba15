// A fact's line or value is stored only where the body cannot give it back.
import { LISTED } from './places';
import type { Sql } from './store';

/** SQLite reads a whole body to cut it, which must stay cheap. */
const MAX_BODY_BYTES = 16_000;

/** The length in characters of those stored bodies that may be cut, by serial. */
export async function readBodyLengths(
  sql: Sql,
  serials: readonly number[],
): Promise<Map<number, number>> {
  const [row] = await sql.query<{ lengths: string }>(
    `SELECT json_group_array(json_array(serial, length(body_text))) AS lengths FROM mail_body
     WHERE serial IN ${LISTED} AND octet_length(body_text) <= ${MAX_BODY_BYTES}`,
    [JSON.stringify(serials)],
  );
  return new Map(JSON.parse(row!.lengths) as [number, number][]);
}

/** The start of a body that SQLite cuts as a span does: it counts characters, and ends at a NUL. */
export function cuttablePart(body: string, storedLength: number | undefined): string {
  if (storedLength === undefined) return '';
  if (storedLength === body.length) return body;
  return body.slice(0, Math.max(0, body.search(/[\0\ud800-\udfff]/)));
}

function bodyBetween(start: string, end: string): string {
  return `(SELECT substr(body_text, ${start} + 1, ${end} - ${start}) FROM mail_body AS body
    WHERE body.serial = fact.serial)`;
}

/** SQL on a row named `fact`. */
export const FACT_LINE = `iif(kind = 'day', coalesce(line_text, ${bodyBetween('line_start', 'line_end')}), NULL)`;
export const FACT_VALUE = `iif(kind = 'day', NULL, coalesce(value, ${bodyBetween('start', 'end')}))`;
