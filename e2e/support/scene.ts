import type { Page } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';
import type { Language } from './createTranslator';
import { test } from './fixtures';

/** Writes `screenshots/<variant>/<name>.png` for each variant of the project's language. */
export type Capture = (name: string) => Promise<void>;

const defaultViewport = { width: 390, height: 844 };
const viewports = [defaultViewport, { width: 320, height: 568 }];
const transitionDurationMs = 400;

const themesByLanguage = {
  en: [
    { label: 'light', colorScheme: 'light' },
    { label: 'dark', colorScheme: 'dark' },
  ],
  ur: [{ label: 'urdu', colorScheme: 'light' }],
} as const;

async function waitForPaint(page: Page): Promise<void> {
  await page.waitForTimeout(transitionDurationMs);
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  });
}

/** Resizes and recolours the live page, so that a scene loads the app once per language. */
async function captureVariants(page: Page, language: Language, name: string): Promise<void> {
  for (const viewport of viewports) {
    // A component that the resize mounts could miss a change of scheme right after it.
    await page.emulateMedia({ colorScheme: 'light' });
    await page.setViewportSize(viewport);
    for (const { label, colorScheme } of themesByLanguage[language]) {
      await page.emulateMedia({ colorScheme });
      await waitForPaint(page);
      const variant = `${label}-${viewport.width}`;
      await page.screenshot({
        path: path.join(rootDirectory, 'screenshots', variant, `${name}.png`),
      });
    }
  }
  await page.setViewportSize(defaultViewport);
  await page.emulateMedia({ colorScheme: 'light' });
}

export const scene = test.extend<{ capture: Capture }>({
  capture: ({ page, language }, provide) =>
    provide((name) => captureVariants(page, language, name)),
});
