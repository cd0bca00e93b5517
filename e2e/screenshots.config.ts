import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  // Scenes share the sample data, so they run in order.
  workers: 1,
  projects: [{ name: 'english' }, { name: 'urdu', use: { locale: 'ur-PK' } }],
});
