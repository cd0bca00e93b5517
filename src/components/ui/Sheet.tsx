import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { BottomBar } from './BottomBar';
import { SheetHeader } from './SheetHeader';
import { SheetModal } from './SheetModal';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title?: string;
  footer?: ReactNode;
  /**
   * `content` fits its children and scrolls when they overflow. `full` fills the screen with a fixed
   * header and footer. `list` is `full` without padding or scrolling, for a BottomSheetFlatList.
   */
  layout?: 'content' | 'full' | 'list';
  isDismissible?: boolean;
  children?: ReactNode;
}

/** Children render in a portal at the app's root, outside any context that a screen provides. */
export function Sheet({
  isOpen,
  onClose,
  title,
  footer,
  layout = 'content',
  isDismissible = true,
  children,
}: SheetProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  if (!isOpen) {
    return null;
  }

  const handleClose = isDismissible ? onClose : undefined;
  const header = <SheetHeader title={title} onClose={handleClose} />;

  if (layout === 'content') {
    return (
      <SheetModal isFullHeight={false} onClose={handleClose}>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View aria-modal onAccessibilityEscape={handleClose} style={{ paddingBottom: bottom }}>
            {header}
            <View style={styles.content}>
              {children}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </View>
        </BottomSheetScrollView>
      </SheetModal>
    );
  }
  return (
    <SheetModal isFullHeight onClose={handleClose}>
      <View
        aria-modal
        onAccessibilityEscape={handleClose}
        style={[styles.fill, !footer && { paddingBottom: bottom }]}
      >
        {header}
        {layout === 'list' ? (
          children
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={styles.content}>{children}</View>
          </BottomSheetScrollView>
        )}
        {footer ? <BottomBar>{footer}</BottomBar> : null}
      </View>
    </SheetModal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
