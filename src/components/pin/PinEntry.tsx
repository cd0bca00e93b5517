import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui';
import { spacing } from '@/constants/theme';

import { PinDots } from './PinDots';
import { PinLayout } from './PinLayout';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from './pinLength';
import { PinPad } from './PinPad';
import { useIsCompactWindow } from './useIsCompactWindow';

interface PinEntryProps {
  title: string;
  subtitle: string;
  errorMessage?: string;
  isSubmitting: boolean;
  /** The digits stay until `clearPin` is called, so a failed request can be repeated. */
  onSubmit: (pin: string, clearPin: () => void) => void;
  /** A control below the pad. */
  children?: ReactNode;
}

export function PinEntry({
  title,
  subtitle,
  errorMessage,
  isSubmitting,
  onSubmit,
  children,
}: PinEntryProps): ReactElement {
  const isCompact = useIsCompactWindow();
  const [pin, setPin] = useState('');

  return (
    <PinLayout title={title} subtitle={subtitle} icon={isCompact ? undefined : 'lock'}>
      <View style={[styles.status, !isCompact && styles.spaciousStatus]}>
        <PinDots digitCount={pin.length} />
        {errorMessage ? <FieldError message={errorMessage} /> : null}
      </View>
      <PinPad
        canSubmit={pin.length >= MIN_PIN_LENGTH}
        isSubmitting={isSubmitting}
        isCompact={isCompact}
        onDigit={(digit) => setPin((current) => (current + digit).slice(0, MAX_PIN_LENGTH))}
        onDelete={() => setPin((current) => current.slice(0, -1))}
        onSubmit={() => onSubmit(pin, () => setPin(''))}
      />
      <View style={styles.footer}>{children}</View>
    </PinLayout>
  );
}

// The minimum heights keep the keys in place when the error or the footer control appears.
const styles = StyleSheet.create({
  status: { minHeight: 52, alignItems: 'center', gap: spacing.md },
  spaciousStatus: { minHeight: 68, marginTop: spacing.md },
  footer: { minHeight: 48 },
});
