import { randomUUID } from 'node:crypto';

import { screen, waitFor } from '@testing-library/react-native';
import WebSocket from 'ws';

import { createPushGateway } from '@/services/push/createPushGateway';
import { createFakeBackgroundPolling } from '@dev/fakes/backgroundPolling';
import { createFakeServices } from '@dev/fakes/createFakeServices';
import { goOffline, goOnline } from '@tests/support/network';

import { backend, callApi, runSql } from './support/backend';
import { launchApp } from './support/launchApp';
import { signIn } from './support/signIn';

/** Launches the app on the real gateway and waits for the first update of its socket. */
async function launchWithGateway() {
  const user = await signIn();
  const services = createFakeServices(backend.apiUrl);
  services.localNotifications.permission = 'granted';
  const pushGateway = createPushGateway({
    ...services,
    backgroundPolling: createFakeBackgroundPolling(),
    createSocket: (url) => new WebSocket(url),
  });
  const listener = jest.fn();
  await launchApp({
    url: '/notifications',
    signedInAs: user,
    services: { ...services, pushGateway },
  });
  const unsubscribe = pushGateway.onMessage(listener);
  await waitFor(() => expect(listener).toHaveBeenCalled());
  unsubscribe();
  return { user, pushGateway, tray: services.localNotifications.shownNotifications };
}

/** Creating an ID notifies only its owner, so other tests on this server are unaffected. */
async function createId(user) {
  const handle = `user_${randomUUID().slice(0, 8)}`;
  await callApi(user, 'PUT', '/me/profile', { handle, displayName: 'Sample', city: 'quetta' });
  await callApi(user, 'PUT', '/me/pin', { pin: '4821' });
}

test('an event reaches the tray and the open list', async () => {
  const { user, tray } = await launchWithGateway();

  await createId(user);

  expect(await screen.findByText('Your ID is ready')).toBeOnTheScreen();
  expect(tray).toMatchObject([{ title: 'Your ID is ready' }]);
});

test('an event during a gap is shown after reconnection', async () => {
  const { user, tray } = await launchWithGateway();
  await goOffline();
  await createId(user);

  await goOnline();

  await waitFor(() => expect(tray).toMatchObject([{ title: 'Your ID is ready' }]));
});

test('the installation id is stored as the device token', async () => {
  const { user, pushGateway } = await launchWithGateway();
  const query = 'SELECT device_token FROM notification_preferences WHERE user_id = $1';

  await waitFor(async () => expect(await runSql(query, [user.userId])).toHaveLength(1));

  expect(await runSql(query, [user.userId])).toEqual([
    { device_token: await pushGateway.register() },
  ]);
});
