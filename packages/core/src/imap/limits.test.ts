import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createImapSource } from './client';
import { IMAP_LIMITS } from './limits';

const { greetingSeconds, stallSeconds, responseSeconds, logoutSeconds } = IMAP_LIMITS;
const OPENED = '* 1 EXISTS\r\n* OK [UIDVALIDITY 1] x\r\nA1 OK Done\r\n';
const KB = 'a'.repeat(1024);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** A server that says only what the test makes it say. */
function scripted(tls = true) {
  const server = { isClosed: false, say: null };
  const account = { host: 'imap.example.com', port: 993, tls, userName: 'me', password: 'secret' };
  const source = createImapSource(account, (_, listener) => {
    server.say = (text) => listener.onData(Buffer.from(text, 'latin1'));
    return { write() {}, close: () => (server.isClosed = true) };
  });
  return { server, source };
}

async function opened() {
  const { server, source } = scripted();
  const state = source.examine('INBOX');
  for (const text of ['* PREAUTH Hello\r\n', OPENED]) {
    await vi.advanceTimersByTimeAsync(0);
    server.say(text);
  }
  await state;
  return { server, source };
}

async function fetching() {
  const { server, source } = await opened();
  const call = source.fetch([{ uid: 1, sections: [{ section: '', maxBytes: 262_144 }] }]);
  await vi.advanceTimersByTimeAsync(0);
  return { server, call };
}

/** Runs the clock, a second at a time, until the call ends. */
async function outcomeOf(call, eachSecond = () => {}) {
  let code;
  let seconds = 0;
  call.then(
    () => (code = 'done'),
    (error) => (code = error.code),
  );
  for (; !code && seconds < 1000; seconds++) {
    eachSecond(seconds);
    await vi.advanceTimersByTimeAsync(1000);
  }
  expect(vi.getTimerCount()).toBe(0);
  return [code, seconds];
}

describe('time limits', () => {
  it('ends the wait for a greeting, even one that drips', async () => {
    const { server, source } = scripted();
    const drip = () => server.say?.('*');
    expect(await outcomeOf(source.testLogin(), drip)).toEqual(['timeout', greetingSeconds]);
    expect(server.isClosed).toBe(true);
  });

  it('takes silence without TLS for a TLS port, but only when testing a login', async () => {
    expect(await outcomeOf(scripted(false).source.testLogin())).toContain('notImap');
    expect(await outcomeOf(scripted(false).source.examine('INBOX'))).toContain('timeout');
  });

  it.each([
    ['stalls', '', ''],
    ['stalls inside a literal', '* 1 FETCH (UID 1 BODY[] {5000}\r\nab', ''],
    ['drips a literal', '* 1 FETCH (UID 1 BODY[] {5000}\r\n', 'abcdefghij'],
    ['only chats', '', '* OK Still here\r\n'.repeat(500)],
    ['repeats its answer', '', '* 1 FETCH (UID 1 BODY[] "a")\r\n'],
    ['keeps asking for a literal', '', '+ More\r\n'],
  ])('gives up on a server that %s', async (_, start, eachSecond) => {
    const { server, call } = await fetching();
    server.say(start);
    expect(await outcomeOf(call, () => server.say(eachSecond))).toEqual(['timeout', stallSeconds]);
    expect(server.isClosed).toBe(true);
  });

  it('gives up on a steady line that never ends', async () => {
    const { server, call } = await fetching();
    expect(await outcomeOf(call, () => server.say(KB))).toEqual(['timeout', responseSeconds]);
  });

  it('waits for a large message on a slow link', async () => {
    const { server, call } = await fetching();
    server.say('* 1 FETCH (UID 1 BODY[] {262144}\r\n');
    const send = (second) => server.say(second < 64 ? KB.repeat(4) : ')\r\nA2 OK Done\r\n');
    expect(await outcomeOf(call, send)).toEqual(['done', 65]);
  });

  it('runs no clock while nothing is asked', async () => {
    const { source } = await opened();
    await vi.advanceTimersByTimeAsync(3_600_000);
    expect(source.isOpen()).toBe(true);
  });

  it('waits little for a reply to LOGOUT', async () => {
    const { server, source } = await opened();
    expect(await outcomeOf(source.logout())).toEqual(['done', logoutSeconds]);
    expect(server.isClosed).toBe(true);
  });
});

describe('floods', () => {
  it.each([
    ['a huge literal', '* 1 FETCH (UID 1 BODY[] {4000000000}\r\n', ''],
    ['an endless line', '* OK ', KB.repeat(64)],
    ['endless nesting', '* 1 FETCH (UID 1 BODYSTRUCTURE ', '('.repeat(65_536)],
    ['endless literals', '* 1 FETCH (UID 1 X (', '{1}\r\na '.repeat(1000)],
    ['endless unsolicited lines', '', '* 2 EXISTS\r\n'.repeat(1000)],
    ['endless large answers to nothing', '', `* 1 FETCH (UID 9 X "${KB.repeat(64)}")\r\n`],
    ['endless empty lines', '', '\r\n'.repeat(1000)],
  ])('refuses %s with no waiting', async (_, start, more) => {
    const { server, call } = await fetching();
    server.say(start);
    for (let count = 0; count < 200 && !server.isClosed; count++) server.say(more);
    expect(server.isClosed).toBe(true);
    await expect(call).rejects.toThrow('badResponse');
  });

  it('refuses an endless list of UIDs', async () => {
    const { server, source } = await opened();
    const call = source.listUids('INBOX', 0);
    await vi.advanceTimersByTimeAsync(0);
    for (let first = 1; first <= IMAP_LIMITS.uidsPerFolder + 1; first += 100_000) {
      server.say(`* SEARCH ${Array.from({ length: 100_000 }, (_, i) => first + i).join(' ')}\r\n`);
    }
    await expect(call).rejects.toThrow('badResponse');
  });
});
