import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldBox } from './FieldBox';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SelectFieldProps extends FieldProps {
  /** The display text of the current selection. */
  valueLabel: string | null | undefined;
  placeholder?: string;
  icon?: IconName;
  onPress: () => void;
  /** Shows a clear button while there is a selection. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function SelectField({
  valueLabel,
  placeholder,
  icon = 'expand-more',
  onPress,
  onClear,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const { t } = useTranslation();
  const { label, hint, error } = fieldProps;
  const displayText = valueLabel || (placeholder ?? t('field.select'));
  const isClearable = Boolean(valueLabel && onClear);

  return (
    <FieldFrame {...fieldProps}>
      <FieldBox hasError={Boolean(error)}>
        <Touchable
          aria-label={label}
          aria-valuetext={displayText}
          accessibilityHint={error ?? hint}
          onPress={() => onPress()}
          style={styles.button}
        >
          <Text color={valueLabel ? 'text' : 'textSecondary'} style={styles.value}>
            {displayText}
          </Text>
          {!isClearable && <Icon name={icon} size={22} color="textSecondary" />}
        </Touchable>
        {isClearable && (
          <IconButton
            icon="cancel"
            size={20}
            color="textSecondary"
            label={t('field.clear', { label })}
            onPress={() => onClear?.()}
            style={styles.clear}
          />
        )}
      </FieldBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
  clear: { marginEnd: -spacing.md },
});
