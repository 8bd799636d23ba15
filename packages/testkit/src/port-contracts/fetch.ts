import { createServerClient } from '@mailsearch/core/internals';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { LOOPBACK } from '../loopback';
import { assertSame, type Contract } from './contract';

const QUESTION = { question: '料金は?', range: null, excerpts: [{ id: 'm1', text: '24,200円' }] };
const REPLY = { answer: '24,200円です', sourceIds: ['m1'] };

/** In two parts, cut inside a character. */
function sendReply(response: ServerResponse): void {
  const bytes = Buffer.from(JSON.stringify(REPLY));
  const cut = bytes.indexOf('円') + 1;
  response.write(bytes.subarray(0, cut), () => response.end(bytes.subarray(cut)));
}

/**
 * Asks a server that answers with `status`. Once that reply has ended or the client has hung up,
 * gives the outcome and what the server was sent.
 */
async function ask(
  fetch: typeof globalThis.fetch,
  status: number,
  send = sendReply,
): Promise<unknown[]> {
  const requests: unknown[] = [];
  let closed: Promise<unknown> | undefined;
  const server = createServer(async (request, response) => {
    const body: unknown = JSON.parse(String(await buffer(request)));
    requests.push([request.url, request.headers.authorization, body]);
    response.writeHead(request.url === '/ask' ? status : 200, { Location: '/elsewhere' });
    closed = once(response, 'close');
    send(response);
  });
  await once(server.listen(0, LOOPBACK), 'listening');
  const url = `http://${LOOPBACK}:${(server.address() as AddressInfo).port}/ask`;
  const outcome = await createServerClient(fetch)
    .ask({ url, secret: 'token' }, QUESTION, new AbortController().signal)
    .catch((error: Error) => error.message);
  await closed;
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
      assertSame(outcome, REPLY);
      assertSame(requests, ONE_REQUEST);
    },
  ],
  [
    'passes on a refusal',
    async (fetch) => assertSame(await ask(fetch, 401), ['unauthorized', ONE_REQUEST]),
  ],
  [
    'hangs up on a reply that passes the size limit and never ends',
    async (fetch) => {
      const outcome = await ask(fetch, 200, (response) => response.write('a'.repeat(70_000)));
      assertSame(outcome, ['badReply', ONE_REQUEST]);
    },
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
