import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

/** Decorative: screen readers close a sheet with its close button. */
export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.indicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: { alignItems: 'center', padding: 10 },
  indicator: {
    width: 36,
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.controlOutline,
  },
}));
