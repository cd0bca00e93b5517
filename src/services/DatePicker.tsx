import DateTimePicker, { type DateTimePickerEvent } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { Platform } from 'react-native';

/** Every date is a `YYYY-MM-DD` string. */
export interface DatePickerProps {
  accessibilityLabel: string;
  value: string | null;
  minimumDate?: string;
  maximumDate?: string;
  onChange: (date: string) => void;
  /** Called when the picker closes itself. The parent must then unmount it. */
  onClose: () => void;
}

const dateFormat = 'YYYY-MM-DD';

// The native pickers work in the phone's time zone, so both conversions use local time.
function parseLocalDate(date: string | undefined): Date | undefined {
  return date ? moment(date, dateFormat).toDate() : undefined;
}

/** Open while mounted: a dialog on Android, an inline calendar on iOS. */
export function DatePicker({
  accessibilityLabel,
  value,
  minimumDate,
  maximumDate,
  onChange,
  onClose,
}: DatePickerProps): ReactElement {
  const initialDate = parseLocalDate(value ?? maximumDate) ?? moment().startOf('day').toDate();

  const callbacksRef = useRef({ onChange, onClose });
  useEffect(() => {
    callbacksRef.current = { onChange, onClose };
  });

  // Android's dialog jumps back to `value` whenever this function's identity changes.
  const handleChange = useCallback((event: DateTimePickerEvent, date?: Date): void => {
    const callbacks = callbacksRef.current;
    if (Platform.OS === 'android') callbacks.onClose();
    if (event.type === 'set' && date) {
      callbacks.onChange(moment(date).locale('en').format(dateFormat));
    }
  }, []);

  return (
    <DateTimePicker
      accessibilityLabel={accessibilityLabel}
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={initialDate}
      minimumDate={parseLocalDate(minimumDate)}
      maximumDate={parseLocalDate(maximumDate)}
      onChange={handleChange}
    />
  );
}
