import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { expect, it, vi } from 'vitest';

const { LIMIT } = vi.hoisted(() => ({ LIMIT: 50 }));
const HOST = 'imap.mail.yahoo.com';
const EXPORT_HOST = 'export.imap.mail.yahoo.com';

// The real limit would only make these tests slow.
vi.mock('./folder-caps', async (original) => {
  const { folderCapOf } = await original();
  return { folderCapOf: (host) => folderCapOf(host) && { ...folderCapOf(host), limit: LIMIT } };
});

/** Two stand-ins in this process. The export host has the same UIDVALIDITY, but other UIDs. */
async function setUp(count, host = HOST) {
  const [server, exporter] = [createFakeImap({ folders: { Work: [] } }), createFakeImap()];
  server.faults.folderLimit = LIMIT;
  exporter.folder().uidNext = 20;
  const deliver = (...args) => {
    for (const each of [server, exporter]) each.deliver(numberedMail('mail', ...args));
  };
  deliver(count);
  const addresses = [];
  const openSocket = (address, listener) => {
    addresses.push(address);
    return (address.host === host ? server : exporter).openSocket(address, listener);
  };
  const rig = await openImportRig({ openSocket });
  const settings = settingsOf(server, { host, folders: ['INBOX', 'Work'] });
  const { id, imported } = await rig.mailboxes.add(settings);
  await imported;
  const offers = async () => (await rig.importer.standing()).olderMail;
  const accept = async () => {
    const report = new Promise((resolve) =>
      rig.importer.subscribe((event) => event.report && resolve(event.report)),
    );
    await rig.importer.answerOlderMail(id, true);
    return report;
  };
  const restart = () => openImportRig({ openSocket, database: rig.database, secrets: rig.secrets });
  return { server, exporter, rig, id, settings, addresses, deliver, offers, accept, restart };
}

it.each([
  [HOST, EXPORT_HOST],
  ['imap.aol.com', 'export.imap.aol.com'],
])('gets what %s hides from %s, but only once asked', async (host, exportHost) => {
  const { rig, exporter, addresses, offers, accept } = await setUp(130, host);
  await rig.importer.refresh();
  expect(await offers()).toMatchObject([{ folders: ['INBOX'], exportHost, isDeclined: false }]);
  expect(exporter.commands).toEqual([]);

  expect(await accept()).toMatchObject({ saved: 80, arrived: 0, problems: [] });
  expect(addresses.at(-1)).toMatchObject({ host: exportHost, port: 993, tls: true });
  expect(new Set(await rig.subjects()).size).toBe(130);
  expect(await rig.mailboxes.list()).toMatchObject([
    { messageCount: 130, folders: ['INBOX', 'Work'] },
  ]);

  exporter.commands.length = 0;
  await rig.importer.refresh();
  expect([await offers(), exporter.commands]).toEqual([[], []]);
});

it('offers nothing under the limit, or at another provider', async () => {
  expect(await (await setUp(LIMIT - 1)).offers()).toEqual([]);
  expect(await (await setUp(LIMIT, 'imap.example.com')).offers()).toEqual([]);
});

it('keeps a declined offer, and asks again when more mail came than the server shows', async () => {
  const { rig, id, deliver, offers, accept } = await setUp(60);
  await rig.importer.answerOlderMail(id, false);
  deliver(5, 61);
  expect((await rig.importer.refresh()).saved).toBe(5);
  expect(await offers()).toMatchObject([{ isDeclined: true }]);
  await accept();
  deliver(70, 66);
  await rig.importer.refresh();
  expect(await offers()).toMatchObject([{ isDeclined: false }]);
  expect((await accept()).saved).toBe(20);
});

it('imports the mail that deletions bring into view, and withdraws the offer', async () => {
  const { server, rig, offers } = await setUp(60);
  for (let uid = 41; uid <= 60; uid++) server.expunge(uid);
  expect((await rig.importer.refresh()).saved).toBe(10);
  expect(await offers()).toEqual([]);
});

it('serves a pull first, and carries on after a lost connection and a restart', async () => {
  const { exporter, rig, deliver, accept, restart } = await setUp(700);
  const cut = rig.whenSaved(1, () => {
    deliver(1, 701);
    exporter.faults.onCommand = (command) => {
      if (command.startsWith('LOGIN')) exporter.faults = { cutAfterBytes: 30_000 };
    };
    return rig.importer.refresh();
  });
  await accept();
  expect(await cut).toMatchObject({ problems: [{ folder: EXPORT_HOST, code: 'dropped' }] });
  expect(await rig.subjects()).toContain('mail 701');
  expect((await rig.importer.standing()).waiting).toBeGreaterThan(0);

  exporter.faults = {};
  const restarted = await restart();
  expect(await restarted.importer.resume('unfinished')).toMatchObject({ problems: [] });
  expect(await restarted.subjects()).toHaveLength(701);
});

it('does not lock the mailbox out, or keep trying, when the export host refuses', async () => {
  const { exporter, rig, offers, accept } = await setUp(60);
  exporter.login.password = 'other';
  expect((await accept()).problems).toMatchObject([{ code: 'exportRefused' }]);
  expect(await rig.mailboxes.list()).toMatchObject([{ status: 'error' }]);
  expect((await rig.importer.refresh()).problems).toEqual([]);
  expect(exporter.commands).toEqual(['LOGIN']);
  expect(await offers()).toHaveLength(1);
});

it('removes the older mail with its folder', async () => {
  const { rig, id, settings, accept } = await setUp(60);
  await accept();
  await (
    await rig.mailboxes.edit(id, { ...settings, password: '', folders: ['Work'] })
  ).imported;
  expect((await rig.search.overview()).messageCount).toBe(0);
  expect(await rig.count('folder')).toBe(1);
});
