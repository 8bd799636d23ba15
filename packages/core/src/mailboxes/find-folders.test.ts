import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail } from '@mailsearch/testkit/import-rig';
import { expect, it } from 'vitest';
import { createImapSource } from '../imap/client';
import { findFolders, MAX_GUESSES } from './find-folders';

const MAIL = numberedMail('any', 1);

async function find(typed, folders, { held = [], isGmail = false, faults = {} } = {}) {
  const server = createFakeImap({ folders, faults });
  const source = createImapSource(server.account, server.openSocket);
  const found = await findFolders(source, { typed, held, isGmail }).finally(source.logout);
  const [first, ...examined] = server.commands.slice(0, -1);
  expect([first, ...examined.filter((it) => !it.startsWith('EXAMINE '))]).toEqual(['LOGIN']);
  return { ...found, trips: examined.length };
}

it.each([
  ['Sent', 'Sent', 1],
  ['Sent', 'INBOX.Sent', 2],
  ['Sent', 'INBOX/Sent', 3],
  ['Sent', '[Gmail]/Sent Mail', 4],
  ['Sent', 'Sent Messages', 10],
  ['Sent', '[Google Mail]/Gesendet', 20],
  ['Sent Items', 'INBOX.Sent Messages', 15],
  ['送信済みメール', 'INBOX.Sent', 10],
  ['送信済み', '[Gmail]/送信済みメール', 10],
  ['[Gmail]/Sent Mail', '[Gmail]/送信済みメール', 10],
  ['INBOX.Sent', 'Sent', 2],
  ['受信トレイ', 'INBOX', 1],
  ['archive', 'Archive', 5],
  ['ｱｰｶｲﾌﾞ', 'INBOX.Archive', 10],
  ['Archive', '[Gmail]/すべてのメール', 10],
  ['All Mail', '[Google Mail]/All Mail', 25],
  ['迷惑メール', 'Junk', 5],
  ['school trips', 'INBOX.School Trips', 10],
  ['RECEIPTS', 'receipts', 10],
  ['Work/Tax', 'INBOX.Work.Tax', 2],
  ['領収書２０２５', 'INBOX.領収書2025', 5],
])('finds %s as %s', async (typed, onServer, mostTrips) => {
  const { trips, ...found } = await find([typed], { [onServer]: MAIL });
  expect(found).toEqual({ names: [onServer], missing: [], refusal: null });
  expect(trips).toBeLessThanOrEqual(mostTrips);
});

it('takes an exact name as it is, and otherwise prefers a folder that holds mail', async () => {
  const folders = { 'INBOX.Sent': [], 'INBOX.Sent Messages': MAIL, 'INBOX.Archive': [] };
  expect((await find(['INBOX.Sent'], folders)).names).toEqual(['INBOX.Sent']);
  expect((await find(['Sent', 'Archive'], folders)).names).toEqual([
    'INBOX.Sent Messages',
    'INBOX.Archive',
  ]);
});

it.each([
  ['Sent', { Sent: [], 'Sent Items': [], 'Sent Messages': MAIL }, ['Sent', 'Sent Messages']],
  ['Archive', { Archive: [], アーカイブ: MAIL }, ['Archive', 'アーカイブ']],
  ['Sent', { Sent: [], 'Sent Items': [] }, ['Sent']],
  ['Sent', { Sent: MAIL, 'Sent Items': MAIL }, ['Sent']],
  ['Sent Items', { Sent: MAIL, 'Sent Items': [] }, ['Sent Items']],
])(
  'adds the folder in use only to an empty one that a tap names (%#)',
  async (typed, folders, names) => {
    expect((await find([typed], folders)).names).toEqual(names);
  },
);

it('keeps to the folder that a name meant before, and names it once', async () => {
  const folders = { 'INBOX.Sent': MAIL, 'INBOX.Sent Messages': MAIL };
  const held = ['INBOX.Sent Messages'];
  expect(await find([...held, 'Sent'], folders, { held })).toMatchObject({ names: held, trips: 1 });
});

it("prefers Gmail's own folder to a label that a mail program left", async () => {
  const folders = { 'Sent Messages': MAIL, '[Gmail]/Enviados': MAIL };
  expect((await find(['Sent'], folders, { isGmail: true })).names).toEqual(['[Gmail]/Enviados']);
  const labels = { ...folders, Sent: MAIL, Archive: [], '[Gmail]/All Mail': MAIL };
  expect((await find(['Sent', 'Archive'], labels, { isGmail: true })).names).toEqual([
    'Sent',
    '[Gmail]/Enviados',
    'Archive',
  ]);
});

it('never takes a main folder for one inside another, and says how the server refused', async () => {
  expect(await find(['Work/Sent', 'Todos'], { Sent: MAIL, '[Gmail]/Todos': MAIL })).toMatchObject({
    missing: ['Work/Sent', 'Todos'],
    refusal: { serverText: expect.stringContaining('Unknown mailbox') },
  });
});

it('does not pass on advice to add a prefix that was tried', async () => {
  const onCommand = (command) =>
    command === 'EXAMINE "Tax"'
      ? { reply: 'NO Nonexistent namespace. Prefix with INBOX.' }
      : undefined;
  const { refusal } = await find(['Tax'], {}, { faults: { onCommand } });
  expect(refusal).toMatchObject({ serverText: expect.stringContaining('Unknown mailbox') });
});

it('goes on after any refusal of a guess, and never guesses for a busy folder', async () => {
  const refusing = (name) => ({
    faults: {
      onCommand: (command) =>
        command === `EXAMINE "${name}"` ? { reply: 'NO [UNAVAILABLE] Later' } : undefined,
    },
  });
  const folders = { 'Sent Items': MAIL };
  expect((await find(['Sent'], folders, refusing('INBOX.Sent'))).names).toEqual(['Sent Items']);
  expect(await find(['Sent'], folders, refusing('Sent'))).toMatchObject({
    names: ['Sent'],
    missing: [],
    refusal: { code: 'serverBusy' },
  });
});

it('stops guessing at a long list of wrong names', async () => {
  const typed = Array.from({ length: 50 }, (_, n) => `no such/Folder ${n}`);
  const { missing, trips } = await find(typed, {});
  expect([missing, trips]).toEqual([typed, typed.length + MAX_GUESSES]);
});
