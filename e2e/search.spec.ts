import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox, button } from './support/mailbox-form';
import {
  ask,
  expectInOrder,
  mail,
  openWithSampleMail,
  query,
  row,
  rows,
  scrollList,
  starredRows,
  textsInOrder,
  WEDNESDAY,
} from './support/search-screen';

test.use({ now: WEDNESDAY });

test('acceptance check 2: sample load', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 2800 });
  await page.goto('/');
  await expect(button(page, 'Try sample mail')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Try sample mail').click();

  await expect(page.getByTestId('holdings')).toHaveText('12 messages');
  await expect(row(page, 'Sample')).toHaveCount(12);
  await expectAccessible(page);
  await ask(page, 'parking');
  await expect(row(page, 'Your parking contract')).toBeVisible();
  await button(page, 'Settings').click();
  await expect(page.getByText('Sample mailbox')).toBeVisible();
});

test('acceptance check 4: relative date', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, "tomorrow's plans");

  await expect(page.getByTestId('range-chip')).toHaveText('Thu, Oct 9');
  await expect(row(page, 'appointment has moved').getByTestId('date-mark')).toContainText('10/9');
});

test.describe('with a model', () => {
  test.use({ answers: 'demo' });

  test('acceptance check 5: schedule listing', async ({ page, fakeImap }) => {
    const monday = 'Piano lesson on 10/6 at 17:00,  room B';
    const friday = 'The plumber comes on October 10.';
    fakeImap.deliver([
      mail({ from: 'Plumbers <a@example.com>', subject: 'Repair', text: `Hello\n${friday}` }),
      mail({ from: 'School <b@example.com>', subject: 'Lesson', text: `${monday}\nNext: 10/20` }),
    ]);
    await page.goto('/');
    await addMailbox(page, fakeImap.account);
    await ask(page, "this week's plans");

    await expect
      .poll(() => textsInOrder(page, /^schedule-(day|quote)$/))
      .toEqual(['Mon, Oct 6', monday, 'Fri, Oct 10', friday]);
    await expect(starredRows(page)).toHaveCount(2);
    await expect(page.getByTestId(/^answer-/)).toHaveCount(0);
    await expectAccessible(page);

    await page.getByTestId('schedule-line').filter({ hasText: friday }).click();
    await expect(page.getByTestId('current-match')).toHaveText('October 10');
  });
});

test('a schedule of thousands of lines scrolls to its end', async ({ page, fakeImap }) => {
  const lines = (list: number) =>
    Array.from({ length: 100 }, (_, slot) => `10/9 rehearsal of group g${list}x${slot}`).join('\n');
  fakeImap.deliver(
    Array.from({ length: 20 }, (_, list) => mail({ subject: 'Rota', text: lines(list) })),
  );
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await expect(page.getByTestId('holdings')).toContainText('20 messages');
  await ask(page, "this week's plans");

  await expect(page.getByTestId('schedule-line').first()).toBeVisible();
  expect(await page.getByTestId('schedule-line').count()).toBeLessThan(60);
  await expect(async () => {
    await scrollList(page, 1_000_000);
    await expect(row(page, 'Rota').last()).toBeInViewport({ timeout: 1000 });
  }).toPass();
});

test('results follow typing, and clearing returns to the newest mail', async ({ page }) => {
  await openWithSampleMail(page);
  await query(page).pressSequentially('electri');
  await expect(rows(page)).toHaveCount(1);
  await expect(rows(page).getByTestId('term-mark').first()).toHaveText(/electricity/i);
  await expect(query(page)).toBeFocused();

  await query(page).fill('dentsit');
  await expect(page.getByText('showing "dentist"')).toBeVisible();
  await expect(row(page, 'electricity')).toHaveCount(0);

  await button(page, 'Clear the question').click();
  await expect(button(page, 'Clear the question')).toBeHidden();
  await expect(query(page)).toHaveValue('');
  await button(page, 'Tomorrow’s plans').click();
  await expect(query(page)).toHaveValue('Tomorrow’s plans');
  await expect(page.getByTestId('schedule-line')).toContainText(['10/9']);
});

