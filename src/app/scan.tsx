import { router, useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { CameraPanel } from '@/components/profile/scan/CameraPanel';
import { CodeEntry } from '@/components/profile/scan/CodeEntry';
import { FormScreen, Notice, StackHeader } from '@/components/ui';
import { useServices } from '@/contexts/ServicesContext';
import { parseShareLink } from '@/utils/publicCodes';

export default function ScanScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const { apiUrl } = useServices();
  const [isForeignCode, setIsForeignCode] = useState(false);
  // The camera reports a code many times a second.
  const isOpeningProfile = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isOpeningProfile.current = false;
    }, []),
  );

  function openProfile(publicCode: string): void {
    if (isOpeningProfile.current) return;
    isOpeningProfile.current = true;
    router.navigate(`/p/${publicCode}`);
  }

  function handleScan(text: string): void {
    const publicCode = parseShareLink(text, apiUrl);
    setIsForeignCode(publicCode === null);
    if (publicCode !== null) openProfile(publicCode);
  }

  return (
    <FormScreen header={<StackHeader title={t('scan.title')} />}>
      <OfflineBanner />
      <CameraPanel onScan={handleScan} />
      {isForeignCode && (
        <Notice
          role="alert"
          aria-live="polite"
          tone="warning"
          title={t('scan.foreign.title')}
          message={t('scan.foreign.message')}
        />
      )}
      <CodeEntry onSubmit={openProfile} />
    </FormScreen>
  );
}
