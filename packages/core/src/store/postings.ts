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

/** How the fields are told apart without positions. The first of a group stands for it. */
export const FIELD_GROUPS: readonly (readonly Field[])[] = [
  ['subject'],
  ['sender'],
  ['body', 'quoted', 'recipients', 'files'],
  ['footer'],
];

/** Where an expression is used, one entry a use. The uses in one mail stand together, in order. */
export interface Uses {
  serials: ArrayLike<number>;
  positions: ArrayLike<number>;
  /** If not, a position says no more than the field. */
  hasPositions: boolean;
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
const FIELD_NUMBER = `CASE col ${[...new Set<Field>(['body', 'quoted', ...FIELDS])]
  .map((field) => `WHEN '${field}' THEN ${FIELDS.indexOf(field)}`)
  .join(' ')} END`;

/** A serial and a field's number make a key, as one number. */
const KEY_SHIFT = 3;
const FIELD_BITS = (1 << KEY_SHIFT) - 1;

/**
 * The keys of a matched mail, one for each of the `FIELD_GROUPS` that has the match. BM25 with no
 * weight on the other columns tells that, and spares matching a phrase again for each group.
 */
function keysOfMatch(index: string): string {
  const isIn = (fields: readonly Field[]): string =>
    `bm25(${index}, ${FIELDS.map((field) => Number(fields.includes(field))).join()})`;
  const key = (field: Field): string => `(rowid << ${KEY_SHIFT}) + ${FIELDS.indexOf(field)}`;
  const ofGroups = FIELD_GROUPS.map((group) => `iif(${isIn(group)}, ${key(group[0]!)}, NULL)`);
  return `iif(${isIn(['subject', 'sender', 'footer'])}, concat_ws(',', ${ofGroups.join()}), ${key('body')})`;
}

function usesOfKeys(given: readonly number[]): Uses {
  const serials = new Int32Array(given).sort();
  const positions = new Int32Array(serials.length);
  for (let at = 0, { length } = serials; at < length; at++) {
    const key = serials[at]!;
    serials[at] = key >> KEY_SHIFT;
    positions[at] = (key & FIELD_BITS) << FIELD_SHIFT;
  }
  return { serials, positions, hasPositions: false };
}

/** For each FTS5 expression its uses, or null if `limit` mails or more have it. */
export async function readUses(
  sql: Sql,
  generation: Generation,
  matches: readonly string[],
  limit: number,
): Promise<(Uses | null)[]> {
  if (matches.length === 0) return [];
  const index = `${PREFIX[generation]}term_index`;
  const mails = `FROM ${index} WHERE ${index} MATCH phrase`;
  const uses = `FROM ${PREFIX[generation]}term_instance WHERE term`;
  const usesOfPrefix = `${uses} >= wanted AND term <= wanted || char(0x10ffff)`;
  const atLimit = `LIMIT 1 OFFSET ${limit - 1}`;
  const rows = await sql.query<{ found: string | null }>(
    // To match a prefix, FTS5 would first gather all its mail, however much that is.
    `SELECT CASE
       WHEN wanted IS NULL THEN (
         SELECT iif(count(*) < ${limit}, concat('[[', group_concat(keys), ']]'), NULL)
         FROM (SELECT ${keysOfMatch(index)} AS keys ${mails} LIMIT ${limit}))
       WHEN isPrefix THEN iif((SELECT DISTINCT doc ${usesOfPrefix} ${atLimit}), NULL, (
         SELECT json_array(json_group_array((doc << ${KEY_SHIFT}) + ${FIELD_NUMBER})) ${usesOfPrefix}))
       WHEN NOT EXISTS (SELECT 1 ${mails} ${atLimit}) THEN (
         SELECT json_array(json_group_array(doc),
           json_group_array(offset + (${FIELD_NUMBER} << ${FIELD_SHIFT}))) ${uses} = wanted)
       END AS found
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
    if (found === null) return null;
    const [serials, positions] = JSON.parse(found) as [number[], number[]?];
    return positions ? { serials, positions, hasPositions: true } : usesOfKeys(serials);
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
  const rows = await sql.query<{ serials: string | null }>(
    `SELECT (SELECT group_concat(rowid) FROM ${index} WHERE ${index} MATCH value) AS serials
     FROM json_each(?)`,
    [JSON.stringify(expressions)],
  );
  return rows.map(({ serials }) => JSON.parse(`[${serials ?? ''}]`) as number[]);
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
