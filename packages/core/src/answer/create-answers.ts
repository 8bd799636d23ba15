import { AnswererError, type Answerer } from '../ports';
import type { MailSearch } from '../search/mail-search';
import type { SearchResult } from '../search/search-result';
import type { AiSetting } from '../settings/ai-setting';
import type { ServerIntegration } from '../settings/server-integration';
import type { Answer, AnswerRoute, Answers } from './answers';
import { excerptOf } from './excerpts';
import { fitPrompt, type PromptInput } from './prompt';
import { readReply } from './reply';
import type { ServerClient } from './server-client';
import { shortId } from './source-ids';
import { findSupport } from './support';
import { withinTimeLimit } from './time-limit';

/** How many of the top results a model or server gets to see. */
export const OFFERED_MESSAGES = 5;

interface Dependencies {
  search: MailSearch;
  answerer: Answerer;
  client: ServerClient;
  ai: AiSetting;
  server: ServerIntegration;
}

export function createAnswers({ search, answerer, client, ai, server }: Dependencies): Answers {
  async function route(): Promise<AnswerRoute> {
    if ((await server.read()).enabled) return { via: 'server' };
    const { enabled, availability } = await ai.status();
    if (!enabled || !availability) return { via: 'none', reason: 'disabled' };
    return availability.available
      ? { via: 'device' }
      : { via: 'none', reason: availability.reason };
  }

  async function askDevice(input: PromptInput, signal: AbortSignal): Promise<string> {
    const prompt = fitPrompt(input);
    try {
      return await answerer.answer(prompt.text, signal);
    } catch (error) {
      const overflowed = error instanceof AnswererError && error.code === 'overflow';
      if (!overflowed || signal.aborted) throw error;
      return answerer.answer(fitPrompt(input, prompt.excerptTokens / 2).text, signal);
    }
  }

  async function askServer(input: PromptInput, signal: AbortSignal): Promise<string> {
    const endpoint = await server.endpoint();
    if (!endpoint) return '';
    const { text: question, range } = input.search;
    const excerpts = input.excerpts.map((it, index) => ({ id: shortId(index), text: it.bodyText }));
    return client.ask(endpoint, { question, range, excerpts }, signal);
  }

  async function make(found: SearchResult, now: Date, signal: AbortSignal): Promise<Answer | null> {
    const { via } = await route();
    if (via === 'none') return null;
    const resultIds = found.results.map((result) => result.id);
    const messages = await search.messages(resultIds.slice(0, OFFERED_MESSAGES));
    if (messages.length === 0 || signal.aborted) return null;

    const excerpts = messages.map((message) => excerptOf(message, found.focus));
    const ask = via === 'server' ? askServer : askDevice;
    const reply = readReply(await ask({ search: found, excerpts, now }, signal), {
      messageIds: [...messages.map(({ id }) => id), ...resultIds.slice(OFFERED_MESSAGES)],
      excerpts: excerpts.map(({ subject, bodyText }) => `${subject}\n${bodyText}`),
    });
    if (!reply) return null;

    const closestMatchOnly = reply.sources.length === 0;
    const sources = (closestMatchOnly ? [0] : reply.sources).flatMap((at) => messages[at] ?? []);
    return {
      text: reply.text,
      madeBy: via,
      scripted: via === 'device' && answerer.scripted,
      closestMatchOnly,
      ...findSupport(reply.text, sources, found.focus, now),
    };
  }

  return {
    route,
    async answer(found, now, cancel) {
      if (found.kind !== 'lookup' || found.results.length === 0) return null;
      // Whatever went wrong, the card hides and the list stays.
      return withinTimeLimit((signal) => make(found, now, signal), cancel).catch(() => null);
    },
  };
}
