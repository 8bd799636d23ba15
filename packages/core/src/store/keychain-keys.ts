import type { Sql } from './store';

/** Lists a key as unused, before its keychain item is written. */
export async function recordKey(sql: Sql, key: string): Promise<void> {
  await sql.query('INSERT INTO keychain_key (key) VALUES (?)', [key]);
}

export async function claimKey(sql: Sql, key: string): Promise<void> {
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

export async function forgetKey(sql: Sql, key: string): Promise<void> {
  await sql.query('DELETE FROM keychain_key WHERE key = ?', [key]);
}
