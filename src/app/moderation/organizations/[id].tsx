import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { ModeratedOrganizationScreen } from '@/components/moderation/organizations/ModeratedOrganizationScreen';

export default function ModeratedOrganizationRoute(): ReactElement {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorGate title={t('organizations.title')}>
      <ModeratedOrganizationScreen id={id} />
    </ModeratorGate>
  );
}
