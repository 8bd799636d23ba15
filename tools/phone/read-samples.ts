import {
  foldResults,
  markMessage,
  sampleMessages,
  type Database,
  type MailContent,
} from '@mailsearch/core';
import {
  createMailSearch,
  ensureUnsyncedMailbox,
  insertMessages,
  LOCAL_MAILBOX_ID,
  openStore,
  prepareMessages,
  readRawMail,
  scheduleFor,
  type Store,
} from '@mailsearch/core/internals';

export interface Samples {
  /** Each message's bytes, a character for each. */
  mails: string[];
  questions: string[];
  now: string;
  locale: string;
}

/** A statement with its parameters, and the rows that SQLite gave. */
export type Call = [statement: string, rows: unknown[]];

const SHOWN = 3;
const MAILS_A_BATCH = 50;

const statementOf = (sql: string, params: unknown = []): string => JSON.stringify([sql, params]);

export function recording(database: Database, calls: Call[]): Database {
  return {
    ...database,
    async query<Row>(...args: Parameters<Database['query']>): Promise<Row[]> {
      const rows = await database.query<Row>(...args);
      calls.push([statementOf(...args), structuredClone(rows)]);
      return rows;
    },
  };
}

/** The VM has no SQLite. It must send exactly what Node sent, and gets what Node got. */
export function replaying(calls: Call[]): Database {
  const ignore = async (): Promise<void> => undefined;
  let next = 0;
  return {
    exec: ignore,
    erase: ignore,
    close: ignore,
    async query<Row>(...args: Parameters<Database['query']>): Promise<Row[]> {
      const [expected = '', rows] = calls[next++] ?? [];
      const sent = statementOf(...args);
      if (sent === expected) return rows as Row[];
      const at = sent.split('').findIndex((character, index) => character !== expected[index]);
      const around = (text: string): string => text.slice(Math.max(0, at - 200), at + 200);
      throw new Error(`Sent ${around(sent)}\nwhere Node sent ${around(expected)}`);
    },
  };
}

async function storeMail(store: Store, contents: MailContent[]): Promise<void> {
  await ensureUnsyncedMailbox(store, LOCAL_MAILBOX_ID);
  const arrivals = contents.map((content, index) => ({
    place: { mailboxId: LOCAL_MAILBOX_ID, folder: 'INBOX', uid: index + 1 },
    content,
  }));
  while (arrivals.length > 0) {
    const prepared = await prepareMessages(store, arrivals.splice(0, MAILS_A_BATCH));
    await store.transaction((sql) => insertMessages(sql, prepared));
  }
}

/** Stores the samples and the app's sample mail, and asks. Both Node and the Hermes VM run this. */
export async function readSamples(samples: Samples, database: Database): Promise<unknown> {
  const now = new Date(samples.now);
  const contents: MailContent[] = [];
  for (const mail of samples.mails) {
    const bytes = Uint8Array.from(mail, (character) => character.charCodeAt(0));
    contents.push(await readRawMail(bytes, now));
  }
  const store = await openStore(database, samples.locale);
  await store.upkeep.finish();
  await storeMail(store, [...contents, ...sampleMessages('en', now), ...sampleMessages('ja', now)]);

  const search = createMailSearch(store, scheduleFor);
  const replies = [];
  for (const question of samples.questions) {
    const found = await search.find(question, now);
    const ids = found.results.slice(0, SHOWN).map(({ id }) => id);
    const previews = await search.previews(ids, found.focus);
    const marks = (await search.messages(ids)).map((message) => markMessage(message, found.focus));
    replies.push({ ...found, previews, marks, folds: foldResults(found.results).length });
  }
  return { contents, replies };
}
