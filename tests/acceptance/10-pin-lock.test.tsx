import { fireEvent, screen } from '@testing-library/react-native';

import { enterPin } from '@tests/support/enterPin';

import { callApi } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

test('five wrong PINs show a lock message for 15 minutes', async () => {
  const user = await signIn();
  await callApi(user, 'PUT', '/me/pin', { pin: '0042' });
  const app = await launchApp({ url: '/settings', signedInAs: user });
  fireEvent.press(await screen.findByRole('button', { name: 'Change PIN' }));

  for (const remainingAttempts of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin('9999');
    await screen.findByText(`Wrong PIN. ${remainingAttempts} left.`);
  }
  await enterPin('9999');

  expect(await screen.findByRole('timer', { name: 'Try again in 15 minutes' })).toBeOnTheScreen();
  await expect(callApi(user, 'POST', '/me/pin/verify', { pin: '0042' })).rejects.toMatchObject({
    status: 423,
  });

  await app.restart({ url: '/settings/pin' });

  expect(await screen.findByText('PIN locked')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '0' })).toBeNull();
});
