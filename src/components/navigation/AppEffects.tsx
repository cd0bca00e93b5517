import { useExpiredSessionRedirect } from '@/hooks/data/useExpiredSessionRedirect';
import { useImageStoreCleanup } from '@/hooks/images/useImageStoreCleanup';
import { useDeviceRegistration } from '@/hooks/notifications/useDeviceRegistration';
import { useNotificationTaps } from '@/hooks/notifications/useNotificationTaps';
import { usePushMessages } from '@/hooks/notifications/usePushMessages';
import { useOpportunitySync } from '@/hooks/opportunities/useOpportunitySync';
import { useReminderSync } from '@/hooks/saved/useReminderSync';
import { useSaveQueueReplay } from '@/hooks/saved/useSaveQueueReplay';

/** Runs the app-wide effects. It mounts after the navigator, so they can navigate at once. */
export function AppEffects(): null {
  useOpportunitySync();
  useExpiredSessionRedirect();
  useSaveQueueReplay();
  useReminderSync();
  useDeviceRegistration();
  usePushMessages();
  useNotificationTaps();
  useImageStoreCleanup();
  return null;
}
