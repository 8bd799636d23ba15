import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { describe, expect, it, vi } from 'vitest';

async function setUp(count, folders = ['INBOX']) {
  const server = createFakeImap({ folders: { Work: [] } });
  const rig = await openImportRig({ openSocket: server.openSocket });
  const { id, imported } = await rig.mailboxes.add(settingsOf(server, { folders }));
  await imported;
  server.deliver(numberedMail('inbox', count));
  const restart = () =>
    openImportRig({ openSocket: server.openSocket, database: rig.database, secrets: rig.secrets });
  return { server, rig, id, restart };
}
const HUGE = { untagged: '* 1 FETCH (UID 1 BODYSTRUCTURE ({9000000}\r\n', reply: 'OK Done' };
const replyTo = (pattern, reply) => ({
  onCommand: (command) => (pattern.test(command) ? { reply } : undefined),
});
const asksFor = (uid, set) =>
  set.split(',').some((range) => {
    const ends = range.split(':').map(Number);
    return Math.min(...ends) <= uid && uid <= Math.max(...ends);
  });

describe('status', () => {
  it.each([
    ['authFailed', 'authFailed', { loginReply: 'NO [AUTHENTICATIONFAILED] Invalid' }],
    ['appPasswordNeeded', 'authFailed', { loginReply: 'NO [ALERT] App password required' }],
    ['serverBusy', 'error', { loginReply: 'NO [UNAVAILABLE] Later' }],
    ['serverBusy', 'error', { loginReply: 'NO [ALERT] Too many simultaneous connections' }],
    ['overQuota', 'error', replyTo(/FETCH/, 'NO [OVERQUOTA] Tomorrow')],
    ['dropped', 'error', { cutAfterBytes: 0 }],
  ])(
    'after %s is %s, also after a restart, until a refresh works',
    async (code, status, faults) => {
      const { server, rig, id, restart } = await setUp(2, ['INBOX', 'Work']);
      const [{ lastSyncAt }] = await rig.mailboxes.list();
      server.faults = faults;
      const { problems } = await rig.importer.refresh();
      expect(problems).toMatchObject([
        { mailboxId: id, email: 'owner@example.com', folder: null, code },
      ]);

      const restarted = await restart();
      expect(await restarted.mailboxes.list()).toMatchObject([{ status, problems, lastSyncAt }]);
      server.faults = {};
      await restarted.importer.refresh();
      expect(await restarted.mailboxes.list()).toMatchObject([
        { status: 'idle', problems: [], messageCount: 2 },
      ]);
    },
  );

  it('is not syncing after a kill, and the import is known to be unfinished', async () => {
    const { server, rig, restart } = await setUp(5);
    server.faults.onCommand = (command) => (command.includes('FETCH') ? 'stall' : undefined);
    void rig.importer.refresh();
    await vi.waitFor(async () => expect(await rig.count('pending_uid')).toBe(5));
    expect(await rig.mailboxes.list()).toMatchObject([{ status: 'syncing' }]);
    const restarted = await restart();
    expect(await restarted.mailboxes.list()).toMatchObject([{ status: 'idle' }]);
    expect(await restarted.importer.standing()).toMatchObject({ waiting: 5 });
    await rig.importer.stop();
  });

  it('asks for a password that the keychain has lost, but not while it is only locked', async () => {
    const { server, rig } = await setUp(1);
    server.commands.length = 0;
    rig.secrets.unavailable = true;
    await rig.importer.refresh();
    expect(await rig.mailboxes.list()).toMatchObject([
      { status: 'error', problems: [{ code: 'keychainUnavailable' }] },
    ]);
    rig.secrets.unavailable = false;
    rig.secrets.items.clear();
    await rig.importer.refresh();
    expect(await rig.mailboxes.list()).toMatchObject([
      { status: 'authFailed', problems: [{ code: 'passwordMissing' }] },
    ]);
    expect(server.commands).toEqual([]);
  });
});

it('keeps and counts what was saved before the connection dropped', async () => {
  const { server, rig } = await setUp(400);
  server.faults.cutAfterBytes = 100_000;
  const { saved, problems } = await rig.importer.refresh();
  expect(problems).toMatchObject([{ code: 'dropped' }]);
  expect(saved).toBeGreaterThan(0);
  expect(await rig.mailboxes.list()).toMatchObject([{ status: 'error', messageCount: saved }]);
  server.faults = {};
  expect((await rig.importer.refresh()).saved).toBe(400 - saved);
});

it.each([
  ['folderMissing', 'NO [NONEXISTENT] Unknown mailbox'],
  ['serverBusy', 'NO [INUSE] Locked'],
])('names a folder that fails as %s, and imports the others', async (code, reply) => {
  const { server, rig } = await setUp(2, ['Work', 'INBOX']);
  server.faults = replyTo(/^EXAMINE "Work"/, reply);
  expect(await rig.importer.refresh()).toMatchObject({
    saved: 2,
    problems: [{ folder: 'Work', code }],
  });
});

it('gives up on a folder whose UIDVALIDITY changes at every EXAMINE', async () => {
  const { server, rig } = await setUp(700, ['INBOX', 'Work']);
  server.deliver(numberedMail('work', 700), 'Work');
  server.faults.onCommand = (command) => {
    if (command.startsWith('EXAMINE')) server.changeUidValidity(command.slice(9, -1));
  };
  const { problems } = await rig.importer.refresh();
  expect(problems[0]).toMatchObject({ folder: 'INBOX', code: 'badResponse' });
});

