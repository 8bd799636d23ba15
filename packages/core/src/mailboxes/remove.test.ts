import { composeMail } from '@mailsearch/testkit/compose-mail';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

async function setUp(mail, ports = {}) {
  const server = createFakeImap({ folders: { INBOX: mail } });
  const rig = await openImportRig({ openSocket: server.openSocket, ...ports });
  return { server, rig, ...(await rig.mailboxes.add(settingsOf(server))) };
}

it('removes its mail and its keychain item, and nothing else', async () => {
  const { rig, id, imported } = await setUp(numberedMail('inbox', 3));
  await imported;
  await rig.sample.load('en');
  await rig.mailboxes.remove(id);
  await rig.mailboxes.remove(id);
  expect(await rig.mailboxes.list()).toMatchObject([{ isSample: true, messageCount: 12 }]);
  expect((await rig.search.find('inbox', new Date())).results).toEqual([]);
  expect(rig.secrets.items.size).toBe(0);
});

it('stops a running import, and lets no pull restart it', async () => {
  const { rig, id, imported } = await setUp(numberedMail('inbox', 500));
  await rig.whenSaved(1, () => Promise.all([rig.mailboxes.remove(id), rig.importer.refresh()]));
  expect(await imported).toMatchObject({ stopped: true, problems: [] });
  for (const table of ['mailbox', 'folder', 'pending_uid', 'mail', 'place', 'term_index', 'fact']) {
    expect(await rig.count(table), table).toBe(0);
  }
});

it('removes the keychain item at the next launch if it cannot now', async () => {
  const { rig, id, imported } = await setUp([]);
  await imported;
  rig.secrets.unavailable = true;
  await rig.mailboxes.remove(id);
  expect([await rig.count('mailbox'), rig.secrets.items.size]).toEqual([0, 1]);
  rig.secrets.unavailable = false;
  await openImportRig({ database: rig.database, secrets: rig.secrets });
  expect(rig.secrets.items.size).toBe(0);
});

it("never writes the password to the database's files, and leaves no trace there", async () => {
  const folder = mkdtempSync(join(tmpdir(), 'mailboxes-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const files = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), 'latin1'))
      .join();
  const { server, rig, id, imported } = await setUp([composeMail({ text: 'zqxjkvbwmark' })], {
    database: openNodeDatabase(join(folder, 'mail.db')),
  });
  await imported;
  await rig.sample.load('en');
  server.faults.loginReply = `NO [AUTHENTICATIONFAILED] Not accepted: ${server.login.password}`;
  expect((await rig.importer.refresh()).problems).toHaveLength(1);
  expect(files().includes('jkvbwmark')).toBe(true);
  expect(files().includes(server.login.password)).toBe(false);

  await rig.mailboxes.remove(id);
  expect(files().includes('jkvbwmark')).toBe(false);
  expect(files().includes(server.login.userName)).toBe(false);
  await rig.close();
});
