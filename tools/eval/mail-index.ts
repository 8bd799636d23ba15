import type { MailContent } from '@mailsearch/core/model';
import { createMailSearch, type MailSearch } from '@mailsearch/core/search/mail-search';
import { ensureUnsyncedMailbox, LOCAL_MAILBOX_ID } from '@mailsearch/core/store/mailboxes';
import { insertMessages, prepareMessage } from '@mailsearch/core/store/messages';
import { openStore } from '@mailsearch/core/store/open-store';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';

export interface MailIndex {
  search: MailSearch;
  add(messages: readonly MailContent[]): Promise<void>;
}

/** The product's store and search, for mail that is already text. */
export async function openMailIndex(): Promise<MailIndex> {
  const store = await openStore(openNodeDatabase());
  await ensureUnsyncedMailbox(store, LOCAL_MAILBOX_ID);
  let uid = 0;
  return {
    search: createMailSearch(store),
    add(messages) {
      const prepared = messages.map((content) =>
        prepareMessage({ mailboxId: LOCAL_MAILBOX_ID, folder: 'INBOX', uid: ++uid }, content),
      );
      return store.transaction((sql) => insertMessages(sql, prepared));
    },
  };
}
