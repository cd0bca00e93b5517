import { useExpiredSessionRedirect } from '@/hooks/data/useExpiredSessionRedirect';
import { useOpportunitySync } from '@/hooks/opportunities/useOpportunitySync';
import { useReminderSync } from '@/hooks/saved/useReminderSync';
import { useSaveQueueReplay } from '@/hooks/saved/useSaveQueueReplay';

/** Runs the app-wide effects. It mounts after the navigator, so they can navigate at once. */
export function AppEffects(): null {
  useOpportunitySync();
  useExpiredSessionRedirect();
  useSaveQueueReplay();
  useReminderSync();
  return null;
}
