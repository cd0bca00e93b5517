import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, type ScrollView } from 'react-native';

import { Chip, ChipRow, type Option } from '@/components/ui';
import { spacing } from '@/constants/theme';

interface FilterChipsProps<Value extends string> {
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One line of chips that keeps the selected one in view. */
export function FilterChips<Value extends string>({
  options,
  value,
  onChange,
}: FilterChipsProps<Value>): ReactElement {
  const { width: rowWidth } = useWindowDimensions();
  const rowRef = useRef<ScrollView>(null);
  // Layouts and scroll offsets are both measured from the left, also in a right-to-left layout.
  const chipCenters = useRef(new Map<Value, number>());

  function scrollToSelectedChip(): void {
    const center = chipCenters.current.get(value);
    if (center !== undefined) rowRef.current?.scrollTo({ x: Math.max(0, center - rowWidth / 2) });
  }

  const handleValueChange = useEffectEvent(scrollToSelectedChip);
  useEffect(() => handleValueChange(), [value]);

  return (
    <ChipRow ref={rowRef} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={({ nativeEvent: { layout } }) => {
            chipCenters.current.set(option.value, layout.x + layout.width / 2);
            if (option.value === value) scrollToSelectedChip();
          }}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.xs },
});
