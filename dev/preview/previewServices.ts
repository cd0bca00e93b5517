import { parseApiUrl } from '@/config/apiUrl';
import { authBrowser } from '@/services/authBrowser';
import { imagePicker } from '@/services/imagePicker';
import type { Services } from '@/services/Services';

import { createFakeServices } from '../fakes/createFakeServices';
import { PreviewDatePicker } from './PreviewDatePicker';
import { previewImageStore } from './previewImageStore';
import { previewLayoutDirection } from './previewLayoutDirection';

const sessionTokenKey = 'dareecha.dev.sessionToken';

// Browser tests set this key so that one bundle can run against several backends.
const apiUrlKey = 'dareecha.dev.apiUrl';

const fakeServices = createFakeServices(
  parseApiUrl(localStorage.getItem(apiUrlKey) ?? process.env.EXPO_PUBLIC_API_URL),
);

// Browser tests set these keys to show the states of denied permissions.
if (localStorage.getItem('dareecha.dev.cameraPermission') === 'denied') {
  fakeServices.cameraPermission.permission = 'denied';
}
if (localStorage.getItem('dareecha.dev.notificationPermission') === 'denied') {
  fakeServices.localNotifications.permission = 'denied';
}
const isPhotoPermissionDenied = localStorage.getItem('dareecha.dev.photoPermission') === 'denied';
fakeServices.imagePicker.pickResult = { status: 'denied' };

/** The real services that work in a browser, and stand-ins for the others. */
export const previewServices: Services = {
  ...fakeServices,
  authBrowser,
  clipboard: {
    getText: () => navigator.clipboard.readText(),
    setText: (text) => void navigator.clipboard.writeText(text),
  },
  imagePicker: isPhotoPermissionDenied ? fakeServices.imagePicker : imagePicker,
  imageStore: previewImageStore,
  layoutDirection: previewLayoutDirection,
  linkOpener: {
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSystemSettings: fakeServices.linkOpener.openSystemSettings,
  },
  shareSheet: { shareText: async (message) => void window.prompt('Share', message) },
  tokenStorage: {
    getToken: async () => localStorage.getItem(sessionTokenKey),
    setToken: async (token) => localStorage.setItem(sessionTokenKey, token),
    clearToken: async () => localStorage.removeItem(sessionTokenKey),
  },
  DatePicker: PreviewDatePicker,
};
