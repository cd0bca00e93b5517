import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAndroidBack } from '@/hooks/navigation/useAndroidBack';
import { registerOpenSheet } from '@/stores/openSheets';
import { hideToast } from '@/utils/toast';

import { SheetBackground } from './SheetBackground';
import { SheetContext } from './SheetContext';
import { SheetHandle } from './SheetHandle';

const FULL_SNAP_POINTS = ['100%'];

interface SheetModalProps {
  isFullHeight: boolean;
  /** Absent while the user may not dismiss the sheet. */
  onClose?: () => void;
  children: ReactNode;
}

/** Presents the bottom sheet when it mounts and dismisses it when it unmounts. */
export function SheetModal({ isFullHeight, onClose, children }: SheetModalProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAndroidBack(true, () => onClose?.());

  useEffect(() => registerOpenSheet(), []);

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    hideToast();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function handleDismiss(): void {
    // The ref is null when the exit animation ends after unmounting; the owner has closed it already.
    if (modalRef.current) {
      onClose?.();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      topInset={top + spacing.xxl}
      enableDynamicSizing={!isFullHeight}
      snapPoints={isFullHeight ? FULL_SNAP_POINTS : undefined}
      enablePanDownToClose={onClose !== undefined}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      enableBlurKeyboardOnGesture
      keyboardBlurBehavior="restore"
      backdropComponent={onClose ? renderClosingBackdrop : renderBlockingBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <SheetContext value>{children}</SheetContext>
    </BottomSheetModal>
  );
}

function renderClosingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function renderBlockingBackdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior="none"
    />
  );
}
