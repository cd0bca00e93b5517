import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';

import type { Availability, OpportunitySummary } from '@/api/generated';
import { Card, Icon, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useLanguage } from '@/hooks/language/useLanguage';
import { createStyles } from '@/hooks/theme/createStyles';
import { useIsTextLarge } from '@/hooks/theme/useIsTextLarge';
import { getCityName } from '@/utils/locations';

import { CategoryBadge } from './CategoryBadge';
import { DeadlineBadge } from './DeadlineBadge';
import { formatOrganizationLabel } from './formatOrganizationLabel';
import { openOpportunity } from './openOpportunity';
import { OrganizationAvatar } from './OrganizationAvatar';
import { OrganizationName } from './OrganizationName';
import { useDeadlineStatus } from './useDeadlineStatus';

const MAX_TITLE_LINE_COUNT = 3;

interface OpportunityCardProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  opportunity: Omit<OpportunitySummary, 'region' | 'approvedAt' | 'criteria'>;
  availability?: Availability;
  /** A control in the top corner, which screen readers reach separately. */
  action?: ReactNode;
  /** Shown at the end of the city row. `statusLabel` is what a screen reader says for it. */
  status?: ReactNode;
  statusLabel?: string;
  /** Defaults to opening the opportunity. */
  onPress?: () => void;
}

export function OpportunityCard({
  opportunity,
  availability,
  action,
  status,
  statusLabel,
  onPress,
  ...accessibilityProps
}: OpportunityCardProps): ReactElement {
  const { t } = useTranslation('opportunity');
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const { id, title, category, organization, deadline } = opportunity;
  const { label: deadlineLabel, isClosed } = useDeadlineStatus(deadline, availability);
  const cityName = getCityName(opportunity.city, useLanguage());
  const modeName = t(`modes.${opportunity.mode}`);
  const phrases = [
    title,
    formatOrganizationLabel(organization, t),
    t(`categories.${category}`),
    cityName,
    modeName,
    deadlineLabel,
    statusLabel,
  ];

  return (
    <Card
      {...accessibilityProps}
      accessibilityLabel={phrases.filter(Boolean).join(t('listSeparator'))}
      action={action}
      onPress={onPress ?? (() => openOpportunity(id))}
      style={[styles.card, isClosed && styles.closed]}
    >
      <View
        style={
          isTextLarge
            ? styles.stackedHeading
            : [styles.heading, action ? styles.besideAction : null]
        }
      >
        <OrganizationAvatar organization={organization} category={category} isMuted={isClosed} />
        <View style={[styles.names, !isTextLarge && styles.besideAvatar]}>
          <Text
            variant="cardTitle"
            color={isClosed ? 'textSecondary' : 'text'}
            numberOfLines={isTextLarge ? undefined : MAX_TITLE_LINE_COUNT}
          >
            {title}
          </Text>
          <OrganizationName organization={organization} isMuted={isClosed} />
        </View>
      </View>
      <View style={styles.row}>
        <View style={styles.location}>
          <Icon name="place" size={16} color="textSecondary" />
          <Text variant="secondary" color="textSecondary">
            {`${cityName}  •  ${modeName}`}
          </Text>
        </View>
        {status}
      </View>
      <View style={styles.row}>
        <CategoryBadge category={category} isMuted={isClosed} />
        <DeadlineBadge deadline={deadline} availability={availability} />
      </View>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm },
  closed: {
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
    boxShadow: 'none',
  },
  heading: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  besideAction: { paddingEnd: spacing.xxxl },
  // Beside the avatar, a large title would break inside its words.
  stackedHeading: { gap: spacing.sm },
  names: { gap: 1 },
  besideAvatar: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  location: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
