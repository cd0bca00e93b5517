import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { toggleValue } from '@/utils/toggleValue';

import { ChipGroup, type ChipGroupProps } from './ChipGroup';
import type { ControlProps } from './ControlProps';

/** Holds an array with `isMultiple`, otherwise one value, which `isOptional` lets become null. */
export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: ControlProps<Values, Output> &
  Omit<ChipGroupProps<string>, 'selectedValues' | 'onToggle' | 'error' | 'ref'>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const selectedValues: string[] = [value ?? []].flat();

  function handleToggle(toggledValue: string): void {
    if (fieldProps.isMultiple) {
      onChange(toggleValue(selectedValues, toggledValue));
    } else {
      onChange(fieldProps.isOptional && toggledValue === value ? null : toggledValue);
    }
  }

  return (
    <ChipGroup
      {...fieldProps}
      ref={ref}
      selectedValues={selectedValues}
      error={fieldState.error?.message}
      onToggle={handleToggle}
    />
  );
}
