import type { Locator, Page } from '@playwright/test';

import type { SavedOpportunityList } from '../../src/api/generated';
import { expect } from '../support/fixtures';
import { scene } from '../support/scene';

const scholarshipTitle = 'Undergraduate Merit Scholarship';

/** Drags `card` towards the start edge and leaves the pointer down. */
async function startSwipe(page: Page, card: Locator, isRightToLeft: boolean): Promise<void> {
  await card.hover();
  await page.mouse.down();
  const box = await card.boundingBox();
  if (!box) throw new Error('the card to swipe has no bounding box');
  const targetX = box.x + box.width / 2 + (isRightToLeft ? 140 : -140);
  await page.mouse.move(targetX, box.y + box.height / 2, { steps: 12 });
}

scene('saved list', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/saved');
  await page.getByText(t('saved:reminders.offer')).waitFor();
  await capture('saved-list');

  await page.getByRole('button', { name: t('saved:reminders.accept') }).click();
  await page.getByRole('tab', { name: t('saved:tabs.applied') }).click();
  await capture('saved-applied');

  await app.goOffline();
  await app.open('/saved');
  await page.getByText(t('offline:bannerWithoutTime')).first().waitFor();
  await capture('saved-offline');
});

scene('saved items that are not open', async ({ page, app, t, capture }) => {
  const { items } = await app.callApi<SavedOpportunityList>('student', 'GET', '/saved');
  const openItem = items.find(({ opportunity }) => opportunity.availability === 'open');
  await app.stubRoute('/saved', {
    items: [
      ...items.filter(({ opportunity }) => opportunity.availability !== 'open'),
      { ...openItem, opportunity: { ...openItem?.opportunity, availability: 'removed' } },
    ],
  });
  await app.signIn('student');
  await app.open('/saved');
  await page.getByRole('button', { name: t('saved:reminders.decline') }).click();
  await capture('saved-closed');

  await page.getByRole('tab', { name: t('saved:tabs.applied') }).click();
  await capture('saved-applied-empty');
});

scene('saved offline before the list has loaded', async ({ page, app, t, capture }) => {
  const title = 'Fully Funded Master';
  await app.signInAsNewUser();
  await app.failRoute('/saved');
  await app.open(`/o/${await app.findOpportunityId(title)}`);
  const saveLabel = new RegExp(t('saved:button.save', { title: `.*${title}.*` }));
  await page.getByRole('button', { name: saveLabel }).last().click();
  await app.goOffline();
  await app.open('/saved');
  await page.getByText(t('saved:incomplete')).waitFor();
  await capture('saved-incomplete');
});

scene('saved at 200% text', async ({ page, app, t, capture }) => {
  await app.setFontScale(2);
  await app.signIn('student');
  await app.open('/saved');
  await page.getByRole('button', { name: t('saved:reminders.decline') }).click();
  await capture('saved-large-text');
});

scene('swipe to remove', async ({ page, app, t, language, capture }) => {
  const subject = await app.signInAsNewUser();
  const opportunityId = await app.findOpportunityId(scholarshipTitle);
  await app.callApi(subject, 'POST', '/saved', { opportunityId });
  await app.open('/saved');
  await page.getByRole('button', { name: t('saved:reminders.accept') }).click();
  await page.getByText(t('saved:reminders.offer')).waitFor({ state: 'hidden' });

  const card = page.getByRole('button', { name: new RegExp(`^${scholarshipTitle}[,،]`) });
  await startSwipe(page, card, language === 'ur');
  await capture('saved-swipe');

  await page.mouse.up();
  await expect(page.getByRole('button', { name: t('actions.undo') })).toBeVisible();
  await capture('saved-empty');
});

scene('saved without a list', async ({ page, app, t, capture }) => {
  await app.open('/saved');
  await page.getByText(t('auth:reasons.save.title')).waitFor();
  await capture('saved-signed-out');

  await app.signInAsNewUser();
  await app.stallRoute('/saved');
  await app.open('/saved');
  await page.getByRole('progressbar').waitFor();
  await capture('saved-loading');

  await app.failRoute('/saved');
  await app.open('/saved');
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('saved-error');

  await app.goOffline();
  await app.open('/saved');
  await page.getByText(t('offline:noData.title')).waitFor();
  await capture('saved-offline-empty');
});

scene('applied prompt', async ({ page, app, t, capture }) => {
  // The Apply link must not leave the test's own servers.
  await page.addInitScript(() => {
    window.open = () => null;
  });
  await app.signInAsNewUser();
  await app.open(`/o/${await app.findOpportunityId(scholarshipTitle)}`);
  const appliedToggle = page.getByRole('switch', { name: t('saved:applied.toggle') });
  await appliedToggle.waitFor();
  const applyLabel = new RegExp(t('opportunity:apply.web', { destination: '.+' }));
  await page.getByRole('button', { name: applyLabel }).click();
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await page.getByText(t('saved:prompt.title')).waitFor();
  await capture('saved-applied-prompt');

  await page.getByRole('button', { name: t('saved:prompt.confirm') }).click();
  await expect(appliedToggle).toBeChecked();
  await appliedToggle.scrollIntoViewIfNeeded();
  await capture('saved-applied-toggle');
});
