import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';

import { goOffline, goOnline } from '@tests/support/network';

import { callApi, runSql } from './support/backend';
import { launchWithGateway } from './support/launchWithGateway';
import { signIn } from './support/signIn';

async function launchNotifications() {
  const user = await signIn();
  const { services } = await launchWithGateway({ url: '/notifications', signedInAs: user });
  return {
    user,
    pushGateway: services.pushGateway,
    tray: services.localNotifications.shownNotifications,
  };
}

/** Creating an ID notifies only its owner, so other tests on this server are unaffected. */
async function createId(user) {
  const handle = `user_${randomUUID().slice(0, 8)}`;
  await callApi(user, 'PUT', '/me/profile', { handle, displayName: 'Sample', city: 'quetta' });
  await callApi(user, 'PUT', '/me/pin', { pin: '4821' });
}

test('an event reaches the tray and the open list', async () => {
  const { user, tray } = await launchNotifications();

  await createId(user);

  expect(await screen.findByText('Your ID is ready')).toBeOnTheScreen();
  expect(tray).toMatchObject([{ title: 'Your ID is ready' }]);
});

test('an event during a gap is shown after reconnection', async () => {
  const { user, tray } = await launchNotifications();
  await goOffline();
  await createId(user);

  await goOnline();

  await waitFor(() => expect(tray).toMatchObject([{ title: 'Your ID is ready' }]));
});

test('the installation id is stored as the device token', async () => {
  const { user, pushGateway } = await launchNotifications();
  const query = 'SELECT device_token FROM notification_preferences WHERE user_id = $1';

  await waitFor(async () => expect(await runSql(query, [user.userId])).toHaveLength(1));

  expect(await runSql(query, [user.userId])).toEqual([
    { device_token: await pushGateway.register() },
  ]);
});
