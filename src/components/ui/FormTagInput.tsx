import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from './ControlProps';
import { TagInput, type TagInputProps } from './TagInput';

export function FormTagInput<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<TagInputProps, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <TagInput
      {...fieldProps}
      ref={ref}
      value={value ?? []}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
