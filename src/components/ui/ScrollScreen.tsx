import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { contentStyles } from './contentStyles';
import { Screen, type ScreenProps } from './Screen';
import { useRefreshControl } from './useRefreshControl';

interface ScrollScreenProps extends Omit<ScreenProps, 'onFooterLayout'> {
  onRefresh?: () => void;
  isRefreshing?: boolean;
}

export function ScrollScreen({
  header,
  footer,
  onRefresh,
  isRefreshing = false,
  children,
}: ScrollScreenProps): ReactElement {
  const refreshControl = useRefreshControl(isRefreshing, onRefresh);

  return (
    <Screen header={header} footer={footer}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentStyles.margins, contentStyles.stack]}
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
    </Screen>
  );
}
