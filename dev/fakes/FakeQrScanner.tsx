import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import type { QrScannerProps } from '@/services/QrScanner';

/** Text that is pasted into the field counts as a scanned QR code. */
export function FakeQrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <View style={[styles.preview, style]}>
      <TextInput
        testID="qr-scanner"
        accessibilityLabel="QR code content"
        placeholder="Paste a QR code's content"
        placeholderTextColor="silver"
        style={styles.input}
        value=""
        onChangeText={onScan}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { backgroundColor: 'black', justifyContent: 'center' },
  input: { minHeight: 48, color: 'white', textAlign: 'center' },
});
