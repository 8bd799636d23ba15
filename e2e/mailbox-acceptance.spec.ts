import { expect, test } from './support/fixtures';
import {
  databaseHolds,
  editMailbox,
  expectFound,
  expectNotFound,
  keychainItems,
  mailAbout,
} from './support/mail';
import { addMailbox, button, field, fillMailboxForm } from './support/mailbox-form';

test.beforeEach(({ page }) => page.goto('/'));

test('acceptance check 1: empty app', async ({ page }) => {
  await expect(button(page, 'Try sample mail')).toBeVisible();
  await button(page, 'Add mailbox').click();
  await expect(field(page, 'Email address')).toBeFocused();
});

test('acceptance check 3: read-only import', async ({ page, dovecot }) => {
  dovecot.deliver(['canoe', 'lantern', 'teapot'].map(mailAbout));
  await addMailbox(page, dovecot.account);
  await expectFound(page, 'lantern');
  await button(page, 'Settings').click();
  await expect(page.getByTestId('mailbox-row')).toContainText(
    /owner@example.com\s*Ready · 3 messages\s*Last synced just now/,
  );

  await expect.poll(() => dovecot.commands().at(-1)).toBe('LOGOUT');
  const commands = dovecot.commands();
  for (const command of commands) expect(command).toMatch(/^(EXAMINE|UID SEARCH|UID FETCH|LOGOUT)/);
  expect(commands.join('\n')).toContain('BODY.PEEK[');
  expect(commands.join('\n')).not.toMatch(/STORE|EXPUNGE|BODY\[|RFC822(?!\.SIZE)/);
  expect(dovecot.flags()).toEqual([[], [], []]);

  expect(await databaseHolds(page, dovecot.account.userName)).toBe(true);
  expect(await databaseHolds(page, dovecot.account.password)).toBe(false);
});

test('acceptance check 10: bad password', async ({ page, dovecot }) => {
  await fillMailboxForm(page, { ...dovecot.account, password: 'not-the-one' });
  await button(page, 'Import mail').click();

  await expect(page.getByRole('alert')).toContainText('did not accept this password');
  await expect(field(page, 'App password')).toHaveValue('not-the-one');
  expect(await keychainItems(page)).toEqual([]);
  await page.goto('/settings');
  await expect(button(page, /^Load sample mail/)).toBeVisible();
  await expect(page.getByTestId('mailbox-row')).toHaveCount(0);
  expect(await databaseHolds(page, dovecot.account.userName)).toBe(false);
});

test('acceptance check 12: delete mailbox', async ({ page, dovecot }) => {
  dovecot.deliver([mailAbout('zeppelin')]);
  await button(page, 'Try sample mail').click();
  await addMailbox(page, dovecot.account);
  await expectFound(page, 'zeppelin');
  expect(await keychainItems(page)).toEqual([dovecot.account.password]);

  await editMailbox(page, 1);
  await button(page, /^Delete mailbox/).click();
  await expect(page.getByRole('dialog')).toContainText('its 1 message and its password');
  await button(page, 'Delete').click();
  await expect(page.getByTestId('mailbox-row')).toHaveText([/Sample mailbox/]);

  await button(page, 'Back').click();
  await expect(page.getByText('About zeppelin')).toHaveCount(0);
  await expectNotFound(page, 'zeppelin');
  expect(await keychainItems(page)).toEqual([]);
  expect(await databaseHolds(page, 'ppelin')).toBe(false);
  expect(dovecot.flags()).toHaveLength(1);
});
