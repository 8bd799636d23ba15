import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { Agent } from 'undici';
import { testCertificates, type ServerCertificate } from './certificates';
import { listenOnLoopback, LOOPBACK } from './loopback';

export interface HttpsServer {
  url: string;
  /** Every request so far, with its JSON body parsed. */
  requests: { method?: string; path?: string; headers: IncomingHttpHeaders; body: unknown }[];
  respond(response: ServerResponse): void;
  /** Node's own fetch, trusting the throwaway authority. */
  fetch: typeof fetch;
  stop(): Promise<void>;
}

/** A stand-in for the server that an owner runs, on a free loopback port. */
export async function startHttpsServer(certificate?: ServerCertificate): Promise<HttpsServer> {
  const { ca, trusted } = await testCertificates();
  const http = createServer(async (request, response) => {
    const { method, url: path, headers } = request;
    const body = await text(request);
    server.requests.push({ method, path, headers, body: body && JSON.parse(body) });
    server.respond(response);
  });
  const { port, stop } = await listenOnLoopback((socket) => http.emit('connection', socket), {
    certificate: certificate ?? trusted,
  });
  const trust = { dispatcher: new Agent({ connect: { ca } }) };
  const server: HttpsServer = {
    url: `https://${LOOPBACK}:${port}/ask`,
    requests: [],
    respond: (response) => response.end(),
    fetch: (input, init) => fetch(input, { ...init, ...trust } as RequestInit),
    stop,
  };
  return server;
}
