import { parseApiUrl } from '@/config/apiUrl';

import { authBrowser } from './authBrowser';
import { cameraPermission } from './cameraPermission';
import { clipboard } from './clipboard';
import { DatePicker } from './DatePicker';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { imageStore } from './imageStore';
import { layoutDirection } from './layoutDirection';
import { linkOpener } from './linkOpener';
import { localNotifications } from './localNotifications';
import { backgroundPolling } from './push/backgroundPolling';
import { createPushGateway } from './push/createPushGateway';
import { QrScanner } from './QrScanner';
import type { Services } from './Services';
import { shareSheet } from './shareSheet';
import { tokenStorage } from './tokenStorage';

const apiUrl = parseApiUrl(process.env.EXPO_PUBLIC_API_URL);

export const deviceServices: Services = {
  apiUrl,
  authBrowser,
  cameraPermission,
  clipboard,
  haptics,
  imagePicker,
  imageStore,
  layoutDirection,
  linkOpener,
  localNotifications,
  pushGateway: createPushGateway({
    apiUrl,
    backgroundPolling,
    createSocket: (url) => new WebSocket(url),
    localNotifications,
    tokenStorage,
  }),
  shareSheet,
  tokenStorage,
  DatePicker,
  QrScanner,
};
