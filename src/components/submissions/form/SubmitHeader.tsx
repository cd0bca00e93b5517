import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/ui';

export function SubmitHeader({ isEditing }: { isEditing: boolean }): ReactElement {
  const { t } = useTranslation('submit');
  return <StackHeader backIcon="close" title={t(isEditing ? 'editTitle' : 'title')} />;
}
