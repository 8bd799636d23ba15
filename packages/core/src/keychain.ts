import type { Sql } from './ports';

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
  /** Removes every item, also those in use. */
  clear(): Promise<void>;
}

/** A restored phone can have the database without the keychain's items. */
export async function readPassword(keychain: Keychain, key: string): Promise<string> {
  const password = await keychain.read(key);
  if (password === null) throw new PasswordMissingError();
  return password;
}
