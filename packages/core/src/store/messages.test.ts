import { mailContent } from '@mailsearch/testkit/mail-index';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { expect, it, vi } from 'vitest';
import { warmUpInsight } from '../insight/warm-up';
import { deleteMailbox, saveAccount } from './mailboxes';
import { placeOf } from './message-id';
import { readMessages, readNewest, readTotals } from './message-reads';
import { insertFromFile, insertMessages, prepareMessages, toPrepared } from './messages';
import { openStore } from './open-store';
import { countMessages, deleteMessages } from './places';

const RENT = mailContent({
  messageIdHeader: '<rent@example.com>',
  from: 'Mo Lee <Mo@Example.com>',
  to: ['Ann <ann@example.com>'],
  cc: ['ben@example.com'],
  inReplyTo: '<lease@example.com>',
  references: ['<lease@example.com>'],
  bulkHeaders: { 'list-id': 'tenants' },
  sentOffset: -300,
  subject: 'Rent',
  bodyText: 'Pay by October 9 at 17:00.\n> When is it due?',
  attachmentNames: ['lease.pdf'],
});

async function open() {
  const store = await openStore(openNodeDatabase());
  const account = {
    userName: null,
    loginName: '',
    host: '',
    port: 0,
    tls: true,
    credentialRef: '',
  };
  const name = (id, email) => saveAccount(store, { ...account, id, email });
  await name('a', 'ann@example.com');
  await name('b', 'ben@example.com');
  const prepare = (byId, pace?) =>
    prepareMessages(
      store,
      Object.entries(byId).map(([id, content]) => ({ place: placeOf(id), content })),
      pace,
    );
  const insert = (messages) => store.transaction((sql) => insertMessages(sql, messages));
  return {
    store,
    name,
    prepare,
    insert,
    put: async (byId) => (await insert(await prepare(byId))).map(({ isNew }) => isNew),
    drop: (mailboxId, folder) =>
      store.transaction((sql) => deleteMessages(sql, { mailboxId, folder })),
    ids: async () => (await readNewest(store, 50)).map(({ id }) => id),
    standing: async () =>
      (await store.query('SELECT is_own, is_discarded FROM mail')).flatMap(Object.values),
  };
}

it('gives a mail back as it was stored, with its facts', async () => {
  const { store, put } = await open();
  await put({ 'a/x/y/7': RENT });
  const [message] = await readMessages(store, ['a/x/y/7', 'a/x/8', 'nonsense']);
  const { insight } = await toPrepared(message, RENT, store.locale).derived();
  expect(message).toMatchObject({ ...RENT, folder: 'x/y', uid: 7, quoted: insight.quoted });
  expect(message.facts).toMatchObject([{ kind: 'day', from: '2025-10-09', time: '17:00' }]);
  expect(insight.facts).toMatchObject(message.facts);
});

it.each(['', '🎉', '\0'])('gives back the lines of days around %j', async (character) => {
  const { store, put } = await open();
  const lines = [
    'Rent is due on October 9.',
    `Party ${character} on October 10.`,
    'Go on October 11.',
  ];
  await put({ 'a/INBOX/1': { ...RENT, bodyText: lines.join('\n\n') } });
  const [message] = await readMessages(store, ['a/INBOX/1']);
  expect(message.extractedDates.map(({ lineText }) => lineText)).toEqual(lines);
  expect(await store.query('SELECT count(line_text) AS n FROM fact')).toEqual([
    { n: character ? 2 : 0 },
  ]);
});

it('stores copies once, opens each id, and lets the mail go with its last place', async () => {
  const { store, put, drop, ids } = await open();
  expect(await put({ 'b/INBOX/9': RENT, 'b/Archive/1': RENT })).toEqual([true, false]);
  expect(await put({ 'a/INBOX/1': { ...RENT, receivedAt: '2025-10-01T00:01:00.000Z' } })).toEqual([
    false,
  ]);
  expect(await ids()).toEqual(['b/INBOX/9']);
  expect(await readMessages(store, ['b/INBOX/9', 'b/Archive/1', 'a/INBOX/1'])).toHaveLength(3);
  expect(Object.fromEntries(await countMessages(store))).toEqual({ a: 1, b: 1 });

  await drop('b', 'INBOX');
  expect([await ids(), (await countMessages(store)).get('b')]).toEqual([['b/Archive/1'], 1]);
  await drop('b');
  expect([await ids(), (await readTotals(store)).messageCount]).toEqual([['a/INBOX/1'], 1]);
  await drop('a');
  expect([await ids(), (await readTotals(store)).messageCount]).toEqual([[], 0]);
  expect(await put({ 'a/INBOX/1': RENT })).toEqual([true]);
  await store.upkeep.finish();
  expect(await store.query('SELECT serial FROM mail')).toEqual([{ serial: 2 }]);
});

