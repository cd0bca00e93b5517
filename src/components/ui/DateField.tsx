import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useLanguage } from '@/hooks/language/useLanguage';
import { formatDate } from '@/utils/dateFormat';
import { getToday } from '@/utils/dates';

import { Button } from './Button';
import type { FieldProps } from './FieldFrame';
import { SelectField } from './SelectField';

/** All dates are `YYYY-MM-DD` strings. */
export interface DateFieldProps extends FieldProps {
  value: string | null | undefined;
  /** Receives null when an optional field is cleared. */
  onChange: (value: string | null) => void;
  minimumDate?: string;
  maximumDate?: string;
  /** The date that the picker opens on while `value` is empty. Defaults to today. */
  initialDate?: string;
}

function clampDate(date: string, minimumDate = date, maximumDate?: string): string {
  const laterDate = date < minimumDate ? minimumDate : date;
  return maximumDate && laterDate > maximumDate ? maximumDate : laterDate;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  initialDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { DatePicker } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const pickerDate = clampDate(value || initialDate || getToday(), minimumDate, maximumDate);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsOpen(!isOpen);
  }

  function acceptPickerDate(): void {
    setIsOpen(false);
    onChange(pickerDate);
  }

  return (
    <View>
      <SelectField
        {...fieldProps}
        icon="event"
        placeholder={t('field.selectDate')}
        valueLabel={value && formatDate(value, language)}
        onPress={togglePicker}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          accessibilityLabel={t('field.selectDate')}
          value={pickerDate}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
      {/* The inline calendar of iOS has no confirm button, and emits nothing for its initial date. */}
      {isOpen && Platform.OS === 'ios' && (
        <Button variant="tonal" label={t('actions.done')} onPress={acceptPickerDate} />
      )}
    </View>
  );
}
