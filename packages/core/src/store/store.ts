import type { Database, Sql } from '../ports';
import type { StorageFailure } from '../problem-codes';
import { createQueue } from '../queue';

export type { Sql };

/** expo-sqlite gives SQLite's result codes only as text. */
function failureOf(message: string): StorageFailure {
  if (/disk is full|SQLITE_FULL|Error code 13\b/i.test(message)) return 'storageFull';
  // Not "malformed" alone, which SQLite also says of JSON.
  const isDamage = /image is malformed|malformed database|not a database|corrupt/i.test(message);
  return isDamage ? 'storageDamaged' : 'storageFailed';
}

/** What the database refused, with SQLite's own message. */
export class StorageError extends Error {
  readonly code: StorageFailure;

  constructor(cause: unknown) {
    super(cause instanceof Error ? cause.message : String(cause));
    this.name = 'StorageError';
    this.code = failureOf(this.message);
  }
}

export function isDamaged(error: unknown): boolean {
  return error instanceof StorageError && error.code === 'storageDamaged';
}

export function isStorageFull(error: unknown): boolean {
  return error instanceof StorageError && error.code === 'storageFull';
}

/** The one connection behind a queue, so that no statement slips into another's transaction. */
export interface QueuedDatabase extends Sql {
  /** Inside `work`, use only the `sql` that it is given. */
  transaction<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** Removes the files, and has `prepare` set up the empty database before anything reads it. */
  erase(prepare: (sql: Sql) => Promise<void>): Promise<void>;
  /** For a script whose temporary data would not fit in memory. */
  execWithTempFiles(script: string): Promise<void>;
  /** Counts up with each call of those two, after which the temporary tables are gone. */
  connection(): number;
  close(): Promise<void>;
}

export interface UpkeepProgress {
  work: 'rebuilding' | 'erasing';
  /** From 0 to 1; null where it is not known. */
  share: number | null;
  /** What made it pause. It tries again at the next launch, import or deletion. */
  failure: StorageFailure | 'unexpected' | null;
}

/** The work behind a working search: erasing deleted mail, deriving stale mail, comparing old. */
export interface Upkeep {
  /** Starts whatever waits, and resolves when it is done or has paused. Never rejects. */
  finish(): Promise<void>;
  /** Call it after a deletion. As `finish`, but a long erasure goes on after it has resolved. */
  eraseTraces(): Promise<void>;
  /**
   * After the upgrade or a deletion, rewrites a large file if there is room. It holds up searches
   * for seconds, so call it when the app leaves the screen. Never rejects.
   */
  compact(): Promise<void>;
  /** Null while there is nothing to do. The same object until it changes. */
  progress(): UpkeepProgress | null;
  /** Returns the function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

/** How the steps of upkeep keep out of a search's way. */
export interface StepPacing extends Pick<Store, 'isAttended'> {
  /** Resolves when nobody else needs the thread or the database. */
  turn(): Promise<void>;
}

export interface Store extends Omit<QueuedDatabase, 'erase' | 'execWithTempFiles'> {
  /** The device's, for reading dates. */
  locale: string;
  upkeep: Upkeep;
  /** Runs a search of several queries. `searchesDone` waits for it. */
  searching<Result>(search: () => Promise<Result>): Promise<Result>;
  /** For an import to wait on: the searches under way have ended, or have had a second. */
  searchesDone(): Promise<void>;
  /** Whether the owner has just searched. The next search waits for any commit, so keep it small. */
  isAttended(): boolean;
  /** Leaves an empty database, with no trace of the old one. It needs no free room. */
  erase(): Promise<void>;
}

function refused(error: unknown): never {
  throw new StorageError(error);
}

export async function transact<Result>(
  sql: Sql,
  work: (sql: Sql) => Promise<Result>,
): Promise<Result> {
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
}

export function queueDatabase(database: Database): QueuedDatabase {
  const enqueue = createQueue();
  let connection = 0;
  const sql: Sql = {
    query: <Row>(text: string, params?: Parameters<Sql['query']>[1]) =>
      database.query<Row>(text, params).catch(refused),
    exec: (script) => database.exec(script).catch(refused),
  };

  return {
    query: (text, params) => enqueue(() => sql.query(text, params)),
    exec: (script) => enqueue(() => sql.exec(script)),
    close: () => enqueue(() => database.close()),
    transaction: (work) => enqueue(() => transact(sql, work)),
    connection: () => connection,
    execWithTempFiles: (script) =>
      enqueue(async () => {
        connection++;
        await sql.exec('PRAGMA temp_store = FILE');
        await sql.exec(script).finally(() => sql.exec('PRAGMA temp_store = MEMORY'));
      }),
    erase(prepare) {
      connection++;
      return enqueue(async () => {
        await database.erase().catch(refused);
        await prepare(sql);
      });
    },
  };
}
