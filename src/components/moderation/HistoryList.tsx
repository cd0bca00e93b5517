import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useModerationHistory } from '@/hooks/moderation/useModerationQueries';

import { HistoryCard } from './HistoryCard';
import { ModerationList } from './ModerationList';

export function HistoryList(): ReactElement {
  const { t } = useTranslation('moderation');
  const history = useModerationHistory();

  return (
    <ModerationList
      list={history}
      emptyIcon="history"
      emptyTitle={t('history.emptyTitle')}
      emptyMessage={t('history.emptyMessage')}
      renderItem={(entry) => <HistoryCard entry={entry} />}
    />
  );
}
