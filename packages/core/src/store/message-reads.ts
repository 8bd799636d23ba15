import { daysIn } from '../dates/days';
import { BLANK_MAIL } from '../mail/blank-mail';
import type { Day, Message, MessagePlace, MessageSummary } from '../model';
import { personOf } from '../text/people';
import { messageId, placeOf } from './message-id';
import { LAST_SERIAL } from './messages';
import type { Sql } from './store';

export const SUMMARY_COLUMNS = `serial, mailbox_id AS mailboxId, folder, uid,
  message_id_header AS messageIdHeader, sender, subject, received_at AS time,
  attachment_names AS names, fingerprint,
  (SELECT is_sample FROM mailbox WHERE id = mailbox_id) AS isSample`;

export interface SummaryRow extends MessagePlace {
  serial: number;
  messageIdHeader: string | null;
  sender: string;
  subject: string;
  time: number;
  names: string;
  fingerprint: number;
  isSample: number;
}

export function toSummary(row: SummaryRow): MessageSummary {
  return {
    id: messageId(row),
    serial: row.serial,
    messageIdHeader: row.messageIdHeader,
    from: personOf(row.sender),
    subject: row.subject,
    receivedAt: new Date(row.time).toISOString(),
    hasAttachments: row.names !== '[]',
    isSample: row.isSample === 1,
    sentTo: null,
    promotion: false,
    story: row.serial,
    changedBy: null,
  };
}

interface MessageRow extends SummaryRow {
  truncated: number;
  recipients: string;
  bodyText: string;
  mentions: string;
}

function toMessage(row: MessageRow): Message {
  const mentions = JSON.parse(row.mentions) as [number, Day, Day, string][];
  return {
    ...BLANK_MAIL,
    isOwn: false,
    facts: [],
    quoted: [],
    footers: [],
    id: messageId(row),
    mailboxId: row.mailboxId,
    folder: row.folder,
    uid: row.uid,
    messageIdHeader: row.messageIdHeader,
    from: personOf(row.sender),
    to: (JSON.parse(row.recipients) as string[]).map(personOf),
    subject: row.subject,
    receivedAt: new Date(row.time).toISOString(),
    bodyText: row.bodyText,
    truncated: row.truncated === 1,
    attachmentNames: JSON.parse(row.names) as string[],
    extractedDates: mentions.flatMap(([offset, from, to, lineText]) =>
      daysIn({ from, to }).map((date) => ({ date, lineText, offset })),
    ),
  };
}

export async function readMessages(sql: Sql, ids: readonly string[]): Promise<Message[]> {
  const rows = await sql.query<MessageRow>(
    `SELECT ${SUMMARY_COLUMNS}, truncated, recipients, body_text AS bodyText,
       (SELECT json_group_array(json_array(start, first_day, last_day, line_text))
        FROM mention WHERE mention.serial = message.serial) AS mentions
     FROM json_each(?) AS place
     CROSS JOIN message ON (mailbox_id, folder, uid) =
       (place.value ->> 'mailboxId', place.value ->> 'folder', place.value ->> 'uid')
     JOIN message_body USING (serial)
     ORDER BY place.key`,
    [JSON.stringify(ids.map(placeOf))],
  );
  return rows.map(toMessage);
}

export async function readNewest(sql: Sql, limit: number): Promise<MessageSummary[]> {
  const rows = await sql.query<SummaryRow>(
    `SELECT min(serial), ${SUMMARY_COLUMNS}
     FROM (SELECT * FROM message ORDER BY received_at DESC LIMIT ? * 4)
     GROUP BY fingerprint, message_id_header ORDER BY received_at DESC, serial DESC LIMIT ?`,
    [limit, limit],
  );
  return rows.map(toSummary);
}

export const MESSAGE_COUNT = '(SELECT coalesce(sum(total), 0) FROM message_count)';

export async function readTotals(sql: Sql): Promise<{ messageCount: number; lastSerial: number }> {
  const [row] = await sql.query<{ messageCount: number; lastSerial: number }>(
    `SELECT ${MESSAGE_COUNT} AS messageCount, ${LAST_SERIAL} AS lastSerial`,
  );
  return row!;
}
