import { createFakeImap, startFakeImap } from '@mailsearch/testkit/fake-imap';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectFound, keychainItems, mailAbout } from './support/mail';
import { addMailbox, button, enterAddress, field, fillMailboxForm } from './support/mailbox-form';

test.beforeEach(({ page }) => page.goto('/'));

test('Gmail needs only an address and a password, as people type them', async ({
  page,
  network,
}) => {
  const gmail = createFakeImap({
    userName: 'kai@gmail.com',
    password: 'abcdefghijklmnop',
    folders: { '[Gmail]/すべてのメール': [mailAbout('canoe')] },
  });
  network.hosts['imap.gmail.com'] = gmail.openSocket;

  await button(page, 'Add mailbox').click();
  await field(page, 'Email address').fill(' Ｋai＠g');
  await expectAccessible(page);
  await button(page, '@gmail.com').click();
  await expect(field(page, 'Email address')).toHaveValue('kai@gmail.com');
  await button(page, 'Next').click();

  await expect(page.getByTestId('password-host')).toContainText('imap.gmail.com');
  await expect(page.getByTestId('provider-guide')).toContainText('2-Step Verification');
  await expect(field(page, 'IMAP host')).toHaveCount(0);
  await field(page, 'App password').fill('abcd efgh ijkl mnop');
  await page.getByRole('switch', { name: 'Include archived mail' }).click();
  await expectAccessible(page);
  await button(page, 'Import mail').click();
  await expectFound(page, 'canoe');
});

test('a provider that cannot work is named as soon as it is typed', async ({ page }) => {
  await button(page, 'Add mailbox').click();
  await field(page, 'Email address').fill('kai@163.com');
  await expect(page.getByRole('alert')).toContainText('163.com and 126.com cannot be added');
  await field(page, 'Email address').fill('Kai@Outlook.com');
  await button(page, 'Next').click();
  await expect(page.getByRole('alert')).toContainText('Microsoft accepts only its own sign-in');
  await expect(field(page, 'App password')).toHaveCount(0);
});

test("Gmail's password field and its host are in view on a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await enterAddress(page, 'kai@gmail.com');
  await expect(field(page, 'App password')).toBeInViewport({ ratio: 1 });
  await expect(page.getByTestId('password-host')).toBeInViewport({ ratio: 1 });
});

test('a new domain starts afresh, and a new name before the @ keeps what was typed', async ({
  page,
}) => {
  const changeAddress = async (address) => {
    await button(page, 'Back').click();
    await field(page, 'Email address').clear();
    await field(page, 'Email address').pressSequentially(address);
    await button(page, 'Next').click();
  };
  await enterAddress(page, 'kai@example.com');
  await field(page, 'IMAP host').fill('IMAPS://Mail.Example.com:1993/');
  await field(page, 'App password').fill('kept');
  await field(page, 'Another folder').fill('Work');
  await button(page, 'Add folder').click();
  await changeAddress('kay@example.com');
  await expect(field(page, 'IMAP host')).toHaveValue('mail.example.com');
  await expect(field(page, 'Port')).toHaveValue('1993');
  await expect(field(page, 'App password')).toHaveValue('kept');

  await changeAddress('kai@yahoo.co.jp');
  await expect(page.getByText('imap.mail.yahoo.co.jp:993 · INBOX', { exact: true })).toBeVisible();
  await expect(field(page, 'App password')).toHaveValue('');
  await changeAddress('kai@example.org');
  await expect(field(page, 'IMAP host')).toHaveValue('');
});

test('an error in a folded field unfolds it', async ({ page }) => {
  await enterAddress(page, 'kai@me.com');
  await field(page, 'App password').fill('secret');
  await button(page, /^Server and folders/).click();
  await field(page, 'Port').fill('99999');
  await button(page, /^Server and folders/).click();
  await button(page, 'Import mail').click();
  await expect(field(page, 'Port')).toBeFocused();
  await expect(page.getByRole('alert')).toContainText('from 1 to 65535');
});

