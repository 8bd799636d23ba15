// Deleted mail lingers in rows, index segments, free pages and the write-ahead log. Each is cleared
// in steps that need little time and little room, and any step may be repeated after a kill.
import { deleteRows } from './derive';
import { isStorageFull, type QueuedDatabase, type Sql } from './store';
import { unlinkMails } from './stories';

type Turn = () => Promise<void>;

const STEP_MS = 8;
/** Where FTS5 keeps its notes of deleted rows: under segment ids from 65,536 up. */
const FIRST_TOMBSTONE = '(65536 << 37)';
/** Merging stops only after writing a page, so among few survivors one step reads nearly all. */
const MAX_DELETED_A_SURVIVOR = 100;
/** Rewriting a database of up to 4 MB takes no longer than a few steps. */
const MAX_PAGES_TO_REWRITE = 256;
const MAX_PAGES_A_STEP = 64;

async function valueOf(sql: Sql, query: string): Promise<number> {
  const [row] = await sql.query<Record<string, number>>(query);
  return Object.values(row ?? {})[0] ?? 0;
}

/** Repeats `step` until it returns false, each time as large as the clock and the disk allow. */
async function inSteps(
  database: QueuedDatabase,
  turn: Turn,
  maxSize: number,
  step: (sql: Sql, size: number) => Promise<boolean>,
): Promise<void> {
  let [size, limit] = [1, maxSize];
  for (let hasMore = true; hasMore;) {
    await turn();
    const start = performance.now();
    try {
      hasMore = await database.transaction((sql) => step(sql, size));
      const isQuick = performance.now() - start < STEP_MS;
      size = isQuick ? Math.min(limit, size * 2) : Math.ceil(size * 0.7);
    } catch (error) {
      if (!isStorageFull(error) || limit === 1) throw error;
      size = limit = Math.ceil(size / 4);
    }
    // The log then starts from its beginning again, and never outgrows one step.
    await database.exec('PRAGMA wal_checkpoint(PASSIVE)');
  }
}

async function deleteLeavingRows(sql: Sql, count: number): Promise<boolean> {
  const rows = await sql.query<{ serial: number }>('SELECT serial FROM leaving LIMIT ?', [count]);
  const serials = rows.map(({ serial }) => serial);
  if (serials.length === 0) return false;
  await unlinkMails(sql, serials);
  const tables = ['mail_body', 'mail_detail', 'fact', 'mail', 'leaving', 'term_index'];
  await deleteRows(sql, tables, serials);
  return true;
}

/** A merge of all segments leaves the deleted rows' terms out, and frees its input as it goes. */
async function mergeIndex(sql: Sql, pages: number): Promise<boolean> {
  const tombstone = `SELECT 1 FROM term_index_data WHERE id >= ${FIRST_TOMBSTONE} LIMIT 1`;
  if (!(await valueOf(sql, tombstone))) return false;
  const merge = 'INSERT INTO term_index (term_index, rank) VALUES';
  const before = await valueOf(sql, 'SELECT total_changes()');
  await sql.exec(`${merge} ('merge', ${pages})`);
  // Fewer than two changes mean that no merge was under way; a negative count starts a whole one.
  const changes = (await valueOf(sql, 'SELECT total_changes()')) - before;
  if (changes < 2) await sql.exec(`${merge} ('merge', -${pages})`);
  return true;
}

/** The mail that is left is then indexed again, newest first. */
async function dropIndex(sql: Sql): Promise<void> {
  await sql.exec(`INSERT INTO term_index (term_index) VALUES ('delete-all');
    UPDATE upkeep SET versions = ''`);
}

async function clearIndex(database: QueuedDatabase, turn: Turn, deleted: number): Promise<void> {
  const survivors = await valueOf(database, 'SELECT mail_total FROM upkeep');
  if (deleted > survivors * MAX_DELETED_A_SURVIVOR) return database.transaction(dropIndex);
  try {
    await inSteps(database, turn, 256, mergeIndex);
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    await database.transaction(dropIndex);
  }
}

async function releaseFreePages(sql: Sql, pages: number): Promise<boolean> {
  await sql.exec(`PRAGMA incremental_vacuum(${pages})`);
  return (await valueOf(sql, 'PRAGMA freelist_count')) > 0;
}

/** For a file from schema 3, which cannot shrink in steps: its free pages are filled with zeros. */
async function overwriteFreePages(sql: Sql, pages: number): Promise<boolean> {
  // A new row may need pages for the table too. The last pages go to a row that takes the first
  // one's place and so needs none, and the file does not grow.
  const isLast = (await valueOf(sql, 'PRAGMA freelist_count')) < pages + 3;
  if (isLast) await sql.exec('DELETE FROM filler WHERE id = 1');
  // A row keeps an eighth of a page in the table, and four bytes of each further page link them.
  await sql.query(
    `INSERT INTO filler SELECT ?, zeroblob(page_size / 8 + coalesce(?, freelist_count) * (page_size - 4))
     FROM pragma_page_size, pragma_freelist_count WHERE freelist_count > 0`,
    isLast ? [1, null] : [null, pages],
  );
  if (isLast) await sql.exec('DELETE FROM filler');
  return !isLast;
}

async function clearFreePages(database: QueuedDatabase, turn: Turn): Promise<void> {
  const used = 'SELECT page_count - freelist_count FROM pragma_page_count, pragma_freelist_count';
  if ((await valueOf(database, used)) <= MAX_PAGES_TO_REWRITE) {
    try {
      return await database.exec('DELETE FROM filler; PRAGMA auto_vacuum = INCREMENTAL; VACUUM');
    } catch (error) {
      if (!isStorageFull(error)) throw error;
    }
  }
  const canShrink = await valueOf(database, 'PRAGMA auto_vacuum');
  await inSteps(
    database,
    turn,
    MAX_PAGES_A_STEP,
    canShrink ? releaseFreePages : overwriteFreePages,
  );
}

export async function eraseDeletedMail(database: QueuedDatabase, turn: Turn): Promise<void> {
  // How many mails were deleted, plus one for each deletion. Merged copies leave no trace to hide.
  const traces = await valueOf(database, 'SELECT traces_left FROM upkeep');
  await inSteps(database, turn, 256, deleteLeavingRows);
  if (traces === 0) return;
  await clearIndex(database, turn, traces - 1);
  await clearFreePages(database, turn);
  await database.exec(`PRAGMA wal_checkpoint(TRUNCATE);
    UPDATE upkeep SET traces_left = traces_left - ${traces}`);
}

/** Schema 3's index cannot lose single rows: only its own tokenizer could name their terms. */
export async function retireOldTerms(sql: Sql): Promise<void> {
  await sql.exec(`INSERT INTO old_term_index (old_term_index) VALUES ('delete-all');
    UPDATE upkeep SET has_old_terms = 0, old_terms_hold_traces = 0,
      traces_left = traces_left + old_terms_hold_traces`);
}
