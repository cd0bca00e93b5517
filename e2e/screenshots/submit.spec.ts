import type { Page } from '@playwright/test';
import path from 'node:path';

import { rootDirectory } from '../../dev/stack/paths';
import type { Account, PageSubmissionSummary } from '../../src/api/generated';
import { scene } from '../support/scene';

const pastedPost = `Solar Installation Course for Beginners
A free two-week training workshop in Turbat, on-site at the technical college.
Eligibility: Matric, aged 18 to 30
Benefits: Certificate and a tool kit
Last date: 28 February 2099
Apply: www.example.org/solar`;

async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

async function scrollToText(page: Page, text: string): Promise<void> {
  await page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView());
}

async function copyText(page: Page, text: string): Promise<void> {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
}

scene('submit form', async ({ page, app, t, capture }) => {
  await app.signInAsNewUser();
  await app.open('/submit');
  await page.getByText(t('submit:paste.title')).waitFor();
  await capture('submit-empty');
  await pressButton(page, t('submit:send'));
  await page.getByText(t('submit:fieldErrors.category.required')).waitFor();
  await capture('submit-errors');

  await copyText(page, pastedPost);
  await pressButton(page, t('submit:paste.action'));
  await page.getByText(t('common:field.checkThis')).first().waitFor();
  await capture('submit-pasted');
  await page.getByRole('switch').first().click();
  for (const section of ['schedule', 'apply', 'eligibility', 'extras', 'rules']) {
    await scrollToText(page, t(`submit:sections.${section}`));
    await capture(`submit-${section}`);
  }

  await app.open('/submit');
  await page.getByText(t('submit:draft.title')).waitFor();
  await capture('submit-draft');
});

scene('submit image and preview', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  const { items } = await app.callApi<PageSubmissionSummary>(
    'student',
    'GET',
    '/me/submissions?status=live',
  );
  await app.open(`/submit?editId=${items[0]?.id}`);
  await page.getByText(t('submit:liveNotice')).waitFor();
  await capture('submit-edit-live');
  await pressButton(page, t('submit:send'));
  await page.getByText(t('submit:warnings.live.title')).waitFor();
  await capture('submit-live-warning');
  await pressButton(page, t('submit:keepEditing'));

  const pickImage = async (): Promise<void> => {
    const fileChooser = page.waitForEvent('filechooser');
    await page
      .getByRole('button', { name: new RegExp(`${t('images:add')}|${t('images:change')}`) })
      .click();
    await (await fileChooser).setFiles(path.join(rootDirectory, 'assets/icon.png'));
    await pressButton(page, t('images:crop.up'));
  };
  await pickImage();
  await capture('submit-crop');
  await pressButton(page, t('images:crop.confirm'));
  await page.waitForResponse(
    (response) => response.url().endsWith('/images') && response.status() === 201,
  );
  await scrollToText(page, t('submit:fields.image'));
  await capture('submit-image');
  await pressButton(page, t('submit:preview'));
  await page.getByRole('button', { name: t('submit:keepEditing') }).waitFor();
  await capture('submit-preview');
  await pressButton(page, t('submit:keepEditing'));

  await app.stallRoute('/images');
  await pickImage();
  await pressButton(page, t('images:crop.confirm'));
  await page.getByRole('button', { name: t('images:cancelUpload') }).scrollIntoViewIfNeeded();
  await capture('submit-uploading');
});

scene('submit duplicate', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  const { items } = await app.callApi<PageSubmissionSummary>(
    'student',
    'GET',
    '/me/submissions?status=live',
  );
  await app.open(`/submit?copyId=${items[0]?.id}`);
  await pressButton(page, t('submit:send'));
  await page.getByText(t('submit:warnings.duplicate.title')).waitFor();
  await capture('submit-duplicate');
  await app.goOffline();
  await app.open('/submit');
  await page.getByText(t('submit:offlineNotice')).waitFor();
  await capture('submit-offline');
});

scene('submissions', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/submissions');
  await page
    .getByRole('button', { name: t('submit:actions.withdraw') })
    .first()
    .waitFor();
  await capture('submissions-list');
  await page
    .getByRole('button', { name: t('submit:actions.withdraw') })
    .first()
    .click();
  await page.getByText(t('submit:withdraw.title')).waitFor();
  await capture('submissions-withdraw');
  await pressButton(page, t('common:actions.cancel'));
  await page.getByRole('tab', { name: t('submit:tabs.rejected') }).click();
  await page
    .getByRole('button', { name: t('submit:statuses.rejected') })
    .first()
    .waitFor();
  await capture('submissions-rejected');
  await page
    .getByRole('button', { name: t('submit:statuses.rejected') })
    .first()
    .click();
  await page.getByText(t('opportunity:fields.description')).waitFor();
  await capture('submissions-detail');
});

scene('submissions states', async ({ page, app, t, capture }) => {
  await app.signInAsNewUser();
  await app.open('/submissions');
  await page.getByText(t('submit:empty.all')).waitFor();
  await capture('submissions-empty');
  await app.failRoute('/me/submissions', 500);
  await page.getByRole('tab', { name: t('submit:tabs.pending') }).click();
  await page.getByText(t('common:error.title')).waitFor();
  await capture('submissions-error');
  await app.stallRoute('/me/submissions');
  await page.getByRole('tab', { name: t('submit:tabs.live') }).click();
  await page.getByRole('progressbar').waitFor();
  await capture('submissions-loading');
});

scene('submit unavailable', async ({ page, app, t, capture }) => {
  await app.open('/submit');
  await page.getByText(t('submit:title'), { exact: true }).waitFor();
  await capture('submit-signed-out');
  await app.signIn('student');
  const account = await app.callApi<Account>('student', 'GET', '/me');
  await app.stubRoute('/me', { ...account, isPostingSuspended: true });
  await app.open('/submit');
  await page.getByText(t('submit:suspended.title')).waitFor();
  await capture('submit-suspended');
});
