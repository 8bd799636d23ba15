import { databaseFiles, schema3Database } from '@mailsearch/testkit/database-files';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { BENS_WORD, SCHEMA_3_MAIL } from '@mailsearch/testkit/schema-3-mail';
import { afterEach, describe, expect, it } from 'vitest';
import { readRawMail } from '../mail/read-raw-mail';
import { scheduleFor } from '../schedule/schedule';
import { createMailSearch } from '../search/mail-search';
import { formatPerson } from '../text/people';
import { DERIVED_VERSIONS } from './derive';
import { deleteMailbox, listMailboxes } from './mailboxes';
import { readMessages, readTotals } from './message-reads';
import { insertMessages, prepareMessages } from './messages';
import { NewerSchemaError, openStore } from './open-store';
import { countMessages } from './places';
import { readSettings } from './settings';

const NOW = new Date('2025-10-15T00:00:00Z');
const [ANN, BEN] = ['9x4usilmzh', '1yh63b56oxd'];
const MAILS = 43;
const FULL = 'database or disk is full';

const cleanUps = [];
afterEach(async () => {
  for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
});

function released() {
  const files = databaseFiles(schema3Database());
  cleanUps.push(files.remove);
  return files;
}

async function open(files = released(), database = openNodeDatabase(files.path)) {
  const store = await openStore(database);
  cleanUps.push(store.close);
  return store;
}

const subjects = async (store, question) =>
  (await createMailSearch(store, scheduleFor).find(question, NOW)).results.map(
    ({ subject }) => subject,
  );

/** Runs `before` ahead of each statement. */
function watched(database, before) {
  return {
    ...database,
    query: async (...args) => (await before(args[0]), database.query(...args)),
    exec: async (script) => (await before(script), database.exec(script)),
  };
}

function snapshot(store) {
  const tables = ['mail', 'place', 'mail_body', 'mail_detail', 'fact', 'mail_count', 'upkeep'];
  const queues = ['leaving', 'stale', 'pending_uid', 'term_instance', 'old_term_instance'];
  return Promise.all([...tables, ...queues].map((table) => store.query(`SELECT * FROM ${table}`)));
}

async function upgraded(files = released()) {
  const store = await open(files);
  await store.upkeep.eraseTraces();
  await store.upkeep.finish();
  return store;
}

