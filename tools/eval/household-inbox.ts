import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Answerer, Archive } from '@mailsearch/core';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { settingsOf } from '@mailsearch/testkit/import-rig';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import type { DatedMail } from '@mailsearch/testkit/test-mailbox';
import { readJsonLines, readMailArchive } from './data-sets';

export interface InboxQuestion {
  kind: string;
  question: string;
  /** Any of these is right. */
  want: string[];
  /** As the mail writes it. */
  fact?: string | null;
  /** Mail that would mislead. */
  outdated?: string[];
}

export interface InboxSchedule {
  question: string;
  want: { date: string; messageIds: string[] }[];
  outdated?: { date: string; messageId: string }[];
}

interface Label {
  messageId: string;
  class: string;
  replacedBy: string | null;
}

/** An invented household's mail, with what its owner would ask. */
export interface HouseholdInbox {
  name: string;
  owner: string;
  now: Date;
  zone: string;
  locale: string;
  /** Oldest first, each arriving at its Date header. */
  mail: DatedMail[];
  questions: InboxQuestion[];
  schedules: InboxSchedule[];
  /** By Message-ID; empty for an inbox without labels. */
  labels: Map<string, Label>;
}

function headerOf(raw: Uint8Array, name: string): string {
  const field = new RegExp(`^${name}:(.*(?:\\r?\\n[ \\t].*)*)`, 'im');
  return field.exec(Buffer.from(raw).toString('latin1'))?.[1] ?? '';
}

function readInbox(folder: string, name: string): HouseholdInbox {
  const path = (file: string): string => join(folder, name, file);
  const about = JSON.parse(readFileSync(path('inbox.json'), 'utf8')) as Record<
    'owner' | 'now' | 'zone' | 'locale',
    string
  >;
  const labels = existsSync(path('labels.jsonl')) ? readJsonLines<Label>(path('labels.jsonl')) : [];
  return {
    ...about,
    name,
    now: new Date(about.now),
    mail: readMailArchive(path('mail.tar.gz'))
      .map((raw) => ({ raw, internalDate: new Date(headerOf(raw, 'Date')) }))
      .sort((a, b) => a.internalDate.getTime() - b.internalDate.getTime()),
    questions: readJsonLines(path('questions.jsonl')),
    schedules: readJsonLines(path('schedules.jsonl')),
    labels: new Map(labels.map((label) => [label.messageId, label])),
  };
}

export function readInboxes(dataDir: string): HouseholdInbox[] {
  const folder = join(dataDir, 'inboxes');
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => readInbox(folder, name));
}

/** Imports it over IMAP as its owner, and moves this process to its time zone. */
export async function importInbox(inbox: HouseholdInbox, answerer: Answerer): Promise<Archive> {
  const { owner, mail, now, zone, locale } = inbox;
  process.env.TZ = zone;
  const isSent = ({ raw }: DatedMail): boolean => headerOf(raw, 'From').includes(owner);
  const folders = { INBOX: mail.filter((each) => !isSent(each)), Sent: mail.filter(isSent) };
  const server = createFakeImap({ userName: owner, folders });
  const { openSocket } = server;
  const archive = await openTestArchive({ openSocket, answerer, locale, now: () => now });
  const settings = settingsOf(server, { folders: Object.keys(folders) });
  await (
    await archive.mailboxes.add(settings)
  ).imported;
  return archive;
}

/** The data writes a Message-ID without its brackets. */
export function bareId(messageIdHeader: string | null): string {
  return messageIdHeader?.slice(1, -1) ?? '';
}

/** Ignores case, width, spaces and the kind of wave dash. */
export function holdsFact(text: string, fact: string): boolean {
  const plain = (each: string): string =>
    each.normalize('NFKC').toLowerCase().replace(/\s/g, '').replace(/〜/g, '~');
  return plain(text).includes(plain(fact));
}
