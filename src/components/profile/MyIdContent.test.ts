import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile } from '@tests/factories/profile';
import { pressButton } from '@tests/support/interactions';
import { goOffline } from '@tests/support/network';
import { renderProfileApp } from '@tests/support/renderProfileApp';

const profile = buildProfile();

test('a signed-out user can reach Settings', async () => {
  const { getPathname } = await renderProfileApp({ url: '/id', signedInAs: undefined });

  await pressButton('Settings');

  await waitFor(() => expect(getPathname()).toBe('/settings'));
});

test('a double tap opens onboarding once', async () => {
  const { getPathname } = await renderProfileApp({ url: '/id' });
  const createButton = await screen.findByRole('button', { name: 'Create my ID' });
  fireEvent.press(createButton);
  fireEvent.press(createButton);
  await screen.findByRole('heading', { name: 'Step 1 of 8' });

  await pressButton('Close');

  expect(getPathname()).toBe('/id');
});

test('a user without a profile is invited to create an ID', async () => {
  await renderProfileApp({ url: '/id' });

  expect(await screen.findByRole('button', { name: 'Create my ID' })).toBeOnTheScreen();
});

test('the card omits a private name and city', async () => {
  await renderProfileApp({ url: '/id', profile });

  expect(await screen.findByTestId('id-card')).toHaveTextContent(/@sample_user/);
  expect(screen.queryByText(/Sample User|Turbat/)).toBeNull();
});

test('Share sends the link', async () => {
  const { services } = await renderProfileApp({ url: '/id', profile });

  await pressButton('Share');

  expect(services.shareSheet.sharedMessages).toEqual([expect.stringContaining(profile.shareUrl)]);
});

test('the card shows after an offline restart', async () => {
  const { restart } = await renderProfileApp({ url: '/id', profile });
  await screen.findByTestId('id-card');
  await goOffline();

  await restart({ url: '/id' });

  expect(await screen.findByLabelText('Dareecha ID: 7 K Q 4 M 2 X D')).toBeOnTheScreen();
});

test('a moderator has a Moderation row', async () => {
  await renderProfileApp({ url: '/id', profile, account: { role: 'moderator' } });

  expect(await screen.findByRole('button', { name: /^Moderation/ })).toBeOnTheScreen();
});

test('an ordinary user has no Moderation row', async () => {
  await renderProfileApp({ url: '/id', profile });
  await screen.findByTestId('id-card');

  expect(screen.queryByRole('button', { name: /^Moderation/ })).toBeNull();
});
