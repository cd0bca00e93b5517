import { act, cleanupAsync, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { createPushGateway } from '@/services/push/createPushGateway';
import { useReminderSettings } from '@/stores/reminderSettings';
import { addDays, getPakistanInstant } from '@/utils/dates';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createFakeBackgroundPolling } from '@dev/fakes/backgroundPolling';
import { createFakeSocket } from '@dev/fakes/socket';
import { buildNotification } from '@tests/factories/notification';
import { buildSavedItem } from '@tests/factories/savedItem';
import { failRequests, goOffline } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';
import { makeChange, renderSaved } from '@tests/support/renderSaved';
import { resetStores } from '@tests/support/resetStores';

async function listTriggerTimes({ services }) {
  const reminders = await services.localNotifications.listScheduled();
  return reminders.map(({ triggerAtMs }) => triggerAtMs);
}

async function launchWithReminders() {
  const item = buildSavedItem();
  const services = createTestServices();
  services.localNotifications.permission = 'granted';
  const app = await renderSaved({ savedItems: [item], services });
  await waitFor(async () => expect(await listTriggerTimes(app)).toHaveLength(2));
  return { ...app, opportunity: item.opportunity };
}

async function closeProcess() {
  // The query persister writes in a timer callback.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  await cleanupAsync();
  queryClient.clear();
  await resetStores();
}

/** Closes the app, changes the server's copy and runs a background poll that reports `event`. */
async function pollWhileClosed({ services, server, opportunity }, event, changes = {}) {
  await closeProcess();
  Object.assign(opportunity, changes);
  const parameters = { title: opportunity.title, deadline: opportunity.deadline };
  const notifications = [buildNotification({ event, parameters, targetId: opportunity.id })];
  server.addRoutes(createNotificationRoutes({ notifications }));
  server.requests.length = 0;
  const backgroundPolling = createFakeBackgroundPolling();
  createPushGateway({ ...services, backgroundPolling, createSocket: createFakeSocket });
  await backgroundPolling.runTask();
  await closeProcess();
}

async function postponeDeadline(app) {
  const deadline = addDays(app.opportunity.deadline, 10);
  await pollWhileClosed(app, 'saved_deadline_changed', { deadline });
  return [addDays(deadline, -3), deadline].map((day) => getPakistanInstant(day, 9).getTime());
}

test('a deadline changed while the app is closed moves its reminders', async () => {
  const app = await launchWithReminders();

  const expectedTimes = await postponeDeadline(app);

  expect(await listTriggerTimes(app)).toEqual(expectedTimes);
});

test('the next offline launch has the deadline that the poll downloaded', async () => {
  const app = await launchWithReminders();
  await postponeDeadline(app);
  await goOffline();

  const { result } = await app.restart();

  expect(result.current.entries[0].opportunity.deadline).toBe(app.opportunity.deadline);
});

test('a removal as fake while the app is closed cancels its reminders', async () => {
  const app = await launchWithReminders();

  await pollWhileClosed(app, 'saved_removed', { availability: 'removed' });

  expect(await listTriggerTimes(app)).toEqual([]);
});

test('a poll does not restore the reminders of an unsave that is still queued', async () => {
  const app = await launchWithReminders();
  failRequests((url, { method }) => method === 'delete');
  await makeChange('unsave', app.opportunity);

  await postponeDeadline(app);

  expect(await listTriggerTimes(app)).toEqual([]);
});

test('a poll schedules nothing while reminders are off', async () => {
  const app = await launchWithReminders();
  await act(async () => useReminderSettings.setState({ isEnabled: false }));

  await postponeDeadline(app);

  expect(await listTriggerTimes(app)).toEqual([]);
});

test('a poll with another event does not download the saved list', async () => {
  const app = await launchWithReminders();

  await pollWhileClosed(app, 'opportunity_published');

  expect(app.server.requests.map(({ pathname }) => pathname)).toEqual(['/notifications/updates']);
});
