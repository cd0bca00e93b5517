import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getProfileFieldHref } from '@/components/profile/profileSections';
import { Badge, SectionCard, Text, type IconName } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { useRequireSignIn } from '@/hooks/auth/useRequireSignIn';
import { useToday } from '@/hooks/dates/useToday';
import { useLanguage } from '@/hooks/language/useLanguage';
import { useMyProfile } from '@/hooks/profile/useMyProfile';
import {
  evaluateEligibility,
  type CriterionResult,
  type EligibilityTerms,
  type Verdict,
} from '@/offline/eligibility/evaluateEligibility';

import { CriterionRow } from './CriterionRow';
import { formatCriterion } from './formatCriterion';

const VERDICT_BADGES: Record<Verdict, { icon: IconName; tone: Tone }> = {
  match: { icon: 'check-circle', tone: 'success' },
  otherRequirements: { icon: 'info', tone: 'info' },
  unknown: { icon: 'help', tone: 'neutral' },
  notMet: { icon: 'cancel', tone: 'danger' },
};

interface EligibilityCardProps {
  opportunity: EligibilityTerms;
  /** Lists the criteria without comparing them, for their author or a moderator. */
  isPreview?: boolean;
}

/** Renders nothing unless the opportunity has a criterion that a profile can be compared with. */
export function EligibilityCard({
  opportunity,
  isPreview = false,
}: EligibilityCardProps): ReactElement | null {
  const { t } = useTranslation('eligibility');
  const language = useLanguage();
  const requireSignIn = useRequireSignIn();
  const { data: profile, isLoading } = useMyProfile();
  const { results, verdict } = evaluateEligibility(opportunity, profile, useToday());
  const { criteria } = opportunity;
  if (!criteria || !verdict) return null;
  const isCompared = !isPreview && !isLoading;

  function renderResult(result: CriterionResult, text: string): ReactElement {
    const { field, status } = result;
    if (!isCompared) return <CriterionRow key={field} text={text} />;
    if (status !== 'unknown') return <CriterionRow key={field} text={text} status={status} />;
    if (result.reason === 'unranked') {
      return <CriterionRow key={field} text={text} status={status} note={t('unranked')} />;
    }
    return (
      <CriterionRow
        key={field}
        text={text}
        status={status}
        note={t(`addField.${field}`)}
        onPress={() => requireSignIn('id', () => router.navigate(getProfileFieldHref(field)))}
      />
    );
  }

  return (
    <SectionCard
      title={t('title')}
      trailing={
        isCompared && <Badge label={t(`verdicts.${verdict}`)} {...VERDICT_BADGES[verdict]} />
      }
    >
      {results.map((result) =>
        renderResult(result, formatCriterion(result.field, criteria, language)),
      )}
      {criteria.hasOtherRequirements && <CriterionRow text={t('criteria.other')} />}
      <Text variant="caption" color="textSecondary">
        {t('disclaimer')}
      </Text>
    </SectionCard>
  );
}
