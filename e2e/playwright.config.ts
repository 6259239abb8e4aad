import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './support/chromium';

const MAX_WORKER_COUNT = 3;

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  // A worker has a browser and a server, which together keep more than one core busy.
  workers: Math.min(Math.ceil(availableParallelism() * 0.75), MAX_WORKER_COUNT),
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
      args: [
        // MapLibre needs WebGL, which a machine without a GPU renders in software.
        '--enable-unsafe-swiftshader',
        '--disable-gpu-compositing',
        // Chromium rasters off-screen tiles in a best-effort task. Under CPU load that task can yield without
        // waking the tasks that depend on it, which blocks the page's main thread forever.
        '--disable-best-effort-tasks',
      ],
    },
  },
  projects: [
    { name: 'tests', testDir: './tests' },
    { name: 'screenshots', testDir: './screenshots', timeout: 600_000 },
  ],
});
