import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/feedback/QueryFallback';
import { ModerationSkeleton } from '@/components/moderation/ModerationSkeleton';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useQueryStatus } from '@/hooks/data/useQueryStatus';
import { useModeratedOrganization } from '@/hooks/moderation/useModerationQueries';

import { ModeratedOrganizationBody } from './ModeratedOrganizationBody';
import { RequestDecisionBar } from './RequestDecisionBar';

export function ModeratedOrganizationScreen({ id }: { id: string }): ReactElement {
  const { t } = useTranslation('moderation');
  const query = useModeratedOrganization(id);
  const status = useQueryStatus(query);

  return (
    <ScrollScreen
      header={<StackHeader title={t('organizations.title')} />}
      footer={query.data?.status === 'pending' && <RequestDecisionBar id={id} />}
    >
      <QueryFallback
        status={status}
        error={query.error}
        onRetry={() => void query.refetch()}
        skeleton={<ModerationSkeleton />}
      />
      {query.data && <ModeratedOrganizationBody organization={query.data} />}
    </ScrollScreen>
  );
}
