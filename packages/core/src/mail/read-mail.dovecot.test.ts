import { startDovecot, type Dovecot } from '@mailsearch/testkit/dovecot';
import { hamMessages } from '@mailsearch/testkit/ham';
import { QUIRKY_MAIL } from '@mailsearch/testkit/quirky-mail';
import { rawMail } from '@mailsearch/testkit/raw-mail';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createImapSource } from '../imap/client';
import { planSections } from './plan';
import { readMail } from './read-mail';
import { readRawMail } from './read-raw-mail';

const NOW = new Date('2026-04-01T00:00:00Z');
let dovecot: Dovecot;

beforeAll(async () => {
  dovecot = await startDovecot();
});
afterAll(() => dovecot.stop());

async function readThroughDovecot(folder: string, mails: Uint8Array[]) {
  dovecot.deliver(mails, { folder });
  const source = createImapSource(dovecot.account, dovecot.openSocket);
  await source.examine(folder);
  const uids = await source.listUids(folder, 0);
  const outlines = await source.outline(uids);
  const requests = uids.map((uid) => ({ uid, sections: planSections(outlines.get(uid)) }));
  const fetched = await source.fetch(requests);
  const contents = [];
  for (const uid of uids) {
    let read = await readMail(outlines.get(uid), fetched.get(uid), NOW);
    if ('more' in read) {
      const more = await source.fetch([{ uid, sections: read.more }]);
      read = await readMail(outlines.get(uid), [...fetched.get(uid), ...more.get(uid)], NOW);
    }
    contents.push(read.content);
  }
  await source.logout();
  return contents;
}

it('reads each quirk through a real server', async () => {
  const mails = QUIRKY_MAIL.map(([, mail]) => rawMail(mail));
  const contents = await readThroughDovecot('Quirks', mails);
  QUIRKY_MAIL.forEach(([kind, , bodyText, attachmentNames], index) => {
    expect.soft(contents[index], kind).toMatchObject({ bodyText, attachmentNames });
  });
});

it('reads real mail the same from a server as from a file', async () => {
  const mails = hamMessages().filter((_, index) => index % 10 === 0);
  const contents = await readThroughDovecot('Ham', mails);
  for (const [index, mail] of mails.entries()) {
    const fromFile = await readRawMail(mail, NOW);
    expect(contents[index]).toEqual({ ...fromFile, receivedAt: expect.any(String) });
  }
});
