import { defineConfig } from '@playwright/test';

/** A whole file by its name, or one journey by its tag. */
const RELEASE = /\.release\.spec\.ts|@release/;
const MINUTE = 60_000;

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  // These only catch a hang: no journey asserts on time, and the machine may be busy.
  timeout: 4 * MINUTE,
  expect: { timeout: MINUTE / 2 },
  use: { actionTimeout: MINUTE / 2, screenshot: 'only-on-failure' },
  projects: [
    { name: 'journeys', testMatch: '**/*.spec.ts', grepInvert: RELEASE },
    { name: 'release-journeys', testMatch: '**/*.spec.ts', grep: RELEASE, timeout: 20 * MINUTE },
    { name: 'screenshots', testMatch: '**/screenshots/take.ts', timeout: 20 * MINUTE },
  ],
});
