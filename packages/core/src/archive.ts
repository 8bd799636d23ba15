import type { Answers } from './answer/answers';
import { createAnswers } from './answer/create-answers';
import { readRawMail } from './mail/read-raw-mail';
import type { Mailboxes } from './mailboxes/mailbox-types';
import { createMailboxes } from './mailboxes/mailboxes';
import type { MailContent, Message } from './model';
import type { Ports } from './ports';
import { createSampleMail, type SampleMail } from './sample/sample-mail';
import { scheduleFor } from './schedule/schedule';
import { createMailSearch, type MailSearch } from './search/mail-search';
import { createAiSetting, type AiSetting } from './settings/ai-setting';
import { createServerIntegration, type ServerIntegration } from './settings/server-integration';
import { createKeychain } from './store/keychain-keys';
import { ensureUnsyncedMailbox, LOCAL_MAILBOX_ID } from './store/mailboxes';
import { messageId } from './store/message-id';
import { insertFromFile, toPrepared } from './store/messages';
import { openStore } from './store/open-store';
import { lastUid } from './store/places';
import type { Store, Upkeep } from './store/store';
import { createImporter } from './sync/create-importer';
import type { Importer } from './sync/importer';

/** The one way into the core, for the app, the driver and the benchmarks. */
export interface Archive {
  search: MailSearch;
  mailboxes: Mailboxes;
  importer: Importer;
  answers: Answers;
  settings: { ai: AiSetting; server: ServerIntegration };
  sample: SampleMail;
  upkeep: Omit<Upkeep, 'eraseTraces'>;
  /** Stores a whole `.eml` file as a new message, in a mailbox that is never synced. */
  addMail(bytes: Uint8Array): Promise<Message>;
  /**
   * Stops imports, then removes all keychain items, mail, mailboxes and settings. After a
   * `KeychainError` the rest is gone.
   */
  deleteAllData(): Promise<void>;
  close(): Promise<void>;
}

/** Resolves with the new message's id. */
function storeLocalMail(store: Store, content: MailContent): Promise<string> {
  const place = { mailboxId: LOCAL_MAILBOX_ID, folder: 'INBOX' };
  return store.transaction(async (sql) => {
    await ensureUnsyncedMailbox(sql, LOCAL_MAILBOX_ID);
    const uid = (await lastUid(sql, place.mailboxId, place.folder)) + 1;
    await insertFromFile(sql, toPrepared({ ...place, uid }, content, store.locale));
    return messageId({ ...place, uid });
  });
}

/** For an archive that cannot be opened: removes its files and all passwords, reading neither. */
export async function eraseArchive({ database, secrets }: Ports): Promise<void> {
  await secrets.clear();
  await database.erase();
}

/** Rejects with `NewerSchemaError` or a `StorageError`, and has then changed nothing. */
export async function openArchive(ports: Ports): Promise<Archive> {
  const { database, secrets, openSocket, answerer, now } = ports;
  const store = await openStore(database, ports.locale);
  const keychain = createKeychain(store, secrets);
  await keychain.sweep();

  const search = createMailSearch(store, scheduleFor);
  const importer = createImporter({ store, keychain, openSocket, now });
  const mailboxes = createMailboxes({ store, keychain, openSocket, importer });
  // An import may have replaced a folder's mail, and a save may have changed whose mail is own.
  importer.subscribe((event) => event.type === 'finished' && void store.upkeep.finish());
  const settings = {
    ai: createAiSetting(store, answerer),
    server: createServerIntegration(store, keychain, ports.fetch),
  };

  return {
    search,
    mailboxes,
    importer,
    settings,
    upkeep: store.upkeep,
    answers: createAnswers({ search, answerer, now, locale: ports.locale, ...settings }),
    sample: createSampleMail(store, mailboxes, now),

    async addMail(bytes) {
      const id = await storeLocalMail(store, await readRawMail(bytes, now()));
      const [message] = await search.messages([id]);
      if (!message) throw new Error('The message was removed as soon as it was added');
      return message;
    },

    deleteAllData: () => importer.pause(() => keychain.clear().finally(store.erase)),

    close: () => importer.pause(() => store.close()),
  };
}
