import { useQuery } from '@tanstack/react-query';

import { queryClient } from '@/api/queryClient';
import { useServices } from '@/contexts/ServicesContext';
import type { LocalNotifications } from '@/services/localNotifications';
import type { PermissionStatus } from '@/services/permissionStatus';

const PERMISSION_QUERY_KEY = ['notificationPermission'];

interface NotificationPermission {
  /** Undefined until it has been read. */
  permission: PermissionStatus | undefined;
  requestPermission: () => Promise<void>;
}

/** Shows the system prompt, unless the user has answered it before. */
export async function requestNotificationPermission(
  localNotifications: LocalNotifications,
): Promise<void> {
  await localNotifications.requestPermission();
  await queryClient.invalidateQueries({ queryKey: PERMISSION_QUERY_KEY });
}

/** The permission is read again on each return to the app, as from the system settings. */
export function useNotificationPermission(): NotificationPermission {
  const { localNotifications } = useServices();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => localNotifications.getPermission(),
    staleTime: 0,
  });
  return { permission, requestPermission: () => requestNotificationPermission(localNotifications) };
}
