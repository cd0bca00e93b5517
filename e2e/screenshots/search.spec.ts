import { scene } from '../support/scene';

scene('search', async ({ page, app, t, capture }) => {
  const searchBox = page.getByRole('searchbox');
  await app.open('/');
  await page.getByText(t('feed:closingSoon')).waitFor();
  await page.getByRole('button', { name: t('feed:search') }).click();
  await page.getByText(t('search:idle.title')).waitFor();
  await capture('search-idle');

  await searchBox.fill('astronaut');
  await searchBox.press('Enter');
  await page.getByText(t('search:noResults.message')).waitFor();
  await capture('search-no-results');

  await searchBox.fill('intership');
  await searchBox.press('Enter');
  await page.getByRole('button', { name: /^Summer Software Internship[,،]/ }).waitFor();
  await capture('search-results');

  await searchBox.fill('');
  await page.getByText(t('search:recent')).waitFor();
  await capture('search-recent');

  await app.failRoute('/opportunities');
  await searchBox.fill('scholarship');
  await page.getByText(t('search:fromCache.retry')).waitFor();
  await capture('search-from-phone');

  await app.goOffline();
  await searchBox.fill('gwadar');
  await page.getByRole('status').last().waitFor();
  await capture('search-offline');
});

scene('search without a cache', async ({ page, app, t, capture }) => {
  const contentPaths = /^\/(opportunities|sync)/;
  await app.stallRoute(contentPaths);
  await app.open('/search');
  await page.getByRole('searchbox').fill('job');
  await page.getByRole('progressbar').last().waitFor();
  await capture('search-loading');

  await app.failRoute(contentPaths);
  await page.getByRole('searchbox').fill('jobs');
  await page.getByRole('heading', { name: t('error.title') }).waitFor();
  await capture('search-error');

  await app.goOffline();
  await page.reload();
  await page.getByRole('searchbox').fill('job');
  await page.getByText(t('offline:noData.title')).waitFor();
  await capture('search-offline-without-cache');
});
