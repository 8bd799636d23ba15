import { ServerError, type Endpoint, type ServerClient } from '../answer/server-client';
import type { Keychain } from '../mailboxes/keychain';
import { readSettings, writeServer, type StoredServer } from '../store/settings';
import type { Store } from '../store/store';
import { serverFormSchema, type ServerForm, type ServerSettings } from './server-form';

/** `save` and `test` reject with a `ServerError`, or a `ZodError` for what the schema refuses. */
export interface ServerIntegration {
  read(): Promise<ServerSettings>;
  save(form: ServerForm): Promise<void>;
  /** Pings the server in the form, without saving it and whether or not it is turned on. */
  test(form: ServerForm): Promise<void>;
}
