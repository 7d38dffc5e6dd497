import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

export default defineConfig(base, {
  testDir: '.',
  testMatch: 'screenshots.ts',
  globalSetup: ['../browser/support/globalSetup.ts', './setUp.ts'],
  timeout: 1_200_000,
  use: { locale: process.env.LOCALE ?? base.use.locale },
});
