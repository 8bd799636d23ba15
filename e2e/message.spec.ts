import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox, button } from './support/mailbox-form';
import { ask, mail, notes, query, row, scrollList } from './support/search-screen';
import { runSql } from './support/stored-data';

const filler = (lines: number) => 'The committee went through the usual business.\n'.repeat(lines);

test('acceptance check 8: truncation', async ({ page, dovecot }) => {
  dovecot.deliver([mail({ subject: 'Minutes', text: filler(22_000) })]);
  await page.goto('/');
  await addMailbox(page, dovecot.account);
  await ask(page, 'committee');
  await expect(page.getByTestId('result-count')).toBeVisible();
  await row(page, 'Minutes').click();

  await expect(page.getByTestId('match-position')).toHaveText('1 of 500');
  await expect(page.getByText('Stopped counting')).toBeVisible();
  await scrollList(page, 20_000, 'message-body');
  await expect(page.getByText('This message is truncated')).toBeInViewport();
  await expectAccessible(page);
  const [{ bytes }] = await runSql(
    page,
    'SELECT length(CAST(body_text AS BLOB)) AS bytes FROM mail_body',
  );
  expect(bytes).toBeGreaterThan(200_000);
  expect(bytes).toBeLessThanOrEqual(262_144);
});

test('acceptance check 9: attachments', async ({ page, dovecot }) => {
  const name = `${'駐車場使用契約書'.repeat(4)}_final_${'v'.repeat(50)}.pdf`;
  const content = `%PDF-1.7 ${'secretfilecontent '.repeat(5000)}`;
  dovecot.deliver([
    mail({
      subject: 'Lease',
      text: 'Attached.',
      attachments: [{ name, type: 'application/pdf', content }],
    }),
  ]);
  await page.goto('/');
  await addMailbox(page, dovecot.account);
  await row(page, 'Lease').click();

  const attachments = page.getByTestId('attachments');
  await expect(attachments.getByRole('listitem')).toHaveText([name]);
  await expect(attachments.getByText(name)).toBeInViewport({ ratio: 1 });
  await expect(attachments.locator('a, button, [role=button]')).toHaveCount(0);
  const tables = await runSql(page, "SELECT name FROM sqlite_schema WHERE sql LIKE '%STRICT%'");
  const stored = JSON.stringify(
    await Promise.all(tables.map((table) => runSql(page, `SELECT * FROM ${table.name}`))),
  );
  expect(stored).toContain(name);
  expect(stored).not.toMatch(/secretfilecontent|JVBERi/);
});

for (const [shape, gap] of [
  ['many lines', filler(1700)],
  ['one line', filler(1700).replaceAll('\n', ' ')],
]) {
  test(`a long body of ${shape} opens at its match and steps through the rest`, async ({
    page,
    fakeImap,
  }) => {
    const text = `${gap}A heron flew by. ${gap}The heron nest is by the pond. ${gap}`;
    fakeImap.deliver([mail({ subject: 'Minutes', text })]);
    await page.goto('/');
    await addMailbox(page, fakeImap.account);
    await ask(page, 'heron nest');
    await row(page, 'Minutes').filter({ hasText: 'nest' }).click();

    const current = page.getByTestId('current-match');
    const expectMatch = async (position: string, word: string) => {
      await expect(page.getByTestId('match-position')).toHaveText(position);
      await expect(current).toHaveText(word);
      await expect(current).toBeInViewport();
    };
    await expectMatch('2 of 3', 'heron');
    expect((await page.getByTestId('message-body').textContent())!.length).toBeLessThan(30_000);
    await button(page, 'Next match').click();
    await expectMatch('3 of 3', 'nest');
    await button(page, 'Next match').click();
    await expectMatch('1 of 3', 'heron');
    await button(page, 'Previous match').click();
    await expectMatch('3 of 3', 'nest');
    await button(page, 'Go to the subject and attachments').click();
    await expect(page.getByRole('heading', { name: 'Minutes' })).toBeInViewport();
  });
}

