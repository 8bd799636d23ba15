import { hamMessages } from '@mailsearch/testkit/ham';
import { expect, test } from './support/fixtures';
import { addMailbox, button } from './support/mailbox-form';
import { ask, mail, query, row, rows } from './support/search-screen';
import { pullDown } from './support/touch';

const IMPORT = { timeout: 300_000 };

test('a new user imports 4,150 real messages, asks, reads and refreshes', async ({
  page,
  dovecot,
}) => {
  test.slow();
  dovecot.deliver(hamMessages());
  await page.goto('/');
  await addMailbox(page, dovecot.account);
  await expect(page.getByTestId('import-progress')).toContainText(/[\d,]+ of 4,150/);
  await expect(rows(page).first()).toBeVisible();
  await expect(page.getByTestId('holdings')).toHaveText(/^4,150 messages · updated/, IMPORT);

  const question = 'What did people say about the new sequences window in exmh?';
  await ask(page, question);
  await expect(page.getByText(/^1,\d{3} results$/)).toBeVisible();
  await row(page, /New Sequences Window/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: /New Sequences Window/ })).toBeAttached();
  await button(page, 'Back').click();
  await expect(query(page)).toHaveValue(question);

  await ask(page, 'When is the kayak rental?');
  dovecot.deliver([
    mail({ subject: 'Kayak rental', text: 'Your kayak is ready on 10/18 at 9:00.' }),
  ]);
  await expect(row(page, /New Sequences Window/)).toHaveCount(0);
  await expect(row(page, 'Kayak rental')).toHaveCount(0);
  await pullDown(page);
  await expect(page.getByText('1 new message', { exact: true })).toBeVisible();
  await expect(row(page, 'Kayak rental')).toContainText('New');

  await page.reload();
  await expect(page.getByTestId('holdings')).toContainText('4,151 messages');
});
