import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { describe, expect, it } from 'vitest';

async function setUp(options = {}) {
  const server = createFakeImap({ folders: { INBOX: numberedMail('inbox', 3) }, ...options });
  let connections = 0;
  const rig = await openImportRig({
    openSocket(address, listener) {
      connections++;
      const onEnd = (error) => (connections--, listener.onEnd(error));
      const socket = server.openSocket(address, { ...listener, onEnd });
      return { ...socket, close: () => (connections--, socket.close()) };
    },
  });
  async function expectNothingLeft() {
    expect(await rig.mailboxes.list()).toEqual([]);
    expect(await rig.count('folder')).toBe(0);
    expect(rig.secrets.items.size).toBe(0);
    expect(connections).toBeLessThanOrEqual(0);
  }
  return { server, rig, expectNothingLeft };
}
const logins = (server) => server.commands.filter((command) => command === 'LOGIN').length;

it('saves the mailbox and its password, and imports over the same login', async () => {
  const { server, rig } = await setUp();
  const { id, imported } = await rig.mailboxes.add(settingsOf(server));
  expect(await rig.mailboxes.list()).toMatchObject([{ id, status: 'syncing', lastSyncAt: null }]);

  expect(await imported).toMatchObject({
    mailboxes: 1,
    saved: 3,
    skipped: 0,
    stopped: false,
    problems: [],
  });
  const [mailbox] = await rig.mailboxes.list();
  expect(mailbox).toMatchObject({
    email: 'owner@example.com',
    folders: ['INBOX'],
    status: 'idle',
    messageCount: 3,
    lastSyncAt: expect.stringMatching(/^\d{4}-.*Z$/),
    lastUidByFolder: { INBOX: 3 },
    uidValidityByFolder: { INBOX: 1 },
    isSample: false,
  });
  expect([...rig.secrets.items]).toEqual([[mailbox.credentialRef, server.account.password]]);
  expect(logins(server)).toBe(1);
});

it('goes on importing once the form is left', async () => {
  const { server, rig } = await setUp();
  const form = new AbortController();
  const { imported } = await rig.mailboxes.add(settingsOf(server), { signal: form.signal });
  form.abort();
  expect(await imported).toMatchObject({ saved: 3, problems: [] });
});

describe('a failed add leaves nothing behind', () => {
  it.each([
    ['NO [AUTHENTICATIONFAILED] Invalid credentials', 'authFailed'],
    ['NO [ALERT] Application-specific password required', 'appPasswordNeeded'],
    ['NO [UNAVAILABLE] Come back later', 'serverBusy'],
  ])('after %s', async (loginReply, code) => {
    const { server, rig, expectNothingLeft } = await setUp({ faults: { loginReply } });
    await expect(rig.mailboxes.add(settingsOf(server))).rejects.toMatchObject({
      name: 'MailboxError',
      code,
      serverText: expect.stringContaining(loginReply.slice(-10)),
    });
    await expectNothingLeft();
  });

  it('when folders are missing, and names them all', async () => {
    const { server, rig, expectNothingLeft } = await setUp({ folders: { 仕事: [] } });
    const folders = ['Nope', 'INBOX', '仕事', '旅行'];
    await expect(rig.mailboxes.add(settingsOf(server, { folders }))).rejects.toMatchObject({
      code: 'folderMissing',
      names: ['Nope', '旅行'],
      serverText: expect.stringContaining('Unknown mailbox'),
    });
    await expectNothingLeft();
  });

  it('when the keychain is unavailable, and can then be tried again', async () => {
    const { server, rig, expectNothingLeft } = await setUp();
    rig.secrets.unavailable = true;
    await expect(rig.mailboxes.add(settingsOf(server))).rejects.toMatchObject({
      code: 'keychainUnavailable',
    });
    await expectNothingLeft();
    rig.secrets.unavailable = false;
    expect(await (await rig.mailboxes.add(settingsOf(server))).imported).toMatchObject({
      saved: 3,
    });
  });

  it.each(['LOGIN', 'EXAMINE'])('when it is cancelled while %s goes unanswered', async (verb) => {
    const { server, rig, expectNothingLeft } = await setUp();
    const form = new AbortController();
    server.faults.onCommand = (command) => {
      if (!command.startsWith(verb)) return;
      form.abort();
      return 'stall';
    };
    const adding = rig.mailboxes.add(settingsOf(server), { signal: form.signal });
    await expect(adding).rejects.toMatchObject({ code: 'cancelled' });
    await expectNothingLeft();
  });

  it('when the disk is full', async () => {
    const { server, rig, expectNothingLeft } = await setUp();
    await rig.leaveRoom(0);
    const needsManyPages = {
      email: `${'a'.repeat(200_000)}@example.com`,
      userName: server.login.userName,
    };
    await expect(rig.mailboxes.add(settingsOf(server, needsManyPages))).rejects.toMatchObject({
      code: 'storageFull',
    });
    await expectNothingLeft();
  });
});

describe('no second mailbox', () => {
  it('from a double tap', async () => {
    const { server, rig } = await setUp();
    const tap = () => rig.mailboxes.add(settingsOf(server));
    const [first, second] = await Promise.all([tap(), tap()]);
    await first.imported;
    expect(second.id).toBe(first.id);
    expect(await rig.mailboxes.list()).toMatchObject([{ messageCount: 3 }]);
    expect(logins(server)).toBe(1);
  });

  it('from two different saves of one address at once', async () => {
    const { server, rig } = await setUp();
    const [first, second] = await Promise.allSettled(
      [993, 994].map((port) => rig.mailboxes.add(settingsOf(server, { port }))),
    );
    expect([first.status, second.reason.code]).toEqual(['fulfilled', 'alreadyAdded']);
    await first.value.imported;
    expect(rig.secrets.items.size).toBe(1);
  });

  it.each([
    [{ host: 'other.example.com' }, { code: 'alreadyAdded' }],
    [
      { email: 'alias@example.com', userName: 'owner@example.com' },
      { code: 'loginAlreadyAdded', names: ['owner@example.com'] },
    ],
  ])(
    'from the same account with %j, which is refused before any login',
    async (changes, refusal) => {
      const { server, rig } = await setUp();
      await (
        await rig.mailboxes.add(settingsOf(server))
      ).imported;
      await expect(rig.mailboxes.add(settingsOf(server, changes))).rejects.toMatchObject(refusal);
      expect(logins(server)).toBe(1);
    },
  );
});

describe('iCloud', () => {
  it.each([
    ['owner', 1],
    ['owner@icloud.com', 2],
  ])('finds the user name %s, and goes straight to it afterwards', async (userName, tries) => {
    const { server, rig } = await setUp({ userName });
    await (
      await rig.mailboxes.add(settingsOf(server, { email: 'owner@icloud.com' }))
    ).imported;
    expect(logins(server)).toBe(tries);
    expect((await rig.importer.refresh()).problems).toEqual([]);
    expect(logins(server)).toBe(tries + 1);
  });

  it('does not try the second name on a busy server', async () => {
    const { server, rig } = await setUp({ faults: { loginReply: 'NO [UNAVAILABLE] Later' } });
    const adding = rig.mailboxes.add(settingsOf(server, { email: 'owner@icloud.com' }));
    await expect(adding).rejects.toMatchObject({ code: 'serverBusy' });
    expect(logins(server)).toBe(1);
  });
});
