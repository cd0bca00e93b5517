import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';
import { FieldFrame, type FieldProps } from './FieldFrame';
import type { Option } from './Option';

export interface ChipGroupProps<Value extends string> extends Partial<FieldProps> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  onToggle: (value: Value) => void;
  isMultiple?: boolean;
}

export function ChipGroup<Value extends string>({
  options,
  selectedValues,
  onToggle,
  isMultiple = false,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <View role={isMultiple ? 'group' : 'radiogroup'} style={styles.chips}>
        {options.map(({ value, label, icon }) => (
          <Chip
            key={value}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={selectedValues.includes(value)}
            label={label}
            icon={icon}
            isSelected={selectedValues.includes(value)}
            onPress={() => onToggle(value)}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
