import { databaseFiles } from '@mailsearch/testkit/database-files';
import { mailContent } from '@mailsearch/testkit/mail-index';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { scheduleFor } from '../schedule/schedule';
import { createMailSearch } from '../search/mail-search';
import { deleteMailbox, ensureUnsyncedMailbox } from './mailboxes';
import { insertMessages, prepareMessages } from './messages';
import { openStore } from './open-store';
import { PROMPTLY_COMPARED } from './stories/postponed';

const SECRET = 'zqxjkvbwmarkr';
const NOW = new Date('2025-10-02T00:00:00Z');
const COUNT = 600;

/** Two mailboxes whose mail shares every page. What stays is too much to rewrite in one go. */
async function fill(canShrink, isKept) {
  const files = databaseFiles();
  const database = openNodeDatabase(files.path);
  // As in a file from schema 3, once a table exists the way of freeing pages cannot change.
  if (!canShrink) await database.exec('PRAGMA page_size = 16384; CREATE TABLE early (x)');
  const store = await openStore(database);
  for (const id of ['local', 'sample']) await ensureUnsyncedMailbox(store, id);
  for (let first = 0; first < COUNT; first += 30) {
    const arrivals = Array.from({ length: 30 }, (_, index) => {
      const uid = first + index;
      const word = isKept(uid) ? 'garden' : `${uid}${SECRET}`;
      const noise = createHash('sha512').update(`${uid}`).digest('hex').replace(/.{8}/g, 'x$& ');
      const content = mailContent({
        messageIdHeader: `<${uid}@example.com>`,
        from: `${word} <${word}@example.com>`,
        subject: `${word} ${uid}`,
        bodyText: `Bring ${word} on October 9.\n${noise}\n${'-'.repeat((uid * 7919) % 72_000)} ${word}`,
      });
      return {
        place: { mailboxId: isKept(uid) ? 'local' : 'sample', folder: 'INBOX', uid },
        content,
      };
    });
    const messages = await prepareMessages(store, arrivals);
    await store.transaction((sql) => insertMessages(sql, messages));
  }
  await store.close();
  const bytes = readFileSync(files.path);
  files.remove();
  return bytes;
}

/** Opens the files with no room to grow. */
async function openFull(files, before = () => {}) {
  const database = openNodeDatabase(files.path);
  await database.exec('PRAGMA max_page_count = 1');
  const store = await openStore({
    ...database,
    exec: async (script) => (await before(script, database), database.exec(script)),
  });
  return store;
}

function filesOf(bytes) {
  const files = databaseFiles(bytes);
  onTestFinished(files.remove);
  return files;
}

const searches = new WeakMap();
async function found(store, question) {
  if (!searches.has(store)) searches.set(store, createMailSearch(store, scheduleFor));
  return (await searches.get(store).find(question, NOW)).count;
}
const remove = (store) => store.transaction((sql) => deleteMailbox(sql, 'sample'));

