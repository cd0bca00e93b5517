import { act, waitFor } from '@testing-library/react-native';

import { requestNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { usePreferencesStore } from '@/stores/preferences';
import { useReminderSettings } from '@/stores/reminderSettings';
import { endSession } from '@/stores/session';
import { addDays, getPakistanInstant } from '@/utils/dates';
import { buildSavedItem } from '@tests/factories/savedItem';
import { goOffline } from '@tests/support/network';
import { createTestServices } from '@tests/support/prepareLaunch';
import { makeChange, renderSaved } from '@tests/support/renderSaved';

import { invalidateSavedItems } from '@/offline/savedItemsQuery';

function waitForReminderCount({ localNotifications }, count) {
  return waitFor(async () => expect(await localNotifications.listScheduled()).toHaveLength(count));
}

function waitForReminder({ localNotifications }, fields) {
  return waitFor(async () =>
    expect(await localNotifications.listScheduled()).toContainEqual(
      expect.objectContaining(fields),
    ),
  );
}

async function renderWithReminders() {
  const item = buildSavedItem();
  const services = createTestServices();
  services.localNotifications.permission = 'granted';
  const app = await renderSaved({ savedItems: [item], services });
  await waitForReminderCount(services, 2);
  return { ...app, opportunity: item.opportunity };
}

test.each(['unsave', 'markApplied'])('%s cancels reminders, offline too', async (type) => {
  const { services, opportunity } = await renderWithReminders();
  await goOffline();

  await makeChange(type, opportunity);

  await waitForReminderCount(services, 0);
});

test('a changed deadline moves the reminders', async () => {
  const { services, opportunity } = await renderWithReminders();

  opportunity.deadline = addDays(opportunity.deadline, 10);
  await act(async () => invalidateSavedItems());

  const triggerAtMs = getPakistanInstant(opportunity.deadline, 9).getTime();
  await waitForReminder(services, { triggerAtMs });
  await waitForReminderCount(services, 2);
});

test('signing out cancels reminders', async () => {
  const { services } = await renderWithReminders();

  await act(() => endSession('signOut'));

  await waitForReminderCount(services, 0);
});

test('turning the setting off cancels reminders', async () => {
  const { services } = await renderWithReminders();

  await act(async () => useReminderSettings.setState({ isEnabled: false }));

  await waitForReminderCount(services, 0);
});

test('a change of language translates scheduled reminders', async () => {
  const { services } = await renderWithReminders();

  await act(async () => usePreferencesStore.setState({ language: 'ur' }));

  await waitForReminder(services, { title: 'آج درخواست دینے کا آخری دن ہے' });
});

test('an offline restart neither cancels nor reschedules reminders', async () => {
  const app = await renderWithReminders();
  const cancel = jest.spyOn(app.services.localNotifications, 'cancel');
  const schedule = jest.spyOn(app.services.localNotifications, 'schedule');
  await goOffline();

  await app.restart();

  expect(cancel).not.toHaveBeenCalled();
  expect(schedule).not.toHaveBeenCalled();
});

test('a launch does not ask for permission', async () => {
  const { services } = await renderSaved({ savedItems: [buildSavedItem()] });

  expect(services.localNotifications.permission).toBe('undetermined');
});

test('granting permission schedules reminders for items saved earlier', async () => {
  const { services } = await renderSaved({ savedItems: [buildSavedItem()] });

  await act(() => requestNotificationPermission(services.localNotifications));

  await waitForReminderCount(services, 2);
});
