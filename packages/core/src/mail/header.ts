import { decodeWords } from 'postal-mime';
import { readAddresses } from './addresses';
import { decodeHeaderBytes } from './charset';
import { fieldValue, splitFields, valueOf } from './header-block';
import { toLine } from './stored-text';

export interface MailHeader {
  messageId: string | null;
  from: string;
  to: string[];
  subject: string;
  /** As written. */
  date: string;
}

export function readHeader(bytes: Uint8Array, bodyCharset: string | null): MailHeader {
  const fields = splitFields(decodeHeaderBytes(bytes, bodyCharset));
  const messageId = toLine(fieldValue(fields, 'message-id'));
  return {
    messageId: /<[^<>]+>/.exec(messageId)?.[0] ?? (messageId || null),
    from: readAddresses(fieldValue(fields, 'from')).join(', '),
    to: fields.flatMap((field) => (field.name === 'to' ? readAddresses(valueOf(field)) : [])),
    subject: toLine(decodeWords(toLine(fieldValue(fields, 'subject')))),
    date: toLine(fieldValue(fields, 'date')),
  };
}

/** The lines that a mail program puts above a forwarded message. */
export function formatForwardedHeader({ from, date, subject, to }: MailHeader): string {
  const lines = Object.entries({ From: from, Date: date, Subject: subject, To: to.join(', ') })
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}: ${value}`);
  return ['---------- Forwarded message ----------', ...lines].join('\n');
}
