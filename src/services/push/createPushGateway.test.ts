import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';

import { configureApiClient } from '@/api/configureApiClient';
import { resetConnectivity, useConnectivityStore } from '@/offline/connectivity';
import { endSession, restoreSession } from '@/stores/session';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createFakeBackgroundPolling } from '@dev/fakes/backgroundPolling';
import { createFakeSocket } from '@dev/fakes/socket';
import { buildNotification } from '@tests/factories/notification';
import { prepareLaunch } from '@tests/support/prepareLaunch';

import { createPushGateway } from './createPushGateway';

const CHECKPOINT = '2030-01-01T00:00:00Z';

let unsubscribe;

afterEach(() => {
  unsubscribe?.();
  unsubscribe = undefined;
  resetConnectivity();
});

/** The state of a process that the system started without any screen. */
async function createGateway({ permission = 'granted', notifications = [] } = {}) {
  const routes = createNotificationRoutes({ notifications });
  const { services, server } = await prepareLaunch({ signedInAs: 'user-1', routes });
  services.localNotifications.permission = permission;
  const sockets = [];
  const backgroundPolling = createFakeBackgroundPolling();
  const createSocket = (url) => {
    sockets.push(Object.assign(createFakeSocket(), { url }));
    return sockets.at(-1);
  };
  const gateway = createPushGateway({ ...services, backgroundPolling, createSocket });
  const tray = services.localNotifications.shownNotifications;
  return { gateway, services, server, sockets, backgroundPolling, tray };
}

async function startGateway(options) {
  const context = await createGateway(options);
  const messages = [];
  configureApiClient(context.services.apiUrl);
  await restoreSession(context.services.tokenStorage);
  unsubscribe = context.gateway.onMessage((message) => messages.push(message));

  async function sendUpdate(items, unreadCount = items.length) {
    const expectedCount = messages.length + 1;
    const data = JSON.stringify({ items, unreadCount, checkpoint: CHECKPOINT });
    context.sockets.at(-1).onmessage({ data });
    await waitFor(() => expect(messages).toHaveLength(expectedCount));
  }
  return { ...context, messages, sendUpdate };
}

test('register returns the same random id each time', async () => {
  const { gateway } = await createGateway({ permission: 'undetermined' });

  const installationId = await gateway.register();

  expect(installationId).toMatch(/^[0-9a-f-]{36}$/);
  expect(await gateway.register()).toBe(installationId);
});

test('register returns null when permission is denied', async () => {
  const { gateway } = await createGateway({ permission: 'denied' });

  expect(await gateway.register()).toBeNull();
});

test('sends the token in the first message and not in the URL', async () => {
  const { sockets } = await startGateway();

  await sockets[0].onopen();

  expect(sockets[0]).toMatchObject({
    url: 'wss://api.dareecha.test/notifications/stream',
    sentMessages: [{ token: 'token-user-1' }],
  });
});

test('shows a notification with the URL of its target', async () => {
  const { sendUpdate, tray } = await startGateway();

  await sendUpdate([buildNotification({ id: '7', targetId: 'abc' })]);

  expect(tray).toMatchObject([{ title: 'New opportunity', url: '/o/abc?notificationId=7' }]);
});

test('reports messages without showing them when permission is denied', async () => {
  const { sendUpdate, messages, tray } = await startGateway({ permission: 'denied' });

  await sendUpdate([buildNotification()]);

  expect([messages[0].notifications.length, tray.length]).toEqual([1, 0]);
});

test('shows a burst as one summary', async () => {
  const { sendUpdate, tray } = await startGateway();

  await sendUpdate(
    Array.from({ length: 20 }, () => buildNotification()),
    57,
  );

  expect(tray).toMatchObject([{ body: 'You have 57 unread notifications.' }]);
});

test('shows once what the socket and a poll deliver together', async () => {
  const notifications = [buildNotification()];
  const { sockets, backgroundPolling, tray } = await startGateway({ notifications });

  const poll = backgroundPolling.runTask();
  sockets[0].onmessage({
    data: JSON.stringify({ items: notifications, unreadCount: 1, checkpoint: CHECKPOINT }),
  });
  await poll;

  expect(tray).toHaveLength(1);
});

test('closes the socket in the background and catches up on return', async () => {
  const { sendUpdate, sockets } = await startGateway();
  await sendUpdate([]);

  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await sockets[1].onopen();

  expect(sockets).toMatchObject([{ isClosed: true }, { sentMessages: [{ since: CHECKPOINT }] }]);
});

test('closes the socket while offline and reopens it on reconnection', async () => {
  const { sockets } = await startGateway();

  useConnectivityStore.setState({ isConnected: false });
  useConnectivityStore.setState({ isConnected: true });

  expect(sockets).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('enables background polling while signed in', async () => {
  const { backgroundPolling } = await startGateway();

  expect(backgroundPolling.isEnabled).toBe(true);
});

test('sign-out closes the socket and stops background polling', async () => {
  const { sockets, backgroundPolling } = await startGateway();

  await endSession('signOut');

  expect([sockets[0].isClosed, backgroundPolling.isEnabled]).toEqual([true, false]);
});

test('a poll that ends after sign-out shows nothing', async () => {
  const { server, backgroundPolling, tray } = await createGateway();
  const update = { items: [buildNotification()], unreadCount: 1, checkpoint: CHECKPOINT };
  const handle = () => endSession('signOut').then(() => update);
  server.addRoutes([{ method: 'GET', url: '/notifications/updates', handle }]);

  await backgroundPolling.runTask();

  expect(tray).toEqual([]);
});

test('a poll without screens shows alerts in the stored language', async () => {
  const { backgroundPolling, tray } = await createGateway({ notifications: [buildNotification()] });
  await AsyncStorage.setItem(
    'preferences',
    JSON.stringify({ state: { language: 'ur' }, version: 0 }),
  );

  await backgroundPolling.runTask();

  expect(tray).toMatchObject([{ title: 'نیا موقع' }]);
});

test('a restarted process does not repeat an alert', async () => {
  const notifications = [buildNotification()];
  await (await createGateway({ notifications })).backgroundPolling.runTask();
  const { backgroundPolling, tray } = await createGateway({ notifications });

  await backgroundPolling.runTask();

  expect(tray).toEqual([]);
});

test('a poll spends no data when permission is denied', async () => {
  const { backgroundPolling, server } = await createGateway({ permission: 'denied' });

  await backgroundPolling.runTask();

  expect(server.requests).toEqual([]);
});
