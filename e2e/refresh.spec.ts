import type { ListeningFakeImap } from '@mailsearch/testkit/fake-imap';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox, button, field } from './support/mailbox-form';
import {
  ask,
  mail,
  notes,
  openWithSampleMail,
  row,
  rows,
  scrollList,
  WEDNESDAY,
} from './support/search-screen';
import { runSql } from './support/stored-data';
import { pullDown } from './support/touch';

test.use({ now: WEDNESDAY });

const holdings = (page: Page) => page.getByTestId('holdings');
const banner = (page: Page) => page.getByTestId('problem-banner');
const progress = (page: Page) => page.getByTestId('import-progress');

async function openWithNotes(page: Page, server: ListeningFakeImap, count = 5) {
  server.deliver(notes(count));
  await page.goto('/');
  await addMailbox(page, server.account);
  await expect(page.getByText(`${count} messages imported`)).toBeVisible();
}

/** Leaves an import of 600 messages waiting on the server, with its first mail saved. */
async function openMidImport(page: Page, server: ListeningFakeImap) {
  server.deliver(notes(600));
  server.faults = { stallAfterBytes: 150_000 };
  await page.goto('/');
  await addMailbox(page, server.account);
  await expect(progress(page)).toContainText(/[1-9]\d* of 600/);
  server.faults = {};
}

