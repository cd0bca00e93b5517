import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OpportunityDetailScreen } from '@/components/opportunities/OpportunityDetailScreen';
import { OpportunityUnavailableState } from '@/components/opportunities/OpportunityUnavailableState';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useOpportunity } from '@/hooks/opportunities/useOpportunity';
import { useSavedCopy } from '@/hooks/saved/useSavedCopy';

export default function OpportunityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const result = useOpportunity(id, useSavedCopy(id));
  const { opportunity } = result;

  if (opportunity && opportunity.availability !== 'removed') {
    return <OpportunityDetailScreen opportunity={opportunity} />;
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      <OpportunityUnavailableState result={result} />
    </ScrollScreen>
  );
}
