import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { ControlProps } from '@/components/ui';

import { CityField, type CityFieldProps } from './CityField';

export function FormCityField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<CityFieldProps, 'value' | 'onChange' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <CityField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChange={onChange}
    />
  );
}
