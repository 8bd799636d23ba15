import { ImapError } from '../imap/imap-source';
import { KeychainError, PasswordMissingError } from '../keychain';
import { needsPassword, type ImportProblem } from '../problem-codes';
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

/**
 * What is wrong with a mailbox after an import that never logged in, and so cannot have found a
 * refused password right, or a missing folder back.
 */
export function standingProblems(
  earlier: readonly ImportProblem[],
  latest: readonly ImportProblem[],
): ImportProblem[] {
  const lockedOut = [...latest, ...earlier].find(needsPassword);
  if (lockedOut) return [lockedOut];
  const ofFolders = earlier.filter(({ folder }) => folder !== null);
  return [...latest, ...ofFolders];
}
