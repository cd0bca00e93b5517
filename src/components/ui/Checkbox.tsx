import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface CheckboxProps extends Pick<FieldProps, 'label' | 'hint' | 'error' | 'ref'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Checkbox({ label, value, onChange, ...fieldProps }: CheckboxProps): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <Touchable
        role="checkbox"
        aria-label={label}
        aria-checked={value}
        onPress={() => onChange(!value)}
        style={styles.row}
      >
        <Icon
          name={value ? 'check-box' : 'check-box-outline-blank'}
          color={value ? 'accent' : 'controlOutline'}
        />
        <Text>{label}</Text>
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
