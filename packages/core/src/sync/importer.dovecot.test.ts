import { composeMail } from '@mailsearch/testkit/compose-mail';
import { startDovecot } from '@mailsearch/testkit/dovecot';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const FOLDERS = ['INBOX', '仕事'];
let dovecot, rig;

beforeEach(async () => {
  dovecot = await startDovecot({ users: { 'owner@example.com': 'a "quoted" \\ 合言葉' } });
  dovecot.deliver(numberedMail('inbox', 3));
  dovecot.deliver(numberedMail('work', 2), { folder: '仕事' });
  rig = await openImportRig({ openSocket: dovecot.openSocket });
});

afterEach(async () => {
  await rig.close();
  await dovecot.stop();
});

const add = async () =>
  (await rig.mailboxes.add(settingsOf(dovecot, { folders: FOLDERS }))).imported;

async function takeLog() {
  await vi.waitUntil(() => dovecot.commands().at(-1) === 'LOGOUT', 30_000);
  const commands = dovecot.commands();
  dovecot.clearCommands();
  return commands;
}

it('imports with the read-only commands alone, and leaves the mail unread', async () => {
  expect(await add()).toMatchObject({ saved: 5, problems: [] });
  const log = await takeLog();
  expect(log.filter((line) => !/^(EXAMINE |UID SEARCH |UID FETCH |LOGOUT$)/.test(line))).toEqual(
    [],
  );
  expect(new Set(log.join().match(/[\w.]+(?=\[)|RFC822[\w.]*/g))).toEqual(
    new Set(['BODY.PEEK', 'RFC822.SIZE']),
  );
  expect(dovecot.flags()).toEqual([[], [], []]);
});

it('only examines each folder when nothing is new, and then fetches only what is', async () => {
  await add();
  await takeLog();
  await rig.importer.refresh();
  expect(await takeLog()).toEqual(['EXAMINE "INBOX"', 'EXAMINE "&TtVOiw-"', 'LOGOUT']);

  dovecot.deliver(numberedMail('inbox', 1, 4));
  expect((await rig.importer.refresh()).saved).toBe(1);
  const fetched = (await takeLog()).flatMap((line) => /^UID FETCH (\S+)/.exec(line)?.[1] ?? []);
  expect(fetched).toEqual(['4', '4']);
});

it('keeps mail deleted on the server until its UIDVALIDITY changes', async () => {
  await add();
  dovecot.expunge('2');
  await rig.importer.refresh();
  expect(await rig.count('place')).toBe(5);
  dovecot.setUidValidity(7);
  expect((await rig.importer.refresh()).saved).toBe(2);
  expect(await rig.subjects()).toEqual(['work 2', 'work 1', 'inbox 3', 'inbox 1']);
});

it('forgets pending mail that is deleted on the server during the import', async () => {
  dovecot.deliver(numberedMail('inbox', 797, 4));
  void rig.whenSaved(1, () => dovecot.expunge('1:10'));
  expect(await add()).toMatchObject({ saved: 792, skipped: 0, problems: [] });
  expect(await rig.count('pending_uid')).toBe(0);
});

it("stores a large attachment's name without downloading it", async () => {
  const attachments = [{ name: 'scan.pdf', content: new Uint8Array(1_000_000) }];
  dovecot.deliver([composeMail({ subject: 'Scan', text: 'See the scan.', attachments })]);
  let received = 0;
  rig = await openImportRig({
    openSocket: (address, listener) =>
      dovecot.openSocket(address, {
        ...listener,
        onData: (bytes) => ((received += bytes.length), listener.onData(bytes)),
      }),
  });
  await add();
  const { results } = await rig.search.find('scan', new Date());
  expect(await rig.search.messages(results.map(({ id }) => id))).toMatchObject([
    { bodyText: 'See the scan.', attachmentNames: ['scan.pdf'], truncated: true },
  ]);
  expect(received).toBeLessThan(20_000);
});

it('keeps the mail and the last sync time while the server is unreachable', async () => {
  await add();
  const [{ lastSyncAt }] = await rig.mailboxes.list();
  await dovecot.pause();
  expect((await rig.importer.refresh()).problems).toMatchObject([{ code: 'refused' }]);
  expect(await rig.mailboxes.list()).toMatchObject([
    { status: 'error', messageCount: 5, lastSyncAt },
  ]);
});
