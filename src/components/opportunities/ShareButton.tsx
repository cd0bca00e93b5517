import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunitySummary } from '@/api/generated';
import { IconButton } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useLanguage } from '@/hooks/language/useLanguage';
import { showToast } from '@/utils/toast';

import { formatShareText } from './formatShareText';

export function ShareButton({ opportunity }: { opportunity: OpportunitySummary }): ReactElement {
  const { t } = useTranslation(['opportunity', 'common']);
  const { apiUrl, shareSheet } = useServices();
  const language = useLanguage();

  function shareOpportunity(): void {
    shareSheet
      .shareText(formatShareText(opportunity, apiUrl, language))
      .catch(() => showToast({ tone: 'danger', message: t('share.failed') }));
  }

  return <IconButton icon="share" label={t('common:actions.share')} onPress={shareOpportunity} />;
}
