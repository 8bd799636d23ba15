import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('apps/mobile/src', import.meta.url)) } },
  test: {
    include: ['{packages,tools}/**/*.test.ts', 'apps/mobile/src/**/*.test.ts'],
    env: { TZ: 'Asia/Tokyo' },
    // Generous, because a test only ever times out on a busy machine.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
