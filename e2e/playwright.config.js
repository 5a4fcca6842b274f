import { defineConfig } from '@playwright/test';
import { launchOptions } from './support/chromium.js';

// A page lives for seconds, so V8's top compiler and frequent collections cost more than they save.
const V8_FLAGS = [
  '--no-opt',
  '--single-threaded-gc',
  '--min-semi-space-size=64',
  '--max-semi-space-size=64',
  '--initial-old-space-size=256',
];

export default defineConfig({
  testMatch: '**/*.spec.js',
  globalSetup: './support/build.js',
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, `--js-flags=${V8_FLAGS.join()}`],
    },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
