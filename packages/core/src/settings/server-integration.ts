import { KeychainError, type Keychain } from '../keychain';
import { releaseKey } from '../store/keychain-keys';
import { readSettings, writeServer, type StoredServer } from '../store/settings';
import type { Sql, Store } from '../store/store';
import { createServerClient, ServerError, type ServerQuestion } from './server-client';
import { serverFormSchema, type ServerForm, type ServerSettings } from './server-form';
import type { ServerReply } from './server-reply';

/** Each call but `read` rejects with a `ServerError`, or a `ZodError` for what the schema refuses. */
export interface ServerIntegration {
  read(): Promise<ServerSettings>;
  save(form: ServerForm): Promise<void>;
  /** Pings the server in the form, without saving it and whether or not it is turned on. */
  test(form: ServerForm): Promise<void>;
  /** While the integration is off, nothing is sent and there is no answer. */
  ask(question: ServerQuestion, signal: AbortSignal): Promise<ServerReply>;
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
  fetch: typeof globalThis.fetch,
): ServerIntegration {
  const client = createServerClient(fetch);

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

    async ask(question, signal) {
      const { serverEnabled, serverUrl, serverSecretRef } = await readSettings(store);
      if (!serverEnabled || serverUrl === null) return { answer: null };
      const secret = await readSecret(serverSecretRef);
      return client.ask({ url: serverUrl, secret }, question, signal);
    },
  };
}
