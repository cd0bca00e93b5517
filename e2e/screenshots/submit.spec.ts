import type { Page } from '@playwright/test';

import type { Account, PageMyOrganization, PageSubmissionSummary } from '../../src/api/generated';
import { pickImage } from '../support/pickImage';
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
  await page.addInitScript(() => localStorage.setItem('dareecha.dev.photoPermission', 'denied'));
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
  await pressButton(page, t('images:add'));
  await scrollToText(page, t('submit:fields.image'));
  await capture('submit-photo-denied');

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

  await pickImage(page, new RegExp(`${t('images:add')}|${t('images:change')}`));
  await pressButton(page, t('images:crop.up'));
  await capture('submit-crop');
  await pressButton(page, t('images:crop.confirm'));
  await page.getByRole('button', { name: t('images:change') }).waitFor();
  await scrollToText(page, t('submit:fields.image'));
  await capture('submit-image');
  await pressButton(page, t('submit:preview'));
  await page.getByRole('button', { name: t('submit:keepEditing') }).waitFor();
  await capture('submit-preview');
  await pressButton(page, t('submit:keepEditing'));

  await app.stallRoute('/images');
  await pressButton(page, t('submit:send'));
  await pressButton(page, t('submit:warnings.live.confirm'));
  await page.getByRole('button', { name: t('images:cancelUpload') }).waitFor();
  await capture('submit-uploading');

  await pressButton(page, t('images:cancelUpload'));
  await app.failRoute('/images', 429, 'upload_quota_exceeded');
  await pressButton(page, t('submit:send'));
  await pressButton(page, t('submit:warnings.live.confirm'));
  await page.getByText(t('images:errors.upload_quota_exceeded')).waitFor();
  await capture('submit-upload-refused');
});

scene('submit confirmation sheets', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  const { items } = await app.callApi<PageSubmissionSummary>(
    'student',
    'GET',
    '/me/submissions?status=live',
  );
  await app.open(`/submit?editId=${items[0]?.id}`);
  await page.getByRole('textbox', { name: t('submit:fields.title') }).fill('Evening Study Circle');
  await app.failRoute(`/opportunities/${items[0]?.id}`, 409, 'stale_version');
  await pressButton(page, t('submit:send'));
  await pressButton(page, t('submit:warnings.live.confirm'));
  await page.getByText(t('submit:warnings.stale.title')).waitFor();
  await capture('submit-stale-edit');

  await app.goOnline();
  await app.open(`/submit?editId=${items[0]?.id}`);
  await pressButton(page, t('submit:draft.restart'));
  await page.getByText(t('submit:draft.discardTitle')).waitFor();
  await capture('submit-discard-draft');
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

scene('organization submissions', async ({ page, app, t, capture }) => {
  const { items } = await app.callApi<PageMyOrganization>('member', 'GET', '/me/organizations');
  await app.signIn('member');
  await app.open(`/submissions?organizationId=${items[0]?.id}`);
  await page
    .getByRole('button', { name: t('submit:actions.view') })
    .first()
    .waitFor();
  await capture('submissions-organization');

  await pressButton(page, t('submit:actions.new'));
  await scrollToText(page, t('submit:sections.organization'));
  await capture('submit-organization');

  await app.open(`/organizations/edit?id=${items[0]?.id}`);
  await pickImage(page, new RegExp(`${t('images:add')}|${t('images:change')}`));
  await page.getByText(t('images:crop.hint')).waitFor();
  await capture('organization-logo-crop');
  await pressButton(page, t('images:crop.confirm'));
  await page.getByRole('button', { name: t('images:remove') }).scrollIntoViewIfNeeded();
  await capture('organization-logo');
});

scene('closed and long submissions', async ({ page, app, t, capture }) => {
  const { items } = await app.callApi<PageSubmissionSummary>(
    'student',
    'GET',
    '/me/submissions?status=withdrawn',
  );
  const [withdrawn] = items;
  const title =
    'Fully Funded Postgraduate Scholarships in Engineering, Medicine and Agriculture for Students of the Makran Division';
  await app.stubRoute('/me/submissions', {
    items: [
      { ...withdrawn, title, city: 'outside-balochistan' },
      { ...withdrawn, id: 'removed', status: 'archived', archiveReason: 'fake' },
      { ...withdrawn, id: 'expired', status: 'archived', title: 'افسانہ نویسی کا مقابلہ' },
    ],
    nextCursor: null,
  });
  await app.signIn('student');
  await app.open('/submissions?tab=closed');
  await page.getByText(title).waitFor();
  await capture('submissions-closed');

  await app.open(`/submit?editId=${withdrawn?.id}`);
  await page.getByText(t('submit:notEditable.title')).waitFor();
  await capture('submit-not-editable');
});

scene('submit with large text', async ({ page, app, t, capture }) => {
  await app.setFontScale(2);
  await app.signIn('student');
  await app.open('/submit');
  await page.getByText(t('submit:paste.title')).waitFor();
  await capture('submit-large-text');
  await app.open('/submissions');
  await page
    .getByRole('button', { name: t('submit:actions.withdraw') })
    .first()
    .waitFor();
  await capture('submissions-large-text');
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
