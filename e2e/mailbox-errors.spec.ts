import { testCertificates } from '@mailsearch/testkit/certificates';
import { startFakeImap } from '@mailsearch/testkit/fake-imap';
import { freePort, listenOnLoopback } from '@mailsearch/testkit/loopback';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { expectFound, keychainItems, mailAbout } from './support/mail';
import { addMailbox, button, enterAddress, field, fillMailboxForm } from './support/mailbox-form';

test.beforeEach(({ page }) => page.goto('/'));

/** The error is in view, what was typed is still there, and no password was kept or shown. */
async function expectRefusal(page, account, advice) {
  await button(page, 'Import mail').click();
  const alert = page.getByRole('alert');
  await expect(alert).toContainText(advice);
  await expect(alert).toBeInViewport({ ratio: 0.9 });
  await expect(alert).not.toContainText(account.password);
  await expect(field(page, 'App password')).toHaveValue(account.password);
  await expect(field(page, 'IMAP host')).toHaveValue(account.host);
  expect(await keychainItems(page)).toEqual([]);
}

async function expectError(page, account, advice) {
  await fillMailboxForm(page, account);
  await expectRefusal(page, account, advice);
}

for (const [name, loginReply, advice] of [
  [
    'app password needed',
    'NO [ALERT] Application-specific password required',
    /needs an app password[^]*The server said: .*Application-specific/,
  ],
  ['server busy', 'NO [UNAVAILABLE] Try again later', /server is busy[^]*Try again later/],
]) {
  test(`${name}, and then a retry`, async ({ page, fakeImap }) => {
    fakeImap.deliver([mailAbout('canoe')]);
    fakeImap.faults = { loginReply };
    await expectError(page, fakeImap.account, advice);
    await expectAccessible(page);

    fakeImap.faults = {};
    await button(page, 'Import mail').click();
    await expectFound(page, 'canoe');
  });
}

test('host not found', async ({ page, fakeImap, network }) => {
  network.hosts['imap.example.com'] = 'hostNotFound';
  await expectError(page, { ...fakeImap.account, host: 'imap.example.com' }, 'was not found');
  await expect(field(page, 'IMAP host')).toBeFocused();
});

test('offline', async ({ page, context, fakeImap }) => {
  await fillMailboxForm(page, fakeImap.account);
  await context.setOffline(true);
  await expectRefusal(page, fakeImap.account, 'You seem to be offline');
});

test("a preset's host that is not found means offline", async ({ page, network }) => {
  network.hosts['imap.gmail.com'] = 'hostNotFound';
  await enterAddress(page, 'owner@gmail.com');
  await field(page, 'App password').fill('secret');
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('You seem to be offline');
});

test.describe(() => {
  test.use({ now: '2025-10-08T10:00:00+09:00' });

  test('timeout', async ({ page, fakeImap }) => {
    fakeImap.faults = { onCommand: () => 'stall' };
    await fillMailboxForm(page, fakeImap.account);
    await button(page, 'Import mail').click();
    await expect.poll(() => fakeImap.commands).toContain('LOGIN');
    await page.clock.runFor('02:00');
    await expect(page.getByRole('alert')).toContainText('took too long to answer');
  });
});

for (const [kind, advice] of [
  ['untrusted', 'certificate is not trusted'],
  ['wrongName', 'certificate is for another name'],
]) {
  test(`a certificate that is ${kind} never gets the password`, async ({ page }) => {
    const server = await startFakeImap({ certificate: (await testCertificates())[kind] });
    await expectError(page, server.account, advice).finally(server.stop);
    expect(server.commands).toEqual([]);
  });
}

test('a port without TLS is never used without it', async ({ page }) => {
  const server = await startFakeImap({ tls: false });
  await expectError(page, server.account, 'does not speak TLS').finally(server.stop);
  expect(server.commands).toEqual([]);
});

test('a port that is not IMAP', async ({ page, fakeImap }) => {
  const { port, stop } = await listenOnLoopback((socket) => socket.write('+OK POP3 ready\r\n'), {
    certificate: (await testCertificates()).trusted,
  });
  await expectError(page, { ...fakeImap.account, port }, 'No IMAP server answers').finally(stop);
});

test('a closed port', async ({ page, fakeImap }) => {
  const account = { ...fakeImap.account, port: await freePort() };
  await expectError(page, account, 'does not answer on this port');
});

test('keychain unavailable', async ({ page, fakeImap }) => {
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error('Locked');
    };
  });
  await expectError(page, fakeImap.account, 'keychain is unavailable');
  await page.goto('/');
  await expect(button(page, 'Try sample mail')).toBeVisible();
});

test('a folder that does not exist is named', async ({ page, dovecot }) => {
  await fillMailboxForm(page, dovecot.account);
  await field(page, 'Another folder').fill('領収書');
  await expectRefusal(
    page,
    dovecot.account,
    /no folder named “領収書”[^]*said: “Mailbox doesn't exist/,
  );
  await button(page, 'Remove 領収書').click();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test("Yahoo! JAPAN's refusal points to its IMAP switch", async ({ page, network, fakeImap }) => {
  network.hosts['imap.mail.yahoo.co.jp'] = (_to, listener) =>
    fakeImap.openSocket(fakeImap.account, listener);
  await enterAddress(page, 'kai@yahoo.co.jp');
  await field(page, 'App password').fill('secret');
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('while IMAP access is off');
});

test('a user name that is too short is named', async ({ page, fakeImap }) => {
  await fillMailboxForm(page, fakeImap.account);
  await field(page, 'User name (optional)').fill('owner');
  await expectRefusal(page, fakeImap.account, '“owner” may be too short');
});

test('a login that is already added names its other address', async ({ page, fakeImap }) => {
  await addMailbox(page, fakeImap.account);
  await fillMailboxForm(page, { ...fakeImap.account, userName: 'alias@example.com' });
  await field(page, 'User name (optional)').fill(fakeImap.account.userName);
  await button(page, 'Import mail').click();
  await expect(page.getByRole('alert')).toContainText('under the address “owner@example.com”');
});
