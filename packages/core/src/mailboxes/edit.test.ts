import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { describe, expect, it, vi } from 'vitest';

async function setUp(folders = ['INBOX']) {
  const server = createFakeImap({
    folders: { INBOX: numberedMail('inbox', 2), 仕事: numberedMail('work', 1) },
  });
  const other = createFakeImap({ folders: { INBOX: numberedMail('other', 1) } });
  const rig = await openImportRig({
    openSocket: (address, listener) =>
      (address.host === 'other.example.com' ? other : server).openSocket(address, listener),
  });
  const { id, imported } = await rig.mailboxes.add(settingsOf(server, { folders }));
  await imported;
  server.commands.length = 0;
  const edit = async (changes, options?) => {
    const settings = settingsOf(server, { password: '', folders, ...changes });
    return (await rig.mailboxes.edit(id, settings, options)).imported;
  };
  return { server, other, rig, id, edit };
}

it('imports an added folder with the stored password', async () => {
  const { rig, edit } = await setUp();
  const before = [...rig.secrets.items];
  expect(await edit({ folders: ['INBOX', '仕事'] })).toMatchObject({ saved: 1, problems: [] });
  expect(await rig.subjects()).toEqual(['inbox 2', 'inbox 1', 'work 1']);
  expect([...rig.secrets.items]).toEqual(before);
});

it("removes a folder's mail even offline, and imports it afresh when it is added back", async () => {
  const { server, rig, edit } = await setUp(['INBOX', '仕事']);
  server.faults = { cutAfterBytes: 0 };
  await edit({ folders: ['INBOX'] });
  expect(await rig.subjects()).toEqual(['inbox 2', 'inbox 1']);
  expect((await rig.search.find('work', new Date())).results).toEqual([]);
  server.faults = {};
  expect(await edit({ folders: ['INBOX', '仕事'] })).toMatchObject({ saved: 1 });
});

it('replaces the password, which ends authFailed', async () => {
  const { server, rig, edit } = await setUp();
  server.login.password = 'changed';
  await rig.importer.refresh();
  expect(await rig.mailboxes.list()).toMatchObject([{ status: 'authFailed' }]);
  await expect(edit({})).rejects.toMatchObject({ code: 'authFailed' });
  expect(await edit({ password: 'changed' })).toMatchObject({ saved: 0, problems: [] });
  expect(await rig.mailboxes.list()).toMatchObject([{ status: 'idle', messageCount: 2 }]);
  expect([...rig.secrets.items.values()]).toEqual(['changed']);
});

it.each([
  { host: 'other.example.com' },
  { port: 994 },
  { tls: false },
  { userName: 'other' },
  { email: 'other@example.com' },
])('never sends the stored password after %j', async (changes) => {
  const { server, other, edit } = await setUp();
  const refusal = { code: 'passwordNeededAgain' };
  await expect(edit(changes)).rejects.toMatchObject(refusal);
  expect([...server.commands, ...other.commands]).toEqual([]);
});

it('keeps the mail when only the port changes', async () => {
  const { server, rig, edit } = await setUp();
  expect(await edit({ port: 994, password: server.login.password })).toMatchObject({ saved: 0 });
  expect(await rig.mailboxes.list()).toMatchObject([{ port: 994, messageCount: 2 }]);
});

it.each([{ host: 'other.example.com' }, { userName: 'other' }, { email: 'other@example.com' }])(
  'gives the account after %j neither the old mail nor its UID positions',
  async (changes) => {
    const { server, other, rig, edit } = await setUp();
    // The same UIDVALIDITY, and a UID below the old position.
    server.folders = other.folders;
    server.login.userName = changes.userName ?? changes.email;
    await edit({ ...changes, password: server.login.password });
    expect(await rig.subjects()).toEqual(['other 1']);
    expect(await rig.mailboxes.list()).toMatchObject([
      { ...changes, lastUidByFolder: { INBOX: 1 } },
    ]);
  },
);

it.each([
  [{ host: 'other.example.com', password: 'wrong' }, 'authFailed'],
  [{ folders: ['Nope'] }, 'folderMissing'],
])('changes nothing when %j fails', async (changes, code) => {
  const { rig, edit } = await setUp();
  const before = [await rig.mailboxes.list(), [...rig.secrets.items]];
  await expect(edit(changes)).rejects.toMatchObject({ code });
  expect([await rig.mailboxes.list(), [...rig.secrets.items]]).toEqual(before);
});

it('asks for a password that the keychain has lost', async () => {
  const { rig, edit } = await setUp();
  rig.secrets.items.clear();
  await expect(edit({ folders: ['仕事'] })).rejects.toMatchObject({ code: 'passwordMissing' });
});

