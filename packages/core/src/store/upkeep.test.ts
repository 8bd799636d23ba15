import { mailContent, openMailIndex } from '@mailsearch/testkit/mail-index';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { expect, it } from 'vitest';
import { refreshDerivedData } from './derived-data';
import { ensureUnsyncedMailbox, SAMPLE_MAILBOX_ID } from './mailboxes';
import { deleteMessages, insertMessages, prepareMessage } from './messages';
import { NewerSchemaError, openStore } from './open-store';

const MAILS = Array.from({ length: 130 }, (_, index) =>
  mailContent({
    subject: `Rent ${index}`,
    bodyText: `Due on October ${1 + (index % 28)}\n> ${'rent '.repeat(index)}`,
  }),
);

async function indexed(mails = MAILS) {
  const index = await openMailIndex();
  await index.add(mails);
  return index.store;
}

function derivedData(store) {
  return Promise.all(
    [
      'SELECT * FROM vocabulary',
      "SELECT rowid, bm25(term_index) FROM term_index('october OR 7')",
      'SELECT * FROM mention',
      'SELECT quoted_spans FROM message',
      'SELECT count(*) FROM message_body',
    ].map((sql) => store.query(sql)),
  );
}

it.each([
  ['half of the mail', MAILS],
  ['most of the mail', MAILS.slice(0, 60)],
])('leaves the index as if it had never held what is deleted: %s', async (_share, kept) => {
  const store = await indexed(kept);
  const mailboxId = SAMPLE_MAILBOX_ID;
  await ensureUnsyncedMailbox(store, mailboxId);
  const more = MAILS.map((mail, uid) =>
    prepareMessage({ mailboxId, folder: 'a/b', uid }, { ...mail, from: { name: '駐車場', address: '' } }),
  );
  await insertMessages(store, await Promise.all(more));
  await store.transaction((sql) => deleteMessages(sql, { mailboxId, folder: 'a/b' }));
  expect(await derivedData(store)).toEqual(await derivedData(await indexed(kept)));
});

it('rebuilds data of another version, and carries on after an interruption', async () => {
  const store = await indexed();
  await store.exec(
    "UPDATE upkeep SET derived_version = -1; UPDATE message SET quoted_spans = '[]'",
  );
  let commits = 0;
  const interrupted = {
    ...store,
    transaction: (work) =>
      ++commits > 2 ? Promise.reject(new Error('killed')) : store.transaction(work),
  };
  await expect(refreshDerivedData(interrupted)).rejects.toThrow('killed');
  await refreshDerivedData(store);
  expect(await derivedData(store)).toEqual(await derivedData(await indexed()));
});

it('stores only the surroundings of a date in an endless line', async () => {
  const store = await indexed([
    mailContent({ bodyText: `${'word '.repeat(9000)}due October 9 ${'word '.repeat(9000)}` }),
  ]);
  const [{ line_text: line }] = await store.query('SELECT line_text FROM mention');
  expect(line).toContain('due October 9');
  expect(line.length).toBeLessThan(300);
});

it('leaves a newer schema untouched', async () => {
  const database = openNodeDatabase();
  await database.exec('PRAGMA user_version = 99');
  await expect(openStore(database)).rejects.toThrow(NewerSchemaError);
  expect(await database.query('SELECT name FROM sqlite_schema')).toEqual([]);
});
