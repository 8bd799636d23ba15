import type { MessageSummary, Person } from '../model';
import { compatibilityForm } from '../text/normalize';
import { placeOf } from './message-id';
import { readSummaries } from './message-reads';
import type { Sql } from './store';

/** Senders whose name or address holds the text: those who write most first, advertisers last. */
export function readSenders(sql: Sql, text: string, limit: number): Promise<Person[]> {
  return sql.query<Person>(
    `SELECT max(sender_name) AS name, sender_address AS address FROM mail
     WHERE sender_address != '' AND NOT is_own AND NOT is_discarded AND serial NOT IN leaving
       AND instr(lower(sender_name) || ' ' || sender_address, lower(?)) > 0
     GROUP BY sender_address
     ORDER BY sum(NOT promotion) DESC, count(*) DESC, sender_address LIMIT ?`,
    [compatibilityForm(text), limit],
  );
}

/** A longer story is a daily notice, of which nobody reads the tail. */
const LONGEST_STORY = 200;

/** What else belongs to a message's story. */
export interface Story {
  /** Newest first. */
  others: MessageSummary[];
  /** The one of them that moves, corrects or cancels what the message says. */
  changedBy: MessageSummary | null;
}

export async function readStory(sql: Sql, id: string): Promise<Story> {
  const place = placeOf(id);
  if (!place) return { others: [], changedBy: null };
  const rows = await sql.query<{ serial: number; isChange: number | null }>(
    `SELECT other.serial, other.serial = own.changed_by AS isChange
     FROM place CROSS JOIN mail AS own USING (serial)
     CROSS JOIN mail AS other ON other.story = own.story AND other.serial != own.serial
     WHERE (mailbox_id, folder, uid) = (?, ?, ?)
     ORDER BY isChange DESC, other.received_at DESC LIMIT ${LONGEST_STORY}`,
    [place.mailboxId, place.folder, place.uid],
  );
  const summaries = await readSummaries(
    sql,
    rows.map(({ serial }) => serial),
  );
  const change = rows.find(({ isChange }) => isChange)?.serial;
  return {
    changedBy: summaries.find(({ serial }) => serial === change) ?? null,
    others: summaries.sort((a, b) => (a.receivedAt < b.receivedAt ? 1 : -1)),
  };
}
