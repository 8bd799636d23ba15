import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { button } from './support/mailbox-form';
import { openWithSampleMail } from './support/search-screen';
import { runSql } from './support/stored-data';

test('a second tab says why it cannot open, and opens once the first is closed', async ({
  page,
  context,
}) => {
  await openWithSampleMail(page);
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('Mail Search is open in another tab')).toBeVisible();
  await expectAccessible(second);

  await page.close();
  await button(second, 'Try again').click();
  await expect(second.getByTestId('holdings')).toHaveText('12 messages');
});

test('a database from a newer version is refused, not reset', async ({ page }) => {
  await openWithSampleMail(page);
  await runSql(page, 'PRAGMA user_version = 999');
  for (let launch = 0; launch < 2; launch++) {
    await page.reload();
    await expect(page.getByText('This mail needs a newer app')).toBeVisible();
  }
});
