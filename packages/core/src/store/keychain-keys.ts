import { KeychainError, type Keychain } from '../keychain';
import type { Secrets } from '../ports';
import { createQueue } from '../queue';
import { randomId } from '../random-id';
import type { Sql, Store } from './store';

/** Call in the transaction that drops the last reference; `Keychain.sweep` then removes the item. */
export async function releaseKey(sql: Sql, key: string): Promise<void> {
  await sql.query('UPDATE keychain_key SET in_use = 0 WHERE key = ?', [key]);
}

interface ListedKey {
  key: string;
  in_use: number;
}

function unavailable(): never {
  // The platform's own error could quote the secret.
  throw new KeychainError();
}

export function createKeychain(store: Store, secrets: Secrets): Keychain {
  // One at a time, so that a sweep never takes an item that is being saved.
  const enqueue = createQueue();

  const listKeys = (): Promise<ListedKey[]> => store.query('SELECT * FROM keychain_key');

  async function removeUnused(): Promise<void> {
    const keys = await listKeys();
    for (const { key } of keys.filter((row) => !row.in_use)) {
      await secrets.remove(key);
      await store.query('DELETE FROM keychain_key WHERE key = ?', [key]);
    }
    // The list may have gone with an erased database, so with no key in use everything goes.
    if (!keys.some((row) => row.in_use)) await secrets.clear();
  }

  async function removeAll(): Promise<void> {
    // A damaged database gives no list.
    for (const { key } of await listKeys().catch(() => [])) await secrets.remove(key);
    await secrets.clear();
  }
  const sweep = (): Promise<void> => removeUnused().catch(() => undefined);

  return {
    sweep: () => enqueue(sweep),
    clear: () => enqueue(removeAll).catch(unavailable),
    read: (key) => secrets.get(key).catch(unavailable),
    save: (secret, keep) =>
      enqueue(async () => {
        // Once a key is in use, items that no list holds could never be found again.
        await sweep();
        const key = `secret.${randomId()}`;
        try {
          // Listed first, so that a kill at any point leaves an item that a sweep will find.
          await store.query('INSERT INTO keychain_key (key) VALUES (?)', [key]);
          await secrets.set(key, secret).catch(unavailable);
          return await store.transaction(async (sql) => {
            await sql.query('UPDATE keychain_key SET in_use = 1 WHERE key = ?', [key]);
            return keep(sql, key);
          });
        } finally {
          await sweep();
        }
      }),
  };
}
