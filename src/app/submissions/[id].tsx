import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { SubmissionDetails } from '@/components/submissions/SubmissionDetails';
import { SubmissionSkeleton } from '@/components/submissions/SubmissionSkeleton';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useSubmission } from '@/hooks/submissions/useSubmission';
import { useIsSignedIn } from '@/stores/session';

export default function SubmissionRoute(): ReactElement {
  const { t } = useTranslation('submit');
  const { id } = useLocalSearchParams<{ id: string }>();
  const isSignedIn = useIsSignedIn();
  const query = useSubmission(id);
  const status = useQueryStatus(query);

  return (
    <ScrollScreen header={<StackHeader title={t('detailTitle')} />}>
      {isSignedIn ? (
        <QueryFallback
          status={status}
          error={query.error}
          skeleton={<SubmissionSkeleton />}
          onRetry={query.refetch}
        />
      ) : (
        <SignedOutState reason="submit" />
      )}
      {query.data && (
        <>
          <OfflineBanner updatedAt={query.dataUpdatedAt} />
          <SubmissionDetails submission={query.data} />
        </>
      )}
    </ScrollScreen>
  );
}
