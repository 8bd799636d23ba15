import { composeMail, type MailDraft } from '@mailsearch/testkit/compose-mail';
import { expect, type Page } from '@playwright/test';
import { button } from './mailbox-form';

export const WEDNESDAY = '2025-10-08T10:00:00+09:00';

export const query = (page: Page) => page.getByTestId('query');

/** The list recycles its rows, so their order in the document is not their order on screen. */
export const rows = (page: Page) => page.getByTestId('result-row');

export const row = (page: Page, text: string | RegExp) => rows(page).filter({ hasText: text });

export const starredRows = (page: Page) =>
  rows(page).filter({ has: page.getByRole('img', { name: 'Starred source' }) });

/** The texts of the elements with a test id, from the top of the screen down. */
export function textsInOrder(page: Page, testId: string | RegExp) {
  return page
    .getByTestId(testId)
    .evaluateAll((elements) =>
      elements
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((element) => element.textContent),
    );
}

/** Each of those elements holds its text, and there are no others. */
export function expectInOrder(page: Page, testId: string | RegExp, texts: string[]) {
  return expect
    .poll(() => textsInOrder(page, testId))
    .toEqual(texts.map((text) => expect.stringContaining(text)));
}

export async function ask(page: Page, question: string) {
  await query(page).fill(question);
  await query(page).press('Enter');
}

export async function openWithSampleMail(page: Page) {
  await page.goto('/');
  await button(page, 'Try sample mail').click();
  await expect(page.getByTestId('holdings')).toHaveText('12 messages');
}

export function scrollList(page: Page, top: number, testId = 'result-list') {
  return page.getByTestId(testId).evaluate((list, to) => void (list.scrollTop = to), top);
}

/** An invented message that the server received at its Date. */
export function mail({ date = new Date('2025-10-06T09:00:00+09:00'), ...draft }: MailDraft) {
  return { raw: composeMail({ date, ...draft }), internalDate: date };
}

/** `Note 1` to `Note <count>`, each a minute newer than the one before. */
export function notes(count: number) {
  return Array.from({ length: count }, (_, index) =>
    mail({
      subject: `Note ${index + 1}`,
      text: `Garden diary, entry ${index + 1}.`,
      date: new Date(Date.UTC(2025, 8, 1, 0, index)),
    }),
  );
}
