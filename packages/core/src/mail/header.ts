import { addressParser, decodeBody, decodeWords } from 'postal-mime';
import type { MailContent, Person } from '../model';
import { sliceWhole } from '../text/characters';
import { memoize } from '../text/memoize';
import { isAscii } from '../text/normalize';
import { formatPerson, personOf } from '../text/people';
import { splitFields, valueOf } from './header-block';
import { MAX_BULK_HEADER_LENGTH, MAX_REFERENCES } from './limits';
import { toLine } from './stored-text';

const BULK_FIELDS = [
  'list-id',
  'list-unsubscribe',
  'list-post',
  'precedence',
  'auto-submitted',
  'feedback-id',
];
const SHOWN_FIELDS = ['from', 'to', 'cc', 'subject', 'date'];

const sectionOf = (fields: string[]): string => `HEADER.FIELDS (${fields.join(' ').toUpperCase()})`;

export const HEADER_SECTION = sectionOf([
  ...SHOWN_FIELDS,
  'message-id',
  'in-reply-to',
  'references',
  ...BULK_FIELDS,
]);
export const FORWARDED_HEADER_SECTION = sectionOf(SHOWN_FIELDS);

export interface MailHeader extends Pick<
  MailContent,
  'messageIdHeader' | 'from' | 'to' | 'cc' | 'inReplyTo' | 'references' | 'bulkHeaders' | 'subject'
> {
  /** As written. */
  date: string;
}

const NO_HEADER_CHARSET = /^(?:utf|iso-8859-1$|windows-1252$)/;
const MESSAGE_ID = /<[^<>]+>/g;
const ADDRESS = /[\w+-]+(?:\.[\w+-]+)*@[\w-]+(?:\.[\w-]+)*/.source;
const NAME = /[\w.'-]+(?: [\w.'-]+)*/.source;
/** `ann@example.com` or `Ann Lee <ann@example.com>`. */
const PLAIN_MAILBOX = new RegExp(`^(?:${ADDRESS}|${NAME} <${ADDRESS}>)$`);

function parsePeople(field: string): readonly Person[] {
  // Without a JIT the full grammar takes half the time of a whole message, and few need it.
  const entries = field.split(',').map((entry) => entry.trim());
  if (entries.every((entry) => PLAIN_MAILBOX.test(entry))) return entries.map(personOf);
  return addressParser(field, { flatten: true })
    .map(({ name, address = '' }) => ({ name: toLine(name), address: toLine(address) }))
    .filter(({ name, address }) => name || address);
}

/** Each mailbox of a From, To or Cc field. The same people write again and again. */
export const readPeople = memoize(parsePeople, 5000, 1000);

/**
 * Raw bytes in a header have no label. Older mailers write them in the body's charset, unless that
 * is one that they name by default or that cannot hold a header.
 */
export function decodeHeaderBytes(bytes: Uint8Array, bodyCharset?: string): string {
  const unlabelled = decodeBody(bytes, {});
  if (bodyCharset === undefined || NO_HEADER_CHARSET.test(bodyCharset)) return unlabelled;
  // Nearly all are ASCII, and the decoders of other charsets are not native.
  const isPlain = isAscii(unlabelled) && !unlabelled.includes('\x1b');
  return isPlain ? unlabelled : decodeBody(bytes, { charset: bodyCharset });
}

export function readHeader(bytes: Uint8Array, bodyCharset?: string): MailHeader {
  const people: Record<'from' | 'to' | 'cc', Person[]> = { from: [], to: [], cc: [] };
  const bulkHeaders: Record<string, string> = {};
  const lines = new Map<string, string>();
  for (const field of splitFields(decodeHeaderBytes(bytes, bodyCharset))) {
    const { name } = field;
    if (name === 'from' || name === 'to' || name === 'cc') {
      for (const person of readPeople(valueOf(field))) people[name].push(person);
    } else if (BULK_FIELDS.includes(name)) {
      bulkHeaders[name] ??= sliceWhole(toLine(valueOf(field)), 0, MAX_BULK_HEADER_LENGTH);
    } else if (!lines.has(name)) lines.set(name, toLine(valueOf(field)));
  }
  const messageId = lines.get('message-id') ?? '';
  const subject = lines.get('subject') ?? '';
  const references = lines.get('references')?.match(MESSAGE_ID) ?? [];
  // The first names the thread, and the last the nearest parents (RFC 5537, 3.4.4).
  references.splice(1, references.length - MAX_REFERENCES);
  return {
    messageIdHeader: messageId.match(MESSAGE_ID)?.[0] ?? (messageId || null),
    from: people.from[0] ?? { name: '', address: '' },
    to: people.to,
    cc: people.cc,
    inReplyTo: lines.get('in-reply-to')?.match(MESSAGE_ID)?.[0] ?? null,
    references,
    bulkHeaders,
    subject: subject.includes('=?') ? toLine(decodeWords(subject)) : subject,
    date: lines.get('date') ?? '',
  };
}

/** The lines that a mail program puts above a forwarded message. */
export function formatForwardedHeader({ from, date, subject, to, cc }: MailHeader): string {
  const lines = Object.entries({
    From: formatPerson(from),
    Date: date,
    Subject: subject,
    To: to.map(formatPerson).join(', '),
    Cc: cc.map(formatPerson).join(', '),
  })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${value}`);
  return ['---------- Forwarded message ----------', ...lines].join('\n');
}
