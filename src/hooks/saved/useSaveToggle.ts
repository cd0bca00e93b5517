import type { OpportunitySummary } from '@/api/generated';
import { useServices } from '@/contexts/ServicesContext';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { requestNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useReminderSettings } from '@/stores/reminderSettings';

import { changeSavedItem, removeSavedEntry } from './savedActions';
import { useSavedEntry } from './useSavedEntry';

interface SaveToggle {
  isSaved: boolean;
  toggleSaved: () => void;
}

/** A visitor is asked to sign in, and the save then continues. */
export function useSaveToggle(opportunity: OpportunitySummary, onSaved: () => void): SaveToggle {
  const { haptics, localNotifications } = useServices();
  const requireSignIn = useRequireSignIn();
  const entry = useSavedEntry(opportunity.id);

  function saveOpportunity(): void {
    if (!changeSavedItem('save', opportunity)) return;
    haptics.playImpact();
    onSaved();
    // The first save on a phone is when reminders first matter.
    if (useReminderSettings.getState().isEnabled) {
      void requestNotificationPermission(localNotifications);
    }
  }

  function toggleSaved(): void {
    if (entry) {
      haptics.playImpact();
      removeSavedEntry(entry);
    } else {
      requireSignIn('save', saveOpportunity);
    }
  }

  return { isSaved: entry !== undefined, toggleSaved };
}
