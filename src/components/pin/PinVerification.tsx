import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError, hasErrorCode, isTransientError } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { usePinLock } from '@/hooks/pin/usePinLock';
import { useVerifyPin } from '@/hooks/pin/usePinMutations';
import type { PinPurpose } from '@/stores/pinPrompt';

import { ForgotPinSheet } from './ForgotPinSheet';
import { PinEntry } from './PinEntry';
import { PinLockCountdown } from './PinLockCountdown';

interface PinVerificationProps {
  purpose: PinPurpose;
  onVerified: (pinToken: string) => void;
  /** Called instead of `onVerified` after Forgot PIN. The user must now choose a new PIN. */
  onReset: (pinToken: string) => void;
}

export function PinVerification({
  purpose,
  onVerified,
  onReset,
}: PinVerificationProps): ReactElement | null {
  const { t } = useTranslation('pin');
  const { haptics } = useServices();
  const runIfOnline = useOnlineGuard();
  const { isLoaded, remainingSeconds, startLock } = usePinLock();
  const { mutate: verifyPin, error, isPending } = useVerifyPin();
  const [isResetting, setIsResetting] = useState(false);

  function submitPin(pin: string, clearPin: () => void): void {
    verifyPin(pin, {
      onSuccess: (pinToken) => onVerified(pinToken),
      onError: (newError) => {
        haptics.playError();
        if (!isTransientError(newError)) clearPin();
        if (newError instanceof ApiError && newError.code === 'pin_locked') {
          startLock(Number(newError.body.retryAfterSeconds));
        }
      },
    });
  }

  function getMessage(): string | undefined {
    if (error === null || hasErrorCode(error, 'pin_locked')) return undefined;
    if (error instanceof ApiError && error.code === 'wrong_pin') {
      return t('wrongPin', { count: Number(error.body.remainingAttempts) });
    }
    return getErrorMessage(error, 'pin');
  }

  if (!isLoaded) return null;

  const forgotPinButton = (
    <Button variant="text" label={t('forgot.action')} onPress={() => setIsResetting(true)} />
  );
  return (
    <>
      {remainingSeconds > 0 ? (
        <PinLockCountdown remainingSeconds={remainingSeconds}>{forgotPinButton}</PinLockCountdown>
      ) : (
        <PinEntry
          title={t('enterTitle')}
          subtitle={t(`purposes.${purpose}`)}
          errorMessage={getMessage()}
          isSubmitting={isPending}
          onSubmit={(pin, clearPin) => runIfOnline(() => submitPin(pin, clearPin))}
        >
          {forgotPinButton}
        </PinEntry>
      )}
      {isResetting && <ForgotPinSheet onReset={onReset} onClose={() => setIsResetting(false)} />}
    </>
  );
}
