import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { getStackPorts } from './dev/ports';

// Stack 1 keeps the tests apart from `npm run dev`. The servers and test workers inherit it.
process.env.DAYFOLD_STACK ??= '1';

const ports = getStackPorts(Number(process.env.DAYFOLD_STACK));
const previewUrl = `http://127.0.0.1:${ports.preview}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();

export default defineConfig({
  testDir: 'e2e',
  // The emulators' clock and faults are global.
  workers: 1,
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
      timeout: 180_000,
    },
    {
      command: 'npm run preview:build && npm run preview:serve',
      url: previewUrl,
      timeout: 180_000,
    },
  ],
});
