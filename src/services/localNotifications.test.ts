import * as Notifications from 'expo-notifications';

import { localNotifications } from './localNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

// Android 13 gives this answer both before the first prompt and after the first refusal.
const PROMPT_ALLOWED = { granted: false, canAskAgain: true };

function setSystemPermission(response) {
  Notifications.getPermissionsAsync.mockResolvedValue(response);
  Notifications.requestPermissionsAsync.mockClear();
}

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [PROMPT_ALLOWED, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('before any prompt, %j is %s', async (response, expectedPermission) => {
  setSystemPermission(response);

  expect(await localNotifications.getPermission()).toBe(expectedPermission);
});

test('a refusal is denied although the system allows another prompt', async () => {
  setSystemPermission(PROMPT_ALLOWED);

  await localNotifications.requestPermission();

  expect(await localNotifications.getPermission()).toBe('denied');
});

test('the prompt is shown once', async () => {
  setSystemPermission(PROMPT_ALLOWED);

  await localNotifications.requestPermission();
  await localNotifications.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
