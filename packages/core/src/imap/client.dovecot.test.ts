import { composeMail } from '@mailsearch/testkit/compose-mail';
import { startDovecot } from '@mailsearch/testkit/dovecot';
import { hamMessages } from '@mailsearch/testkit/ham';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';
import { readFileName } from '../mail/file-name';
import { createImapSource } from './client';

const USERS = { 'owner@example.com': 'a"b\\c: d', other: 'pässwörd 合言葉' };
const BODY = [{ section: '1', maxBytes: 1000 }];
const ALLOWED =
  /^(EXAMINE "[^"]*"|UID SEARCH UID [\d:]+|UID FETCH [\d:,]+ \(UID( RFC822\.SIZE| INTERNALDATE| BODYSTRUCTURE| BODY\.PEEK\[[^\]]*\]<0\.\d+>)+\)|LOGOUT)$/;

let dovecot;
beforeAll(async () => void (dovecot = await startDovecot({ users: USERS })));
afterAll(() => dovecot.stop());

function connect(account = {}) {
  const source = createImapSource({ ...dovecot.account, ...account }, dovecot.openSocket);
  onTestFinished(() => source.logout());
  return source;
}

async function openWithFive(folder) {
  dovecot.deliver(
    ['1', '2', '3', '4', '5'].map((text) => composeMail({ text })),
    { folder },
  );
  const source = connect();
  const uids = await source.listUids(folder, 0);
  return { source, uids, requests: uids.map((uid) => ({ uid, sections: BODY })) };
}

it('reads real mail with only the allowed commands, and leaves it unread', async () => {
  const mails = hamMessages(300);
  dovecot.deliver(mails);
  dovecot.clearCommands();
  const source = connect();
  const uids = await source.listUids('inbox', 0);
  const sections = [{ section: '', maxBytes: 262_144 }];
  const [outlines, contents] = await Promise.all([
    source.outline(uids),
    source.fetch(uids.map((uid) => ({ uid, sections }))),
  ]);
  await source.logout();

  const lines = (bytes) => Buffer.from(bytes).toString('latin1').replace(/\r\n/g, '\n');
  expect(uids.map((uid) => lines(contents.get(uid)[0]))).toEqual(mails.map(lines));
  expect(uids.filter((uid) => outlines.get(uid).structure)).toHaveLength(300);
  await vi.waitFor(() => expect(dovecot.commands()).toContain('LOGOUT'), 30_000);
  expect(dovecot.commands()).toHaveLength(5);
  for (const command of dovecot.commands()) expect(command).toMatch(ALLOWED);
  expect(dovecot.flags()).toEqual(mails.map(() => []));
});

it('outlines a message in a Japanese folder', async () => {
  const folder = '請求書 & 領収書/2025';
  const raw = composeMail({
    text: '本文',
    html: '<p>本文</p>',
    attachments: [{ name: '契約.pdf' }],
  });
  dovecot.deliver([{ raw, internalDate: new Date('2025-03-04T05:06:07Z') }], { folder });
  const source = connect();
  await source.examine(folder);
  const outline = (await source.outline([1])).get(1);
  expect(outline).toMatchObject({
    size: raw.length,
    internalDate: '2025-03-04T05:06:07.000Z',
    structure: {
      type: 'multipart/mixed',
      children: [
        { children: [{ section: '1.1', size: 6 }, { type: 'text/html' }] },
        { section: '2' },
      ],
    },
  });
  // Dovecot 2.3 passes the name on as it is written, and 2.4 decodes it.
  expect(await readFileName(outline.structure.children[1])).toBe('契約.pdf');
});

it('logs in with a password outside ASCII, and names a wrong one', async () => {
  await connect({ userName: 'other', password: USERS.other }).testLogin();
  await expect(connect({ password: 'wrong' }).testLogin()).rejects.toThrow('authFailed');
});

it('goes on after a missing folder', async () => {
  const source = connect();
  await expect(source.examine('Temporary')).rejects.toThrow('folderMissing');
  await expect(source.examine('INBOX')).resolves.toHaveProperty('uidValidity');
});

it('leaves out mail that was deleted after it was listed', async () => {
  const { source, uids, requests } = await openWithFive('Vanishing');
  await source.outline(uids);
  dovecot.expunge('2,4', { folder: 'Vanishing' });
  expect([...(await source.fetch(requests)).keys()]).toEqual([1, 3, 5]);
});

it('gets past a message that Dovecot cannot read', async () => {
  const { source, uids, requests } = await openWithFive('Damaged');
  dovecot.makeUnreadable(2, { folder: 'Damaged' });
  const [outlines, contents] = await Promise.all([source.outline(uids), source.fetch(requests)]);
  expect([...outlines.keys()].sort()).toEqual([1, 3, 4, 5]);
  expect([...contents.keys()].sort()).toEqual([1, 3, 4, 5]);
});

it('sees a changed UIDVALIDITY', async () => {
  await (await openWithFive('Renumbered')).source.logout();
  dovecot.setUidValidity(42, { folder: 'Renumbered' });
  expect(await connect().examine('Renumbered')).toMatchObject({ uidValidity: 42 });
});

it('reports a server that goes down, and reads from it again once it is back', async () => {
  const { source, uids } = await openWithFive('Restarted');
  await dovecot.pause();
  await expect(source.outline(uids)).rejects.toThrow('dropped');
  await expect(connect().testLogin()).rejects.toThrow('refused');
  await dovecot.resume();
  expect(await connect().listUids('Restarted', 3)).toEqual([4, 5]);
});
