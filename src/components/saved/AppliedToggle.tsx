import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunityDetail } from '@/api/generated';
import { Card, SwitchRow } from '@/components/ui';
import { changeSavedItem } from '@/hooks/saved/savedActions';
import { useSavedEntry } from '@/hooks/saved/useSavedEntry';
import { useIsSignedIn } from '@/stores/session';

interface AppliedToggleProps {
  opportunity: OpportunityDetail;
}

export function AppliedToggle({ opportunity }: AppliedToggleProps): ReactElement | null {
  const { t } = useTranslation('saved');
  const isSignedIn = useIsSignedIn();
  const isApplied = useSavedEntry(opportunity.id)?.isApplied ?? false;

  if (!isSignedIn || opportunity.availability === 'removed') return null;
  return (
    <Card padding="rows">
      <SwitchRow
        icon="task-alt"
        title={t('applied.toggle')}
        subtitle={t(isApplied ? 'applied.onHint' : 'applied.offHint')}
        value={isApplied}
        onChange={(value) => changeSavedItem(value ? 'markApplied' : 'unmarkApplied', opportunity)}
      />
    </Card>
  );
}
