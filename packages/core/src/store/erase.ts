// Deleted mail lingers in rows, index segments, free pages and the write-ahead log. Each is cleared
// in steps that need little time and little room, and any step may be repeated after a kill.
import { deleteRows } from './derive';
import { HEADER_COLUMNS } from './details';
import { LISTED } from './places';
import { isStorageFull, type QueuedDatabase, type Sql, type StepPacing } from './store';
import { unlinkMails } from './stories';

/** A quicker step is followed by one of twice its size. */
const STEP_MS = 8;
const ATTENDED_STEP_MS = 2;
/** Where FTS5 keeps its notes of deleted rows: under segment ids from 65,536 up. */
const FIRST_TOMBSTONE = '(65536 << 37)';
/** Merging stops only after writing a page, so among few survivors one step reads nearly all. */
const MAX_DELETED_A_SURVIVOR = 100;
/** Up to 8 MB, rewriting the whole file takes no longer than a few steps. */
const MAX_PAGES_TO_REWRITE = 512;
const MAX_PAGES_A_STEP = 64;

async function valueOf(sql: Sql, query: string): Promise<number> {
  const [row] = await sql.query<Record<string, number>>(query);
  return Object.values(row ?? {})[0] ?? 0;
}

/** Repeats `step` until it returns false, each time as large as the clock and the disk allow. */
async function inSteps(
  database: QueuedDatabase,
  pacing: StepPacing,
  maxSize: number,
  step: (sql: Sql, size: number) => Promise<boolean>,
  onCommit?: () => void,
): Promise<void> {
  let [size, limit] = [1, maxSize];
  for (let hasMore = true; hasMore;) {
    await pacing.turn();
    const start = performance.now();
    try {
      hasMore = await database.transaction((sql) => step(sql, size));
      onCommit?.();
      const isQuick =
        performance.now() - start < (pacing.isAttended() ? ATTENDED_STEP_MS : STEP_MS);
      size = isQuick ? Math.min(limit, size * 2) : Math.ceil(size * 0.7);
    } catch (error) {
      if (!isStorageFull(error) || limit === 1) throw error;
      size = limit = Math.ceil(size / 4);
    }
    await pacing.turn();
    // The log then starts from its beginning again, and never outgrows one step.
    await database.exec('PRAGMA wal_checkpoint(PASSIVE)');
  }
}

/** Hands `work` the leaving mail, a step at a time. */
function forLeaving(
  database: QueuedDatabase,
  pacing: StepPacing,
  work: (sql: Sql, serials: number[]) => Promise<void>,
): Promise<void> {
  let [after, reached] = [0, 0];
  async function step(sql: Sql, count: number): Promise<boolean> {
    const rows = await sql.query<{ serial: number }>(
      'SELECT serial FROM leaving WHERE serial > ? ORDER BY serial LIMIT ?',
      [after, count],
    );
    const serials = rows.map(({ serial }) => serial);
    await work(sql, serials);
    reached = serials[serials.length - 1] ?? after;
    return serials.length > 0;
  }
  return inSteps(database, pacing, 256, step, () => (after = reached));
}

/** Deleting rows moves their neighbours, and SQLite can leave a copy where one stood. */
async function blankRows(sql: Sql, serials: number[]): Promise<void> {
  // While their senders are still known.
  await unlinkMails(sql, serials);
  const blanks = [
    `mail_body SET recipients = '[]', body_text = ''`,
    `mail_detail SET ${HEADER_COLUMNS.map((column) => `${column} = NULL`).join()}`,
    `mail SET subject = '', sender_name = '', sender_address = '', sender_spelling = NULL,
       attachment_names = '[]'`,
    'fact SET line_text = NULL, value = NULL',
  ];
  for (const blank of blanks) {
    await sql.query(`UPDATE ${blank} WHERE serial IN ${LISTED}`, [JSON.stringify(serials)]);
  }
}

