const fs = require('node:fs');
const path = require('node:path');
const { defineConfig } = require('@playwright/test');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const port = process.env.PREVIEW_PORT ?? '8099';

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap(directory =>
    CHROMIUM_NAMES.map(name => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH || candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set.');
  }
  return executablePath;
}

module.exports = defineConfig({
  outputDir: 'test-results/playwright',
  reporter: 'list',
  fullyParallel: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
    {
      name: 'screen-timings',
      testDir: 'test/timings',
      timeout: 600_000,
      workers: 1,
    },
  ],
  webServer: {
    command: `node dev/startServer.js --port ${port}`,
    // Waiting for the bundle keeps its first build out of the tests' timeouts.
    url: `http://localhost:${port}/dev/index.bundle?platform=web&dev=true`,
    // RNDT_DEV skips the download of React Native DevTools.
    env: { RNDT_DEV: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
