import {
  isUnreachable,
  needsPassword,
  type ImportFailure,
  type ImportProblem,
  type MailboxOverview,
} from '@mailsearch/core';

const FIXED_BY_EDITING: readonly ImportFailure[] = [
  'folderMissing',
  'certificateUntrusted',
  'certificateWrongName',
  'notTls',
  'notImap',
  'loginDisabled',
];

/** These fail on the phone itself, so trying again costs no server anything. */
const NO_NETWORK: readonly ImportFailure[] = ['offline', 'hostNotFound'];
const FIRST_RETRY_MS = 5000;
const LONGEST_RETRY_MS = 300_000;
const LONGEST_RETRY_WITHOUT_NETWORK_MS = 10_000;

export const lacksRoom = ({ code }: ImportProblem): boolean => code === 'storageFull';

export interface MailboxTrouble {
  mailboxId: string;
  email: string;
  problems: ImportProblem[];
  /** Its banner cannot be closed, as no mail comes until the owner acts. */
  isLockedOut: boolean;
  editable: boolean;
}

/** One banner a mailbox. A full disk and an outage are not one mailbox's: each has its own banner. */
export function mailboxTroubles(mailboxes: readonly MailboxOverview[]): MailboxTrouble[] {
  return mailboxes.flatMap(({ id, email, problems: all }) => {
    const problems = all.filter((problem) => !lacksRoom(problem) && !isUnreachable(problem));
    if (problems.length === 0) return [];
    const isLockedOut = problems.some(needsPassword);
    const editable = isLockedOut || problems.some(({ code }) => FIXED_BY_EDITING.includes(code));
    return [{ mailboxId: id, email, problems, isLockedOut, editable }];
  });
}

export interface Outage {
  /** One for each mailbox that could not be reached. */
  problems: ImportProblem[];
  /** No mailbox could be. */
  isTotal: boolean;
}

export function outageOf(mailboxes: readonly MailboxOverview[]): Outage | null {
  const real = mailboxes.filter(({ isSample }) => !isSample);
  const problems = real.flatMap((mailbox) => mailbox.problems.filter(isUnreachable));
  return problems.length > 0 ? { problems, isTotal: problems.length === real.length } : null;
}

/** How long to wait before trying the unreachable mailboxes again, after so many tries in a row. */
export function retryDelayMs({ problems }: Outage, tries: number): number {
  const hasNoNetwork = problems.every(({ code }) => NO_NETWORK.includes(code));
  const longest = hasNoNetwork ? LONGEST_RETRY_WITHOUT_NETWORK_MS : LONGEST_RETRY_MS;
  return Math.min(FIRST_RETRY_MS * 2 ** tries, longest);
}