it('imports one mailbox while another stalls', async () => {
  const [stalling, healthy] = [createFakeImap(), createFakeImap({ userName: 'two@example.com' })];
  const rig = await openImportRig({
    openSocket: (address, listener) =>
      (address.port === 1 ? stalling : healthy).openSocket(address, listener),
  });
  const stuck = await rig.mailboxes.add(settingsOf(stalling, { port: 1 }));
  await (
    await rig.mailboxes.add(settingsOf(healthy))
  ).imported;
  stalling.faults.stallAfterBytes = 0;
  healthy.deliver(numberedMail('inbox', 3));

  const stopped = rig.whenSaved(3, () => rig.importer.stop(stuck.id));
  expect(await rig.importer.refresh()).toMatchObject({ mailboxes: 2, saved: 3, problems: [] });
  await stopped;
});

describe('a full disk', () => {
  it('stops the import with the committed count, and search still works', async () => {
    const { rig } = await setUp(2000);
    await rig.leaveRoom(40);
    const { saved, problems } = await rig.importer.refresh();
    expect(problems).toMatchObject([{ code: 'storageFull' }]);
    expect(saved).toBeGreaterThan(0);
    expect(await rig.count('place')).toBe(saved);
    expect((await rig.search.find('inbox', new Date())).results).not.toEqual([]);
    await rig.leaveRoom(10_000);
    expect((await rig.importer.refresh()).saved).toBe(2000 - saved);
  });

  it('shows in the status even when the status cannot be written', async () => {
    const { rig } = await setUp(2);
    const { query } = rig.database;
    rig.database.query = (sql, params) =>
      sql.startsWith('SELECT')
        ? query(sql, params)
        : Promise.reject(new Error('Error code 13: database or disk is full'));
    await rig.importer.refresh();
    expect(await rig.mailboxes.list()).toMatchObject([
      { status: 'error', problems: [{ code: 'storageFull' }] },
    ]);
  });
});

describe('a message that the server will not give', () => {
  it.each(['failingUids', 'vanishedUids'])(
    'is skipped, counted and tried again (%s)',
    async (fault) => {
      const { server, rig } = await setUp(50);
      server.faults = { [fault]: [7, 50] };
      expect(await rig.importer.refresh()).toMatchObject({ saved: 48, skipped: 2, problems: [] });
      expect(rig.events.at(-2).progress).toMatchObject({ done: 48, total: 48 });
      expect(await rig.importer.resume('unfinished')).toBeNull();
      expect(await rig.importer.refresh()).toMatchObject({ saved: 0, skipped: 2 });
      server.faults = {};
      expect(await rig.importer.refresh()).toMatchObject({ saved: 2, skipped: 0 });
    },
  );

  it('stops being pending once it has left the server', async () => {
    const { server, rig } = await setUp(5);
    server.faults.onCommand = (command) => {
      if (command.includes('BODY.PEEK')) server.expunge(3);
    };
    expect(await rig.importer.refresh()).toMatchObject({ saved: 4, skipped: 0 });
    expect(await rig.count('pending_uid')).toBe(0);
  });

  it('is singled out when it breaks the connection every time', async () => {
    const { server, rig } = await setUp(300);
    server.faults.onCommand = (command) =>
      command.includes('BODY.PEEK') && asksFor(290, command.split(' ')[2]) ? 'drop' : undefined;
    for (let pull = 1; pull <= 3; pull++) {
      expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'dropped' }]);
    }
    expect(await rig.importer.refresh()).toMatchObject({ skipped: 1, problems: [] });
    expect(await rig.count('place')).toBe(299);
    server.faults = {};
    expect(await rig.importer.refresh()).toMatchObject({ saved: 1, skipped: 0 });
  });

  it('holds up no other mail when its response passes a limit', async () => {
    const { server, rig } = await setUp(300);
    server.faults.onCommand = (command) =>
      command.includes('BODYSTRUCTURE') && asksFor(290, command.split(' ')[2]) ? HUGE : undefined;
    expect(await rig.importer.refresh()).toMatchObject({ saved: 299, skipped: 1, problems: [] });
  });

  it('is an error when every response passes a limit', async () => {
    const { server, rig } = await setUp(300);
    server.faults.onCommand = (command) => (command.includes('FETCH') ? HUGE : undefined);
    server.commands.length = 0;
    expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'badResponse' }]);
    expect(server.commands.filter((command) => command === 'LOGIN')).toHaveLength(2);
    server.faults = {};
    expect(await rig.importer.refresh()).toMatchObject({ saved: 300, problems: [] });
  });

  it.each([3, 2000])('is an error when all of %i are refused', async (count) => {
    const { server, rig } = await setUp(count);
    server.faults = replyTo(/FETCH/, 'NO Server Unavailable');
    expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'serverBusy' }]);
    expect(server.commands.length).toBeLessThan(1500);
    server.faults = {};
    expect(await rig.importer.refresh()).toMatchObject({ saved: count, skipped: 0, problems: [] });
  });

  it('is no error when much mail was deleted at once', async () => {
    const { server, rig } = await setUp(1000);
    server.faults.onCommand = (command) => {
      if (command.includes('FETCH')) for (let uid = 11; uid <= 1000; uid++) server.expunge(uid);
    };
    expect(await rig.importer.refresh()).toMatchObject({ saved: 10, skipped: 0, problems: [] });
  });
});
