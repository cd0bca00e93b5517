import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { removeOrganizationMember, type AccountReference } from '@/api/generated';
import { formatAccountName } from '@/components/moderation/formatAccountName';
import { ReasonSheet } from '@/components/moderation/ReasonSheet';
import { IconButton, ListRow } from '@/components/ui';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';

interface MemberRowProps {
  organizationId: string;
  member: AccountReference;
}

export function MemberRow({ organizationId, member }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['moderation', 'common']);
  const [isOpen, setIsOpen] = useState(false);
  const name = formatAccountName(member, t);
  const removeLabel = t('organizations.members.remove', { name });

  return (
    <>
      <ListRow
        icon="person"
        title={name}
        trailing={
          <IconButton
            icon="person-remove"
            color="danger"
            label={removeLabel}
            onPress={() => setIsOpen(true)}
          />
        }
      />
      <ReasonSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={removeLabel}
        message={t('organizations.members.removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        send={(reason) =>
          applyModerationChange(
            removeOrganizationMember({
              path: { id: organizationId, userId: member.id },
              body: { reason },
            }),
          )
        }
      />
    </>
  );
}
