import { isStorageFull, type Store } from './store';

/** Deleted rows linger in old index segments, free space and the write-ahead log until this runs. */
export async function eraseTraces(store: Store): Promise<void> {
  try {
    await store.exec(`
      INSERT INTO term_index (term_index) VALUES ('optimize');
      VACUUM;
      PRAGMA wal_checkpoint(TRUNCATE);
      UPDATE upkeep SET traces_left = 0;
    `);
  } catch (error) {
    // Rewriting needs room. The mail is deleted all the same, and the next launch tries again.
    if (!isStorageFull(error)) throw error;
  }
}
