import { existsSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { openPorts } from '@/services/open-ports';
import { backup } from './native/private-storage';
import { ExpoSecureStore, keychain } from './native/secure-store';
import { sqlite } from './native/sqlite';

test('keeps passwords on this device only', async () => {
  await (await openPorts()).secrets.set('secret.a', 'password');
  expect(keychain.items.get('secret.a').keychainAccessible).toBe(
    ExpoSecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
  );
});

test('keeps passwords from one launch to the next', async () => {
  await (await openPorts()).secrets.set('secret.a', 'password');
  sqlite.dropConnections();
  expect(await (await openPorts()).secrets.get('secret.a')).toBe('password');
});

test('repeats a write in one trip to native code, and a read in three', async () => {
  const { database } = await openPorts();
  await database.exec('CREATE TABLE t (x)');
  async function crossingsOfRepeated(sql) {
    await database.query(sql);
    sqlite.crossings = 0;
    await database.query(sql);
    return sqlite.crossings;
  }
  expect(await crossingsOfRepeated('INSERT INTO t VALUES (1)')).toBe(1);
  expect(await crossingsOfRepeated('SELECT x FROM t')).toBe(3);
});

test("writes SQLite's temporary files beside the database", async () => {
  const { database } = await openPorts();
  expect(await database.query('PRAGMA temp_store_directory')).toEqual([
    { temp_store_directory: dirname(sqlite.file) },
  ]);
});

if (Platform.OS === 'ios') {
  test('keeps the folder out of backups at each launch', async () => {
    await openPorts();
    await openPorts();
    expect(backup.excluded).toEqual([dirname(sqlite.file), dirname(sqlite.file)]);
  });

  test('makes no database when it would be backed up', async () => {
    backup.failing = true;
    await expect(openPorts()).rejects.toThrow();
    expect(existsSync(sqlite.file)).toBe(false);
  });
}

test('clears the preferences file that expo-secure-store uses on Android', () => {
  const nameIn = (file) =>
    /const val (?:SECURE_STORE|SHARED_PREFERENCES_NAME) = (".+")/.exec(
      readFileSync(file, 'utf8'),
    )[1];
  const library = 'node_modules/expo-secure-store/android/src/main/java/expo/modules/securestore';
  const ours = 'modules/private-storage/android/src/main/java/app/mailsearch/privatestorage';
  expect(nameIn(`${ours}/PrivateStorageModule.kt`)).toBe(nameIn(`${library}/SecureStoreModule.kt`));
});
