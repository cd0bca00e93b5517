import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  setOrganizationVerification,
  setOrganizationVisibility,
  type ModeratedOrganization,
} from '@/api/generated';
import { Card, Divider } from '@/components/ui';
import { applyModerationChange } from '@/hooks/moderation/moderationQueries';

import { ConfirmedSwitchRow } from './ConfirmedSwitchRow';
import { CorrectionRow } from './CorrectionRow';

export function OrganizationControls({
  organization,
}: {
  organization: ModeratedOrganization;
}): ReactElement {
  const { t } = useTranslation('moderation');
  const { id, verified, status } = organization;
  const isHidden = status === 'hidden';

  return (
    <Card padding="rows">
      {status !== 'pending' && (
        <>
          <ConfirmedSwitchRow
            icon="verified"
            title={t('organizations.verifiedRow')}
            value={verified}
            action={verified ? 'unverify' : 'verify'}
            send={(reason) =>
              applyModerationChange(
                setOrganizationVerification({
                  path: { id },
                  body: { verified: !verified, reason },
                }),
              )
            }
          />
          <Divider />
          <ConfirmedSwitchRow
            icon="visibility-off"
            title={t('organizations.hiddenRow')}
            value={isHidden}
            action={isHidden ? 'unhide' : 'hide'}
            send={(reason) =>
              applyModerationChange(
                setOrganizationVisibility({ path: { id }, body: { hidden: !isHidden, reason } }),
              )
            }
          />
          <Divider />
        </>
      )}
      <CorrectionRow organization={organization} />
    </Card>
  );
}
