import { fromBase64 } from '@exodus/bytes/base64.js';
import { guardSocket, type OpenSocket } from '@mailsearch/core';
import TcpSocket from 'react-native-tcp-socket';
import { readSocketFailure } from './socket-failure';

/** Only frees the native thread. The core's own limits are shorter. */
const CONNECT_TIMEOUT_MS = 60_000;

export const openPhoneSocket: OpenSocket = ({ host, port, tls }, listener) => {
  // Never add `ca`: on iOS it turns all certificate checks off.
  const options = { host, port, connectTimeout: CONNECT_TIMEOUT_MS };
  const socket = tls ? TcpSocket.connectTLS(options) : new TcpSocket.Socket().connect(options);
  const { isOpen, close, end } = guardSocket(socket, listener);

  // With our patch this passes on the native side's own text, which the library is slow to decode.
  socket.setEncoding('base64');
  socket.on('data', (data) => {
    if (isOpen()) listener.onData(fromBase64(String(data)));
  });
  socket.on('error', (error) => end(readSocketFailure(String(error))));
  socket.on('close', () => end('dropped'));

  return {
    write(bytes) {
      if (isOpen()) socket.write(bytes);
    },
    close,
  };
};
