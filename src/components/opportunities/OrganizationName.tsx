import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, type TextProps } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface OrganizationNameProps extends Pick<TextProps, 'variant' | 'color' | 'numberOfLines'> {
  /** Null for a community post. */
  organization: { name: string; verified: boolean } | null;
  isMuted?: boolean;
}

export function OrganizationName({
  organization,
  variant = 'secondary',
  color = variant === 'secondary' ? 'textSecondary' : 'text',
  numberOfLines,
  isMuted = false,
}: OrganizationNameProps): ReactElement {
  const { t } = useTranslation('opportunity');

  return (
    <View style={styles.row}>
      <Text variant={variant} color={color} numberOfLines={numberOfLines}>
        {organization?.name ?? t('communityPost')}
      </Text>
      {organization?.verified && (
        <View role="img" aria-label={t('verified')}>
          <Icon name="verified" size={16} color={isMuted ? 'textSecondary' : 'accent'} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
