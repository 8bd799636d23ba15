import { createImapSource } from '../imap/client';
import { ImapError, type ImapAccount, type ImapSource } from '../imap/imap-source';
import type { OpenSocket } from '../ports';

export interface LoginAttempt extends Omit<ImapAccount, 'userName'> {
  /** In the order to try. */
  names: readonly string[];
  signal?: AbortSignal;
}

export interface Login<Checked> {
  /** Still logged in, and no longer tied to the signal. */
  source: ImapSource;
  loginName: string;
  found: Checked;
}

/** Logs in and runs `check`. The next name is tried only if the server refuses the login. */
export async function logIn<Checked>(
  request: LoginAttempt,
  openSocket: OpenSocket,
  check: (source: ImapSource) => Promise<Checked>,
): Promise<Login<Checked>> {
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
