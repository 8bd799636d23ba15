import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openNodeDatabase } from './node-database';

export interface DatabaseFiles {
  path: string;
  /** Of the database and its log together. */
  bytes(): number;
  /** The index compresses a term's beginning, so only the word's end is looked for. */
  hold(word: string): boolean;
  remove(): void;
}

/** A place for a database, which starts with these bytes. */
export function databaseFiles(content?: Uint8Array): DatabaseFiles {
  const folder = mkdtempSync(join(tmpdir(), 'database-'));
  const path = join(folder, 'mail.db');
  if (content) writeFileSync(path, content);
  const files = (): string[] => [path, `${path}-wal`].filter((file) => existsSync(file));
  return {
    path,
    bytes: () => files().reduce((sum, file) => sum + statSync(file).size, 0),
    hold: (word) => files().some((file) => readFileSync(file).includes(word.slice(-8))),
    remove: () => rmSync(folder, { recursive: true }),
  };
}

/** Overwrites the first page of a table or an index, in a database that is closed. */
export async function damageTable(path: string, name: string): Promise<void> {
  const database = openNodeDatabase(path);
  const [page] = await database.query<{ end: number; size: number }>(
    `SELECT rootpage * page_size AS end, page_size AS size FROM sqlite_schema, pragma_page_size
     WHERE name = ?`,
    [name],
  );
  await database.close();
  writeFileSync(path, readFileSync(path).fill('damage', page!.end - page!.size, page!.end));
}

/**
 * What version 0.1.0 (commit 3c6c78a) wrote after importing `SCHEMA_3_SERVERS`, turning AI answers
 * off and saving a server.
 */
export function schema3Database(): Uint8Array {
  return gunzipSync(readFileSync(new URL('../fixtures/schema-3.db.gz', import.meta.url)));
}
