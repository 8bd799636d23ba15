import type { Database, SqlValue } from '../ports';
import { waitAtMost } from '../time-limit';
import { LAST_SERIAL } from './message-reads';
import { MAILBOXES } from './migrations/001-mailboxes';
import { MESSAGES } from './migrations/002-messages';
import { SETTINGS } from './migrations/003-settings';
import { MAIL } from './migrations/004-mail';
import { STORIES } from './migrations/005-stories';
import { REFRESH } from './migrations/006-refresh';
import { FOLDER_OFFERS } from './migrations/007-folder-offers';
import { SCHEMA_3_MAIL } from './migrations/008-schema-3-mail';
import { reviewAllPlaces } from './places';
import { listStaleMail } from './rebuild';
import { queueDatabase, transact, type Sql, type Store } from './store';
import { createUpkeep } from './upkeep';

/** Position + 1 is the schema version. A released migration never changes: add the next one. */
const MIGRATIONS = [
  MAILBOXES,
  MESSAGES,
  SETTINGS,
  MAIL,
  STORIES,
  REFRESH,
  FOLDER_OFFERS,
  SCHEMA_3_MAIL,
];

/** No longer, since a search may itself be waiting for the import's transaction. */
const RIGHT_OF_WAY_MS = 1000;

export class NewerSchemaError extends Error {
  constructor() {
    super('The database was written by a newer version of the app');
    this.name = 'NewerSchemaError';
  }
}

/** All migrations share one transaction, so a kill or a full disk leaves the database as it was. */
async function migrate(sql: Sql): Promise<void> {
  const [row] = await sql.query<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerSchemaError();

  if (version === 0) await sql.exec('PRAGMA page_size = 16384; PRAGMA auto_vacuum = INCREMENTAL');
  await sql.exec(`
    PRAGMA journal_mode = WAL;
    PRAGMA wal_autocheckpoint = 0; -- a migration's checkpoint can wait for the first screen
    PRAGMA journal_size_limit = 8388608;
    PRAGMA synchronous = NORMAL;
    PRAGMA secure_delete = FAST; -- clears what is deleted from a page that stays in use
    PRAGMA foreign_keys = ON;
    PRAGMA temp_store = MEMORY; -- no mail in a temporary file, and a search needs no free room
  `);
  if (version < MIGRATIONS.length) {
    await transact(sql, async () => {
      await sql.exec(MIGRATIONS.slice(version).join('\n'));
      if (version === 0) await listStaleMail(sql);
      if (version === 3) await reviewAllPlaces(sql);
      await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  // 4 MB: a larger checkpoint holds up searches.
  await sql.exec('PRAGMA wal_autocheckpoint = 256');
}

/** Opens at once. What is left to erase or to derive is then done in the background. */
export async function openStore(database: Database, locale = 'en-US'): Promise<Store> {
  const queued = queueDatabase(database);
  await migrate(queued);
  const upkeep = createUpkeep(queued, locale);
  void upkeep.finish();

  async function erase(): Promise<void> {
    const [last] = await queued
      .query<{ serial: number }>(`SELECT ${LAST_SERIAL} AS serial`)
      .catch(() => []);
    await queued.erase(async (sql) => {
      await migrate(sql);
      // Whatever remembers a serial must not take a later mail for it.
      await sql.query(`INSERT INTO sqlite_sequence VALUES ('mail', CAST(? AS INTEGER))`, [
        last?.serial ?? 0,
      ]);
    });
  }

  let searches = Promise.resolve();
  return {
    ...queued,
    locale,
    upkeep,
    isAttended: upkeep.isAttended,
    searching(search) {
      upkeep.noteSearch();
      const result = search();
      const done = waitAtMost(result, RIGHT_OF_WAY_MS);
      searches = searches.then(() => done);
      return result;
    },
    searchesDone: () => searches,
    query<Row>(text: string, params?: readonly SqlValue[]) {
      upkeep.giveWay();
      return queued.query<Row>(text, params).finally(upkeep.giveWay);
    },
    erase: () => upkeep.halt(erase),
    close: () => upkeep.halt(queued.close),
  };
}
