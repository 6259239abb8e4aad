import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  // Matching offers a job to any Online driver, so tests that share a server run one at a time.
  workers: 1,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    viewport: { width: 1440, height: 900 },
    launchOptions: {
      executablePath: findChromium(),
      // MapLibre needs WebGL, which a machine without a GPU renders in software.
      args: ['--enable-unsafe-swiftshader', '--disable-gpu-compositing'],
    },
  },
  projects: [
    { name: 'tests', testDir: './tests' },
    { name: 'screenshots', testDir: './screenshots', timeout: 600_000 },
  ],
});
