import { defineConfig } from '@playwright/test';
import which from 'which';

// The headless shell draws no browser window, so it needs the least CPU.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

function findChromiumPath() {
  const path =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return path;
}

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  reporter: 'list',
  forbidOnly: true,
  // The report lists a test that passes on a retry as flaky.
  retries: process.env.CI ? 2 : 0,
  fullyParallel: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    // A sheet that is fading out would still match locators.
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
});
