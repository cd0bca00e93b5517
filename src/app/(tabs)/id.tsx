import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, TabHeader } from '@/components/ui';

export default function MyIdScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.id')} />} />;
}
