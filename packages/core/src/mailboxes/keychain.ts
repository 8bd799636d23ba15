import type { Secrets } from '../ports';
import { claimKey, forgetKey, recordKey, unusedKeys } from '../store/keychain-keys';
import type { Sql, Store } from '../store/store';
import { randomId } from './random-id';

export class KeychainError extends Error {
  readonly code = 'keychainUnavailable';

  constructor() {
    super('The keychain is unavailable');
    this.name = 'KeychainError';
  }
}

export class PasswordMissingError extends Error {
  readonly code = 'passwordMissing';

  constructor() {
    super('The password is no longer in the keychain');
    this.name = 'PasswordMissingError';
  }
}

/** The system keychain, kept in step with the database. It fails with a `KeychainError`. */
export interface Keychain {
  /** Null when the item is gone. */
  read(key: string): Promise<string | null>;
  /**
   * Stores the secret under a new key, then runs `keep` in a transaction to refer to it (and to
   * `releaseKey` the one it replaces). If either fails, neither remains.
   */
  save<Result>(secret: string, keep: (sql: Sql, key: string) => Promise<Result>): Promise<Result>;
  /** Removes the items of released keys. Never rejects: the next sweep takes what is left. */
  sweep(): Promise<void>;
}

function unavailable(): never {
  // The platform's own error could quote the secret.
  throw new KeychainError();
}

/** A restored phone can have the database without the keychain's items. */
export async function readPassword(keychain: Keychain, key: string): Promise<string> {
  const password = await keychain.read(key);
  if (password === null) throw new PasswordMissingError();
  return password;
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
