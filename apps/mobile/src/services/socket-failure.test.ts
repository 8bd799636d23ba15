import { expect, test } from 'vitest';
import { readSocketFailure } from './socket-failure';

test.each([
  ['java.net.UnknownHostException: Unable to resolve host "PKIX.example"', 'hostNotFound'],
  ['nodename nor servname provided, or not known', 'hostNotFound'],
  ['java.net.ConnectException: connect failed: ENETUNREACH (Network is unreachable)', 'offline'],
  ['No route to host', 'offline'],
  ['java.net.SocketTimeoutException: failed to connect to a.example after 60000ms', 'timeout'],
  ['Attempt to connect to host timed out', 'timeout'],
  ['javax.net.ssl.SSLHandshakeException: Chain validation failed', 'certificateUntrusted'],
  ['操作を完了できませんでした。（kCFStreamErrorDomainSSLエラー-9814）', 'certificateUntrusted'],
  ['The operation couldn’t be completed. (kCFStreamErrorDomainSSL error -9806.)', 'dropped'],
  ['javax.net.ssl.SSLHandshakeException: Connection closed by peer', 'dropped'],
  ['java.net.SocketException: Software caused connection abort', 'dropped'],
])('reads "%s" as %s', (description, failure) => {
  expect(readSocketFailure(description)).toBe(failure);
});
