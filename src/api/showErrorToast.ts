import { isCancel } from 'axios';

import { i18n } from '@/locales';
import { showToast } from '@/utils/toast';

import { hasErrorStatus, isTransientError } from './ApiError';
import { getErrorMessage } from './errorMessages';

export interface ErrorToastOptions {
  /** The namespace whose `errors` and `fieldErrors` translate the feature's own codes. */
  namespace?: string;
  /** Offered as Retry after a timeout, a connection error or a 5xx. */
  onRetry?: () => void;
}

export function showErrorToast(
  error: unknown,
  { namespace, onRetry }: ErrorToastOptions = {},
): void {
  // useExpiredSessionRedirect reports a 401 once, however many requests received it.
  if (isCancel(error) || hasErrorStatus(error, 401)) return;
  showToast({
    tone: 'danger',
    message: getErrorMessage(error, namespace),
    action:
      onRetry && isTransientError(error)
        ? { label: i18n.t('errors:retry'), onPress: onRetry }
        : undefined,
  });
}
