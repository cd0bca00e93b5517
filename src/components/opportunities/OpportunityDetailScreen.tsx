import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityDetail } from '@/api/generated';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { AppliedToggle } from '@/components/saved/AppliedToggle';
import { SaveButton } from '@/components/saved/SaveButton';
import { ButtonRow, Notice, ScrollScreen, StackHeader } from '@/components/ui';

import { ApplyButton } from './ApplyButton';
import { OpportunityDetailBody } from './OpportunityDetailBody';
import { OpportunityFootnote } from './OpportunityFootnote';
import { ShareButton } from './ShareButton';

export function OpportunityDetailScreen({
  opportunity,
}: {
  opportunity: OpportunityDetail;
}): ReactElement {
  const { t } = useTranslation('opportunity');
  const { availability, organization } = opportunity;

  return (
    <ScrollScreen
      header={
        <StackHeader
          actions={
            <>
              <ShareButton opportunity={opportunity} />
            </>
          }
        />
      }
      footer={
        <ButtonRow stretch="last">
          <SaveButton opportunity={opportunity} variant="outlined" />
          <ApplyButton opportunity={opportunity} />
        </ButtonRow>
      }
    >
      <OfflineBanner />
      {(availability === 'closed' || availability === 'updating') && (
        <Notice
          tone={availability === 'closed' ? 'warning' : 'info'}
          icon={availability === 'closed' ? 'lock' : 'edit'}
          title={t(`notices.${availability}.title`)}
          message={t(`notices.${availability}.message`)}
        />
      )}
      <OpportunityDetailBody
        opportunity={opportunity}
        onOrganizationPress={
          organization ? () => router.push(`/organizations/${organization.id}`) : undefined
        }
      />
      <AppliedToggle opportunity={opportunity} />
      <OpportunityFootnote approvedAt={opportunity.approvedAt} />
    </ScrollScreen>
  );
}
