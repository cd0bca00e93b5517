import { useMutation } from '@tanstack/react-query';

import { showErrorToast } from '@/api/showErrorToast';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

interface ModerationAction {
  run: () => void;
  isPending: boolean;
}

/** An action without a form: blocked while offline, and reported in a toast when it fails. */
export function useModerationAction(
  send: () => Promise<void>,
  onSuccess?: () => void,
): ModerationAction {
  const runIfOnline = useOnlineGuard();
  const { mutate, isPending } = useMutation({
    mutationFn: send,
    onError: (error) => showErrorToast(error, { namespace: 'moderation' }),
  });

  // A callback that is passed to `mutate` is skipped once the user has left the screen.
  return { run: () => runIfOnline(() => mutate(undefined, { onSuccess })), isPending };
}
