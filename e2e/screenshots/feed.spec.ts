import { scene } from '../support/scene';

const newestTitle = /^Undergraduate Merit Scholarship[,،]/;
const twoYearsMs = 2 * 365 * 24 * 60 * 60 * 1000;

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

  await page.getByRole('button', { name: newestTitle }).click();
  await page.getByRole('button', { name: t('actions.share') }).waitFor();
  await capture('detail-offline');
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

scene('feed with the longest content', async ({ page, app, t, capture }) => {
  const { items } = await app.callApi<{ items: object[] }>(null, 'GET', '/opportunities?limit=2');
  const organization = { id: 'organization', verified: true, logoUrl: null };
  const longItems = [
    {
      ...items[0],
      title:
        'Fully Funded Six-Month Diploma in Marine Engineering, Boat Repair and Cold Storage for the Youth of the Makran Coast',
      category: 'government_program',
      city: 'dera-murad-jamali',
      organization: {
        ...organization,
        name: 'Institute for Rural Development, Water Management and Vocational Training of Eastern Balochistan',
      },
    },
    {
      ...items[1],
      title: 'دیہی علاقوں کی طالبات کے لیے کمپیوٹر اور انگریزی زبان کا چھ ماہ کا مفت تربیتی کورس',
      organization: { ...organization, name: 'انجمن برائے فروغِ تعلیم و بہبودِ نوجوانانِ بلوچستان' },
    },
  ];
  await app.stallRoute(/^\/sync/);
  await app.stubRoute('/opportunities', { items: longItems, nextCursor: null });
  await app.open('/');
  await page.getByText(t('feed:latest'), { exact: true }).waitFor();
  await capture('feed-long');
});

scene('feed by deadline', async ({ page, app, t, capture }) => {
  await app.open('/');
  await page.getByRole('button', { name: t('actions.seeAll') }).click();
  await page.getByRole('button', { name: /^Lady Health Visitor[,،]/ }).waitFor();
  await capture('feed-closing-soon');

  await app.goOffline();
  await page.clock.setFixedTime(Date.now() + twoYearsMs);
  await page.reload();
  await page.getByText(t('feed:expiredCache.title')).waitFor();
  await capture('feed-expired-cache');
});
