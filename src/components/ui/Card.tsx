import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends Pick<
  TouchableProps,
  | 'onPress'
  | 'accessibilityLabel'
  | 'accessibilityHint'
  | 'accessibilityActions'
  | 'onAccessibilityAction'
  | 'testID'
  | 'style'
  | 'children'
> {
  /** `rows` suits a stack of ListRow, which brings its own vertical padding. */
  padding?: 'regular' | 'rows' | 'none';
  /** A control in the top end corner; screen readers reach it separately from the card. */
  action?: ReactNode;
}

export function Card({
  padding = 'regular',
  action,
  onPress,
  style,
  ...contentProps
}: CardProps): ReactElement {
  const styles = useStyles();
  const cardStyle = [styles.card, styles[padding], style];
  const card = onPress ? (
    <Touchable {...contentProps} onPress={onPress} style={cardStyle} />
  ) : (
    <View {...contentProps} style={cardStyle} />
  );

  if (!action) {
    return card;
  }
  return (
    <View>
      {card}
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: { borderRadius: radius.card, backgroundColor: colors.surface, boxShadow: shadows.card },
  regular: { padding: 14 },
  rows: { paddingHorizontal: 14 },
  none: { overflow: 'hidden' },
  action: { position: 'absolute', top: spacing.xs, end: spacing.xs },
}));
