import { ServerError, type Endpoint, type ServerClient } from '../answer/server-client';
import { KeychainError, type Keychain } from '../keychain';
import { releaseKey } from '../store/keychain-keys';
import { readSettings, writeServer, type StoredServer } from '../store/settings';
import type { Sql, Store } from '../store/store';
import { serverFormSchema, type ServerForm, type ServerSettings } from './server-form';

/** `save` and `test` reject with a `ServerError`, or a `ZodError` for what the schema refuses. */
export interface ServerIntegration {
  read(): Promise<ServerSettings>;
  save(form: ServerForm): Promise<void>;
  /** Pings the server in the form, without saving it and whether or not it is turned on. */
  test(form: ServerForm): Promise<void>;
  /** Where questions go; null while the integration is off. */
  endpoint(): Promise<Endpoint | null>;
}

function toSettings({ serverEnabled, serverUrl, serverSecretRef }: StoredServer): ServerSettings {
  return { enabled: serverEnabled, url: serverUrl, hasSecret: serverSecretRef !== null };
}

function asServerError(error: unknown): never {
  throw error instanceof KeychainError ? new ServerError(error.code) : error;
}

export function createServerIntegration(
  store: Store,
  keychain: Keychain,
  client: ServerClient,
): ServerIntegration {
  /** The cleaned form, and the saved secret's key if the form keeps it. */
  async function check(typed: ServerForm): Promise<ServerForm & { keptRef: string | null }> {
    const stored = await readSettings(store);
    const form = serverFormSchema(toSettings(stored)).parse(typed);
    const keeps = form.url !== '' && form.secret === '' && !form.removeSecret;
    return { ...form, keptRef: keeps ? stored.serverSecretRef : null };
  }

  async function readSecret(ref: string | null): Promise<string | null> {
    if (ref === null) return null;
    const secret = await keychain.read(ref).catch(asServerError);
    if (secret === null) throw new ServerError('secretMissing');
    return secret;
  }

  return {
    read: async () => toSettings(await readSettings(store)),

    async save(typed) {
      const { enabled, url, secret, keptRef } = await check(typed);
      async function write(sql: Sql, serverSecretRef: string | null): Promise<void> {
        const previous = (await readSettings(sql)).serverSecretRef;
        if (previous !== null && previous !== serverSecretRef) await releaseKey(sql, previous);
        await writeServer(sql, { serverEnabled: enabled, serverUrl: url || null, serverSecretRef });
      }
      if (url !== '' && secret !== '') return keychain.save(secret, write).catch(asServerError);
      await store.transaction((sql) => write(sql, keptRef));
      await keychain.sweep();
    },

    async test(typed) {
      const { url, secret, keptRef } = await check({ ...typed, enabled: true });
      await client.ping({ url, secret: secret || (await readSecret(keptRef)) });
    },

    async endpoint() {
      const { serverEnabled, serverUrl, serverSecretRef } = await readSettings(store);
      if (!serverEnabled || serverUrl === null) return null;
      return { url: serverUrl, secret: await readSecret(serverSecretRef) };
    },
  };
}
