import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModeratedOrganizationList } from '@/components/moderation/organizations/ModeratedOrganizationList';
import { QueueList } from '@/components/moderation/queue/QueueList';
import { ReportGroupList } from '@/components/reports/ReportGroupList';
import { Screen, StackHeader, TopTabs } from '@/components/ui';
import { useModerationCounts } from '@/hooks/moderation/useModerationQueries';

import { ModerationMenu } from './ModerationMenu';

type ModerationTab = 'queue' | 'reports' | 'organizations';

export function ModerationTabs(): ReactElement {
  const { t } = useTranslation('moderation');
  const [tab, setTab] = useState<ModerationTab>('queue');
  const { data: counts } = useModerationCounts();

  return (
    <Screen header={<StackHeader title={t('title')} actions={<ModerationMenu />} />}>
      <TopTabs
        value={tab}
        onChange={setTab}
        tabs={[
          {
            value: 'queue',
            label: t('tabs.queue'),
            count: counts?.pendingOpportunityCount || undefined,
          },
          {
            value: 'reports',
            label: t('tabs.reports'),
            count: counts?.reportedOpportunityCount || undefined,
          },
          {
            value: 'organizations',
            label: t('tabs.organizations'),
            count: counts?.organizationRequestCount || undefined,
          },
        ]}
      />
      {tab === 'queue' && <QueueList />}
      {tab === 'reports' && <ReportGroupList />}
      {tab === 'organizations' && <ModeratedOrganizationList />}
    </Screen>
  );
}
