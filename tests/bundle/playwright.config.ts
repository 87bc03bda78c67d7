import { defineConfig } from '@playwright/test';

import { PLATFORMS } from '../../scripts/builds/plan';

// Playwright is only the test runner here. No browser starts.
export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './buildBundles.ts',
  outputDir: '../../test-results/bundle',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  reporter: 'list',
  projects: PLATFORMS.map((platform) => ({ name: platform, use: { platform } })),
});
