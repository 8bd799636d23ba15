import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { addMailbox } from './support/mailbox-form';
import { ask, mail, starredRows, textsInOrder, WEDNESDAY } from './support/search-screen';

test.use({ now: WEDNESDAY });

const BOOKED = 'Your check-up is on Thursday, October 9 at 10:00.';
const MOVED = 'We have moved your check-up from October 9 to October 10 at 11:30.';
const ORDERED = 'Order placed on October 6';

test('plans stand, and a changed one folds and leads to its change', async ({ page, fakeImap }) => {
  const from = 'Larch Dental <desk@larch.example>';
  fakeImap.deliver([
    mail({ from, subject: 'Appointment confirmed', text: BOOKED, date: new Date('2025-10-01') }),
    mail({ from, subject: 'Your appointment has moved', text: MOVED }),
    mail({ from: 'Shop <a@shop.example>', subject: 'Your receipt', text: ORDERED }),
  ]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await expect(page.getByTestId('holdings')).toContainText('3 messages');
  await ask(page, "this week's plans");

  await expect
    .poll(() => textsInOrder(page, /^schedule-(day|quote|fold)$/))
    .toEqual(['Mon, Oct 6', '1 other mention', 'Thu, Oct 9', '2 changed', 'Fri, Oct 10', MOVED]);
  await expect(page.getByTestId('schedule-line')).toContainText('Your appointment has moved');
  await expect(starredRows(page)).toHaveCount(1);

  await ask(page, 'plumber schedule this week');
  await expect(page.getByTestId('schedule')).toContainText('No plan about that');
  await ask(page, "this week's plans");

  await page.getByRole('button', { name: '2 changed' }).click();
  const booked = page.getByTestId('schedule-quote').filter({ hasText: BOOKED });
  await expect(booked).toHaveCSS('text-decoration-line', 'line-through');
  await expectAccessible(page);
  await booked.click();
  await expect(page.getByRole('heading', { name: 'Your appointment has moved' })).toBeVisible();
});
