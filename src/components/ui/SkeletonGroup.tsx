import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { spacing } from '@/constants/theme';

const PULSE_DURATION_MS = 800;
const PULSE_MINIMUM_OPACITY = 0.55;

/** Pulses its children with one animation, and reads as a single loading indicator. */
export function SkeletonGroup({
  style,
  children,
}: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) {
      opacity.set(
        withRepeat(withTiming(PULSE_MINIMUM_OPACITY, { duration: PULSE_DURATION_MS }), -1, true),
      );
    }
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.group, style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.md },
});
