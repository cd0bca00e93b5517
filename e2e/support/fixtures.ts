import { expect, test as baseTest } from '@playwright/test';

import { AppDriver } from './AppDriver';
import { createTranslator, type Language, type Translate } from './createTranslator';
import { getStackUrls } from './stackUrls';

interface AppFixtures {
  app: AppDriver;
  /** Follows the browser's locale, as the app follows the phone's. */
  language: Language;
  t: Translate;
  /** Uncaught page errors and blocked external requests. A test fails unless this ends empty. */
  pageFaults: string[];
}

function isExternalUrl({ protocol, hostname }: URL): boolean {
  return protocol.startsWith('http') && !['localhost', '127.0.0.1', '[::1]'].includes(hostname);
}

export const test = baseTest.extend<AppFixtures>({
  app: async ({ page, context, language }, provide) => {
    await context.addInitScript(
      ({ previewUrl, apiUrl, direction }) => {
        if (!previewUrl.startsWith(location.origin)) return;
        localStorage.setItem('dareecha.dev.apiUrl', apiUrl);
        // Without a stored direction, a first load in Urdu reloads the app in mid-test.
        localStorage['dareecha.dev.direction'] ??= direction;
      },
      { ...getStackUrls(), direction: language === 'ur' ? 'rtl' : 'ltr' },
    );
    await provide(new AppDriver(page));
  },
  language: ({ locale }, provide) => provide(locale?.startsWith('ur') ? 'ur' : 'en'),
  t: async ({ language }, provide) => provide(await createTranslator(language)),
  pageFaults: [
    async ({ context }, provide): Promise<void> => {
      const faults: string[] = [];
      context.on('weberror', (event) => faults.push(`uncaught error: ${event.error().stack}`));
      await context.route(isExternalUrl, async (route) => {
        faults.push(`external request: ${route.request().url()}`);
        await route.abort();
      });
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
