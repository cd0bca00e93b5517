import type { ComponentType } from 'react';

import type { AuthBrowser } from './authBrowser';
import type { Clipboard } from './clipboard';
import type { DatePickerProps } from './DatePicker';
import type { Haptics } from './haptics';
import type { ImagePicker } from './imagePicker';
import type { ImageStore } from './imageStore';
import type { LayoutDirection } from './layoutDirection';
import type { LinkOpener } from './linkOpener';
import type { LocalNotifications } from './localNotifications';
import type { CameraPermission } from './cameraPermission';
import type { PushGateway } from './pushGateway';
import type { QrScannerProps } from './QrScanner';
import type { ShareSheet } from './shareSheet';
import type { TokenStorage } from './tokenStorage';

/** Everything that the app takes from its environment. An entry point passes it to `createApp`. */
export interface Services {
  /** Base URL of the API, without a trailing slash. */
  apiUrl: string;
  authBrowser: AuthBrowser;
  cameraPermission: CameraPermission;
  clipboard: Clipboard;
  haptics: Haptics;
  imagePicker: ImagePicker;
  imageStore: ImageStore;
  layoutDirection: LayoutDirection;
  linkOpener: LinkOpener;
  localNotifications: LocalNotifications;
  pushGateway: PushGateway;
  shareSheet: ShareSheet;
  tokenStorage: TokenStorage;
  DatePicker: ComponentType<DatePickerProps>;
  QrScanner: ComponentType<QrScannerProps>;
}
