import {
  loginHint,
  MailboxError,
  mainFolderRole,
  providerOf,
  splitAddress,
  type MailboxFailure,
  type MailboxFormValues,
  type TriedLogin,
} from '@mailsearch/core';
import type { TFunction } from 'i18next';
import { withServerWords } from '@/shared/server-words';

export type FieldName = Exclude<keyof MailboxFormValues, 'tls'>;

export interface FailureNote {
  /** The field to correct, or `root` when no field is at fault. */
  field: FieldName | 'root';
  message: string;
}

const FIELDS: Partial<Record<MailboxFailure, FieldName>> = {
  alreadyAdded: 'email',
  authFailed: 'password',
  appPasswordNeeded: 'password',
  passwordMissing: 'password',
  passwordNeededAgain: 'password',
  hostNotFound: 'host',
  certificateWrongName: 'host',
  refused: 'port',
  notTls: 'port',
  notImap: 'port',
  folderMissing: 'folders',
};

function likelyCause(
  t: TFunction,
  { code, names }: MailboxError,
  tried: TriedLogin,
): string | null {
  if (code === 'authFailed') {
    return t(`mailbox.loginHint.${loginHint(tried)}`, {
      provider: providerOf(tried.email, tried.host)?.name,
      userName: tried.userName,
      localPart: splitAddress(tried.email).localPart,
    });
  }
  const lacksAllMail =
    code === 'folderMissing' && names.some((name) => mainFolderRole(name) === 'allMail');
  return lacksAllMail ? t('mailbox.folders.allMailHidden') : null;
}

/** What to tell the owner about a failed login or save, and where. */
export function noteFailure(t: TFunction, error: unknown, tried: TriedLogin): FailureNote {
  const failure = error instanceof MailboxError ? error : new MailboxError('unexpected');
  // A phone in airplane mode finds no host, and a preset's host cannot be misspelt.
  const isPreset = providerOf('', tried.host) !== null;
  const code = failure.code === 'hostNotFound' && isPreset ? 'offline' : failure.code;
  const lines = [
    t(`mailbox.failure.${code}`, {
      names: failure.names.map((name) => t('mailbox.quoted', { name })).join(', '),
    }),
    likelyCause(t, failure, tried),
  ];
  const message = withServerWords(t, lines.filter(Boolean).join('\n'), failure.serverText);
  return { field: FIELDS[code] ?? 'root', message };
}
