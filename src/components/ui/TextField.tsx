import { useState, type ReactElement, type ReactNode } from 'react';

import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Input, type InputProps } from './Input';

export interface TextFieldProps extends FieldProps, InputProps {
  /** Shows a counter without truncating pasted text, unlike `maxLength`. */
  characterLimit?: number;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  isOptional,
  isHighlighted,
  characterLimit,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = Array.from(inputProps.value ?? '').length;
  const counter =
    characterLimit === undefined ? undefined : `${characterCount} / ${characterLimit}`;

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      isHighlighted={isHighlighted}
      counter={counter}
    >
      <FieldBox hasError={Boolean(error)} isHighlighted={isHighlighted} isFocused={isFocused}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Input
          aria-label={label}
          accessibilityHint={error ?? hint}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </FieldBox>
    </FieldFrame>
  );
}
