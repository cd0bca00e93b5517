import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Screen, StackHeader } from '@/components/ui';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { closePinPrompt, type PinPurpose } from '@/stores/pinPrompt';
import { onSessionEnd } from '@/stores/session';

import { PinSetup } from './PinSetup';
import { PinVerification } from './PinVerification';

const ENTER_ANIMATION = FadeIn.duration(150);

function cancelPrompt(): void {
  closePinPrompt(null);
}

/** The screen behind `requestPinToken`. It covers the navigator, so the caller keeps its state. */
export function PinPrompt({ purpose }: { purpose: PinPurpose }): ReactElement {
  const [resetToken, setResetToken] = useState<string | null>(null);
  useAndroidBack(true, cancelPrompt);

  useEffect(() => {
    Keyboard.dismiss();
    return onSessionEnd(cancelPrompt);
  }, []);

  return (
    <Animated.View
      entering={ENTER_ANIMATION}
      onAccessibilityEscape={cancelPrompt}
      style={StyleSheet.absoluteFill}
    >
      <Screen header={<StackHeader backIcon="close" onBack={cancelPrompt} />}>
        {resetToken === null ? (
          <PinVerification purpose={purpose} onVerified={closePinPrompt} onReset={setResetToken} />
        ) : (
          <PinSetup
            replacement={{ pinToken: resetToken, onExpired: () => setResetToken(null) }}
            onComplete={closePinPrompt}
          />
        )}
      </Screen>
    </Animated.View>
  );
}