test('a pasted password goes byte for byte, with a user name', async ({ page, context }) => {
  const password = ' "q\\ パス ';
  const server = await startFakeImap({
    userName: 'Kai',
    password,
    folders: { 領収書: [mailAbout('teapot')] },
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((text) => navigator.clipboard.writeText(text), password);

  await fillMailboxForm(page, { ...server.account, userName: 'kai@example.com', password: '' });
  await button(page, 'Paste').click();
  await expect(field(page, 'App password')).toHaveValue(password);
  await expect(field(page, 'App password')).toHaveJSProperty('type', 'password');
  await button(page, 'Show what is typed').click();
  await expect(field(page, 'App password')).toHaveJSProperty('type', 'text');
  await field(page, 'User name (optional)').fill('Kai');
  await field(page, 'Another folder').fill('領収書');
  await button(page, 'Add folder').click();
  await button(page, 'Import mail').click();
  await expectFound(page, 'teapot').finally(server.stop);
});

test('turning TLS off takes a confirmation that names the risk', async ({ page }) => {
  const server = await startFakeImap({ tls: false, folders: { INBOX: [mailAbout('canoe')] } });
  const tls = page.getByRole('switch', { name: 'Use TLS' });
  await fillMailboxForm(page, server.account);
  await tls.click();
  await expect(page.getByRole('dialog')).toContainText('would travel unencrypted');
  await expectAccessible(page);
  await button(page, 'Keep TLS on').click();
  await expect(tls).toBeChecked();

  await tls.click();
  await button(page, 'Turn off TLS').click();
  await button(page, 'Import mail').click();
  await expectFound(page, 'canoe').finally(server.stop);
});

test('a double tap, or the same address again, makes no second mailbox', async ({
  page,
  fakeImap,
}) => {
  fakeImap.faults = { latencyMs: 100 };
  await fillMailboxForm(page, fakeImap.account);
  await button(page, 'Import mail').dblclick();
  await expect(page).toHaveURL('/');

  await enterAddress(page, ' Owner@Example.com');
  await expect(page.getByRole('alert')).toContainText('already added');
  await page.goto('/settings');
  await expect(page.getByTestId('mailbox-row')).toHaveCount(1);
  expect(await keychainItems(page)).toHaveLength(1);
});

test('a slow login can be cancelled, and then tried again', async ({ page, fakeImap }) => {
  fakeImap.faults = { onCommand: () => 'stall' };
  await fillMailboxForm(page, fakeImap.account);
  await button(page, 'Import mail').click();
  await expect.poll(() => fakeImap.commands).toContain('LOGIN');
  await button(page, 'Cancel').click();
  await expect(button(page, 'Import mail')).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
  expect(await keychainItems(page)).toEqual([]);

  fakeImap.faults = {};
  await button(page, 'Import mail').click();
  await expect(page).toHaveURL('/');
});

test('typed text is not lost without a question', async ({ page }) => {
  await enterAddress(page, 'kai@example.com');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Email address')).toHaveValue('kai@example.com');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/settings');
});

test("the browser's Back button asks too", async ({ page, context }) => {
  await button(page, 'Add mailbox').click();
  await field(page, 'Email address').fill('kai');
  // `page.goBack` would wait for a navigation that never happens.
  const browser = await context.newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await button(page, 'Discard').click();
  await expect(page).toHaveURL('/');
});

test('a reload keeps the mail, and a second tab is told why it must wait', async ({
  page,
  context,
  fakeImap,
}) => {
  fakeImap.deliver([mailAbout('canoe')]);
  await addMailbox(page, fakeImap.account);
  await expectFound(page, 'canoe');
  await page.reload();
  await expectFound(page, 'canoe');

  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('open in another tab')).toBeVisible();
  await page.close();
  await button(second, 'Try again').click();
  await expectFound(second, 'canoe');
});
