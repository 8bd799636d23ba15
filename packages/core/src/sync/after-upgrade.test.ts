import { databaseFiles, schema3Database } from '@mailsearch/testkit/database-files';
import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig } from '@mailsearch/testkit/import-rig';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { SCHEMA_3_SERVERS } from '@mailsearch/testkit/schema-3-mail';
import { expect, it, onTestFinished } from 'vitest';

const ADDRESS = 'ann@home.example';
const [PICNIC, INVITATION, STUB] = [2, 3, 4];

/** Ann's mailbox as the first release left it, after `damage`, and her server. */
async function setUp(damage = '') {
  const files = databaseFiles(schema3Database());
  const database = openNodeDatabase(files.path);
  await database.exec(damage);
  const server = createFakeImap({ folders: SCHEMA_3_SERVERS[ADDRESS] });
  const rig = await openImportRig({ database, openSocket: server.openSocket });
  onTestFinished(() => rig.close().then(files.remove));
  const { id, credentialRef } = (await rig.mailboxes.list()).find(({ email }) => email === ADDRESS);
  await rig.secrets.set(credentialRef, server.login.password);
  const open = async (uid) => (await rig.search.messages([`${id}/INBOX/${uid}`]))[0];
  const total = async () => (await rig.search.overview()).messageCount;
  return { server, rig, open, total, refresh: () => rig.importer.refresh(id) };
}

/** `folder uid section` for each piece of content that was asked for. */
function fetched({ commands }) {
  let folder;
  return commands.splice(0).flatMap((command) => {
    folder = /^EXAMINE "(.*)"/.exec(command)?.[1] ?? folder;
    const sections = [...command.matchAll(/BODY\.PEEK\[([\w.]*)/g)].map(([, name]) => name);
    const ranges = sections.length > 0 ? command.split(' ')[2].split(',') : [];
    return ranges.flatMap((range) => {
      const [first, last = first] = range.split(':').map(Number);
      const uids = Array.from({ length: last - first + 1 }, (_, at) => first + at);
      return uids.flatMap((uid) => sections.map((name) => `${folder} ${uid} ${name}`));
    });
  });
}
const isText = (piece) => !piece.endsWith('HEADER.FIELDS');

it('fetches only what the release lacked, once, after new mail, and calls none of it new', async () => {
  const { server, rig, open, total, refresh } = await setUp();
  const before = await total();
  const [{ raw }] = numberedMail('fresh', 1);
  const [fresh] = server.deliver([raw]);
  expect(await refresh()).toMatchObject({ saved: 1, arrived: 1, waiting: 0, problems: [] });

  const pieces = fetched(server);
  expect(pieces[0]).toBe(`INBOX ${fresh} HEADER.FIELDS`);
  expect(pieces.filter(isText).sort()).toEqual([
    `INBOX ${INVITATION} 1`,
    `INBOX ${STUB} 2`,
    `INBOX ${fresh} 1`,
  ]);
  // Its mail was completed through the inbox.
  expect(pieces.filter((piece) => piece.startsWith('Archive'))).toEqual([]);
  expect(await open(PICNIC)).toMatchObject({
    cc: [{ address: 'priya@club.example' }],
    inReplyTo: '<picnic-1@home.example>',
  });
  expect((await open(INVITATION)).invitation).toMatchObject({ uid: 'visit-1' });
  const { results } = await rig.search.find('overdraft', new Date());
  expect(results).toMatchObject([{ subject: 'Your statement' }]);
  expect(await total()).toBe(before + 1);
  expect((await rig.importer.standing()).newMarks).toHaveLength(1);
  expect(rig.events.map(({ progress }) => progress?.task)).toContain('upgrading');

  await refresh();
  expect(server.commands.filter((command) => command.startsWith('UID'))).toEqual([]);
});

it('carries on at the next launch with what a lost connection left', async () => {
  const { server, rig, open, refresh } = await setUp('UPDATE mailbox SET is_stopped = 1');
  let batches = 0;
  server.faults.onCommand = (command) =>
    command.includes('BODYSTRUCTURE') && ++batches === 2 ? 'drop' : undefined;
  expect(await refresh()).toMatchObject({
    waiting: 0,
    skipped: 0,
    problems: [{ code: 'dropped' }],
  });
  const first = fetched(server);
  expect(first).toHaveLength(20);
  server.faults = {};
  expect(await rig.importer.resume('unfinished')).toMatchObject({ saved: 0, problems: [] });
  expect(fetched(server).filter((piece) => first.includes(piece))).toEqual([]);
  expect((await open(PICNIC)).cc).toHaveLength(1);
});

it('keeps mail that has left the server whole, and never asks for it', async () => {
  const { server, open, refresh } = await setUp();
  const { bodyText, subject } = await open(PICNIC);
  server.expunge(PICNIC);
  await refresh();
  expect(fetched(server).filter((piece) => piece.startsWith(`INBOX ${PICNIC} `))).toEqual([]);
  expect(await open(PICNIC)).toMatchObject({ bodyText, subject });
  await refresh();
  expect(server.commands.filter((command) => command.startsWith('UID'))).toEqual([]);
});

it('fills a hole that a blank search left in the release', async () => {
  const { server, rig, refresh } = await setUp(
    `UPDATE folder SET last_uid = last_uid + 100 WHERE name = 'INBOX'`,
  );
  server.deliver(numberedMail('missed', 100));
  expect(await refresh()).toMatchObject({ saved: 100, arrived: 0, problems: [] });
  expect(await rig.subjects()).toContain('missed 1');
});

it('keeps both mails of a UID that was given out again unseen by the release', async () => {
  const { server, rig, open, total, refresh } = await setUp();
  const before = await total();
  server.folder().messages.set(PICNIC, numberedMail('other', 1)[0]);
  expect(await refresh()).toMatchObject({ saved: 1, problems: [] });
  expect(await open(PICNIC)).toMatchObject({ subject: 'other 1' });
  expect(await rig.subjects()).toContain('Re: Picnic');
  expect(await total()).toBe(before + 1);
});
