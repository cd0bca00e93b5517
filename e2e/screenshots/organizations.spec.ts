import { randomUUID } from 'node:crypto';

import type { AppDriver } from '../support/AppDriver';
import { scene } from '../support/scene';

interface OrganizationPage {
  items: { id: string }[];
}

const emptyPage = { items: [], nextCursor: null };

async function findOrganizationId(app: AppDriver, name: string): Promise<string | undefined> {
  const { items } = await app.callApi<OrganizationPage>(null, 'GET', `/organizations?q=${name}`);
  return items[0]?.id;
}

scene('organization list', async ({ page, app, t, capture }) => {
  const searchBox = page.getByRole('searchbox', { name: t('organizations:list.search') });
  await app.open('/organizations');
  await page.getByText('Chiltan Education Trust').waitFor();
  await capture('organizations');

  await searchBox.fill('zzz');
  await page.getByText(t('organizations:list.noResults.title')).waitFor();
  await capture('organizations-no-results');

  await app.stallRoute('/organizations');
  await searchBox.fill('bolan');
  await page.getByRole('progressbar').first().waitFor();
  await capture('organizations-loading');

  await app.failRoute('/organizations');
  await searchBox.fill('hingol');
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('organizations-error');

  await app.goOffline();
  await searchBox.fill('trust');
  await page.getByText(t('offline:bannerWithoutTime')).first().waitFor();
  await searchBox.fill('');
  await page.getByText('Kachhi Sunfield Energy').waitFor();
  await capture('organizations-offline');

  await page.getByText('Chiltan Education Trust').click();
  await page.getByText(t('organizations:detail.verifiedNote')).waitFor();
  await capture('organization-offline');
});

scene('no organizations', async ({ page, app, t, capture }) => {
  await app.stubRoute('/organizations', emptyPage);
  await app.open('/organizations');
  await page.getByText(t('organizations:list.empty.title')).waitFor();
  await capture('organizations-empty');
});

scene('organization with a long name and no opportunities', async ({ page, app, t, capture }) => {
  await app.stubRoute('/opportunities', emptyPage);
  await app.open(`/organizations/${await findOrganizationId(app, 'Agriculture')}`);
  await page.getByText(t('organizations:detail.empty.title')).waitFor();
  await capture('organization-empty');
});

scene('missing organization', async ({ page, app, t, capture }) => {
  const path = `/organizations/${randomUUID()}`;
  await app.stallRoute(path);
  await app.open(path);
  await page.getByRole('progressbar').last().waitFor();
  await capture('organization-loading');

  await app.failRoute(path);
  await page.reload();
  await page.getByText(t('error.title')).waitFor();
  await capture('organization-error');

  await app.goOnline();
  await page.getByRole('button', { name: t('actions.retry') }).click();
  await page.getByText(t('organizations:unavailable.notFound.title')).waitFor();
  await capture('organization-not-found');
});

scene('organization member', async ({ page, app, t, capture }) => {
  await app.signIn('member');
  await app.open(`/organizations/${await findOrganizationId(app, 'Digital')}`);
  await page.getByText(t('organizations:member.title')).waitFor();
  await capture('organization-member');

  await page.getByRole('button', { name: t('organizations:leave.open') }).click();
  await page.getByText(t('organizations:leave.message')).waitFor();
  await capture('organization-leave');

  await page.getByRole('button', { name: t('actions.cancel') }).click();
  await page.getByRole('button', { name: t('organizations:member.edit') }).click();
  await page.getByText(t('organizations:edit.moderatorNote')).waitFor();
  await capture('organization-edit');
});

scene('organization request', async ({ page, app, t, capture }) => {
  await app.signInAsNewUser();
  await app.open('/organizations/mine');
  await page.getByText(t('organizations:mine.empty.title')).waitFor();
  await capture('my-organizations-empty');

  await page.getByRole('button', { name: t('organizations:request.open') }).click();
  await page.getByText(t('organizations:request.notice')).waitFor();
  await capture('organization-request');

  await page.getByRole('button', { name: t('organizations:request.send') }).click();
  await page.getByText(t('errors:fieldErrors.required')).first().waitFor();
  await capture('organization-request-errors');
});

scene('my organizations', async ({ page, app, t, capture }) => {
  const { items } = await app.callApi<OrganizationPage>(null, 'GET', '/organizations?limit=4');
  const statuses = ['approved', 'pending', 'declined', 'hidden'];
  const declineReason = 'We could not find this organization. Add where it works.';
  await app.stubRoute('/me/organizations', {
    items: items.map((item, index) => ({ ...item, status: statuses[index], declineReason })),
    nextCursor: null,
  });
  await app.signIn('member');
  await app.open('/organizations/mine');
  await page.getByText(t('organizations:mine.reason')).waitFor();
  await capture('my-organizations');
});

scene('my organizations when signed out', async ({ page, app, t, capture }) => {
  await app.open('/organizations/mine');
  await page.getByText(t('auth:reasons.organization.title')).waitFor();
  await capture('my-organizations-signed-out');
});
