import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Submission } from '@/api/generated';
import { Notice } from '@/components/ui';

import { StatusNotice } from '../StatusNotice';

export function EditNotice({ submission }: { submission: Submission }): ReactElement | null {
  const { t } = useTranslation('submit');
  if (submission.status !== 'live') return <StatusNotice submission={submission} />;

  return <Notice tone="warning" title={t('liveNotice')} message={t('warnings.live.message')} />;
}
