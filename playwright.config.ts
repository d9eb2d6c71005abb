import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/support/chromium';
import { appUrl } from './test/support/stack';

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.run/browser-results',
  // Every test starts from an empty database, and they all share one.
  workers: 1,
  // A busy CI machine can miss a timeout. A test that passes only when retried is reported as flaky.
  retries: process.env.CI ? 2 : 0,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    launchOptions: launchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Not Romania's, so that a time taken from the device's zone shows up as wrong.
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
