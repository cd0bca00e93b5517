import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useOpenSheetCount } from '@/stores/openSheets';
import { useIsScreenReaderEnabled } from '@/stores/screenReader';

/** Draws sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const isSheetOpen = useOpenSheetCount((count) => count > 0);
  const isHidden = useIsScreenReaderEnabled() && isSheetOpen;

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={isHidden}
        importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
        style={styles.content}
      >
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
