import { Camera } from 'expo-camera';

import type { PermissionStatus } from './permissionStatus';

export interface CameraPermission {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

export const cameraPermission: CameraPermission = {
  getPermission: async () => (await Camera.getCameraPermissionsAsync()).status,
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).status,
};
