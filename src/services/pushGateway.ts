import type { NotificationItem } from '@/api/generated';

export interface PushMessage {
  /** Newest first, each reported once. Empty when only the count is known. */
  notifications: NotificationItem[];
  unreadCount: number;
}

export interface PushGateway {
  /** Asks for permission. Resolves to the installation id, or to null when it is denied. */
  register(): Promise<string | null>;
  /** Reports messages whatever the permission is. Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
