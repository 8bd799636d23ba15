import type { ImapAccount } from '@mailsearch/core/internals';
import type { OpenSocket } from '@mailsearch/core/ports';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { testCertificates, type ServerCertificate } from './certificates';
import { dovecotConfig, mailOwner } from './dovecot-config';
import { runDovecot } from './dovecot-process';
import { freePort, LOOPBACK } from './loopback';
import { createNodeSocketOpener } from './node-socket';
import { datedMail, TEST_LOGIN, type Delivery } from './test-mailbox';

export interface DovecotOptions {
  /** Passwords by user name. The first user is the default one. */
  users?: Record<string, string>;
  certificate?: ServerCertificate;
  /** Turn it off in benchmarks: it writes all traffic to disk. */
  protocolLog?: boolean;
  /** Stands before every folder's name but INBOX, as `INBOX.` does on many hosts. */
  prefix?: string;
}

/** The default user's INBOX unless it says otherwise. */
export interface Place {
  userName?: string;
  folder?: string;
}

export interface Dovecot {
  /** The default user's. */
  account: ImapAccount;
  ca: string;
  caFile: string;
  /** Trusts `ca`. */
  openSocket: OpenSocket;
  /** Makes the folder if it is missing. UIDs follow the order given. */
  deliver(mails: Iterable<Delivery>, place?: Place): void;
  /** Fills Dovecot's cache, as on a server that has held the mail for a while. */
  warm(place?: Place): void;
  /** `uids` is an IMAP set such as `2` or `3:5,9`. */
  expunge(uids: string, place?: Place): void;
  /** Damages a message's file, so that Dovecot hangs up whenever it is fetched. */
  makeUnreadable(uid: number, place?: Place): void;
  setUidValidity(uidValidity: number, place?: Place): void;
  /** Each message's flags in UID order, such as `\Seen`; `\Recent` is left out. */
  flags(place?: Place): string[][];
  /** Every command after LOGIN, without its tag. A session's are all there once it has ended. */
  commands(): string[];
  clearCommands(): void;
  /** Stops the server but keeps its mail and its port for `resume`. */
  pause(): Promise<void>;
  resume(): Promise<void>;
  /** Stops the server and deletes its files. */
  stop(): Promise<void>;
}

function passwordFile(users: Record<string, string>): string {
  return Object.entries(users)
    .map(
      ([name, password]) => `${name}:{PLAIN.BASE64}${Buffer.from(password).toString('base64')}\n`,
    )
    .join('');
}

function loggedCommands(folder: string): string[] {
  return fs
    .readdirSync(folder)
    .filter((name) => name.endsWith('.in'))
    .map((name) => fs.readFileSync(join(folder, name), 'utf8'))
    .sort() // Each line starts with its time.
    .flatMap((session) => session.split(/\r?\n/).filter(Boolean))
    .map((line) => line.replace(/^\S+ \S+ /, ''));
}

/** Starts Dovecot 2.3 or 2.4 on a free loopback port, with TLS, from a private folder. */
export async function startDovecot({
  users = { [TEST_LOGIN.userName]: TEST_LOGIN.password },
  certificate,
  protocolLog = true,
  prefix = '',
}: DovecotOptions = {}): Promise<Dovecot> {
  const { ca, trusted } = await testCertificates();
  const { cert, key } = certificate ?? trusted;
  const [[defaultUser, password] = ['', '']] = Object.entries(users);
  const port = await freePort();
  const owner = mailOwner();
  const root = fs.mkdtempSync(join(tmpdir(), 'dovecot-'));
  const configFile = join(root, 'dovecot.conf');
  const logFolder = join(root, 'rawlog');

  fs.chmodSync(root, 0o755);
  for (const folder of [join(root, 'home'), logFolder]) {
    fs.mkdirSync(folder);
    fs.chownSync(folder, owner.uid, owner.gid);
  }
  const files = { 'ca.pem': ca, 'cert.pem': cert, 'key.pem': key, passwd: passwordFile(users) };
  for (const [name, text] of Object.entries(files)) fs.writeFileSync(join(root, name), text);
  fs.writeFileSync(configFile, dovecotConfig(root, port, owner, protocolLog, prefix));

  let end = await runDovecot(configFile, port);
  let delivered = 0;

  /** Runs doveadm for the place's user. `after` follows the folder's name. */
  function doveadm(command: string, place: Place = {}, before = '', after = ''): string {
    const words = (text: string): string[] => text.split(' ').filter(Boolean);
    const { userName = defaultUser, folder = 'INBOX' } = place;
    const args = [...words(command), '-u', userName, ...words(before), folder, ...words(after)];
    return execFileSync('doveadm', ['-c', configFile, '-f', 'flow', ...args], {
      encoding: 'utf8',
      stdio: 'pipe',
      maxBuffer: Infinity,
    });
  }

  function maildirOf(place?: Place): string {
    const maildir = doveadm('mailbox path', place).trim();
    if (!fs.existsSync(join(maildir, 'new'))) {
      // INBOX cannot be created: it comes with the first look at it.
      if ((place?.folder ?? 'INBOX') === 'INBOX') doveadm('mailbox status', place, 'messages');
      else doveadm('mailbox create', place);
    }
    return maildir;
  }

  return {
    account: { host: LOOPBACK, port, tls: true, userName: defaultUser, password },
    ca,
    caFile: join(root, 'ca.pem'),
    openSocket: createNodeSocketOpener({ ca }),
    deliver(mails, place) {
      const maildir = maildirOf(place);
      for (const mail of mails) {
        const { raw, internalDate } = datedMail(mail);
        // Dovecot gives out UIDs in the order of this number, and INTERNALDATE is the file's time.
        const name = `${1_000_000_000 + delivered++}.test`;
        const draft = join(maildir, 'tmp', name);
        fs.writeFileSync(draft, raw);
        fs.utimesSync(draft, internalDate, internalDate);
        fs.renameSync(draft, join(maildir, 'new', name));
      }
      doveadm('mailbox status', place, 'uidnext');
    },
    warm: (place) => void doveadm('fetch', place, 'imap.bodystructure mailbox'),
    expunge: (uids, place) => void doveadm('expunge', place, 'mailbox', `uid ${uids}`),
    makeUnreadable(uid, place) {
      const name = doveadm('fetch', place, 'guid mailbox', `uid ${uid}`)
        .trim()
        .replace('guid=', '');
      fs.chmodSync(join(maildirOf(place), 'new', name), 0);
    },
    setUidValidity: (value, place) =>
      void doveadm('mailbox update', place, `--uid-validity ${value}`),
    flags: (place) =>
      doveadm('fetch', place, 'flags mailbox')
        .split('\n')
        .slice(0, -1)
        .map((line) => line.match(/\\(?!Recent)\w+/g) ?? []),
    commands: () => loggedCommands(logFolder),
    clearCommands() {
      for (const name of fs.readdirSync(logFolder)) fs.rmSync(join(logFolder, name));
    },
    pause: () => end(),
    async resume() {
      end = await runDovecot(configFile, port);
    },
    async stop() {
      await end();
      await fs.promises.rm(root, { recursive: true, force: true, maxRetries: 5 });
    },
  };
}
