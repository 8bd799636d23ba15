import type { OpenSocket } from '../ports';
import { ImapError, type ImapAccount, type ImapSource } from './imap-source';
import { listUids } from './list-uids';
import { fetchOutlines } from './outlines';
import { fetchSections } from './sections';
import { ImapSession } from './session';
import { createTurns } from './turns';

export function createImapSource(account: ImapAccount, openSocket: OpenSocket): ImapSource {
  const session = new ImapSession(account, openSocket);
  const turns = createTurns();

  async function testLogin(): Promise<void> {
    try {
      await session.connected();
    } catch (error) {
      // A TLS port waits for the client to speak first, until one of the two gives up.
      const gaveUp = error instanceof ImapError && ['timeout', 'dropped'].includes(error.code);
      throw gaveUp && !account.tls && !session.wasGreeted ? new ImapError('notImap') : error;
    }
  }

  function inOpenFolder<Result>(read: () => Promise<Result>): Promise<Result> {
    return turns.shared(async () => {
      await session.connected();
      if (!session.folder) throw new ImapError('folderMissing');
      return read();
    });
  }

  return {
    testLogin: () => turns.shared(testLogin),
    examine: (folder) => turns.alone(() => session.examine(folder)),
    listUids: (folder, sinceUid) =>
      turns.alone(async () => {
        const open = session.folder;
        const state = open?.name === folder ? open.state : await session.examine(folder);
        return listUids(session, state, sinceUid);
      }),
    outline: (uids) => inOpenFolder(() => fetchOutlines(session, uids)),
    fetch: (requests) => inOpenFolder(() => fetchSections(session, requests)),
    isOpen: () => session.isOpen(),
    logout: () => turns.alone(() => session.logout()),
    abort: () => session.abort(),
  };
}
