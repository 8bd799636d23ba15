import { createFakeImap } from '@mailsearch/testkit/fake-imap';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { editMailbox, expectFound, keychainItems, mailAbout } from './support/mail';
import { addMailbox, button, enterAddress, field, fillMailboxForm } from './support/mailbox-form';
import { pullDown } from './support/touch';

const toggle = (page, name) => page.getByRole('switch', { name });

test.beforeEach(({ page }) => page.goto('/'));

for (const prefix of ['', 'INBOX.']) {
  test.describe(`on Dovecot with the prefix "${prefix}"`, () => {
    test.use({ folderPrefix: prefix });
    test.beforeEach(({ dovecot }) => {
      dovecot.deliver([mailAbout('canoe')]);
      dovecot.deliver([], { folder: `${prefix}Sent` });
      dovecot.deliver([mailAbout('teapot')], { folder: `${prefix}Sent Messages` });
      dovecot.deliver([mailAbout('lantern')], { folder: `${prefix}Archive` });
    });

    test('folders are found by a tap, or by the name that a mail app shows', async ({
      page,
      dovecot,
    }) => {
      await fillMailboxForm(page, dovecot.account);
      await toggle(page, 'Include sent mail').click();
      await button(page, 'Remove INBOX').click();
      for (const name of ['受信トレイ', 'archive', '送信済みメール']) {
        await field(page, 'Another folder').fill(name);
        await button(page, 'Add folder').click();
      }
      await button(page, 'Import mail').click();
      await editMailbox(page, 3);
      await expect(page.getByTestId('server-section')).toContainText(
        `${prefix}Sent Messages, INBOX, ${prefix}Archive`,
      );
      await expect(toggle(page, 'Include archived mail')).toBeChecked();
      await expect.poll(dovecot.commands).toContain('LOGOUT');
      const readOnly = /^(EXAMINE|UID SEARCH|UID FETCH|LOGOUT)\b/;
      expect(dovecot.commands().filter((command) => !readOnly.test(command))).toEqual([]);
    });

    test('Sent and Archive are offered once, a tap each', async ({ page, dovecot }) => {
      await addMailbox(page, dovecot.account);
      await expect(page.getByTestId('folder-offer')).toContainText('owner@example.com');
      await expectAccessible(page);
      await button(page, 'Add Sent').click();
      await button(page, 'Add Archive').click();
      await expect(page.getByTestId('holdings')).toContainText('3 messages');
      await page.reload();
      await expect(page.getByTestId('holdings')).toContainText('3 messages');
      await expect(page.getByTestId('folder-offer')).toHaveCount(0);
    });

    test('the same account keeps its mail under a corrected address and another host name', async ({
      page,
      dovecot,
    }) => {
      await fillMailboxForm(page, { ...dovecot.account, userName: 'owner@exmaple.com' });
      await field(page, 'User name (optional)').fill(dovecot.account.userName);
      await button(page, 'Import mail').click();
      await editMailbox(page, 1);
      dovecot.deliver([mailAbout('kite')]);
      await field(page, 'Email address').fill('owner@example.com');
      await button(page, 'Import mail').click();

      await editMailbox(page, 2);
      // From here on, only the phone has the first message.
      dovecot.expunge('1');
      await field(page, 'IMAP host').fill('localhost');
      await field(page, 'App password').fill(dovecot.account.password);
      await button(page, 'Import mail').click();
      await expectFound(page, 'canoe');
    });
  });
}

function gmailStandIn(network) {
  const inbox = [mailAbout('canoe')];
  const gmail = createFakeImap({
    userName: 'kai@gmail.com',
    folders: { INBOX: inbox, '[Gmail]/All Mail': [mailAbout('teapot'), ...inbox] },
  });
  network.hosts['imap.gmail.com'] = gmail.openSocket;
  return gmail;
}

test("after a failed login, the next domain's password goes only to its own host", async ({
  page,
  network,
  fakeImap,
}) => {
  const gmail = gmailStandIn(network);
  await fillMailboxForm(page, { ...fakeImap.account, userName: 'kai@work.example' });
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('short user name, such as “kai”');
  fakeImap.commands.length = 0;

  await button(page, 'Back').click();
  await field(page, 'Email address').fill('kai@gmail.com');
  await button(page, 'Next').click();
  await expect(field(page, 'App password')).toHaveValue('');
  await field(page, 'App password').fill(gmail.login.password);
  await button(page, 'Import mail').click();
  await expectFound(page, 'canoe');
  expect(fakeImap.commands).toEqual([]);
});

