import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/theme/useTheme';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

/** One placeholder block. A SkeletonGroup around the blocks animates and labels them. */
export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radius.small,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.border }} />;
}
