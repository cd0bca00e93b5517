import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OpportunityReview } from '@/api/generated';
import { formatAccountName } from '@/components/moderation/formatAccountName';
import { layoutStyles } from '@/components/moderation/layoutStyles';
import { SuspensionButton } from '@/components/moderation/SuspensionButton';
import { Badge, Card, Notice, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

export function SubmitterCard({ review }: { review: OpportunityReview }): ReactElement {
  const { t } = useTranslation('moderation');
  const language = useLanguage();
  const { submitter } = review;

  return (
    <Card style={layoutStyles.stack}>
      <View style={layoutStyles.spread}>
        <View accessible style={styles.labels}>
          <Text variant="caption" color="textSecondary">
            {t('review.submitter')}
          </Text>
          <Text variant="bodyStrong">{formatAccountName(submitter, t)}</Text>
        </View>
        {submitter && <SuspensionButton account={submitter} isSuspended={submitter.isSuspended} />}
      </View>
      {submitter && (
        <View style={layoutStyles.wrap}>
          {submitter.isSuspended && (
            <Badge tone="danger" icon="block" label={t('account.suspended')} />
          )}
          {submitter.fakeCount > 0 && (
            <Badge
              tone="danger"
              icon="gpp-bad"
              label={t('account.fake', { count: submitter.fakeCount })}
            />
          )}
          <Badge
            label={t('account.record', {
              approvedCount: submitter.approvedCount,
              rejectedCount: submitter.rejectedCount,
            })}
          />
          <Badge
            label={t('account.joined', {
              date: formatDate(getToday(submitter.createdAt), language),
            })}
          />
        </View>
      )}
      {review.isSubmitterFormerMember && (
        <Notice tone="warning" message={t('review.formerMember')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ labels: { flexShrink: 1 } });
