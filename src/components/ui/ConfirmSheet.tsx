import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Does not close the sheet, so that it can stay open while `isLoading`. */
  onConfirm: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  children?: ReactNode;
}

export function ConfirmSheet({
  isOpen,
  onClose,
  onConfirm,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  children,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={title}
      isDismissible={!isLoading}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="secondary"
            disabled={isLoading}
            onPress={() => onClose()}
          />
        </>
      }
    >
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
    </Sheet>
  );
}