async function expectOnlyKept(store, files, count) {
  expect([store.upkeep.progress(), files.hold(SECRET)]).toEqual([null, false]);
  expect(await store.query(`SELECT count(*) AS n FROM term_index('subject: garden')`)).toEqual([
    { n: count },
  ]);
  expect(await store.query('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }]);
  await store.close();
}

describe.each([
  ['a new file', true],
  ['a file that cannot shrink', false],
])('deleting a mailbox from %s on a full disk', (_file, canShrink) => {
  let bytes;
  beforeAll(async () => void (bytes = await fill(canShrink, (uid) => uid % 2 === 0)));

  it('hides its mail at once, then leaves no trace, with a small log', async () => {
    const files = filesOf(bytes);
    let peak = 0;
    const store = await openFull(files, () => void (peak = Math.max(peak, files.bytes())));
    expect(await found(store, 'bring')).toBe(COUNT);
    await remove(store);
    expect([await found(store, 'bring'), files.hold(SECRET)]).toEqual([COUNT / 2, true]);
    await store.upkeep.finish();
    expect(peak - bytes.length).toBeLessThan(6_000_000);
    expect(files.bytes() < bytes.length * 0.7).toBe(canShrink);
    await expectOnlyKept(store, files, COUNT / 2);
  });

  it('carries on after each of many kills', async () => {
    const files = filesOf(bytes);
    let store = await openFull(files);
    await remove(store);
    await store.close();
    let launches = 0;
    do {
      let commits = 3 + 2 * launches++;
      store = await openFull(
        files,
        (script, database) => script !== 'COMMIT' || --commits || database.close(),
      );
      expect(await found(store, 'bring')).toBe(COUNT / 2);
      await store.upkeep.finish();
    } while (store.upkeep.progress());
    expect(launches).toBeGreaterThan(3);
    await expectOnlyKept(store, files, COUNT / 2);
  });
});

it('gives the room back once the app is out of sight', async () => {
  const files = filesOf(await fill(false, (uid) => uid % 2 === 0));
  const store = await openStore(openNodeDatabase(files.path));
  await remove(store);
  await store.upkeep.finish();
  const before = files.bytes();
  expect(await found(store, 'bring')).toBe(COUNT / 2);
  await store.upkeep.compact();
  expect(files.bytes()).toBeLessThan(before * 0.7);
  expect(await found(store, 'bring')).toBe(COUNT / 2);
  await expectOnlyKept(store, files, COUNT / 2);
});

it('indexes anew the few mails that outlive a large deletion', async () => {
  const files = filesOf(await fill(true, (uid) => uid % 120 === 0));
  const store = await openFull(files);
  await remove(store);
  await store.upkeep.finish();
  await expectOnlyKept(store, files, 5);
});

it.each([
  ['a long story', () => ['<all@example.com>']],
  [
    'a story that it alone held together',
    (uid) => [`<${uid % 2 ? uid - (uid % 4) : 'all'}@example.com>`],
  ],
])('takes mail out of %s in steps that a nearly full disk allows', async (_story, referencesOf) => {
  const database = openNodeDatabase();
  const rowsWritten = async () => (await database.query('SELECT total_changes() AS n'))[0].n;
  let [room, before] = [Infinity, 0];
  const store = await openStore({
    ...database,
    async exec(script) {
      if (script === 'BEGIN IMMEDIATE') before = await rowsWritten();
      if (script === 'COMMIT' && (await rowsWritten()) - before > room) {
        throw new Error('database or disk is full');
      }
      await database.exec(script);
    },
  });
  for (const id of ['local', 'sample']) await ensureUnsyncedMailbox(store, id);
  const arrivals = Array.from({ length: 400 }, (_, uid) => ({
    place: { mailboxId: uid % 2 ? 'local' : 'sample', folder: 'INBOX', uid },
    content: mailContent({
      messageIdHeader: `<${uid}@example.com>`,
      references: referencesOf(uid),
    }),
  }));
  const messages = await prepareMessages(store, arrivals);
  await store.transaction((sql) => insertMessages(sql, messages));
  await remove(store);
  room = 100;
  await store.upkeep.finish();
  expect(store.upkeep.progress()).toBeNull();
  expect(await store.query('SELECT count(story) AS n FROM mail GROUP BY story')).toEqual([
    { n: 200 },
  ]);
});

it('leaves none of many senders, and is over before old mail has been compared', async () => {
  const shownWhileComparing = new Set();
  const files = filesOf();
  const database = openNodeDatabase(files.path);
  const store = await openStore({
    ...database,
    query(sql, params) {
      if (sql.includes('FROM uncompared ORDER BY'))
        shownWhileComparing.add(store.upkeep.progress());
      return database.query(sql, params);
    },
  });
  onTestFinished(store.close);
  for (const id of ['local', 'sample']) await ensureUnsyncedMailbox(store, id);
  for (let first = 0; first < PROMPTLY_COMPARED + 3000; first += 200) {
    const arrivals = Array.from({ length: 200 }, (_, index) => {
      const uid = first + index;
      const name = createHash('md5').update(`${uid}`).digest('hex').slice(0, 5);
      const content = mailContent({
        from: `${name}${uid % 2 ? 'garden' : SECRET}@d${uid}.example`,
        receivedAt: new Date(NOW.getTime() - uid * 1000).toISOString(),
        bodyText: `Your visit on October 9 has been cancelled.\n${'-'.repeat(2500)}`,
        subject: 'Your visit is cancelled',
      });
      return { place: { mailboxId: uid % 2 ? 'local' : 'sample', folder: 'INBOX', uid }, content };
    });
    const messages = await prepareMessages(store, arrivals);
    await store.transaction((sql) => insertMessages(sql, messages));
  }
  await remove(store);
  await store.upkeep.finish();
  expect([files.hold(SECRET), ...shownWhileComparing]).toEqual([false, null]);
}, 60_000);
