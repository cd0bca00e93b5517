import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useUnreadCount } from '@/hooks/notifications/useUnreadCount';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation('notifications');
  const count = useUnreadCount();

  return (
    <IconButton
      icon="notifications-none"
      label={count > 0 ? t('bell', { count }) : t('title')}
      count={count}
      onPress={() => router.navigate('/notifications')}
    />
  );
}
