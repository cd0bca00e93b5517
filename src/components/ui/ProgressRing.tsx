import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/theme/useTheme';

import { Text } from './Text';

const STROKE_WIDTH = 4;

interface ProgressRingProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
  size?: number;
}

export function ProgressRing({ percent, label, size = 38 }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ring = { cx: center, cy: center, r: ringRadius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.container, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.border} />
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - percent / 100)}
          />
        </Svg>
      </View>
      <Text variant="tabLabel" weight="bold" allowFontScaling={false}>
        {Math.round(percent)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
