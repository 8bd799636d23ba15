import type { DayRange } from '../model';
import { mentionsIn } from '../store/mentions';
import { messageId } from '../store/message-id';
import type { Sql } from '../store/store';
import { personOf } from '../text/people';
import type { ScheduleLine } from './search-result';

function wording(line: { date: string; lineText: string }): string {
  return `${line.date} ${line.lineText.replace(/^[\s>＞|]+/, '').trimEnd()}`;
}

/** A quoted line is listed only when the mail that it quotes is not here, and then once. */
export async function scheduleFor(sql: Sql, range: DayRange): Promise<ScheduleLine[]> {
  const rows = await mentionsIn(sql, range);
  const listed = new Set(rows.filter((row) => !row.quoted).map(wording));
  return rows
    .filter((row) => {
      if (!row.quoted) return true;
      const isNew = !listed.has(wording(row));
      listed.add(wording(row));
      return isNew;
    })
    .map((row) => ({
      date: row.date,
      time: row.time,
      lineText: row.lineText,
      offset: row.offset,
      messageId: messageId(row),
      messageIdHeader: row.messageIdHeader,
      from: personOf(row.sender),
      isSample: row.isSample === 1,
    }));
}
