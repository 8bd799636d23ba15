const MAX_REPLY_BYTES = 65_536;

export class ReplyTooLargeError extends Error {}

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
export function guardFetch(fetch: typeof globalThis.fetch): typeof globalThis.fetch {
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