it("refuses another mailbox's address, and a mailbox that is gone", async () => {
  const { server, other, rig, id, edit } = await setUp();
  const second = { email: 'second@example.com', userName: other.login.userName };
  await (
    await rig.mailboxes.add(settingsOf(other, { ...second, host: 'other.example.com' }))
  ).imported;
  await expect(edit({ ...second, password: server.login.password })).rejects.toMatchObject({
    code: 'alreadyAdded',
  });
  await rig.mailboxes.remove(id);
  await expect(edit({})).rejects.toMatchObject({ code: 'mailboxGone' });
});

it('carries a running import on under the new settings', async () => {
  const { server, rig, edit } = await setUp();
  server.deliver(numberedMail('inbox', 400, 3));
  const edited = rig.whenSaved(1, () => edit({ folders: ['INBOX', '仕事'] }));
  await rig.importer.refresh();
  await edited;
  expect(await rig.mailboxes.list()).toMatchObject([{ status: 'idle', messageCount: 403 }]);
});

describe('the same account keeps its mail', () => {
  const neverAsked = { confirmRemoval: () => Promise.reject(new Error('Asked')) };

  it('when a typo in the address is corrected, with no password and even offline', async () => {
    const { server, rig, edit } = await setUp();
    server.faults = { cutAfterBytes: 0 };
    await edit({ email: 'onwer@example.org', userName: server.login.userName }, neverAsked);
    expect(await rig.mailboxes.list()).toMatchObject([
      { email: 'onwer@example.org', messageCount: 2 },
    ]);
  });

  it.each([{ host: 'alias.example.com' }, { userName: 'owner' }, { email: 'o.wner@example.com' }])(
    'after %j, also what the server has since deleted',
    async (changes) => {
      const { server, rig, edit } = await setUp(['INBOX', '仕事']);
      server.expunge(2);
      server.login.userName = changes.userName ?? changes.email ?? server.login.userName;
      const report = await edit({ ...changes, password: server.login.password }, neverAsked);
      expect(report).toMatchObject({ saved: 0, problems: [] });
      expect(await rig.mailboxes.list()).toMatchObject([{ ...changes, messageCount: 3 }]);
    },
  );

  it('under another host while its newest messages still wait', async () => {
    const { server, rig, edit } = await setUp();
    server.deliver(numberedMail('inbox', 30, 3));
    const unsubscribe = rig.importer.subscribe(({ progress }) => {
      if (progress?.total) void rig.importer.stop();
    });
    expect(await rig.importer.refresh()).toMatchObject({ saved: 0, waiting: 30 });
    unsubscribe();
    const changes = { host: 'alias.example.com', password: server.login.password };
    expect(await edit(changes, neverAsked)).toMatchObject({ saved: 30 });
  });

  it('when a folder is typed again under another of its names', async () => {
    const { rig, edit } = await setUp();
    await edit({ folders: ['受信トレイ'] }, neverAsked);
    expect(await rig.mailboxes.list()).toMatchObject([{ folders: ['INBOX'], messageCount: 2 }]);
  });
});

describe('an edit that would remove mail asks first', () => {
  it.each([
    ['shares only some of its mail', (first) => [first, ...numberedMail('other', 1)]],
    ['has no mail to compare', () => []],
  ])('for a login that %s under the same UIDVALIDITY', async (_name, mailOf) => {
    const { server, other, rig, edit } = await setUp();
    other.folders.clear();
    other.deliver(mailOf(server.folder().messages.get(1)));
    const before = [await rig.mailboxes.list(), [...rig.secrets.items]];
    const confirmRemoval = vi.fn(async () => false);
    const changes = { host: 'other.example.com', password: other.login.password };

    await expect(edit(changes, { confirmRemoval })).rejects.toMatchObject({ code: 'cancelled' });
    expect(confirmRemoval).toHaveBeenCalledWith(expect.objectContaining({ replacesAccount: true }));
    expect([await rig.mailboxes.list(), [...rig.secrets.items]]).toEqual(before);
  });

  it('for a folder whose mail only the phone still has', async () => {
    const { server, rig, edit } = await setUp(['INBOX', '仕事']);
    // Restored from a backup that is older than all its mail.
    server.restore(1, '仕事');
    await rig.importer.refresh();
    expect(await rig.subjects()).toContain('work 1');
    const declined = edit({ folders: ['INBOX'] }, { confirmRemoval: async () => false });
    await expect(declined).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('for a removed folder, and goes on when the answer is yes', async () => {
    const { rig, edit } = await setUp();
    const confirmRemoval = vi.fn(async () => true);
    expect(await edit({ folders: ['仕事'] }, { confirmRemoval })).toMatchObject({ problems: [] });
    expect(confirmRemoval).toHaveBeenCalledWith({
      replacesAccount: false,
      removedFolders: ['INBOX'],
      keptFolders: ['仕事'],
    });
    expect(await rig.subjects()).toEqual(['work 1']);
  });
});
