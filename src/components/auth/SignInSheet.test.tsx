import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '@/components/ui';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useSessionStore } from '@/stores/session';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { goOffline } from '@tests/support/network';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { AuthHost } from './AuthHost';

function ProtectedButton({ action }) {
  const requireSignIn = useRequireSignIn();
  return <Button label="Save" onPress={() => requireSignIn('save', action)} />;
}

async function pressProtectedButton({ routes = [], signedInAs } = {}) {
  const action = jest.fn(() => useSessionStore.getState().userId);
  const result = await renderWithProviders(
    <AuthHost>
      <ProtectedButton action={action} />
    </AuthHost>,
    { routes: [...createAuthRoutes(), ...routes], signedInAs },
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Save' }));
  return { ...result, action };
}

function pressSignIn() {
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('a signed-in user runs the action without the sheet', async () => {
  const { action } = await pressProtectedButton({ signedInAs: 'user-1' });

  expect(action).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Sign in to save')).toBeNull();
});

test('the interrupted action continues with the new session', async () => {
  const { action } = await pressProtectedButton();

  pressSignIn();

  await waitFor(() => expect(screen.queryByText('Sign in to save')).toBeNull());
  expect(action.mock.results).toEqual([{ type: 'return', value: 'user-1' }]);
});

test('the session token is stored only in the token storage', async () => {
  const { action, services } = await pressProtectedButton();

  pressSignIn();

  await waitFor(() => expect(action).toHaveBeenCalled());
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(await services.tokenStorage.getToken()).toBe('token-user-1');
  expect(JSON.stringify(storedPairs)).not.toContain('token-user-1');
});

test('the provider is told to ask for credentials', async () => {
  const { action, services } = await pressProtectedButton();

  pressSignIn();

  await waitFor(() => expect(action).toHaveBeenCalled());
  expect(services.authBrowser.requests[0].extraParams.prompt).toBe('login');
});

test('closing the sheet drops the action', async () => {
  const { action } = await pressProtectedButton();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(screen.queryByText('Sign in to save')).toBeNull();
  expect(action).not.toHaveBeenCalled();
});

test.each([
  ['a cancellation', null, /Sign-in was cancelled/],
  ['a provider error', new Error('server_error'), /Sign-in didn't work/],
])('%s in the browser is explained', async (_, result, expectedText) => {
  const { action, services } = await pressProtectedButton();
  services.authBrowser.result = result;

  pressSignIn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test.each([
  [createFailingRoute('GET', '/auth/config', 503, 'provider_unavailable'), /isn't answering/],
  [createFailingRoute('POST', '/auth/session', 403, 'sign_in_failed'), /Sign-in didn't work/],
])('API error %# is explained', async (route, expectedText) => {
  await pressProtectedButton({ routes: [route] });

  pressSignIn();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a second attempt still continues the action', async () => {
  const { action, services } = await pressProtectedButton();
  const grant = services.authBrowser.result;
  services.authBrowser.result = null;
  pressSignIn();
  const retryButton = await screen.findByRole('button', { name: 'Try signing in again' });

  services.authBrowser.result = grant;
  fireEvent.press(retryButton);

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

test('offline, the sheet says so and opens no browser', async () => {
  const { services } = await pressProtectedButton();
  await goOffline();

  pressSignIn();

  expect(await screen.findByText(/Connect to sign in/)).toBeOnTheScreen();
  expect(services.authBrowser.requests).toEqual([]);
});

test('the privacy link opens the server page', async () => {
  const { services } = await pressProtectedButton();

  fireEvent.press(screen.getByRole('link', { name: 'Privacy policy' }));

  expect(services.linkOpener.openedUrls).toEqual([`${services.apiUrl}/privacy?lang=en`]);
});
