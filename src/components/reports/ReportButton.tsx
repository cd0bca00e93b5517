import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useOnlineGuard } from '@/hooks/data/useOnlineGuard';

import { ReportSheet } from './ReportSheet';

export function ReportButton({ opportunityId }: { opportunityId: string }): ReactElement {
  const { t } = useTranslation('reports');
  const requireSignIn = useRequireSignIn();
  const runIfOnline = useOnlineGuard();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon="outlined-flag"
        label={t('action')}
        onPress={() => runIfOnline(() => requireSignIn('report', () => setIsOpen(true)))}
      />
      <ReportSheet opportunityId={opportunityId} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
