import type { AxiosError } from 'axios';
import type { DayRange } from '../model';
import { guardFetch, ReplyTooLargeError } from './guarded-fetch';
import { asProse, structuredReply } from './reply';
import { withinTimeLimit } from './time-limit';

export type ServerFailure =
  | 'unreachable'
  | 'timeout'
  | 'unauthorized'
  | 'badStatus'
  | 'badReply'
  | 'keychainUnavailable'
  | 'secretMissing';

/** Carries no cause, because axios's errors hold the secret and the excerpts. */
export class ServerError extends Error {
  constructor(readonly code: ServerFailure) {
    super(code);
    this.name = 'ServerError';
  }
}

export interface Endpoint {
  url: string;
  secret: string | null;
}

export interface ServerQuestion {
  question: string;
  range: DayRange | null;
  excerpts: { id: string; text: string }[];
}

export interface ServerClient {
  /** The reply as a model would have written it. */
  ask(endpoint: Endpoint, question: ServerQuestion, signal: AbortSignal): Promise<string>;
  ping(endpoint: Endpoint): Promise<void>;
}

function failureOf(error: AxiosError): ServerFailure {
  const status = error.response?.status;
  if (status) return status === 401 || status === 403 ? 'unauthorized' : 'badStatus';
  return error.cause instanceof ReplyTooLargeError ? 'badReply' : 'unreachable';
}

export function createServerClient(fetch: typeof globalThis.fetch): ServerClient {
  const env = { fetch: guardFetch(fetch) };

  async function post(endpoint: Endpoint, body: object, signal: AbortSignal): Promise<unknown> {
    // Loaded on first use: most owners never need it, and loading it crashes `node --jitless`.
    const { default: axios } = await import('axios');
    try {
      const response = await axios.post(endpoint.url, body, {
        // React Native's default adapter cannot be kept from following redirects.
        adapter: 'fetch',
        env,
        headers: endpoint.secret ? { Authorization: `Bearer ${endpoint.secret}` } : {},
        signal,
      });
      return response.data;
    } catch (error) {
      throw new ServerError(axios.isAxiosError(error) ? failureOf(error) : 'unreachable');
    }
  }

  return {
    async ask(endpoint, question, signal) {
      const reply = structuredReply.safeParse(await post(endpoint, question, signal));
      if (!reply.success) throw new ServerError('badReply');
      return asProse(reply.data);
    },
    async ping(endpoint) {
      const reached = await withinTimeLimit((signal) =>
        post(endpoint, { ping: true }, signal).then(() => true),
      );
      if (!reached) throw new ServerError('timeout');
    },
  };
}
