import { composeMail } from '@mailsearch/testkit/compose-mail';
import { startDovecot } from '@mailsearch/testkit/dovecot';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { startDriver } from './start-driver';

const ADDRESS = 'bo@example.com';
let dovecot, folder, driver;

const mail = (subject) => composeMail({ subject });
const launch = () => startDriver(['--db', join(folder, 'mail.db')]);

function runImport(changes = {}) {
  const { host, port, userName: user, password } = dovecot.account;
  const { caFile } = dovecot;
  return driver.send({
    import: { host, port, user, password, folders: ['INBOX'], caFile, ...changes },
  });
}

beforeEach(async () => {
  dovecot = await startDovecot({ users: { alice: 'pass "word"', [ADDRESS]: 'pass "word"' } });
  dovecot.deliver([mail('Rent'), mail('Water')]);
  folder = mkdtempSync(join(tmpdir(), 'driver-'));
  driver = launch();
});

afterEach(async () => {
  const ending = await driver.end();
  await dovecot.stop();
  rmSync(folder, { recursive: true });
  expect(ending).toEqual({ code: 0, unasked: [] });
});

it('imports, and refreshes the same mailbox after a restart', async () => {
  expect(await runImport()).toEqual({ saved: 2, total: 2, status: 'idle', error: null });
  await driver.end();
  driver = launch();
  dovecot.deliver([mail('Garden')]);
  expect(await runImport()).toEqual({ saved: 1, total: 3, status: 'idle', error: null });
  expect((await driver.send({ ask: 'garden' })).results).toMatchObject([{ subject: 'Garden' }]);

  await vi.waitUntil(() => dovecot.commands().at(-1) === 'LOGOUT');
  dovecot.clearCommands();
  expect(await runImport()).toMatchObject({ saved: 0, total: 3 });
  await expect.poll(dovecot.commands).toEqual([expect.stringMatching(/^EXAMINE/), 'LOGOUT']);
});

it('imports an added folder beside one that is missing, and removes no mail', async () => {
  await runImport();
  dovecot.deliver([mail('Trip')], { folder: '旅行' });
  expect(await runImport({ folders: ['inbox', 'Nowhere', '旅行'] })).toMatchObject({
    saved: 1,
    total: 3,
    status: 'error',
    error: expect.stringContaining('Nowhere'),
  });
  expect(await runImport()).toEqual({ saved: 0, total: 3, status: 'idle', error: null });
});

it('counts a mail once, in however many folders and mailboxes', async () => {
  dovecot.deliver([mail('Rent'), mail('Trip')], { folder: 'Archive' });
  dovecot.deliver([mail('Water')], { userName: ADDRESS });
  expect(await runImport({ folders: ['INBOX', 'Archive'] })).toMatchObject({ saved: 3, total: 3 });
  expect(await runImport({ user: ADDRESS })).toMatchObject({ saved: 0, total: 3, status: 'idle' });
});

it("takes a user that is an address for the mailbox's, also over the first release's name", async () => {
  const own = composeMail({ from: ADDRESS, subject: 'Rent is paid' });
  dovecot.deliver([own, mail('Rent')], { userName: ADDRESS });
  const sent = async () => (await driver.send({ ask: 'rent from:me' })).results;
  await runImport({ user: ADDRESS });
  expect(await sent()).toMatchObject([{ subject: 'Rent is paid' }]);

  await driver.end();
  const database = openNodeDatabase(join(folder, 'mail.db'));
  await database.exec(`UPDATE mailbox SET email = email || '@' || host || ':' || port;
    UPDATE mail SET is_own = 0`);
  await database.close();
  driver = launch();
  expect(await runImport({ user: ADDRESS })).toMatchObject({ saved: 0, total: 2, status: 'idle' });
  expect(await sent()).toMatchObject([{ subject: 'Rent is paid' }]);
});

it('reports authFailed for a wrong password, on a first login too', async () => {
  const failed = { saved: 0, status: 'authFailed', error: expect.not.stringContaining('hunter2') };
  expect(await runImport({ password: 'hunter2' })).toEqual({ ...failed, total: 0 });
  await runImport();
  expect(await runImport({ password: 'hunter2' })).toEqual({ ...failed, total: 2 });
});

it('reports an untrusted or unreachable server, and keeps the mail', async () => {
  const untrusted = await runImport({ caFile: undefined });
  expect(untrusted).toEqual({ saved: 0, total: 0, status: 'error', error: 'certificateUntrusted' });
  await runImport();
  await dovecot.pause();
  expect(await runImport()).toEqual({ saved: 0, total: 2, status: 'error', error: 'refused' });
});

it('finds a typed folder under the prefix, on each refresh and once it appears', async () => {
  await dovecot.stop();
  dovecot = await startDovecot({ prefix: 'INBOX.' });
  dovecot.deliver([mail('Rent')]);
  dovecot.deliver([mail('Reply')], { folder: 'INBOX.Sent' });
  const fine = { status: 'idle', error: null };
  expect(await runImport({ folders: ['INBOX', 'Sent'] })).toEqual({ saved: 2, total: 2, ...fine });

  dovecot.deliver([mail('Second reply')], { folder: 'INBOX.Sent' });
  const folders = ['INBOX', 'Sent', 'trips'];
  expect(await runImport({ folders })).toMatchObject({
    saved: 1,
    error: expect.stringMatching(/^folderMissing: trips: [^;]+$/),
  });
  dovecot.deliver([mail('Ferry')], { folder: 'INBOX.Trips' });
  expect(await runImport({ folders })).toEqual({ saved: 1, total: 4, ...fine });
});
