import type { Page } from '@playwright/test';

import type { Translate } from '../support/createTranslator';
import { findLayoutFaults } from '../support/findLayoutFaults';
import { expect, test } from '../support/fixtures';
import { waitForStableLayout } from '../support/waitForStableLayout';

const pathsBySubject = {
  student: [
    '/',
    '/search',
    '/saved',
    '/organizations',
    '/organizations/request',
    '/id',
    '/p/K7M4QX9T',
    '/profile',
    '/profile/edit/education',
    '/profile/edit/contact',
    '/profile/edit/visibility',
    '/submit',
    '/submissions',
    '/notifications',
    '/settings',
    '/settings/alerts',
    '/settings/pin',
    '/settings/delete-account',
  ],
  moderator: ['/moderation'],
  'new-user': ['/onboarding'],
};

async function expectNoLayoutFaults(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button').first().waitFor();
  await expect(page.getByRole('progressbar', { name: t('loading') })).toHaveCount(0);
  await waitForStableLayout(page);
  await expect(page.getByText(t('crash.message'))).toBeHidden();
  expect(await findLayoutFaults(page)).toEqual([]);
}

test.use({ viewport: { width: 320, height: 568 } });
test.beforeEach(({ app }) => app.setFontScale(2));

for (const locale of ['en-PK', 'ur-PK']) {
  test.describe(`200% text in ${locale}`, () => {
    test.use({ locale });

    for (const [subject, paths] of Object.entries(pathsBySubject)) {
      for (const path of paths) {
        test(`${path} fits`, async ({ page, app, t }) => {
          await app.signIn(subject);
          await app.open(path);

          await expectNoLayoutFaults(page, t);
        });
      }
    }

    test('an opportunity fits', async ({ page, app, t }) => {
      await app.signIn('student');
      await app.open(`/o/${await app.findOpportunityId('Undergraduate Merit Scholarship')}`);

      await expectNoLayoutFaults(page, t);
    });

    test('the filter sheet fits', async ({ page, app, t }) => {
      await app.open('/');
      await page.getByRole('button', { name: t('feed:filters.title') }).click();

      await expectNoLayoutFaults(page, t);
    });

    test('the sign-in sheet fits', async ({ page, app, t }) => {
      await app.open('/saved');
      await page.getByRole('button', { name: t('auth:signIn'), exact: true }).click();

      await expectNoLayoutFaults(page, t);
    });
  });
}
