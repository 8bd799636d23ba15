import { testCertificates } from '@mailsearch/testkit/certificates';
import { startHttpsServer } from '@mailsearch/testkit/https-server';
import { createMemorySecrets } from '@mailsearch/testkit/memory-secrets';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import { once } from 'node:events';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

const NOW = new Date('2025-10-08T09:00:00+09:00');
let server, archive, secrets, answerer;

const form = (fields = {}) => ({
  enabled: true,
  url: server.url,
  secret: '',
  removeSecret: false,
  ...fields,
});
const replyWith = (json) => (response) => response.end(JSON.stringify(json));
const save = (fields) => archive.settings.server.save(form(fields));
const ping = (fields) => archive.settings.server.test(form(fields));

async function ask(question = 'parking contract', signal = new AbortController().signal) {
  return archive.answers.answer(await archive.search.find(question, NOW), NOW, signal);
}

/** Makes the server keep quiet, and resolves once a request has reached it. */
function stall() {
  return new Promise((resolve) => (server.respond = resolve));
}

beforeEach(async () => {
  server = await startHttpsServer();
  server.respond = replyWith({ answer: 'It is $185, or $999.', sourceIds: ['m1', 'm9'] });
  secrets = createMemorySecrets();
  answerer = createScriptedAnswerer({ reply: 'From the device.' });
  archive = await openTestArchive({ fetch: server.fetch, secrets, answerer, now: () => NOW });
  await archive.sample.load('en');
});

afterEach(async () => {
  vi.useRealTimers();
  await archive.close();
  await server.stop();
});

