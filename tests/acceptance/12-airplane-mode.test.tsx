import { screen } from '@testing-library/react-native';

import { pressButton } from '@tests/support/interactions';
import { goOffline } from '@tests/support/network';

import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';
import { waitForSync } from './support/waitForSync';

const CARD_NAME = /, (On-site|Online|Hybrid), /;

test('in airplane mode the cached feed shows under the banner, and Submit shows the toast', async () => {
  const app = await launchApp({ signedInAs: await signIn() });
  await waitForSync();
  await goOffline();

  await app.restart();

  expect(await screen.findByText(/^Offline – last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
  expect(await screen.findAllByRole('button', { name: CARD_NAME })).not.toHaveLength(0);

  await pressButton('Submit');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});
