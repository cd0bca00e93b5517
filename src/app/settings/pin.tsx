import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { ChangePinFlow } from '@/components/settings/ChangePinFlow';
import { Screen, ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function ChangePinScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const isSignedIn = useIsSignedIn();
  const header = <StackHeader title={t('account.changePin')} backIcon="close" />;

  return isSignedIn ? (
    <Screen header={header}>
      <ChangePinFlow />
    </Screen>
  ) : (
    <ScrollScreen header={header}>
      <SignedOutState reason="general" />
    </ScrollScreen>
  );
}
