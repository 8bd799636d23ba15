import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox, button } from './support/mailbox-form';
import {
  ask,
  mail,
  openWithSampleMail,
  query,
  row,
  starredRows,
  WEDNESDAY,
} from './support/search-screen';
import { pullDown } from './support/touch';

const QUESTION = 'When do I sign the parking contract?';

test.use({ now: WEDNESDAY });

test('acceptance check 7: no AI', async ({ page }) => {
  await openWithSampleMail(page);
  await ask(page, QUESTION);

  await expect(row(page, 'Your parking contract')).toBeVisible();
  await expect(page.getByText('AI answers unavailable: not supported')).toBeVisible();
  await expect(starredRows(page)).toHaveCount(0);
  await expectAccessible(page);
});

test.describe('with a model', () => {
  test.use({ answers: 'demo' });

  test('acceptance check 6: AI answer with source', async ({ page }) => {
    await openWithSampleMail(page);
    await ask(page, QUESTION);

    const card = page.getByTestId('answer-card');
    await expect(card).toContainText('October 17 at 2:00 PM');
    await expect(card).toContainText('Scripted demo, not AI');
    await expect(card).toContainText('Check important facts in the starred mail');
    await expect(starredRows(page)).toHaveText([/Your parking contract/]);
    await expectAccessible(page);

    await starredRows(page).click();
    const message = page.getByTestId('message-body');
    await expect(message).toContainText('The monthly fee is $185');
    await expect(message.getByRole('listitem')).toHaveText([
      'parking-contract.pdf',
      'garage-map.png',
    ]);
    await expect(message.getByRole('img', { name: 'Starred source' })).toBeVisible();
    await expectAccessible(page);

    await button(page, 'Back').click();
    await expect(query(page)).toHaveValue(QUESTION);
    await expect(starredRows(page)).toHaveCount(1);
    await card.getByTestId('source-chip').click();
    await expect(page.getByTestId('current-match')).toBeInViewport();
  });

  test('the demo gives the amount, and opens the source on its line', async ({ page }) => {
    await openWithSampleMail(page);
    await ask(page, 'How much is the parking fee?');
    await expect(page.getByTestId('answer-card')).toContainText('The monthly fee is $185');
    await page.getByTestId('source-chip').click();
    const match = page.getByTestId('current-match');
    await expect(match).toBeInViewport();
    const amount = await page.getByTestId('message-body').getByText('$185').last().boundingBox();
    expect(amount.y).toBeCloseTo((await match.boundingBox()).y, -1);
  });

  test('only a submit asks, and a new question takes the answer away', async ({ page }) => {
    await openWithSampleMail(page);
    await query(page).fill(QUESTION);
    await expect(row(page, 'Your parking contract').getByTestId('term-mark').first()).toBeVisible();
    await expect(page.getByTestId(/^answer-/)).toHaveCount(0);

    await button(page, 'Get a short answer').click();
    await expect(starredRows(page)).toHaveCount(1);
    await query(page).fill('parking');
    await expect(page.getByTestId('answer-card')).toBeHidden();
    await expect(starredRows(page)).toHaveCount(0);
  });

  test('an answer outlives unrelated mail, but not mail about its question', async ({
    page,
    fakeImap,
  }) => {
    fakeImap.deliver([mail({ subject: 'Parking contract', text: 'Sign the contract on 10/17.' })]);
    await page.goto('/');
    await addMailbox(page, fakeImap.account);
    await expect(page.getByTestId('holdings')).toContainText('updated');
    await ask(page, QUESTION);
    await expect(starredRows(page)).toHaveCount(1);

    fakeImap.deliver([
      mail({ subject: 'Soup', text: 'Leeks.' }),
      mail({ subject: 'Bread', text: 'Rye.' }),
    ]);
    await pullDown(page);
    await expect(page.getByText('2 new messages')).toBeVisible();
    await expect(page.getByTestId('answer-card')).toContainText('10/17');

    fakeImap.deliver([mail({ subject: 'Parking contract moved', text: 'Sign on 10/24 instead.' })]);
    await pullDown(page);
    await expect(row(page, 'moved')).toBeVisible();
    await expect(button(page, 'Get a short answer')).toBeVisible();
    await expect(starredRows(page)).toHaveCount(0);
  });
});

test.describe('with a model that invents an amount and names no source', () => {
  test.use({ answers: { reply: 'Sign on October 17. The fee is $999.' } });

  test('the amount is marked, and the top result is the closest match', async ({ page }) => {
    await openWithSampleMail(page);
    await ask(page, QUESTION);

    const card = page.getByTestId('answer-card');
    await expect(card.getByTestId('unverified-mark')).toHaveText(['$999']);
    await expect(card).toContainText('Not found in the mail: $999');
    await expect(card).toContainText('Closest match');
    await expect(starredRows(page)).toHaveText([/Your parking contract/]);
    await expectAccessible(page);
  });
});

test.describe('with a model that names a changed mail', () => {
  test.use({ answers: { reply: 'It is at the clinic.\nSources: m1, m2' } });

  test('its chip and its row both say so', async ({ page }) => {
    await openWithSampleMail(page);
    await ask(page, 'dentist appointment');
    for (const starred of [page.getByTestId('source-chip'), starredRows(page)])
      await expect(starred.filter({ hasText: 'Changed later' })).toHaveCount(1);
  });
});

test.describe('with a model that never replies', () => {
  test.use({ answers: { timeout: true } });

  test('the list does not wait, and the card hides after 20 seconds', async ({ page }) => {
    await openWithSampleMail(page);
    await ask(page, QUESTION);
    await expect(page.getByTestId('answer-waiting')).toBeVisible();
    await expect(row(page, 'Your parking contract')).toBeVisible();

    await page.clock.fastForward(20_000);
    await expect(page.getByTestId(/^answer-/)).toHaveCount(0);
    await expect(row(page, 'Your parking contract')).toBeVisible();
  });
});
