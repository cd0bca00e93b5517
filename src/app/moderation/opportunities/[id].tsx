import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratorGate } from '@/components/moderation/ModeratorGate';
import { ReviewScreen } from '@/components/moderation/review/ReviewScreen';

export default function ReviewRoute(): ReactElement {
  const { t } = useTranslation('moderation');
  const { id } = useLocalSearchParams<{ id: string }>();

  return (
    <ModeratorGate title={t('review.title')}>
      <ReviewScreen id={id} />
    </ModeratorGate>
  );
}
