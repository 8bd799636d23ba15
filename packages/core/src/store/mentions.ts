import { addDays } from '../dates/days';
import { MAX_SPAN_DAYS } from '../dates/limits';
import type { Day, DayRange, MessagePlace } from '../model';
import type { Sql } from './store';

/** The lower bound on `first_day` lets the index skip the past. */
export const MENTION_IN_RANGE = 'first_day BETWEEN ? AND ? AND last_day >= ?';

export function mentionRangeParams({ from, to }: DayRange): Day[] {
  return [addDays(from, -MAX_SPAN_DAYS), to, from];
}

export interface MentionRow extends MessagePlace {
  date: Day;
  time: string | null;
  lineText: string;
  offset: number;
  quoted: number;
  messageIdHeader: string | null;
  sender: string;
  isSample: number;
}

/** Each line that names a day of the range, once for all copies of its mail, by day and time. */
export function mentionsIn(sql: Sql, range: DayRange): Promise<MentionRow[]> {
  return sql.query(
    `SELECT min(max(first_day, ?) || coalesce(time, '24:00') || printf(' %12d', place.position)) AS earliest,
       max(first_day, ?) AS date, time, line_text AS lineText, start AS "offset", quoted,
       mailbox_id AS mailboxId, folder, uid, message_id_header AS messageIdHeader,
       sender_name || ' <' || sender_address || '>' AS sender, is_sample AS isSample
     FROM fact JOIN mail USING (serial) JOIN place USING (serial)
     WHERE field = 'body' AND ${MENTION_IN_RANGE}
     GROUP BY serial, line_text, quoted
     ORDER BY date, time NULLS LAST, received_at, serial, start`,
    [range.from, range.from, ...mentionRangeParams(range)],
  );
}
