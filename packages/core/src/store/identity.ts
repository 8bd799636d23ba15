import { isStub } from '../mail/stub-text';
import type { MailContent } from '../model';
import { withoutInvisible } from '../text/characters';
import { formatPerson } from '../text/people';
import { readContents } from './message-reads';
import type { Sql } from './store';

const encoder = new TextEncoder();

/**
 * Equal for copies of one mail. Without a Message-ID, only the time tells repeated mails apart.
 * Stored mail has it, so it never changes.
 */
export function fingerprintOf(mail: MailContent): number {
  const identity = mail.messageIdHeader ?? mail.receivedAt;
  const parts = [
    identity,
    formatPerson(mail.from),
    mail.subject,
    ...mail.attachmentNames,
    mail.bodyText,
  ];
  // Read four bytes a step; the padding lets the last step take in the last bytes.
  const bytes = encoder.encode(`${parts.join('\n')}   `);
  const words = new Int32Array(bytes.buffer, bytes.byteOffset, bytes.length >> 2);
  const { imul } = Math;
  let hash = bytes.length;
  for (let index = 0, count = words.length; index < count; index++) {
    hash = imul(hash ^ (hash >>> 15) ^ words[index]!, 0x2c1b3c6d);
  }
  return hash;
}

export interface Identified {
  content: MailContent;
  fingerprint: number;
}

export interface Original {
  serial: number;
  /** When it arrived. */
  time: number;
  lastPosition: number;
  readBySchema3: boolean;
}

interface HeldRow extends Omit<Original, 'readBySchema3'> {
  readBySchema3: number;
}

const HELD_COLUMNS = `serial, received_at AS time, read_by_schema_3 AS readBySchema3,
  (SELECT max(position) FROM place WHERE place.serial = mail.serial) AS lastPosition`;

function toHeld(row: HeldRow): Original {
  return { ...row, readBySchema3: row.readBySchema3 === 1 };
}

/** The stored mail with each one's Message-ID, sender, subject, text and file names. */
export async function findSame(
  sql: Sql,
  mails: readonly Identified[],
  atSameTime = false,
): Promise<Original[][]> {
  const rows = await sql.query<HeldRow & { index: number; header: string | null }>(
    `SELECT key AS "index", message_id_header AS header, ${HELD_COLUMNS}
     FROM json_each(?) CROSS JOIN mail ON fingerprint = value WHERE serial NOT IN leaving`,
    [JSON.stringify(mails.map(({ fingerprint }) => fingerprint))],
  );
  const found = mails.map((): Original[] => []);
  for (const row of rows) {
    const { messageIdHeader, receivedAt } = mails[row.index]!.content;
    const isInTime = (row.header !== null && !atSameTime) || row.time === Date.parse(receivedAt);
    if (row.header === messageIdHeader && isInTime) found[row.index]!.push(toHeld(row));
  }
  return found;
}

/** A sender that gives all its mail one Message-ID must not make each new one slow to store. */
const MAX_LOOKALIKES = 8;
const DAY_MS = 86_400_000;

/** The mail from schema 3 with each one's Message-ID, or else its time. */
async function findLookalikes(
  sql: Sql,
  mails: readonly Identified[],
): Promise<(HeldRow & { index: number })[]> {
  const old = await sql.query(
    'SELECT 1 FROM mail INDEXED BY mail_from_schema_3 WHERE read_by_schema_3 LIMIT 1',
  );
  if (old.length === 0) return [];
  const wanted = mails.map(({ content }) => [
    content.messageIdHeader,
    Date.parse(content.receivedAt),
  ]);
  return sql.query(
    `WITH wanted AS MATERIALIZED (
       SELECT key, value ->> 0 AS header, value ->> 1 AS arrival FROM json_each(?))
     SELECT key AS "index", ${HELD_COLUMNS} FROM wanted CROSS JOIN mail ON serial IN (
       SELECT serial FROM mail WHERE read_by_schema_3 AND message_id_header = header
       UNION ALL
       SELECT serial FROM (
         SELECT serial, read_by_schema_3 FROM mail
         WHERE header IS NULL AND received_at = arrival AND +message_id_header IS NULL
         LIMIT ${MAX_LOOKALIKES}) WHERE read_by_schema_3
       LIMIT ${MAX_LOOKALIKES})
     WHERE serial NOT IN leaving`,
    [JSON.stringify(wanted)],
  );
}

const squeeze = (text: string): string => withoutInvisible(text).replace(/\s+/g, '');

/** Whether `copy` is what today's reader makes of the message that schema 3's read as `held`. */
function isReadAnew(held: MailContent, copy: MailContent): boolean {
  const isAlike =
    held.from.address === copy.from.address &&
    squeeze(held.subject) === squeeze(copy.subject) &&
    held.attachmentNames.every((name) => copy.attachmentNames.includes(name));
  if (!isAlike) return false;
  const [before, after] = [squeeze(held.bodyText), squeeze(copy.bodyText)];
  if (before === after) return true;
  // From here the text proves less, so the two must also have come together.
  const gap = new Date(held.receivedAt).getTime() - new Date(copy.receivedAt).getTime();
  if (Math.abs(gap) >= DAY_MS / 2) return false;
  const gainedInvitation = copy.invitation !== null && held.invitation === null;
  const isCutElsewhere = held.truncated && (after.startsWith(before) || before.startsWith(after));
  return (
    isCutElsewhere ||
    (gainedInvitation && after.includes(before)) ||
    before === '' ||
    isStub(held.bodyText)
  );
}

/** For each mail, the one from schema 3 that it is a copy of, though it now reads differently. */
export async function findReadAnew(
  sql: Sql,
  mails: readonly Identified[],
  taken: ReadonlySet<number | undefined>,
): Promise<(Original | undefined)[]> {
  if (mails.length === 0) return [];
  const rows = (await findLookalikes(sql, mails)).filter(({ serial }) => !taken.has(serial));
  const unclaimed = await readContents(
    sql,
    rows.map(({ serial }) => serial),
  );
  const found = mails.map((): Original | undefined => undefined);
  for (const row of rows) {
    const held = unclaimed.get(row.serial);
    if (found[row.index] || !held || !isReadAnew(held, mails[row.index]!.content)) continue;
    found[row.index] = toHeld(row);
    unclaimed.delete(row.serial);
  }
  return found;
}