test('the head names Cc, marks a file name, and says what became of the text', async ({
  page,
  fakeImap,
}) => {
  const scan = { name: 'Grade3_SupplyList.pdf', content: 'x'.repeat(300_000) };
  const { raw, internalDate } = mail({ subject: 'School', text: 'Attached.', attachments: [scan] });
  const packed = { name: 'winmail.dat', type: 'application/ms-tnef' };
  fakeImap.deliver([
    { raw: Buffer.concat([Buffer.from('Cc: Ines <ines@example.com>\r\n'), raw]), internalDate },
    mail({ subject: 'Agenda', text: '', attachments: [packed] }),
  ]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await row(page, 'Agenda').click();
  await expect(page.getByText('Outlook packed it into winmail.dat')).toBeVisible();
  await button(page, 'Back').click();

  await ask(page, 'supply');
  await row(page, scan.name).click();
  await expect(page.getByTestId('attachments').getByTestId('term-mark')).toHaveText(/^Supply/);
  await expect(page.getByText('Ines <ines@example.com>')).toBeVisible();
  await expect(page.getByText('This message is truncated')).toBeVisible();
  await expect(page.getByText('All of its text is here')).toBeVisible();
});

test('a fact opens a sheet, and only that sheet copies or opens it', async ({
  page,
  context,
  fakeImap,
}) => {
  const address = 'https://shop.example.com/orders/77';
  const text = `Your door code is 4417.\nCall us on (312) 555-0142, or see ${address}.`;
  fakeImap.deliver([mail({ subject: 'Collection', text })]);
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await row(page, 'Collection').click();
  const opened: string[] = [];
  await page.exposeFunction('open', (url: string) => void opened.push(url));
  const tap = async (fact: string) => {
    await page.getByRole('link', { name: fact }).click();
    await expect(page.getByTestId('fact-value')).toHaveText(fact);
  };

  await tap('4417');
  await expectAccessible(page);
  await button(page, 'Copy').click();
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe('4417');
  await tap('(312) 555-0142');
  await expect(button(page, 'Call')).toBeVisible();
  await button(page, 'Close').click();
  await tap(address);
  await expect(page.getByText('This opens shop.example.com')).toBeVisible();
  expect(opened).toEqual([]);
  await button(page, 'Open').click();
  await expect.poll(() => opened).toEqual([address]);
});

test('a message opens on the day that holds, and not on the one that it replaces', async ({
  page,
  fakeImap,
}) => {
  const text = `${filler(20)}Your October 15 visit has been moved to October 23.\n${filler(40)}`;
  fakeImap.deliver([mail({ subject: 'A change to your visit', text })]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await ask(page, 'when is my visit');
  await expect(page.getByTestId('result-count')).toBeVisible();
  await row(page, 'October 23').click();

  await expect(page.getByTestId('current-match')).toHaveText('October 23');
  await expect(page.getByTestId('current-match')).toBeInViewport();
});

test('Back keeps the question and the scroll position', async ({ page, fakeImap }) => {
  fakeImap.deliver(notes(40));
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await expect(page.getByTestId('holdings')).toContainText('40 messages');
  await ask(page, 'garden');
  await page.getByRole('checkbox', { name: 'Newest first' }).click();
  await expect(page.getByText('40 results')).toBeVisible();
  await expect(row(page, 'entry 39.')).toBeVisible();
  await scrollList(page, 2500);
  const opened = row(page, 'entry 20.');
  await opened.scrollIntoViewIfNeeded();
  const place = await opened.boundingBox();

  await opened.click();
  await expect(page.getByRole('heading', { name: 'Note 20' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(query(page)).toHaveValue('garden');
  await expect.poll(() => opened.boundingBox()).toEqual(place);
});

test('a message that was removed says so', async ({ page, fakeImap }) => {
  fakeImap.deliver(notes(1));
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await row(page, 'Note 1').click();
  await expect(page.getByRole('heading', { name: 'Note 1' })).toBeVisible();
  const address = page.url();
  await button(page, 'Back').click();
  fakeImap.expunge(1);
  fakeImap.changeUidValidity();
  await button(page, 'Import new mail').first().click();
  await expect(page.getByText('No mail here yet')).toBeVisible();

  await page.goto(address);
  await expect(page.getByText('This message was removed')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Back to search').click();
  await expect(query(page)).toBeVisible();
});
