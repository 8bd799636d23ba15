import { createImapSource } from '../imap/client';
import { ImapError, type ImapAccount, type ImapSource } from '../imap/imap-source';
import { ALL_MAIL_NAMES } from '../imap/providers';
import type { OpenSocket } from '../ports';
import { MailboxError } from './mailbox-types';

export interface LoginAttempt extends Omit<ImapAccount, 'userName'> {
  /** In the order to try. */
  names: readonly string[];
  signal?: AbortSignal;
}

export interface Login<Found = void> {
  /** Still logged in, and no longer tied to the signal. */
  source: ImapSource;
  loginName: string;
  found: Found;
}

/** Logs in and runs `check`. The next name is tried only if the server refuses the login. */
export async function logIn<Found>(
  request: LoginAttempt,
  openSocket: OpenSocket,
  check: (source: ImapSource) => Promise<Found>,
): Promise<Login<Found>> {
  const { names, signal, ...account } = request;
  const [loginName = '', ...otherNames] = names;
  if (signal?.aborted) throw new ImapError('cancelled');
  const source = createImapSource({ ...account, userName: loginName }, openSocket);
  signal?.addEventListener('abort', source.abort);
  try {
    await source.testLogin();
    return { source, loginName, found: await check(source) };
  } catch (error) {
    await source.logout();
    const isRefusal = error instanceof ImapError && error.code === 'authFailed';
    if (!isRefusal || otherNames.length === 0) throw error;
    return logIn({ ...request, names: otherNames }, openSocket, check);
  } finally {
    signal?.removeEventListener('abort', source.abort);
  }
}

async function hasFolder(source: ImapSource, name: string): Promise<boolean> {
  try {
    await source.examine(name);
    return true;
  } catch (error) {
    if (error instanceof ImapError && error.code === 'folderMissing') return false;
    throw error;
  }
}

export async function checkFolders(source: ImapSource, names: readonly string[]): Promise<void> {
  const exists = await Promise.all(names.map((name) => hasFolder(source, name)));
  const missing = names.filter((_name, index) => !exists[index]);
  if (missing.length > 0) throw new MailboxError('folderMissing', null, missing);
}

export async function findAllMail(source: ImapSource): Promise<string | null> {
  for (const name of ALL_MAIL_NAMES) if (await hasFolder(source, name)) return name;
  return null;
}
