import { fireEvent, screen } from '@testing-library/react-native';

import { goOffline } from '@tests/support/network';

import { launchApp } from './support/launchApp';
import { waitForSync } from './support/waitForSync';

test('in airplane mode the app opens on the cached feed, under the offline banner', async () => {
  const app = await launchApp();
  await waitForSync();
  await goOffline();

  await app.restart();

  expect(await screen.findByText(/^Offline – last updated .*\d\d:\d\d$/)).toBeOnTheScreen();
  const [card] = await screen.findAllByRole('button', { name: /, (On-site|Online|Hybrid), / });
  fireEvent.press(card);
  expect(await screen.findByRole('heading', { name: 'About' })).toBeOnTheScreen();
});
