import { expect, test } from '../support/fixtures';

for (const locale of ['en-PK', 'ur-PK']) {
  test.describe(locale, () => {
    test.use({ locale });

    test('the category chosen in the filter sheet scrolls into view', async ({ page, app, t }) => {
      const name = t('opportunity:categoriesPlural.competition');
      await app.open('/');
      await page.getByRole('button', { name: t('feed:filters.title') }).click();
      await page.getByRole('radio', { name }).click();

      await page.getByRole('button', { name: t('feed:filters.apply') }).click();

      await expect(page.getByRole('button', { name, exact: true })).toBeInViewport({ ratio: 1 });
    });
  });
}

test('choosing a country changes the calling code and keeps the number', async ({ page, app }) => {
  await app.signIn('student');
  await app.open('/profile/edit/contact');
  await page.getByRole('textbox', { name: 'Phone' }).fill('92123456');
  await page.getByRole('button', { name: 'Country code +92' }).click();
  await page.getByRole('searchbox').fill('Oman');

  await page.getByRole('radio', { name: 'Oman', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Country code +968' })).toContainText('+968');
  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('92123456');
});

test('a selected tab beyond the edge of a small screen scrolls into view', async ({
  page,
  app,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signIn('student');
  await app.open('/submissions');
  const lastTab = page.getByRole('tab').last();

  // Unlike click(), this does not scroll the tab into view first.
  await lastTab.dispatchEvent('click');

  await expect(lastTab).toBeInViewport({ ratio: 0.95 });
});
