import { useServices } from '@/contexts/ServicesContext';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';

interface ReminderPermission {
  /** Whether the phone is known not to show notifications. */
  isMissing: boolean;
  /** Shows the system prompt, or opens the system settings once prompts are blocked. */
  obtainPermission: () => void;
}

export function useReminderPermission(): ReminderPermission {
  const { linkOpener } = useServices();
  const { permission, requestPermission } = useNotificationPermission();

  return {
    isMissing: permission !== undefined && permission !== 'granted',
    obtainPermission: () =>
      void (permission === 'denied' ? linkOpener.openSystemSettings() : requestPermission()),
  };
}
