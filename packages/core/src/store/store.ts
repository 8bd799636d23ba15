import type { Database } from '../ports';
import { createQueue } from '../queue';

export type Sql = Pick<Database, 'query' | 'exec'>;

/** The one connection behind a queue, so that no statement slips into another's transaction. */
export interface Store extends Sql {
  /** Inside `work`, use only the `sql` that it is given. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createStore(database: Database): Store {
  const enqueue = createQueue();

  return {
    query: (sql, params) => enqueue(() => database.query(sql, params)),
    exec: (script) => enqueue(() => database.exec(script)),
    close: () => enqueue(() => database.close()),
    transaction: (work) =>
      enqueue(async () => {
        await database.exec('BEGIN IMMEDIATE');
        try {
          const result = await work(database);
          await database.exec('COMMIT');
          return result;
        } catch (error) {
          // After a full disk SQLite has already rolled back, and refuses to do it again.
          await database.exec('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** expo-sqlite gives SQLITE_FULL only as text. */
export function isStorageFull(error: unknown): boolean {
  return error instanceof Error && /disk is full|SQLITE_FULL|Error code 13\b/i.test(error.message);
}
