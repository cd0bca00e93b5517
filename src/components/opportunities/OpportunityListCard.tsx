import type { ReactElement } from 'react';

import type { OpportunitySummary } from '@/api/generated';
import { SaveButton } from '@/components/saved/SaveButton';

import { OpportunityCard } from './OpportunityCard';

interface OpportunityListCardProps {
  opportunity: OpportunitySummary;
  onPress?: () => void;
}

/** The card of an open opportunity, with the controls that depend on the signed-in user. */
export function OpportunityListCard({
  opportunity,
  onPress,
}: OpportunityListCardProps): ReactElement {
  return (
    <OpportunityCard
      opportunity={opportunity}
      onPress={onPress}
      action={<SaveButton opportunity={opportunity} />}
    />
  );
}
