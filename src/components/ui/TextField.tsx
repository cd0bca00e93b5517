import { useImperativeHandle, useRef, useState, type ReactElement, type ReactNode } from 'react';

import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldHandle, type FieldProps } from './FieldFrame';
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
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const frameRef = useRef<FieldHandle>(null);
  const inputRef = useRef<FieldHandle>(null);
  // Focusing an input that already has the focus does not scroll, so the frame scrolls instead.
  useImperativeHandle(ref, () => ({
    focus: () => (isFocused ? frameRef : inputRef).current?.focus(),
  }));
  const characterCount = Array.from(inputProps.value ?? '').length;
  const counter =
    characterLimit === undefined ? undefined : `${characterCount} / ${characterLimit}`;

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      error={error}
      isOptional={isOptional}
      isHighlighted={isHighlighted}
      counter={counter}
    >
      <FieldBox hasError={Boolean(error)} isFocused={isFocused}>
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <Input
          ref={inputRef}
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
