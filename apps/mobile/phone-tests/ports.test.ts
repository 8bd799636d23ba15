import { testCertificates } from '@mailsearch/testkit/certificates';
import { ANSWERER_CONTRACT } from '@mailsearch/testkit/port-contracts/answerer';
import { DATABASE_CONTRACT } from '@mailsearch/testkit/port-contracts/database';
import { FETCH_CONTRACT } from '@mailsearch/testkit/port-contracts/fetch';
import { SECRETS_CONTRACT } from '@mailsearch/testkit/port-contracts/secrets';
import { SOCKET_CONTRACT } from '@mailsearch/testkit/port-contracts/socket';
import { DeviceEventEmitter } from 'react-native';
import { openPorts } from '@/services/open-ports';
import { model } from './native/on-device-model';
import { network } from './native/tcp-sockets';

test.each(DATABASE_CONTRACT)('the database %s', (_, check) =>
  check(async () => (await openPorts()).database),
);

test.each(SOCKET_CONTRACT)('the socket %s', async (_, check) => {
  network.ca = (await testCertificates()).ca;
  await check((await openPorts()).openSocket);
  expect(DeviceEventEmitter.listenerCount('data')).toBe(0);
});

test.each(SECRETS_CONTRACT)('the keychain %s', async (_, check) =>
  check((await openPorts()).secrets),
);

test.each(FETCH_CONTRACT)('fetch %s', async (_, check) => check((await openPorts()).fetch));

test.each(ANSWERER_CONTRACT)('the answerer %s', async (_, check) => {
  const { answerer } = await openPorts();
  await check((script) => {
    model.status = async () => script.unavailable ?? 'available';
    model.generate = async (prompt) => {
      if (script.reply) return script.reply(prompt);
      throw Object.assign(new Error(), { code: `ERR_${script.error?.toUpperCase() ?? 'FAILED'}` });
    };
    return answerer;
  });
});
