import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Divider, Icon, Text, Touchable } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';

import { CategoryBadge } from './CategoryBadge';
import { DeadlineBadge } from './DeadlineBadge';
import { formatOrganizationLabel } from './formatOrganizationLabel';
import type { OpportunityContent } from './OpportunityContent';
import { OpportunityFacts } from './OpportunityFacts';
import { OrganizationAvatar } from './OrganizationAvatar';
import { OrganizationName } from './OrganizationName';

interface OpportunityOverviewProps {
  opportunity: OpportunityContent;
  onOrganizationPress?: () => void;
}

export function OpportunityOverview({
  opportunity,
  onOrganizationPress,
}: OpportunityOverviewProps): ReactElement {
  const { t } = useTranslation('opportunity');
  const { title, category, organization, deadline, availability } = opportunity;
  const identity = (
    <View style={styles.identity}>
      <OrganizationAvatar organization={organization} category={category} size={36} />
      <OrganizationName organization={organization} variant="label" />
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.badges}>
        <CategoryBadge category={category} />
        <DeadlineBadge deadline={deadline} availability={availability} />
      </View>
      <View style={styles.heading}>
        <Text variant="title" role="heading" selectable>
          {title}
        </Text>
        {organization && onOrganizationPress ? (
          <Touchable
            accessibilityLabel={formatOrganizationLabel(organization, t)}
            onPress={() => onOrganizationPress()}
            style={styles.organization}
          >
            {identity}
            <Icon name="chevron-right" size={22} color="textSecondary" />
          </Touchable>
        ) : (
          <View style={styles.organization}>{identity}</View>
        )}
        <Divider />
      </View>
      <OpportunityFacts opportunity={opportunity} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  heading: { gap: 6 },
  organization: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center' },
  identity: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
});
