import { KeychainError, type Keychain } from '../keychain';
import type { Secrets } from '../ports';
import { randomId } from '../random-id';
import type { Sql, Store } from './store';

/** Lists a key as unused, before its keychain item is written. */
async function recordKey(sql: Sql, key: string): Promise<void> {
  await sql.query('INSERT INTO keychain_key (key) VALUES (?)', [key]);
}

async function claimKey(sql: Sql, key: string): Promise<void> {
  await sql.query('UPDATE keychain_key SET in_use = 1 WHERE key = ?', [key]);
}

/** Call in the transaction that drops the last reference; `Keychain.sweep` then removes the item. */
export async function releaseKey(sql: Sql, key: string): Promise<void> {
  await sql.query('UPDATE keychain_key SET in_use = 0 WHERE key = ?', [key]);
}

export async function releaseAllKeys(sql: Sql): Promise<void> {
  await sql.query('UPDATE keychain_key SET in_use = 0');
}

export async function unusedKeys(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ key: string }>('SELECT key FROM keychain_key WHERE NOT in_use');
  return rows.map((row) => row.key);
}

async function forgetKey(sql: Sql, key: string): Promise<void> {
  await sql.query('DELETE FROM keychain_key WHERE key = ?', [key]);
}

function unavailable(): never {
  // The platform's own error could quote the secret.
  throw new KeychainError();
}

export function createKeychain(store: Store, secrets: Secrets): Keychain {
  const beingSaved = new Set<string>();

  async function sweep(): Promise<void> {
    const saving = new Set(beingSaved);
    const unused = await unusedKeys(store).catch(() => []);
    await Promise.allSettled(
      unused
        .filter((key) => !saving.has(key) && !beingSaved.has(key))
        .map((key) => secrets.remove(key).then(() => forgetKey(store, key))),
    );
  }

  return {
    sweep,
    read: (key) => secrets.get(key).catch(unavailable),
    async save(secret, keep) {
      const key = `secret.${randomId()}`;
      beingSaved.add(key);
      try {
        // Listed first, so that a kill at any point leaves an item that a sweep will find.
        await recordKey(store, key);
        await secrets.set(key, secret).catch(unavailable);
        return await store.transaction(async (sql) => {
          await claimKey(sql, key);
          return keep(sql, key);
        });
      } finally {
        beingSaved.delete(key);
        await sweep();
      }
    },
  };
}
