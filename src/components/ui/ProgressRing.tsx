import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/theme/useTheme';

import { getProgressAccessibilityProps } from './getProgressAccessibilityProps';
import { Text } from './Text';

const SIZE = 38;
const STROKE_WIDTH = 4;

interface ProgressRingProps {
  /** From 0 to 100. */
  percent: number;
  label: string;
}

export function ProgressRing({ percent, label }: ProgressRingProps): ReactElement {
  const { colors } = useTheme();
  const center = SIZE / 2;
  const ringRadius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * ringRadius;
  const ring = { cx: center, cy: center, r: ringRadius, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View {...getProgressAccessibilityProps(percent, label)} style={styles.container}>
      <View style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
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
  container: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
