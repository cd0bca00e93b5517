import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, type IconName } from '@/components/ui';
import type { SavedTab } from '@/offline/savedSections';

const TAB_ICONS: Record<SavedTab, IconName> = {
  all: 'bookmark',
  toApply: 'done-all',
  applied: 'task-alt',
};

interface SavedEmptyStateProps {
  tab: SavedTab;
}

export function SavedEmptyState({ tab }: SavedEmptyStateProps): ReactElement {
  const { t } = useTranslation('saved');
  const browseAction = { label: t('actions.browse'), onPress: () => router.navigate('/') };

  return (
    <EmptyState
      icon={TAB_ICONS[tab]}
      title={t(`empty.${tab}.title`)}
      message={t(`empty.${tab}.message`)}
      action={tab === 'applied' ? undefined : browseAction}
    />
  );
}
