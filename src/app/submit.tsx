import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { DraftLoader } from '@/components/submissions/form/DraftLoader';
import { SubmissionLoader } from '@/components/submissions/form/SubmissionLoader';
import { SubmitHeader } from '@/components/submissions/form/SubmitHeader';
import { EmptyState, ScrollScreen } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useIsOffline } from '@/hooks/data/useIsOffline';
import { buildEmptyValues } from '@/hooks/submissions/formValues';
import { useIsSignedIn } from '@/stores/session';
import { showToast } from '@/utils/toast';

type SubmitParams = Partial<Record<'editId' | 'copyId' | 'organizationId', string>>;

export default function SubmitRoute(): ReactElement {
  const { t } = useTranslation(['submit', 'offline']);
  const { editId, copyId, organizationId } = useLocalSearchParams<SubmitParams>();
  const isSignedIn = useIsSignedIn();
  const isOffline = useIsOffline();
  const { data: user } = useCurrentUser();

  const showOfflineToast = useEffectEvent(() =>
    showToast({ tone: 'warning', message: t('offline:toast') }),
  );
  useEffect(() => {
    if (isOffline) showOfflineToast();
  }, [isOffline]);

  if (!isSignedIn || user?.isPostingSuspended) {
    return (
      <ScrollScreen header={<SubmitHeader isEditing={editId !== undefined} />}>
        {isSignedIn ? (
          <EmptyState
            icon="block"
            tone="danger"
            title={t('suspended.title')}
            message={t('suspended.message')}
          />
        ) : (
          <SignedOutState reason="submit" />
        )}
      </ScrollScreen>
    );
  }
  if (editId) return <SubmissionLoader key={editId} id={editId} purpose="edit" />;
  if (copyId) return <SubmissionLoader key={`copy:${copyId}`} id={copyId} purpose="copy" />;
  return <DraftLoader draftName="submit" buildValues={() => buildEmptyValues(organizationId)} />;
}
