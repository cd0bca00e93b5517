import { enterPin } from '../support/enterPin';
import { expect, test } from '../support/fixtures';

test('a test login signs in through the provider', async ({ page, app }) => {
  await app.open('/settings');
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.getByRole('link', { name: 'Privacy policy' }).waitFor();

  const loginPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in', exact: true }).last().click();
  await (await loginPage).locator('button[value=student]').click();

  await expect(page.getByRole('button', { name: 'Change PIN' })).toBeVisible();
});

test('a forgotten PIN is replaced after a new sign-in', async ({ page, app, t }) => {
  const subject = await app.signInAsNewUser();
  await app.callApi(subject, 'PUT', '/me/pin', { pin: '1234' });
  await app.open('/settings/pin');
  await page.getByRole('button', { name: 'Forgot PIN?' }).click();

  const loginPage = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Sign in again' }).click();
  const subjectField = (await loginPage).getByLabel('Other subject');
  await subjectField.fill(subject);
  await subjectField.press('Enter');
  await page.getByText('Choose a new PIN').waitFor();
  await enterPin(page, t, '0042');
  await enterPin(page, t, '0042');
  await page.getByText('PIN changed').first().waitFor();

  const grant = await app.callApi(subject, 'POST', '/me/pin/verify', { pin: '0042' });
  expect(grant).toHaveProperty('pinToken');
});
