import { SocketError, type OpenSocket, type SocketFailure } from '@mailsearch/core/ports';
import { testCertificates } from '@mailsearch/testkit/certificates';
import { createNodeSocketOpener } from '@mailsearch/testkit/node-socket';

/** What the relay can reach. Nothing beyond loopback is ever looked up or contacted. */
export interface Network {
  /** Stand-ins by host name: a server's `openSocket`, or the failure to report. */
  hosts: Record<string, OpenSocket | SocketFailure>;
  /** Attempts to leave loopback. Any entry fails the test. */
  strays: string[];
  openSocket: OpenSocket;
}

export function isLoopback(host: string) {
  return host === 'localhost' || host === '127.0.0.1';
}

function failing(failure: SocketFailure): OpenSocket {
  return (_address, listener) => {
    queueMicrotask(() => listener.onEnd(new SocketError(failure)));
    return { write() {}, close() {} };
  };
}

export async function createNetwork(): Promise<Network> {
  const openLoopback = createNodeSocketOpener({ ca: (await testCertificates()).ca });
  const network: Network = {
    hosts: {},
    strays: [],
    openSocket(address, listener) {
      let target = network.hosts[address.host];
      if (!target && !isLoopback(address.host)) {
        network.strays.push(address.host);
        target = 'offline';
      }
      const open = typeof target === 'string' ? failing(target) : (target ?? openLoopback);
      return open(address, listener);
    },
  };
  return network;
}
