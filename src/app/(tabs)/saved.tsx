import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { NotificationBell } from '@/components/notifications/NotificationBell';
import { OpportunityListSkeleton } from '@/components/opportunities/OpportunityListSkeleton';
import { SavedEmptyState } from '@/components/saved/SavedEmptyState';
import { SavedList } from '@/components/saved/SavedList';
import { Screen, ScrollScreen, TabHeader } from '@/components/ui';
import { useSavedEntries } from '@/hooks/saved/useSavedEntries';
import { useIsSignedIn } from '@/stores/session';

export default function SavedScreen(): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();
  const savedEntries = useSavedEntries();
  const { entries, status, error, updatedAt, isRefreshing, refresh, retry } = savedEntries;
  const header = <TabHeader title={t('tabs.saved')} actions={<NotificationBell />} />;

  if (!isSignedIn) {
    return (
      <ScrollScreen header={header}>
        <SignedOutState reason="save" />
      </ScrollScreen>
    );
  }
  if (entries.length > 0) {
    return (
      <Screen header={header}>
        <SavedList savedEntries={savedEntries} />
      </Screen>
    );
  }
  return (
    <ScrollScreen header={header} onRefresh={refresh} isRefreshing={isRefreshing}>
      {status === 'ready' ? (
        <>
          <OfflineBanner updatedAt={updatedAt} />
          <SavedEmptyState tab="all" />
        </>
      ) : (
        <QueryFallback
          status={status}
          error={error}
          onRetry={retry}
          skeleton={<OpportunityListSkeleton />}
        />
      )}
    </ScrollScreen>
  );
}
