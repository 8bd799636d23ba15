// Jest would leave Node's globals in place. These are what a phone has instead.
const { polyfillGlobal } = require('react-native/Libraries/Utilities/PolyfillFunctions');

const fromReactNative = (name: string) =>
  require(require.resolve(name, { paths: [require.resolve('react-native')] }));

for (const name of ['Headers', 'Request', 'Response']) {
  polyfillGlobal(name, () => fromReactNative('whatwg-fetch')[name]);
}
for (const name of ['AbortController', 'AbortSignal']) {
  polyfillGlobal(name, () => fromReactNative('abort-controller/dist/abort-controller')[name]);
}

// @exodus/bytes chooses its code as it loads. It must see a phone: Hermes, and no Buffer.
const { Buffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined, HermesInternal: {} });
require('@exodus/bytes/base64.js');
require('@exodus/bytes/encoding.js');
Object.assign(globalThis, { Buffer, HermesInternal: undefined });

for (const name of ['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter']) {
  delete Intl[name];
}
