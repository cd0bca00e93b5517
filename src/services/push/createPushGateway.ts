import {
  getNotificationUpdate,
  type NotificationItem,
  type NotificationUpdate,
} from '@/api/generated';
import { refreshReminders } from '@/offline/reminders/refreshReminders';
import { type Session, useSessionStore } from '@/stores/session';

import type { LocalNotifications } from '../localNotifications';
import type { PushGateway, PushMessage } from '../pushGateway';
import type { TokenStorage } from '../tokenStorage';
import type { BackgroundPolling } from './backgroundPolling';
import { buildTrayAlerts } from './buildTrayAlerts';
import { readCheckpoint, recordDelivery } from './deliveryLog';
import { getInstallationId } from './installationId';
import { openNotificationStream, type Socket } from './openNotificationStream';
import { runWithoutScreens } from './runWithoutScreens';
import { watchConnectionState } from './watchConnectionState';

interface PushGatewayOptions {
  apiUrl: string;
  backgroundPolling: BackgroundPolling;
  createSocket: (url: string) => Socket;
  localNotifications: LocalNotifications;
  tokenStorage: TokenStorage;
}

function isSignedInAs(userId: string): boolean {
  return useSessionStore.getState().userId === userId;
}

function affectsReminders({ event }: NotificationItem): boolean {
  return event === 'saved_deadline_changed' || event === 'saved_removed';
}

/** Listens on the server's WebSocket in the foreground and polls in the background. */
export function createPushGateway({
  apiUrl,
  backgroundPolling,
  createSocket,
  localNotifications,
  tokenStorage,
}: PushGatewayOptions): PushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  let stopListening: (() => void) | undefined;
  let pendingDelivery: Promise<unknown> = Promise.resolve();

  async function deliverUpdate(userId: string, update: NotificationUpdate): Promise<void> {
    if (!isSignedInAs(userId)) return;
    const notifications = await recordDelivery(userId, update);
    const permission = await localNotifications.getPermission();
    if (!isSignedInAs(userId)) return;
    const message = { notifications, unreadCount: update.unreadCount };
    listeners.forEach((listener) => listener(message));
    if (permission !== 'granted') return;
    for (const alert of buildTrayAlerts(message)) await localNotifications.show(alert);
  }

  /** Deliveries run in order, so the socket and the poll cannot both show one notification. */
  async function enqueueDelivery(userId: string, update: NotificationUpdate): Promise<void> {
    pendingDelivery = Promise.allSettled([
      pendingDelivery.then(() => deliverUpdate(userId, update)),
    ]);
    await pendingDelivery;
  }

  function openStream({ token, userId }: Session): () => void {
    return openNotificationStream({
      createSocket: () => createSocket(`${apiUrl.replace(/^http/, 'ws')}/notifications/stream`),
      buildRequest: async () => ({ token, since: await readCheckpoint(userId) }),
      onUpdate: (update) => void enqueueDelivery(userId, update),
    });
  }

  async function pollForUpdate(): Promise<void> {
    const { userId } = useSessionStore.getState();
    if (userId === null || (await localNotifications.getPermission()) !== 'granted') return;
    const { data } = await getNotificationUpdate({
      query: { since: await readCheckpoint(userId) },
    });
    await enqueueDelivery(userId, data);
    if (isSignedInAs(userId) && data.items.some(affectsReminders)) {
      await refreshReminders(localNotifications, userId);
    }
  }

  function updateBackgroundPolling(): void {
    // It rejects where the system restricts background work; the socket works without it.
    backgroundPolling.setEnabled(useSessionStore.getState().userId !== null).catch(() => undefined);
  }

  function startListening(): () => void {
    updateBackgroundPolling();
    const unsubscribers = [
      useSessionStore.subscribe(updateBackgroundPolling),
      watchConnectionState(openStream),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }

  backgroundPolling.defineTask(() =>
    listeners.size > 0 ? pollForUpdate() : runWithoutScreens(apiUrl, tokenStorage, pollForUpdate),
  );

  return {
    async register() {
      const permission = await localNotifications.requestPermission();
      return permission === 'granted' ? getInstallationId() : null;
    },

    onMessage(listener) {
      listeners.add(listener);
      stopListening ??= startListening();
      return () => {
        listeners.delete(listener);
        if (listeners.size > 0) return;
        stopListening?.();
        stopListening = undefined;
      };
    },
  };
}
