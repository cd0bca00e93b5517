import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type NotificationPreferences, saveNotificationPreferences } from '@/api/generated';
import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/api/showErrorToast';
import { useSessionStore } from '@/stores/session';

import { getAlertPreferencesQuery } from './useAlertPreferences';

export async function saveAlertPreferences(preferences: NotificationPreferences): Promise<void> {
  const { queryKey } = getAlertPreferencesQuery(useSessionStore.getState().userId);
  const { data } = await saveNotificationPreferences({ body: preferences });
  // A fetch that started earlier would restore the previous value.
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}

export function useSaveAlertPreferences(): UseMutationResult<void, Error, NotificationPreferences> {
  return useMutation({
    mutationFn: saveAlertPreferences,
    // Mutations of one scope run in order, so the last of several quick changes wins.
    scope: { id: 'alertPreferences' },
    onError: (error) => showErrorToast(error),
  });
}
