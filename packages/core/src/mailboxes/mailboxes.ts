import { loginNames } from '../imap/providers';
import { deleteMailbox, listMailboxes } from '../store/mailboxes';
import { countMessages } from '../store/places';
import type { ImportControl } from '../sync/create-importer';
import type { ImportDeps } from '../sync/mailbox-job';
import { causeOf } from '../sync/problems';
import { cleanFolders } from './clean-input';
import { readPassword } from '../keychain';
import {
  MailboxError,
  type Mailboxes,
  type MailboxSettings,
  type SavedMailbox,
  type SaveOptions,
  type StoredMailbox,
} from './mailbox-types';
import { randomId } from '../random-id';
import { checkEdit, refuseRepeat, writeEdit, writeMailbox } from './save-mailbox';
import { checkFolders, findAllMail, logIn, type Login, type LoginAttempt } from './server-checks';

export interface MailboxDeps extends Omit<ImportDeps, 'now'> {
  importer: ImportControl;
}

function asMailboxError(error: unknown): never {
  if (error instanceof MailboxError) throw error;
  const { code, serverText } = causeOf(error);
  throw new MailboxError(code, serverText);
}

export function createMailboxes({ store, keychain, openSocket, importer }: MailboxDeps): Mailboxes {
  const saving = new Map<string, Promise<SavedMailbox>>();

  /** A double tap shares the first tap's save. */
  function saveOnce(
    id: string | null,
    given: MailboxSettings,
    save: (settings: MailboxSettings) => Promise<SavedMailbox>,
  ): Promise<SavedMailbox> {
    const settings = { ...given, folders: cleanFolders(given.folders) };
    const key = JSON.stringify([id, settings]);
    const saved =
      saving.get(key) ??
      save(settings)
        .catch(asMailboxError)
        .finally(() => saving.delete(key));
    saving.set(key, saved);
    return saved;
  }

  /** `edited` must have passed `checkEdit`, since its stored password may be sent. */
  async function loginRequest(
    settings: MailboxSettings,
    signal?: AbortSignal,
    edited?: StoredMailbox,
  ): Promise<LoginAttempt> {
    const { host, port, tls } = settings;
    const password =
      edited && settings.password === ''
        ? await readPassword(keychain, edited.credentialRef)
        : settings.password;
    const names = loginNames(settings);
    const known = names.filter((name) => name === edited?.loginName);
    return { host, port, tls, password, signal, names: known.length > 0 ? known : names };
  }

  async function testSettings(
    settings: MailboxSettings,
    { signal, allowMissingFolders }: SaveOptions,
    edited?: StoredMailbox,
  ): Promise<Login> {
    const folders = allowMissingFolders ? [] : settings.folders;
    const request = await loginRequest(settings, signal, edited);
    return logIn(request, openSocket, (source) => checkFolders(source, folders));
  }

  /** The import goes on over the session that tested the login, which saves it five round trips. */
  async function saveAndImport(
    id: string,
    login: Login | null,
    save: () => Promise<void>,
  ): Promise<SavedMailbox> {
    try {
      await save();
    } catch (error) {
      await login?.source.logout();
      throw error;
    }
    return { id, imported: importer.start(id, login?.source ?? null) };
  }

  async function add(settings: MailboxSettings, options: SaveOptions): Promise<SavedMailbox> {
    await refuseRepeat(store, settings);
    const login = await testSettings(settings, options);
    const draft = { ...settings, id: randomId(), loginName: login.loginName };
    return saveAndImport(draft.id, login, () =>
      keychain.save(settings.password, (sql, key) => writeMailbox(sql, draft, key)),
    );
  }

  async function edit(
    id: string,
    settings: MailboxSettings,
    options: SaveOptions,
  ): Promise<SavedMailbox> {
    const { mailbox, replacesAccount, addedFolders } = await checkEdit(store, id, settings);
    await refuseRepeat(store, settings, id);
    const hasPassword = settings.password !== '';
    const newFolders = replacesAccount ? settings.folders : addedFolders;
    // With nothing for the server to confirm, as when a folder is removed, saving works offline.
    const needsTest = hasPassword || newFolders.length > 0 || mailbox.status === 'authFailed';
    const login = needsTest
      ? await testSettings({ ...settings, folders: newFolders }, options, mailbox)
      : null;
    const draft = { ...settings, id, loginName: login?.loginName ?? mailbox.loginName };

    const write = (): Promise<boolean> =>
      hasPassword
        ? keychain.save(settings.password, (sql, key) => writeEdit(sql, draft, key))
        : store.transaction((sql) => writeEdit(sql, draft));
    return saveAndImport(id, login, async () => {
      const removedMail = await importer.pause(write, id);
      if (removedMail) await store.upkeep.eraseTraces();
    });
  }

  async function remove(id: string): Promise<void> {
    await importer.pause(() => store.transaction((sql) => deleteMailbox(sql, id)), id);
    await keychain.sweep();
    await store.upkeep.eraseTraces();
  }

  async function findAllMailOf(
    settings: MailboxSettings,
    id?: string,
    signal?: AbortSignal,
  ): Promise<string | null> {
    const edit = id === undefined ? undefined : await checkEdit(store, id, settings);
    const request = await loginRequest(settings, signal, edit?.mailbox);
    const { source, found } = await logIn(request, openSocket, findAllMail);
    await source.logout();
    return found;
  }

  return {
    async list() {
      const mailboxes = await listMailboxes(store);
      const counts = await countMessages(store);
      return mailboxes.map((mailbox) => ({
        ...importer.withStatus(mailbox),
        messageCount: counts.get(mailbox.id) ?? 0,
      }));
    },
    add: (given, options = {}) => saveOnce(null, given, (settings) => add(settings, options)),
    edit: (id, given, options = {}) =>
      saveOnce(id, given, (settings) => edit(id, settings, options)),
    remove: (id) => remove(id).catch(asMailboxError),
    findAllMail: (...args) => findAllMailOf(...args).catch(asMailboxError),
  };
}
