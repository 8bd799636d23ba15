import { ImapError } from '../imap/imap-source';
import { KeychainError, PasswordMissingError } from '../keychain';
import type { ImportProblem } from '../problem-codes';
import { StorageError } from '../store/store';

export type Cause = Pick<ImportProblem, 'code' | 'serverText'>;

/** Only a code and the server's own words are kept: other messages could quote mail. */
export function causeOf(error: unknown): Cause {
  if (error instanceof ImapError) return { code: error.code, serverText: error.serverText };
  const isKnown =
    error instanceof KeychainError ||
    error instanceof PasswordMissingError ||
    error instanceof StorageError;
  return { code: isKnown ? error.code : 'unexpected', serverText: null };
}
