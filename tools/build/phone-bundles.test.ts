import { expect, test } from 'vitest';
import { findBundleFaults } from './phone-bundles';

const PHONE_ADAPTERS = '/apps/mobile/src/services/open-ports.ts';
const faults = (sources, bytes = 1) => findBundleFaults({ file: 'entry.hbc', bytes, sources });

test("passes the app's own code, and a library's web files", () => {
  const library = '/node_modules/some-library/src/shim.web.ts';
  expect(faults([PHONE_ADAPTERS, '/packages/core/src/index.ts', library], 6_999_999)).toEqual([]);
});

test.each([
  '/packages/testkit/src/fake-imap.ts',
  '/packages/testkit/src/scripted-answerer.ts',
  '/apps/mobile/src/services/socket.web.ts',
])('refuses %s', (source) => {
  expect(faults([PHONE_ADAPTERS, source])).toEqual([expect.stringContaining(source)]);
});

test('refuses a bundle of 7 MB, and one whose sources are not the app', () => {
  expect(faults([PHONE_ADAPTERS], 7_000_000)).toHaveLength(1);
  expect(faults([])).toHaveLength(1);
});
