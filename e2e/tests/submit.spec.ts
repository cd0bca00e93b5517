import type { PageMyOrganization, Submission } from '../../src/api/generated';
import { expect, test } from '../support/fixtures';
import { pickImage } from '../support/pickImage';

test.use({ timezoneId: 'America/Bogota' });

test('three saves on a UTC-5 phone leave the dates unchanged', async ({ page, app, t }) => {
  const subject = await app.signInAsNewUser();
  const dates = { deadline: '2099-03-01', startDate: '2099-04-01', endDate: '2099-04-01' };
  const { id } = await app.callApi<Submission>(subject, 'POST', '/opportunities', {
    category: 'job',
    title: 'Field Officer',
    description: 'Visit villages and record the results of each survey.',
    city: 'quetta',
    mode: 'onsite',
    contact: '0300 1234567',
    acceptsPostingRules: true,
    ...dates,
  });
  await app.open('/submissions');

  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    await page.getByRole('button', { name: t('submit:actions.edit'), exact: true }).click();
    await page.getByRole('button', { name: t('submit:send') }).click();
    await expect(page).toHaveURL(/\/submissions$/);
  }

  const submission = await app.callApi(subject, 'GET', `/me/submissions/${id}`);
  expect(submission).toMatchObject({ ...dates, version: 4 });
});

test('a member uploads a logo', async ({ page, app, t }) => {
  const getOrganization = async () =>
    (await app.callApi<PageMyOrganization>('member', 'GET', '/me/organizations')).items[0];
  const organization = await getOrganization();
  await app.signIn('member');
  await app.open(`/organizations/edit?id=${organization?.id}`);

  await pickImage(page, new RegExp(`${t('images:add')}|${t('images:change')}`));
  await page.getByRole('button', { name: t('images:crop.confirm') }).click();
  await page.getByRole('button', { name: t('actions.save'), exact: true }).click();

  await expect(page.getByText(t('organizations:edit.done'))).toBeVisible();
  const logoUrl = (await getOrganization())?.logoUrl;
  expect(logoUrl).not.toBe(organization?.logoUrl);
  await expect(await page.request.get(String(logoUrl))).toBeOK();
});
