import { createImapSource } from '../imap/client';
import { ImapError, type ImapAccount, type ImapSource } from '../imap/imap-source';
import { ALL_MAIL_NAMES } from '../imap/providers';
import type { OpenSocket } from '../ports';
import { MailboxError } from './mailbox-types';

export interface Login {
  source: ImapSource;
  loginName: string;
}

/** Tries each name in turn, for as long as the server only refuses the name or password. */
export async function logIn(
  account: Omit<ImapAccount, 'userName'>,
  [loginName = '', ...otherNames]: readonly string[],
  openSocket: OpenSocket,
): Promise<Login> {
  const source = createImapSource({ ...account, userName: loginName }, openSocket);
  try {
    await source.testLogin();
    return { source, loginName };
  } catch (error) {
    source.abort();
    const isRefusal = error instanceof ImapError && error.code === 'authFailed';
    if (!isRefusal || otherNames.length === 0) throw error;
    return logIn(account, otherNames, openSocket);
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
