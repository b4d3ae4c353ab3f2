import { defineConfig } from '@playwright/test';
import { DESKTOP, PHONE } from './e2e/support/viewports';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './scripts/build/before-tests.js',
  fullyParallel: true,
  forbidOnly: true,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    screenshot: 'only-on-failure',
  },
  projects: [
    // A test runs at phone width, unless it is tagged @desktop; @both runs it at either width.
    { name: 'phone', grepInvert: /@desktop/, use: { viewport: PHONE, hasTouch: true } },
    { name: 'desktop', grep: /@desktop|@both/, use: { viewport: DESKTOP } },
  ],
});
