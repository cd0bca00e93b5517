import { useMutation } from '@tanstack/react-query';
import { useId } from 'react';

import { queryClient } from '@/api/queryClient';
import { showErrorToast } from '@/api/showErrorToast';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

interface ModerationActionOptions<TValues> {
  send: (values: TValues) => Promise<unknown>;
  /** Skipped once the user has left the screen. */
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}

interface ModerationAction<TValues> {
  run: (values: TValues) => void;
  isPending: boolean;
}

/** Sends one request at a time, and none while offline. A failure shows a toast by default. */
export function useModerationAction<TValues = void>({
  send,
  onSuccess,
  onError,
}: ModerationActionOptions<TValues>): ModerationAction<TValues> {
  const runIfOnline = useOnlineGuard();
  const mutationKey = [useId()];
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: send,
    onError: onError ?? ((error) => showErrorToast(error, { namespace: 'moderation' })),
  });

  function run(values: TValues): void {
    // On a busy phone, a second tap arrives before `isPending` has disabled the button.
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    runIfOnline(() => mutate(values, { onSuccess }));
  }

  return { run, isPending };
}
