import type { Locator } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import type { MyProfile } from '../../src/api/generated';
import { enterPin } from '../support/enterPin';
import { scene } from '../support/scene';
import { getStackUrls } from '../support/stackUrls';

const STUDENT_CODE = 'K7M4QX9T';
const LONG_PROFILE = {
  displayName: 'Sahibzada Mir Muhammad Abdul Rehman Khan Shahwani Baloch',
  city: 'dera-murad-jamali',
  dob: '2001-09-28',
  gender: 'male',
  phone: '0300 0000000',
  education: [
    {
      institution:
        'Balochistan University of Information Technology, Engineering and Management Sciences',
      level: 'bachelor',
      field: 'Petroleum and Gas Engineering',
      startYear: 2020,
      endYear: 2024,
    },
    { institution: 'گورنمنٹ ڈگری کالج ڈیرہ مراد جمالی', level: 'intermediate', startYear: 2018 },
  ],
  interests: ['workshop_training', 'government_program', 'WWWWWWWWWWWWWWWWWWWWWWWWWWWWWW', 'شاعری'],
  socials: [
    { platform: 'website', url: `https://example.org/${'portfolio'.repeat(8)}` },
    { platform: 'linkedin', url: 'https://www.linkedin.com/in/sample' },
  ],
  visibility: Object.fromEntries(
    ['displayName', 'city', 'education', 'dob', 'gender', 'interests', 'phone', 'socials'].map(
      (field) => [field, true],
    ),
  ),
};

scene('onboarding', async ({ page, app, t, capture }) => {
  const getField = (key: string): Locator =>
    page.getByRole('textbox', { name: t(key), exact: true });
  const press = (key: string): Promise<void> =>
    page.getByRole('button', { name: t(key), exact: true }).click();
  const advanceTo = async (section: string): Promise<void> => {
    await press('common:actions.continue');
    await page.getByRole('heading', { name: t(`onboarding:titles.${section}`) }).waitFor();
  };

  await app.signInAsNewUser();
  await app.open('/id');
  await page.getByText(t('profile:myId.none.title')).waitFor();
  await capture('my-id-none');
  await press('profile:myId.none.action');
  await press('common:actions.continue');
  await capture('onboarding-1-errors');
  await getField('profile:fields.displayName').fill('Sample User');
  await getField('profile:fields.handle').fill(`user_${randomUUID().slice(0, 6)}`);
  await page.getByText(t('profile:form.handleHints.available')).waitFor();
  await capture('onboarding-1');

  await advanceTo('personal');
  await press('profile:fields.city');
  await page.getByRole('searchbox').fill('Turbat');
  await page
    .getByRole('radio')
    .filter({ hasText: /Turbat|تربت/ })
    .click();
  await press('profile:fields.domicileDistrict');
  await page.getByPlaceholder(t('profile:districts.search')).waitFor();
  await capture('district-sheet');
  await page.getByPlaceholder(t('profile:districts.search')).fill('Turbat');
  await page.getByRole('radio', { name: /^(Kech|کیچ)$/ }).click();
  await capture('onboarding-2');

  await advanceTo('education');
  await capture('onboarding-3-empty');
  await press('profile:education.add');
  await getField('profile:education.institution').fill('University of Turbat');
  await press('common:actions.continue');
  await capture('onboarding-3-errors');
  await press('profile:education.level');
  await page.getByRole('radio', { name: t('profile:educationLevels.bachelor') }).click();
  await getField('profile:education.startYear').fill('2023');

  await advanceTo('interests');
  await page.getByRole('checkbox').nth(2).click();
  await getField('profile:form.tags').fill('Teaching, Design,');
  await capture('onboarding-4');

  await advanceTo('contact');
  await getField('profile:fields.phone').fill('0300 0000000');
  await press('profile:links.add');
  await page.getByRole('textbox').last().fill('example.org/portfolio');
  await capture('onboarding-5');

  await advanceTo('visibility');
  for (const index of [0, 1, 2]) await page.getByRole('switch').nth(index).click();
  await capture('onboarding-6');

  await press('common:actions.continue');
  await page.getByText(t('pin:setup.title')).waitFor();
  await capture('onboarding-7');
  await enterPin(page, t, '0042');
  await enterPin(page, t, '0042');
  await page.getByText(t('onboarding:done.description')).waitFor();
  await capture('onboarding-8');
});

scene('my id', async ({ page, app, t, capture }) => {
  await app.signIn('student');
  await app.open('/id');
  await page.getByTestId('id-card').waitFor();
  await capture('my-id');

  await page.getByText(t('profile:preview.title')).click();
  await page.getByText(t('profile:preview.notice')).waitFor();
  await capture('profile-preview');
  await page.goBack();

  await page.getByText(t('profile:edit.title')).click();
  await page.getByText(t('profile:sections.identity.name')).waitFor();
  await capture('profile-edit');
  await page.getByText(t('profile:replaceCode.title')).scrollIntoViewIfNeeded();
  await capture('profile-edit-end');
  await page.getByText(t('profile:replaceCode.title')).click();
  await page.getByText(t('profile:replaceCode.warning')).waitFor();
  await capture('profile-replace-code');

  await app.open('/profile/edit/contact');
  await page.getByText(t('profile:links.hint')).waitFor();
  await capture('profile-edit-contact');
  await page.getByRole('button', { name: /\+92/ }).click();
  await page.getByText(t('profile:form.countryTitle')).waitFor();
  await capture('profile-country-picker');

  await app.goOffline();
  await app.open('/id');
  await page.getByTestId('id-card').waitFor();
  await capture('my-id-offline');
});

