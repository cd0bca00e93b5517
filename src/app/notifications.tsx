import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { NotificationList } from '@/components/notifications/NotificationList';
import { IconButton, ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation('notifications');
  const isSignedIn = useIsSignedIn();

  if (!isSignedIn) {
    return (
      <ScrollScreen header={<StackHeader title={t('title')} />}>
        <SignedOutState reason="alerts" />
      </ScrollScreen>
    );
  }
  const settingsButton = (
    <IconButton
      icon="tune"
      label={t('alerts.title')}
      onPress={() => router.navigate('/settings/alerts')}
    />
  );
  return <NotificationList header={<StackHeader title={t('title')} actions={settingsButton} />} />;
}
