import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MyProfile } from '@/api/generated';
import { showErrorToast } from '@/api/showErrorToast';
import { Button, ButtonRow } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { showToast } from '@/utils/toast';

export function ShareButtons({ profile }: { profile: MyProfile }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { shareSheet, clipboard } = useServices();
  const { publicCode, shareUrl } = profile;

  function shareLink(): void {
    shareSheet.shareText(t('myId.shareMessage', { publicCode, shareUrl })).catch(showErrorToast);
  }

  function copyLink(): void {
    void clipboard.setText(shareUrl);
    showToast({ tone: 'success', message: t('myId.linkCopied') });
  }

  return (
    <ButtonRow>
      <Button icon="share" label={t('common:actions.share')} onPress={shareLink} />
      <Button icon="link" variant="secondary" label={t('myId.copyLink')} onPress={copyLink} />
    </ButtonRow>
  );
}
