import type { Page } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';
import type { Language } from './createTranslator';
import { test } from './fixtures';
import { waitForStableLayout } from './waitForStableLayout';

/** Writes `screenshots/<variant>/<name>.png` for each variant of the project's language. */
type Capture = (name: string) => Promise<void>;

const defaultViewport = { width: 390, height: 844 };
const viewports = [defaultViewport, { width: 320, height: 568 }];

const themesByLanguage = {
  en: [
    { label: 'light', colorScheme: 'light' },
    { label: 'dark', colorScheme: 'dark' },
  ],
  ur: [{ label: 'urdu', colorScheme: 'light' }],
} as const;

/** Resizes and recolours the live page, so that a scene loads the app once per language. */
async function captureVariants(page: Page, language: Language, name: string): Promise<void> {
  for (const viewport of viewports) {
    await page.setViewportSize(viewport);
    for (const { label, colorScheme } of themesByLanguage[language]) {
      await page.emulateMedia({ colorScheme });
      await waitForStableLayout(page);
      const variant = `${label}-${viewport.width}`;
      await page.screenshot({
        path: path.join(rootDirectory, 'screenshots', variant, `${name}.png`),
      });
    }
  }
  await page.setViewportSize(defaultViewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await waitForStableLayout(page);
}

export const scene = test.extend<{ capture: Capture }>({
  capture: ({ page, language }, provide) =>
    provide((name) => captureVariants(page, language, name)),
});
