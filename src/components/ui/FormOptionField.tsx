import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { OptionField, type OptionFieldProps } from './OptionField';

export function FormOptionField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<OptionFieldProps<string>, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <OptionField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
