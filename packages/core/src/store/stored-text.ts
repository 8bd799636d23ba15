import type { SqlValue } from '../ports';
import { personOf } from '../text/people';
import type { IndexedText } from './derive';
import type { Sql } from './store';

/** Small enough that tokenizing a page does not freeze the screen. */
const PAGE_SIZE = 50;

export interface StoredText extends IndexedText {
  serial: number;
  receivedAt: string;
}

type Row = Omit<StoredText, 'from' | 'attachmentNames' | 'receivedAt'> & {
  from: string;
  names: string;
  time: number;
};

/** The next page, by rising serial, of the messages that meet `condition`. */
export async function pageOfStoredText(
  sql: Sql,
  afterSerial: number,
  condition: string,
  params: SqlValue[],
): Promise<StoredText[]> {
  const rows = await sql.query<Row>(
    `SELECT serial, sender AS "from", subject, body_text AS bodyText, attachment_names AS names,
       received_at AS time
     FROM message NOT INDEXED JOIN message_body USING (serial)
     WHERE serial > ? AND ${condition} ORDER BY serial LIMIT ${PAGE_SIZE}`,
    [afterSerial, ...params],
  );
  return rows.map(({ names, time, ...text }) => ({
    ...text,
    from: personOf(text.from),
    attachmentNames: JSON.parse(names) as string[],
    receivedAt: new Date(time).toISOString(),
  }));
}
