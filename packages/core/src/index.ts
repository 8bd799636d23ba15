export { toQueryRun, type Answer, type AnswerRoute } from './answer/answers';
export { leadingResults } from './answer/offer';
export { eraseArchive, openArchive, type Archive } from './archive';
export { KeychainError } from './keychain';
export * from './model';
export { formatPerson, nameOf, personOf } from './text/people';
export * from './ports';
export { isUnreachable, needsPassword, statusAfter } from './problem-codes';
export type { Overview } from './search/mail-search';
export * from './search/search-result';
export type { AiStatus } from './settings/ai-setting';
export { ServerError, type ServerFailure } from './settings/server-client';
export * from './settings/server-form';
export { NewerSchemaError } from './store/open-store';
export { isDamaged, StorageError, type UpkeepProgress } from './store/store';
export type * from './sync/importer';
export { INBOX, mainFolderRole } from './folder-roles';
export {
  isGmail,
  PLAIN_PORT,
  providerOf,
  splitAddress,
  TLS_PORT,
  unusableReason,
  type Provider,
} from './imap/providers';
export * from './mailboxes/extra-folders';
export * from './mailboxes/login-hint';
export * from './mailboxes/new-address';
export { cleanAddress, cleanFolders, cleanHost } from './mailboxes/clean-input';
export * from './mailboxes/edit-effects';
export * from './mailboxes/form-schema';
export * from './mailboxes/mailbox-types';
export { dayOf } from './dates/days';
export type { Story } from './store/browse';
export { foldResults, type Fold } from './search/present/folds';
export { markMessage } from './search/present/marks';
export { sampleMessages } from './sample/sample-messages';
export { waitAtMost } from './time-limit';
