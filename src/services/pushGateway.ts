import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import { localNotifications } from './localNotifications';

export interface PushMessage {
  id: string;
  type: string;
  title: string;
  body: string;
  targetId: string | null;
}

export interface PushGateway {
  /** Asks for permission. Resolves to the installation id, or to null when it is denied. */
  register(): Promise<string | null>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}

const installationIdKey = 'dareecha.installationId';

const listeners = new Set<(message: PushMessage) => void>();

async function getInstallationId(): Promise<string> {
  const installationId = (await AsyncStorage.getItem(installationIdKey)) ?? randomUUID();
  await AsyncStorage.setItem(installationIdKey, installationId);
  return installationId;
}

export const pushGateway: PushGateway = {
  async register() {
    const permission = await localNotifications.requestPermission();
    return permission === 'granted' ? getInstallationId() : null;
  },

  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
