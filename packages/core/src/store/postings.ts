import type { DayRange } from '../model';
import { MENTION_IN_RANGE, mentionRangeParams } from './mentions';
import { LISTED } from './places';
import type { Sql } from './store';

// The index, read as lists. Each list is one JSON text, since a row costs far more than a number.

/** The index's columns. A field's number is its position here. */
export const FIELDS = [
  'subject',
  'sender',
  'recipients',
  'body',
  'quoted',
  'footer',
  'files',
] as const;
export type Field = (typeof FIELDS)[number];

/** A position is a field's number, and in the bits below it the count of terms before the use. */
export const FIELD_SHIFT = 20;

/** During a rebuild, the mail that it has not reached is found through the index before. */
export type Generation = 'current' | 'old';

/** Where a term is used, one entry a use. The uses in one mail stand together, in order. */
export interface Uses {
  serials: number[];
  positions: number[];
}

/** An FTS5 expression, in some fields. */
export interface FieldMatch {
  match: string;
  fields: readonly Field[];
}

const PREFIX = { current: '', old: 'old_' };
/** An expression that is one term, or the start of one. */
export const ONE_TERM = /^"([^ "]+)"( \*)?$/;
/** The body comes first, since most uses are there and each comparison counts. */
const FIELD_NUMBER = [...new Set<Field>(['body', 'quoted', ...FIELDS])].map(
  (field) => `WHEN '${field}' THEN ${FIELDS.indexOf(field) << FIELD_SHIFT}`,
);
const USES = `json_array(json_group_array(doc),
  json_group_array(offset + CASE col ${FIELD_NUMBER.join(' ')} END))`;

/**
 * For each FTS5 expression, its uses if it is one term in fewer than `limit` mails. Otherwise how
 * many mails have it, counted up to `limit`.
 */
export async function readUses(
  sql: Sql,
  generation: Generation,
  matches: readonly string[],
  limit: number,
): Promise<(Uses | number)[]> {
  if (matches.length === 0) return [];
  const index = `${PREFIX[generation]}term_index`;
  const mails = `SELECT 1 FROM ${index} WHERE ${index} MATCH phrase LIMIT`;
  const uses = `SELECT ${USES} FROM ${PREFIX[generation]}term_instance WHERE term`;
  const rows = await sql.query<{ found: string | number }>(
    `SELECT CASE
       WHEN wanted IS NULL THEN (SELECT count(*) FROM (${mails} ${limit}))
       WHEN EXISTS (${mails} 1 OFFSET ${limit - 1}) THEN ${limit}
       WHEN isPrefix THEN (${uses} >= wanted AND term <= wanted || char(0x10ffff))
       ELSE (${uses} = wanted) END AS found
     FROM (SELECT value ->> 0 AS phrase, value ->> 1 AS wanted, value ->> 2 AS isPrefix
       FROM json_each(?))`,
    [
      JSON.stringify(
        matches.map((match) => {
          const [, term, star] = ONE_TERM.exec(match) ?? [];
          return [match, term, Boolean(star)];
        }),
      ),
    ],
  );
  return rows.map(({ found }) => {
    if (typeof found === 'number') return found;
    const [serials, positions] = JSON.parse(found) as [number[], number[]];
    return { serials, positions };
  });
}

/** An older index may have no more columns than subject, sender and body. */
function oldColumns(fields: readonly Field[]): string | null {
  const heads = (['subject', 'sender'] as const).filter((field) => fields.includes(field));
  if (!fields.includes('body') && !fields.includes('files')) {
    return heads.length > 0 ? `{${heads.join(' ')}}` : null;
  }
  const others = (['subject', 'sender'] as const).filter((field) => !heads.includes(field));
  return others.length > 0 ? `- {${others.join(' ')}}` : '';
}

/** For each expression, the serials of the mail that it matches. */
export async function readMatches(
  sql: Sql,
  generation: Generation,
  matches: readonly FieldMatch[],
): Promise<number[][]> {
  if (matches.length === 0) return [];
  const index = `${PREFIX[generation]}term_index`;
  const expressions = matches.map(({ match, fields }) => {
    const columns = generation === 'old' ? oldColumns(fields) : `{${fields.join(' ')}}`;
    return columns === null ? '""' : `${columns && `${columns} : `}(${match})`;
  });
  const rows = await sql.query<{ serials: string }>(
    `SELECT (SELECT json_group_array(rowid) FROM ${index} WHERE ${index} MATCH value) AS serials
     FROM json_each(?)`,
    [JSON.stringify(expressions)],
  );
  return rows.map(({ serials }) => JSON.parse(serials) as number[]);
}

export async function readNamingRange(sql: Sql, range: DayRange): Promise<number[]> {
  const [row] = await sql.query<{ serials: string }>(
    `SELECT json_group_array(DISTINCT serial) AS serials FROM fact WHERE ${MENTION_IN_RANGE}`,
    mentionRangeParams(range),
  );
  return JSON.parse(row!.serials) as number[];
}

/** Everything that a mail says, as one text. */
export function readTexts(
  sql: Sql,
  serials: readonly number[],
): Promise<{ serial: number; text: string }[]> {
  return sql.query(
    `SELECT serial, concat_ws(char(10), subject, sender_name, sender_address, body_text,
       attachment_names) AS text
     FROM mail JOIN mail_body USING (serial) WHERE serial IN ${LISTED}`,
    [JSON.stringify(serials)],
  );
}
