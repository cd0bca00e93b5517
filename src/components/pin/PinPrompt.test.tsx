import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { AuthHost } from '@/components/auth/AuthHost';
import { Text } from '@/components/ui';
import { requestPinToken } from '@/stores/pinPrompt';
import { endSession } from '@/stores/session';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createFailingRoute } from '@tests/support/createFailingRoute';
import { enterPin } from '@tests/support/enterPin';
import { failRequests, goOffline } from '@tests/support/network';
import { renderWithProviders } from '@tests/support/renderWithProviders';

jest.mock('expo-router');

function renderHost(routes = []) {
  return renderWithProviders(
    <AuthHost>
      <Text>Underlying screen</Text>
    </AuthHost>,
    { signedInAs: 'user-1', routes: [...createAuthRoutes({ hasPin: true }), ...routes] },
  );
}

async function openPrompt(routes) {
  const result = await renderHost(routes);
  const onResolved = jest.fn();
  await act(async () => void requestPinToken('phone').then(onResolved));
  await screen.findByText('to change your phone number');
  return { ...result, onResolved };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function startReset() {
  pressButton('Forgot PIN?');
  pressButton('Sign in again');
}

test('a correct PIN resolves to the token', async () => {
  const { onResolved, server } = await openPrompt();

  await enterPin('0042');

  await waitFor(() => expect(onResolved).toHaveBeenCalledWith('pin-token'));
  expect(server.requests.at(-1).body).toEqual({ pin: '0042' });
});

test('neither the PIN nor its token reaches storage', async () => {
  const { onResolved } = await openPrompt();

  await enterPin('864209');

  await waitFor(() => expect(onResolved).toHaveBeenCalled());
  const storedPairs = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedPairs)).not.toMatch(/"864209|pin-token/);
});

test('the underlying screen is hidden from screen readers', async () => {
  await openPrompt();

  expect(screen.queryByText('Underlying screen')).toBeNull();
});

test('closing resolves to null', async () => {
  const { onResolved } = await openPrompt();

  pressButton('Close');

  await waitFor(() => expect(onResolved).toHaveBeenCalledWith(null));
});

test('the end of the session resolves to null', async () => {
  const { onResolved } = await openPrompt();

  await act(() => endSession('expired'));

  expect(onResolved).toHaveBeenCalledWith(null);
});

test('offline, it resolves to null with the toast', async () => {
  await renderHost();
  await goOffline();

  expect(await act(() => requestPinToken('phone'))).toBeNull();
  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('three digits cannot be submitted', async () => {
  await openPrompt();

  [...'123'].forEach(pressButton);

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a seventh digit is ignored and the last one can be deleted', async () => {
  await openPrompt();

  [...'1234567', 'Delete digit'].forEach(pressButton);

  expect(screen.getByLabelText('5 digits entered')).toBeOnTheScreen();
});

test('a wrong PIN shows the remaining attempts and clears the digits', async () => {
  await openPrompt([
    createFailingRoute('POST', '/me/pin/verify', 403, 'wrong_pin', { remainingAttempts: 1 }),
  ]);

  await enterPin('9999');

  expect(await screen.findByText('Wrong PIN. 1 try left.')).toBeOnTheScreen();
  expect(screen.getByLabelText('0 digits entered')).toBeOnTheScreen();
});

test('a timeout keeps the digits', async () => {
  await openPrompt();
  failRequests((url) => url.pathname === '/me/pin/verify', { isTimeout: true });

  await enterPin('1234');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByLabelText('4 digits entered')).toBeOnTheScreen();
});

test('the pad returns when the lock ends', async () => {
  await openPrompt([
    createFailingRoute('POST', '/me/pin/verify', 423, 'pin_locked', { retryAfterSeconds: 900 }),
  ]);
  await enterPin('9999');
  await screen.findByText('PIN locked');

  const getNow = Date.now;
  const nowSpy = jest.spyOn(Date, 'now').mockImplementation(() => getNow() + 900_000);

  expect(await screen.findByText('Enter your PIN')).toBeOnTheScreen();
  nowSpy.mockRestore();
});

test('Forgot PIN asks for a fresh sign-in', async () => {
  const { services } = await openPrompt();

  startReset();

  await screen.findByText('Choose a new PIN');
  expect(services.authBrowser.requests[0].extraParams).toMatchObject({
    prompt: 'login',
    max_age: '0',
  });
});

test('Forgot PIN sets a new PIN and then resolves', async () => {
  const { onResolved } = await openPrompt();
  startReset();
  await screen.findByText('Choose a new PIN');

  await enterPin('5678');
  await enterPin('5678');

  await waitFor(() => expect(onResolved).toHaveBeenCalledWith('new-pin-token'));
});

test.each([
  ['wrong_account', /That's a different account/],
  ['stale_sign_in', /couldn't confirm it's you/],
])('a reset refused with %s is explained', async (code, expectedText) => {
  await openPrompt([createFailingRoute('POST', '/me/pin/reset', 403, code)]);

  startReset();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
