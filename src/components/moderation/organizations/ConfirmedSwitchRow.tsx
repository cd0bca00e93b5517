import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { type IconName, SwitchRow } from '@/components/ui';

type SwitchAction = 'verify' | 'unverify' | 'hide' | 'unhide';

interface ConfirmedSwitchRowProps {
  title: string;
  icon: IconName;
  value: boolean;
  /** What toggling the switch does. */
  action: SwitchAction;
  send: (reason: string) => Promise<void>;
}

export function ConfirmedSwitchRow({
  action,
  send,
  ...rowProps
}: ConfirmedSwitchRowProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SwitchRow {...rowProps} onChange={() => setIsOpen(true)} />
      <ReasonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`organizations.${action}.title`)}
        message={t(`organizations.${action}.message`)}
        confirmLabel={t(`organizations.${action}.confirm`)}
        isDestructive={action === 'hide' || action === 'unverify'}
        isRequired={action === 'hide'}
        send={send}
      />
    </>
  );
}
