import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useToday } from '@/hooks/dates/useToday';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useReminderSettings } from '@/stores/reminderSettings';
import { useIsSignedIn } from '@/stores/session';

import { planReminders } from '@/offline/reminders/planReminders';
import { syncReminders } from '@/offline/reminders/syncReminders';
import { useSavedEntries } from './useSavedEntries';

/** Keeps the phone's deadline reminders in step with the saved entries. Mount once. */
export function useReminderSync(): void {
  const { localNotifications } = useServices();
  const isSignedIn = useIsSignedIn();
  const isEnabled = useReminderSettings((state) => state.isEnabled);
  const { permission } = useNotificationPermission();
  const { entries, status } = useSavedEntries();
  const language = useLanguage();
  const today = useToday();

  useEffect(() => {
    if (!isSignedIn || !isEnabled) {
      void syncReminders(localNotifications, []);
    } else if (permission === 'granted' && status === 'ready') {
      void syncReminders(localNotifications, planReminders(entries, Date.now(), language));
    }
    // `today` moves the window of nearest reminders forward.
  }, [localNotifications, isSignedIn, isEnabled, permission, status, entries, language, today]);
}
