import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OpportunityDetailScreen } from '@/components/opportunities/OpportunityDetailScreen';
import { OpportunityUnavailableState } from '@/components/opportunities/OpportunityUnavailableState';
import { ScrollScreen, StackHeader } from '@/components/ui';
import { useOpportunity } from '@/hooks/opportunities/useOpportunity';
import { useSavedCopy } from '@/hooks/saved/useSavedCopy';
import { useSavedCopyRefresh } from '@/hooks/saved/useSavedCopyRefresh';

export default function OpportunityScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedCopy = useSavedCopy(id);
  const result = useOpportunity(id, savedCopy);
  const { opportunity } = result;
  useSavedCopyRefresh(opportunity, savedCopy);

  if (opportunity && opportunity.availability !== 'removed') {
    return <OpportunityDetailScreen opportunity={opportunity} />;
  }
  return (
    <ScrollScreen header={<StackHeader />}>
      <OpportunityUnavailableState result={result} />
    </ScrollScreen>
  );
}
