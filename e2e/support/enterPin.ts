import type { Page } from '@playwright/test';

import type { Translate } from './createTranslator';

/** Types `pin` on the PIN pad and submits it. */
export async function enterPin(page: Page, t: Translate, pin: string): Promise<void> {
  for (const digit of pin) {
    await page.getByRole('button', { name: digit, exact: true }).click();
  }
  await page.getByRole('button', { name: t('common:actions.continue'), exact: true }).click();
}
