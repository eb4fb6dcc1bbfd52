const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./dev/findChromium');

const port = process.env.PORT || '4173';
const baseURL = `http://127.0.0.1:${port}`;
const VITE_OPTIONS = '--config dev/vite.config.mjs --logLevel warn';

module.exports = defineConfig({
  testDir: 'test/acceptance',
  outputDir: `build/acceptance-${port}`,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    baseURL,
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Without a graphics card, Chromium would emulate one on the CPU.
      args: ['--disable-gpu'],
    },
  },
  // A production build loads in a fraction of the development server's time.
  webServer: {
    command: `npx vite build ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
    url: baseURL,
    env: {PORT: port},
    timeout: 300_000,
    gracefulShutdown: {signal: 'SIGTERM', timeout: 2000},
  },
});
