import { useState, type ReactElement } from 'react';

import type { FieldProps } from './FieldFrame';
import type { Option } from './Option';
import { OptionSheet } from './OptionSheet';
import { SelectField } from './SelectField';

export interface OptionFieldProps<Value extends string> extends FieldProps {
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  /** Receives null when an optional field is cleared. */
  onChange: (value: Value | null) => void;
  placeholder?: string;
}

/** A SelectField that opens its own OptionSheet. */
export function OptionField<Value extends string>({
  options,
  value,
  onChange,
  ...fieldProps
}: OptionFieldProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <SelectField
        {...fieldProps}
        valueLabel={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
