import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OrganizationAvatar } from '@/components/opportunities/OrganizationAvatar';
import { OrganizationName } from '@/components/opportunities/OrganizationName';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/theme/useIsTextLarge';
import type { KnownOrganization } from '@/offline/knownOrganizations';

import { useOrganizationCaption } from './useOrganizationCaption';

export const HEADING_AVATAR_SIZE = 52;

interface OrganizationHeadingProps {
  organization: KnownOrganization;
  /** Sits beside the names, or below them where they would be squeezed. */
  badge?: ReactNode;
}

export function OrganizationHeading({
  organization,
  badge,
}: OrganizationHeadingProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  const caption = useOrganizationCaption(organization).join(' · ');

  return (
    <View style={isTextLarge ? styles.stack : styles.heading}>
      <OrganizationAvatar organization={organization} size={HEADING_AVATAR_SIZE} />
      <View style={isTextLarge ? styles.stack : styles.content}>
        <View style={!isTextLarge && styles.names}>
          <OrganizationName organization={organization} variant="cardTitle" />
          {caption ? (
            <Text variant="secondary" color="textSecondary">
              {caption}
            </Text>
          ) : null}
        </View>
        {badge}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  // Beside the avatar, a large name would break inside its words.
  stack: { alignItems: 'flex-start', gap: spacing.sm },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  names: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
