import { DarkTheme, DefaultTheme, ThemeProvider } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ToastHost } from '@/components/ui';
import { useNativeColorScheme } from '@/hooks/theme/useNativeColorScheme';
import { useTheme } from '@/hooks/theme/useTheme';

import { SheetHost } from './SheetHost';

/** Gestures, keyboard and theme. Sheets are drawn above `children`, and toasts above sheets. */
export function InterfaceProvider({ children }: PropsWithChildren): ReactElement {
  const { scheme, colors } = useTheme();
  useNativeColorScheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, primary: colors.accent, background: colors.background },
  };

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <KeyboardProvider>
        <ThemeProvider value={navigationTheme}>
          <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
          <SheetHost>{children}</SheetHost>
          <ToastHost />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
