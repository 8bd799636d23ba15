import type { Mailbox } from '../model';
import { statusAfter, type ImportProblem } from '../problem-codes';
import { listFolders, type Folder } from './folders';
import { releaseKey } from './keychain-keys';
import { SAMPLE_MAILBOX_ID } from './messages';
import { deleteMessages, reviewAddresses } from './places';
import type { Sql } from './store';

export { SAMPLE_MAILBOX_ID };
/** Holds mail that was added from files. */
export const LOCAL_MAILBOX_ID = 'local';

export interface StoredMailbox extends Mailbox {
  /** The user name that the server accepted. */
  loginName: string;
  /** What went wrong in the last import: the mailbox as a whole first, then single folders. */
  problems: ImportProblem[];
}

export type MailboxAccount = Pick<
  StoredMailbox,
  'id' | 'email' | 'userName' | 'loginName' | 'host' | 'port' | 'tls' | 'credentialRef'
>;

interface MailboxRow extends Omit<MailboxAccount, 'tls'> {
  tls: number;
  isSample: number;
  lastSyncAt: string | null;
  problems: string;
}

function toMailbox(row: MailboxRow, folders: Folder[]): StoredMailbox {
  const problems = JSON.parse(row.problems) as ImportProblem[];
  const opened = folders.filter((folder) => folder.uidValidity !== null);
  return {
    ...row,
    tls: row.tls === 1,
    isSample: row.isSample === 1,
    problems,
    status: statusAfter(problems),
    folders: folders.map((folder) => folder.name),
    lastUidByFolder: Object.fromEntries(opened.map((it) => [it.name, it.lastUid])),
    uidValidityByFolder: Object.fromEntries(opened.map((it) => [it.name, it.uidValidity ?? 0])),
  };
}

/** In the order added. */
export async function listMailboxes(sql: Sql): Promise<StoredMailbox[]> {
  const rows = await sql.query<MailboxRow>(
    `SELECT id, email, user_name AS userName, login_name AS loginName, host, port, tls,
       credential_ref AS credentialRef, is_sample AS isSample, last_sync_at AS lastSyncAt, problems
     FROM mailbox ORDER BY rowid`,
  );
  return Promise.all(rows.map(async (row) => toMailbox(row, await listFolders(sql, row.id))));
}

/** The mailboxes that have a server. */
export async function listRealMailboxes(sql: Sql): Promise<StoredMailbox[]> {
  return (await listMailboxes(sql)).filter((mailbox) => mailbox.credentialRef !== '');
}

/** Creates one of the two mailboxes that are never synced, unless it exists. */
export async function ensureUnsyncedMailbox(
  sql: Sql,
  id: typeof SAMPLE_MAILBOX_ID | typeof LOCAL_MAILBOX_ID,
): Promise<void> {
  await sql.query('INSERT OR IGNORE INTO mailbox (id, is_sample) VALUES (?, ?)', [
    id,
    Number(id === SAMPLE_MAILBOX_ID),
  ]);
}

/** Inserts or updates. The problems of the old settings no longer apply. */
export async function saveAccount(sql: Sql, account: MailboxAccount): Promise<void> {
  const { id, email, userName, loginName, host, port, tls, credentialRef } = account;
  const [before] = await sql.query<{ email: string }>(
    'INSERT INTO mailbox (id, is_sample) VALUES (?, 0) ON CONFLICT DO UPDATE SET id = id RETURNING email',
    [id],
  );
  await sql.query(
    `UPDATE mailbox SET email = ?, user_name = ?, login_name = ?, host = ?, port = ?, tls = ?,
       credential_ref = ?, problems = '[]'
     WHERE id = ?`,
    [email, userName, loginName, host, port, Number(tls), credentialRef, id],
  );
  if (before?.email !== email) await reviewAddresses(sql, [before?.email ?? '', email]);
}

/** A null `syncedAt` keeps the time of the last import that came to its end. */
export async function saveOutcome(
  sql: Sql,
  id: string,
  problems: readonly ImportProblem[],
  syncedAt: string | null,
): Promise<void> {
  await sql.query(
    'UPDATE mailbox SET problems = ?, last_sync_at = coalesce(?, last_sync_at) WHERE id = ?',
    [JSON.stringify(problems), syncedAt, id],
  );
}

export async function saveStopped(sql: Sql, id: string, isStopped: boolean): Promise<void> {
  const flag = Number(isStopped);
  await sql.query('UPDATE mailbox SET is_stopped = ? WHERE id = ? AND is_stopped != ?', [
    flag,
    id,
    flag,
  ]);
}

/** Leaves the mailbox as if nothing had ever been imported, and without folders. */
export async function emptyMailbox(sql: Sql, id: string): Promise<void> {
  await deleteMessages(sql, { mailboxId: id });
  await sql.query('DELETE FROM folder WHERE mailbox_id = ?', [id]);
  await sql.query('UPDATE mailbox SET last_sync_at = NULL WHERE id = ?', [id]);
}

/** With its mail, folders and pending UIDs. Its keychain key is released. */
export async function deleteMailbox(sql: Sql, id: string): Promise<void> {
  await deleteMessages(sql, { mailboxId: id });
  const [row] = await sql.query<{ key: string; email: string }>(
    'DELETE FROM mailbox WHERE id = ? RETURNING credential_ref AS key, email',
    [id],
  );
  if (!row) return;
  // Its address is a trace too, also where it had no mail.
  await sql.exec('UPDATE upkeep SET traces_left = traces_left + 1');
  await releaseKey(sql, row.key);
  await reviewAddresses(sql, [row.email]);
}
