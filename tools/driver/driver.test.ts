import { composeMail } from '@mailsearch/testkit/compose-mail';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { startDriver } from './start-driver';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const now = '2025-10-08T09:00:00+09:00';
const LINE = 'Sign the parking contract on 10/9 at 14:00.';
const folder = mkdtempSync(join(tmpdir(), 'driver-'));
let driver, parking, other;

beforeAll(async () => {
  const mails = {
    parking: {
      subject: 'Parking contract',
      messageId: '<parking@example.com>',
      date: new Date('2025-10-06T10:00:00+09:00'),
      text: `Hello.\n${LINE}`,
      attachments: [{ name: '契約書.pdf' }],
    },
    other: { subject: 'Notice', text: 'Visitor parking is free.' },
    spare: { subject: 'Spare' },
  };
  for (const [name, mail] of Object.entries(mails)) {
    writeFileSync(join(folder, `${name}.eml`), composeMail(mail));
  }
  driver = startDriver(['--db', 'mail.db'], folder);
  parking = await driver.send({ add: 'parking.eml' });
  other = await driver.send({ add: join(folder, 'other.eml') });
});

afterAll(async () => {
  expect(await driver.end()).toEqual({ code: 0, unasked: [] });
  rmSync(folder, { recursive: true });
});

it("adds and opens a message in the spec's shape", async () => {
  expect(parking).toEqual({
    id: expect.any(String),
    mailboxId: expect.any(String),
    folder: 'INBOX',
    uid: 1,
    messageIdHeader: '<parking@example.com>',
    from: 'sender@example.com',
    to: ['owner@example.com'],
    subject: 'Parking contract',
    receivedAt: '2025-10-06T01:00:00.000Z',
    bodyText: `Hello.\n${LINE}`,
    truncated: false,
    attachmentNames: ['契約書.pdf'],
    extractedDates: [{ date: '2025-10-09', lineText: LINE, offset: 36 }],
  });
  expect(await driver.send({ open: parking.id })).toEqual(parking);
});

it('stores a new message for each add of one path', async () => {
  const first = await driver.send({ add: 'spare.eml' });
  expect((await driver.send({ add: 'spare.eml' })).uid).toBe(first.uid + 1);
});

it('stars nothing without a card', async () => {
  expect(await driver.send({ ask: 'parking contract', now })).toEqual({
    text: 'parking contract',
    terms: expect.arrayContaining(['contract']),
    range: null,
    kind: 'lookup',
    resultIds: [parking.id, other.id],
    sourceIds: [],
    answer: null,
    answerSource: 'none',
    results: [parking, other].map(({ id, messageIdHeader, subject }) => ({
      id,
      messageIdHeader,
      subject,
      snippet: expect.stringContaining('parking'),
      changedBy: null,
      promotion: false,
    })),
    count: 2,
    schedule: [],
  });
});

it('answers with the scripted reply, and returns the prompt', async () => {
  const ask = (reply) => driver.send({ ask: 'parking contract', now, reply });
  expect(await ask('It is free.\nSources: m2')).toMatchObject({
    answer: 'It is free.',
    answerSource: 'device',
    sourceIds: [other.id],
    prompt: expect.stringContaining(LINE),
  });
  expect(await ask(`Free (${other.id}).`)).toMatchObject({
    answer: 'Free.',
    sourceIds: [other.id],
  });
  expect(await ask('On Thursday.')).toMatchObject({ sourceIds: [parking.id] });
  expect(await ask('')).toMatchObject({ answer: null, sourceIds: [] });
});

it('lists a schedule without calling the model', async () => {
  const run = await driver.send({ ask: "tomorrow's plans", now, reply: 'Unused.' });
  expect(run).toMatchObject({
    kind: 'schedule',
    range: { from: '2025-10-09', to: '2025-10-09' },
    sourceIds: [parking.id],
    answer: null,
    prompt: '',
  });
  expect(run.schedule).toEqual([
    {
      date: '2025-10-09',
      time: '14:00',
      state: 'plan',
      lineText: LINE,
      messageIdHeader: '<parking@example.com>',
    },
  ]);
});

it.each([
  '{"password": "hunter2',
  'null',
  '{"delete": "all"}',
  '{"add": "missing.eml"}',
  '{"open": "nothing"}',
  '{"ask": "parking", "now": "soon"}',
  '{"import": {"host": "127.0.0.1", "password": "hunter2"}}',
  JSON.stringify({ ask: 'a'.repeat(501), now }),
])('replies with an error, and carries on, after request %#', async (line) => {
  expect(await driver.send(line)).toEqual({ error: expect.not.stringContaining('hunter2') });
});

it("runs through npm without a JIT, in the caller's directory", () => {
  const requests = [{ add: 'parking.eml' }, { ask: 'parking', now, reply: 'Yes.' }];
  const output = execFileSync(
    'npm',
    ['--prefix', ROOT, 'run', '-s', 'driver', '--', '--db', 'npm.db', '--jitless'],
    {
      cwd: folder,
      encoding: 'utf8',
      input: requests.map((it) => JSON.stringify(it)).join('\r\n\n'),
      stdio: 'pipe',
    },
  );
  const replies = output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(replies).toMatchObject([{ subject: 'Parking contract' }, { answer: 'Yes.' }]);
  expect(existsSync(join(folder, 'npm.db'))).toBe(true);
});
