import { SocketError, type OpenSocket, type SocketFailure } from '@mailsearch/core';

/** A browser cannot open TCP connections, so the preview's relay (tools/preview) does it. */
export const openSocket: OpenSocket = ({ host, port, tls }, listener) => {
  const query = new URLSearchParams({ host, port: String(port), tls: String(tls) });
  const relay = new WebSocket(`ws://${location.host}/relay?${query}`);
  relay.binaryType = 'arraybuffer';
  relay.onmessage = (event: MessageEvent<ArrayBuffer>) =>
    listener.onData(new Uint8Array(event.data));
  // The relay gives the failure as its reason for closing. No reason means no relay.
  relay.onclose = ({ reason }) =>
    listener.onEnd(new SocketError((reason as SocketFailure | '') || 'offline'));

  return {
    write: (bytes) => relay.send(bytes as Uint8Array<ArrayBuffer>),
    close() {
      relay.onmessage = null;
      relay.onclose = null;
      relay.close();
    },
  };
};
