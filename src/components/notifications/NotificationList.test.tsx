import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { getNotificationListKey } from '@/hooks/notifications/notificationCache';
import { endSession } from '@/stores/session';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createAuthRoutes } from '@dev/fakeServer/authRoutes';
import { createSubmissionRoutes } from '@dev/fakeServer/submissionRoutes';
import { buildNotification } from '@tests/factories/notification';
import { goOffline, goOnline } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';
import { renderApp } from '@tests/support/renderApp';

function renderList(notifications, options = {}) {
  const routes = [
    ...createAuthRoutes({ id: 'user-1' }),
    ...createProfileRoutes({}),
    ...createOpportunityRoutes([]),
    ...createSubmissionRoutes(),
    ...createNotificationRoutes({ notifications }),
  ];
  return renderApp({ url: '/notifications', signedInAs: 'user-1', routes, ...options });
}

function buildAnnouncement() {
  const parameters = { title: 'Exam dates', body: 'The dates are out.' };
  return buildNotification({ event: 'announcement', parameters, targetId: null });
}

function findUnreadRow() {
  return screen.findByRole('button', { name: /, Unread$/ });
}

test('a visitor is asked to sign in', async () => {
  await renderList([], { signedInAs: undefined });

  expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('an empty list leads to the alert settings', async () => {
  const app = await renderList([]);

  fireEvent.press(await screen.findByRole('button', { name: 'Set up alerts' }));

  expect(app.getPathname()).toBe('/settings/alerts');
});

test('the bell shows the unread count', async () => {
  await renderList([buildNotification(), buildNotification({ read: true })], { url: '/' });

  expect(await screen.findByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('a tap opens the target and marks the notification read', async () => {
  const notification = buildNotification();
  const app = await renderList([notification]);

  fireEvent.press(await findUnreadRow());

  await waitFor(() => expect(notification.read).toBe(true));
  expect(app.getPathname()).toBe(`/o/${notification.targetId}`);
});

test('a target that is gone says so', async () => {
  await renderList([buildNotification()]);

  fireEvent.press(await findUnreadRow());

  expect(await screen.findByText("We couldn't find this opportunity")).toBeOnTheScreen();
});

test('ID activity opens the My ID tab', async () => {
  const app = await renderList([buildNotification({ event: 'id_created', targetId: null })]);

  fireEvent.press(await findUnreadRow());

  await waitFor(() => expect(app.getPathname()).toBe('/id'));
});

test('Mark all read clears every row', async () => {
  await renderList([buildNotification(), buildNotification()].reverse());

  fireEvent.press(await screen.findByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(screen.queryAllByRole('button', { name: /Unread$/ })).toEqual([]));
});

test('a push message adds its row to the open list', async () => {
  const notifications = [];
  const { services } = await renderList(notifications);
  await screen.findByText('No notifications yet');

  notifications.push(buildAnnouncement());
  act(() => services.pushGateway.emitMessage({ notifications, unreadCount: 1 }));

  expect(await screen.findByText('Exam dates')).toBeOnTheScreen();
});

test('the list is shown offline after a restart', async () => {
  const app = await renderList([buildAnnouncement()]);
  await findUnreadRow();

  await goOffline();
  await app.restart({ url: '/notifications' });

  expect(await screen.findByText('Exam dates')).toBeOnTheScreen();
});

test('reading offline keeps the time of the last download', async () => {
  await renderList([buildAnnouncement()]);
  const row = await findUnreadRow();
  await goOffline();
  const getUpdateTime = () =>
    queryClient.getQueryState(getNotificationListKey('user-1')).dataUpdatedAt;
  const expectedTime = getUpdateTime();

  await act(async () => fireEvent.press(row));

  expect(getUpdateTime()).toBe(expectedTime);
});

test('a notification read offline reaches the server on reconnection', async () => {
  const notification = buildAnnouncement();
  await renderList([notification]);
  const row = await findUnreadRow();
  await goOffline();

  await act(async () => fireEvent.press(row));
  await goOnline();

  await waitFor(() => expect(notification.read).toBe(true));
});

test('the alert that launched the app opens its target and is marked read', async () => {
  const notification = buildNotification();
  const services = createTestServices();
  services.localNotifications.emitTap(`/o/abc?notificationId=${notification.id}`);

  const app = await renderList([notification], { url: '/', services });

  await waitFor(() => expect([app.getPathname(), notification.read]).toEqual(['/o/abc', true]));
});

test('sign-out empties the tray', async () => {
  const { services } = await renderList([]);
  await screen.findByText('No notifications yet');
  await services.localNotifications.show({ id: '1', title: 'Title', body: 'Body', url: '/' });

  await act(() => endSession('signOut'));

  expect(services.localNotifications.shownNotifications).toEqual([]);
});
