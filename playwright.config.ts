import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/playwright',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots-en', testMatch: 'scenes/*.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'screenshots-ru',
      testMatch: 'scenes/*.ts',
      use: { deviceScaleFactor: 2, locale: 'ru-RU', colorScheme: 'dark' },
    },
    { name: 'benchmark', testDir: 'benchmarks/screens', testMatch: 'main.ts', timeout: 900_000 },
  ],
});
