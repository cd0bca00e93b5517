import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpportunitySummary } from '@/api/generated';
import { MatchBadge } from '@/components/eligibility/MatchBadge';
import { SaveButton } from '@/components/saved/SaveButton';
import { useIsMatch } from '@/hooks/eligibility/useIsMatch';

import { OpportunityCard } from './OpportunityCard';

interface OpportunityListCardProps {
  opportunity: OpportunitySummary;
  onPress?: () => void;
}

/** The card of an open opportunity, with the parts that depend on the signed-in user. */
export function OpportunityListCard({
  opportunity,
  onPress,
}: OpportunityListCardProps): ReactElement {
  const { t } = useTranslation('eligibility');
  const isMatch = useIsMatch(opportunity);

  return (
    <OpportunityCard
      opportunity={opportunity}
      onPress={onPress}
      action={<SaveButton opportunity={opportunity} />}
      status={isMatch && <MatchBadge />}
      statusLabel={isMatch ? t('verdicts.match') : undefined}
    />
  );
}
