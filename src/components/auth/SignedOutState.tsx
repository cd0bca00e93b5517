import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '@/components/ui';
import { openSignInPrompt, type SignInReason } from '@/stores/signInPrompt';

import { SIGN_IN_REASON_ICONS } from './signInReasonIcons';

interface SignedOutStateProps {
  reason: SignInReason;
  icon?: IconName;
  title?: string;
  message?: string;
}

/** Stands in for content that needs an account. It does not scroll. */
export function SignedOutState({
  reason,
  icon,
  title,
  message,
}: SignedOutStateProps): ReactElement {
  const { t } = useTranslation('auth');

  return (
    <EmptyState
      icon={icon ?? SIGN_IN_REASON_ICONS[reason]}
      title={title ?? t(`reasons.${reason}.title`)}
      message={message ?? t(`reasons.${reason}.message`)}
      action={{ label: t('signIn'), onPress: () => openSignInPrompt({ reason }) }}
    />
  );
}
