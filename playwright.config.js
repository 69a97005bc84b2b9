const { defineConfig } = require('@playwright/test');
const { getLaunchOptions } = require('./test/e2e/support/chromium');

const baseURL = `http://127.0.0.1:${process.env.PREVIEW_PORT ?? 5392}`;

module.exports = defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.js',
  timeout: 180000,
  expect: { timeout: 30000 },
  workers: 2,
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    launchOptions: getLaunchOptions(),
  },
  webServer: {
    command: 'npm run dev',
    // Waiting for the bundle ends the cold build before the first test starts.
    url: `${baseURL}/dev/index.bundle?platform=web&dev=true`,
    timeout: 300000,
    reuseExistingServer: !process.env.CI,
  },
});
