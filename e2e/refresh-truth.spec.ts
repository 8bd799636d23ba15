// What the screen says of two mailboxes on Dovecot, each behind a host name of its own.
import { SocketError } from '@mailsearch/core/ports';
import { startDovecot, type Dovecot } from '@mailsearch/testkit/dovecot';
import { startFakeImap } from '@mailsearch/testkit/fake-imap';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { test as base, expect } from './support/fixtures';
import { addMailbox, button, field } from './support/mailbox-form';
import type { Network } from './support/network';
import { ask, mail, notes, row, WEDNESDAY } from './support/search-screen';
import { runSql } from './support/stored-data';
import { pullDown } from './support/touch';

const [HOME, WORK] = ['ann@home.example', 'ann@work.example'];
const PASSWORD = 'k7Qx-v2Lm';
const hostOf = (address: string) => `imap.${address.split('@')[1]}`;

const test = base.extend<{ dovecot: Dovecot }>({
  dovecot: async ({ network, folderPrefix: prefix }, use) => {
    const dovecot = await startDovecot({ users: { [HOME]: PASSWORD, [WORK]: PASSWORD }, prefix });
    for (const userName of [HOME, WORK]) {
      dovecot.deliver([mail({ subject: `Welcome, ${userName}` })], { userName });
      connect(network, dovecot, userName);
    }
    await use(dovecot);
    await dovecot.stop();
  },
});
test.use({ now: WEDNESDAY });

/** After `limit` bytes, each connection falls silent or is dropped. */
function connect(
  network: Network,
  dovecot: Dovecot,
  address: string,
  limit = Infinity,
  drops = false,
) {
  const line = { connections: 0 };
  network.hosts[hostOf(address)] = (_address, listener) => {
    let received = 0;
    line.connections++;
    const socket = dovecot.openSocket(dovecot.account, {
      onEnd: listener.onEnd,
      onData(bytes) {
        if ((received += bytes.length) <= limit) return listener.onData(bytes);
        if (!drops) return;
        socket.close();
        listener.onEnd(new SocketError('dropped'));
      },
    });
    return socket;
  };
  return line;
}

const holdings = (page: Page) => page.getByTestId('holdings');
const banner = (page: Page) => page.getByTestId('problem-banner');
const progress = (page: Page) => page.getByTestId('import-progress');
const marks = (page: Page) => page.getByText('New', { exact: true });
const said = (page: Page, text: string | RegExp) =>
  expect(page.getByText(text).last()).toBeVisible();

async function add(page: Page, userName: string, total: number) {
  const account = { userName, password: PASSWORD, host: hostOf(userName), port: 993, tls: true };
  await addMailbox(page, account);
  await expect(holdings(page)).toContainText(new RegExp(`^${total} messages? · updated`));
}

async function openWithBoth(page: Page) {
  await page.goto('/');
  await add(page, HOME, 1);
  await add(page, WORK, 2);
}

test('an outage has one banner, which names a single mailbox and goes by itself', async ({
  page,
  dovecot,
  network,
}) => {
  await openWithBoth(page);
  network.hosts[hostOf(WORK)] = 'offline';
  await page.clock.setSystemTime(new Date(WEDNESDAY).getTime() + 36.5 * 86_400_000);
  await pullDown(page);
  await expect(banner(page)).toHaveText([new RegExp(`Could not reach ${WORK}`)]);
  await expect(page.getByText('Offline')).toHaveCount(0);
  await page.reload();
  await expect(holdings(page)).toContainText('updated 36 days ago');

  network.hosts[hostOf(HOME)] = 'offline';
  await pullDown(page);
  await said(page, 'Offline, showing imported mail');
  await expect(banner(page)).toHaveText([/^Offline/]);

  for (const address of [HOME, WORK]) connect(network, dovecot, address);
  await expect(banner(page)).toBeHidden();
  await expect(holdings(page)).toContainText('updated just now');
});

for (const prefix of ['', 'INBOX.'])
  test.describe(`with the prefix "${prefix}"`, () => {
    test.use({ folderPrefix: prefix });
    const folder = `${prefix}Archive`;

    test('only mail that arrived is new, and its mark lasts until it is opened', async ({
      page,
      dovecot,
    }) => {
      dovecot.deliver(notes(11));
      dovecot.deliver([], { folder });
      await page.goto('/');
      await add(page, HOME, 12);
      await runSql(
        page,
        `INSERT INTO folder (mailbox_id, name) SELECT id, '${folder}' FROM mailbox`,
      );
      const date = new Date(WEDNESDAY);
      dovecot.deliver(['Peas', 'Beans'].map((subject) => mail({ subject, date })));
      await pullDown(page);
      await said(page, '2 new messages');

      dovecot.deliver(notes(11), { folder });
      await pullDown(page);
      await said(page, 'Up to date');
      await add(page, WORK, 15);
      await page.reload();
      await expect(marks(page)).toHaveCount(2);
      await row(page, 'Peas').click();
      await button(page, 'Back').click();
      await expect(marks(page)).toHaveCount(1);

      dovecot.setUidValidity(7);
      await pullDown(page);
      await said(page, 'INBOX was re-imported');
      await expect(page.getByText(/\d new message/)).toHaveCount(0);
      await expect(holdings(page)).toContainText('15 messages');
    });
  });

