import { defineConfig } from '@playwright/test';

const RELEASE_JOURNEYS = '**/*.release.spec.ts';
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
    { name: 'journeys', testMatch: '**/*.spec.ts', testIgnore: RELEASE_JOURNEYS },
    { name: 'release-journeys', testMatch: RELEASE_JOURNEYS, timeout: 20 * MINUTE },
    { name: 'screenshots', testMatch: '**/screenshots/take.ts', timeout: 20 * MINUTE },
  ],
});
