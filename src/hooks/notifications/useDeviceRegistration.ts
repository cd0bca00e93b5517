import { useQuery } from '@tanstack/react-query';

import { saveDeviceToken } from '@/api/generated';
import { getAccountQueryKey } from '@/api/queryKeys';
import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useUserId } from '@/stores/session';

/**
 * Stores this installation as the account's device once permission is granted; it never prompts.
 * It is a query so that it runs once per session and launch, and again on reconnect if it failed.
 */
export function useDeviceRegistration(): void {
  const { pushGateway } = useServices();
  const { permission } = useNotificationPermission();
  const userId = useUserId();

  useQuery({
    queryKey: getAccountQueryKey(userId, 'deviceToken'),
    queryFn: async ({ signal }) => {
      const deviceToken = await pushGateway.register();
      await saveDeviceToken({ body: { deviceToken }, signal });
      return deviceToken;
    },
    enabled: userId !== null && permission === 'granted',
    staleTime: Infinity,
    meta: { isPersisted: false },
  });
}
