import { fireEvent, screen } from '@testing-library/react-native';

import { useReminderSettings } from '@/stores/reminderSettings';
import { createTestServices } from '@tests/support/prepareLaunch';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { ReminderSettingsRow } from './ReminderSettingsRow';

async function pressRowWithPermission(permission) {
  const services = createTestServices();
  services.localNotifications.permission = permission;
  await renderWithProviders(<ReminderSettingsRow />, { services });
  fireEvent.press(await screen.findByRole('switch', { checked: permission === 'granted' }));
  return services;
}

test('turning reminders off changes the setting', async () => {
  await pressRowWithPermission('granted');

  expect(useReminderSettings.getState().isEnabled).toBe(false);
});

test('turning reminders on asks for permission', async () => {
  await pressRowWithPermission('undetermined');

  expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
});

test('turning reminders on opens the system settings when permission is denied', async () => {
  const { linkOpener } = await pressRowWithPermission('denied');

  expect(linkOpener.systemSettingsOpenCount).toBe(1);
});
