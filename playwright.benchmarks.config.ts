import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testDir: 'e2e/benchmarks',
  testIgnore: [],
  timeout: 900_000,
});
