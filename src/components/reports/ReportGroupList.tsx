import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationList } from '@/components/moderation/ModerationList';
import { useReportGroups } from '@/hooks/moderation/useModerationQueries';

import { ReportGroupCard } from './ReportGroupCard';

export function ReportGroupList(): ReactElement {
  const { t } = useTranslation('reports');
  const groups = useReportGroups();

  return (
    <ModerationList
      list={groups}
      emptyIcon="outlined-flag"
      emptyTitle={t('emptyTitle')}
      emptyMessage={t('emptyMessage')}
      renderItem={(group) => <ReportGroupCard group={group} />}
    />
  );
}
