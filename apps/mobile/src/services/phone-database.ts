import type { Database } from '@mailsearch/core';
import { defaultDatabaseDirectory, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { requirePrivateStorage } from '../../modules/private-storage';
import { createStatementCache } from './statement-cache';

const FILE_NAME = 'mail.db';

async function connect(): Promise<Omit<Database, 'erase'>> {
  const connection = await openDatabaseAsync(FILE_NAME, {
    // The default also finalizes FTS5's own statements, which SQLite then frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
    // A shared connection could be mid-transaction after a reload, and is offered to dev tools.
    useNewConnection: true,
  });
  // Android has no temp folder.
  await connection.execAsync(`PRAGMA temp_store_directory = '${defaultDatabaseDirectory}'`);
  const statements = createStatementCache(connection);
  return {
    query: statements.query,
    exec: (script) => connection.execAsync(script),
    async close() {
      await statements.clear();
      await connection.closeAsync();
    },
  };
}

export async function openPhoneDatabase(): Promise<Database> {
  // On Android the manifest bars backups.
  if (Platform.OS === 'ios')
    await requirePrivateStorage().excludeFromBackup(defaultDatabaseDirectory);
  let open = await connect();
  return {
    query: (sql, params) => open.query(sql, params),
    exec: (script) => open.exec(script),
    close: () => open.close(),
    async erase() {
      await open.close();
      try {
        // SQLite itself removes a log that it finds beside an empty database.
        await deleteDatabaseAsync(FILE_NAME);
      } finally {
        open = await connect();
      }
    },
  };
}
