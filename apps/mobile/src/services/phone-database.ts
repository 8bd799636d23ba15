import type { Database } from '@mailsearch/core';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { requirePrivateStorage } from '../../modules/private-storage';
import { createStatementCache } from './statement-cache';

const FILE_NAME = 'mail.db';

/** Android needs neither step: its manifest bars backups, and an uninstall empties its keystore. */
async function prepareIosStorage(): Promise<void> {
  const storage = requirePrivateStorage();
  // Keychain items outlive an uninstall, but the database that lists their keys does not.
  if (!(await storage.fileExists(`${defaultDatabaseDirectory}/${FILE_NAME}`))) {
    await storage.clearKeychain();
  }
  await storage.excludeFromBackup(defaultDatabaseDirectory);
}

export async function openPhoneDatabase(): Promise<Database> {
  if (Platform.OS === 'ios') await prepareIosStorage();
  const connection = await openDatabaseAsync(FILE_NAME, {
    // The default also finalizes FTS5's own statements, which SQLite then frees a second time.
    finalizeUnusedStatementsBeforeClosing: false,
    // A shared connection could be mid-transaction after a reload, and is offered to dev tools.
    useNewConnection: true,
  });
  // This build would keep VACUUM's copy of all mail in memory, and Android has no temp folder.
  await connection.execAsync(
    `PRAGMA temp_store = FILE; PRAGMA temp_store_directory = '${defaultDatabaseDirectory}'`,
  );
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
