import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  outputDir: '../../test-results/screenshots',
  globalSetup: './seedStack.ts',
  projects: [{ testMatch: 'capture.ts', fullyParallel: true }],
  use: { ...testConfig.use, actionTimeout: 20_000, reducedMotion: 'reduce' },
});
