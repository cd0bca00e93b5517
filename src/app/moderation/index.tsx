import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationTabs } from '@/components/moderation/ModerationTabs';
import { ModeratorGate } from '@/components/moderation/ModeratorGate';

export default function ModerationRoute(): ReactElement {
  const { t } = useTranslation('moderation');

  return (
    <ModeratorGate title={t('title')}>
      <ModerationTabs />
    </ModeratorGate>
  );
}
