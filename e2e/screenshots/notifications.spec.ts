import { scene } from '../support/scene';

const PARAMETERS = {
  title: 'Fully Funded Master’s and PhD Scholarships in Water Resources',
  name: 'Astola Youth Forum',
  reason: 'Add a link that shows the forum’s work.',
  deadline: '2030-01-31',
};
const RARE_EVENTS = [
  'saved_removed',
  'saved_deadline_changed',
  'organization_approved',
  'organization_declined',
  'pin_locked',
  'pin_changed',
  'visibility_changed',
];

scene('notification list', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/notifications');
  await page.getByText(t('notifications:markAllRead')).waitFor();
  await capture('notifications-list');
  await app.goOffline();
  await page.getByText(t('notifications:markAllRead')).click();
  await capture('notifications-offline');
});

scene('notification list states', async ({ page, app, t, capture }) => {
  await app.open('/notifications');
  await page
    .getByRole('button', { name: t('auth:signIn') })
    .last()
    .waitFor();
  await capture('notifications-signed-out');

  await app.signInAsNewUser();
  await app.stallRoute('/notifications');
  await app.open('/notifications');
  await page.getByRole('progressbar').last().waitFor();
  await capture('notifications-loading');

  await app.failRoute('/notifications', 500);
  await app.open('/notifications');
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('notifications-error');

  await app.goOnline();
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('notifications:empty.title')).waitFor();
  await capture('notifications-empty');

  const createdAt = new Date().toISOString();
  const items = RARE_EVENTS.map((event, index) => ({
    id: String(index),
    event,
    parameters: PARAMETERS,
    read: true,
    createdAt,
  }));
  await app.stubRoute('/notifications', { items, nextCursor: null });
  await app.open('/notifications');
  await page.getByText(t('notifications:events.saved_removed.title')).waitFor();
  await capture('notifications-events');
});

scene('alert settings', async ({ page, app, t, capture }) => {
  await app.signInAsNewUser();
  await app.stallRoute('/me/notification-preferences');
  await app.open('/settings/alerts');
  await page.getByRole('progressbar').last().waitFor();
  await capture('alerts-loading');

  await app.goOnline();
  await app.open('/settings/alerts');
  await page.getByText(t('notifications:alerts.noCategoriesHint')).waitFor();
  await capture('alerts-off');

  await app.signIn('student');
  await app.open('/settings/alerts');
  await page.getByText(t('notifications:permission.undetermined.title')).waitFor();
  await capture('alerts-on');

  await page.evaluate(() => localStorage.setItem('dareecha.dev.notificationPermission', 'denied'));
  await app.open('/settings/alerts');
  await page.getByText(t('notifications:permission.denied.title')).waitFor();
  await capture('alerts-denied');
});

scene('alert cities and failures', async ({ page, app, t, capture }) => {
  await app.open('/settings/alerts');
  await page.getByText(t('auth:reasons.alerts.title')).waitFor();
  await capture('alerts-signed-out');

  await app.signIn('student');
  await app.failRoute('/me/notification-preferences');
  await app.open('/settings/alerts');
  const retryButton = page.getByRole('button', { name: t('actions.retry') });
  await retryButton.waitFor();
  await capture('alerts-error');

  await app.goOnline();
  await retryButton.click();
  await page.getByRole('button', { name: t('notifications:alerts.chooseCities') }).click();
  await page.getByRole('searchbox').last().waitFor();
  await capture('alerts-cities');
});

scene('notifications at 200% text', async ({ page, app, t, capture }) => {
  await app.setFontScale(2);
  await app.signIn('student');
  await app.open('/notifications');
  await page.getByText(t('notifications:markAllRead')).waitFor();
  await capture('notifications-large-text');
});

scene('announcement', async ({ page, app, t, capture }) => {
  const reviewButton = page.getByRole('button', { name: t('notifications:announcement.review') });
  await app.signIn('moderator');
  await app.open('/moderation/announcement');
  await reviewButton.click();
  await page.getByText(t('errors:fieldErrors.required')).first().waitFor();
  await capture('announcement-errors');

  await page.getByRole('textbox').first().fill('Never pay for a job offer');
  await page
    .getByRole('textbox')
    .last()
    .fill('No genuine employer asks for money. Report any listing that does.');
  await reviewButton.click();
  await page.getByText(t('notifications:announcement.confirmTitle')).waitFor();
  await capture('announcement-confirm');
});
