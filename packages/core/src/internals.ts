// Single parts, for the test kit and for the tools that measure them. The app and the driver
// may not import this.
export { findDates } from './dates/find-dates';
export { createImapSource } from './imap/client';
export { encodeFolderName } from './imap/folder-name';
export type { ImapAccount } from './imap/imap-source';
export { readInsight } from './insight/read-insight';
export { BLANK_MAIL } from './mail/blank-mail';
export type { MimePart } from './mail/mime-part';
export { describeRawMail } from './mail/raw-structure';
export { readRawMail } from './mail/read-raw-mail';
export { scheduleFor } from './schedule/schedule';
export { createFinder, type Found } from './search/find';
export { createMailSearch, type MailSearch } from './search/mail-search';
export { snippetOf } from './search/present/snippet';
export { focusOn } from './search/question/focus-on';
export { readQuestion } from './search/question/question';
export {
  COMMON_MAILS,
  type IndexReader,
  type Lookup,
  type Postings,
} from './search/retrieve/index-reader';
export { createServerClient } from './settings/server-client';
export { derive } from './store/derive';
export { ensureUnsyncedMailbox, LOCAL_MAILBOX_ID } from './store/mailboxes';
export { readMessages, readSummaries } from './store/message-reads';
export { insertMessages, prepareMessages } from './store/messages';
export { openStore } from './store/open-store';
export { setOf } from './store/mail-set';
export { FIELD_GROUPS, FIELD_SHIFT, FIELDS, ONE_TERM, type Field } from './store/postings';
export { isStorageFull, queueDatabase, type Store } from './store/store';
export { lineAround } from './text/lines';
export { STOP_WORDS } from './text/stop-words';
export { tokenize } from './text/tokenize';
