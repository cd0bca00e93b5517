import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { AlertSettings } from '@/components/notifications/AlertSettings';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function AlertSettingsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const isSignedIn = useIsSignedIn();

  return (
    <ScrollScreen header={<StackHeader title={t('alerts.title')} />}>
      {isSignedIn ? <AlertSettings /> : <SignedOutState reason="alerts" />}
    </ScrollScreen>
  );
}
