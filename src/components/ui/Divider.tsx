import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles } from '@/hooks/theme/createStyles';

export function Divider({ style }: Pick<ViewProps, 'style'>): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));