describe('asking', () => {
  it('sends nothing while it is off', async () => {
    expect(await archive.settings.server.read()).toEqual({
      enabled: false,
      url: null,
      hasSecret: false,
    });
    await save({ enabled: false, secret: 'token' });
    expect(await ask()).toMatchObject({ madeBy: 'device' });
    expect(server.requests).toEqual([]);
  });

  it('replaces the device model, with the same stars and checks', async () => {
    await save();
    await archive.settings.ai.setEnabled(false);
    const [top] = (await archive.search.find('parking contract', NOW)).results;
    expect(await archive.answers.route()).toEqual({ via: 'server' });
    expect(await ask()).toMatchObject({
      text: 'It is $185, or $999.',
      madeBy: 'server',
      scripted: false,
      sources: [{ message: { id: top.id } }],
      unverified: [{ start: 15, end: 19 }],
    });
    expect(answerer.prompts).toEqual([]);
  });

  it.each([
    'It is $185. Reference: 27.',
    'Space [27], level [2].',
    'Bottled water. Source: Mount Fuji.',
    'See **m2**.\n\nSources: m3',
    'I cannot help with that.',
  ])('shows %j as sent, and stars only what sourceIds name', async (answer) => {
    await save();
    server.respond = replyWith({ answer, sourceIds: ['m1'] });
    const [top] = (await archive.search.find('Alex', NOW)).results;
    expect(await ask('Alex')).toMatchObject({ text: answer, sources: [{ message: top }] });
  });

  it('shows no web address, and falls back on the closest match', async () => {
    await save();
    server.respond = replyWith({ answer: 'Pay at https://pay.example.com/a. [2]' });
    expect(await ask()).toMatchObject({ text: 'Pay at …. [2]', closestMatchOnly: true });
  });

  it('shows no card, and no failure, when the server has no answer', async () => {
    await save();
    server.respond = replyWith({ answer: null, sourceIds: ['m1'] });
    expect(await ask()).toBeNull();
  });

  it('reports a server that takes over 20 seconds', async () => {
    await save();
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const reached = stall();
    const failure = ask().catch((error) => error);
    await reached;
    vi.advanceTimersByTime(20_000);
    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it('sends the question, the range and five excerpts, and nothing else', async () => {
    await save({ secret: 'token' });
    await ask('Alex tomorrow');
    const [{ method, headers, body }] = server.requests;
    expect([method, headers.authorization]).toEqual(['POST', 'Bearer token']);
    expect(body).toEqual({
      question: 'Alex tomorrow',
      range: { from: '2025-10-09', to: '2025-10-09' },
      excerpts: ['m1', 'm2', 'm3', 'm4', 'm5'].map((id) => expect.objectContaining({ id })),
    });
    expect(body.excerpts[0]).toEqual({ id: 'm1', text: expect.any(String) });
    expect(body.excerpts[0].text).toContain('10/9');
  });

  it('sends nothing for a schedule, or without results', async () => {
    await save();
    expect([await ask("this week's plans"), await ask('zzzzqqqq')]).toEqual([null, null]);
    expect(server.requests).toEqual([]);
  });

  it.each([
    [
      'an error status',
      (response) => response.writeHead(500).end('{"answer": "Oops"}'),
      'badStatus',
    ],
    ['a refusal', (response) => response.writeHead(401).end(), 'unauthorized'],
    ['a page', (response) => response.end('<html>Sign in</html>'), 'badReply'],
    ['the wrong shape', replyWith({ answer: 42 }), 'badReply'],
    ['too much', replyWith({ answer: 'a'.repeat(70_000) }), 'badReply'],
    ['too much that never ends', (response) => response.write('a'.repeat(70_000)), 'badReply'],
    ['a dropped connection', (response) => response.destroy(), 'unreachable'],
  ])('reports %s, and does not fall back on the device', async (_, respond, code) => {
    await save();
    server.respond = respond;
    await expect(ask()).rejects.toMatchObject({ code });
    expect([server.requests.length, answerer.prompts.length]).toEqual([1, 0]);
  });

  it.each([301, 302, 307, 308])('follows no %i redirect', async (status) => {
    await save();
    server.respond = (response) => response.writeHead(status, { location: '/elsewhere' }).end();
    await expect(ask()).rejects.toMatchObject({ code: 'unreachable' });
    expect(server.requests.map(({ path }) => path)).toEqual(['/ask']);
  });

  it('hangs up when the question is cancelled', async () => {
    await save();
    const cancel = new AbortController();
    const reached = stall();
    const answer = ask('parking', cancel.signal);
    const closed = once(await reached, 'close');
    cancel.abort();
    expect(await answer).toBeNull();
    await closed;
  });

  it('sends nothing when the secret has gone from the keychain', async () => {
    await save({ secret: 'token' });
    secrets.items.clear();
    await expect(ask()).rejects.toMatchObject({ code: 'secretMissing' });
    await expect(ping()).rejects.toMatchObject({ code: 'secretMissing' });
    expect(server.requests).toEqual([]);
  });
});

describe('the test ping', () => {
  it('holds no mail and saves nothing', async () => {
    await ping({ enabled: false, secret: 'typed' });
    expect(server.requests).toMatchObject([{ headers: { authorization: 'Bearer typed' } }]);
    expect(server.requests[0].body).toEqual({ ping: true });
    expect([(await archive.settings.server.read()).url, secrets.items.size]).toEqual([null, 0]);
  });

  it.each([
    [401, 'unauthorized'],
    [404, 'badStatus'],
  ])('reports status %i as %s', async (status, code) => {
    server.respond = (response) => response.writeHead(status).end();
    await expect(ping()).rejects.toMatchObject({ code });
  });

  it('gives up after 20 seconds', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const reached = stall();
    const failure = ping().catch((error) => error);
    await reached;
    vi.advanceTimersByTime(20_000);
    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  it.each(['untrusted', 'wrongName'])('refuses the %s certificate', async (kind) => {
    const other = await startHttpsServer((await testCertificates())[kind]);
    onTestFinished(other.stop);
    await expect(ping({ url: other.url })).rejects.toMatchObject({ code: 'unreachable' });
    expect(other.requests).toEqual([]);
  });
});

describe('the secret', () => {
  it('is kept, replaced and removed in the keychain', async () => {
    const stored = () => [...secrets.items.values()];
    await save({ secret: 'first' });
    await save({ url: `${server.url}/v2` });
    expect(stored()).toEqual(['first']);
    await save({ secret: 'second' });
    expect(stored()).toEqual(['second']);
    await save({ removeSecret: true });
    expect(stored()).toEqual([]);
    await ask();
    expect(server.requests[0].headers).not.toHaveProperty('authorization');
  });

  it('never goes to another host, even by way of a cleared URL', async () => {
    const other = await startHttpsServer();
    onTestFinished(other.stop);
    await save({ secret: 'token' });
    await expect(ping({ url: other.url })).rejects.toThrow('secretNeeded');
    await expect(save({ url: other.url })).rejects.toThrow('secretNeeded');
    await save({ enabled: false, url: '' });
    await ping({ url: other.url });
    expect(other.requests.map(({ headers }) => headers.authorization)).toEqual([undefined]);
  });

  it('changes nothing when the keychain is unavailable', async () => {
    secrets.unavailable = true;
    await expect(save({ secret: 'token' })).rejects.toMatchObject({ code: 'keychainUnavailable' });
    expect(await archive.settings.server.read()).toMatchObject({ enabled: false, url: null });
  });
});
