import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AboutHeader } from '@/components/settings/AboutHeader';
import { PolicyLinks } from '@/components/settings/PolicyLinks';
import { SupportCard } from '@/components/settings/SupportCard';
import { Notice, ScrollScreen, StackHeader } from '@/components/ui';

export default function AboutScreen(): ReactElement {
  const { t } = useTranslation('settings');

  return (
    <ScrollScreen header={<StackHeader title={t('about.title')} />}>
      <AboutHeader />
      <Notice title={t('about.independenceTitle')} message={t('about.independence')} />
      <SupportCard />
      <PolicyLinks />
    </ScrollScreen>
  );
}