scene('long profile', async ({ page, app, t, capture }) => {
  const subject = await app.signInAsNewUser();
  const { publicCode } = await app.callApi<MyProfile>(subject, 'PUT', '/me/profile', {
    ...LONG_PROFILE,
    handle: `long_handle_${randomUUID().slice(0, 8)}`,
  });
  await app.open('/id');
  await page.getByText(t('profile:myId.unfinished.title')).waitFor();
  await capture('my-id-unfinished');

  await page.getByRole('button', { name: t('profile:myId.unfinished.action') }).click();
  await enterPin(page, t, '0042');
  await enterPin(page, t, '0042');
  await page.getByRole('button', { name: t('onboarding:done.action') }).click();
  await page.getByText(t('profile:preview.title')).waitFor();
  await capture('my-id-long');

  await page.getByText(t('profile:preview.title')).click();
  await page.getByRole('button', { name: t('profile:preview.change') }).click();
  await page.getByText(t('profile:form.publicPhoneWarning')).scrollIntoViewIfNeeded();
  await capture('profile-edit-visibility');

  await app.open(`/p/${publicCode}`);
  await page.getByTestId('id-card').waitFor();
  await capture('public-id-long');
  await page.getByText(t('profile:public.unverified')).scrollIntoViewIfNeeded();
  await capture('public-id-long-end');

  await page.goto(`${getStackUrls().apiUrl}/p/${publicCode}`);
  await page.getByRole('link', { name: /linkedin/ }).scrollIntoViewIfNeeded();
  await capture('public-id-web-page-end');
});

scene('my id without a profile response', async ({ page, app, t, capture }) => {
  await app.open('/id');
  await page.getByRole('button', { name: t('profile:myId.settings') }).waitFor();
  await capture('my-id-signed-out');

  await app.signIn('moderator');
  await app.stallRoute('/me/profile');
  await app.open('/id');
  await page.getByText(t('profile:myId.moderationHint')).waitFor();
  await capture('my-id-loading');

  await app.failRoute('/me/profile');
  await app.open('/id');
  await page.getByText(t('common:error.title')).waitFor();
  await capture('my-id-error');
});

scene('scan and public id', async ({ page, app, t, capture }) => {
  const openCode = async (code: string): Promise<void> => {
    await page.getByRole('textbox', { name: t('profile:scan.codeLabel') }).fill(code);
    await page.getByRole('button', { name: t('profile:scan.open') }).click();
  };

  await app.open('/scan');
  await page.getByTestId('qr-scanner').waitFor();
  await capture('scan');
  await page.getByTestId('qr-scanner').fill('https://example.org/menu');
  await page.getByText(t('profile:scan.foreign.title')).waitFor();
  await capture('scan-foreign');

  await openCode('AAAAAAAA');
  await page.getByText(t('profile:public.notFound.title')).waitFor();
  await capture('public-id-not-found');
  await page.getByText(t('profile:public.notFound.action')).click();

  await openCode(STUDENT_CODE);
  await page.getByTestId('id-card').waitFor();
  await capture('public-id');
  await page.goBack();

  await app.stubRoute('/profiles/7KQ4M2XD', {
    publicCode: '7KQ4M2XD',
    handle: 'a_very_long_handle_1',
  });
  await openCode('7KQ4M2XD');
  await page.getByText(t('profile:public.restIsPrivate')).waitFor();
  await capture('public-id-private');
});

scene('scan without a camera or a connection', async ({ page, app, t, capture }) => {
  await page.addInitScript(() => localStorage.setItem('dareecha.dev.cameraPermission', 'denied'));
  await app.open('/scan');
  await page.getByText(t('profile:scan.denied.title')).waitFor();
  await page.getByRole('button', { name: t('profile:scan.open') }).click();
  await capture('scan-denied');

  await app.goOffline();
  await app.open(`/p/${STUDENT_CODE}`);
  await page.getByRole('button', { name: t('actions.retry') }).waitFor();
  await capture('public-id-offline');
});

scene('id screens with large text', async ({ page, app, t, capture }) => {
  await app.setFontScale(2);
  await app.signIn('student');
  await app.open('/id');
  await page.getByTestId('id-card').waitFor();
  await capture('my-id-large-text');

  await page.getByRole('button', { name: t('profile:myId.settings') }).click();
  await page.getByText(t('settings:appearance.theme'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('settings-large-text');

  await page.getByRole('button', { name: t('settings:account.changePin') }).click();
  await page.getByText(t('pin:enterTitle')).waitFor();
  await capture('pin-large-text');
});
