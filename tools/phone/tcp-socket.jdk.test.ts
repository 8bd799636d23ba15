import { testCertificates } from '@mailsearch/testkit/certificates';
import { freePort, listenOnLoopback, LOOPBACK } from '@mailsearch/testkit/loopback';
import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { readSocketFailure } from '../../apps/mobile/src/services/socket-failure';
import { APP, ROOT } from '../build/paths';

const run = promisify(execFile);
const PACKAGE = 'com.asterinet.react.tcpsocket';
const LIBRARY = join(
  APP,
  'node_modules/react-native-tcp-socket/android/src/main/java',
  ...PACKAGE.split('.'),
);
const REAL_CLASSES = ['TcpSocketClient', 'TcpSocket', 'ResolvableOption', 'KeystoreInfo'];

/** Just enough of the types that the client names for it to compile without Android. */
const PLACEHOLDERS = {
  Context: 'package android.content; public interface Context {}',
  Network: 'package android.net; public interface Network { void bindSocket(java.net.Socket s); }',
  ReadableArray: `package com.facebook.react.bridge;
    public interface ReadableArray { int size(); String getString(int index); }`,
  ReadableMap: `package com.facebook.react.bridge;
    public interface ReadableMap {
      Object get(String key);
      default boolean hasKey(String key) { return get(key) != null; }
      default String getString(String key) { return (String) get(key); }
      default boolean getBoolean(String key) { return (Boolean) get(key); }
      default int getInt(String key) { return (Integer) get(key); }
      default ReadableArray getArray(String key) { return (ReadableArray) get(key); }
    }`,
};

const folder = mkdtempSync(join(tmpdir(), 'tcp-socket-'));
const certificates = await testCertificates();

function write(name, text) {
  writeFileSync(join(folder, name), text);
  return join(folder, name);
}

beforeAll(() =>
  run('javac', [
    ...['-d', folder, join(ROOT, 'tools/phone/Probe.java')],
    ...REAL_CLASSES.map((name) => join(LIBRARY, `${name}.java`)),
    ...Object.entries(PLACEHOLDERS).map(([name, source]) => write(`${name}.java`, source)),
  ]),
);
afterAll(() => rmSync(folder, { recursive: true }));

async function probe(
  port,
  { host = LOOPBACK, addresses = [LOOPBACK], timeoutMs = 60_000, mode = ['tls'] } = {},
) {
  const hosts = write('hosts', addresses.map((address) => `${address} localhost\n`).join(''));
  const args = [write('ca.pem', certificates.ca), host, `${port}`, `${timeoutMs}`, ...mode];
  const java = [
    `-Djdk.net.hosts.file=${hosts}`,
    '-Djava.net.preferIPv6Addresses=system',
    '-cp',
    folder,
    `${PACKAGE}.Probe`,
  ];
  return (await run('java', [...java, ...args])).stdout.trim().split('\n');
}

/** Greets, then ends the connection as soon as the client has said anything. */
async function startServer(certificate, hangUp = (socket) => socket.end()) {
  const heard = [];
  const server = await listenOnLoopback(
    (socket) => {
      socket.write('hello there');
      socket.once('data', (data) => {
        heard.push(String(data));
        hangUp(socket);
      });
    },
    { certificate },
  );
  onTestFinished(server.stop);
  return { port: server.port, heard };
}

test.each(['localhost', LOOPBACK])('talks to %s when the certificate names it', async (host) => {
  const { port, heard } = await startServer(certificates.trusted);
  expect(await probe(port, { host })).toEqual(['data hello there', 'end', 'close']);
  expect(heard).toEqual(['password']);
});

test.each([
  ['wrongName', 'localhost', 'certificateWrongName'],
  ['wrongName', LOOPBACK, 'certificateWrongName'],
  ['untrusted', 'localhost', 'certificateUntrusted'],
])('sends nothing to a %s certificate at %s', async (certificate, host, failure) => {
  const { port, heard } = await startServer(certificates[certificate]);
  const [error, ...rest] = await probe(port, { host });
  expect([readSocketFailure(error), rest, heard]).toEqual([failure, ['close'], []]);
});

// Only Linux has more than one IPv4 address on loopback.
describe.runIf(process.platform === 'linux')('a host with several addresses', () => {
  const several = { host: 'localhost', addresses: ['127.0.0.2', '::1', LOOPBACK] };

  test('is reached when the first ones fail', async () => {
    const { port } = await startServer(certificates.trusted);
    expect(await probe(port, several)).toEqual(['data hello there', 'end', 'close']);
  });

  test('is reached when the first is silent, long before the time limit', async () => {
    const { port } = await startServer(certificates.trusted);
    const start = performance.now();
    const events = await probe(port, { ...several, mode: ['tls', 'stall-first'] });
    expect(events).toEqual(['stalled', 'data hello there', 'end', 'close']);
    expect(performance.now() - start).toBeLessThan(30_000);
  });

  test('still needs a certificate for its name', async () => {
    const { port, heard } = await startServer(certificates.wrongName);
    const [error] = await probe(port, several);
    expect([readSocketFailure(error), heard]).toEqual(['certificateWrongName', []]);
  });

  test("fails once, with IPv4's reason", async () => {
    const addresses = [LOOPBACK, '::1'];
    const [error, ...rest] = await probe(await freePort(), { ...several, addresses });
    expect([readSocketFailure(error), rest]).toEqual(['refused', ['close']]);
  });

  test('is tried in each family by turns', async () => {
    const addresses = ['127.0.0.2', '127.0.0.3', '127.0.0.4', '::1'];
    expect(await probe(0, { ...several, addresses, mode: ['addresses'] })).toEqual([
      '127.0.0.2',
      '0:0:0:0:0:0:0:1',
      '127.0.0.3',
      '127.0.0.4',
    ]);
  });
});

test('reports a read error', async () => {
  const { port } = await startServer(undefined, (socket) => socket.resetAndDestroy());
  expect(await probe(port, { mode: ['plain'] })).toEqual([
    'data hello there',
    'java.net.SocketException: Connection reset',
    'close',
  ]);
});

test('gives up on a handshake that stalls', async () => {
  const silent = await listenOnLoopback(() => {});
  onTestFinished(silent.stop);
  const [error] = await probe(silent.port, { timeoutMs: 300 });
  expect(readSocketFailure(error)).toBe('timeout');
});

test('tells a closed port from a server without TLS', async () => {
  const [[closed], [plain]] = [
    await probe(await freePort()),
    await probe((await startServer()).port),
  ];
  expect([closed, plain].map(readSocketFailure)).toEqual(['refused', 'notTls']);
});

test('does not connect once destroyed', async () => {
  const { port } = await startServer(certificates.trusted);
  expect(await probe(port, { mode: ['tls', 'destroy-first'] })).toEqual([
    'close',
    'java.io.IOException: Socket closed',
  ]);
});
