import type { Database } from '../ports';
import { MAILBOXES } from './migrations/001-mailboxes';
import { MESSAGES } from './migrations/002-messages';
import { SETTINGS } from './migrations/003-settings';
import { createStore, type Store } from './store';

/** Position + 1 is the schema version. A released migration never changes: add the next one. */
const MIGRATIONS = [MAILBOXES, MESSAGES, SETTINGS];

export class NewerSchemaError extends Error {
  constructor() {
    super('The database was written by a newer version of the app');
    this.name = 'NewerSchemaError';
  }
}

export async function openStore(database: Database): Promise<Store> {
  const store = createStore(database);
  const [row] = await store.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchemaError();

  await store.exec(`
    PRAGMA page_size = 16384;
    PRAGMA journal_mode = WAL;
    PRAGMA wal_autocheckpoint = 256; -- 4 MB: a larger checkpoint holds up searches
    PRAGMA synchronous = NORMAL;
    PRAGMA foreign_keys = ON;
  `);
  if (version < MIGRATIONS.length) {
    await store.transaction((sql) =>
      sql.exec(
        `${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`,
      ),
    );
  }
  return store;
}
