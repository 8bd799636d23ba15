// Follows TcpSockets.m and the patched TcpSocketModule.java of react-native-tcp-socket.
import net from 'node:net';
import tls from 'node:tls';
import { DeviceEventEmitter, Platform } from 'react-native';

const secureTransport = (status) =>
  `The operation couldn’t be completed. (kCFStreamErrorDomainSSL error ${status}.)`;

/** Each system's wording for the error that Node reports. */
const ERRORS = Platform.select({
  ios: {
    ECONNREFUSED: 'Connection refused',
    ERR_TLS_CERT_ALTNAME_INVALID: secureTransport(-9843),
    DEPTH_ZERO_SELF_SIGNED_CERT: secureTransport(-9807),
    ERR_SSL_WRONG_VERSION_NUMBER: secureTransport(-9847),
  },
  android: {
    ECONNREFUSED: 'java.net.ConnectException: connect failed: ECONNREFUSED (Connection refused)',
    ERR_TLS_CERT_ALTNAME_INVALID:
      'javax.net.ssl.SSLHandshakeException: No subjectAltNames on the certificate match',
    DEPTH_ZERO_SELF_SIGNED_CERT:
      'javax.net.ssl.SSLHandshakeException: java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
    ERR_SSL_WRONG_VERSION_NUMBER: 'javax.net.ssl.SSLException: Unable to parse TLS packet header',
  },
});
const OFFLINE = Platform.select({
  ios: 'nodename nor servname provided, or not known',
  android: 'java.net.UnknownHostException: Unable to resolve host',
});

export const network = {
  /** Stands for the system's roots. */
  ca: undefined as string | undefined,
  airplaneMode: false,
};

const sockets = new Map<number, net.Socket>();
const pendingTls = new Map();
const emit = (event, id, details = {}) => DeviceEventEmitter.emit(event, { id, ...details });

function open(id, host, port) {
  if (host !== '127.0.0.1') throw new Error(`A test tried to reach ${host}`);
  if (network.airplaneMode) return new net.Socket().destroy(new Error(OFFLINE));
  const options = pendingTls.get(id);
  if (!options) return net.connect(port, host);
  const rejectUnauthorized = options.rejectUnauthorized !== false && !options.ca;
  return tls.connect({ host, port, ca: network.ca, rejectUnauthorized });
}

/** A socket that closed after the test's end would call into a torn-down React Native. */
export function dropSockets() {
  for (const socket of sockets.values()) socket.removeAllListeners('close').destroy();
}

export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  startTLS: (id, options) => pendingTls.set(id, options),
  connect(id, host, port) {
    const socket = open(id, host, port);
    sockets.set(id, socket);
    socket.on(pendingTls.has(id) ? 'secureConnect' : 'connect', () =>
      emit('connect', id, { connection: {} }),
    );
    socket.on('data', (data) => emit('data', id, { data: data.toString('base64') }));
    socket.on('error', (error) =>
      emit('error', id, { error: ERRORS[error.code] ?? error.message }),
    );
    socket.on('close', (hadError) => emit('close', id, { hadError }));
    if (Platform.OS === 'android') socket.on('end', () => emit('end', id));
  },
  write(id, base64, msgId) {
    sockets.get(id).write(Buffer.from(base64, 'base64'), () => emit('written', id, { msgId }));
  },
  end: (id) => sockets.get(id).destroy(),
  destroy: (id) => sockets.get(id).destroy(),
};
