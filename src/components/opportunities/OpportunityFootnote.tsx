import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, Text } from '@/components/ui';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

export function OpportunityFootnote({ approvedAt }: { approvedAt: string }): ReactElement {
  const { t } = useTranslation('opportunity');
  const language = useLanguage();

  return (
    <>
      <Notice tone="neutral" icon="shield" message={t('safety')} />
      <Text variant="caption" color="textSecondary" align="center">
        {t('postedOn', { date: formatDate(getToday(approvedAt), language) })}
      </Text>
    </>
  );
}
