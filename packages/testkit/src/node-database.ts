import { rmSync } from 'node:fs';
import type { Database, SqlValue } from '@mailsearch/core/ports';
import Sqlite from 'better-sqlite3';

export function openNodeDatabase(file = ':memory:'): Database {
  let connection = new Sqlite(file);
  return {
    async query<Row>(sql: string, params: readonly SqlValue[] = []): Promise<Row[]> {
      const statement = connection.prepare<SqlValue[], Row>(sql);
      if (statement.reader) return statement.all(...params);
      statement.run(...params);
      return [];
    },
    async exec(script) {
      connection.exec(script);
    },
    async erase() {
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
