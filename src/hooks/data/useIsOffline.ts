import { selectIsOffline, useConnectivityStore } from '@/offline/connectivity';

export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