/** Parting a story that only deleted mail held together is one write, which may not fit. */
async function leaveStoriesWhole(sql: Sql, serials: number[]): Promise<void> {
  await sql.query(`UPDATE mail SET story = NULL WHERE serial IN ${LISTED}`, [
    JSON.stringify(serials),
  ]);
}

async function deleteLeavingRows(database: QueuedDatabase, pacing: StepPacing): Promise<void> {
  try {
    await forLeaving(database, pacing, blankRows);
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    await forLeaving(database, pacing, leaveStoriesWhole);
    await forLeaving(database, pacing, blankRows);
  }
  // The bodies go first, which makes room for the index's notes of what was deleted.
  await forLeaving(database, pacing, (sql, serials) => deleteRows(sql, ['mail_body'], serials));
  await forLeaving(database, pacing, async (sql, serials) => {
    // Another deletion may have come since the first pass.
    await unlinkMails(sql, serials);
    const tables = [
      'mail_body',
      'mail_detail',
      'fact',
      'uncompared',
      'mail',
      'leaving',
      'term_index',
    ];
    await deleteRows(sql, tables, serials);
  });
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

async function clearIndex(
  database: QueuedDatabase,
  pacing: StepPacing,
  deleted: number,
): Promise<void> {
  const survivors = await valueOf(database, 'SELECT mail_total FROM upkeep');
  if (deleted > survivors * MAX_DELETED_A_SURVIVOR) return database.transaction(dropIndex);
  try {
    await inSteps(database, pacing, 256, mergeIndex);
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

/** The surest way, and it gives all free pages back, but in one step. False without room for a copy. */
export async function rewriteFile(database: QueuedDatabase, isSmall: boolean): Promise<boolean> {
  const rewrite = `DELETE FROM filler; PRAGMA auto_vacuum = INCREMENTAL; VACUUM;
    UPDATE upkeep SET needs_rewrite = 0`;
  try {
    await (isSmall ? database.exec(rewrite) : database.execWithTempFiles(rewrite));
    return true;
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    return false;
  } finally {
    await database.exec('PRAGMA wal_checkpoint(TRUNCATE)');
  }
}

async function clearFreePages(database: QueuedDatabase, pacing: StepPacing): Promise<void> {
  const used = 'SELECT page_count - freelist_count FROM pragma_page_count, pragma_freelist_count';
  const isSmall = (await valueOf(database, used)) <= MAX_PAGES_TO_REWRITE;
  if (isSmall && (await rewriteFile(database, true))) return;
  await database.exec('UPDATE upkeep SET needs_rewrite = 1');
  const canShrink = await valueOf(database, 'PRAGMA auto_vacuum');
  await inSteps(
    database,
    pacing,
    MAX_PAGES_A_STEP,
    canShrink ? releaseFreePages : overwriteFreePages,
  );
}

export async function eraseDeletedMail(
  database: QueuedDatabase,
  pacing: StepPacing,
): Promise<void> {
  // About how many mails were deleted, and at least 1 after any deletion. Merged copies leave no trace to hide.
  const traces = await valueOf(database, 'SELECT traces_left FROM upkeep');
  while (await valueOf(database, 'SELECT 1 FROM leaving LIMIT 1')) {
    await deleteLeavingRows(database, pacing);
  }
  if (traces === 0) return;
  await clearIndex(database, pacing, traces);
  await clearFreePages(database, pacing);
  await database.exec(`PRAGMA wal_checkpoint(TRUNCATE);
    UPDATE upkeep SET traces_left = traces_left - ${traces}`);
}

/** Schema 3's index cannot lose single rows: only its own tokenizer could name their terms. */
export async function retireOldTerms(sql: Sql): Promise<void> {
  await sql.exec(`INSERT INTO old_term_index (old_term_index) VALUES ('delete-all');
    UPDATE upkeep SET has_old_terms = 0, old_terms_hold_traces = 0,
      needs_rewrite = 1, -- the only way for its file to give those pages back
      traces_left = traces_left + old_terms_hold_traces`);
}
