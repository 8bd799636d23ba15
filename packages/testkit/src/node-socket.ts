import { guardSocket, type OpenSocket, type SocketFailure } from '@mailsearch/core/ports';
import net from 'node:net';
import tls from 'node:tls';

const FAILURES: Record<string, SocketFailure> = {
  ENOTFOUND: 'hostNotFound',
  EAI_AGAIN: 'offline',
  ENETDOWN: 'offline',
  ENETUNREACH: 'offline',
  EHOSTUNREACH: 'offline',
  ECONNREFUSED: 'refused',
  ETIMEDOUT: 'timeout',
  ERR_TLS_CERT_ALTNAME_INVALID: 'certificateWrongName',
};

function failureOf({ code = '' }: NodeJS.ErrnoException, socket: net.Socket): SocketFailure {
  const failure = FAILURES[code];
  if (failure) return failure;
  if (!(socket instanceof tls.TLSSocket) || socket.authorized) return 'dropped';
  if (socket.authorizationError) return 'certificateUntrusted';
  return code.startsWith('ERR_SSL_') || code === 'EPROTO' ? 'notTls' : 'dropped';
}

/** Opens sockets with Node. `ca` is a PEM certificate to trust beside Node's own roots. */
export function createNodeSocketOpener({ ca }: { ca?: string } = {}): OpenSocket {
  const secureContext = tls.createSecureContext(ca ? { ca: [...tls.rootCertificates, ca] } : {});

  return ({ host, port, tls: secure }, listener) => {
    const servername = net.isIP(host) ? undefined : host;
    // Stated, so that NODE_TLS_REJECT_UNAUTHORIZED cannot turn the check off.
    const socket = secure
      ? tls.connect({ host, port, servername, secureContext, rejectUnauthorized: true })
      : net.connect({ host, port });
    const { isOpen, close, end } = guardSocket(socket, listener);

    socket.setNoDelay(true);
    // A plain view, as on a phone: the core must not come to rely on Buffer's methods.
    socket.on('data', (data) => {
      if (isOpen()) listener.onData(new Uint8Array(data.buffer, data.byteOffset, data.length));
    });
    socket.on('error', (error) => end(failureOf(error, socket)));
    socket.on('close', () => end('dropped'));
    return { write: (bytes) => void socket.write(bytes), close };
  };
}
