import type { MailContent, MessagePlace } from '../model';
import { createPacer, type Pace } from '../pacing';
import { formatPerson } from '../text/people';
import { derive, insertDerived, termColumns, type Derived } from './derive';
import { fingerprintOf } from './fingerprint';
import { insertRows } from './insert-rows';
import { messageId } from './message-id';
import type { Sql } from './store';
import { pageOfStoredText } from './stored-text';

export interface PreparedMessage {
  id: string;
  place: MessagePlace;
  content: MailContent;
  fingerprint: number;
  derived: Derived;
}

/** The slow part of storing a message, done outside the transaction. */
export async function prepareMessage(
  place: MessagePlace,
  content: MailContent,
  pace?: Pace,
): Promise<PreparedMessage> {
  return {
    id: messageId(place),
    place,
    content,
    fingerprint: fingerprintOf(content),
    derived: await derive(content, pace),
  };
}

export const LAST_SERIAL = `coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'message'), 0)`;

export async function insertMessages(
  sql: Sql,
  messages: readonly PreparedMessage[],
): Promise<void> {
  if (messages.length === 0) return;
  const [last] = await sql.query<{ serial: number }>(`SELECT ${LAST_SERIAL} AS serial`);
  const firstSerial = (last?.serial ?? 0) + 1;
  await insertRows(
    sql,
    `message (serial, mailbox_id, folder, uid, message_id_header, sender, subject, received_at,
       attachment_names, fingerprint, quoted_spans)`,
    messages.map(({ place, content, fingerprint, derived }, index) => [
      firstSerial + index,
      place.mailboxId,
      place.folder,
      place.uid,
      content.messageIdHeader,
      formatPerson(content.from),
      content.subject,
      new Date(content.receivedAt).getTime(),
      JSON.stringify(content.attachmentNames),
      fingerprint,
      derived.quotedSpans,
    ]),
  );
  await insertRows(
    sql,
    'message_body (serial, truncated, recipients, body_text)',
    messages.map(({ content }, index) => [
      firstSerial + index,
      Number(content.truncated),
      JSON.stringify(content.to.map(formatPerson)),
      content.bodyText,
    ]),
  );
  await insertDerived(
    sql,
    messages.map(({ derived }, index) => ({ serial: firstSerial + index, derived })),
  );
}

export const CLEAR_INDEX = `INSERT INTO term_index (term_index) VALUES ('delete-all')`;

/**
 * Hands FTS5 each message's terms again, to add or to delete them. Unlike `contentless_delete`, that
 * also lowers the totals behind bm25, so that what is left ranks as if it had been imported alone.
 */
async function replayTerms(
  sql: Sql,
  command: 'delete' | null,
  condition: string,
  params: string[],
): Promise<void> {
  const pace = createPacer();
  for (let serial = 0; ;) {
    await pace();
    const page = await pageOfStoredText(sql, serial, condition, params);
    if (page.length === 0) return;
    await insertRows(
      sql,
      'term_index (term_index, rowid, subject, sender, body)',
      page.map((text) => [command, text.serial, ...termColumns(text)]),
    );
    serial = page[page.length - 1]!.serial;
  }
}

export async function deleteMessages(
  sql: Sql,
  scope: { mailboxId: string; folder?: string } | 'all',
): Promise<void> {
  const params =
    scope === 'all' ? [] : [scope.mailboxId, ...(scope.folder === undefined ? [] : [scope.folder])];
  const condition = ['true', 'mailbox_id = ?', 'folder = ?']
    .slice(0, params.length + 1)
    .join(' AND ');
  const [counts] = await sql.query<{ leaving: number; stored: number }>(
    `SELECT (SELECT count(*) FROM message WHERE ${condition}) AS leaving,
       (SELECT total(total) FROM message_count) AS stored`,
    params,
  );
  if (!counts?.leaving) return;
  // Tokenizing is the slow part, so it is done for the smaller side.
  const mostLeave = counts.leaving > counts.stored / 2;
  await (mostLeave ? sql.exec(CLEAR_INDEX) : replayTerms(sql, 'delete', condition, params));
  await sql.query(`DELETE FROM message WHERE ${condition}`, params);
  if (mostLeave) await replayTerms(sql, null, 'true', []);
  await sql.exec('UPDATE upkeep SET traces_left = 1');
}

export async function countMessages(sql: Sql): Promise<Map<string, number>> {
  const rows = await sql.query<{ mailbox_id: string; total: number }>(
    'SELECT * FROM message_count',
  );
  return new Map(rows.map((row) => [row.mailbox_id, row.total]));
}

export async function lastUid(sql: Sql, mailboxId: string, folder: string): Promise<number> {
  const [row] = await sql.query<{ uid: number | null }>(
    'SELECT max(uid) AS uid FROM message WHERE mailbox_id = ? AND folder = ?',
    [mailboxId, folder],
  );
  return row?.uid ?? 0;
}
