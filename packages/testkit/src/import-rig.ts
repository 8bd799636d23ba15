import type { Archive, Database, ImportEvent, MailboxSettings, Ports } from '@mailsearch/core';
import type { ImapAccount } from '@mailsearch/core/internals';
import { composeMail } from './compose-mail';
import { createMemorySecrets, type MemorySecrets } from './memory-secrets';
import { openNodeDatabase } from './node-database';
import { openTestArchive } from './open-test-archive';
import type { DatedMail } from './test-mailbox';

const FIRST_MINUTE = Date.UTC(2025, 0, 1);

/** Messages with the subjects `<label> <n>`, for n from `first`, received n minutes into 2025. */
export function numberedMail(label: string, count: number, first = 1): DatedMail[] {
  return Array.from({ length: count }, (_, index) => {
    const subject = `${label} ${first + index}`;
    const date = new Date(FIRST_MINUTE + (first + index) * 60_000);
    const text = `This is ${subject}. We meet on 2025-03-04.`;
    return { raw: composeMail({ subject, text, date }), internalDate: date };
  });
}

export function settingsOf(
  { account }: { account: ImapAccount },
  changes: Partial<MailboxSettings> = {},
): MailboxSettings {
  const { userName, ...rest } = account;
  return { ...rest, email: userName, userName: null, folders: ['INBOX'], ...changes };
}

/** An archive with its database and keychain in reach. */
export interface ImportRig extends Archive {
  database: Database;
  secrets: MemorySecrets;
  events: ImportEvent[];
  /** Of all stored messages, in the order stored. */
  subjects(): Promise<string[]>;
  count(table: string): Promise<number>;
  /** Makes the disk full once the database has grown by this many pages. */
  leaveRoom(pages: number): Promise<void>;
  /** Calls `action` once, as soon as an import has saved this many messages. */
  whenSaved<Result>(saved: number, action: () => Result): Promise<Awaited<Result>>;
}

export async function openImportRig({
  database = openNodeDatabase(),
  secrets = createMemorySecrets(),
  ...ports
}: Partial<Ports> & { secrets?: MemorySecrets }): Promise<ImportRig> {
  const archive = await openTestArchive({ ...ports, database, secrets });
  const events: ImportEvent[] = [];
  archive.importer.subscribe((event) => events.push(event));

  async function column<Value>(sql: string): Promise<Value[]> {
    const rows = await database.query<Record<string, Value>>(sql);
    return rows.flatMap((row) => Object.values(row));
  }

  return {
    ...archive,
    database,
    secrets,
    events,
    subjects: () => column('SELECT subject FROM mail WHERE serial NOT IN leaving ORDER BY serial'),
    count: async (table) => Number(await column(`SELECT count(*) FROM ${table}`)),
    async leaveRoom(pages) {
      const used = Number(await column('PRAGMA page_count'));
      await database.exec(`PRAGMA max_page_count = ${used + pages}`);
    },
    whenSaved: (saved, action) =>
      new Promise((resolve) => {
        const unsubscribe = archive.importer.subscribe((event) => {
          if (event.type !== 'progress' || event.progress.done < saved) return;
          unsubscribe();
          resolve(Promise.resolve(action()));
        });
      }),
  };
}
