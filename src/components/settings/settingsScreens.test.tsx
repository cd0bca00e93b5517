import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { usePreferencesStore } from '@/stores/preferences';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { buildOpportunity } from '@tests/factories/opportunity';
import { enterPin } from '@tests/support/enterPin';
import { goOffline, goOnline } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';
import { renderApp } from '@tests/support/renderApp';

function renderSettings({
  url = '/settings',
  signedInAs = 'user-1',
  hasPin = true,
  services,
} = {}) {
  const opportunities = [buildOpportunity({ title: 'Field Officer' })];
  const routes = [
    ...createOpportunityRoutes(opportunities),
    ...createSavedItemRoutes({ opportunities }),
    ...createProfileRoutes(),
    ...createNotificationRoutes(),
    ...createAuthRoutes({ hasPin }),
  ];
  return renderApp({ url, signedInAs, routes, services });
}

/** Presses the last match, which is the sheet's when a sheet repeats the screen's label. */
async function pressLastButton(name) {
  fireEvent.press((await screen.findAllByRole('button', { name })).at(-1));
}

function findRequest(server, method, pathname) {
  return server.requests.find((item) => item.method === method && item.pathname === pathname);
}

async function signOut() {
  await pressLastButton('Sign out');
  await pressLastButton('Sign out');
  await screen.findByText("You're signed out");
}

test('signed out, Settings offers sign-in and no account actions', async () => {
  await renderSettings({ signedInAs: null });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(screen.queryByText('Sign out')).toBeNull();
});

test('the theme can be changed', async () => {
  await renderSettings({ signedInAs: null });

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(usePreferencesStore.getState().themePreference).toBe('dark');
});

test('the language can be changed', async () => {
  await renderSettings({ signedInAs: null });

  fireEvent.press(await screen.findByRole('radio', { name: 'اردو' }));

  expect(await screen.findByText(/ظاہری شکل/)).toBeOnTheScreen();
});

test('a denied notification permission shows the banner that opens system settings', async () => {
  const services = createTestServices();
  services.localNotifications.permission = 'denied';
  await renderSettings({ services });

  await pressLastButton('Open settings');

  expect(services.linkOpener.systemSettingsOpenCount).toBe(1);
});

test('sign-out revokes the session, erases the account and opens the feed', async () => {
  const { server, services, getPathname } = await renderSettings({ url: '/saved' });
  act(() => router.push('/settings'));
  await screen.findByText('Change PIN');

  await signOut();

  expect(findRequest(server, 'DELETE', '/auth/session')).toBeDefined();
  expect(await services.tokenStorage.getToken()).toBeNull();
  expect((await AsyncStorage.getAllKeys()).join()).not.toContain('user-1');
  expect(getPathname()).toBe('/');
});

test('sign-out warns about queued changes', async () => {
  await renderSettings({ url: '/' });
  await screen.findByRole('button', { name: 'Save Field Officer' });
  await goOffline();
  await pressLastButton('Save Field Officer');
  act(() => router.push('/settings'));

  await pressLastButton('Sign out');

  expect(await screen.findByText(/1 change to your saved items/)).toBeOnTheScreen();
});

test('an offline sign-out is revoked after a restart and a reconnection', async () => {
  const { server, restart } = await renderSettings({ signedInAs: null });
  await pressLastButton('Sign in');
  await pressLastButton('Sign in');
  await waitFor(() => expect(screen.queryByText('Privacy policy')).toBeNull());
  await goOffline();
  await signOut();

  await restart({ url: '/settings' });
  await goOnline();

  await waitFor(() =>
    expect(findRequest(server, 'POST', '/auth/session/revoke')?.body).toEqual({
      revocationToken: 'revocation-user-1',
    }),
  );
});

test('Change PIN sends the new PIN with the token of the old one', async () => {
  const { server } = await renderSettings();
  await pressLastButton('Change PIN');

  await enterPin('1234');
  await screen.findByText('Choose a new PIN');
  await enterPin('5678');
  await enterPin('5678');

  await screen.findByText('PIN changed');
  expect(findRequest(server, 'PUT', '/me/pin')).toMatchObject({
    body: { pin: '5678' },
    headers: { 'x-pin-token': 'pin-token' },
  });
});

describe('account deletion', () => {
  async function confirmDeletion(options) {
    const app = await renderSettings({ url: '/settings/delete-account', ...options });
    fireEvent.press(await screen.findByRole('button', { name: 'Delete my account', busy: false }));
    await pressLastButton('Delete for good');
    return app;
  }

  test('needs the PIN and signs out', async () => {
    const { server, services } = await confirmDeletion();

    await enterPin('1234');

    await screen.findByText('Your account was deleted');
    expect(findRequest(server, 'DELETE', '/me').headers['x-pin-token']).toBe('pin-token');
    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('is dropped when the PIN screen is closed', async () => {
    const { server } = await confirmDeletion();
    await screen.findByText('Enter your PIN');

    await pressLastButton('Close');

    await screen.findByText('What is deleted');
    expect(findRequest(server, 'DELETE', '/me')).toBeUndefined();
  });

  test('needs no PIN when none is set', async () => {
    await confirmDeletion({ hasPin: false });

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});

test('About opens the support address', async () => {
  const { services } = await renderSettings({ url: '/settings/about', signedInAs: null });

  await pressLastButton(/help@example.org/);

  expect(services.linkOpener.openedUrls).toEqual(['mailto:help@example.org']);
});
