import { composeMail } from '@mailsearch/testkit/compose-mail';
import { expect, type Page } from '@playwright/test';
import { button } from './mailbox-form';
import { ask, row } from './search-screen';

/** An invented message that a search for `word` finds, under the subject `About word`. */
export const mailAbout = (word: string) =>
  composeMail({ subject: `About ${word}`, text: `A note on the ${word}.`, date: new Date() });

export async function expectFound(page: Page, word: string) {
  await ask(page, word);
  await expect(row(page, `About ${word}`)).toBeVisible();
}

export async function expectNotFound(page: Page, word: string) {
  await ask(page, word);
  await expect(page.getByText('No mail found')).toBeVisible();
}

/** The preview's stand-in for the keychain. */
export const keychainItems = (page: Page) =>
  page.evaluate(() => Object.values(sessionStorage) as string[]);

/** From Search to Edit mailbox, once the mailbox holds this many messages. */
export async function editMailbox(page: Page, messages: number) {
  await button(page, 'Settings').click();
  await button(page, new RegExp(`Ready · ${messages} message`)).click();
}

/** Whether any of the database's files, as they lie in the browser's storage, holds the text. */
export function databaseHolds(page: Page, text: string) {
  return page.evaluate(async (wanted) => {
    async function holds(folder: FileSystemDirectoryHandle): Promise<boolean> {
      for await (const entry of folder.values()) {
        const found =
          entry.kind === 'file'
            ? (await (await entry.getFile()).text()).includes(wanted)
            : await holds(entry);
        if (found) return true;
      }
      return false;
    }
    return holds(await navigator.storage.getDirectory());
  }, text);
}
