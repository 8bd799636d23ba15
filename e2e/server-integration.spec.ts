import { startHttpsServer } from '@mailsearch/testkit/https-server';
import { expectAccessible } from './support/accessibility';
import { test as base, expect } from './support/fixtures';
import { databaseHolds, keychainItems } from './support/mail';
import { button, field } from './support/mailbox-form';
import { ask, row, starredRows } from './support/search-screen';

const SECRET = 'correct-secret';
const ANSWER = 'Your server says to see the contract.';

/** A server such as a user would run. A browser also needs it to allow CORS; a phone does not. */
const test = base.extend({
  server: async ({ baseURL }, use) => {
    const server = await startHttpsServer();
    server.respond = (response) => {
      const { method, headers, body } = server.requests.at(-1);
      response.setHeader('Access-Control-Allow-Origin', baseURL);
      response.setHeader('Access-Control-Allow-Headers', '*, authorization');
      if (method === 'OPTIONS') response.end();
      else if (headers.authorization !== `Bearer ${SECRET}`) response.writeHead(401).end();
      else response.end(JSON.stringify({ answer: ANSWER, sourceIds: [body.excerpts?.[0].id] }));
    };
    await use(server);
    await server.stop();
  },
});

// Chromium cannot be handed the throwaway authority that signed the server's certificate.
test.use({ ignoreHTTPSErrors: true });

const posted = ({ requests }) =>
  requests.filter(({ method }) => method === 'POST').map(({ body }) => body);
const toggle = (page) => page.getByRole('switch', { name: 'Answer with my server' });
const secret = (page) => field(page, 'Bearer secret (optional)');

async function openForm(page) {
  await button(page, 'Settings').click();
  await button(page, /^Server integration/).click();
}

async function saveAndReturn(page) {
  await button(page, 'Save').click();
  await expect(page).toHaveURL('/settings');
  await button(page, 'Back').click();
}

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await button(page, 'Try sample mail').click();
  await openForm(page);
});

test('it starts off, warns, and takes only https', async ({ page }) => {
  await expect(toggle(page)).not.toBeChecked();
  await expect(page.getByText('excerpts from matching mail leave the phone')).toBeVisible();
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText("Enter your server's URL");
  await field(page, 'Endpoint URL').fill('http://127.0.0.1/answer');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('must start with https://');
  await expectAccessible(page);

  await button(page, 'Back').click();
  await expect(page.getByRole('dialog')).toContainText('Discard what you typed?');
});

test('"Test" sends a ping with no mail in it', async ({ page, server }) => {
  await field(page, 'Endpoint URL').fill(server.url);
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText('Check the bearer secret');
  await secret(page).fill(SECRET);
  await expect(page.getByRole('alert')).toHaveCount(0);
  await button(page, 'Test').click();
  await expect(page.getByText('Your server answered')).toBeVisible();
  expect(posted(server)).toEqual([{ ping: true }, { ping: true }]);
  expect(await keychainItems(page)).toEqual([]);
});

test('nothing is sent while it is off, and it answers once it is on', async ({ page, server }) => {
  await field(page, 'Endpoint URL').fill(server.url);
  await secret(page).fill(SECRET);
  await saveAndReturn(page);
  await ask(page, 'dentist');
  await expect(page.getByText('AI answers unavailable')).toBeVisible();

  await openForm(page);
  await toggle(page).click();
  await saveAndReturn(page);
  await expect(button(page, 'Ask your server')).toBeVisible();
  await ask(page, 'parking contract');
  await expect(page.getByText(ANSWER)).toBeVisible();
  // The earlier question was asked while it was off, so turning it on must not send that one.
  expect(posted(server).map(({ question }) => question)).toEqual(['parking contract']);
  expect(await keychainItems(page)).toEqual([SECRET]);
  expect(await databaseHolds(page, SECRET)).toBe(false);
});

test('a failure gets one line with its cause, and the list stays', async ({ page, server }) => {
  await field(page, 'Endpoint URL').fill(server.url);
  await toggle(page).click();
  await button(page, 'Save').click();
  await expect(page.getByText('Your server answers while')).toBeVisible();
  await button(page, 'Back').click();

  await ask(page, 'parking contract');
  await expect(page.getByTestId('answer-note')).toHaveText(
    'No answer from your server: it refused the bearer secret',
  );
  await expect(row(page, 'Your parking contract')).toBeVisible();
  await expect(starredRows(page)).toHaveCount(0);
  await expect(button(page, 'Ask your server')).toBeVisible();
  await expectAccessible(page);
});

test('a changed host needs the secret again, or its removal', async ({ page, server }) => {
  await field(page, 'Endpoint URL').fill(server.url);
  await secret(page).fill(SECRET);
  await saveAndReturn(page);

  await openForm(page);
  await field(page, 'Endpoint URL').fill(server.url.replace('127.0.0.1', 'localhost'));
  await button(page, 'Test').click();
  await expect(page.getByRole('alert')).toContainText('enter the secret again');
  expect(server.requests).toEqual([]);
  await page.getByRole('switch', { name: 'Remove the saved secret' }).click();
  await saveAndReturn(page);
  expect(await keychainItems(page)).toEqual([]);
});
