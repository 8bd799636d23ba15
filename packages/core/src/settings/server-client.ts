import type { AxiosError } from 'axios';
import type { DayRange } from '../model';
import { withinTimeLimit } from '../time-limit';
import { serverReply, type ServerReply } from './server-reply';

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

interface Endpoint {
  url: string;
  secret: string | null;
}

export interface ServerQuestion {
  question: string;
  range: DayRange | null;
  excerpts: { id: string; text: string; changedBy?: string }[];
}

interface ServerClient {
  ask(endpoint: Endpoint, question: ServerQuestion, signal: AbortSignal): Promise<ServerReply>;
  ping(endpoint: Endpoint): Promise<void>;
}

const MAX_REPLY_BYTES = 65_536;

class ReplyTooLargeError extends Error {}

/** Null as soon as the body passes the limit. */
async function readUpToLimit({ body }: Response): Promise<string | null> {
  const reader = body?.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let size = 0;
  for (;;) {
    const chunk = (await reader?.read())?.value;
    if (!chunk) return text + decoder.decode();
    size += chunk.length;
    if (size > MAX_REPLY_BYTES) return null;
    text += decoder.decode(chunk, { stream: true });
  }
}

/**
 * The `fetch` that axios is given. It limits the reply itself, because on a phone axios measures
 * one only after reading all of it.
 */
function guardFetch(fetch: typeof globalThis.fetch): typeof globalThis.fetch {
  return async (input) => {
    const request = input as Request;
    // On iOS, cancelling the body would leave the download running.
    const connection = new AbortController();
    request.signal.addEventListener('abort', () => connection.abort());
    if (request.signal.aborted) connection.abort();

    const response = await fetch(request, {
      // A redirect would send the excerpts elsewhere, and a cookie would outlive "Delete all".
      redirect: 'error',
      credentials: 'omit',
      signal: connection.signal,
    });
    const text = await readUpToLimit(response);
    if (text !== null) return new Response(text || null, { status: response.status });
    connection.abort();
    throw new ReplyTooLargeError();
  };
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
      const reply = serverReply.safeParse(await post(endpoint, question, signal));
      if (!reply.success) throw new ServerError('badReply');
      return reply.data;
    },
    async ping(endpoint) {
      const reached = await withinTimeLimit((signal) =>
        post(endpoint, { ping: true }, signal).then(() => true),
      );
      if (!reached) throw new ServerError('timeout');
    },
  };
}
