import { useState, type ReactElement } from 'react';

import { PinSetup } from '@/components/pin/PinSetup';
import { PinVerification } from '@/components/pin/PinVerification';
import { useGoBack } from '@/hooks/navigation/useGoBack';

export function ChangePinFlow(): ReactElement {
  const goBack = useGoBack();
  const [pinToken, setPinToken] = useState<string | null>(null);

  if (pinToken === null) {
    return <PinVerification purpose="changePin" onVerified={setPinToken} onReset={setPinToken} />;
  }
  return (
    <PinSetup replacement={{ pinToken, onExpired: () => setPinToken(null) }} onComplete={goBack} />
  );
}
