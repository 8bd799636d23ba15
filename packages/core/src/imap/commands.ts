import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import type { SectionRequest } from '../mail/mime-part';
import { encodeFolderName } from './folder-name';
import { ImapError } from './imap-source';
import { IMAP_LIMITS } from './limits';

/**
 * What a connection sends. The class is not exported, so only the five functions of this file
 * make one, and none of them can change a mailbox.
 */
class Command {
  /** Makes the type nominal: an object of the same shape is not a Command. */
  private readonly isReadOnly = true;

  /** Each line after the first starts with a literal, and waits for the server's go-ahead. */
  constructor(readonly lines: readonly string[]) {}
}
export type { Command };

export type FetchItem = 'RFC822.SIZE' | 'INTERNALDATE' | 'BODYSTRUCTURE' | SectionRequest;

export interface FetchBatch {
  command: Command;
  uids: number[];
}

/** Both ends are included. `last` is Infinity for "up to the last message". */
export interface UidRange {
  first: number;
  last: number;
}

const PRINTABLE_ASCII = /^[ -~]*$/;
const LINE_BREAK_OR_NUL = /[\r\n\0]/;
const SECTION = /^[\w.]*(?: \([\w -]+\))?$/;
const TAG_AND_VERB_BYTES = 24;
const MIN_SET_BYTES = 100;

function quoted(text: string): string {
  return `"${text.replace(/["\\]/g, '\\$&')}"`;
}

export function loginCommand(userName: string, password: string): Command {
  let text = 'LOGIN';
  for (const field of [userName, password]) {
    const { length } = utf8fromStringLoose(field);
    if (LINE_BREAK_OR_NUL.test(field) || length > IMAP_LIMITS.fieldBytes) {
      throw new ImapError('authFailed');
    }
    text += PRINTABLE_ASCII.test(field) ? ` ${quoted(field)}` : ` {${length}}\n${field}`;
  }
  return new Command(text.split('\n'));
}

export function examineCommand(folder: string): Command {
  const name = encodeFolderName(folder);
  if (name.length > IMAP_LIMITS.fieldBytes) throw new ImapError('folderMissing');
  return new Command([`EXAMINE ${quoted(name)}`]);
}

export function searchCommand({ first, last }: UidRange): Command {
  return new Command([`UID SEARCH UID ${first}:${last === Infinity ? '*' : last}`]);
}

function itemText(item: FetchItem): string {
  if (typeof item === 'string') return item;
  if (!SECTION.test(item.section)) throw new RangeError('Not an IMAP section');
  // A length of 0 is a syntax error.
  return `BODY.PEEK[${item.section}]<0.${Math.max(1, item.maxBytes)}>`;
}

/** As few commands of about `commandBytes` as name these UIDs and no others. */
export function fetchCommands(uids: Iterable<number>, items: readonly FetchItem[]): FetchBatch[] {
  const list = `(UID ${items.map(itemText).join(' ')})`;
  const room = Math.max(MIN_SET_BYTES, IMAP_LIMITS.commandBytes - TAG_AND_VERB_BYTES - list.length);
  const sorted = [...new Set(uids)].sort((a, b) => a - b);
  const batches: { set: string; uids: number[] }[] = [];

  for (let start = 0, end = 1; start < sorted.length; start = end++) {
    while (sorted[end] === sorted[end - 1]! + 1) end++;
    const range = end - start > 1 ? `${sorted[start]}:${sorted[end - 1]}` : `${sorted[start]}`;
    const batch = batches[batches.length - 1];
    if (batch && batch.set.length + range.length < room) {
      batch.set += `,${range}`;
      batch.uids = batch.uids.concat(sorted.slice(start, end));
    } else batches.push({ set: range, uids: sorted.slice(start, end) });
  }
  return batches.map(({ set, uids }) => ({
    command: new Command([`UID FETCH ${set} ${list}`]),
    uids,
  }));
}

export function logoutCommand(): Command {
  return new Command(['LOGOUT']);
}
