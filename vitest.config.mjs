import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path) => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  resolve: {
    alias: {
      '@': folder('apps/mobile/src'),
      // The test kit depends on the core, so the core's tests get it from their runner.
      '@mailsearch/testkit': folder('packages/testkit/src'),
    },
  },
  test: {
    include: ['{packages,tools}/**/*.test.ts', 'apps/mobile/src/**/*.test.ts'],
    env: { TZ: 'Asia/Tokyo' },
    // Generous, because a test only ever times out on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
