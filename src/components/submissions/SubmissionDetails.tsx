import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Submission } from '@/api/generated';
import { EligibilityCard } from '@/components/eligibility/EligibilityCard';
import { OpportunityDetailBody } from '@/components/opportunities/OpportunityDetailBody';
import { Card, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useDisplayStatus } from '@/hooks/submissions/useDisplayStatus';
import { formatDateTime } from '@/utils/dateFormat';

import { StatusBadge } from './StatusBadge';
import { StatusNotice } from './StatusNotice';
import { SubmissionActions } from './SubmissionActions';
import { WithdrawSheet } from './WithdrawSheet';

export function SubmissionDetails({ submission }: { submission: Submission }): ReactElement {
  const { t } = useTranslation('submit');
  const language = useLanguage();
  const status = useDisplayStatus(submission);
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.statusRow}>
          <StatusBadge status={status} />
          <Text variant="secondary" color="textSecondary">
            {t('sentAt', { time: formatDateTime(submission.createdAt, language) })}
          </Text>
        </View>
        {status === 'pending' && <Text variant="secondary">{t('pendingNotice')}</Text>}
        <StatusNotice submission={submission} />
        <SubmissionActions
          submission={submission}
          size="small"
          onWithdraw={() => setIsWithdrawing(true)}
        />
      </Card>
      {status === 'removed' ? (
        <Text variant="title">{submission.title}</Text>
      ) : (
        <OpportunityDetailBody opportunity={submission}>
          <EligibilityCard opportunity={submission} isPreview />
        </OpportunityDetailBody>
      )}
      {isWithdrawing && (
        <WithdrawSheet submission={submission} onClose={() => setIsWithdrawing(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});
