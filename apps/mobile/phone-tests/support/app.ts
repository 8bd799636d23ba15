import 'expo-router/build/testing-library/mocks';
import { startFakeImap } from '@mailsearch/testkit/fake-imap';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { createElement } from 'react';
import { toast } from 'sonner-native';
import { queryClient } from '@/shared/query-client';
import { useImportState } from '@/store/import-state';
import { useQueryRun } from '@/store/query-run';
import { network } from '../native/tcp-sockets';

// Nothing is laid out under Jest, and a list of no height draws no rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});
Object.assign(require('react-native-reanimated'), { useReducedMotion: () => true });

// Generous, because a wait only ever times out on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

const servers = [];

afterEach(async () => {
  toast.dismiss();
  queryClient.clear();
  for (const store of [useImportState, useQueryRun]) store.setState(store.getInitialState());
  await Promise.all(servers.splice(0).map((server) => server.stop()));
  network.airplaneMode = false;
});

/** Starts the real routes. Not with `renderRouter`, whose fake timers would stall real sockets. */
export function launch() {
  process.env.EXPO_ROUTER_IMPORT_MODE = 'sync';
  render(createElement(ExpoRoot, { context: getMockContext('./app'), location: '/' }));
  // Sockets and the database update the screen whenever they are ready, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

export async function startMailServer(inbox) {
  const server = await startFakeImap({ folders: { INBOX: inbox } });
  network.ca = server.ca;
  servers.push(server);
  return server;
}

export const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** From the gear button to "Import mail". */
export async function addMailbox({ userName, password, host, port }) {
  await press('Settings');
  fireEvent.press(await screen.findByTestId('add-mailbox'));
  await type('Email address', userName);
  await press('Next');
  await type('App password', password);
  await type('IMAP host', host);
  await type('Port', String(port));
  await press('Import mail');
}

export async function ask(question) {
  await type('Search your mail', question);
  fireEvent(screen.getByTestId('query'), 'submitEditing');
}
