import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { OpenSocket } from '@mailsearch/core/ports';
import type { Script } from '@mailsearch/testkit/scripted-answerer';
import { LOOPBACK } from '@mailsearch/testkit/loopback';
import sirv from 'sirv';
import { WebSocketServer } from 'ws';
import { readAddress, relay } from './relay';

export interface PreviewOptions {
  /** The folder that `buildSite` made. */
  site: string;
  /** 0 takes a free one. */
  port: number;
  openSocket: OpenSocket;
  /** What the page's stand-in for the device model does. It is unavailable by default. */
  answers?: Script | 'demo';
}

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

/** Another site can point its own name at loopback, but the browser then sends that name. */
function namesLoopback({ headers }: IncomingMessage): boolean {
  return /^(localhost|127\.0\.0\.1)(:\d+)?$/.test(headers.host ?? '');
}

/** Browsers let any site open a WebSocket, so the relay has to check who asks. */
function comesFromPreview(request: IncomingMessage): boolean {
  return namesLoopback(request) && request.headers.origin === `http://${request.headers.host}`;
}

export async function startPreviewServer(options: PreviewOptions): Promise<PreviewServer> {
  const serveFile = sirv(options.site, {
    single: true,
    // Expo keeps library assets under their pnpm path, which has a dot folder in it.
    dotfiles: true,
    etag: true,
    setHeaders: (response) => response.setHeader('Cache-Control', 'no-cache'),
  });
  const server = createServer((request, response) => {
    if (!namesLoopback(request)) {
      response.writeHead(403).end('Open the preview as localhost or 127.0.0.1.');
    } else if (request.url === '/answer-script.json') {
      response.writeHead(200, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
      response.end(JSON.stringify(options.answers ?? { unavailable: 'notSupported' }));
    } else {
      serveFile(request, response);
    }
  });

  const pages = new WebSocketServer({ noServer: true });
  server.on('upgrade', (request, socket, head) => {
    socket.on('error', () => socket.destroy());
    const [path, query] = (request.url ?? '').split('?');
    const address = path === '/relay' && readAddress(new URLSearchParams(query));
    if (!address || !comesFromPreview(request)) {
      socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');
      return;
    }
    pages.handleUpgrade(request, socket, head, (page) => relay(page, address, options.openSocket));
  });

  await once(server.listen(options.port, LOOPBACK), 'listening');
  return {
    url: `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    async close() {
      for (const page of pages.clients) page.terminate();
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
