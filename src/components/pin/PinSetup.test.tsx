import { screen, waitFor } from '@testing-library/react-native';

import { AuthHost } from '@/components/auth/AuthHost';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { enterPin } from '@tests/support/enterPin';
import { goOffline } from '@tests/support/network';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { PinSetup } from './PinSetup';

jest.mock('expo-router');

const protectedPinRoute = defineRoute('PUT', '/me/pin', ({ headers }) => {
  if (headers['x-pin-token'] !== 'pin-token') throw new FakeHttpError(403, 'pin_required');
  return { pinToken: 'new-pin-token' };
});

async function renderSetup({ routes = [], replacement } = {}) {
  const onComplete = jest.fn();
  const { server } = await renderWithProviders(
    <AuthHost>
      <PinSetup replacement={replacement} onComplete={onComplete} />
    </AuthHost>,
    { signedInAs: 'user-1', routes: [...createAuthRoutes(), ...routes] },
  );
  const listSentPins = () =>
    server.requests.filter(({ method }) => method === 'PUT').map(({ body }) => body.pin);
  return { onComplete, listSentPins };
}

test('two matching entries set the PIN', async () => {
  const { onComplete, listSentPins } = await renderSetup();

  await enterPin('0042');
  await enterPin('0042');

  await waitFor(() => expect(onComplete).toHaveBeenCalled());
  expect(listSentPins()).toEqual(['0042']);
});

test('a mismatch starts again and sends nothing', async () => {
  const { listSentPins } = await renderSetup();

  await enterPin('1234');
  await enterPin('1235');

  expect(screen.getByText("The PINs didn't match. Start again.")).toBeOnTheScreen();
  expect(screen.getByText('Choose a PIN')).toBeOnTheScreen();
  expect(listSentPins()).toEqual([]);
});

test('offline, it shows the toast and keeps the entry', async () => {
  await renderSetup();
  await enterPin('1234');
  await goOffline();

  await enterPin('1234');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('4 digits entered')).toBeOnTheScreen();
});

test('an expired token asks for a new one', async () => {
  const replacement = { pinToken: 'expired', onExpired: jest.fn() };
  await renderSetup({ routes: [protectedPinRoute], replacement });

  await enterPin('1234');
  await enterPin('1234');

  await waitFor(() => expect(replacement.onExpired).toHaveBeenCalled());
});

test('a PIN that exists unexpectedly is asked for', async () => {
  const { onComplete } = await renderSetup({ routes: [protectedPinRoute] });
  await enterPin('1234');
  await enterPin('1234');
  await screen.findByText('Enter your PIN');

  await enterPin('1234');

  await waitFor(() => expect(onComplete).toHaveBeenCalled());
});
