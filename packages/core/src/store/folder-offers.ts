import type { FolderRole } from '../folder-roles';
import { LISTED } from './places';
import type { Sql } from './store';

export function listFolderOffers(sql: Sql): Promise<{ mailboxId: string; role: FolderRole }[]> {
  return sql.query('SELECT mailbox_id AS mailboxId, role FROM folder_offer');
}

export async function openFolderOffer(
  sql: Sql,
  mailboxId: string,
  roles: readonly FolderRole[],
): Promise<void> {
  await sql.query('INSERT INTO folder_offer SELECT ?, value FROM json_each(?)', [
    mailboxId,
    JSON.stringify(roles),
  ]);
}

/** Takes these roles out of the mailbox's offer for good. */
export async function narrowFolderOffer(
  sql: Sql,
  mailboxId: string,
  roles: readonly FolderRole[],
): Promise<void> {
  await sql.query(`DELETE FROM folder_offer WHERE mailbox_id = ? AND role IN ${LISTED}`, [
    mailboxId,
    JSON.stringify(roles),
  ]);
}
