import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { ListRow, ProgressRing, type IconName } from '@/components/ui';

import { getCompletion } from './completion';

interface CompletionRowProps {
  profile: MyProfile;
  title: string;
  icon?: IconName;
  onPress?: () => void;
}

export function CompletionRow({ profile, ...rowProps }: CompletionRowProps): ReactElement {
  const { t } = useTranslation('profile');
  const { percent, nextField } = getCompletion(profile);

  return (
    <ListRow
      {...rowProps}
      subtitle={t(`completion.hints.${nextField ?? 'none'}`)}
      trailing={<ProgressRing percent={percent} label={t('completion.percent', { percent })} />}
    />
  );
}
