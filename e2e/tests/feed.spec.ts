import { expect, test } from '../support/fixtures';

test('a visitor filters the feed, opens an opportunity and returns', async ({ page, app, t }) => {
  const card = page.getByRole('button', { name: /^Agriculture Diploma Fee Waiver/ });
  await app.open('/');
  await page.getByRole('button', { name: t('locations:allCities') }).click();
  await page.getByRole('searchbox').fill('ژوب');
  await page.getByRole('radio', { name: 'Zhob', exact: true }).click();
  await page.getByRole('button', { name: 'Scholarships', exact: true }).click();

  await card.click();

  await expect(page.getByRole('heading', { name: 'Agriculture Diploma Fee Waiver' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Apply on .*example\.org/ })).toBeVisible();
  await page.getByRole('button', { name: t('actions.back') }).click();
  await expect(card).toBeVisible();
});

test('the feed remembers its filters after a reload', async ({ page, app }) => {
  const chip = page.getByRole('button', { name: 'Government Programs', exact: true });
  await app.open('/');
  await chip.click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Filters, 1 active' })).toBeVisible();
  await expect(chip).toBeInViewport();
});
