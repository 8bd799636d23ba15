import { defineConfig } from '@playwright/test';
import { findProgram } from '@mailsearch/tools/check/find-program';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/build-site.ts',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  // Generous, because a test only ever times out on a busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    reducedMotion: 'reduce',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findProgram('chromium') },
  },
});
