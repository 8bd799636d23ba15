import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { MailContent } from '@mailsearch/core';
import { readRawMail } from '@mailsearch/core/internals';
import { mailContent } from '@mailsearch/testkit/mail-index';

export interface LabelledQuestion {
  text: string;
  kind: string;
  /** Any of these is a hit. */
  messageIds: string[];
  now: Date;
}

/** Each question is asked of the mail that had arrived by its `now`. */
export interface DataSet {
  name: string;
  messages: MailContent[];
  questions: LabelledQuestion[];
}

interface JsonMessage {
  id: string;
  from: string;
  fromName?: string;
  to: string[];
  subject: string;
  date: string;
  body: string;
  attachments?: string[];
}

interface JsonQuestion {
  question: string;
  messageIds?: string[];
  messageId?: string;
  kind?: string;
  link?: string;
  askedOn?: string;
}

export const HOUSEHOLD_NOW = new Date('2027-03-10T09:00:00+09:00');
const DAY_MS = 86_400_000;

export function readJsonLines<Row>(file: string): Row[] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Row);
}

export function readQuestions(dataDir: string, name: string): LabelledQuestion[] {
  return readJsonLines<JsonQuestion>(join(dataDir, name, 'questions.jsonl')).map((row) => ({
    text: row.question,
    kind: row.kind ?? row.link ?? 'all',
    messageIds: (row.messageIds ?? [row.messageId]).map((id) => `<${id}>`),
    now: row.askedOn ? new Date(Date.parse(row.askedOn) + DAY_MS) : HOUSEHOLD_NOW,
  }));
}

export function readJsonSet(dataDir: string, name: 'household' | 'jsquad'): DataSet {
  const messages = readJsonLines<JsonMessage>(join(dataDir, name, 'messages.jsonl')).map((row) =>
    mailContent({
      messageIdHeader: `<${row.id}>`,
      from: row.fromName ? `${row.fromName} <${row.from}>` : row.from,
      to: row.to,
      subject: row.subject,
      receivedAt: new Date(row.date).toISOString(),
      bodyText: row.body,
      attachmentNames: row.attachments ?? [],
    }),
  );
  return { name, messages, questions: readQuestions(dataDir, name) };
}

/** The `.eml` files of a `.tar.gz`, by name. */
export function readMailArchive(file: string): Buffer[] {
  const folder = mkdtempSync(join(tmpdir(), 'mail-'));
  try {
    execFileSync('tar', ['-xzf', file, '-C', folder]);
    return readdirSync(folder, { recursive: true, encoding: 'utf8' })
      .filter((name) => name.endsWith('.eml'))
      .sort()
      .map((name) => readFileSync(join(folder, name)));
  } finally {
    rmSync(folder, { recursive: true });
  }
}

export function readEnronFiles(dataDir: string): Buffer[] {
  return readMailArchive(join(dataDir, 'enron', 'messages.tar.gz'));
}

export async function readEnronSet(dataDir: string): Promise<DataSet> {
  const messages = await Promise.all(
    readEnronFiles(dataDir).map((file) => readRawMail(file, HOUSEHOLD_NOW)),
  );
  return { name: 'enron', messages, questions: readQuestions(dataDir, 'enron') };
}
