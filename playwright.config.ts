import { defineConfig } from '@playwright/test';
import { launchOptions } from './test/browser/support/chromium';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.APP_URL,
    launchOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
