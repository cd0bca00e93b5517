import * as Notifications from 'expo-notifications';

import { readText, writeTexts } from '@/utils/storage';

import type { PermissionStatus } from './permissionStatus';

export interface LocalNotification {
  /** A notification replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/o/123`. */
  url: string;
}

export interface ScheduledNotification extends LocalNotification {
  /** Milliseconds since the Unix epoch. */
  triggerAtMs: number;
}

export interface LocalNotifications {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt only while the permission is `undetermined`. */
  requestPermission(): Promise<PermissionStatus>;
  show(notification: LocalNotification): Promise<void>;
  schedule(notification: ScheduledNotification): Promise<void>;
  listScheduled(): Promise<ScheduledNotification[]>;
  cancel(id: string): Promise<void>;
  /** Removes the delivered notifications from the system tray. */
  dismissAll(): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  onTap(listener: (url: string) => void): () => void;
}

const channelId = 'default';
const PROMPT_SHOWN_KEY = 'dareecha.notificationPromptShown';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android shows neither the permission prompt nor a notification until a channel exists. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(channelId, {
    name: 'Dareecha',
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  // Android 13 answers the same before the first prompt and after the first refusal.
  const wasPromptShown = (await readText(PROMPT_SHOWN_KEY)) !== null;
  return canAskAgain && !wasPromptShown ? 'undetermined' : 'denied';
}

export const localNotifications: LocalNotifications = {
  getPermission,

  async requestPermission() {
    if ((await getPermission()) === 'undetermined') {
      await createChannel();
      await Notifications.requestPermissionsAsync();
      await writeTexts([[PROMPT_SHOWN_KEY, 'true']]);
    }
    return getPermission();
  },

  async show({ id, title, body, url }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { url } },
      trigger: { channelId },
    });
  },

  async schedule({ id, title, body, url, triggerAtMs }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      // The platforms report a trigger in different shapes, so the time is also kept in `data`.
      content: { title, body, sound: true, data: { url, triggerAtMs } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: triggerAtMs,
        channelId,
      },
    });
  },

  async listScheduled() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier, content }) => ({
      id: identifier,
      title: content.title ?? '',
      body: content.body ?? '',
      url: String(content.data?.url),
      triggerAtMs: Number(content.data?.triggerAtMs),
    }));
  },

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  dismissAll: () => Notifications.dismissAllNotificationsAsync(),

  onTap(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url;
      if (typeof url !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(url);
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },
};
