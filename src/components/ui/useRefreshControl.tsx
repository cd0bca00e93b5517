import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';

/** Returns the themed `refreshControl` of a scroll view; undefined without `onRefresh`. */
export function useRefreshControl(
  isRefreshing: boolean,
  onRefresh?: () => void,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  if (!onRefresh) return undefined;

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      colors={[colors.primary]}
      tintColor={colors.accent}
    />
  );
}
