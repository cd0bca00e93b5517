import { useToday } from '@/hooks/dates/useToday';
import { useMyProfile } from '@/hooks/profile/useMyProfile';
import {
  evaluateEligibility,
  type EligibilityTerms,
} from '@/offline/eligibility/evaluateEligibility';

export function useIsMatch(opportunity: EligibilityTerms): boolean {
  const { data: profile } = useMyProfile();
  return evaluateEligibility(opportunity, profile, useToday()).verdict === 'match';
}
