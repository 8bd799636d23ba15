import type { Database, Sql } from '../ports';
import type { StorageFailure } from '../problem-codes';
import { createQueue } from '../queue';

export type { Sql };

/** What the database refused, with SQLite's own message. */
export class StorageError extends Error {
  readonly code: StorageFailure;

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause));
    this.name = 'StorageError';
    this.code = isStorageFull(this) ? 'storageFull' : 'storageFailed';
  }
}

/** expo-sqlite gives SQLITE_FULL only as text. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof Error && /disk is full|SQLITE_FULL|Error code 13\b/i.test(error.message);
}

/** The one connection behind a queue, so that no statement slips into another's transaction. */
export interface Store extends Sql {
  /** Inside `work`, use only the `sql` that it is given. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function refused(error: unknown): never {
  throw new StorageError(error);
}

export function createStore(database: Database): Store {
  const enqueue = createQueue();
  const sql: Sql = {
    query: <Row>(text: string, params?: Parameters<Sql['query']>[1]) =>
      database.query<Row>(text, params).catch(refused),
    exec: (script) => database.exec(script).catch(refused),
  };

  return {
    query: (text, params) => enqueue(() => sql.query(text, params)),
    exec: (script) => enqueue(() => sql.exec(script)),
    close: () => enqueue(() => database.close()),
    transaction: (work) =>
      enqueue(async () => {
        await sql.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(sql);
          await sql.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and refuses to do it again.
          await sql.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