/** What the page is told when the owner comes back to it. */
const comeBack = (page: Page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

test('acceptance check 11: offline search', async ({ page, fakeImap, network }) => {
  await openWithNotes(page, fakeImap);
  network.hosts[fakeImap.account.host] = 'offline';
  await page.context().setOffline(true);

  await ask(page, 'garden');
  await expect(page.getByText('5 results')).toBeVisible();
  await pullDown(page);
  await expect(page.getByText('Offline, showing imported mail')).toBeVisible();
  await expect(banner(page)).toContainText('Offline');
  await button(page, '4 earlier').click();
  await expect(rows(page)).toHaveCount(5);
  await expectAccessible(page);

  delete network.hosts[fakeImap.account.host];
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await pullDown(page);
  await expect(page.getByText('Up to date')).toBeVisible();
});

test('a pull imports new mail in every state of the screen, and marks it', async ({
  page,
  fakeImap,
}) => {
  await openWithNotes(page, fakeImap);
  await expect(row(page, 'New')).toHaveCount(0);
  const states = [
    { question: '', shown: 'Newest mail', text: 'Tulips.' },
    { question: 'garden', shown: '5 results', text: 'The garden gate.' },
    { question: 'zucchini', shown: 'No mail found', text: 'Zucchini on 10/10.' },
    { question: "this week's plans", shown: 'Plans in your mail', text: 'Harvest on 10/11.' },
  ];
  for (const { question, shown, text } of states) {
    await ask(page, question);
    await expect(page.getByText(shown)).toBeVisible();
    fakeImap.deliver([mail({ subject: 'Plot', text })]);
    await pullDown(page);
    await expect(row(page, text).getByText('New', { exact: true })).toBeVisible();
    await expect(page.getByText('New', { exact: true })).toHaveCount(1);
  }
});

test('a short drag is no pull, and the button refreshes without one', async ({
  page,
  fakeImap,
}) => {
  await openWithNotes(page, fakeImap);
  const logins = () => fakeImap.commands.filter((command) => command === 'LOGIN').length;
  const before = logins();
  await pullDown(page, { distance: 60 });
  await ask(page, 'garden');
  await expect(page.getByText('5 results')).toBeVisible();
  expect(logins()).toBe(before);

  await button(page, 'Import new mail').click();
  await expect(page.getByText('Up to date')).toBeVisible();
  expect(logins()).toBe(before + 1);
});

test('new mail does not move the rows that are being read', async ({ page, fakeImap }) => {
  await openWithNotes(page, fakeImap, 40);
  fakeImap.deliver(['Peas', 'Beans'].map((subject) => mail({ subject })));
  fakeImap.faults = { latencyMs: 500 };
  await button(page, 'Import new mail').click();
  await scrollList(page, 2500);
  const reading = row(page, 'entry 22.');
  await reading.scrollIntoViewIfNeeded();
  const place = await reading.boundingBox();

  await expect(page.getByText('2 new messages')).toBeVisible();
  await expect.poll(() => reading.boundingBox()).toEqual(place);
});

test('with only sample mail a pull says so, and real mail brings the offer to remove it', async ({
  page,
  fakeImap,
}) => {
  await openWithSampleMail(page);
  await pullDown(page);
  await expect(page.getByText('Sample mail is never refreshed')).toBeVisible();

  fakeImap.deliver(notes(3));
  await addMailbox(page, fakeImap.account);
  await button(page, 'Remove sample mail').click();
  await expect(holdings(page)).toContainText('3 messages');
  await expect(row(page, 'Sample')).toHaveCount(0);
});

test('an import can be searched and stopped, and then only a pull carries it on', async ({
  page,
  fakeImap,
}) => {
  await openMidImport(page, fakeImap);
  await ask(page, 'entry 600');
  await expect(row(page, 'Note 600').getByTestId('term-mark').first()).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Stop').click();
  await expect(page.getByText('Import stopped')).toBeVisible();
  const commands = fakeImap.commands.length;
  await page.reload();
  await expect(holdings(page)).toBeVisible();
  await expect(page.getByTestId('waiting')).toContainText(/\d+ more messages are not imported/);
  await ask(page, 'zucchini');
  await expect(page.getByText('No mail found')).toBeVisible();
  await expect(page.getByTestId('waiting')).toBeVisible();
  await ask(page, '');
  expect(fakeImap.commands).toHaveLength(commands);

  await pullDown(page);
  await expect(holdings(page)).toContainText('600 messages');
});

test('an import that lost its connection carries on when the app comes back', async ({
  page,
  fakeImap,
}) => {
  await openMidImport(page, fakeImap);
  await comeBack(page);
  await expect(holdings(page)).toContainText('600 messages');
});

test('an interrupted import carries on when the app is opened again', async ({
  page,
  fakeImap,
}) => {
  await openMidImport(page, fakeImap);
  await page.reload();
  await expect(holdings(page)).toContainText('600 messages');
});

test('a refused login links to Edit Mailbox, and a busy server does not', async ({
  page,
  fakeImap,
}) => {
  await openWithNotes(page, fakeImap);
  fakeImap.faults = { loginReply: 'NO [UNAVAILABLE] Try later' };
  await pullDown(page);
  await expect(banner(page)).toContainText(/The mail server is busy.*said: “.*Try later”/s);
  await expect(button(page, 'Edit Mailbox')).toBeHidden();

  fakeImap.faults = { loginReply: 'NO [AUTHENTICATIONFAILED] Invalid credentials' };
  await pullDown(page);
  await expect(banner(page)).toContainText('The server refused the login');
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Edit Mailbox').click();
  await expect(field(page, 'App password')).toBeVisible();
});

test('a missing folder is named, and a skipped message is counted and tried again', async ({
  page,
  fakeImap,
}) => {
  await openWithNotes(page, fakeImap);
  fakeImap.faults = {
    onCommand: (command) =>
      command.startsWith('EXAMINE') ? { reply: 'NO [NONEXISTENT] Gone' } : undefined,
  };
  await page.clock.setSystemTime(new Date(WEDNESDAY).getTime() + 2.5 * 86_400_000);
  await pullDown(page);
  await expect(banner(page)).toContainText(/INBOX: The server has no such folder.*said: “.*Gone”/s);
  await page.reload();
  await expect(holdings(page)).toContainText('updated 2 days ago');

  fakeImap.faults = { vanishedUids: fakeImap.deliver([mail({ subject: 'Peas' })]) };
  await pullDown(page);
  await expect(page.getByText('1 message was skipped')).toBeVisible();
  fakeImap.faults = {};
  await pullDown(page);
  await expect(row(page, 'Peas')).toBeVisible();
});

test('a password that left the keychain is asked for again', async ({ page, fakeImap }) => {
  await openWithNotes(page, fakeImap);
  await page.evaluate(() => sessionStorage.clear());
  await pullDown(page);
  await expect(banner(page)).toContainText('The password is no longer in the keychain');
  await expect(button(page, 'Edit Mailbox')).toBeVisible();
});

test('one failing mailbox is named and holds up no other', async ({ page, fakeImap, dovecot }) => {
  fakeImap.login.userName = fakeImap.account.userName = 'second@example.com';
  await openWithNotes(page, fakeImap);
  fakeImap.login.password = 'changed';
  dovecot.deliver([mail({ subject: 'Peas' }), mail({ subject: 'Beans' })]);
  await addMailbox(page, dovecot.account);
  await expect(page.getByText('2 messages imported')).toBeVisible();

  dovecot.deliver([mail({ subject: 'Leeks' })]);
  await pullDown(page);
  await expect(row(page, 'Leeks')).toBeVisible();
  await expect(banner(page)).toHaveText([/second@example.com.*refused the login/]);
});

test('full storage stops the import, says what was saved and leaves search working', async ({
  page,
  fakeImap,
}) => {
  await openWithNotes(page, fakeImap);
  const [{ page_count: pages }] = await runSql(page, 'PRAGMA page_count');
  await runSql(page, `PRAGMA max_page_count = ${Number(pages) + 20}`);
  fakeImap.deliver(notes(2000));
  await pullDown(page);

  await expect(banner(page)).toContainText(/Storage is full.*\d+ messages were saved/);
  const saved = Number(/(\d+) messages/.exec((await banner(page).textContent())!)![1]);
  await expect(holdings(page)).toContainText(`${saved + 5} messages`);
  await ask(page, 'garden');
  await expect(rows(page).getByTestId('term-mark').first()).toBeVisible();
});
