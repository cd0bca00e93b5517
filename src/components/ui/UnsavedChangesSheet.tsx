import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { UnsavedChangesGuard } from '@/hooks/forms/useUnsavedChangesGuard';

import { ConfirmSheet } from './ConfirmSheet';

export function UnsavedChangesSheet({ guard }: { guard: UnsavedChangesGuard }): ReactElement {
  const { t } = useTranslation();

  return (
    <ConfirmSheet
      isOpen={guard.isPromptOpen}
      onClose={guard.keepEditing}
      onConfirm={guard.discardChanges}
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      isDestructive
    />
  );
}
