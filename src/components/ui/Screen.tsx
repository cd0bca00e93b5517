import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '@/hooks/theme/createStyles';

import { BottomBar } from './BottomBar';

export interface ScreenProps {
  header?: ReactNode;
  /** Main actions, shown in a bar that stays above the keyboard. */
  footer?: ReactNode;
  onFooterLayout?: ViewProps['onLayout'];
  children?: ReactNode;
}

/** Background and safe areas. It neither scrolls nor pads its content. */
export function Screen({ header, footer, onFooterLayout, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = footer || isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom }]}>
      {header}
      <View style={styles.content}>{children}</View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <BottomBar onLayout={onFooterLayout}>{footer}</BottomBar>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1 },
}));