it('keeps different mails that share a Message-ID, and repeated mails without one', async () => {
  const { put } = await open();
  const bare = { ...RENT, messageIdHeader: null };
  const mails = [
    RENT,
    { ...RENT, bodyText: 'Paid.' },
    bare,
    { ...bare, receivedAt: '2025-11-01T00:00:00.000Z' },
  ];
  const inFolder = (folder) =>
    Object.fromEntries(mails.map((mail, uid) => [`a/${folder}/${uid}`, mail]));
  expect(await put(inFolder('INBOX'))).toEqual([true, true, true, true]);
  expect(await put(inFolder('Archive'))).toEqual([false, false, false, false]);
});

it('derives nothing for a mail that it holds', async () => {
  await warmUpInsight(async () => {});
  const { put, prepare } = await open();
  const [first, again] = [vi.fn(), vi.fn()];
  await prepare({ 'a/INBOX/1': RENT }, first);
  await put({ 'a/INBOX/1': RENT });
  await prepare({ 'a/Archive/1': RENT }, again);
  expect(first).toHaveBeenCalled();
  expect(again).not.toHaveBeenCalled();
});

it('copes with an import or a deletion between preparing and inserting', async () => {
  const { put, prepare, insert, drop, ids } = await open();
  const early = await prepare({ 'a/INBOX/1': RENT });
  await put({ 'b/INBOX/1': RENT });
  expect(await insert(early)).toEqual([{ serial: 1, isNew: false }]);
  const late = await prepare({ 'a/Archive/1': RENT });
  await Promise.all([drop('a'), drop('b')]);
  expect([await insert(late), await ids()]).toEqual([
    [{ serial: 2, isNew: true }],
    ['a/Archive/1'],
  ]);
});

it('opens each added file as it was given, and lists identical ones once', async () => {
  const { store, ids } = await open();
  const files = [
    RENT,
    RENT,
    { ...RENT, receivedAt: '2026-10-01T00:00:00.000Z' },
    { ...RENT, to: [] },
  ];
  for (const [uid, content] of files.entries()) {
    await insertFromFile(store, toPrepared(placeOf(`a/INBOX/${uid}`), content, store.locale));
  }
  expect(
    await readMessages(
      store,
      files.map((_file, uid) => `a/INBOX/${uid}`),
    ),
  ).toMatchObject(files);
  expect(await ids()).toHaveLength(3);
});

it('knows own and discarded mail as places and mailboxes come and go', async () => {
  const { store, put, drop, name, standing } = await open();
  await put({ 'a/[Gmail]/Spam/1': RENT });
  expect(await standing()).toEqual([0, 1]);
  await put({ 'a/INBOX.Sent/1': RENT });
  expect(await standing()).toEqual([1, 0]);
  await drop('a', 'INBOX.Sent');
  expect(await standing()).toEqual([0, 1]);
  await name('b', 'MO@example.com');
  await store.upkeep.finish();
  expect(await readNewest(store, 1)).toMatchObject([{ sentTo: RENT.to }]);
  expect(await store.query('SELECT 1 FROM mail WHERE stories_version = 0')).toEqual([]);
  await deleteMailbox(store, 'b');
  expect(await standing()).toEqual([0, 1]);
});

it('stores only the surroundings of a date in an endless line', async () => {
  const { store, put } = await open();
  const bodyText = `${'word '.repeat(9000)}due October 9 ${'word '.repeat(9000)}`;
  await put({ 'a/INBOX/1': mailContent({ bodyText }) });
  const [{ line_text: line }] = await store.query('SELECT line_text FROM fact');
  expect(line).toContain('due October 9');
  expect(line.length).toBeLessThan(300);
});

it.each([
  ['plain', '', true],
  ['Japanese', 'ご予約の確認\n', true],
  ['emoji', '🎉🎉\n', false],
  ['long', 'word '.repeat(4000) + '\n', false],
])("gives back the facts' text of %s mail", async (_kind, opening, isCutFromBody) => {
  const { store, put } = await open();
  const [line, link] = ['The fair is on October 9.', 'https://fair.example/map'];
  await put({ 'a/INBOX/1': mailContent({ bodyText: `${opening}${line}\n${link}\nBye` }) });
  const [message] = await readMessages(store, ['a/INBOX/1']);
  expect(message.extractedDates).toMatchObject([{ lineText: line }]);
  expect(message.facts).toMatchObject([{ kind: 'day' }, { value: link }]);
  const stored = await store.query('SELECT 1 FROM fact WHERE coalesce(line_text, value) NOT NULL');
  expect(stored).toHaveLength(isCutFromBody ? 0 : 2);
});
