import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CategoryBadge } from '@/components/opportunities/CategoryBadge';
import { Badge, Button, Notice, SectionCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { getProfileCriteria } from '@/hooks/notifications/alertCriteria';
import { useAddAlert } from '@/hooks/notifications/useAddAlert';
import { getCityName } from '@/utils/locations';

interface AlertProposalProps {
  interests: readonly string[];
  city: string;
}

export function AlertProposal({ interests, city }: AlertProposalProps): ReactElement {
  const { t } = useTranslation('notifications');
  const language = useLanguage();
  const criteria = getProfileCriteria(interests, city);
  const { isActive, isSaving, addAlert } = useAddAlert(criteria);

  return (
    <SectionCard title={t('proposal.title')} description={t('proposal.description')}>
      <View style={styles.badges}>
        {criteria.categories.map((category) => (
          <CategoryBadge key={category} category={category} />
        ))}
        <Badge icon="place" label={getCityName(city, language)} />
      </View>
      {isActive ? (
        <Notice role="alert" tone="success" title={t('proposal.accepted')} />
      ) : (
        <Button
          variant="tonal"
          icon="notifications-none"
          label={t('proposal.accept')}
          isLoading={isSaving}
          onPress={addAlert}
        />
      )}
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
