import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { EmptyState, ScrollScreen } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { buildCopyValues, buildEditValues } from '@/hooks/submissions/formValues';
import { useSubmission } from '@/hooks/submissions/useSubmission';

import { SubmissionSkeleton } from '../SubmissionSkeleton';
import { DraftLoader } from './DraftLoader';
import { SubmitHeader } from './SubmitHeader';

interface SubmissionLoaderProps {
  id: string;
  purpose: 'edit' | 'copy';
}

/** Opens the form with the content of an existing submission. */
export function SubmissionLoader({ id, purpose }: SubmissionLoaderProps): ReactElement {
  const { t } = useTranslation('submit');
  const query = useSubmission(id);
  const status = useQueryStatus(query);
  const isEditing = purpose === 'edit';
  // The form copies the content once, so it waits for a cached copy's refetch. It then stays open
  // whatever later fetches return, so that typed text remains in view.
  const [isFormOpen, setIsFormOpen] = useState(false);
  const submission = query.isFetching && !isFormOpen ? undefined : query.data;
  if (submission && !isFormOpen && (submission.canEdit || !isEditing)) setIsFormOpen(true);

  if (submission && isFormOpen) {
    return (
      <DraftLoader
        draftName={`submit:${purpose}:${id}`}
        buildValues={() => (isEditing ? buildEditValues : buildCopyValues)(submission)}
        original={isEditing ? submission : undefined}
      />
    );
  }
  return (
    <ScrollScreen header={<SubmitHeader isEditing={isEditing} />}>
      {submission ? (
        <EmptyState
          icon="edit-off"
          title={t('notEditable.title')}
          message={t('notEditable.message')}
          action={{
            label: t('actions.postAgain'),
            onPress: () => router.replace(`/submit?copyId=${id}`),
          }}
        />
      ) : (
        <QueryFallback
          status={query.isFetching ? 'loading' : status}
          error={query.error}
          skeleton={<SubmissionSkeleton />}
          onRetry={query.refetch}
        />
      )}
    </ScrollScreen>
  );
}
