import { selectChanges, useSaveQueue } from '@/offline/saveQueue';
import { useUserId } from '@/stores/session';

export function useQueuedChangeCount(): number {
  const userId = useUserId();
  return useSaveQueue((state) => selectChanges(state, userId).length);
}
