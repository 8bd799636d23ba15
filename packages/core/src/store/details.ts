// The row of `mail_detail`. Most mail has few of its fields, so a blank one is NULL.
import type { Insight } from '../insight/read-insight';
import type { Invitation, MailContent, Span, TextLock } from '../model';
import type { SqlValue } from '../ports';

/** Those that come from the mail itself. */
export const HEADER_COLUMNS = [
  'cc',
  'in_reply_to',
  'refs',
  'bulk_headers',
  'sent_offset',
  'text_cut',
  'locked',
  'invitation',
];

/** All are null for mail from schema 3, until it is derived again. */
export interface DetailRow {
  cc: string | null;
  in_reply_to: string | null;
  refs: string | null;
  bulk_headers: string | null;
  sent_offset: number | null;
  text_cut: number | null;
  locked: TextLock | null;
  invitation: string | null;
}

type Details = Pick<
  MailContent,
  | 'cc'
  | 'inReplyTo'
  | 'references'
  | 'bulkHeaders'
  | 'sentOffset'
  | 'textCut'
  | 'locked'
  | 'invitation'
>;

function jsonOrNull(value: object): string | null {
  const json = JSON.stringify(value);
  return json === '[]' || json === '{}' ? null : json;
}

function writeSpans(spans: readonly Span[]): string {
  return JSON.stringify(spans.map(({ start, end }) => [start, end]));
}

export function readSpans(json: string): Span[] {
  return (JSON.parse(json) as [number, number][]).map(([start, end]) => ({ start, end }));
}

/** The values of `HEADER_COLUMNS`, `quoted` and `footers`. */
export function detailValues(mail: MailContent, { quoted, footers }: Insight): SqlValue[] {
  return [
    jsonOrNull(mail.cc.map(({ name, address }) => [name, address])),
    mail.inReplyTo,
    jsonOrNull(mail.references),
    jsonOrNull(mail.bulkHeaders),
    mail.sentOffset,
    Number(mail.textCut),
    mail.locked,
    mail.invitation && JSON.stringify(mail.invitation),
    writeSpans(quoted),
    writeSpans(footers),
  ];
}

export function toDetails(row: DetailRow, truncated: boolean): Details {
  const cc = JSON.parse(row.cc ?? '[]') as [string, string][];
  return {
    cc: cc.map(([name, address]) => ({ name, address })),
    inReplyTo: row.in_reply_to,
    references: JSON.parse(row.refs ?? '[]') as string[],
    bulkHeaders: JSON.parse(row.bulk_headers ?? '{}') as Record<string, string>,
    sentOffset: row.sent_offset,
    // Schema 3 could not tell the two apart.
    textCut: row.text_cut === null ? truncated : row.text_cut === 1,
    locked: row.locked,
    invitation: JSON.parse(row.invitation ?? 'null') as Invitation | null,
  };
}
