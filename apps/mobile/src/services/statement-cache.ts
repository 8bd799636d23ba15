import type { SqlValue } from '@mailsearch/core';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/** One commit of an import runs over 30 statements. Each one keeps its last parameters alive. */
const CAPACITY = 64;

export interface StatementCache {
  query<Row>(sql: string, params?: readonly SqlValue[]): Promise<Row[]>;
  clear(): Promise<void>;
}

/** A kept statement saves two trips to native code: a write then takes one, and a read three. */
export function createStatementCache(connection: SQLiteDatabase): StatementCache {
  /** Least recently used first. A running statement is taken out, as it has only one cursor. */
  const idle = new Map<string, SQLiteStatement>();

  function take(sql: string): SQLiteStatement | undefined {
    const statement = idle.get(sql);
    idle.delete(sql);
    return statement;
  }

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    const [oldest = sql] = idle.keys();
    const displaced = take(sql) ?? (idle.size === CAPACITY ? take(oldest) : undefined);
    idle.set(sql, statement);
    await displaced?.finalizeAsync();
  }

  return {
    async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = take(sql) ?? (await connection.prepareAsync(sql));
      let rows: Row[];
      try {
        rows = await (await statement.executeAsync<Row>([...params])).getAllAsync();
      } catch (error) {
        // Finalizing frees a failed statement, and then repeats its error.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
      await keep(sql, statement);
      return rows;
    },
    async clear() {
      for (const sql of [...idle.keys()]) await take(sql)?.finalizeAsync();
    },
  };
}