describe('a database from schema 3', () => {
  it('opens every id with its text and dates, before and after the rebuild', async () => {
    const files = released();
    const old = openNodeDatabase(files.path);
    const before = await old.query(
      `SELECT mailbox_id || '/' || folder || '/' || uid AS id, sender, subject, body_text AS text,
         received_at AS time, recipients, attachment_names AS names,
         (SELECT json_group_array(first_day || line_text) FROM mention WHERE serial = m.serial) AS days
       FROM message AS m JOIN message_body USING (serial)`,
    );
    await old.close();
    const store = await open(files);
    const read = async () =>
      (
        await readMessages(
          store,
          before.map(({ id }) => id),
        )
      ).map((it) => ({
        id: it.id,
        sender: formatPerson(it.from),
        subject: it.subject,
        text: it.bodyText,
        time: Date.parse(it.receivedAt),
        recipients: JSON.stringify(it.to.map(formatPerson)),
        names: JSON.stringify(it.attachmentNames),
        days: JSON.stringify(it.extractedDates.map(({ date, lineText }) => date + lineText)),
      }));
    expect(before).toHaveLength(46);
    expect(await read()).toEqual(before);
    await store.upkeep.finish();
    expect(await read()).toEqual(before);
  });

  it('keeps mailboxes, settings and pending UIDs, and counts each mail once', async () => {
    const store = await open();
    expect(await listMailboxes(store)).toMatchObject([
      { id: ANN, folders: ['INBOX', 'Archive', 'Sent', 'Junk'], lastUidByFolder: { INBOX: 39 } },
      { id: BEN, email: 'ben@work.example', credentialRef: 'secret.1550h8h1jup' },
    ]);
    expect(await readSettings(store)).toMatchObject({ aiEnabled: false, serverEnabled: true });
    expect(await store.query('SELECT uid FROM pending_uid')).toEqual([{ uid: 1 }, { uid: 2 }]);
    expect(await readTotals(store)).toEqual({ messageCount: MAILS, lastSerial: 46 });
    expect(Object.fromEntries(await countMessages(store))).toEqual({ [ANN]: 41, [BEN]: 3 });
    expect(
      await store.query('SELECT subject, is_own FROM mail WHERE is_own OR is_discarded ORDER BY 1'),
    ).toEqual([
      { subject: 'Jackpot', is_own: 0 },
      { subject: 'Note to self', is_own: 1 },
      { subject: 'Picnic', is_own: 1 },
    ]);
  });

  it('is searched at once and at each step of the rebuild, which goes newest first', async () => {
    const store = await open();
    const seen = [];
    async function look() {
      const [lagging] = await store.query(
        `SELECT count(*) AS waiting, max(received_at) <= coalesce(
           (SELECT min(received_at) FROM mail WHERE terms_version > 0), 1e15) AS isOlder
         FROM mail WHERE terms_version = 0`,
      );
      expect(lagging.isOlder).not.toBe(0);
      expect(await subjects(store, 'atlas')).toEqual(['Your receipt']);
      expect(await subjects(store, '駐車場')).toEqual(['駐車場']);
      expect(await subjects(store, 'allotment')).toHaveLength(30);
      const plans = await createMailSearch(store, scheduleFor).find(
        "tomorrow's plans",
        new Date('2025-10-11'),
      );
      expect(plans.schedule).toMatchObject([{ lineText: 'See you on October 12 at 11:00.' }]);
      return lagging.waiting;
    }
    store.upkeep.subscribe(() => seen.push([store.upkeep.progress(), look()]));
    expect(await look()).toBeGreaterThanOrEqual(MAILS);
    await store.upkeep.finish();
    const waiting = await Promise.all(seen.map(([, looked]) => looked));
    expect(waiting.some((count) => count > 0 && count < MAILS)).toBe(true);
    // The searches keep its steps small.
    const shares = seen.map(([progress]) => progress?.share);
    expect([...shares.slice(0, 2), ...shares.slice(-2)]).toEqual([0, 0.09, 0.93, undefined]);
    expect(await store.query('SELECT * FROM old_vocabulary')).toEqual([]);
  });

  it('derives again only the kind whose version was raised', async () => {
    const files = released();
    const first = await upgraded(files);
    const expected = await snapshot(first);
    await first.exec(`DELETE FROM fact; UPDATE mail SET facts_version = ${DERIVED_VERSIONS.facts - 1};
      UPDATE upkeep SET versions = 'earlier'`);
    await first.close();
    const statements = [];
    const store = await open(
      files,
      watched(openNodeDatabase(files.path), (sql) => statements.push(sql)),
    );
    await store.upkeep.finish();
    expect(statements.filter((sql) => sql.includes('INTO term_index'))).toEqual([]);
    expect(await snapshot(store)).toEqual(expected);
  });

  it('gives back the room of the old tables once the app is out of sight', async () => {
    const store = await upgraded();
    const freePages = async () => (await store.query('PRAGMA freelist_count'))[0].freelist_count;
    expect(await freePages()).toBeGreaterThan(0);
    await store.upkeep.compact();
    expect([await freePages(), (await subjects(store, 'allotment')).length]).toEqual([0, 30]);
  });

  it('leaves a newer schema untouched', async () => {
    const database = openNodeDatabase();
    await database.exec('PRAGMA user_version = 99');
    await expect(openStore(database)).rejects.toThrow(NewerSchemaError);
    expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([]);
  });
});

