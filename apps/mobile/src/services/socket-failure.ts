import type { SocketFailure } from '@mailsearch/core';

/**
 * react-native-tcp-socket reports an error as text: the Java exception on Android, and on iOS the
 * C library's wording or a translated sentence around a Secure Transport status. The first match
 * wins, and those whose text quotes the host name come first.
 */
const FAILURES: [RegExp, SocketFailure][] = [
  [/^java\.net\.UnknownHostException|^nodename nor servname/, 'hostNotFound'],
  [/^java\.net\.SocketTimeoutException|ETIMEDOUT|timed out/, 'timeout'],
  [/ECONNREFUSED|Connection refused/, 'refused'],
  [
    /E(NET|HOST)UNREACH|Network is (unreachable|down)|No route to host|^Temporary failure in name/,
    'offline',
  ],
  [/No (subjectAltNames|subject alternative|name matching)|-9843\b/, 'certificateWrongName'],
  [
    /CertPath|PKIX|Chain validation|Unacceptable certificate|-98(07|08|12|13|14|15)\b/,
    'certificateUntrusted',
  ],
  [/WRONG_VERSION_NUMBER|parse TLS packet header|unrecognized SSL message|-98(00|47)\b/, 'notTls'],
];

export function readSocketFailure(description: string): SocketFailure {
  return FAILURES.find(([pattern]) => pattern.test(description))?.[1] ?? 'dropped';
}
