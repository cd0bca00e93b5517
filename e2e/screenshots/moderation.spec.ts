import type { Locator } from '@playwright/test';

import { scene } from '../support/scene';

scene('moderation tabs', async ({ page, app, t, capture }) => {
  const getButton = (key: string): Locator =>
    page.getByRole('button', { name: t(key), exact: true }).first();
  await app.signIn('moderator');
  await app.open('/moderation');
  await page.getByText(t('moderation:queue.edited')).first().waitFor();
  await capture('moderation-queue');
  await page.getByRole('tab', { name: t('moderation:tabs.reports') }).click();
  await getButton('reports:dismiss.action').waitFor();
  await capture('moderation-reports');
  await getButton('moderation:archive.action').click();
  await page.getByRole('radio', { name: t('moderation:archive.fake.label') }).click();
  await capture('moderation-archive');
  await getButton('actions.cancel').click();
  await page.getByRole('tab', { name: t('moderation:tabs.organizations') }).click();
  await page.getByText('Astola Youth Forum').waitFor();
  await capture('moderation-organizations');
  await page.getByText('Astola Youth Forum').click();
  await getButton('moderation:organizations.decline.action').waitFor();
  await capture('moderation-organization-request');
  await getButton('actions.back').click();
  await page.getByRole('searchbox').last().fill('Shalkot');
  await page.getByRole('button', { name: 'Shalkot Digital Lab' }).click();
  await getButton('moderation:organizations.members.add').waitFor();
  await capture('moderation-organization');
  await getButton('moderation:organizations.members.add').click();
  await page.getByRole('textbox').first().fill('nobody_here');
  await getButton('actions.add').click();
  await page.getByText(t('moderation:fieldErrors.unknown_handle')).waitFor();
  await capture('moderation-organization-member');
  await getButton('actions.cancel').click();
  await getButton('moderation:organizations.correct.title').click();
  await getButton('actions.save').waitFor();
  await capture('moderation-organization-correction');
});

scene('moderation confirmation sheets', async ({ page, app, t, capture }) => {
  const getButton = (key: string): Locator =>
    page.getByRole('button', { name: t(key), exact: true }).first();
  await app.signIn('moderator');
  await app.open('/moderation');
  await page.getByRole('tab', { name: t('moderation:tabs.reports') }).click();
  await getButton('reports:dismiss.action').click();
  await page.getByText(t('reports:dismiss.title')).waitFor();
  await capture('moderation-dismiss');
  await getButton('actions.cancel').click();
  await page.getByRole('tab', { name: t('moderation:tabs.organizations') }).click();
  await page.getByText('Astola Youth Forum').click();
  await getButton('moderation:organizations.decline.action').click();
  await page.getByText(t('moderation:organizations.decline.hint')).waitFor();
  await capture('moderation-decline');
  await getButton('actions.cancel').click();
  await getButton('actions.back').click();
  await page
    .getByRole('searchbox')
    .last()
    .fill('Sulaiman Range College of Science and Applied Agriculture');
  await page
    .getByRole('button', { name: 'Sulaiman Range College of Science and Applied Agriculture' })
    .click();
  await page.getByRole('switch', { name: t('moderation:organizations.verifiedRow') }).click();
  await page.getByText(t('moderation:organizations.verify.title')).waitFor();
  await capture('moderation-verify');
  await getButton('actions.cancel').click();
  await page.getByRole('switch', { name: t('moderation:organizations.hiddenRow') }).click();
  await page.getByText(t('moderation:organizations.hide.title')).waitFor();
  await capture('moderation-hide');
});

scene('moderation records', async ({ page, app, t, capture }) => {
  const user = await app.callApi<{ id: string }>(await app.signInAsNewUser(), 'GET', '/me');
  await app.callApi('moderator', 'PUT', `/moderation/users/${user.id}/suspension`, {
    suspended: true,
    reason: 'Posted three jobs that asked for a registration fee.',
  });
  await app.signIn('moderator');
  await app.open('/moderation');
  await page.getByRole('button', { name: t('moderation:menu.title') }).click();
  await page.getByRole('button', { name: t('moderation:history.title') }).waitFor();
  await capture('moderation-menu');
  await page.getByRole('button', { name: t('moderation:history.title') }).click();
  await page.getByText(t('moderation:history.types.suspend_user')).first().waitFor();
  await capture('moderation-history');
  await app.open('/moderation/suspensions');
  await page.getByText(t('moderation:suspensions.reinstate.action')).first().waitFor();
  await capture('moderation-suspensions');
});

scene('moderation states', async ({ page, app, t, capture }) => {
  await app.signIn('moderator');
  await app.stubRoute('/moderation/opportunities', { items: [], nextCursor: null });
  await app.stallRoute('/moderation/reports');
  await app.failRoute('/moderation/organizations');
  await app.open('/moderation');
  await page.getByText(t('moderation:queue.emptyTitle')).waitFor();
  await capture('moderation-empty');
  await page.getByRole('tab', { name: t('moderation:tabs.reports') }).click();
  await capture('moderation-loading');
  await page.getByRole('tab', { name: t('moderation:tabs.organizations') }).click();
  await page.getByText(t('error.title')).waitFor();
  await capture('moderation-error');
  await app.goOffline();
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('offline:noData.title')).waitFor();
  await capture('moderation-offline');
});

scene('moderation without the role', async ({ page, app, t, capture }) => {
  await app.open('/moderation');
  await page.getByText(t('moderation:gate.signedOut')).waitFor();
  await capture('moderation-signed-out');
  await app.signIn('student');
  await app.open('/moderation');
  await page.getByText(t('moderation:gate.message')).waitFor();
  await capture('moderation-not-a-moderator');
});

scene('report sheet', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open(`/o/${await app.findOpportunityId('Spoken English Circle')}`);
  await page.getByRole('button', { name: t('reports:action') }).click();
  await page.getByRole('radio', { name: t('reports:reasons.fake') }).click();
  await capture('report-sheet');
});