describe('an interrupted upgrade', () => {
  /** Upgrades until the fault strikes, then again without it. False if it never struck. */
  async function survives(expected, arrange) {
    const files = released();
    const database = openNodeDatabase(files.path);
    const store = await openStore(await arrange(database)).catch(() => null);
    await store?.upkeep.eraseTraces();
    await store?.upkeep.finish();
    const struck = !store || store.upkeep.progress() !== null;
    await database.close();
    const again = await upgraded(files);
    expect(await snapshot(again)).toEqual(expected);
    await again.close();
    return struck;
  }

  // A kill anywhere in a transaction is the same as one at its commit.
  it.each([
    ['a kill', /^COMMIT|PRAGMA/, (database) => database.close()],
    ['a full disk', /^COMMIT|PRAGMA|INTO (mail|fact|term)/, () => Promise.reject(new Error(FULL))],
  ])('loses nothing by %s at any step', async (_fault, isStep, strike) => {
    let steps = 0;
    const files = released();
    const count = (sql) => (steps += Number(isStep.test(sql)));
    const whole = await open(files, watched(openNodeDatabase(files.path), count));
    await whole.upkeep.eraseTraces();
    await whole.upkeep.finish();
    const expected = await snapshot(whole);
    expect(steps).toBeGreaterThan(15);
    for (let step = 1; step <= steps; step++) {
      let left = step;
      await survives(expected, (database) =>
        watched(database, (sql) => !isStep.test(sql) || --left || strike(database)),
      );
    }
  });

  it('loses nothing however little room SQLite has', async () => {
    const expected = await snapshot(await upgraded());
    let room = 0;
    const limited = async (database) => {
      const [{ page_count: used }] = await database.query('PRAGMA page_count');
      await database.exec(`PRAGMA max_page_count = ${used + room}`);
      return database;
    };
    while (await survives(expected, limited)) room += 4;
    expect(room).toBeGreaterThan(0);
  });
});

describe('a copy of mail from schema 3', () => {
  async function arrive(store, mails) {
    const arrivals = await Promise.all(
      mails.map(async ({ raw }, index) => ({
        place: { mailboxId: ANN, folder: 'Filed', uid: index + 1 },
        content: await readRawMail(raw, NOW),
      })),
    );
    const messages = await prepareMessages(store, arrivals);
    return (await store.transaction((sql) => insertMessages(sql, messages))).map((it) => it.isNew);
  }

  it('is the same mail, though it now reads differently, and brings what was left out', async () => {
    const store = await open();
    const { receipt, picnic, invitation, stub, links, unnamed } = SCHEMA_3_MAIL;
    const copies = [receipt, picnic, invitation, stub, links, unnamed, invitation];
    expect(await arrive(store, copies)).not.toContain(true);
    await store.upkeep.finish();
    expect((await readTotals(store)).messageCount).toBe(MAILS);
    expect(await subjects(store, 'hygienist')).toEqual(['Check-up']);
    expect(await subjects(store, 'overdraft')).toEqual(['Your statement']);
    expect(await subjects(store, 'capable')).toEqual([]);
    const [first] = await readMessages(store, [`${BEN}/INBOX/3`]);
    expect(first.cc).toEqual([{ name: 'Priya Nair', address: 'priya@club.example' }]);
  });

  it('is told from another mail with its Message-ID, sender, subject and date', async () => {
    const store = await open();
    expect(await arrive(store, [2222, 3333, 1111].map(SCHEMA_3_MAIL.code))).toEqual([
      false,
      true,
      false,
    ]);
    expect(await subjects(store, 'subject:code')).toHaveLength(3);
  });
});

describe('a deletion during the rebuild', () => {
  it('is out of search at once, and leaves no trace', async () => {
    const files = released();
    const store = await open(files);
    await store.transaction((sql) => deleteMailbox(sql, BEN));
    expect(await subjects(store, BENS_WORD)).toEqual([]);
    expect(await subjects(store, 'hamper')).toHaveLength(2);
    await store.upkeep.finish();
    expect(files.hold(BENS_WORD)).toBe(false);
    expect(await subjects(store, 'allotment')).toHaveLength(30);
  });

  it('leaves no trace even if there is no room to rebuild', async () => {
    const files = released();
    let isFull = true;
    const refuse = (sql) =>
      isFull && sql.includes('INTO mail_detail') && Promise.reject(new Error(FULL));
    const store = await open(files, watched(openNodeDatabase(files.path), refuse));
    await store.upkeep.finish();
    expect(store.upkeep.progress()).toMatchObject({ work: 'rebuilding', failure: 'storageFull' });
    expect(await subjects(store, 'allotment')).toHaveLength(30);

    await store.transaction((sql) => deleteMailbox(sql, BEN));
    await store.upkeep.finish();
    expect(files.hold(BENS_WORD)).toBe(false);
    isFull = false;
    await store.upkeep.finish();
    expect([store.upkeep.progress(), (await subjects(store, 'allotment')).length]).toEqual([
      null,
      30,
    ]);
  });
});
