import { composeMail } from '@mailsearch/testkit/compose-mail';
import { demoReply } from '@mailsearch/testkit/demo-reply';
import { openTestArchive } from '@mailsearch/testkit/open-test-archive';
import { createScriptedAnswerer } from '@mailsearch/testkit/scripted-answerer';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { AnswererError } from '../ports';
import { toQueryRun } from './answers';

const NOW = new Date('2025-10-08T09:00:00+09:00');
const PARKING = [
  {
    subject: 'Parking contract',
    text: 'Hello.\nSign the parking contract on 10/9.\nIt costs 24200円.',
  },
  { from: 'desk@example.org', subject: 'Notice', text: 'Visitor parking is free.' },
];

async function setUp(script, mails = PARKING, traits = {}) {
  const answerer = Object.assign(createScriptedAnswerer(script), traits);
  const archive = await openTestArchive({ answerer, now: () => NOW });
  onTestFinished(archive.close);
  const messages = [];
  for (const mail of mails) messages.push(await archive.addMail(composeMail(mail)));
  async function ask(question = 'parking contract', signal = new AbortController().signal) {
    return archive.answers.answer(await archive.search.find(question, NOW), NOW, signal);
  }
  return { archive, answerer, messages, ask };
}

const passageOf = ({ bodyText }, { passage }) => bodyText.slice(passage.start, passage.end);

afterEach(() => vi.useRealTimers());

describe('who answers', () => {
  it.each(['notSupported', 'turnedOff', 'downloading'])('nobody, if %s', async (reason) => {
    const { archive, answerer, ask } = await setUp({ unavailable: reason });
    expect(await archive.answers.route()).toEqual({ via: 'none', reason });
    expect([await ask(), answerer.prompts]).toEqual([null, []]);
  });

  it('the device, until the toggle is turned off', async () => {
    const { archive, ask } = await setUp({ reply: 'Yes.' });
    expect(await archive.answers.route()).toEqual({ via: 'device' });
    await archive.settings.ai.setEnabled(false);
    expect(await archive.answers.route()).toEqual({ via: 'none', reason: 'disabled' });
    expect(await ask()).toBeNull();
  });

  it('leaves a model that needs consent untouched until the toggle is turned on', async () => {
    const model = {
      needsConsent: true,
      isAvailable: vi.fn(async () => ({ available: true })),
      prepare: vi.fn(() => new Promise(() => undefined)),
    };
    const { archive, ask } = await setUp({ reply: 'Yes.' }, PARKING, model);
    expect(await archive.settings.ai.status()).toMatchObject({
      enabled: false,
      availability: null,
    });
    expect(await ask()).toBeNull();
    expect([model.isAvailable.mock.calls, model.prepare.mock.calls]).toEqual([[], []]);
    await archive.settings.ai.setEnabled(true);
    expect(model.prepare).toHaveBeenCalledOnce();
    expect(await ask()).toMatchObject({ text: 'Yes.' });
  });

  it('nobody for a schedule, whose stars are the messages it quotes', async () => {
    const { archive, answerer, messages, ask } = await setUp({ reply: 'Yes.' });
    expect([await ask("tomorrow's plans"), await ask('zzzzqqqq')]).toEqual([null, null]);
    expect(answerer.prompts).toEqual([]);
    const run = toQueryRun(await archive.search.find("tomorrow's plans", NOW), null);
    expect(run).toMatchObject({ sourceIds: [messages[0].id], answer: null, answerSource: 'none' });
  });
});

describe('the answer', () => {
  it('has the sources that the reply names', async () => {
    const { messages, ask } = await setUp({ reply: 'Visitors park for free.\nSources: m2, m4' });
    const answer = await ask();
    expect(answer).toMatchObject({
      text: 'Visitors park for free.',
      madeBy: 'device',
      scripted: true,
      closestMatchOnly: false,
      sources: [{ message: { id: messages[1].id } }],
    });
    expect(passageOf(messages[1], answer.sources[0])).toContain('Visitor parking is free');
  });

  it('falls back on the closest match', async () => {
    const { messages, ask } = await setUp({ reply: 'Not in this mail.' });
    expect(await ask()).toMatchObject({
      closestMatchOnly: true,
      sources: [{ message: { id: messages[0].id } }],
    });
  });

  it('points at the line that holds its facts, however they are spelled', async () => {
    const { messages, ask } = await setUp({ reply: 'The parking contract is ¥24,200. [1]' });
    const { sources, unverified } = await ask();
    expect([passageOf(messages[0], sources[0]), unverified]).toEqual(['It costs 24200円.', []]);
  });

  it('marks a fact that only an unnamed message holds', async () => {
    const { ask } = await setUp({ reply: 'Sign on October 9. [2]' });
    const { text, unverified } = await ask();
    expect(unverified.map(({ start, end }) => text.slice(start, end))).toEqual(['October 9']);
  });

  it.each([
    ['en', 'When do I sign the parking contract?', 'October 17 at 2:00 PM'],
    ['en', 'How much is the parking fee?', '$185'],
    ['ja', '駐車場の料金はいくら？', '16,500円'],
    ['ja', '電気料金はいくら？', '8,640円'],
  ])(
    'of the %s demo to %j gives the fact, and opens on its line',
    async (language, question, fact) => {
      const { archive, ask } = await setUp({ reply: demoReply }, []);
      await archive.sample.load(language);
      const text = expect.stringContaining(fact);
      const answer = await ask(question);
      expect(answer).toMatchObject({ text, closestMatchOnly: false, unverified: [] });
      const [source] = await archive.search.messages([answer.sources[0].message.id]);
      expect(passageOf(source, answer.sources[0])).toBe(answer.text);
    },
  );
});