test('in Edit, a new domain clears the server, and one tap brings it back', async ({
  page,
  fakeImap,
}) => {
  await addMailbox(page, fakeImap.account);
  await editMailbox(page, 0);
  await field(page, 'App password').fill('typed');
  await field(page, 'Email address').fill('owner@gmail.com');
  await expect(page.getByTestId('password-host')).toContainText('imap.gmail.com');
  await expect(field(page, 'App password')).toHaveValue('');
  await field(page, 'Email address').fill('owner@other.example');
  await expect(field(page, 'IMAP host')).toHaveValue('');
  await button(page, 'Keep using 127.0.0.1').click();
  await expect(page.getByTestId('password-host')).toBeInViewport({ ratio: 1 });
  await expect(field(page, 'Port')).toHaveValue(String(fakeImap.account.port));
});

test("including Gmail's archived mail later asks nothing, and keeps what is imported", async ({
  page,
  network,
}) => {
  const gmail = gmailStandIn(network);
  await enterAddress(page, 'kai@gmail.com');
  await field(page, 'App password').fill(gmail.login.password);
  await button(page, 'Import mail').click();
  await editMailbox(page, 1);
  await toggle(page, 'Include archived mail').click();
  await button(page, 'Import mail').click();
  await expect(page.getByTestId('holdings')).toContainText('2 messages');
});

test('the offer says when a folder is missing, gives way to a problem, and can be closed for good', async ({
  page,
  fakeImap,
}) => {
  await addMailbox(page, fakeImap.account);
  await button(page, 'Add Archive').click();
  await expect(page.getByText('The server has none under the usual names')).toContainText(
    /The server said: “.*Unknown mailbox/,
  );
  await expect(button(page, 'Add Archive')).toHaveCount(0);

  fakeImap.faults = { loginReply: 'NO [UNAVAILABLE] Later' };
  await pullDown(page);
  await expect(page.getByTestId('problem-banner')).toBeVisible();
  await expect(page.getByTestId('folder-offer')).toHaveCount(0);
  fakeImap.faults = {};
  await pullDown(page);
  await button(page.getByTestId('folder-offer'), 'Close').click();
  await expect(page.getByTestId('folder-offer')).toHaveCount(0);
});

test("docomo's form asks for the user name that it issues", async ({ page, network }) => {
  const docomo = createFakeImap({ userName: 'id12345', folders: { INBOX: [mailAbout('canoe')] } });
  network.hosts['imap.spmode.ne.jp'] = docomo.openSocket;
  await enterAddress(page, 'kai@docomo.ne.jp');
  await field(page, 'App password').fill(docomo.login.password);
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('docomo takes only the IMAP user name');
  await field(page, 'User name (optional)').fill('id12345');
  await button(page, 'Import mail').click();
  await expectFound(page, 'canoe');
});

test('a sheet takes no tap while it opens', async ({ page, fakeImap }) => {
  await addMailbox(page, fakeImap.account);
  await editMailbox(page, 0);
  const row = button(page, /^Delete mailbox/);
  await row.click();
  await button(page, 'Cancel').hover();
  const { x, y, width, height } = await button(page, 'Delete').boundingBox();
  await button(page, 'Cancel').click();

  // The page's clock stands still, so that a busy machine cannot stretch the 250 ms.
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 60_000);
  await row.dispatchEvent('click');
  await expect(page.getByRole('dialog')).toBeAttached();
  await page.clock.runFor(250);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x, 20);
  await page.clock.resume();
  await button(page, 'Cancel').click();
  expect(await keychainItems(page)).toHaveLength(1);
});

test('two quick taps on different mailboxes open one of them whole', async ({
  page,
  dovecot,
  fakeImap,
}) => {
  fakeImap.login.userName = 'second@example.com';
  await addMailbox(page, dovecot.account);
  await addMailbox(page, { ...fakeImap.account, ...fakeImap.login });
  await button(page, 'Settings').click();
  await expect(page.getByTestId('mailbox-row')).toHaveCount(2);
  const [first, second] = await page.getByTestId('mailbox-row').all();
  await first.dispatchEvent('click');
  await expect(field(page, 'Email address')).toHaveValue('owner@example.com');
  await second.dispatchEvent('click');

  await expect(field(page, 'Email address').last()).toHaveValue('second@example.com');
  await button(page, /^Delete mailbox/).click();
  await expect(page.getByRole('dialog')).toContainText('second@example.com');
});
