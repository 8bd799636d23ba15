import { createImapSource } from '@mailsearch/core/internals';
import dns from 'node:dns';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { testCertificates } from './certificates';
import { startFakeImap } from './fake-imap';
import { freePort } from './loopback';
import { createNodeSocketOpener } from './node-socket';

afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
  vi.unstubAllEnvs();
});

async function tryLogin(options, account = {}, openSocket = undefined) {
  const server = await startFakeImap(options);
  onTestFinished(server.stop);
  const source = createImapSource(
    { ...server.account, ...account },
    openSocket ?? server.openSocket,
  );
  const code = await source.testLogin().catch((error) => error.code);
  await source.logout();
  return { code, commands: server.commands };
}

it.each([true, false])('logs in with TLS %s', async (tls) => {
  expect(await tryLogin({ tls })).toEqual({ code: undefined, commands: ['LOGIN', 'LOGOUT'] });
});

it.each([
  ['wrongName', 'certificateWrongName'],
  ['untrusted', 'certificateUntrusted'],
])('sends nothing to a server with the %s certificate', async (name, code) => {
  const certificate = (await testCertificates())[name];
  expect(await tryLogin({ certificate })).toEqual({ code, commands: [] });
});

it('trusts the test authority only when told to, whatever the environment says', async () => {
  vi.stubEnv('NODE_TLS_REJECT_UNAUTHORIZED', '0');
  vi.spyOn(process, 'emitWarning').mockImplementation(() => {});
  expect((await tryLogin({}, {}, createNodeSocketOpener())).code).toBe('certificateUntrusted');
});

it('names a port that speaks no TLS, and does not fall back', async () => {
  const { code, commands } = await tryLogin({ tls: false }, { tls: true });
  expect(code).toBe('notTls');
  expect(commands).not.toContain('LOGIN');
});

it('names a TLS port that is tried without TLS, and sends it nothing', async () => {
  const server = await startFakeImap();
  onTestFinished(server.stop);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const source = createImapSource({ ...server.account, tls: false }, server.openSocket);
  const clock = setInterval(() => vi.advanceTimersByTime(5000), 50);
  onTestFinished(() => clearInterval(clock));
  await expect(source.testLogin()).rejects.toThrow('notImap');
  expect(server.commands).toEqual([]);
});

it('names a closed port and a dropped connection', async () => {
  expect((await tryLogin({}, { port: await freePort() })).code).toBe('refused');
  expect((await tryLogin({ faults: { cutAfterBytes: 10 } })).code).toBe('dropped');
});

it.each([
  ['ENOTFOUND', 'hostNotFound'],
  ['EAI_AGAIN', 'offline'],
  ['ENETUNREACH', 'offline'],
  ['ETIMEDOUT', 'timeout'],
])('reads %s as %s', async (code, failure) => {
  vi.spyOn(dns, 'lookup').mockImplementation((host, ...rest) => {
    const error = host === 'localhost' ? Object.assign(new Error(code), { code }) : null;
    setImmediate(rest.at(-1), error, host, 4);
  });
  expect((await tryLogin({}, { host: 'localhost' })).code).toBe(failure);
});
