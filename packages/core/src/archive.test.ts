import { composeMail } from '@mailsearch/testkit/compose-mail';
import { damageTable } from '@mailsearch/testkit/database-files';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { createMemorySecrets } from '@mailsearch/testkit/memory-secrets';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, it } from 'vitest';

const NOW = new Date('2025-10-08T09:00:00+09:00');
const MARKER = 'zqxjkvbwmarkr';
const WORDS = 'rent water garden school ticket parcel dinner train'.split(' ');
const ORDINARY = Array.from({ length: 600 }, (_, index) =>
  composeMail({
    subject: `${WORDS[index % 7]} ${index}`,
    text: `${WORDS[index % 8]} ${WORDS.slice(0, index % 5).join(' ')}`,
    date: new Date(NOW.getTime() - index * 60_000),
  }),
);
const MARKED = composeMail({
  from: `${MARKER} <${MARKER}@example.com>`,
  subject: `rent ${MARKER}`,
  text: `Bring ${MARKER} to the garden on 10/9. ${'rent '.repeat(500)}`,
  attachments: [{ name: `${MARKER}.pdf` }],
});

let folder, secrets, servers, archive;

function open(file = 'mail.db') {
  return openTestArchive({
    database: openNodeDatabase(join(folder, file)),
    openSocket: (address, listener) => servers[address.host].openSocket(address, listener),
    secrets,
  });
}

function addMailbox(name, mails, target = archive) {
  const host = `${name}.example.com`;
  servers[host] = createFakeImap({ folders: { INBOX: mails } });
  return target.mailboxes.add({
    ...servers[host].account,
    host,
    email: `me@${host}`,
    folders: ['INBOX'],
  });
}

async function importMailbox(name, mails, target) {
  const { id, imported } = await addMailbox(name, mails, target);
  await imported;
  return id;
}

/** The index compresses a term's beginning, so only its end is looked for. */
function filesWithMarker() {
  return readdirSync(folder).filter((name) =>
    readFileSync(join(folder, name)).includes(MARKER.slice(-8)),
  );
}

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'archive-'));
  secrets = createMemorySecrets();
  servers = {};
  archive = await open();
});

afterEach(async () => {
  await archive.close();
  rmSync(folder, { recursive: true });
});

it('deletes all mail, settings and keychain items, and leaves no trace in its files', async () => {
  await importMailbox(MARKER, [MARKED, ...ORDINARY]);
  await archive.sample.load('en');
  await archive.settings.ai.setEnabled(false);
  const url = `https://${MARKER}.example.com`;
  await archive.settings.server.save({ enabled: true, url, secret: 'token', removeSecret: false });
  expect([filesWithMarker().length > 0, secrets.items.size]).toEqual([true, 2]);

  await archive.deleteAllData();
  expect([filesWithMarker(), secrets.items.size]).toEqual([[], 0]);
  expect(await archive.mailboxes.list()).toEqual([]);
  expect(await archive.search.overview()).toMatchObject({ messageCount: 0, newest: [] });
  expect(await archive.settings.ai.status()).toMatchObject({ enabled: true });
  expect(await archive.settings.server.read()).toEqual({
    enabled: false,
    url: null,
    hasSecret: false,
  });
});

it('leaves no trace of settings that were saved without any mail', async () => {
  const url = `https://${MARKER}.example.com`;
  await archive.settings.server.save({ enabled: true, url, secret: '', removeSecret: false });
  await archive.deleteAllData();
  expect(filesWithMarker()).toEqual([]);
});

it('deletes all data from a damaged file that cannot grow', async () => {
  await importMailbox(MARKER, [MARKED, ...ORDINARY]);
  await archive.close();
  const file = join(folder, 'mail.db');
  const bytes = readFileSync(file);
  writeFileSync(file, bytes.fill(MARKER, bytes.length - 8 * 16_384));
  const database = openNodeDatabase(file);
  archive = await openTestArchive({ database, secrets });
  await expect(database.query('VACUUM')).rejects.toThrow(/malformed|corrupt/);
  await database.exec('PRAGMA max_page_count = 1');
  await archive.deleteAllData();
  expect([filesWithMarker(), secrets.items.size]).toEqual([[], 0]);
  await archive.sample.load('en');
  expect((await archive.search.find('parking', NOW)).results).not.toEqual([]);
});

it('stops a running import before it deletes', async () => {
  const deleted = new Promise((resolve) => {
    const unsubscribe = archive.importer.subscribe((event) => {
      if (!event.progress?.saved) return;
      unsubscribe();
      resolve(archive.deleteAllData());
    });
  });
  const { imported } = await addMailbox('big', [...ORDINARY, MARKED]);
  await deleted;
  expect(await imported).toMatchObject({ stopped: true, problems: [] });
  expect([(await archive.search.overview()).messageCount, filesWithMarker()]).toEqual([0, []]);
});

it.each([
  ['at the next opening', () => archive.close().then(async () => (archive = await open()))],
  ['when a mailbox is added', () => importMailbox('next', [])],
])('says that a locked keychain kept its items, and removes them %s', async (_when, goOn) => {
  await importMailbox('small', [MARKED]);
  const [key] = secrets.items.keys();
  secrets.unavailable = true;
  await expect(archive.deleteAllData()).rejects.toMatchObject({ code: 'keychainUnavailable' });
  secrets.unavailable = false;
  await goOn();
  expect([filesWithMarker(), secrets.items.has(key)]).toEqual([[], false]);
});

it.each([
  ['its mailbox', (id) => archive.mailboxes.remove(id)],
  ['all data', () => archive.deleteAllData().catch(() => undefined)],
])('removes a password with %s where the keychain cannot be cleared', async (_what, remove) => {
  const id = await importMailbox('small', [MARKED]);
  secrets.clear = () => Promise.reject(new Error('Refused'));
  await remove(id);
  expect(secrets.items.size).toBe(0);
});

it('leaves no trace of a mailbox that never had mail', async () => {
  await archive.mailboxes.remove(await importMailbox(MARKER, []));
  expect(filesWithMarker()).toEqual([]);
});

it('names the damage that keeps one mailbox from being deleted', async () => {
  const id = await importMailbox('small', [MARKED]);
  await archive.close();
  const file = join(folder, 'mail.db');
  await damageTable(file, 'place_by_mail');
  archive = await open();
  await expect(archive.mailboxes.remove(id)).rejects.toMatchObject({ code: 'storageDamaged' });
});

it('leaves no trace of a small mailbox, and then ranks as a fresh import does', async () => {
  const small = await importMailbox('small', [MARKED]);
  await importMailbox('big', ORDINARY);
  expect(filesWithMarker()).not.toEqual([]);
  await archive.mailboxes.remove(small);
  expect([filesWithMarker(), secrets.items.size]).toEqual([[], 1]);

  const fresh = await open('fresh.db');
  await importMailbox('big', ORDINARY, fresh);
  const ranking = async ({ search }) =>
    (await search.find('rent garden train', NOW)).results.map(({ subject }) => subject);
  expect(await ranking(archive)).toEqual(await ranking(fresh));
  await fresh.close();
});
