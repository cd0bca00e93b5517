import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, spacing } from '@/constants/theme';
import { createStyles } from '@/hooks/theme/createStyles';
import { useTheme } from '@/hooks/theme/useTheme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './Option';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentedControlProps<Value extends string> extends Partial<FieldProps> {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const selectedColor = useTheme().scheme === 'dark' ? 'onPrimary' : 'text';

  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={styles.target}
            >
              <View style={[styles.segment, isSelected && styles.selectedSegment]}>
                <Text
                  variant="label"
                  color={isSelected ? selectedColor : 'textSecondary'}
                  align="center"
                >
                  {option.label}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyles(({ scheme, colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.surfaceMuted,
  },
  target: { flexGrow: 1, padding: 3 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.control - 3,
  },
  selectedSegment: {
    // The dark surface is darker than the track, and a shadow does not show on it.
    backgroundColor: scheme === 'dark' ? colors.primary : colors.surface,
    boxShadow: shadows.card,
  },
}));
