const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

const PORT = 8484;

module.exports = defineConfig({
  testDir: 'test/e2e',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 15_000,
    launchOptions: launchOptions(),
  },
  webServer: { command: `node scripts/serve.js dist/web ${PORT}`, url: `http://127.0.0.1:${PORT}` },
});
