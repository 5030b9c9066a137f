import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { getStackPorts } from './dev/ports';

// Stack 1 keeps the tests apart from `npm run dev`. The servers and test workers inherit it.
process.env.DAYFOLD_STACK ??= '1';

const CLOCK_TESTS = '**/*.clock.spec.ts';

const ports = getStackPorts(Number(process.env.DAYFOLD_STACK));
const previewUrl = `http://127.0.0.1:${ports.preview}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/stack-${process.env.DAYFOLD_STACK}`,
  workers: 2,
  projects: [
    { name: 'features', testIgnore: CLOCK_TESTS, fullyParallel: true },
    // The clock is shared by the whole stack, so these tests run serially, after the others.
    { name: 'clock', testMatch: CLOCK_TESTS, dependencies: ['features'], workers: 1 },
  ],
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    launchOptions: { executablePath },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    screenshot: 'only-on-failure',
    viewport: { width: 390, height: 844 },
  },
  webServer: [
    {
      command: 'npm run db:reset && npm run dev:server',
      url: `http://127.0.0.1:${ports.api}/health`,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: 'npm run preview:build && npm run preview:serve',
      url: previewUrl,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
