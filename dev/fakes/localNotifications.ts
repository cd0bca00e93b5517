import type {
  LocalNotification,
  LocalNotifications,
  ScheduledNotification,
} from '@/services/localNotifications';

import { createFakePermission, type FakePermission } from './permission';

export interface FakeLocalNotifications extends LocalNotifications, FakePermission {
  shownNotifications: LocalNotification[];
  /** Without a listener the tap is kept for the first one, as on a cold start. */
  emitTap(url: string): void;
}

export function createFakeLocalNotifications(): FakeLocalNotifications {
  const scheduledById = new Map<string, ScheduledNotification>();
  const shownNotifications: LocalNotification[] = [];
  const tapListeners = new Set<(url: string) => void>();
  const pendingTapUrls: string[] = [];

  return Object.assign(createFakePermission(), {
    shownNotifications,
    async show(notification: LocalNotification) {
      shownNotifications.push(notification);
    },
    async schedule(notification: ScheduledNotification) {
      scheduledById.set(notification.id, notification);
    },
    listScheduled: async () => [...scheduledById.values()],
    async cancel(id: string) {
      scheduledById.delete(id);
    },
    async dismissAll() {
      shownNotifications.length = 0;
    },
    onTap(listener: (url: string) => void) {
      tapListeners.add(listener);
      pendingTapUrls.splice(0).forEach((url) => listener(url));
      return () => tapListeners.delete(listener);
    },
    emitTap(url: string) {
      if (tapListeners.size === 0) pendingTapUrls.push(url);
      tapListeners.forEach((listener) => listener(url));
    },
  });
}
