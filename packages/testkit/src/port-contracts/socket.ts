import type { OpenSocket, SocketFailure } from '@mailsearch/core/ports';
import assert from 'node:assert/strict';
import { once } from 'node:events';
import type { Socket as ServerSide } from 'node:net';
import { setTimeout as pause } from 'node:timers/promises';
import { testCertificates } from '../certificates';
import { freePort, listenOnLoopback, LOOPBACK } from '../loopback';
import { assertSame, type Contract } from './contract';

type Security = 'trusted' | 'wrongName' | 'untrusted' | 'none';

interface Outcome {
  received: Buffer;
  ends: SocketFailure[];
}

/** Long enough for an event that should not come to show itself. */
const SETTLE_MS = 100;
const EVERY_BYTE = Uint8Array.from({ length: 300_001 }, (_, index) => index % 256);

async function withServer<Result>(
  security: Security,
  serve: (socket: ServerSide) => void,
  use: (port: number) => Promise<Result>,
): Promise<Result> {
  const certificate = security === 'none' ? undefined : (await testCertificates())[security];
  const server = await listenOnLoopback(serve, { certificate });
  return use(server.port).finally(server.stop);
}

/** Answers the first bytes with `EVERY_BYTE`, and listens until the connection has ended. */
async function converse(openSocket: OpenSocket, port: number, tls: boolean): Promise<Outcome> {
  const chunks: Uint8Array[] = [];
  const ends: SocketFailure[] = [];
  await new Promise((ended) => {
    const socket = openSocket(
      { host: LOOPBACK, port, tls },
      {
        onData(bytes) {
          if (chunks.push(bytes) === 1) socket.write(EVERY_BYTE);
        },
        onEnd: (error) => ended(ends.push(error.code)),
      },
    );
  });
  await pause(SETTLE_MS);
  return { received: Buffer.concat(chunks), ends };
}

function greetAndEcho(socket: ServerSide): void {
  let remaining = EVERY_BYTE.length;
  socket.write('hello, is anyone there?');
  socket.on('data', (data) => {
    socket.write(data);
    if ((remaining -= data.length) === 0) socket.end();
  });
}

function carriesBytes(security: Security): (openSocket: OpenSocket) => Promise<void> {
  return async (openSocket) => {
    const { received, ends } = await withServer(security, greetAndEcho, (port) =>
      converse(openSocket, port, security !== 'none'),
    );
    assert.ok(received.equals(Buffer.concat([Buffer.from('hello, is anyone there?'), EVERY_BYTE])));
    assertSame(ends, ['dropped']);
  };
}

function refuses(
  security: Security,
  failure: SocketFailure,
): (openSocket: OpenSocket) => Promise<void> {
  return async (openSocket) => {
    const { received, ends } = await withServer(security, greetAndEcho, (port) =>
      converse(openSocket, port, true),
    );
    assertSame([received.length, ends], [0, [failure]]);
  };
}

/** The subject must trust the authority of `testCertificates`. */
export const SOCKET_CONTRACT: Contract<OpenSocket> = [
  ['carries every byte both ways over TLS, then ends once', carriesBytes('trusted')],
  ['carries every byte both ways without TLS, then ends once', carriesBytes('none')],
  ['refuses a certificate for another host', refuses('wrongName', 'certificateWrongName')],
  ['refuses a self-signed certificate', refuses('untrusted', 'certificateUntrusted')],
  ['tells when the server does not speak TLS', refuses('none', 'notTls')],
  [
    'tells when nothing listens',
    async (openSocket) => {
      assertSame((await converse(openSocket, await freePort(), true)).ends, ['refused']);
    },
  ],
  [
    'hangs up on close, and says nothing afterwards, even when closed while connecting',
    async (openSocket) => {
      const events: string[] = [];
      const hangUps: Promise<unknown>[] = [];
      const serve = (socket: ServerSide): void => {
        hangUps.push(once(socket, 'close').catch(() => undefined));
        socket.resume().write('hello');
      };
      await withServer('trusted', serve, async (port) => {
        const address = { host: LOOPBACK, port, tls: true };
        const onEnd = (): void => void events.push('end');
        openSocket(address, { onData: () => events.push('early data'), onEnd }).close();
        await new Promise((greeted) => {
          const socket = openSocket(address, {
            onData() {
              socket.close();
              greeted(events.push('data'));
            },
            onEnd,
          });
        });
        await Promise.all(hangUps);
        await pause(SETTLE_MS);
      });
      assertSame(events, ['data']);
    },
  ],
];
