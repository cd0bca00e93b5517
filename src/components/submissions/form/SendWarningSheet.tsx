import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui';
import type { SendWarning } from '@/hooks/submissions/useSendSubmission';

import { SimilarOpportunityRow } from './SimilarOpportunityRow';

interface SendWarningSheetProps {
  warning: SendWarning;
  onConfirm: () => void;
  onClose: () => void;
}

export function SendWarningSheet({
  warning,
  onConfirm,
  onClose,
}: SendWarningSheetProps): ReactElement {
  const { t } = useTranslation('submit');

  function openOpportunity(id: string): void {
    onClose();
    router.navigate(`/o/${id}`);
  }

  return (
    <ConfirmSheet
      isOpen
      title={t(`warnings.${warning.kind}.title`)}
      message={t(`warnings.${warning.kind}.message`)}
      confirmLabel={t(`warnings.${warning.kind}.confirm`)}
      cancelLabel={t('keepEditing')}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      {warning.kind === 'duplicate' &&
        warning.opportunities.map((opportunity) => (
          <SimilarOpportunityRow
            key={opportunity.id}
            opportunity={opportunity}
            onPress={() => openOpportunity(opportunity.id)}
          />
        ))}
    </ConfirmSheet>
  );
}
