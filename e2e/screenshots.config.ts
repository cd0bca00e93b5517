import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'screenshots',
  projects: [{ name: 'english' }, { name: 'urdu', use: { locale: 'ur-PK' } }],
});
