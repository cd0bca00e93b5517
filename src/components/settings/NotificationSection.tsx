import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PushPermissionBanner } from '@/components/notifications/PushPermissionBanner';
import { ReminderSettingsRow } from '@/components/saved/ReminderSettingsRow';
import { Card, Divider, ListRow } from '@/components/ui';

import { SettingsSection } from './SettingsSection';

export function NotificationSection(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <SettingsSection title={t('notifications.title')}>
      <PushPermissionBanner />
      <Card padding="rows">
        <ListRow
          icon="notifications"
          title={t('notifications.alerts')}
          subtitle={t('notifications.alertsHint')}
          onPress={() => router.navigate('/settings/alerts')}
        />
        <Divider />
        <ReminderSettingsRow />
      </Card>
    </SettingsSection>
  );
}
