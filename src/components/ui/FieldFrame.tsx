import {
  use,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FieldError } from './FieldError';
import { FormScrollContext } from './FormScrollContext';
import { Icon } from './Icon';
import { Text } from './Text';

/** What react-hook-form calls on the first invalid field. */
export interface FieldHandle {
  focus: () => void;
}

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** Marks a value that was filled in automatically and should be checked. */
  isHighlighted?: boolean;
  ref?: Ref<FieldHandle>;
}

interface FieldFrameProps extends Partial<FieldProps> {
  counter?: string;
  children: ReactNode;
}

/** The label, counter, hint and error around a control. Focusing it scrolls it into view. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  isHighlighted,
  counter,
  ref,
  children,
}: FieldFrameProps): ReactElement {
  const { t } = useTranslation();
  const viewRef = useRef<View>(null);
  const scrollToField = use(FormScrollContext);
  useImperativeHandle(ref, () => ({
    focus: () => {
      Keyboard.dismiss();
      if (viewRef.current) {
        scrollToField?.(viewRef.current);
      }
    },
  }));

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {label ? (
        <View style={styles.labelRow}>
          <Text variant="label">{label}</Text>
          {isOptional && (
            <Text variant="caption" color="textSecondary">
              {t('field.optional')}
            </Text>
          )}
          {counter ? (
            <Text variant="caption" color="textSecondary" isLeftToRight style={styles.counter}>
              {counter}
            </Text>
          ) : null}
        </View>
      ) : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {isHighlighted && !error && (
        <View style={styles.note}>
          <Icon name="auto-fix-high" size={14} color="accent" />
          <Text variant="caption" color="accent">
            {t('field.checkThis')}
          </Text>
        </View>
      )}
      {hint && !error ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  counter: { flexShrink: 0, marginStart: 'auto' },
});
