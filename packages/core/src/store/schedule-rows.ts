import type { Day, DayFact, DayRange, Person } from '../model';
import { FACT_LINE } from './fact-text';
import { MENTION_IN_RANGE, mentionRangeParams } from './mentions';
import { shownIdOf } from './message-id';
import type { Sql } from './store';

/** A day fact with what the schedule needs of its mail. Flags are 0 or 1. */
export interface ScheduleRow extends Person, Pick<DayFact, 'field' | 'start' | 'role' | 'time'> {
  /** The first day of the range that it names. */
  date: Day;
  lineText: string;
  lineStart: number;
  lineEnd: number;
  quoted: number;
  serial: number;
  story: number;
  /** Equal for copies of one mail. */
  identity: string;
  messageId: string;
  messageIdHeader: string | null;
  subject: string;
  isSample: number;
  /** A promotion, or mail in Junk or Trash. */
  isUnwanted: number;
  /** The id of the later mail that moved or cancelled this day, or its own if it plans nothing then. */
  changedBy: string | null;
}

/** Every mention of a day of the range, by day and time. A span's time is its first day's. */
export function readScheduleRows(sql: Sql, range: DayRange): Promise<ScheduleRow[]> {
  return sql.query(
    `SELECT max(first_day, ?) AS date, iif(first_day >= ?, fact.time, NULL) AS time,
       field, start, role, quoted, ${FACT_LINE} AS lineText,
       line_start AS lineStart, line_end AS lineEnd,
       serial, coalesce(story, serial) AS story,
       fingerprint || ' ' || coalesce(message_id_header, received_at) AS identity,
       ${shownIdOf('mail.serial')} AS messageId, message_id_header AS messageIdHeader, subject,
       sender_name AS name, coalesce(sender_spelling, sender_address) AS address,
       is_sample AS isSample, promotion OR is_discarded AS isUnwanted,
       iif(fact.changed_by, ${shownIdOf('fact.changed_by')}, NULL) AS changedBy
     FROM fact CROSS JOIN mail USING (serial)
     WHERE ${MENTION_IN_RANGE} AND serial NOT IN leaving
     ORDER BY 1, 2 NULLS LAST, received_at, serial, position`,
    [range.from, range.from, ...mentionRangeParams(range)],
  );
}
