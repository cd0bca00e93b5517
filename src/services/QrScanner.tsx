import { CameraView } from 'expo-camera';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export interface QrScannerProps {
  /** Called repeatedly while a QR code is in view. */
  onScan: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

/** The camera preview. Mount it only after the camera permission is granted. */
export function QrScanner({ onScan, style }: QrScannerProps): ReactElement {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
