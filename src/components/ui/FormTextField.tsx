import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { TextField, type TextFieldProps } from './TextField';

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...fieldProps
}: ControlProps<Values, Output> & Omit<TextFieldProps, 'value' | 'onBlur' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  function handleChangeText(text: string): void {
    onChange(text);
    onChangeText?.(text);
  }

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value ?? ''}
      error={fieldState.error?.message ?? fieldProps.error}
      onChangeText={handleChangeText}
      onBlur={onBlur}
    />
  );
}
