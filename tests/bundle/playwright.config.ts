import { defineConfig } from '@playwright/test';

import { PLATFORMS } from '../../scripts/builds/plan';

const DEVELOPMENT = 'development.spec.ts';

// Playwright is only the test runner here. No browser starts.
export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './buildBundles.ts',
  outputDir: '../../test-results/bundle',
  fullyParallel: true,
  forbidOnly: true,
  workers: '100%',
  timeout: 180_000,
  reporter: 'list',
  projects: [
    // First, so that its bundles are built while the other tests run.
    { name: 'development', testMatch: DEVELOPMENT, fullyParallel: false },
    ...PLATFORMS.map((platform) => ({
      name: platform,
      testIgnore: DEVELOPMENT,
      use: { platform },
    })),
  ],
});
