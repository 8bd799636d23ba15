import { personOf, type MailContent } from '@mailsearch/core';
import {
  BLANK_MAIL,
  createMailSearch,
  ensureUnsyncedMailbox,
  insertMessages,
  LOCAL_MAILBOX_ID,
  openStore,
  prepareMessages,
  scheduleFor,
  type MailSearch,
  type Store,
} from '@mailsearch/core/internals';
import { openNodeDatabase } from './node-database';

export interface MailIndex {
  store: Store;
  search: MailSearch;
  add(messages: readonly MailContent[], folder?: string): Promise<void>;
}

/** The product's store and search, for mail that is already text. */
export async function openMailIndex(locale?: string): Promise<MailIndex> {
  const store = await openStore(openNodeDatabase(), locale);
  await ensureUnsyncedMailbox(store, LOCAL_MAILBOX_ID);
  let uid = 0;
  return {
    store,
    search: createMailSearch(store, scheduleFor),
    async add(messages, folder = 'INBOX') {
      const arrivals = messages.map((content) => ({
        place: { mailboxId: LOCAL_MAILBOX_ID, folder, uid: ++uid },
        content,
      }));
      const prepared = await prepareMessages(store, arrivals);
      await store.transaction((sql) => insertMessages(sql, prepared));
    },
  };
}

/** People may be written as in a header. */
export type MailFields = Partial<
  Omit<MailContent, 'from' | 'to' | 'cc'> & { from: string; to: string[]; cc: string[] }
>;

/** An invented message, received on 1 October 2025 unless it says otherwise. */
export function mailContent(fields: MailFields): MailContent {
  const { from = 'desk@example.com', to = [], cc = [] } = fields;
  return {
    ...BLANK_MAIL,
    receivedAt: '2025-10-01T00:00:00.000Z',
    ...fields,
    from: personOf(from),
    to: to.map(personOf),
    cc: cc.map(personOf),
  };
}
