import type { ReactElement } from 'react';
import { TextInput } from 'react-native';

import type { DatePickerProps } from '@/services/DatePicker';

/** Typing a `YYYY-MM-DD` date selects it and closes the picker. Bounds are not enforced. */
export function FakeDatePicker({
  accessibilityLabel,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  function selectDate(date: string): void {
    onClose();
    onChange(date);
  }

  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      onChangeText={selectDate}
    />
  );
}
