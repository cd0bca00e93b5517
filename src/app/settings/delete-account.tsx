import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignedOutState } from '@/components/auth/SignedOutState';
import { DeleteAccountButton } from '@/components/settings/DeleteAccountButton';
import { DeletionSummary } from '@/components/settings/DeletionSummary';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useIsSignedIn } from '@/stores/session';

export default function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const isSignedIn = useIsSignedIn();

  return (
    <ScrollScreen
      header={<StackHeader title={t('deleteAccount.title')} />}
      footer={isSignedIn && <DeleteAccountButton />}
    >
      {isSignedIn ? <DeletionSummary /> : <SignedOutState reason="general" />}
    </ScrollScreen>
  );
}
