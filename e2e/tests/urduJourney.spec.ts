import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';

const savedTitle = 'Undergraduate Merit Scholarship';
const submittedTitle = 'تربت میں سولر پینل لگانے کا کورس';

test.use({ locale: 'ur-PK' });

test('a visitor signs in, saves and submits in Urdu', async ({ page, app, t }) => {
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name, exact: true }).last().click();
  const fillField = (key: string, text: string) =>
    page.getByRole('textbox', { name: t(`submit:fields.${key}`), exact: true }).fill(text);

  await test.step('the feed is right to left', async () => {
    await app.open('/');
    await expect(page.getByRole('tab', { name: 'مواقع' })).toHaveCSS('direction', 'rtl');
  });

  await test.step('saving asks for a sign-in', async () => {
    await pressButton(t('saved:button.save', { title: savedTitle }));
    const loginPage = page.waitForEvent('popup');
    await pressButton(t('auth:signIn'));
    const subjectField = (await loginPage).getByLabel('Other subject');
    await subjectField.fill(`user-${randomUUID()}`);
    await subjectField.press('Enter');
  });

  await test.step('the save completes after the sign-in', async () => {
    await page.getByRole('tab', { name: t('tabs.saved') }).click();
    await expect(page.getByRole('tab', { name: `${t('saved:tabs.all')} 1` })).toBeVisible();
  });

  await test.step('the form is filled in and sent', async () => {
    await pressButton(t('tabs.submit'));
    await page.getByRole('radio', { name: t('opportunity:categories.workshop_training') }).click();
    await fillField('title', submittedTitle);
    await fillField(
      'description',
      'نئے سیکھنے والوں کے لیے دو ہفتے کی مفت عملی تربیت، سند کے ساتھ۔',
    );
    await page.getByRole('radio', { name: t('opportunity:modes.onsite') }).click();
    await pressButton(t('submit:fields.city'));
    await page.getByRole('searchbox', { name: t('locations:search') }).fill('تربت');
    await page.getByRole('radio', { name: /^تربت/ }).click();
    await pressButton(t('submit:fields.deadline'));
    await page.getByTestId('date-picker').fill('2099-03-01');
    await fillField('applyUrl', 'example.org/solar');
    await page.getByRole('checkbox', { name: t('submit:rules.accept') }).click();
    await pressButton(t('submit:send'));
  });

  await expect(page).toHaveURL(/\/submissions$/);
  await expect(page.getByRole('button', { name: submittedTitle })).toHaveAccessibleName(
    new RegExp(t('submit:statuses.pending')),
  );
});
