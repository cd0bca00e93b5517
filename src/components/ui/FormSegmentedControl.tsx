import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';

export function FormSegmentedControl<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<SegmentedControlProps<string>, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <SegmentedControl
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
