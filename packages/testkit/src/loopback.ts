import { once } from 'node:events';
import net, { type AddressInfo } from 'node:net';
import tls from 'node:tls';
import type { ServerCertificate } from './certificates';

export const LOOPBACK = '127.0.0.1';

export interface LoopbackOptions {
  /** A free one by default. */
  port?: number;
  /** Without it the server speaks no TLS. */
  certificate?: ServerCertificate;
}

export interface LoopbackServer {
  port: number;
  /** Also ends the open connections. */
  stop(): Promise<void>;
}

export async function listenOnLoopback(
  serve: (socket: net.Socket) => void,
  { port = 0, certificate }: LoopbackOptions = {},
): Promise<LoopbackServer> {
  function accept(socket: net.Socket): void {
    // A client may hang up at any moment.
    socket.on('error', () => socket.destroy());
    serve(socket);
  }

  const sockets = new Set<net.Socket>();
  const server = certificate ? tls.createServer(certificate, accept) : net.createServer(accept);
  server.on('connection', (socket: net.Socket) => {
    socket.setNoDelay(true);
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK), 'listening');
  return {
    port: (server.address() as AddressInfo).port,
    async stop() {
      for (const socket of sockets) socket.destroy();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

/** A loopback port on which nothing listens. */
export async function freePort(): Promise<number> {
  const server = await listenOnLoopback(() => {});
  await server.stop();
  return server.port;
}
