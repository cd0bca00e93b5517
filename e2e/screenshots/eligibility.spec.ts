import type { Locator } from '@playwright/test';

import { scene } from '../support/scene';

const matchingTitle = 'Undergraduate Merit Scholarship';

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'start' }));
}

scene('matching profile', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/');
  await page.getByRole('button', { name: t('feed:forYou') }).click();
  await page.getByText(t('feed:forYouHint')).waitFor();
  await capture('for-you');

  await page.getByText(matchingTitle).first().click();
  await scrollToTop(page.getByText(t('eligibility:title')));
  await capture('eligibility-match');
});

scene('met, unmet and unknown criteria', async ({ page, app, t, capture }) => {
  const path = `/opportunities/${await app.findOpportunityId(matchingTitle)}`;
  const opportunity = await app.callApi<{ id: string }>(null, 'GET', path);
  const criteria = {
    domicileDistricts: ['gwadar', 'kech', 'lasbela', 'awaran'],
    minAge: 25,
    maxAge: 35,
    minEducationLevel: 'diploma',
    gender: 'female',
    hasOtherRequirements: true,
  };
  await app.stubRoute(path, { ...opportunity, criteria });
  await app.failRoute('/sync/manifest');
  await app.signIn('student');
  await app.open(`/o/${opportunity.id}`);
  await page.getByText(t('eligibility:unranked')).waitFor();
  await scrollToTop(page.getByText(t('eligibility:title')));
  await capture('eligibility-mixed');
});

scene('profile that nothing fits', async ({ page, app, t, capture }) => {
  const profile = await app.callApi<object>('student', 'GET', '/me/profile');
  await app.stubRoute('/me/profile', { ...profile, interests: ['falconry'] });
  await app.signIn('student');
  await app.open('/');
  await page.getByRole('button', { name: t('feed:forYou') }).click();
  await page.getByText(t('eligibility:forYou.empty.title')).waitFor();
  await capture('for-you-empty');
});

scene('visitor', async ({ page, app, t, capture }) => {
  await app.open('/');
  await page.getByText(matchingTitle).first().click();
  await scrollToTop(page.getByText(t('eligibility:title')));
  await capture('eligibility-unknown');

  await page.goBack();
  await page.getByRole('button', { name: t('feed:forYou') }).click();
  await page.getByText(t('eligibility:forYou.signedOut.title')).waitFor();
  await capture('for-you-signed-out');
});

scene('account without a profile', async ({ page, app, t, capture }) => {
  await app.signInAsNewUser();
  await app.open('/');
  await page.getByRole('button', { name: t('feed:forYou') }).click();
  await page.getByText(t('eligibility:forYou.noProfile.title')).waitFor();
  await capture('for-you-no-profile');

  await app.open('/submit');
  await page.getByRole('switch', { name: t('submit:fields.criteria') }).click();
  await page.getByText(t('eligibility:fields.otherHint')).scrollIntoViewIfNeeded();
  await capture('criteria-fields');
});
