import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, Notice, SectionCard } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { isGovernmentUrl } from '@/utils/links';

import { ApplicationSection } from './ApplicationSection';
import type { OpportunityContent } from './OpportunityContent';
import { OpportunityCover } from './OpportunityCover';
import { OpportunityOverview } from './OpportunityOverview';
import { TextSection } from './TextSection';

interface OpportunityDetailBodyProps {
  opportunity: OpportunityContent;
  onOrganizationPress?: () => void;
  onApplicationOpened?: () => void;
  /** Whether an opportunity without a poster gets its category's cover. */
  hasCategoryCover?: boolean;
  /** Placed between the overview and the text sections. */
  children?: ReactNode;
}

export function OpportunityDetailBody({
  opportunity,
  onOrganizationPress,
  onApplicationOpened,
  hasCategoryCover = true,
  children,
}: OpportunityDetailBodyProps): ReactElement {
  const { t } = useTranslation('opportunity');
  const { category, applyUrl, tags } = opportunity;
  const isGovernmentProgram = category === 'government_program' || isGovernmentUrl(applyUrl ?? '');

  return (
    <View style={styles.body}>
      {hasCategoryCover || opportunity.imageUrl ? (
        <OpportunityCover opportunity={opportunity} />
      ) : null}
      <OpportunityOverview opportunity={opportunity} onOrganizationPress={onOrganizationPress} />
      {isGovernmentProgram && (
        <Notice
          tone="warning"
          icon="account-balance"
          title={t('government.title')}
          message={t('government.message')}
        />
      )}
      {children}
      <TextSection title={t('fields.description')} text={opportunity.description} />
      <TextSection title={t('fields.eligibility')} text={opportunity.eligibility} />
      <TextSection title={t('fields.benefits')} text={opportunity.benefits} />
      <ApplicationSection opportunity={opportunity} onApplicationOpened={onApplicationOpened} />
      {tags.length > 0 && (
        <SectionCard title={t('fields.tags')}>
          <View style={styles.tags}>
            {tags.map((tag) => (
              <Badge key={tag} label={tag} />
            ))}
          </View>
        </SectionCard>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.md },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