test('mail that a search left out is said to be missing, and comes with the next pull', async ({
  page,
  dovecot,
  network,
}) => {
  await page.goto('/');
  await add(page, HOME, 1);
  dovecot.deliver(notes(100));
  network.hosts[hostOf(HOME)] = (_address, listener) =>
    dovecot.openSocket(dovecot.account, {
      onEnd: listener.onEnd,
      onData(bytes) {
        const text = Buffer.from(bytes).toString('latin1');
        listener.onData(Buffer.from(text.replace(/^\* SEARCH[ \d]*/gm, '* SEARCH'), 'latin1'));
      },
    });
  await pullDown(page);
  await said(page, 'Some mail could not be imported');

  connect(network, dovecot, HOME);
  await pullDown(page);
  await expect(holdings(page)).toContainText('101 messages');
  await expect(banner(page)).toBeHidden();
});

test('refused passwords wait for the owner, who puts them right one at a time', async ({
  page,
  dovecot,
  network,
}) => {
  await openWithBoth(page);
  await page.evaluate(() =>
    Object.keys(sessionStorage).forEach((key) => (sessionStorage[key] = 'old')),
  );
  await pullDown(page);
  await expect(banner(page)).toHaveText([/refused the login/, /refused the login/]);

  for (const address of [HOME, WORK]) network.hosts[hostOf(address)] = 'offline';
  await pullDown(page);
  await said(page, 'Offline, showing imported mail');
  const [home, work] = [HOME, WORK].map((address) => connect(network, dovecot, address));
  await page.reload();
  await expect(banner(page)).toHaveText([/refused the login/, /refused the login/]);
  expect(home.connections).toBe(0);

  await button(page, 'Edit Mailbox').first().click();
  await field(page, 'App password').fill(PASSWORD);
  await page.getByRole('button', { name: /Import mail|^Save/ }).click();
  await said(page, `${HOME} is up to date`);
  await expect(banner(page)).toHaveText([new RegExp(WORK)]);
  expect(work.connections).toBe(0);
});

test('a hang is named, and mail behind a dropping line waits', async ({
  page,
  dovecot,
  network,
}) => {
  await openWithBoth(page);
  dovecot.deliver(notes(3));
  connect(network, dovecot, WORK, 0);
  await pullDown(page);
  await expect(progress(page)).toContainText(`Waiting for ${WORK}`);
  await expect(progress(page)).not.toContainText('3 of 3');
  await button(page, 'Stop').click();
  await said(page, 'Import stopped');

  dovecot.deliver(notes(183).slice(3), { userName: WORK });
  const line = connect(network, dovecot, WORK, 4000, true);
  for (let pull = 1; pull <= 6; pull++) {
    await button(page, 'Import new mail').click();
    await expect.poll(() => line.connections).toBeGreaterThanOrEqual(pull);
    await expect(page.getByTestId('waiting')).toContainText(/1\d\d more messages/);
  }
  await expect(page.getByText('skipped')).toHaveCount(0);
});

test('at launch an unfinished mailbox resumes, and a stopped one says what waits', async ({
  page,
  dovecot,
  network,
}) => {
  await page.goto('/');
  await add(page, HOME, 1);
  const diary = notes(1200);
  dovecot.deliver(diary.slice(600));
  connect(network, dovecot, HOME, 100_000);
  await pullDown(page);
  await expect(progress(page)).toContainText(/[1-9]\d* of 600/);
  await button(page, 'Stop').click();
  await said(page, 'Import stopped');
  const waiting = (await page.getByTestId('waiting').textContent())!;

  dovecot.deliver(diary.slice(0, 600), { userName: WORK });
  connect(network, dovecot, WORK, 100_000);
  await addMailbox(page, {
    userName: WORK,
    password: PASSWORD,
    host: hostOf(WORK),
    port: 993,
    tls: true,
  });
  await expect(progress(page)).toContainText(/[1-9]\d* of 601/);
  const [home] = [HOME, WORK].map((address) => connect(network, dovecot, address));
  await page.reload();
  await said(page, /messages imported/);
  await ask(page, 'zucchini');
  await said(page, 'No mail found');
  await expect(page.getByTestId('waiting')).toHaveText(waiting);
  expect(home.connections).toBe(0);
});

base(
  "Yahoo's cap is noticed, and one tap gets the rest from the host that the sheet names",
  async ({ page, fakeImap, network }) => {
    const exporter = await startFakeImap();
    const hosts = { 'imap.mail.yahoo.com': fakeImap, 'export.imap.mail.yahoo.com': exporter };
    for (const [host, server] of Object.entries(hosts)) {
      network.hosts[host] = (_address, listener) => server.openSocket(server.account, listener);
    }
    // The count is what tells of the cap, so the stand-in need not hand over 10,000 messages.
    fakeImap.deliver(notes(8).slice(3));
    exporter.deliver(notes(8));
    fakeImap.faults.shownCount = 10_000;
    await page.goto('/');
    await addMailbox(page, { ...fakeImap.account, host: 'imap.mail.yahoo.com', port: 993 });

    const offer = page.getByTestId('older-mail');
    await expect(offer).toContainText('only the newest 10,000 messages in INBOX');
    await button(page, 'Get older mail').click();
    await said(page, 'export.imap.mail.yahoo.com');
    await expectAccessible(page);
    expect(exporter.commands).toEqual([]);
    await page.getByTestId('confirm').click();
    await expect(holdings(page)).toContainText('8 messages');
    await expect(offer).toBeHidden();
    await exporter.stop();
  },
);
