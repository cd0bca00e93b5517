import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInNotice } from '@/components/auth/SignInNotice';
import { ConfirmSheet } from '@/components/ui';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useResetPin } from '@/hooks/pin/usePinMutations';

interface ForgotPinSheetProps {
  /** Receives a token that allows a new PIN to be set. */
  onReset: (pinToken: string) => void;
  onClose: () => void;
}

export function ForgotPinSheet({ onReset, onClose }: ForgotPinSheetProps): ReactElement {
  const { t } = useTranslation('pin');
  const runIfOnline = useOnlineGuard();
  const { mutate: resetPin, data: pinToken, error, isPending } = useResetPin();

  function startReset(): void {
    resetPin(undefined, {
      onSuccess: (newPinToken) => {
        if (newPinToken !== null) onReset(newPinToken);
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      onConfirm={() => runIfOnline(startReset)}
      title={t('forgot.title')}
      message={t('forgot.message')}
      confirmLabel={t('forgot.confirm')}
      isLoading={isPending}
    >
      {(error !== null || pinToken === null) && (
        <SignInNotice error={error} cancelledMessage={t('forgot.cancelled')} />
      )}
    </ConfirmSheet>
  );
}
