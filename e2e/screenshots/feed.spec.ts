import { scene } from '../support/scene';

const newestTitle = /^Undergraduate Merit Scholarship[,،]/;

scene('feed', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/');
  await page.getByText(t('feed:closingSoon')).waitFor();
  await capture('feed');

  await page.getByRole('button', { name: t('feed:forYou'), exact: true }).click();
  await page.getByText(t('feed:forYouHint')).waitFor();
  await capture('feed-for-you');
  await page.getByRole('button', { name: t('all'), exact: true }).click();

  await page.getByRole('button', { name: t('feed:filters.title') }).click();
  await page.getByRole('radio', { name: t('opportunity:categoriesPlural.volunteering') }).click();
  await page.getByRole('radio', { name: t('opportunity:modes.hybrid') }).click();
  await capture('feed-filter-sheet');
  await page.getByRole('button', { name: t('feed:filters.apply') }).click();

  await page.getByRole('button', { name: t('locations:allCities') }).click();
  await page.getByRole('radio', { name: t('locations:allCities') }).waitFor();
  await capture('feed-location-sheet');
  await page.getByRole('searchbox').fill('washuk');
  await capture('feed-location-search');
  await page.getByRole('radio').first().click();
  await page.getByText(t('feed:noMatch.title')).waitFor();
  await capture('feed-no-match');

  await page.getByRole('button', { name: t('feed:filters.clear') }).click();
  await page.getByRole('button', { name: newestTitle }).waitFor();
  await app.goOffline();
  await page.reload();
  await page.getByRole('status').first().waitFor();
  await capture('feed-offline');
});

scene('feed without content', async ({ page, app, t, capture }) => {
  const contentPaths = /^\/(opportunities|sync)/;
  await app.stallRoute(contentPaths);
  await app.open('/');
  await page.getByRole('progressbar').waitFor();
  await capture('feed-loading');

  await app.failRoute(contentPaths);
  await page.reload();
  await page.getByText(t('error.title')).waitFor();
  await capture('feed-error');

  await app.stubRoute('/opportunities', { items: [], nextCursor: null });
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('feed:empty.title')).waitFor();
  await capture('feed-empty');

  await app.goOffline();
  await page.reload();
  await page.getByText(t('feed:firstLaunchOffline.title')).waitFor();
  await capture('feed-first-launch-offline');
});
