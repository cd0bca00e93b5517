import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SubmissionSummary } from '@/api/generated';
import { CategoryBadge } from '@/components/opportunities/CategoryBadge';
import { Card, Text, Touchable } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDisplayStatus } from '@/hooks/submissions/useDisplayStatus';
import { useSummaryLine } from '@/hooks/submissions/useSummaryLine';

import { StatusBadge } from './StatusBadge';
import { StatusNotice } from './StatusNotice';
import { SubmissionActions } from './SubmissionActions';

interface SubmissionCardProps {
  submission: SubmissionSummary;
  onWithdraw: () => void;
}

export function SubmissionCard({ submission, onWithdraw }: SubmissionCardProps): ReactElement {
  const { t } = useTranslation('submit');
  const { id, title, category, organization } = submission;
  const status = useDisplayStatus(submission);
  const summary = useSummaryLine(submission);

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={t('cardLabel', { title, status: t(`statuses.${status}`), summary })}
        onPress={() => router.navigate(`/submissions/${id}`)}
        style={styles.summary}
      >
        <View style={styles.badges}>
          <CategoryBadge category={category} />
          <StatusBadge status={status} />
        </View>
        <Text variant="cardTitle">{title}</Text>
        {organization && (
          <Text variant="secondary" weight="medium">
            {organization.name}
          </Text>
        )}
        <Text variant="secondary" color="textSecondary">
          {summary}
        </Text>
      </Touchable>
      <StatusNotice submission={submission} />
      <SubmissionActions submission={submission} size="small" onWithdraw={onWithdraw} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  summary: { gap: spacing.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginBottom: spacing.xs,
  },
});
