import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { AnnouncementForm } from '@/components/notifications/AnnouncementForm';

export default function AnnouncementScreen(): ReactElement {
  const { t } = useTranslation('notifications');

  return (
    <ModeratorGate title={t('announcement.title')}>
      <AnnouncementForm />
    </ModeratorGate>
  );
}
