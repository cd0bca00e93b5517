import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryList } from '@/components/moderation/HistoryList';
import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { Screen, StackHeader } from '@/components/ui';

export default function HistoryRoute(): ReactElement {
  const { t } = useTranslation('moderation');

  return (
    <ModeratorGate title={t('history.title')}>
      <Screen header={<StackHeader title={t('history.title')} />}>
        <HistoryList />
      </Screen>
    </ModeratorGate>
  );
}
