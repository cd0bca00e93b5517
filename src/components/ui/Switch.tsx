import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radius } from '@/constants/theme';
import { useLayoutDirection } from '@/hooks/language/useLanguage';
import { createStyles } from '@/hooks/theme/createStyles';

const TRACK_WIDTH = 48;
const TRACK_PADDING = 3;
const THUMB_SIZE = 22;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

/** The track and thumb only; SwitchRow supplies the role, label and touch target. */
export function Switch({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const travel = useLayoutDirection() === 'rtl' ? -THUMB_TRAVEL : THUMB_TRAVEL;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? travel : 0, { duration: 150 }) }],
  }));

  return (
    <View style={[styles.track, value && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radius.round,
    backgroundColor: colors.controlOutline,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.round,
    backgroundColor: colors.onPrimary,
  },
}));
