import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModerationList } from '@/components/moderation/ModerationList';
import { useModerationQueue } from '@/hooks/moderation/useModerationQueries';

import { QueueCard } from './QueueCard';

export function QueueList(): ReactElement {
  const { t } = useTranslation('moderation');
  const queue = useModerationQueue();

  return (
    <ModerationList
      list={queue}
      emptyIcon="done-all"
      emptyTitle={t('queue.emptyTitle')}
      emptyMessage={t('queue.emptyMessage')}
      renderItem={(review) => <QueueCard review={review} />}
    />
  );
}
