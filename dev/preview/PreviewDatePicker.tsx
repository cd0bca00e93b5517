import type { ReactElement } from 'react';

import type { DatePickerProps } from '@/services/DatePicker';

export function PreviewDatePicker(props: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      data-testid="date-picker"
      aria-label={props.accessibilityLabel}
      autoFocus
      defaultValue={props.value ?? ''}
      min={props.minimumDate}
      max={props.maximumDate}
      style={{ minHeight: 44, fontSize: 16, paddingInline: 12 }}
      onChange={({ target }) => target.value && props.onChange(target.value)}
    />
  );
}
