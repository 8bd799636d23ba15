import { MailboxError, type MailboxFailure, type MailboxFormValues } from '@mailsearch/core';
import type { TFunction } from 'i18next';

export type FieldName = Exclude<keyof MailboxFormValues, 'tls'>;

export interface FailureNote {
  /** The field to correct, or `root` when no field is at fault. */
  field: FieldName | 'root';
  message: string;
}

export class AllMailMissingError extends Error {}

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

/** What to tell the owner about a failed login or save, and where. */
export function noteFailure(t: TFunction, error: unknown, hostIsPreset: boolean): FailureNote {
  if (error instanceof AllMailMissingError) {
    return { field: 'root', message: t('mailbox.archived.missing') };
  }
  const failure = error instanceof MailboxError ? error : new MailboxError('unexpected');
  // A phone in airplane mode finds no host, and a preset's host cannot be misspelt.
  const code = failure.code === 'hostNotFound' && hostIsPreset ? 'offline' : failure.code;
  const advice = t(`mailbox.failure.${code}`, {
    folders: failure.folders.map((name) => t('mailbox.quoted', { name })).join(', '),
  });
  const said = failure.serverText && t('mailbox.serverSaid', { words: failure.serverText });
  return { field: FIELDS[code] ?? 'root', message: said ? `${advice}\n${said}` : advice };
}
