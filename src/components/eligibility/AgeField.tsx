import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextField, type FieldProps } from '@/components/ui';
import { normalizeSearchText } from '@/utils/normalizeSearchText';

const MAX_DIGIT_COUNT = 3;

interface AgeFieldProps extends FieldProps {
  value: number | null;
  onChange: (age: number | null) => void;
}

/** Reads the first number in `text`, in Latin or Urdu digits. */
function parseAge(text: string): number | null {
  const digits = /\d+/.exec(normalizeSearchText(text));
  return digits ? Number(digits[0]) : null;
}

export function AgeField({ value, onChange, ...fieldProps }: AgeFieldProps): ReactElement {
  const { t } = useTranslation('eligibility');

  return (
    <View style={styles.field}>
      <TextField
        {...fieldProps}
        placeholder={t('fields.anyAge')}
        inputMode="numeric"
        maxLength={MAX_DIGIT_COUNT}
        value={value?.toString() ?? ''}
        onChangeText={(text) => onChange(parseAge(text))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexBasis: 120 },
});
