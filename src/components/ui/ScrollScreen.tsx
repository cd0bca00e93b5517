import type { ReactElement } from 'react';
import { RefreshControl, ScrollView, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/theme/useTheme';

import { contentStyles } from './contentStyles';
import { Screen, type ScreenProps } from './Screen';

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  onRefresh?: () => void;
  isRefreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  isRefreshing = false,
  contentStyle,
  children,
}: ScrollScreenProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyles.margins, contentStyles.stack, contentStyle]}
        refreshControl={
          onRefresh && (
            <RefreshControl
              refreshing={isRefreshing}
              onRefresh={onRefresh}
              colors={[colors.primary]}
              tintColor={colors.accent}
            />
          )
        }
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
