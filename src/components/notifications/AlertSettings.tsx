import type { ReactElement } from 'react';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { QueryFallback } from '@/components/feedback/QueryFallback';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useAlertPreferences } from '@/hooks/notifications/useAlertPreferences';

import { AlertPreferencesForm } from './AlertPreferencesForm';
import { AlertSettingsSkeleton } from './AlertSettingsSkeleton';

export function AlertSettings(): ReactElement {
  const query = useAlertPreferences();
  const status = useQueryStatus(query);

  if (!query.data) {
    return (
      <QueryFallback
        status={status}
        error={query.error}
        onRetry={() => void query.refetch()}
        skeleton={<AlertSettingsSkeleton />}
      />
    );
  }
  return (
    <>
      <OfflineBanner updatedAt={query.dataUpdatedAt} />
      <AlertPreferencesForm savedPreferences={query.data} />
    </>
  );
}
