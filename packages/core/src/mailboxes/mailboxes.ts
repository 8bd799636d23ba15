import type { ImapSource } from '../imap/imap-source';
import { isGmail, loginNames } from '../imap/providers';
import { readPassword } from '../keychain';
import { randomId } from '../random-id';
import { listFolderOffers, narrowFolderOffer } from '../store/folder-offers';
import { listFilledFolders } from '../store/folders';
import { deleteMailbox, listMailboxes } from '../store/mailboxes';
import { countMessages } from '../store/places';
import type { ImportControl } from '../sync/create-importer';
import type { ImportDeps } from '../sync/mailbox-job';
import { causeOf } from '../sync/problems';
import { cleanFolders } from './clean-input';
import { editEffects, openedFolders } from './edit-effects';
import { EXTRA_FOLDERS, withExtra, type ExtraFolder } from './extra-folders';
import { findFolders } from './find-folders';
import { logIn, type Login } from './log-in';
import {
  MailboxError,
  type Mailboxes,
  type MailboxSettings,
  type Removal,
  type SavedMailbox,
  type SaveOptions,
  type StoredMailbox,
} from './mailbox-types';
import { isSameAccount } from './same-account';
import { checkEdit, readMailbox, refuseRepeat, writeEdit, writeNew } from './save-mailbox';

export interface MailboxDeps extends Omit<ImportDeps, 'now'> {
  importer: ImportControl;
}

/** What only the server can tell about a form's settings. */
interface Tested {
  /** Under the server's names. */
  folders: string[];
  replacesAccount: boolean;
}

function asMailboxError(error: unknown): never {
  if (error instanceof MailboxError) throw error;
  const { code, serverText } = causeOf(error);
  throw new MailboxError(code, serverText);
}

/** Null if it removes none of the folders that hold mail. */
function removalOf(
  filled: readonly string[],
  { folders, replacesAccount }: Tested,
): Removal | null {
  const removedFolders = filled.filter((name) => replacesAccount || !folders.includes(name));
  if (removedFolders.length === 0) return null;
  return { replacesAccount, removedFolders, keptFolders: folders };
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
  async function testSettings(
    settings: MailboxSettings,
    { signal, allowMissingFolders }: SaveOptions,
    edited?: StoredMailbox,
  ): Promise<Login<Tested>> {
    const { host, port, tls } = settings;
    const password =
      edited && settings.password === ''
        ? await readPassword(keychain, edited.credentialRef)
        : settings.password;
    const possible = loginNames(settings);
    const known = possible.filter((name) => name === edited?.loginName);
    const names = known.length > 0 ? known : possible;

    return logIn({ host, port, tls, password, signal, names }, openSocket, async (source) => {
      const replacesAccount =
        edited !== undefined &&
        editEffects(edited, settings).changesLogin &&
        !(await isSameAccount(store, source, edited.id));
      const {
        names: folders,
        missing,
        refusal,
      } = await findFolders(source, {
        typed: settings.folders,
        held: edited && !replacesAccount ? openedFolders(edited) : [],
        isGmail: isGmail(settings),
      });
      if (refusal && !allowMissingFolders) {
        throw new MailboxError(refusal.code, refusal.serverText, missing);
      }
      return { folders, replacesAccount };
    });
  }

  /** The import goes on over the session that tested the login, which saves it five round trips. */
  async function saveAndImport(
    id: string,
    source: ImapSource | null,
    save: () => Promise<void>,
  ): Promise<SavedMailbox> {
    try {
      await save();
    } catch (error) {
      await source?.logout();
      throw error;
    }
    return { id, imported: importer.start(id, source) };
  }

  async function add(settings: MailboxSettings, options: SaveOptions): Promise<SavedMailbox> {
    await refuseRepeat(store, settings);
    const { source, loginName, found } = await testSettings(settings, options);
    const draft = { ...settings, id: randomId(), loginName, folders: found.folders };
    return saveAndImport(draft.id, source, () =>
      keychain.save(settings.password, (sql, key) => writeNew(sql, draft, key)),
    );
  }

  async function edit(
    id: string,
    settings: MailboxSettings,
    options: SaveOptions,
  ): Promise<SavedMailbox> {
    const { mailbox, unopenedFolders } = await checkEdit(store, id, settings);
    await refuseRepeat(store, settings, id);
    const hasPassword = settings.password !== '';
    // With nothing for the server to confirm, as when a folder is removed, saving works offline.
    const needsTest = hasPassword || unopenedFolders.length > 0 || mailbox.status === 'authFailed';
    const login = needsTest ? await testSettings(settings, options, mailbox) : null;
    const tested = login?.found ?? { folders: settings.folders, replacesAccount: false };
    const draft = { ...settings, ...tested, id, loginName: login?.loginName ?? mailbox.loginName };

    let source = login?.source ?? null;
    const removal = removalOf(await listFilledFolders(store, id), tested);
    if (removal && options.confirmRemoval) {
      // The owner may take longer to answer than a server keeps an idle session.
      void source?.logout();
      source = null;
      if (!(await options.confirmRemoval(removal))) throw new MailboxError('cancelled');
    }

    const write = (): Promise<boolean> =>
      hasPassword
        ? keychain.save(settings.password, (sql, key) => writeEdit(sql, draft, key))
        : store.transaction((sql) => writeEdit(sql, draft));
    return saveAndImport(id, source, async () => {
      const removedMail = await importer.pause(write, id);
      if (removedMail) await store.upkeep.eraseTraces();
    });
  }

  async function takeFolderOffer(id: string, extra: ExtraFolder): Promise<SavedMailbox> {
    const mailbox = await readMailbox(store, id);
    const choice = { folders: mailbox.folders, isGmail: isGmail(mailbox), holdsInbox: true };
    const { email, userName = null, host, port, tls } = mailbox;
    const folders = withExtra(choice, extra);
    const settings = { email, userName, host, port, tls, password: '', folders };
    try {
      return await saveOnce(id, settings, (cleaned) => edit(id, cleaned, {}));
    } catch (error) {
      const isMissing = error instanceof MailboxError && error.code === 'folderMissing';
      if (isMissing) await narrowFolderOffer(store, id, [extra]);
      throw error;
    }
  }

  async function remove(id: string): Promise<void> {
    await importer.pause(() => store.transaction((sql) => deleteMailbox(sql, id)), id);
    await keychain.sweep();
    await store.upkeep.eraseTraces();
  }

  return {
    async list() {
      const mailboxes = await listMailboxes(store);
      const counts = await countMessages(store);
      const offers = await listFolderOffers(store);
      return mailboxes.map((mailbox) => ({
        ...importer.withStatus(mailbox),
        messageCount: counts.get(mailbox.id) ?? 0,
        offeredFolders: EXTRA_FOLDERS.filter((extra) =>
          offers.some(({ mailboxId, role }) => mailboxId === mailbox.id && role === extra),
        ),
      }));
    },
    add: (given, options = {}) => saveOnce(null, given, (settings) => add(settings, options)),
    edit: (id, given, options = {}) =>
      saveOnce(id, given, (settings) => edit(id, settings, options)),
    remove: (id) => remove(id).catch(asMailboxError),
    takeFolderOffer: (id, extra) => takeFolderOffer(id, extra).catch(asMailboxError),
    declineFolderOffer: (id) => narrowFolderOffer(store, id, EXTRA_FOLDERS).catch(asMailboxError),
  };
}
