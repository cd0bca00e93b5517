import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/ApiError';
import { getErrorMessage } from '@/api/errorMessages';
import { Button } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { useSetPin } from '@/hooks/pin/usePinMutations';
import { requestPinToken } from '@/stores/pinPrompt';
import { showToast } from '@/utils/toast';

import { PinEntry } from './PinEntry';

interface PinSetupProps {
  /** Present when an existing PIN is replaced. `onExpired` must obtain a new token. */
  replacement?: { pinToken: string; onExpired: () => void };
  /** Receives a token that is valid for the new PIN. */
  onComplete: (pinToken: string) => void;
}

/** Asks for a PIN twice and stores it on the server. It fills its parent and scrolls. */
export function PinSetup({ replacement, onComplete }: PinSetupProps): ReactElement {
  const { t } = useTranslation('pin');
  const { haptics } = useServices();
  const runIfOnline = useOnlineGuard();
  const { mutate: setPin, isPending } = useSetPin();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function handleError(error: Error, pin: string): Promise<void> {
    if (!hasErrorCode(error, 'pin_required')) {
      setErrorMessage(getErrorMessage(error, 'pin'));
    } else if (replacement) {
      showToast({ tone: 'warning', message: t('errors.pin_required') });
      replacement.onExpired();
    } else {
      // A PIN exists after all: an earlier response was lost, or it was set on another phone.
      const pinToken = await requestPinToken('changePin');
      if (pinToken !== null) savePin(pin, pinToken);
    }
  }

  function savePin(pin: string, pinToken: string | undefined): void {
    setPin(
      { pin, pinToken },
      {
        onSuccess: (newPinToken) => {
          haptics.playSuccess();
          if (replacement) showToast({ tone: 'success', message: t('setup.changed') });
          onComplete(newPinToken);
        },
        onError: (error) => void handleError(error, pin),
      },
    );
  }

  function restartEntry(message?: string): void {
    setFirstPin(null);
    setErrorMessage(message);
  }

  function submitPin(pin: string): void {
    setErrorMessage(undefined);
    if (firstPin === null) {
      setFirstPin(pin);
    } else if (pin === firstPin) {
      runIfOnline(() => savePin(pin, replacement?.pinToken));
    } else {
      haptics.playError();
      restartEntry(t('setup.mismatch'));
    }
  }

  const isConfirming = firstPin !== null;
  const firstTitle = t(replacement ? 'setup.newTitle' : 'setup.title');
  return (
    <PinEntry
      key={isConfirming ? 'confirmation' : 'first'}
      title={isConfirming ? t('setup.confirmTitle') : firstTitle}
      subtitle={t(isConfirming ? 'setup.confirmHint' : 'setup.hint')}
      errorMessage={errorMessage}
      isSubmitting={isPending}
      onSubmit={submitPin}
    >
      {isConfirming && (
        <Button
          variant="text"
          label={t('setup.restart')}
          disabled={isPending}
          onPress={() => restartEntry()}
        />
      )}
    </PinEntry>
  );
}
