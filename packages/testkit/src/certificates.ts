import { generate } from 'selfsigned';

/** In PEM. */
export interface ServerCertificate {
  cert: string;
  key: string;
}

export interface TestCertificates {
  /** The throwaway authority's certificate, in PEM. Its key is never kept. */
  ca: string;
  /** Signed by `ca`, for localhost and 127.0.0.1. */
  trusted: ServerCertificate;
  /** Signed by `ca`, for another host. */
  wrongName: ServerCertificate;
  /** For localhost and 127.0.0.1, but signed by itself. */
  untrusted: ServerCertificate;
}

type Extensions = NonNullable<Parameters<typeof generate>[1]>['extensions'];

const THIS_MACHINE: Extensions = [
  {
    name: 'subjectAltName',
    altNames: [
      { type: 2, value: 'localhost' },
      { type: 7, ip: '127.0.0.1' },
    ],
  },
];
const ANOTHER_HOST: Extensions = [
  { name: 'subjectAltName', altNames: [{ type: 2, value: 'other.example.com' }] },
];
const AUTHORITY: Extensions = [{ name: 'basicConstraints', cA: true, critical: true }];

async function issue(
  name: string,
  extensions: Extensions,
  ca?: ServerCertificate,
): Promise<ServerCertificate> {
  const { cert, private: key } = await generate([{ name: 'commonName', value: name }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions,
    ca,
  });
  return { cert, key };
}

async function issueAll(): Promise<TestCertificates> {
  const authority = await issue('Throwaway test authority', AUTHORITY);
  return {
    ca: authority.cert,
    trusted: await issue('localhost', THIS_MACHINE, authority),
    wrongName: await issue('other.example.com', ANOTHER_HOST, authority),
    untrusted: await issue('localhost', THIS_MACHINE),
  };
}

let certificates: Promise<TestCertificates> | undefined;

/** Made once in each process, so all of its test servers share one authority. */
export function testCertificates(): Promise<TestCertificates> {
  return (certificates ??= issueAll());
}
