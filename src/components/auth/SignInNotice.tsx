import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { ApiError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Notice } from '@/components/ui';

interface SignInNoticeProps {
  /** Null when the user cancelled. */
  error: Error | null;
  cancelledMessage: string;
}

/** Says why the last sign-in attempt did not succeed. */
export function SignInNotice({ error, cancelledMessage }: SignInNoticeProps): ReactElement {
  const { t } = useTranslation('auth');
  const errorMessage =
    error instanceof ApiError ? getErrorMessage(error, 'auth') : t('errors.sign_in_failed');
  const message = error ? errorMessage : cancelledMessage;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return <Notice role="alert" tone={error ? 'danger' : 'info'} message={message} />;
}
