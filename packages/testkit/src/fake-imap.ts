import type { ImapAccount } from '@mailsearch/core/internals';
import { SocketError, type OpenSocket } from '@mailsearch/core/ports';
import { testCertificates, type ServerCertificate } from './certificates';
import { serveFakeConnection } from './fake-imap-connection';
import type { FakeFaults } from './fake-imap-faults';
import type { FakeFolder, FakeState } from './fake-imap-session';
import { listenOnLoopback, LOOPBACK } from './loopback';
import { createNodeSocketOpener } from './node-socket';
import { datedMail, TEST_LOGIN, type Delivery } from './test-mailbox';

export interface FakeImapOptions {
  userName?: string;
  password?: string;
  /** Canned mail by folder name. INBOX is always there. */
  folders?: Record<string, Iterable<Delivery>>;
  faults?: FakeFaults;
}

/** A mail server for tests and the demo. `folder` is INBOX wherever it is left out. */
export interface FakeImap extends FakeState {
  account: ImapAccount;
  openSocket: OpenSocket;
  /** Every command so far, without its tag; LOGIN without its arguments. */
  commands: string[];
  /** Makes the folder if it is missing. */
  folder(name?: string): FakeFolder;
  /** Returns the new UIDs. */
  deliver(mails: Iterable<Delivery>, folder?: string): number[];
  expunge(uid: number, folder?: string): void;
  /** Numbers the folder's mail from 1 again, under a new UIDVALIDITY. */
  changeUidValidity(folder?: string): void;
  /** As from a backup: the mail from `uidNext` on is gone, and its UIDs are given out again. */
  restore(uidNext: number, folder?: string): void;
}

export interface ListeningOptions extends FakeImapOptions {
  port?: number;
  /** On by default, with `certificate` or else one that `ca` signed for this machine. */
  tls?: boolean;
  certificate?: ServerCertificate;
}

export interface ListeningFakeImap extends FakeImap {
  ca: string;
  stop(): Promise<void>;
}

/** Connects to `server` whatever the address, with no network and no timers. */
function inProcessOpener(server: () => FakeImap): OpenSocket {
  return (_address, listener) => {
    let open = true;
    const receive = serveFakeConnection(server(), {
      send(bytes) {
        if (open) listener.onData(bytes);
      },
      hangUp() {
        if (open) listener.onEnd(new SocketError('dropped'));
        open = false;
      },
    });
    return { write: receive, close: () => void (open = false) };
  };
}

/** The fake inside this process: reach it through its `openSocket`. */
export function createFakeImap({
  userName = TEST_LOGIN.userName,
  password = TEST_LOGIN.password,
  folders = {},
  faults = {},
}: FakeImapOptions = {}): FakeImap {
  const server: FakeImap = {
    account: { host: 'imap.example.com', port: 993, tls: true, userName, password },
    openSocket: inProcessOpener(() => server),
    login: { userName, password },
    folders: new Map(),
    faults,
    commands: [],
    folder(name = 'INBOX') {
      const folder = server.folders.get(name) ?? {
        uidValidity: 1,
        uidNext: 1,
        messages: new Map(),
      };
      server.folders.set(name, folder);
      return folder;
    },
    deliver(mails, name) {
      const folder = server.folder(name);
      return Array.from(mails, (mail) => {
        folder.messages.set(folder.uidNext, datedMail(mail));
        return folder.uidNext++;
      });
    },
    expunge: (uid, name) => void server.folder(name).messages.delete(uid),
    restore(uidNext, name) {
      const folder = Object.assign(server.folder(name), { uidNext });
      for (const uid of folder.messages.keys()) if (uid >= uidNext) folder.messages.delete(uid);
    },
    changeUidValidity(name) {
      const folder = server.folder(name);
      const mails = folder.messages.values();
      Object.assign(folder, {
        uidValidity: folder.uidValidity + 1,
        uidNext: 1,
        messages: new Map(),
      });
      server.deliver(mails, name);
    },
  };
  for (const [name, mails] of Object.entries({ INBOX: [], ...folders }))
    server.deliver(mails, name);
  return server;
}

/** The fake on a loopback port. Its `openSocket` opens real sockets and trusts `ca`. */
export async function startFakeImap(options: ListeningOptions = {}): Promise<ListeningFakeImap> {
  const { ca, trusted } = await testCertificates();
  const { tls = true, certificate = trusted } = options;
  const server = createFakeImap(options);
  const { port, stop } = await listenOnLoopback(
    (socket) => {
      const receive = serveFakeConnection(server, {
        send: (bytes) => void socket.write(bytes),
        hangUp: () => void socket.end(),
      });
      socket.on('data', receive);
    },
    { port: options.port, certificate: tls ? certificate : undefined },
  );
  return Object.assign(server, {
    account: { ...server.account, host: LOOPBACK, port, tls },
    openSocket: createNodeSocketOpener({ ca }),
    ca,
    stop,
  });
}
