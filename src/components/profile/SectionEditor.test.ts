import { fireEvent, screen } from '@testing-library/react-native';

import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { createProfileRoutes, REPLACEMENT_CODE } from '@dev/fakeServer/profileRoutes';
import { buildProfile } from '@tests/factories/profile';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { enterPin } from '@tests/support/enterPin';
import { pressButton, typeText } from '@tests/support/interactions';
import { listProfileSaves, renderProfileApp } from '@tests/support/renderProfileApp';

import { getProfileFieldHref } from './profileSections';

const SAVED_MESSAGE = 'Your profile is saved.';
const profile = buildProfile();
const protectedSaveRoute = defineRoute('PUT', '/me/profile', ({ headers, body }) => {
  if (!headers['x-pin-token']) throw new FakeHttpError(403, 'pin_required');
  return { ...profile, ...body };
});

function openField(field, options = {}) {
  return renderProfileApp({ url: getProfileFieldHref(field), profile, ...options });
}

test('the domicile district is found by the name of its town', async () => {
  const { server } = await openField('domicileDistrict');
  await pressButton('Domicile district');
  await typeText('Search district or town', 'turbat');
  fireEvent.press(await screen.findByRole('radio', { name: 'Kech' }));

  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect(listProfileSaves(server)[0].body.domicileDistrict).toBe('kech');
});

test('saving a section keeps an edit made on another phone', async () => {
  const { server } = await openField('displayName');
  await typeText('Name', 'New Name');
  server.addRoutes(createProfileRoutes({ profile: buildProfile({ city: 'quetta' }) }));

  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect(listProfileSaves(server)[0].body).toMatchObject({
    displayName: 'New Name',
    city: 'quetta',
  });
});

test('a tag that is still in the input is saved with the other interests', async () => {
  const interests = ['scholarship', 'design'];
  const { server } = await openField('interests', { profile: buildProfile({ interests }) });
  await typeText('Subjects and skills', 'job');
  await typeText('Subjects and skills', 'job fairs');

  await pressButton('Save');

  await screen.findByText(SAVED_MESSAGE);
  expect(listProfileSaves(server)[0].body.interests).toEqual([...interests, 'job fairs']);
});

test('a change of visibility is saved after the PIN is entered', async () => {
  await openField('visibility', { routes: [protectedSaveRoute] });
  fireEvent.press(await screen.findByRole('switch', { name: 'City' }));

  await pressButton('Save');
  await enterPin('1234');

  expect(await screen.findByText(SAVED_MESSAGE)).toBeOnTheScreen();
});

test('a failed save keeps the typed text', async () => {
  const failure = createFailingRoute('PUT', '/me/profile', 503, 'service_unavailable');
  await openField('displayName', { routes: [failure] });
  await typeText('Name', 'New Name');

  await pressButton('Save');

  expect(await screen.findByText(/unavailable right now/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('New Name');
});

test('closing with unsaved changes asks first', async () => {
  await openField('displayName');
  await typeText('Name', 'New Name');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a user without an ID is sent to onboarding', async () => {
  await openField('dob', { profile: null });

  expect(await screen.findByRole('heading', { name: 'Step 1 of 8' })).toBeOnTheScreen();
});

test('Edit profile shows a saved change', async () => {
  await renderProfileApp({ url: '/profile', profile });
  await pressButton('Edit: Name and handle');
  await typeText('Name', 'New Name');

  await pressButton('Save');

  expect(await screen.findByText('New Name')).toBeOnTheScreen();
});

test('the code is replaced after a confirmation and the PIN', async () => {
  await renderProfileApp({ url: '/profile', profile });

  await pressButton(/^Replace my ID code/);
  await pressButton('Replace code');
  await enterPin('1234');

  expect(await screen.findByText(new RegExp(REPLACEMENT_CODE))).toBeOnTheScreen();
});
