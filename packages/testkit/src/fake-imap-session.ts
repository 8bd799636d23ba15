import { describeRawMail, encodeFolderName } from '@mailsearch/core/internals';
import type { FakeFaults } from './fake-imap-faults';
import { asLiteral, asQuoted, formatInternalDate, formatStructure } from './fake-imap-format';
import type { DatedMail } from './test-mailbox';

export interface FakeFolder {
  uidValidity: number;
  /** Raise it to leave a gap before the next delivery. */
  uidNext: number;
  /** By UID, ascending. */
  messages: Map<number, DatedMail>;
}

export interface FakeState {
  login: { userName: string; password: string };
  folders: Map<string, FakeFolder>;
  faults: FakeFaults;
}

export interface Answer {
  untagged?: string;
  /** The tagged line, without its tag. */
  reply: string;
}

const QUOTED = /"((?:[^"\\]|\\.)*)"/g;
const FETCH_ITEM = /BODY\.PEEK\[([^\]]*)\](?:<0\.(\d+)>)?|[^\s()]+/g;
const DONE = 'OK Done';

function quotedStrings(text: string): string[] {
  return [...text.matchAll(QUOTED)].map(([, inner = '']) =>
    Buffer.from(inner.replace(/\\(.)/g, '$1'), 'latin1').toString(),
  );
}

function shownUids({ messages }: FakeFolder, { folderLimit = Infinity }: FakeFaults): number[] {
  return [...messages.keys()].slice(-folderLimit);
}

function uidsIn(set: string, uids: number[]): number[] {
  // As in RFC 3501, `6:*` holds 5 when 5 is the last UID.
  const ranges = set
    .replaceAll('*', String(uids.at(-1)))
    .split(',')
    .map((range) => range.split(':').map(Number))
    .map((ends) => ({ low: Math.min(...ends), high: Math.max(...ends) }));
  return uids.filter((uid) => ranges.some(({ low, high }) => uid >= low && uid <= high));
}

function fetchItems(uid: number, mail: DatedMail, items: string, faults: FakeFaults): string {
  const write = faults.literals ? asLiteral : asQuoted;
  const vanished = faults.vanishedUids?.includes(uid);
  const { structure, section } = describeRawMail(mail.raw);
  const metadata: Record<string, () => string> = {
    'RFC822.SIZE': () => String(mail.raw.length),
    INTERNALDATE: () => write(formatInternalDate(mail.internalDate)),
    BODYSTRUCTURE: () => formatStructure(structure, write),
  };
  const values = [...items.matchAll(FETCH_ITEM)]
    .filter(([item]) => item !== 'UID')
    .map(([item, name, maxBytes]) => {
      if (name === undefined) return `${item} ${vanished ? 'NIL' : metadata[item]?.()}`;
      const bytes = Buffer.from(section(name).subarray(0, Number(maxBytes ?? Infinity)));
      const value = vanished ? 'NIL' : asLiteral(bytes.toString('latin1'));
      return `BODY[${name}]${maxBytes ? '<0>' : ''} ${value}`;
    });
  const all = [`UID ${uid}`, ...values];
  return (faults.literals ? all.reverse() : all).join(' ');
}

/** One client's commands. The function answers each, or gives `'drop'` to hang up. */
export function createFakeSession(server: FakeState): (command: string) => Answer | 'drop' {
  let loggedIn = server.faults.greeting?.startsWith('* PREAUTH') ?? false;
  let open: { folder: FakeFolder; uidValidity: number } | undefined;

  function login([userName, password]: string[]): Answer {
    const isRight = userName === server.login.userName && password === server.login.password;
    const reply =
      server.faults.loginReply ??
      (isRight ? DONE : 'NO [AUTHENTICATIONFAILED] Invalid credentials');
    loggedIn = reply.startsWith('OK');
    return { reply };
  }

  function examine([name = '']: string[]): Answer {
    const { faults } = server;
    const wanted = name.replace(/^inbox$/i, 'INBOX');
    const folder = [...server.folders].find(([known]) => encodeFolderName(known) === wanted)?.[1];
    open = folder && { folder, uidValidity: folder.uidValidity };
    if (!folder) return { reply: 'NO [NONEXISTENT] Unknown mailbox' };
    const untagged = [
      `* ${faults.shownCount ?? shownUids(folder, faults).length} EXISTS\r\n`,
      `* OK [UIDVALIDITY ${folder.uidValidity}] UIDs valid\r\n`,
      faults.omitUidNext ? '' : `* OK [UIDNEXT ${faults.uidNext ?? folder.uidNext}] Next UID\r\n`,
    ].join('');
    return { untagged, reply: 'OK [READ-ONLY] Done' };
  }

  function search(folder: FakeFolder, set: string): Answer {
    const { faults } = server;
    const isBlank = faults.blankSearches !== undefined && faults.blankSearches-- > 0;
    const shown = isBlank ? [] : shownUids(folder, faults);
    const uids = uidsIn(set, shown).slice(-(faults.searchCap ?? Infinity));
    return { untagged: `${['* SEARCH', ...uids].join(' ')}\r\n`, reply: DONE };
  }

  function fetch(folder: FakeFolder, set: string, items: string): Answer {
    const { faults } = server;
    const uids = shownUids(folder, faults);
    let untagged = '';
    for (const uid of uidsIn(set, uids)) {
      if (faults.failingUids?.includes(uid)) {
        return { untagged, reply: 'NO [UNAVAILABLE] UID FETCH Server error' };
      }
      const start = `* ${uids.indexOf(uid) + 1} FETCH`;
      if (faults.unsolicited) untagged += `${start} (UID ${uid} FLAGS (\\Seen))\r\n`;
      untagged += `${start} (${fetchItems(uid, folder.messages.get(uid)!, items, faults)})\r\n`;
      if (faults.unsolicited) untagged += `* 1 EXPUNGE\r\n* ${uids.length} EXISTS\r\n`;
    }
    return { untagged, reply: DONE };
  }

  return (command) => {
    if (command === 'LOGOUT') return { untagged: '* BYE Logging out\r\n', reply: DONE };
    if (command.startsWith('LOGIN ')) return login(quotedStrings(command));
    if (!loggedIn) return { reply: 'BAD Log in first' };
    if (command.startsWith('EXAMINE ')) return examine(quotedStrings(command));

    const [, verb, set = '', items = ''] =
      /^UID (SEARCH UID|FETCH) ([1-9][\d,:*]*)(.*)$/.exec(command) ?? [];
    if (!verb || !open) return { reply: 'BAD Unknown command, or no open mailbox' };
    // Like Dovecot, which hangs up on a session whose UIDs no longer mean anything.
    if (open.uidValidity !== open.folder.uidValidity) return 'drop';
    return verb === 'FETCH' ? fetch(open.folder, set, items) : search(open.folder, set);
  };
}
