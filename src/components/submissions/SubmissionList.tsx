import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SubmissionSummary } from '@/api/generated';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { EmptyState, PagedList, TopTabs } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSubmissionCounts } from '@/hooks/submissions/useSubmissionCounts';
import { useSubmissions } from '@/hooks/submissions/useSubmissions';

import { SubmissionCard } from './SubmissionCard';
import { SubmissionSkeleton } from './SubmissionSkeleton';
import { getTabCount, SUBMISSION_TABS, TAB_STATUSES, type SubmissionTab } from './submissionTabs';
import { WithdrawSheet } from './WithdrawSheet';

interface SubmissionListProps {
  organizationId?: string;
  tab: SubmissionTab;
  onTabChange: (tab: SubmissionTab) => void;
  onCreate: () => void;
}

export function SubmissionList({
  organizationId,
  tab,
  onTabChange,
  onCreate,
}: SubmissionListProps): ReactElement {
  const { t } = useTranslation('submit');
  const submissions = useSubmissions({ status: TAB_STATUSES[tab], organizationId });
  const { data: counts, refetch: refetchCounts } = useSubmissionCounts(organizationId);
  const [submissionToWithdraw, setSubmissionToWithdraw] = useState<SubmissionSummary | null>(null);
  const { items, status, error, updatedAt, retry } = submissions;

  function refreshList(): void {
    void submissions.refresh();
    void refetchCounts();
  }

  return (
    <>
      <TopTabs
        tabs={SUBMISSION_TABS.map((value) => ({
          value,
          label: t(`tabs.${value}`),
          count: (counts && getTabCount(counts, value)) || undefined,
        }))}
        value={tab}
        onChange={onTabChange}
      />
      <PagedList
        key={tab}
        data={items}
        paging={{ ...submissions, refresh: refreshList }}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <SubmissionCard submission={item} onWithdraw={() => setSubmissionToWithdraw(item)} />
        )}
        ListHeaderComponent={
          status === 'ready' ? <OfflineBanner updatedAt={updatedAt} style={styles.banner} /> : null
        }
        ListEmptyComponent={
          status === 'ready' ? (
            <EmptyState
              icon="outbox"
              title={t(`empty.${tab}`)}
              message={t('empty.message')}
              action={{ label: t('title'), icon: 'add', onPress: onCreate }}
            />
          ) : (
            <QueryFallback
              status={status}
              error={error}
              namespace="submit"
              skeleton={<SubmissionSkeleton />}
              onRetry={retry}
            />
          )
        }
      />
      {submissionToWithdraw && (
        <WithdrawSheet
          submission={submissionToWithdraw}
          onClose={() => setSubmissionToWithdraw(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.md } });
