import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Checkbox, type CheckboxProps } from './Checkbox';
import type { ControlProps } from './ControlProps';

export function FormCheckbox<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<CheckboxProps, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <Checkbox
      {...fieldProps}
      ref={ref}
      value={Boolean(value)}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
