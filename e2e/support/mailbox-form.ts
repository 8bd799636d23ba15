import type { ImapAccount } from '@mailsearch/core/internals';
import { expect, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string) => page.getByLabel(name, { exact: true });

/** From Search, through the gear, to the form's second step. */
export async function enterAddress(page: Page, address: string) {
  await button(page, 'Settings').click();
  await button(page, /^Add mailbox/).click();
  await field(page, 'Email address').fill(address);
  await button(page, 'Next').click();
}

/** From Search, fills the whole form in, short of pressing "Import mail". */
export async function fillMailboxForm(page: Page, account: ImapAccount) {
  await enterAddress(page, account.userName);
  await field(page, 'App password').fill(account.password);
  await field(page, 'IMAP host').fill(account.host);
  await field(page, 'Port').fill(String(account.port));
}

/** From Search and back to it, with the import under way. */
export async function addMailbox(page: Page, account: ImapAccount) {
  await fillMailboxForm(page, account);
  await button(page, 'Import mail').click();
  await expect(page).toHaveURL('/');
}
