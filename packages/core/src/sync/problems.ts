import { ImapError } from '../imap/imap-source';
import { KeychainError, PasswordMissingError } from '../mailboxes/keychain';
import type { MailboxStatus } from '../model';
import { isStorageFull } from '../store/store';
import type { ImportFailure, ImportProblem } from './importer';

export type Cause = Pick<ImportProblem, 'code' | 'serverText'>;

/** Only a code and the server's own words are kept: other messages could quote mail. */
export function causeOf(error: unknown): Cause {
  if (error instanceof ImapError) return { code: error.code, serverText: error.serverText };
  if (error instanceof KeychainError || error instanceof PasswordMissingError) {
    return { code: error.code, serverText: null };
  }
  return { code: isStorageFull(error) ? 'storageFull' : 'storageFailed', serverText: null };
}

const FIXED_BY_A_PASSWORD: readonly ImportFailure[] = [
  'authFailed',
  'appPasswordNeeded',
  'passwordMissing',
];

/** The status of a mailbox that is not being imported, from the codes of its last import. */
export function statusAfter(problems: readonly { code: string }[]): MailboxStatus {
  if (problems.length === 0) return 'idle';
  const needsPassword = problems.some(({ code }) => FIXED_BY_A_PASSWORD.some((it) => it === code));
  return needsPassword ? 'authFailed' : 'error';
}
