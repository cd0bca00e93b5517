import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { buildProfile } from '@tests/factories/profile';
import { enterPin } from '@tests/support/enterPin';
import { pressButton, typeText } from '@tests/support/interactions';
import { failRequests, goOffline } from '@tests/support/network';
import { completeRequiredSteps, continueToStep } from '@tests/support/profileSteps';
import { renderProfileApp } from '@tests/support/renderProfileApp';

jest.mock('@/hooks/navigation/useAndroidBack');

async function openAtStep(step, options = {}) {
  const app = await renderProfileApp({ url: '/onboarding', ...options });
  await completeRequiredSteps('sample_user');
  for (let nextStep = 4; nextStep <= step; nextStep += 1) await continueToStep(nextStep);
  return app;
}

async function readStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

test('an empty first step shows an error on each field', async () => {
  await renderProfileApp({ url: '/onboarding' });

  await pressButton('Continue');

  expect(await screen.findByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a handle.')).toBeOnTheScreen();
});

test('a taken handle blocks the first step', async () => {
  const publicProfiles = [{ publicCode: 'AAAAAAAA', handle: 'taken' }];
  await renderProfileApp({ url: '/onboarding', publicProfiles });
  await typeText('Name', 'ماہ نور');
  await typeText('Handle', '@taken ');

  await pressButton('Continue');

  expect(await screen.findByText('This handle is taken. Try another.')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Step 1 of 8' })).toBeOnTheScreen();
});

test('an end year before the start year is refused', async () => {
  await openAtStep(3);
  await pressButton('Add education');
  await typeText('Start year', '2022');
  await typeText('End year', '2020');

  await pressButton('Continue');

  expect(await screen.findByText('This is before the start year.')).toBeOnTheScreen();
});

test.each([
  ['Phone', '0300 00', /Enter a full phone number/],
  ['Link 1', 'http://example.org', /starts with https/],
  ['Link 1', 'my page', /Enter a full link/],
])('%s refuses %j', async (label, text, expectedMessage) => {
  await openAtStep(5);
  await pressButton('Add a link');
  await typeText(label, text);

  await pressButton('Continue');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a later step shows no error before it is submitted', async () => {
  await openAtStep(5);

  await typeText('Phone', '03');
  await waitFor(async () => expect(await readStorage()).toMatch(/nationalNumber\W+03/));

  expect(screen.queryByText(/Enter a full phone number/)).toBeNull();
});

test('the Android back button returns to the previous step with its values', async () => {
  await openAtStep(3);
  const [, onBack] = useAndroidBack.mock.calls.findLast(([isEnabled]) => isEnabled);

  act(() => onBack());

  expect(screen.getByRole('heading', { name: 'Step 2 of 8' })).toBeOnTheScreen();
  expect(screen.getByText('Turbat')).toBeOnTheScreen();
});

test('the step and unfinished text survive a restart', async () => {
  const { restart } = await openAtStep(5);
  await typeText('Phone', '0300 12');
  await waitFor(async () => expect(await readStorage()).toContain('0300 12'));

  await restart({ url: '/onboarding' });

  expect(await screen.findByLabelText('Phone')).toHaveDisplayValue('0300 12');
});

test('a saved profile without a PIN resumes at the PIN step', async () => {
  await renderProfileApp({ url: '/onboarding', profile: buildProfile({ completedStep: 6 }) });

  expect(await screen.findByRole('heading', { name: 'Step 7 of 8' })).toBeOnTheScreen();
});

test('a handle that is taken by the time of saving reopens the first step', async () => {
  const refusal = defineRoute('PUT', '/me/profile', () => {
    const fieldErrors = [{ field: 'handle', code: 'handle_taken', message: '' }];
    throw new FakeHttpError(422, 'invalid_input', { fieldErrors });
  });
  await openAtStep(6, { routes: [refusal] });

  await continueToStep(1);

  expect(await screen.findByText('This handle is taken. Try another.')).toBeOnTheScreen();
});

test('saving while offline shows the toast and stays on the step', async () => {
  await openAtStep(6);
  await goOffline();

  await pressButton('Continue');

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Step 6 of 8' })).toBeOnTheScreen();
});

test('finishing leaves neither the PIN nor the draft in storage', async () => {
  await openAtStep(7);

  await enterPin('987654');
  await screen.findByText('Enter it again');
  await enterPin('987654');
  await screen.findByRole('heading', { name: 'Step 8 of 8' });

  expect(await readStorage()).not.toMatch(/987654|draft:onboarding/);
});

test('My ID shows the card although every profile request fails after the PIN is set', async () => {
  await renderProfileApp({ url: '/onboarding', profile: buildProfile({ completedStep: 6 }) });
  await enterPin('0042');
  await screen.findByText('Enter it again');
  failRequests((url) => url.pathname === '/me/profile');
  await enterPin('0042');

  await pressButton('Open My ID');

  expect(await screen.findByRole('button', { name: 'Copy link' })).toBeOnTheScreen();
});
