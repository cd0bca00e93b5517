import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { SuspensionList } from '@/components/moderation/SuspensionList';
import { Screen, StackHeader } from '@/components/ui';

export default function SuspensionsRoute(): ReactElement {
  const { t } = useTranslation('moderation');

  return (
    <ModeratorGate title={t('suspensions.title')}>
      <Screen header={<StackHeader title={t('suspensions.title')} />}>
        <SuspensionList />
      </Screen>
    </ModeratorGate>
  );
}
