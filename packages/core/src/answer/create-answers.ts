import { AnswererError, type Ports } from '../ports';
import type { MailSearch } from '../search/mail-search';
import type { SearchResult } from '../search/search-result';
import type { AiSetting } from '../settings/ai-setting';
import { ServerError } from '../settings/server-client';
import type { ServerIntegration } from '../settings/server-integration';
import { withinTimeLimit } from '../time-limit';
import type { Answer, AnswerRoute, Answers } from './answers';
import { excerptText } from './excerpts';
import { offerFor } from './offer';
import { fitPrompt, type PromptInput } from './prompt';
import { readModelReply, readServerReply, type Reply } from './reply';
import { findSupport } from './support';

const BUSY_PAUSE_MS = 1500;
/** Neither system says how long a model stays in memory. */
const STAYS_WARM_MS = 60_000;

interface Dependencies extends Pick<Ports, 'answerer' | 'now' | 'locale'> {
  search: MailSearch;
  ai: AiSetting;
  server: ServerIntegration;
}

export function createAnswers(dependencies: Dependencies): Answers {
  const { search, answerer, ai, server, locale } = dependencies;
  let warmedAt = -Infinity;

  async function route(): Promise<AnswerRoute> {
    if ((await server.read()).enabled) return { via: 'server' };
    const { enabled, availability } = await ai.status();
    if (!enabled || !availability) return { via: 'none', reason: 'disabled' };
    return availability.available
      ? { via: 'device' }
      : { via: 'none', reason: availability.reason };
  }

  /** Asks once more if the model was busy, and once more, with less, if the prompt overflowed. */
  async function generate(input: PromptInput, signal: AbortSignal): Promise<string> {
    const retries = new Set<string>(['busy', 'overflow']);
    for (let prompt = fitPrompt(input); ;) {
      try {
        return await answerer.answer(prompt.text, signal);
      } catch (error) {
        if (!(error instanceof AnswererError && retries.delete(error.code))) throw error;
        if (error.code === 'overflow') prompt = fitPrompt(input, prompt.excerptTokens / 2);
        else await new Promise((resolve) => setTimeout(resolve, BUSY_PAUSE_MS));
        if (signal.aborted) throw error;
      }
    }
  }

  async function askDevice(input: PromptInput, signal: AbortSignal): Promise<Reply | null> {
    const offered = input.offer.map(({ message, excerpt }) => ({
      messageId: message.id,
      text: `${message.subject}\n${excerptText(excerpt)}`,
    }));
    return readModelReply(await generate(input, signal), offered);
  }

  async function askServer(input: PromptInput, signal: AbortSignal): Promise<Reply | null> {
    const { text: question, range } = input.search;
    const excerpts = input.offer.map(({ id, excerpt, changedBy }) => ({
      id,
      text: excerptText(excerpt),
      changedBy,
    }));
    const reply = await server.ask({ question, range, excerpts }, signal);
    return readServerReply(reply, excerpts.length);
  }

  async function make(
    via: Answer['madeBy'],
    found: SearchResult,
    now: Date,
    signal: AbortSignal,
  ): Promise<Answer | null> {
    const offer = await offerFor(search, found);
    if (offer.length === 0 || signal.aborted) return null;
    const ask = via === 'server' ? askServer : askDevice;
    const reply = await ask({ search: found, offer, now }, signal);
    if (!reply) return null;

    const closestMatchOnly = reply.sources.length === 0;
    const sources = (closestMatchOnly ? [0] : reply.sources).map((index) => offer[index]!);
    const asked = { question: found.text, focus: found.focus, now, locale };
    return {
      text: reply.text,
      madeBy: via,
      scripted: via === 'device' && answerer.scripted,
      closestMatchOnly,
      ...findSupport(reply.text, sources, asked),
    };
  }

  return {
    route,

    async warm() {
      const time = dependencies.now().getTime();
      if (Math.abs(time - warmedAt) < STAYS_WARM_MS) return;
      warmedAt = time;
      // A cold model still answers, only later.
      await route()
        .then(({ via }) => (via === 'device' ? answerer.warm() : undefined))
        .catch(() => undefined);
    },

    async answer(found, now, cancel) {
      if (found.kind !== 'lookup' || found.results.length === 0) return null;
      let isServer = false;
      try {
        const made = await withinTimeLimit(async (signal) => {
          const { via } = await route();
          isServer = via === 'server';
          return { answer: via === 'none' ? null : await make(via, found, now, signal) };
        }, cancel);
        if (!made && isServer) throw new ServerError('timeout');
        return made?.answer ?? null;
      } catch (error) {
        if (error instanceof ServerError && !cancel.aborted) throw error;
        return null;
      }
    },
  };
}
