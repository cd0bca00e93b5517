import type { Services } from '@/services/Services';

import { createFakeAuthBrowser, type FakeAuthBrowser } from './authBrowser';
import { createFakeClipboard, type FakeClipboard } from './clipboard';
import { FakeDatePicker } from './FakeDatePicker';
import { FakeQrScanner } from './FakeQrScanner';
import { createFakeHaptics, type FakeHaptics } from './haptics';
import { createFakeImagePicker, type FakeImagePicker } from './imagePicker';
import { createFakeImageStore } from './imageStore';
import { createFakeLayoutDirection, type FakeLayoutDirection } from './layoutDirection';
import { createFakeLinkOpener, type FakeLinkOpener } from './linkOpener';
import { createFakeLocalNotifications, type FakeLocalNotifications } from './localNotifications';
import { createFakePermission, type FakePermission } from './permission';
import { createFakePushGateway, type FakePushGateway } from './pushGateway';
import { createFakeShareSheet, type FakeShareSheet } from './shareSheet';
import { createFakeTokenStorage } from './tokenStorage';

interface FakeServices extends Services {
  authBrowser: FakeAuthBrowser;
  cameraPermission: FakePermission;
  clipboard: FakeClipboard;
  haptics: FakeHaptics;
  imagePicker: FakeImagePicker;
  layoutDirection: FakeLayoutDirection;
  linkOpener: FakeLinkOpener;
  localNotifications: FakeLocalNotifications;
  pushGateway: FakePushGateway;
  shareSheet: FakeShareSheet;
}

export function createFakeServices(apiUrl: string): FakeServices {
  const localNotifications = createFakeLocalNotifications();
  return {
    apiUrl,
    authBrowser: createFakeAuthBrowser(),
    cameraPermission: createFakePermission(),
    clipboard: createFakeClipboard(),
    haptics: createFakeHaptics(),
    imagePicker: createFakeImagePicker(),
    imageStore: createFakeImageStore(),
    layoutDirection: createFakeLayoutDirection(),
    linkOpener: createFakeLinkOpener(),
    localNotifications,
    pushGateway: createFakePushGateway(localNotifications),
    shareSheet: createFakeShareSheet(),
    tokenStorage: createFakeTokenStorage(),
    DatePicker: FakeDatePicker,
    QrScanner: FakeQrScanner,
  };
}
