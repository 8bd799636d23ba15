import type { ImportFailure, ImportProblem, MailboxOverview } from '@mailsearch/core';

const UNREACHABLE: readonly ImportFailure[] = [
  'hostNotFound',
  'offline',
  'refused',
  'timeout',
  'dropped',
];

const FIXED_BY_EDITING: readonly ImportFailure[] = [
  'folderMissing',
  'certificateUntrusted',
  'certificateWrongName',
  'notTls',
  'notImap',
  'loginDisabled',
];

export const isUnreachable = ({ code }: ImportProblem): boolean => UNREACHABLE.includes(code);

export const isStorageFull = ({ code }: ImportProblem): boolean => code === 'storageFull';

export interface MailboxTrouble {
  mailboxId: string;
  email: string;
  problems: ImportProblem[];
  /** Its banner cannot be closed, as no mail comes until the owner acts. */
  needsPassword: boolean;
  editable: boolean;
}

/** One banner a mailbox. A full disk is not one mailbox's trouble: it has a banner of its own. */
export function mailboxTroubles(mailboxes: readonly MailboxOverview[]): MailboxTrouble[] {
  return mailboxes.flatMap(({ id, email, status, problems: all }) => {
    const problems = all.filter((problem) => !isStorageFull(problem));
    if (problems.length === 0) return [];
    const needsPassword = status === 'authFailed';
    const editable = needsPassword || problems.some(({ code }) => FIXED_BY_EDITING.includes(code));
    return [{ mailboxId: id, email, problems, needsPassword, editable }];
  });
}
