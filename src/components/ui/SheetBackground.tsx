import type { BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** Replaces the library's background, which screen readers announce in English. */
export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

const useStyles = createStyles(({ colors }) => ({
  background: {
    borderTopStartRadius: radius.sheet,
    borderTopEndRadius: radius.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
}));
