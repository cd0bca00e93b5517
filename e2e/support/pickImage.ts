import type { Page } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';

/** Presses the button `buttonName` and answers the file chooser, which opens the crop screen. */
export async function pickImage(page: Page, buttonName: RegExp): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: buttonName }).click();
  await (await fileChooser).setFiles(path.join(rootDirectory, 'assets/icon.png'));
}
