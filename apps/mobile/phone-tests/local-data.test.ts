import { openArchive } from '@mailsearch/core';
import { composeMail } from '@mailsearch/testkit/compose-mail';
import { damageTable } from '@mailsearch/testkit/database-files';
import { settingsOf } from '@mailsearch/testkit/import-rig';
import { screen, waitFor } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { openPorts } from '@/services/open-ports';
import { keychain } from './native/secure-store';
import { sqlite } from './native/sqlite';
import { launch, press, startMailServer } from './support/app';

const SERVER = {
  enabled: true,
  url: 'https://answers.example',
  secret: 'token',
  removeSecret: false,
};

/** A launch that saves a mailbox and a server secret, and is then killed. */
async function saveAndKill() {
  const server = await startMailServer([composeMail({ subject: 'Parking contract' })]);
  const archive = await openArchive(await openPorts());
  await (
    await archive.mailboxes.add(settingsOf(server))
  ).imported;
  await archive.settings.server.save(SERVER);
  sqlite.dropConnections();
  return server;
}

/** A sheet takes no tap while it opens. */
async function confirm(name) {
  await waitFor(
    async () => {
      if (keychain.items.size > 0) await press(name);
      expect(keychain.items.size).toBe(0);
    },
    { interval: 500 },
  );
}

test('a password and a server secret survive a restart, and go with all local data', async () => {
  const server = await saveAndKill();
  server.deliver([composeMail({ subject: 'Dentist' })]);
  const fetch = jest.fn().mockRejectedValue(new Error('Not sent'));
  const restarted = await openArchive({ ...(await openPorts()), fetch });
  expect(await restarted.importer.refresh()).toMatchObject({ saved: 1, problems: [] });
  await expect(restarted.settings.server.test({ ...SERVER, secret: '' })).rejects.toThrow();
  const { headers } = new Request(...fetch.mock.calls[0]);
  expect(headers.get('authorization')).toBe('Bearer token');
  await restarted.close();

  launch();
  await press('Settings');
  expect(keychain.items.size).toBe(2);
  await press(/^Delete all local data/);
  await confirm('Delete');
  expect(await screen.findByText('Try sample mail')).toBeOnTheScreen();
  expect(readFileSync(sqlite.file).includes('Parking')).toBe(false);
});

test.each([
  ['at its start', 0],
  ['further in', 16_384],
])('erases a database that is damaged %s, passwords included', async (_where, offset) => {
  await saveAndKill();
  writeFileSync(sqlite.file, readFileSync(sqlite.file).fill('damage', offset));
  launch();
  await screen.findByText('The mail on this phone is damaged');
  await press('Erase the local copy');
  await screen.findByText('Erase the local copy?');
  expect(keychain.items.size).toBe(2);
  await confirm('Erase');
  expect(await screen.findByText('Try sample mail')).toBeOnTheScreen();
});

test('offers to delete all local data when damage keeps one mailbox from going', async () => {
  const server = await saveAndKill();
  await damageTable(sqlite.file, 'keychain_key');
  launch();
  await press('Settings');
  await press(new RegExp(server.account.userName));
  await press(/^Delete mailbox/);
  await waitFor(
    async () => {
      if (screen.queryByText('Delete this mailbox?')) await press('Delete');
      screen.getByText(/can only be deleted with all the rest/);
    },
    { interval: 500 },
  );
  await press(/^Delete all local data/);
  await confirm('Delete');
  expect(await screen.findByText('Try sample mail')).toBeOnTheScreen();
});

test('removes the passwords that an earlier install left', async () => {
  await saveAndKill();
  sqlite.reset();
  await openArchive(await openPorts());
  expect(keychain.items.size).toBe(0);
});
