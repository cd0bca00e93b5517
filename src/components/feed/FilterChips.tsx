import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, ChipRow, type Option } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useScrollToSelection } from '@/hooks/navigation/useScrollToSelection';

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
  const { rowRef, recordItemLayout } = useScrollToSelection(value);

  return (
    <ChipRow ref={rowRef} style={styles.row}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
          onLayout={(event) => recordItemLayout(option.value, event)}
        />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: spacing.xs },
});
