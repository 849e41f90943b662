import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/screenshots',
  testIgnore: [],
  fullyParallel: true,
  workers: 3,
  timeout: 300_000,
  // Reduced motion puts every transition in its final frame.
  use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
});
