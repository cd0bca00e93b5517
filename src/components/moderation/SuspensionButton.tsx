import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setSuspension, type AccountReference } from '@/api/generated';
import { Button } from '@/components/ui';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';

import { formatAccountName } from './formatAccountName';
import { ReasonSheet } from './ReasonSheet';

interface SuspensionButtonProps {
  account: AccountReference;
  isSuspended: boolean;
}

export function SuspensionButton({ account, isSuspended }: SuspensionButtonProps): ReactElement {
  const { t } = useTranslation('moderation');
  const [isOpen, setIsOpen] = useState(false);
  const action = isSuspended ? 'reinstate' : 'suspend';
  const suggestion = t(`suspensions.${action}.suggestion`);

  return (
    <>
      <Button
        size="small"
        variant={isSuspended ? 'secondary' : 'dangerSecondary'}
        label={t(`suspensions.${action}.action`)}
        onPress={() => setIsOpen(true)}
      />
      <ReasonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t(`suspensions.${action}.title`, { name: formatAccountName(account, t) })}
        message={t(`suspensions.${action}.message`)}
        confirmLabel={t(`suspensions.${action}.confirm`)}
        isDestructive={!isSuspended}
        isRequired
        suggestions={[{ label: suggestion, text: suggestion }]}
        send={(reason) =>
          applyModerationChange(
            setSuspension({ path: { id: account.id }, body: { suspended: !isSuspended, reason } }),
          )
        }
      />
    </>
  );
}
