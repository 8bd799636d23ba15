import type { OpenSocket, ServerAddress } from '@mailsearch/core/ports';
import type { WebSocket } from 'ws';
import { z } from 'zod';

/** From the range of close codes that RFC 6455 leaves to applications. */
const CONNECTION_ENDED = 4000;

const addressSchema = z.object({
  host: z.string().min(1),
  port: z.coerce.number().int().min(1).max(65_535),
  tls: z.stringbool(),
});

export function readAddress(query: URLSearchParams): ServerAddress | undefined {
  return addressSchema.safeParse(Object.fromEntries(query)).data;
}

/** Passes bytes between the page and a mail server. Nothing is kept or logged. */
export function relay(page: WebSocket, address: ServerAddress, openSocket: OpenSocket): void {
  const server = openSocket(address, {
    onData: (bytes) => page.send(bytes),
    onEnd: (error) => page.close(CONNECTION_ENDED, error.code),
  });
  page.on('message', (bytes: Buffer) => server.write(bytes));
  page.on('close', () => server.close());
  page.on('error', () => page.terminate());
}
