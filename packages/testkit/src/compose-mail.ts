import { createHash } from 'node:crypto';

export interface MailAttachment {
  name: string;
  type?: string;
  content?: Uint8Array | string;
}

export interface MailDraft {
  /** `Name <address>`, or an address. */
  from?: string;
  to?: string;
  subject?: string;
  date?: Date;
  /** With its angle brackets. By default it is made from the rest of the draft. */
  messageId?: string;
  text?: string;
  html?: string;
  attachments?: MailAttachment[];
}

const PRINTABLE_ASCII = /^[ -~]*$/;

function encodeWords(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return (text.match(/.{1,11}/gsu) ?? [])
    .map((piece) => `=?UTF-8?B?${Buffer.from(piece).toString('base64')}?=`)
    .join('\r\n ');
}

function encodeAddress(address: string): string {
  return address.replace(/^.+(?= <)/, encodeWords);
}

function textPart(subtype: string, text: string): string {
  return [
    `Content-Type: text/${subtype}; charset=utf-8`,
    'Content-Transfer-Encoding: 8bit',
    '',
    text.replace(/\r?\n/g, '\r\n'),
  ].join('\r\n');
}

function attachmentPart({ name, type, content = name }: MailAttachment): string {
  const fileName = PRINTABLE_ASCII.test(name)
    ? `filename=${JSON.stringify(name)}`
    : `filename*=UTF-8''${encodeURIComponent(name)}`;
  return [
    `Content-Type: ${type ?? 'application/octet-stream'}`,
    `Content-Disposition: attachment; ${fileName}`,
    'Content-Transfer-Encoding: base64',
    '',
    Buffer.from(content).toString('base64').replace(/.{76}/g, '$&\r\n'),
  ].join('\r\n');
}

function combine(subtype: string, parts: string[]): string {
  if (parts.length === 1) return parts.join('');
  const boundary = `=_${subtype}_boundary`;
  return [
    `Content-Type: multipart/${subtype}; boundary="${boundary}"`,
    '',
    ...parts.map((part) => `--${boundary}\r\n${part}`),
    `--${boundary}--`,
    '',
  ].join('\r\n');
}

/** Writes an invented message in UTF-8. The same draft always gives the same bytes. */
export function composeMail({
  from = 'sender@example.com',
  to = 'owner@example.com',
  subject = '',
  date = new Date('2025-10-01T00:00:00Z'),
  messageId,
  text,
  html,
  attachments = [],
}: MailDraft): Uint8Array {
  const bodies = [
    ...(text !== undefined || html === undefined ? [textPart('plain', text ?? '')] : []),
    ...(html !== undefined ? [textPart('html', html)] : []),
  ];
  const mail = [
    `From: ${encodeAddress(from)}`,
    `To: ${encodeAddress(to)}`,
    `Subject: ${encodeWords(subject)}`,
    `Date: ${date.toUTCString().replace('GMT', '+0000')}`,
    'MIME-Version: 1.0',
    combine('mixed', [combine('alternative', bodies), ...attachments.map(attachmentPart)]),
  ].join('\r\n');
  const id = messageId ?? `<${createHash('sha1').update(mail).digest('hex')}@example.com>`;
  return Buffer.from(`Message-ID: ${id}\r\n${mail}`);
}
