import { useEffect } from 'react';

import { NOTIFICATION_ID_PARAMETER } from '@/api/notificationContent';
import { useServices } from '@/contexts/ServicesContext';

import { markNotificationRead } from './notificationCache';
import { openNotificationPath } from './openNotificationPath';

function handleTap(url: string): void {
  const [path = url, notificationId] = url.split(`?${NOTIFICATION_ID_PARAMETER}=`);
  if (notificationId) void markNotificationRead(notificationId);
  openNotificationPath(path);
}

/** Opens the target of a tapped alert or reminder, including the one that launched the app. */
export function useNotificationTaps(): void {
  const { localNotifications } = useServices();

  useEffect(() => localNotifications.onTap(handleTap), [localNotifications]);
}
