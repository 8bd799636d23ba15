import { rmSync } from 'node:fs';
import type { Database, SqlValue } from '@mailsearch/core/ports';
import Sqlite from 'better-sqlite3';

const MAX_KEPT_STATEMENTS = 64;

export function openNodeDatabase(file = ':memory:'): Database {
  let connection = new Sqlite(file);
  // The phone's adapter keeps its statements too. Least recently used first.
  const kept = new Map<string, Sqlite.Statement<[readonly SqlValue[]]>>();
  return {
    async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = kept.get(sql) ?? connection.prepare<[readonly SqlValue[]]>(sql);
      if (!kept.delete(sql) && kept.size === MAX_KEPT_STATEMENTS)
        kept.delete(kept.keys().next().value!);
      kept.set(sql, statement);
      if (statement.reader) return statement.all(params) as Row[];
      statement.run(params);
      return [];
    },
    async exec(script) {
      connection.exec(script);
    },
    async erase() {
      kept.clear();
      connection.close();
      if (!connection.memory) {
        for (const suffix of ['', '-wal', '-shm']) rmSync(file + suffix, { force: true });
      }
      connection = new Sqlite(file);
    },
    async close() {
      connection.close();
    },
  };
}
