import { defineConfig } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../dev/stack/paths';
import { findChromium } from './support/findChromium';

// Workers inherit the id. Each run has its own output directory, so runs can overlap.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'tests',
  outputDir: path.join(rootDirectory, 'test-results', process.env.E2E_RUN_ID),
  globalSetup: './support/globalSetup.ts',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-PK',
    timezoneId: 'Asia/Karachi',
    actionTimeout: 20_000,
    navigationTimeout: 120_000,
    screenshot: 'only-on-failure',
  },
});
