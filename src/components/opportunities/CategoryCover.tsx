import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Category } from '@/api/generated';
import { DiamondPattern, IconTile } from '@/components/ui';
import { CATEGORY_ICONS } from '@/constants/opportunities';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

export const COVER_HEIGHT = 128;

interface CategoryCoverProps {
  category: Category;
  style?: StyleProp<ViewStyle>;
}

export function CategoryCover({ category, style }: CategoryCoverProps): ReactElement {
  const { categories, colors } = useTheme();
  const { cover } = categories[category];

  return (
    <View aria-hidden style={[styles.cover, { backgroundColor: cover }, style]}>
      <DiamondPattern />
      <IconTile
        icon={CATEGORY_ICONS[category]}
        size={72}
        colorPair={{ foreground: cover, background: colors.onPrimary }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    minHeight: COVER_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
