import type { Mailboxes } from '../mailboxes/mailbox-types';
import type { Language } from '../model';
import { ensureUnsyncedMailbox, SAMPLE_MAILBOX_ID } from '../store/mailboxes';
import { deleteMessages, insertMessages, prepareMessage } from '../store/messages';
import type { Store } from '../store/store';
import { sampleMessages } from './sample-messages';

export interface SampleMail {
  /** Replaces any earlier sample mail with 12 messages dated from today. */
  load(language: Language): Promise<void>;
  remove(): Promise<void>;
}

export function createSampleMail(store: Store, mailboxes: Mailboxes, now: () => Date): SampleMail {
  const mailboxId = SAMPLE_MAILBOX_ID;
  return {
    async load(language) {
      const messages = await Promise.all(
        sampleMessages(language, now()).map((content, index) =>
          prepareMessage({ mailboxId, folder: 'INBOX', uid: index + 1 }, content),
        ),
      );
      await store.transaction(async (sql) => {
        await ensureUnsyncedMailbox(sql, mailboxId);
        await deleteMessages(sql, { mailboxId });
        await insertMessages(sql, messages);
      });
    },
    remove: () => mailboxes.remove(mailboxId),
  };
}
