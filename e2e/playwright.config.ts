import {defineConfig} from '@playwright/test';
import {findChromiumPath} from '../dev/harness/chromium';

export default defineConfig({
  globalSetup: './support/globalSetup.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: true,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu'],
    },
  },
});
