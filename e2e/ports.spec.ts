// The port contracts on the preview's adapters. Each call is passed into the page, and back.
import { SocketError } from '@mailsearch/core/ports';
import { DATABASE_CONTRACT } from '@mailsearch/testkit/port-contracts/database';
import { SECRETS_CONTRACT } from '@mailsearch/testkit/port-contracts/secrets';
import { SOCKET_CONTRACT } from '@mailsearch/testkit/port-contracts/socket';
import { APP } from '@mailsearch/tools/build/paths';
import { build } from 'esbuild';
import { test } from './support/fixtures';

const ADAPTERS = ['database', 'secrets', 'socket']
  .map((name) => `export * from './src/services/${name}.web';`)
  .join('\n');

test.beforeEach(async ({ page }) => {
  const { outputFiles } = await build({
    stdin: { contents: ADAPTERS, resolveDir: APP },
    alias: { '@mailsearch/core': '@mailsearch/core/ports' },
    absWorkingDir: APP,
    bundle: true,
    write: false,
    globalName: 'adapters',
  });
  // A page of the preview's origin without the app, which would hold the database.
  await page.goto('/answer-script.json');
  await page.addScriptTag({ content: outputFiles[0].text });
});

/** An object with these methods, each run on the handle's object in the page. */
function remote(handle, methods) {
  const call = (method, args) =>
    handle.evaluate((target, [method, args]) => target[method](...args), [method, args]);
  return Object.fromEntries(methods.map((method) => [method, (...args) => call(method, args)]));
}

for (const [name, check] of DATABASE_CONTRACT) {
  test(`the database ${name}`, ({ page }) =>
    check(async () =>
      remote(await page.evaluateHandle('adapters.openDatabase()'), [
        'query',
        'exec',
        'erase',
        'close',
      ]),
    ));
}

for (const [name, check] of SECRETS_CONTRACT) {
  test(`the secret store ${name}`, async ({ page }) =>
    check(
      remote(await page.evaluateHandle('adapters.secrets'), ['get', 'set', 'remove', 'clear']),
    ));
}

for (const [name, check] of SOCKET_CONTRACT) {
  test(`the socket ${name}`, async ({ page }) => {
    const listeners = [];
    await page.exposeFunction('onData', (id, bytes) =>
      listeners[id].onData(Uint8Array.from(bytes)),
    );
    await page.exposeFunction('onEnd', (id, code) => listeners[id].onEnd(new SocketError(code)));

    const openInPage = ([address, id, closedAtOnce]) => {
      const socket = window.adapters.openSocket(address, {
        onData: (bytes) => window.onData(id, bytes),
        onEnd: (error) => window.onEnd(id, error.code),
      });
      if (closedAtOnce) socket.close();
      return socket;
    };

    await check((address, listener) => {
      const id = listeners.push(listener) - 1;
      let closed = false;
      // Opened a moment later, so that a close in the same tick is also one in the page.
      const socket = Promise.resolve()
        .then(() => page.evaluateHandle(openInPage, [address, id, closed]))
        .then((handle) => remote(handle, ['write', 'close']));
      return {
        write: async (bytes) => (await socket).write(bytes),
        async close() {
          closed = true;
          await (await socket).close();
        },
      };
    });
  });
}
