import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { numberedMail, openImportRig, settingsOf } from '@mailsearch/testkit/import-rig';
import { openNodeDatabase } from '@mailsearch/testkit/node-database';
import { describe, expect, it } from 'vitest';
import { MAILBOXES } from '../store/migrations/001-mailboxes';
import { FOLDER_OFFERS } from '../store/migrations/007-folder-offers';
import { hasExtra, withExtra, withoutExtra } from './extra-folders';

const choice = (folders, isGmail = false, holdsInbox = false) => ({ folders, isGmail, holdsInbox });

it('knows Sent and Archive under their server names, but not inside another folder', () => {
  expect(hasExtra(choice(['INBOX.Sent Items']), 'sent')).toBe(true);
  expect(hasExtra(choice(['[Google Mail]/Todos'], true), 'archive')).toBe(true);
  expect(hasExtra(choice(['Work/Archive', 'Todos']), 'archive')).toBe(false);
  expect(hasExtra(choice(['Archive'], true), 'archive')).toBe(false);
  expect(withoutExtra(choice(['INBOX', 'INBOX.Sent', 'Work/Sent']), 'sent')).toEqual([
    'INBOX',
    'Work/Sent',
  ]);
});

it("lets Gmail's All Mail stand for the inbox only while that costs no imported mail", () => {
  expect(withExtra(choice(['INBOX', 'Work'], true), 'archive')).toEqual(['Work', 'All Mail']);
  expect(withExtra(choice(['INBOX'], true, true), 'archive')).toEqual(['INBOX', 'All Mail']);
  expect(withoutExtra(choice(['[Gmail]/すべてのメール'], true), 'archive')).toEqual(['INBOX']);
});

describe('the offer after an INBOX-only import', () => {
  async function setUp(folders = ['INBOX']) {
    const server = createFakeImap({
      folders: { INBOX: numberedMail('inbox', 1), 'Sent Messages': numberedMail('sent', 1) },
    });
    const rig = await openImportRig({ openSocket: server.openSocket });
    const { id, imported } = await rig.mailboxes.add(settingsOf(server, { folders }));
    await imported;
    const offered = async () => (await rig.mailboxes.list())[0].offeredFolders;
    return { server, rig, id, offered };
  }

  it('shrinks as folders are taken or prove missing, and never comes back', async () => {
    const { server, rig, id, offered } = await setUp();
    expect(await offered()).toEqual(['sent', 'archive']);
    const { imported } = await rig.mailboxes.takeFolderOffer(id, 'sent');
    expect(await imported).toMatchObject({ saved: 1, problems: [] });
    expect(await offered()).toEqual(['archive']);

    await expect(rig.mailboxes.takeFolderOffer(id, 'archive')).rejects.toMatchObject({
      code: 'folderMissing',
    });
    const edited = await rig.mailboxes.edit(id, settingsOf(server));
    await edited.imported;
    expect(await offered()).toEqual([]);
  });

  it('outlasts a failed connection, and ends when it is declined', async () => {
    const { server, rig, id, offered } = await setUp();
    server.faults = { cutAfterBytes: 0 };
    await expect(rig.mailboxes.takeFolderOffer(id, 'sent')).rejects.toMatchObject({
      code: 'dropped',
    });
    expect(await offered()).toEqual(['sent', 'archive']);
    await rig.mailboxes.declineFolderOffer(id);
    expect(await offered()).toEqual([]);
  });

  it('is made for the INBOX-only mailboxes of an older database', async () => {
    const database = openNodeDatabase();
    await database.exec(`${MAILBOXES}
      INSERT INTO mailbox (id, is_sample, credential_ref)
        VALUES ('plain', 0, 'a'), ('chosen', 0, 'b'), ('sample', 1, '');
      INSERT INTO folder (mailbox_id, name)
        VALUES ('plain', 'INBOX'), ('chosen', 'INBOX'), ('chosen', 'Work');
      ${FOLDER_OFFERS}`);
    expect(await database.query('SELECT * FROM folder_offer')).toEqual([
      { mailbox_id: 'plain', role: 'archive' },
      { mailbox_id: 'plain', role: 'sent' },
    ]);
  });

  it('is not made to an owner who chose folders', async () => {
    const { offered } = await setUp(['INBOX', 'Sent']);
    expect(await offered()).toEqual([]);
  });
});
