import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { DateField, type DateFieldProps } from './DateField';

export function FormDateField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<DateFieldProps, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <DateField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
