import type { Mailboxes } from '../mailboxes/mailbox-types';
import type { Language } from '../model';
import { ensureUnsyncedMailbox, SAMPLE_MAILBOX_ID } from '../store/mailboxes';
import { insertMessages, prepareMessages } from '../store/messages';
import { deleteMessages } from '../store/places';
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
      const arrivals = sampleMessages(language, now()).map((content, index) => ({
        place: { mailboxId, folder: 'INBOX', uid: index + 1 },
        content,
      }));
      const messages = await prepareMessages(store, arrivals);
      await store.transaction(async (sql) => {
        await ensureUnsyncedMailbox(sql, mailboxId);
        await deleteMessages(sql, { mailboxId });
        await insertMessages(sql, messages);
      });
      void store.upkeep.finish();
    },
    remove: () => mailboxes.remove(mailboxId),
  };
}
