import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, Notice, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useSuspensions } from '@/hooks/moderation/useModerationQueries';
import { formatDateTime } from '@/utils/dateFormat';

import { formatAccountName } from './formatAccountName';
import { layoutStyles } from './layoutStyles';
import { ModerationList } from './ModerationList';
import { SuspensionButton } from './SuspensionButton';

export function SuspensionList(): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const suspensions = useSuspensions();

  return (
    <ModerationList
      list={suspensions}
      emptyIcon="how-to-reg"
      emptyTitle={t('suspensions.emptyTitle')}
      emptyMessage={t('suspensions.emptyMessage')}
      renderItem={(suspension) => (
        <Card style={layoutStyles.stack}>
          <View style={layoutStyles.spread}>
            <View>
              <Text variant="cardTitle">{formatAccountName(suspension, t)}</Text>
              <Text variant="secondary" color="textSecondary">
                {t('suspensions.since', { date: formatDateTime(suspension.suspendedAt, language) })}
              </Text>
            </View>
            <SuspensionButton account={suspension} isSuspended />
          </View>
          {suspension.reason && <Notice tone="neutral" icon="block" message={suspension.reason} />}
        </Card>
      )}
    />
  );
}
