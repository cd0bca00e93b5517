import { expect, test } from '../support/fixtures';

test('the app opens on the Feed tab', async ({ page, app, t }) => {
  await app.open('/');

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(t('tabs.feed'));
});

test('an unknown link offers a way back to the feed', async ({ page, app, t }) => {
  await app.open('/no-such-screen');

  await page.getByRole('button', { name: t('notFound.action') }).click();

  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName(t('tabs.feed'));
});
