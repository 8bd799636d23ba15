import type { MailboxStatus } from './model';
import type { SocketFailure } from './ports';

export type ImapFailure =
  | SocketFailure
  | 'authFailed'
  | 'appPasswordNeeded'
  | 'loginDisabled'
  | 'serverBusy'
  | 'overQuota'
  | 'notImap'
  | 'folderMissing'
  | 'badResponse'
  | 'cancelled';

export type StorageFailure = 'storageFull' | 'storageDamaged' | 'storageFailed';

export type ImportFailure =
  | ImapFailure
  | StorageFailure
  | 'passwordMissing'
  | 'keychainUnavailable'
  | 'exportRefused'
  | 'unexpected';

export interface ImportProblem {
  mailboxId: string;
  email: string;
  /** Set when only this folder failed. */
  folder: string | null;
  code: ImportFailure;
  serverText: string | null;
}

const FIXED_BY_A_PASSWORD: readonly ImportFailure[] = [
  'authFailed',
  'appPasswordNeeded',
  'passwordMissing',
];

const UNREACHABLE: readonly ImportFailure[] = [
  'hostNotFound',
  'offline',
  'refused',
  'timeout',
  'dropped',
];

export function needsPassword({ code }: { code: string }): boolean {
  return FIXED_BY_A_PASSWORD.some((it) => it === code);
}

/** Whether the mailbox's own server was not reached, or did not stay. */
export function isUnreachable({ code, folder }: ImportProblem): boolean {
  return folder === null && UNREACHABLE.includes(code);
}

/** The status of a mailbox that is not being imported, from the codes of its last import. */
export function statusAfter(problems: readonly { code: string }[]): MailboxStatus {
  if (problems.length === 0) return 'idle';
  return problems.some(needsPassword) ? 'authFailed' : 'error';
}
