import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle, type DimensionValue } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
  style?: StyleProp<ViewStyle>;
}

/** One placeholder block. A SkeletonGroup around the blocks animates and labels them. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
  style,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[{ width, height, borderRadius, backgroundColor: colors.border }, style]} />;
}
