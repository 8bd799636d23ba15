import { findDates } from '../dates/find-dates';
import type { MailContent, Span } from '../model';
import type { SqlValue } from '../ports';
import type { Pace } from '../pacing';
import { formatPerson } from '../text/people';
import { quotingOf } from '../text/quoting';
import { termText } from '../text/tokenize';
import { insertRows } from './insert-rows';
import type { Sql } from './store';

/** Raise it whenever terms, dates or quoted spans would come out differently for stored mail. */
export const DERIVED_VERSION = 1;

/** A mail can be one line of 256 KB, which must not be stored again for each of its dates. */
const MAX_LINE_LENGTH = 1000;

export type IndexedText = Pick<MailContent, 'from' | 'subject' | 'bodyText' | 'attachmentNames'>;

/** What is worked out from a message's stored text, as column values. */
export interface Derived {
  terms: string[];
  mentions: SqlValue[][];
  quotedSpans: string;
}

/** Attachment names count as body. */
export function searchableBody(mail: Pick<IndexedText, 'bodyText' | 'attachmentNames'>): string {
  return [mail.bodyText, ...mail.attachmentNames].join('\n');
}

export function termColumns(mail: IndexedText): string[] {
  return [
    termText(mail.subject),
    termText(formatPerson(mail.from)),
    termText(searchableBody(mail)),
  ];
}

function lineText(body: string, line: Span, date: Span): string {
  if (line.end - line.start <= MAX_LINE_LENGTH) return body.slice(line.start, line.end);
  const reach = MAX_LINE_LENGTH / 8;
  return body
    .slice(Math.max(line.start, date.start - reach), Math.min(line.end, date.end + reach))
    .replace(/^[\udc00-\udfff]|[\ud800-\udbff]$/g, '');
}

/** Each step can take 20 ms on the longest mail, so `pace` may let the screen in between them. */
export async function derive(
  mail: IndexedText & Pick<MailContent, 'receivedAt'>,
  pace?: Pace,
): Promise<Derived> {
  const body = mail.bodyText;
  const terms = termColumns(mail);
  await pace?.();
  const quoting = quotingOf(body);
  await pace?.();
  return {
    terms,
    mentions: findDates(body, new Date(mail.receivedAt), quoting).map((date) => [
      date.start,
      date.from,
      date.to,
      date.time,
      Number(date.quoted),
      lineText(body, date.line, date),
    ]),
    quotedSpans: JSON.stringify(quoting.quoted.flatMap(({ start, end }) => [start, end])),
  };
}

export async function insertDerived(
  sql: Sql,
  messages: { serial: number; derived: Derived }[],
): Promise<void> {
  await insertRows(
    sql,
    'mention (serial, start, first_day, last_day, time, quoted, line_text)',
    messages.flatMap(({ serial, derived }) => derived.mentions.map((row) => [serial, ...row])),
  );
  await insertRows(
    sql,
    'term_index (rowid, subject, sender, body)',
    messages.map(({ serial, derived }) => [serial, ...derived.terms]),
  );
}
