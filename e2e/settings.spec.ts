import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { databaseHolds, expectFound, keychainItems, mailAbout } from './support/mail';
import { addMailbox, button, field } from './support/mailbox-form';
import { query } from './support/search-screen';

test('the rows come in order, and the AI toggle is remembered', async ({ page }) => {
  await page.goto('/settings');
  await expect(page.getByRole('main')).toContainText(
    /Add mailbox.*AI answers\s*Unavailable.*Server integration.*Load sample mail.*Delete all local data.*Mail Search \d+\.\d+\.\d+/,
  );
  const toggle = page.getByRole('switch', { name: 'AI answers' });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await button(page, /^Load sample mail/).click();
  await expect(page.getByTestId('mailbox-row')).toContainText('12 messages');
  await expectAccessible(page);

  await page.reload();
  await expect(toggle).toBeEnabled();
  await expect(toggle).not.toBeChecked();
});

test('removing the sample leaves real mail alone', async ({ page, fakeImap }) => {
  fakeImap.deliver([mailAbout('canoe')]);
  await page.goto('/');
  await addMailbox(page, fakeImap.account);
  await button(page, 'Settings').click();
  await button(page, /^Load sample mail/).click();
  await page.getByTestId('remove-sample').click();
  await expect(button(page, /^Load sample mail/)).toBeVisible();
  await expect(page.getByTestId('mailbox-row')).toHaveText([/1 message/]);
});

test('"Delete all local data" asks, then leaves nothing', async ({ page, dovecot }) => {
  dovecot.deliver([mailAbout('zeppelin')]);
  await page.goto('/');
  await addMailbox(page, dovecot.account);
  await expectFound(page, 'zeppelin');
  await button(page, 'Settings').click();
  await button(page, /^Server integration/).click();
  await field(page, 'Endpoint URL').fill('https://localhost/my-answers');
  await field(page, 'Bearer secret (optional)').fill('bearer-value');
  await button(page, 'Save').click();

  await button(page, /^Delete all local data/).click();
  await button(page, 'Cancel').click();
  expect(await keychainItems(page)).toHaveLength(2);
  await button(page, /^Delete all local data/).click();
  await button(page, 'Delete').click();

  await expect(button(page, 'Try sample mail')).toBeVisible();
  await expect(query(page)).toHaveValue('');
  await expect(page.getByText('zeppelin')).toHaveCount(0);
  expect(await keychainItems(page)).toEqual([]);
  for (const trace of ['ppelin', 'owner@example.com', 'my-answers']) {
    expect(await databaseHolds(page, trace), trace).toBe(false);
  }
});

test.describe('with demo answers', () => {
  test.use({ answers: 'demo' });

  test('the AI toggle says that they are scripted', async ({ page }) => {
    await page.goto('/settings');
    await expect(page.getByRole('main')).toContainText(/AI answers\s*Scripted demo, not AI/);
  });
});

test.describe('in Japanese', () => {
  test.use({ locale: 'ja-JP' });

  test('a mailbox is added and listed', async ({ page, fakeImap }) => {
    const { userName, password, host, port } = fakeImap.account;
    fakeImap.deliver([mailAbout('canoe')]);
    await page.goto('/settings');
    await button(page, /^メールボックスを追加/).click();
    await field(page, 'メールアドレス').fill(userName);
    await button(page, '次へ').click();
    await button(page, 'メールを取り込む').click();
    await expect(page.getByText('アプリパスワードを入力してください。')).toBeVisible();

    await field(page, 'アプリパスワード').fill(password);
    await field(page, 'IMAPホスト').fill(`${host}：${port}`);
    await button(page, 'メールを取り込む').click();
    await button(page, '設定').click();
    await expect(page.getByTestId('mailbox-row')).toContainText('正常 · 1通');
  });
});
