import type { Settings } from '../model';
import type { Sql } from './store';

export type StoredServer = Omit<Settings, 'aiEnabled'>;

export interface StoredSettings extends StoredServer {
  /** Null until the owner chooses. */
  aiEnabled: boolean | null;
}

interface SettingsRow {
  ai_enabled: number | null;
  server_enabled: number;
  server_url: string | null;
  server_secret_ref: string | null;
}

export async function readSettings(sql: Sql): Promise<StoredSettings> {
  const [row] = await sql.query<SettingsRow>('SELECT * FROM settings');
  if (!row) throw new Error('The settings row is missing');
  return {
    aiEnabled: row.ai_enabled === null ? null : row.ai_enabled === 1,
    serverEnabled: row.server_enabled === 1,
    serverUrl: row.server_url,
    serverSecretRef: row.server_secret_ref,
  };
}

export async function writeAiEnabled(sql: Sql, enabled: boolean): Promise<void> {
  await sql.query('UPDATE settings SET ai_enabled = ?', [Number(enabled)]);
}

export async function writeServer(sql: Sql, server: StoredServer): Promise<void> {
  await sql.query('UPDATE settings SET server_enabled = ?, server_url = ?, server_secret_ref = ?', [
    Number(server.serverEnabled),
    server.serverUrl,
    server.serverSecretRef,
  ]);
}