test('what holds now leads with its fact in bold, and the mail that it changed leads to it', async ({
  page,
}) => {
  await openWithSampleMail(page);
  await button(page, 'When is the dentist?').click();
  await expectInOrder(page, /^(result-row|fold)$/, ['has moved', '1 earlier', 'whitening']);
  await expect(row(page, 'has moved').getByTestId('fact')).toHaveText(['10/9', '10:30 AM']);

  await button(page, '1 earlier').click();
  await expectAccessible(page);
  await row(page, 'Changed later').click();
  const story = page.getByTestId('story-row');
  await expect(story).toContainText('has moved');
  await expect(story.getByTestId('fact')).toHaveText(['10/9', '10:30 AM']);
  await expectAccessible(page);
  await page.getByTestId('changed-banner').getByRole('button').dblclick();
  await expect(page.getByRole('heading', { name: 'has moved' })).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('heading', { name: 'Your check-up is booked' })).toBeVisible();
});

test("one sender's promotions fold under one row, below the mail that matters", async ({
  page,
  fakeImap,
}) => {
  const advert = (percent: number) => {
    const { raw, internalDate } = mail({
      from: 'Tyre Barn <offers@tyrebarn.example.com>',
      subject: `${percent}% off tyres, this weekend only`,
      text: `Sale! Save ${percent}% on all tyres. Shop now, while stocks last.\n\nUnsubscribe`,
    });
    const header = 'List-Unsubscribe: <https://tyrebarn.example.com/stop>\r\n';
    return { raw: Buffer.concat([Buffer.from(header), raw]), internalDate };
  };
  const fitting = { subject: 'Your fitting', text: 'We fit your tyres on October 20 at 9:00 AM.' };
  fakeImap.deliver([mail(fitting), ...[10, 20, 30].map(advert)]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await expect(page.getByTestId('holdings')).toContainText('4 messages');
  await ask(page, 'tyres');

  await expectInOrder(page, /^(result-row|fold)$/, ['Your fitting', '% off', '2 more promotions']);
  await button(page, '2 more promotions').click();
  await expect(rows(page)).toHaveCount(4);
  await button(page, '2 more promotions').click();
  await expect(rows(page)).toHaveCount(2);
});

test('loading the sample runs the question that was already typed', async ({ page }) => {
  await page.goto('/');
  await ask(page, 'parking');
  await button(page, 'Try sample mail').click();
  await expect(row(page, 'Your parking contract').getByTestId('term-mark').first()).toBeVisible();
});

test('a row follows what is asked for, though the words stay the same', async ({
  page,
  fakeImap,
}) => {
  const text = 'The total is $84.00.\n\nPlease pay by October 22.';
  fakeImap.deliver([mail({ subject: 'Water bill', text })]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await ask(page, 'how much is the water bill');
  await expect(rows(page)).toContainText(/\$84\.00.*October 22/);
  await ask(page, 'when is the water bill');
  await expect(rows(page)).toContainText(/October 22.*\$84\.00/);
});

test('no match shows the resolved range, and too long a question is refused', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, 'plans for 2020-01-05');
  await expect(page.getByRole('heading', { name: 'No mail found' })).toBeVisible();
  await expect(page.getByTestId('range-chip')).toHaveText('Sun, Jan 5, 2020');
  await expectAccessible(page);

  await ask(page, 'parking '.repeat(70));
  await expect(page.getByText('Keep it to 500 characters')).toBeVisible();
  await expect(rows(page)).toHaveCount(0);
});

test('"tomorrow" moves on at midnight', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, "tomorrow's plans");
  await expect(page.getByTestId('range-chip')).toHaveText('Thu, Oct 9');
  await page.clock.fastForward('15:00:00');
  await expect(page.getByTestId('range-chip')).toHaveText('Fri, Oct 10');
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('results arrive without breaking off a composition', async ({ page }) => {
    await page.goto('/');
    await button(page, 'サンプルメールで試す').click();
    await expect(page.getByTestId('holdings')).toHaveText('12通');
    await query(page).focus();
    const keyboard = await page.context().newCDPSession(page);
    const compose = (text: string) =>
      keyboard.send('Input.imeSetComposition', {
        text,
        selectionStart: text.length,
        selectionEnd: text.length,
      });

    await compose('ちゅうしゃじょう');
    await expect(page.getByTestId('holdings')).toBeHidden();
    await compose('駐車場');
    await expect(row(page, '月極駐車場').getByTestId('term-mark').first()).toContainText('駐車場');
    await keyboard.send('Input.insertText', { text: '駐車場' });
    await expect(query(page)).toHaveValue('駐車場');

    await ask(page, '明日の予定');
    await expect(page.getByTestId('range-chip')).toHaveText('10月9日(木)');
  });
});
