import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet } from '@/components/ui';
import { useCurrentUser } from '@/hooks/auth/useCurrentUser';
import { useDeleteAccount } from '@/hooks/auth/useDeleteAccount';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';
import { requestPinToken } from '@/stores/pinPrompt';

import { returnToFeed } from './returnToFeed';

/** Confirms, asks for the PIN if the account has one, and deletes the account. */
export function DeleteAccountButton(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const { data: user, isLoading } = useCurrentUser();
  const runIfOnline = useOnlineGuard();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate: deleteAccount, isPending } = useDeleteAccount(() => returnToFeed(t('done')));

  async function confirmDeletion(): Promise<void> {
    setIsConfirming(false);
    const pinToken = user?.hasPin ? await requestPinToken('deleteAccount') : undefined;
    if (pinToken !== null) deleteAccount(pinToken);
  }

  return (
    <>
      <Button
        variant="danger"
        label={t('action')}
        isLoading={isPending || isLoading}
        onPress={() => runIfOnline(() => setIsConfirming(true))}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void confirmDeletion()}
        title={t('confirmTitle')}
        message={t('confirmMessage')}
        confirmLabel={t('confirm')}
      />
    </>
  );
}