describe('warming', () => {
  it('loads the model once for a run of keys, and again after a minute', async () => {
    let now = NOW;
    const warm = vi.fn(() => Promise.reject(new Error('Out of memory')));
    const answerer = { ...createScriptedAnswerer({ reply: 'Yes.' }), warm };
    const { answers, close } = await openTestArchive({ answerer, now: () => now });
    onTestFinished(close);
    await Promise.all([answers.warm(), answers.warm(), answers.warm()]);
    expect(warm).toHaveBeenCalledOnce();
    now = new Date(NOW.getTime() + 60_000);
    await answers.warm();
    expect(warm).toHaveBeenCalledTimes(2);
  });

  it.each([
    ['before consent', { reply: 'Yes.' }, true],
    ['while it downloads', { unavailable: 'downloading' }, false],
  ])('leaves the model alone %s', async (_, script, needsConsent) => {
    const { archive, answerer } = await setUp(script, [], { needsConsent, warm: vi.fn() });
    await archive.answers.warm();
    expect(answerer.warm).not.toHaveBeenCalled();
  });
});

describe('a model that fails', () => {
  it.each([
    [1, 'Yes.'],
    [2, undefined],
  ])('is asked just once more, after a pause, if it is busy %i times', async (times, text) => {
    const answer = vi.fn(async () => {
      if (answer.mock.calls.length <= times) throw new AnswererError('busy');
      return 'Yes.';
    });
    const { ask } = await setUp({ reply: '' }, PARKING, { answer });
    vi.useFakeTimers();
    const asked = ask();
    await vi.advanceTimersByTimeAsync(1000);
    expect(answer).toHaveBeenCalledOnce();
    await vi.advanceTimersByTimeAsync(10_000);
    expect([(await asked)?.text, answer.mock.calls.length]).toEqual([text, 2]);
  });

  it.each(['refused', 'failed'])('gives no answer and is not asked again: %s', async (error) => {
    const { answerer, ask } = await setUp({ error });
    expect([await ask(), answerer.prompts.length]).toEqual([null, 1]);
  });

  it('is asked once more, with less, after an overflow', async () => {
    const mails = [{ text: `${'Lorem ipsum dolor.\n'.repeat(200)}The parking fee is $185.` }];
    const { answerer, ask } = await setUp({ error: 'overflow' }, mails);
    expect(await ask()).toBeNull();
    const [first, second, third] = answerer.prompts;
    expect(second.length).toBeLessThan(first.length - 500);
    expect([second.includes('$185'), third]).toEqual([true, undefined]);
  });

  it('has 20 seconds for both attempts together, and is then told to stop', async () => {
    const signals = [];
    const answer = (_, signal) =>
      new Promise((resolve, reject) => {
        const isFirst = signals.push(signal) === 1;
        setTimeout(
          () => (isFirst ? reject(new AnswererError('overflow')) : resolve('Late.')),
          15_000,
        );
      });
    const { ask } = await setUp({ timeout: true }, PARKING, { answer });
    vi.useFakeTimers();
    const settled = vi.fn();
    void ask().then(settled);
    await vi.advanceTimersByTimeAsync(19_999);
    expect([settled.mock.calls, signals.length]).toEqual([[], 2]);
    await vi.advanceTimersByTimeAsync(1);
    expect([settled.mock.calls, signals[1].aborted]).toEqual([[[null]], true]);
  });

  it('is not waited for once the question is cancelled', async () => {
    const { answerer, ask } = await setUp({ timeout: true });
    const cancel = new AbortController();
    const answer = ask('parking', cancel.signal);
    await vi.waitUntil(() => answerer.prompts.length === 1);
    cancel.abort();
    expect(await answer).toBeNull();
    expect([await ask('parking', cancel.signal), answerer.prompts.length]).toEqual([null, 1]);
  });
});
