import type { Locator } from '@playwright/test';

import type { OpportunityReview, PageOpportunityReview } from '../../src/api/generated';
import type { AppDriver } from '../support/AppDriver';
import { scene } from '../support/scene';

const QUEUE_PATH = '/moderation/opportunities';

async function findReview(app: AppDriver, title: string): Promise<OpportunityReview> {
  const { items } = await app.callApi<PageOpportunityReview>('moderator', 'GET', QUEUE_PATH);
  const review = items.find((item) => item.title.includes(title));
  if (!review) throw new Error(`no queued opportunity has a title that contains "${title}"`);
  return review;
}

/** Opens the first of `reviews`, in a queue that holds only them. */
async function openQueue(app: AppDriver, reviews: OpportunityReview[]): Promise<void> {
  await app.signIn('moderator');
  await app.stubRoute(QUEUE_PATH, { items: reviews, nextCursor: null });
  for (const review of reviews) await app.stubRoute(`${QUEUE_PATH}/${review.id}`, review);
  await app.open(`${QUEUE_PATH}/${reviews[0]?.id}`);
}

scene('moderation review', async ({ page, app, t, capture }) => {
  const getButton = (key: string): Locator =>
    page.getByRole('button', { name: t(key), exact: true });
  const duplicate = await findReview(app, 'Undergraduate Merit');
  const poster = await findReview(app, 'Mobile App');
  const scam = await findReview(app, 'Airport Staff');
  await openQueue(app, [
    await findReview(app, 'UX Research'),
    await findReview(app, 'لیپ ٹاپ'),
    {
      ...duplicate,
      applyUrl: 'https://scholarships.gov.pk.online-registration-portal.example.org/apply',
      submitter: null,
      previousRejectReason: 'The link opens last year’s notice. Add the current one.',
    },
    poster,
    scam,
  ]);
  for (const name of ['edit', 'urdu-flags', 'resubmission']) {
    await getButton('moderation:review.approve').click({ trial: true });
    await capture(`moderation-review-${name}`);
    if (name === 'resubmission') await app.failRoute(/^\/media\/.*display/);
    await getButton('moderation:review.skip').click();
  }
  await page.getByText(t('moderation:review.poster.errorTitle')).waitFor();
  await capture('moderation-review-poster-error');
  await app.goOnline();
  await app.stubRoute(`${QUEUE_PATH}/${scam.id}`, scam);
  await getButton('actions.retry').click();
  await getButton('moderation:review.approve').click({ trial: true });
  await capture('moderation-review-poster');
  await getButton('moderation:review.skip').click();
  await getButton('moderation:review.approve').click({ trial: true });
  await capture('moderation-review-flags');
  await getButton('moderation:suspensions.suspend.action').click();
  await getButton('moderation:suspensions.suspend.suggestion').click();
  await capture('moderation-suspend');
  await getButton('actions.cancel').click();
  await getButton('moderation:review.reject').click();
  await getButton('moderation:reject.confirm').click();
  await page.getByText(t('moderation:reason.required')).waitFor();
  await capture('moderation-reject');
  await getButton('actions.cancel').click();
  await app.failRoute(/\/approve$/, 409, 'stale_version');
  await app.stubRoute(`${QUEUE_PATH}/${scam.id}`, { ...scam, version: 8 });
  await getButton('moderation:review.approve').click();
  await page.getByText(t('moderation:review.editedTitle')).waitFor();
  await capture('moderation-review-stale');
  await app.failRoute(/\/approve$/, 409, 'already_decided');
  await app.stubRoute(`${QUEUE_PATH}/${scam.id}`, { ...scam, status: 'live', version: 9 });
  await getButton('moderation:review.approve').click();
  await getButton('moderation:review.next').waitFor();
  await capture('moderation-review-conflict');
});

scene('moderation review at 200% text', async ({ page, app, t, capture }) => {
  await app.setFontScale(2);
  await openQueue(app, [await findReview(app, 'UX Research'), await findReview(app, 'Airport')]);
  await page.getByRole('button', { name: t('moderation:review.approve') }).click({ trial: true });
  await capture('moderation-review-large-text');
});

scene('moderation review states', async ({ page, app, t, capture }) => {
  const review = await findReview(app, 'Airport Staff');
  const reviewPath = `${QUEUE_PATH}/${review.id}`;
  await app.signIn('moderator');
  await app.stubRoute(QUEUE_PATH, { items: [], nextCursor: null });
  await app.stallRoute(reviewPath);
  await app.open(reviewPath);
  await page.getByText(t('moderation:review.title'), { exact: true }).waitFor();
  await capture('moderation-review-loading');
  await app.failRoute(reviewPath);
  await app.open(reviewPath);
  await page.getByText(t('error.title')).waitFor();
  await capture('moderation-review-error');
  await app.stubRoute(reviewPath, { ...review, deadline: '2020-01-31' });
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('moderation:review.expired')).waitFor();
  await capture('moderation-review-expired');
});
