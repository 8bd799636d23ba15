import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox, button } from './support/mailbox-form';
import {
  ask,
  expectInOrder,
  mail,
  notes,
  openWithSampleMail,
  query,
  row,
  rows,
  scrollList,
  textsInOrder,
  WEDNESDAY,
} from './support/search-screen';

test.use({ now: WEDNESDAY, viewport: { width: 320, height: 1400 } });

const on = (day: string) => new Date(`${day}T09:00:00+09:00`);

function household(owner: string) {
  return [
    mail({
      from: 'Ines Duarte <ines@example.com>',
      subject: 'Garden plan',
      text: 'The garden plan for the garden is attached.',
      attachments: [{ name: 'plan.pdf' }],
      date: on('2024-05-01'),
    }),
    mail({
      from: owner,
      to: 'Greg Olsen <greg@example.com>',
      subject: 'Spare key',
      text: 'It is under the pot in the garden.',
      date: on('2025-08-20'),
    }),
    mail({
      from: 'Tomo Arai <tomo@example.com>',
      subject: 'Barbecue',
      text: 'Bring a chair, as we have far too few of them for everybody in the garden.',
      date: on('2025-10-06'),
    }),
  ];
}

const expectRows = (page: Page, texts: string[]) => expectInOrder(page, 'result-row', texts);

const WORDS = {
  newestFirst: { en: 'Newest first', ja: '新しい順' },
  hasFiles: { en: 'With files', ja: '添付あり' },
  sent: { en: 'Sent', ja: '送信済み' },
  toGreg: { en: 'To Greg Olsen', ja: '宛先: Greg Olsen' },
  week: { en: 'Past week', ja: '1週間以内' },
  thisYear: { en: 'This year', ja: '今年' },
  any: { en: 'Any time', ja: '指定なし' },
  noMatch: { en: 'No mail found', ja: 'メールが見つかりません' },
  clear: { en: 'Clear the filters', ja: '絞り込みを解除' },
  three: { en: '3 results', ja: '3件' },
  field: { en: 'Name or address', ja: '名前またはアドレス' },
};

for (const language of ['en', 'ja'] as const) {
  test(`the chips narrow and order the list at 320 wide, in ${language}`, async ({
    page,
    fakeImap,
  }) => {
    const t = (name: keyof typeof WORDS) => WORDS[name][language];
    fakeImap.deliver(household(fakeImap.account.userName));
    await page.goto('/');
    await addMailbox(page, fakeImap.account);
    await expect(rows(page)).toHaveCount(3);
    await page.addInitScript(
      (value) => Object.defineProperty(navigator, 'languages', { value: [value] }),
      language,
    );
    await page.reload();
    const toggle = (name: 'newestFirst' | 'hasFiles' | 'sent') =>
      page.getByRole('checkbox', { name: t(name) }).click();
    const pick = async (chip: string, name: string) => {
      await page.getByTestId(`filter-${chip}`).click();
      await page.getByRole('radio', { name }).click();
    };

    await toggle('sent');
    await expectRows(page, [t('toGreg')]);
    await toggle('sent');
    await toggle('hasFiles');
    await expectRows(page, ['Garden plan']);
    await pick('arrival', t('week'));
    await expect(page.getByRole('heading', { name: t('noMatch') })).toBeVisible();
    await button(page, t('clear')).click();

    await ask(page, 'garden');
    await expect(page.getByTestId('result-count')).toHaveText(t('three'));
    expect((await textsInOrder(page, 'result-row'))[0]).toContain('Garden plan');
    await toggle('newestFirst');
    await expectRows(page, ['Barbecue', 'Spare key', 'Garden plan']);
    await pick('arrival', t('thisYear'));
    await expectRows(page, ['Barbecue', 'Spare key']);
    await pick('from', 'Tomo Arai');
    await expectRows(page, ['Barbecue']);
    await pick('arrival', t('any'));

    await page.getByTestId('filter-from').click();
    await page.getByLabel(t('field')).fill('INES');
    await expect(page.getByRole('radio', { name: 'Tomo Arai' })).toBeHidden();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'Ines Duarte' }).click();
    await expectRows(page, ['Garden plan']);
    await expectAccessible(page);
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });
}

test('each reading of the question is a chip that takes it back', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, 'cake has:attachment -surprise');
  await expect(page.getByTestId('operator-chip')).toHaveText(['with files', 'not "surprise"']);
  await expectRows(page, ['recipe']);
  await button(page, 'not "surprise", remove').click();
  await expect(page.getByTestId('operator-chip')).toHaveCount(1);
  await button(page, 'with files, remove').click();
  await expect(query(page)).toHaveValue('cake');
  await expect(row(page, 'Birthday dinner')).toBeVisible();

  await ask(page, 'from:maya to:alex subject:dinner after:2025-09-01 before:2025-10-08');
  await expect(page.getByTestId('operator-chip')).toHaveCount(5);
  await expectRows(page, ['Birthday dinner']);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);

  await ask(page, 'bookshlef');
  await page.getByText('showing "bookshelf"').click();
  await expect(page.getByText('No mail found')).toBeVisible();
  await page.getByText('as typed').click();
  await expect(row(page, 'bookshelf')).toBeVisible();

  await ask(page, 'cake before:soon');
  await expect(page.getByText('"before:soon" names no date')).toBeVisible();
});

test('when nothing has both the words and the range, one tap drops the range', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, 'Denver tomorrow');
  await expect(page.getByTestId('out-of-range')).toContainText('Nothing about that for Thu, Oct 9');
  await expectInOrder(page, /^(result-row|range-only)$/, [
    'Denver',
    'Other mail for Thu, Oct 9',
    'dentist',
  ]);
  await button(page, 'Search any date').click();
  await expectRows(page, ['Denver']);
  await expect(page.getByTestId('out-of-range')).toBeHidden();
});

test('words that no mail has are blamed, not the range, and From still lists senders', async ({
  page,
}) => {
  await openWithSampleMail(page);
  await ask(page, 'zzqx tomorrow');
  await expect(page.getByText('Nothing for Thu, Oct 9 or any other day')).toBeVisible();
  await page.getByTestId('filter-from').click();
  await expect(page.getByRole('radio').nth(3)).toBeVisible();
});

test('the count is the true one, and "Show more" lists past the top 50', async ({
  page,
  fakeImap,
}) => {
  fakeImap.deliver(notes(60));
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await expect(page.getByTestId('holdings')).toContainText('60 messages');
  await ask(page, 'garden');
  await page.getByRole('checkbox', { name: 'Newest first' }).click();
  await expect(page.getByTestId('result-count')).toHaveText('60 results');
  const scrollTo = (text: string) =>
    expect(async () => {
      await scrollList(page, 1_000_000);
      await expect(page.getByText(text)).toBeInViewport({ timeout: 1000 });
    }).toPass();

  await scrollTo('Showing 50 of 60');
  await button(page, 'Show more').click();
  await expect(row(page, 'entry 10.')).toBeInViewport();
  await scrollTo('entry 1.');
  await expect(button(page, 'Show more')).toBeHidden();
});
