import { composeMail } from '@mailsearch/testkit/compose-mail';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { Modal, Platform, RefreshControl } from 'react-native';
import { model } from './native/on-device-model';
import { keychain } from './native/secure-store';
import { sqlite } from './native/sqlite';
import { network } from './native/tcp-sockets';
import { addMailbox, ask, launch, press, startMailServer } from './support/app';

const PARKING = composeMail({
  subject: 'Parking contract',
  text: 'The parking contract is signed on October 9. The fee is 24,200 yen.',
  attachments: [{ name: '駐車場契約書.pdf' }],
});
const SURVEY = composeMail({ subject: 'Parking survey', text: 'Tell us how you park.' });

const pull = () => act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

async function launchWithMail() {
  const server = await startMailServer([PARKING, SURVEY]);
  launch();
  await addMailbox(server.account);
  await screen.findByText('2 messages imported');
  return server;
}

async function turnAiOn() {
  await press('Settings');
  await screen.findByText(/^Turn on to see/);
  fireEvent(screen.getByTestId('ai-answers'), 'valueChange', true);
  await screen.findByText('Available on this phone');
  await press('Back');
}

test('sets up a mailbox from the gear, and imports it read-only', async () => {
  const server = await launchWithMail();

  expect(await screen.findAllByTestId('result-row')).toHaveLength(2);
  expect([...keychain.items.values()]).toMatchObject([{ value: server.account.password }]);
  const readOnly = /^(LOGIN|EXAMINE|UID SEARCH|UID FETCH|LOGOUT)\b/;
  expect(server.commands.filter((command) => !readOnly.test(command))).toEqual([]);
});

test('shows a refused password in the form, and saves nothing', async () => {
  const server = await startMailServer([PARKING]);
  launch();
  await addMailbox({ ...server.account, password: 'wrong' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/i);
  expect(screen.getByLabelText('App password')).toBeOnTheScreen();
  expect(keychain.items.size).toBe(0);
});

test('imports new mail on a pull, and says so when offline', async () => {
  const server = await launchWithMail();
  server.deliver([composeMail({ subject: 'Dentist', text: 'See you on Friday.' })]);
  pull();
  expect(await screen.findByText('Dentist')).toBeOnTheScreen();
  await screen.findByText('1 new message');

  network.airplaneMode = true;
  pull();
  expect(await screen.findByText('Offline, showing imported mail')).toBeOnTheScreen();
  expect(screen.getAllByTestId('result-row')).toHaveLength(3);
});

test('answers a question, stars its source, and opens its body and attachment names', async () => {
  model.generate = async (prompt) => {
    const [, id] = /<mail id="(\w+)">[^<]*24,200/.exec(prompt);
    return `It is 24,200 yen.\nSources: ${id}`;
  };
  await launchWithMail();
  if (Platform.OS === 'android') await turnAiOn();
  await ask('How much is the parking fee?');

  expect(await screen.findByTestId('answer-card')).toHaveTextContent(/It is 24,200 yen\./);
  expect(model.calls.filter((call) => call !== 'status')).toEqual(['warm', 'generate']);
  expect(screen.getAllByTestId('result-row')).toHaveLength(2);
  await press(/^Starred source.*Parking contract/);

  const message = await screen.findByTestId('message-body');
  expect(message).toHaveTextContent(/The parking contract is signed on October 9\./);
  expect(within(message).getByText('駐車場契約書.pdf')).toBeOnTheScreen();

  await press('Back');
  expect(await screen.findByTestId('answer-card')).toBeOnTheScreen();
});

test('lists results with a note where there is no model', async () => {
  model.status = async () => 'notSupported';
  launch();
  await press('Try sample mail');
  await screen.findByText(/^12 messages/);
  await ask('parking contract');

  expect(await screen.findByTestId('answer-note')).toHaveTextContent(/AI answers unavailable/);
  expect(screen.getAllByTestId('result-row')).not.toHaveLength(0);
  await press('Settings');
  await screen.findByText(Platform.OS === 'android' ? /^Turn on to see/ : /no on-device AI/);
  // Without consent, ML Kit is never started.
  expect(model.calls.length > 0).toBe(Platform.OS === 'ios');
});

test("closes a sheet on the system's back request", async () => {
  launch();
  await press('Settings');
  await press(/^Delete all local data/);
  await screen.findByText('Delete all local data?');
  act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(screen.queryByText('Delete all local data?')).toBeNull();
  expect(screen.getByTestId('add-mailbox')).toBeOnTheScreen();
});

test('leaves an unreadable database alone, and starts once it can be opened', async () => {
  const damaged = 'This is not a database. '.repeat(100);
  mkdirSync(dirname(sqlite.file));
  writeFileSync(sqlite.file, damaged);
  launch();
  await screen.findByRole('button', { name: 'Try again' });
  expect(readFileSync(sqlite.file, 'utf8')).toBe(damaged);

  rmSync(sqlite.file);
  await press('Try again');
  expect(await screen.findByText('Try sample mail')).toBeOnTheScreen();
});
