import { daysIn } from '../dates/days';
import type {
  DateMention,
  DayFact,
  Fact,
  FactKind,
  MailContent,
  Message,
  MessagePlace,
  MessageSummary,
  Person,
} from '../model';
import { lineAround } from '../text/lines';
import { personOf } from '../text/people';
import { quotingOf } from '../text/quoting';
import { HEADER_COLUMNS, readSpans, toDetails, type DetailRow } from './details';
import { FACT_LINE, FACT_VALUE } from './fact-text';
import { messageId, placeOf, shownIdOf } from './message-id';
import type { Sql } from './store';

export const LAST_SERIAL = `coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'mail'), 0)`;
const MESSAGE_COUNT = '(SELECT mail_total FROM upkeep)';

const HEAD_COLUMNS = `mail.serial, mail.message_id_header AS messageIdHeader, mail.subject,
  mail.sender_name AS name, coalesce(mail.sender_spelling, mail.sender_address) AS address,
  mail.received_at AS time, mail.attachment_names AS files, mail.is_own AS isOwn`;

interface HeadRow extends Person {
  serial: number;
  messageIdHeader: string | null;
  subject: string;
  time: number;
  files: string;
  isOwn: number;
}

function toHead(
  row: HeadRow,
): Pick<MailContent, 'messageIdHeader' | 'from' | 'subject' | 'receivedAt'> {
  return {
    messageIdHeader: row.messageIdHeader,
    from: { name: row.name, address: row.address },
    subject: row.subject,
    receivedAt: new Date(row.time).toISOString(),
  };
}

function toPeople(recipients: string): Person[] {
  return (JSON.parse(recipients) as string[]).map(personOf);
}

/** For a query on `mail`. */
const SUMMARY_COLUMNS = `${HEAD_COLUMNS}, ${shownIdOf('mail.serial')} AS id,
  mail.is_sample AS isSample, mail.promotion, coalesce(mail.story, mail.serial) AS story,
  (SELECT recipients FROM mail_body AS own WHERE mail.is_own AND own.serial = mail.serial) AS sentTo,
  ${shownIdOf('mail.changed_by')} AS changerId,
  (SELECT message_id_header FROM mail AS later WHERE later.serial = mail.changed_by) AS changerHeader`;

interface SummaryRow extends HeadRow {
  id: string;
  isSample: number;
  promotion: number;
  story: number;
  sentTo: string | null;
  changerId: string | null;
  changerHeader: string | null;
}

function toSummary(row: SummaryRow): MessageSummary {
  const { id, serial, story, sentTo, changerId } = row;
  return {
    id,
    serial,
    ...toHead(row),
    hasAttachments: row.files !== '[]',
    isSample: row.isSample === 1,
    sentTo: sentTo === null ? null : toPeople(sentTo),
    promotion: row.promotion === 1,
    story,
    changedBy: changerId === null ? null : { id: changerId, messageIdHeader: row.changerHeader },
  };
}

/** In the order asked. Deleted mail is left out. */
export async function readSummaries(
  sql: Sql,
  serials: readonly number[],
): Promise<MessageSummary[]> {
  const rows = await sql.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM json_each(?) AS wanted CROSS JOIN mail ON serial = wanted.value
     WHERE serial NOT IN leaving ORDER BY wanted.key`,
    [JSON.stringify(serials)],
  );
  return rows.map(toSummary);
}

export async function readNewest(sql: Sql, limit: number): Promise<MessageSummary[]> {
  const rows = await sql.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM mail WHERE serial NOT IN leaving
     ORDER BY received_at DESC, serial DESC LIMIT ?`,
    [limit],
  );
  return rows.map(toSummary);
}

const CONTENT_COLUMNS = `${HEAD_COLUMNS}, truncated, recipients, body_text AS bodyText,
  ${HEADER_COLUMNS.join()}`;
/** Mail from schema 3 has no detail until it is derived again. */
const WITH_CONTENT = 'CROSS JOIN mail_body USING (serial) LEFT JOIN mail_detail USING (serial)';

interface ContentRow extends HeadRow, DetailRow {
  truncated: number;
  recipients: string;
  bodyText: string;
}

