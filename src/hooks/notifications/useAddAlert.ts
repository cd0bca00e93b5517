import { useMutation } from '@tanstack/react-query';

import { getNotificationPreferences } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useNotificationPermission } from '@/hooks/data/useNotificationPermission';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

import { addCriteria, type AlertCriteria, coversCriteria } from './alertCriteria';
import { useAlertPreferences } from './useAlertPreferences';
import { saveAlertPreferences } from './useSaveAlertPreferences';

interface AlertAddition {
  /** Whether the user's preferences already cover the criteria. */
  isActive: boolean;
  isSaving: boolean;
  addAlert: () => void;
}

/** Adds `criteria` to the user's alerts, after sign-in if needed, and then asks for permission. */
export function useAddAlert(criteria: AlertCriteria, onAdded?: () => void): AlertAddition {
  const { data: preferences } = useAlertPreferences();
  const { requestPermission } = useNotificationPermission();
  const requireSignIn = useRequireSignIn();
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      // The cached preferences may be out of date, or absent just after sign-in.
      const { data } = await getNotificationPreferences();
      await saveAlertPreferences(addCriteria(data, criteria));
    },
    onSuccess: () => {
      onAdded?.();
      void requestPermission();
    },
    onError: (error) => showErrorToast(error),
  });

  return {
    isActive: preferences !== undefined && coversCriteria(preferences, criteria),
    isSaving: isPending,
    addAlert: () => runIfOnline(() => requireSignIn('alerts', () => mutate())),
  };
}
