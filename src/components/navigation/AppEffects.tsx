import { useExpiredSessionRedirect } from '@/hooks/data/useExpiredSessionRedirect';
import { useOpportunitySync } from '@/hooks/opportunities/useOpportunitySync';

/** Runs the app-wide effects. It mounts after the navigator, so they can navigate at once. */
export function AppEffects(): null {
  useOpportunitySync();
  useExpiredSessionRedirect();
  return null;
}
