import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { editMailbox, expectFound, expectNotFound, keychainItems, mailAbout } from './support/mail';
import { addMailbox, button, field } from './support/mailbox-form';

test.beforeEach(async ({ page, fakeImap }) => {
  fakeImap.deliver([mailAbout('canoe')]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await editMailbox(page, 1);
});

test('a blank password keeps the stored one, and an added folder is imported', async ({
  page,
  fakeImap,
}) => {
  fakeImap.deliver([mailAbout('teapot')], 'Receipts');
  await expectAccessible(page);
  await field(page, 'Another folder').fill('Receipts');
  await button(page, 'Import mail').click();
  await expectFound(page, 'teapot');
  await expectFound(page, 'canoe');
  expect(await keychainItems(page)).toEqual([fakeImap.account.password]);
});

test("removing a folder asks, and then removes that folder's mail", async ({ page, fakeImap }) => {
  fakeImap.deliver([mailAbout('teapot')], 'Receipts');
  await button(page, 'Remove INBOX').click();
  await field(page, 'Another folder').fill('Receipts');
  await button(page, 'Import mail').click();
  await expect(page.getByRole('dialog')).toContainText('The mail from INBOX will be removed');
  await button(page, 'Cancel').click();

  await button(page, 'Import mail').click();
  await button(page, 'Remove and import').click();
  await expectFound(page, 'teapot');
  await expectNotFound(page, 'canoe');
});

for (const [name, value] of [
  ['IMAP host', 'localhost'],
  ['Port', '1993'],
  ['User name (optional)', 'other'],
]) {
  test(`a changed ${name} needs the password again`, async ({ page, fakeImap }) => {
    fakeImap.commands.length = 0;
    await field(page, name).fill(value);
    await button(page, 'Import mail').click();
    await expect(page.getByRole('alert')).toContainText('enter the password again');
    expect(fakeImap.commands).not.toContain('LOGIN');
  });
}

test("another account never inherits the old one's mail", async ({ page, fakeImap }) => {
  // The new account's message has the old one's UID and UIDVALIDITY.
  fakeImap.login = { userName: 'other@example.com', password: 'another' };
  fakeImap.folders.clear();
  fakeImap.deliver([mailAbout('lantern')]);

  await field(page, 'Email address').fill('other@example.com');
  await field(page, 'App password').fill('another');
  await button(page, 'Import mail').click();
  await expect(page.getByRole('dialog')).toContainText('imported for owner@example.com');
  await button(page, 'Remove and import').click();
  await expectFound(page, 'lantern');
  await expectNotFound(page, 'canoe');
  expect(await keychainItems(page)).toEqual(['another']);
});

test('a refused new password changes nothing', async ({ page, fakeImap }) => {
  await field(page, 'App password').fill('not-the-one');
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('did not accept this password');
  expect(await keychainItems(page)).toEqual([fakeImap.account.password]);
});

test('a link to a deleted mailbox says so', async ({ page }) => {
  const link = page.url();
  await button(page, /^Delete mailbox/).click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL('/settings');
  await page.goto(link);
  await expect(page.getByText('This mailbox was deleted')).toBeVisible();
});
