import type { Insight } from '../insight/read-insight';
import type { MailContent } from '../model';
import type { Sql } from './store';

export interface MailToLink {
  serial: number;
  content: MailContent;
  insight: Insight;
}

/** Call it once the mails' rows and facts are written. A mail that was linked is linked anew. */
export async function linkMails(sql: Sql, mails: readonly MailToLink[]): Promise<void> {
  await unlinkMails(
    sql,
    mails.map(({ serial }) => serial),
  );
}

/** Call it before the mails' rows are deleted. */
export async function unlinkMails(sql: Sql, serials: readonly number[]): Promise<void> {
  await sql.query(
    'UPDATE mail SET story = NULL, changed_by = NULL WHERE serial IN (SELECT value FROM json_each(?))',
    [JSON.stringify(serials)],
  );
}
