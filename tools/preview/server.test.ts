import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { testCertificates } from '@mailsearch/testkit/certificates';
import { startFakeImap } from '@mailsearch/testkit/fake-imap';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { startPreviewServer } from './server';

let site, imap, preview, openSocket;

beforeAll(async () => {
  site = mkdtempSync(join(tmpdir(), 'site-'));
  writeFileSync(join(site, 'index.html'), 'the app');
  imap = await startFakeImap();
  openSocket = vi.fn(imap.openSocket);
  preview = await startPreviewServer({ site, port: 0, openSocket });
});

afterAll(async () => {
  await preview.close();
  await imap.stop();
  rmSync(site, { recursive: true });
});

function connect(port, headers = { Origin: preview.url }) {
  return new WebSocket(`${preview.url}/relay?host=127.0.0.1&port=${port}&tls=true`, { headers });
}

test("serves the app for each of its routes, and says that there's no device model", async () => {
  expect(await (await fetch(`${preview.url}/settings/server`)).text()).toBe('the app');
  expect(await (await fetch(`${preview.url}/answer-script.json`)).json()).toEqual({
    unavailable: 'notSupported',
  });
});

test('serves nothing under a name that is not loopback', async () => {
  const request = get(preview.url, { headers: { Host: 'other.example.com' } });
  const [response] = await once(request, 'response');
  expect(response.resume().statusCode).toBe(403);
});

test('relays bytes both ways', async () => {
  const page = connect(imap.account.port);
  expect(String(await once(page, 'message'))).toMatch(/^\* OK/);
  page.send('a LOGOUT\r\n');
  const [, reason] = await once(page, 'close');
  expect(imap.commands).toEqual(['LOGOUT']);
  expect(String(reason)).toBe('dropped');
});

test.each([
  ['untrusted', 'certificateUntrusted'],
  ['wrongName', 'certificateWrongName'],
])('refuses a certificate that is %s', async (kind, failure) => {
  const server = await startFakeImap({ certificate: (await testCertificates())[kind] });
  onTestFinished(server.stop);
  const [, reason] = await once(connect(server.account.port), 'close');
  expect(String(reason)).toBe(failure);
});

test.each([
  ['no origin', {}],
  ['another site', { Origin: 'http://other.example.com' }],
  ['another local port', { Origin: 'http://127.0.0.1:1' }],
  ['another name for loopback', { Origin: 'http://other.example.com', Host: 'other.example.com' }],
])('opens no connection for %s', async (_, headers) => {
  openSocket.mockClear();
  const [error] = await once(connect(imap.account.port, headers), 'error');
  expect(error.message).toContain('403');
  expect(openSocket).not.toHaveBeenCalled();
});

test('opens no connection to a port that cannot exist', async () => {
  const [error] = await once(connect(70_000), 'error');
  expect(error.message).toContain('403');
});
