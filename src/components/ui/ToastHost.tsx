import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { spacing } from '@/constants/theme';
import { useOpenSheetCount } from '@/stores/openSheets';
import type { ToastOptions } from '@/utils/toast';

import { ToastMessage } from './ToastMessage';

// Clears the tab bar and a screen's bottom bar.
const BOTTOM_BAR_CLEARANCE = 88;

const toastConfig: ToastConfig = {
  // A hidden toast stays mounted off screen, where a screen reader could still reach it.
  message: ({ isVisible, props }: ToastConfigParams<ToastOptions>) =>
    isVisible && <ToastMessage {...props} />,
};

/** Renders what `showToast` requests. Mount it once, after the navigator and the sheets. */
export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  // At the bottom, a toast would cover an open sheet's buttons.
  const position = useOpenSheetCount() > 0 ? 'top' : 'bottom';
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <View style={[styles.host, { bottom: Math.max(bottom, keyboardHeight) }]}>
      <Toast
        config={toastConfig}
        type="message"
        position={position}
        topOffset={top + spacing.sm}
        bottomOffset={BOTTOM_BAR_CLEARANCE}
        avoidKeyboard={false}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    overflow: 'hidden',
    pointerEvents: 'box-none',
  },
});
