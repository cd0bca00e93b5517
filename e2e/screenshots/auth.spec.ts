import { enterPin } from '../support/enterPin';
import { scene } from '../support/scene';

scene('sign-in sheet', async ({ page, app, t, capture }) => {
  const signInButton = page.getByRole('button', { name: t('auth:signIn'), exact: true });
  await app.open('/settings');
  await signInButton.waitFor();
  await capture('settings-signed-out');

  await signInButton.click();
  await page.getByText(t('auth:sheet.hint')).waitFor();
  await capture('sign-in');

  const popupPromise = page.waitForEvent('popup');
  await signInButton.last().click();
  await (await popupPromise).close();
  await page.getByText(t('auth:sheet.cancelled')).waitFor();
  await capture('sign-in-cancelled');

  await app.failRoute('/auth/config', 503, 'provider_unavailable');
  await page.getByRole('button', { name: t('auth:sheet.retry') }).click();
  await page.getByText(t('auth:errors.provider_unavailable')).waitFor();
  await capture('sign-in-provider-down');

  await app.goOffline();
  await page.getByRole('button', { name: t('auth:sheet.retry') }).click();
  await page.getByText(t('auth:sheet.offline')).waitFor();
  await capture('sign-in-offline');
});

scene('change PIN', async ({ page, app, t, capture }) => {
  const subject = await app.signInAsNewUser();
  await app.callApi(subject, 'PUT', '/me/pin', { pin: '1234' });
  await app.open('/settings/pin');
  await enterPin(page, t, '1234');
  await page.getByText(t('pin:setup.newTitle')).waitFor();
  await capture('pin-setup');

  await enterPin(page, t, '0042');
  await capture('pin-setup-confirmation');

  await enterPin(page, t, '0043');
  await page.getByText(t('pin:setup.mismatch')).waitFor();
  await capture('pin-setup-mismatch');
});

scene('delete account and PIN lock', async ({ page, app, t, capture }) => {
  const subject = await app.signInAsNewUser();
  await app.callApi(subject, 'PUT', '/me/pin', { pin: '1234' });
  await app.open('/settings/delete-account');
  await page.getByText(t('settings:deleteAccount.keptTitle')).waitFor();
  await capture('delete-account');

  await page.getByRole('button', { name: t('settings:deleteAccount.action') }).click();
  await capture('delete-account-confirmation');

  await page.getByRole('button', { name: t('settings:deleteAccount.confirm') }).click();
  await enterPin(page, t, '9999');
  await page.getByText(t('pin:wrongPin', { count: 4 })).waitFor();
  for (const digit of '123') await page.getByRole('button', { name: digit, exact: true }).click();
  await capture('pin-wrong');

  for (const count of [3, 2, 1]) {
    await enterPin(page, t, '9999');
    await page.getByText(t('pin:wrongPin', { count })).waitFor();
  }
  await enterPin(page, t, '9999');
  await page.getByRole('timer').waitFor();
  await capture('pin-locked');

  await page.getByRole('button', { name: t('pin:forgot.action') }).click();
  await capture('pin-forgot');

  const loginPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: t('pin:forgot.confirm') }).click();
  await (await loginPage).locator('button[value=member]').click();
  await page.getByText(t('auth:errors.wrong_account')).waitFor();
  await capture('pin-reset-refused');
});

scene('settings', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/settings');
  await page.getByText(t('settings:account.changePin')).waitFor();
  await capture('settings');

  await page.getByRole('button', { name: t('settings:about.title') }).click();
  await page.getByText(t('settings:about.independence')).waitFor();
  await capture('settings-about');

  await app.goOffline();
  await app.open('/settings');
  await page.getByRole('button', { name: t('settings:signOut.action') }).click();
  await page.getByText(t('settings:signOut.offline')).waitFor();
  await capture('sign-out-offline');
});

scene('settings with warnings', async ({ page, app, t, capture }) => {
  await page.addInitScript(() =>
    localStorage.setItem('dareecha.dev.notificationPermission', 'denied'),
  );
  await app.signInAsNewUser();
  await app.open('/');
  const savePrefix = t('saved:button.save', { title: '' }).trim();
  const saveButton = page.getByRole('button', { name: savePrefix }).first();
  await saveButton.waitFor();
  await app.goOffline();
  await saveButton.click();

  await app.open('/settings');
  await page.getByText(t('notifications:permission.denied.title')).waitFor();
  await capture('settings-push-denied');

  await page.getByRole('button', { name: t('settings:signOut.action') }).click();
  await page.getByText(t('settings:signOut.queuedChanges', { count: 1 })).waitFor();
  await capture('sign-out-queued-changes');

  await app.open('/settings/about');
  await page.getByText(t('settings:about.supportUnavailable')).waitFor();
  await capture('settings-about-offline');
});
