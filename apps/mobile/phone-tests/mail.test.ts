// The core's own mail tests again, as a phone would run them: with React Native's Blob, which
// refuses bytes, Expo's TextDecoder, which knows only UTF-8, and each library's build for phones.
jest.mock('vitest', () => require('@jest/globals'));

Object.defineProperties(globalThis, {
  Blob: { value: require('react-native/Libraries/Blob/Blob').default },
  TextDecoder: { value: require('expo/src/winter/TextDecoder').TextDecoder },
});

it("has the phone's Blob and TextDecoder", () => {
  expect(() => new Blob([new Uint8Array(1)])).toThrow('are not supported');
  expect(() => new TextDecoder('shift_jis')).toThrow(RangeError);
});

require('../../../packages/core/src/mail/complete-mail.test');
require('../../../packages/core/src/mail/header.test');
require('../../../packages/core/src/mail/html/html-to-text.test');
require('../../../packages/core/src/mail/part-text.test');
require('../../../packages/core/src/mail/read-mail.test');
require('../../../packages/core/src/mail/read-raw-mail.test');
require('../../../packages/core/src/mail/received-at.test');