function toContent(row: ContentRow): MailContent {
  const truncated = row.truncated === 1;
  return {
    ...toDetails(row, truncated),
    ...toHead(row),
    to: toPeople(row.recipients),
    bodyText: row.bodyText,
    truncated,
    attachmentNames: JSON.parse(row.files) as string[],
  };
}

/** By serial. */
export async function readContents(
  sql: Sql,
  serials: readonly number[],
): Promise<Map<number, MailContent>> {
  if (serials.length === 0) return new Map();
  const rows = await sql.query<ContentRow>(
    `SELECT ${CONTENT_COLUMNS} FROM mail ${WITH_CONTENT}
     WHERE serial IN (SELECT value FROM json_each(?))`,
    [JSON.stringify(serials)],
  );
  return new Map(rows.map((row) => [row.serial, toContent(row)]));
}

const FACTS = `(SELECT json_group_array(json_object('kind', kind, 'field', field, 'start', start,
    'end', end, 'quoted', fact.quoted, 'value', ${FACT_VALUE}, 'from', first_day, 'to', last_day,
    'role', role, 'time', time, 'timeStart', time_start, 'timeEnd', time_end,
    'lineStart', line_start, 'lineEnd', line_end, 'lineText', ${FACT_LINE}))
  FROM fact WHERE fact.serial = mail.serial)`;

interface FactRow extends Omit<DayFact, 'kind' | 'quoted' | 'timeSpan' | 'line'> {
  kind: FactKind;
  quoted: number;
  value: string;
  timeStart: number | null;
  timeEnd: number;
  /** Null in a mention from schema 3. */
  lineStart: number | null;
  lineEnd: number;
  lineText: string;
}

function toFact(row: FactRow, body: string): Fact {
  const { kind, field, start, end, from, to, role, time, timeStart, lineStart } = row;
  const quoted = row.quoted === 1;
  if (kind !== 'day') return { kind, field, start, end, quoted, value: row.value };
  const timeSpan = timeStart === null ? null : { start: timeStart, end: row.timeEnd };
  const line =
    lineStart === null ? lineAround(body, start) : { start: lineStart, end: row.lineEnd };
  return { kind, field, start, end, quoted, from, to, role, time, timeSpan, line };
}

function toMentions(row: FactRow): DateMention[] {
  if (row.kind !== 'day' || row.field !== 'body') return [];
  return daysIn(row).map((date) => ({ date, lineText: row.lineText, offset: row.start }));
}

interface MessageRow extends ContentRow, MessagePlace {
  facts: string;
  quoted: string | null;
  footers: string | null;
}

function toMessage(row: MessageRow): Message {
  const { mailboxId, folder, uid, bodyText } = row;
  const facts = JSON.parse(row.facts) as FactRow[];
  return {
    ...toContent(row),
    id: messageId(row),
    mailboxId,
    folder,
    uid,
    isOwn: row.isOwn === 1,
    facts: facts.map((fact) => toFact(fact, bodyText)),
    quoted: row.quoted === null ? quotingOf(bodyText).quoted : readSpans(row.quoted),
    footers: readSpans(row.footers ?? '[]'),
    extractedDates: facts.flatMap(toMentions),
  };
}

/** In the order asked, each at the place that its id names. Deleted mail is left out. */
export async function readMessages(sql: Sql, ids: readonly string[]): Promise<Message[]> {
  const rows = await sql.query<MessageRow>(
    `SELECT ${CONTENT_COLUMNS}, mailbox_id AS mailboxId, folder, uid, quoted, footers,
       ${FACTS} AS facts
     FROM json_each(?) AS wanted
     CROSS JOIN place ON (mailbox_id, folder, uid) =
       (wanted.value ->> 'mailboxId', wanted.value ->> 'folder', wanted.value ->> 'uid')
     CROSS JOIN mail USING (serial) ${WITH_CONTENT}
     ORDER BY wanted.key`,
    [JSON.stringify(ids.map(placeOf))],
  );
  return rows.map(toMessage);
}

export async function readTotals(sql: Sql): Promise<{ messageCount: number; lastSerial: number }> {
  const [row] = await sql.query<{ messageCount: number; lastSerial: number }>(
    `SELECT ${MESSAGE_COUNT} AS messageCount, ${LAST_SERIAL} AS lastSerial`,
  );
  return row!;
}
