import { createServerClient } from '@mailsearch/core/answer/server-client';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK } from '../loopback';
import { assertSame, type Contract } from './contract';

const QUESTION = { question: '料金は?', range: null, excerpts: [{ id: 'm1', text: '24,200円' }] };
const REPLY = { answer: '24,200円です', sourceIds: ['m1'] };

/** Asks a server that answers with `status`, and gives the outcome and what that server was sent. */
async function ask(fetch: typeof globalThis.fetch, status: number): Promise<unknown[]> {
  const requests: unknown[] = [];
  const server = createServer(async (request, response) => {
    const body: unknown = JSON.parse(String(await buffer(request)));
    requests.push([request.url, request.headers.authorization, body]);
    response.writeHead(request.url === '/ask' ? status : 200, { Location: '/elsewhere' });
    response.end(JSON.stringify(REPLY));
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const url = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/ask`;
  const outcome = await createServerClient(fetch)
    .ask({ url, secret: 'token' }, QUESTION, new AbortController().signal)
    .catch((error: Error) => error.message);
  server.close().closeAllConnections();
  return [outcome, requests];
}

const ONE_REQUEST = [['/ask', 'Bearer token', QUESTION]];

/** Checked through axios, which is how the core uses it. */
export const FETCH_CONTRACT: Contract<typeof fetch> = [
  [
    'posts the question with its secret, and reads the reply',
    async (fetch) => {
      const [outcome, requests] = await ask(fetch, 200);
      assert.match(String(outcome), /^24,200円です/);
      assertSame(requests, ONE_REQUEST);
    },
  ],
  [
    'passes on a refusal',
    async (fetch) => assertSame(await ask(fetch, 401), ['unauthorized', ONE_REQUEST]),
  ],
  [
    'does not follow a redirect',
    async (fetch) => {
      const [outcome, requests] = await ask(fetch, 307);
      assert.match(String(outcome), /^(unreachable|badStatus|redirected)$/);
      assertSame(requests, ONE_REQUEST);
    },
  ],
];
