import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './e2e/support/chromium';

const ACCEPTANCE_FILES = ['acceptance.spec.ts', 'main-path.spec.ts'];

export default defineConfig({
  testDir: 'e2e',
  projects: [
    { name: 'acceptance', testMatch: ACCEPTANCE_FILES },
    { name: 'regression', testIgnore: ACCEPTANCE_FILES },
  ],
  fullyParallel: true,
  workers: 2,
  // In CI a test that passes only when repeated is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath(), args: CHROMIUM_ARGUMENTS },
  },
});
