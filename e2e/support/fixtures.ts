/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its pattern */
import { startDovecot, type Dovecot } from '@mailsearch/testkit/dovecot';
import { startFakeImap, type ListeningFakeImap } from '@mailsearch/testkit/fake-imap';
import { startPreviewServer, type PreviewOptions } from '@mailsearch/tools/preview/server';
import { test as base, expect } from '@playwright/test';
import { createNetwork, isLoopback, type Network } from './network';

interface Fixtures {
  /** Option: 'demo', or a script for the device model. It is unavailable by default. */
  answers: PreviewOptions['answers'];
  /** Option: the ISO time at which the page's clock starts. It runs on from there. */
  now: string | undefined;
  /** Option: what stands before the names of Dovecot's folders, such as `INBOX.`. */
  folderPrefix: string;
  network: Network;
  dovecot: Dovecot;
  fakeImap: ListeningFakeImap;
}

/** Each test has its own preview server, mail servers and empty browser storage. */
export const test = base.extend<Fixtures>({
  answers: [undefined, { option: true }],
  now: [undefined, { option: true }],
  folderPrefix: ['', { option: true }],

  network: async ({}, use) => {
    const network = await createNetwork();
    await use(network);
    expect(network.strays, 'requests beyond loopback').toEqual([]);
  },

  baseURL: async ({ network, answers }, use) => {
    const site = process.env.PREVIEW_SITE!;
    const { openSocket } = network;
    const preview = await startPreviewServer({ site, port: 0, openSocket, answers });
    await use(preview.url);
    await preview.close();
  },

  context: async ({ context, network, now }, use) => {
    const leavesLoopback = (url: URL) => !isLoopback(url.hostname);
    await context.route(leavesLoopback, (route) => {
      network.strays.push(route.request().url());
      return route.abort();
    });
    context.on('page', (page) =>
      page.on('websocket', (socket) => {
        if (leavesLoopback(new URL(socket.url()))) network.strays.push(socket.url());
      }),
    );
    const crashes: string[] = [];
    context.on('weberror', (event) => crashes.push(String(event.error().stack)));
    if (now) await context.clock.install({ time: now });
    await use(context);
    expect(crashes, 'uncaught errors in the page').toEqual([]);
  },

  dovecot: async ({ folderPrefix }, use) => {
    const dovecot = await startDovecot({ prefix: folderPrefix });
    await use(dovecot);
    await dovecot.stop();
  },

  fakeImap: async ({}, use) => {
    const server = await startFakeImap();
    await use(server);
    await server.stop();
  },
});

export { expect };
