import type { PushGateway, PushMessage } from '@/services/pushGateway';

import type { FakePermission } from './permission';

export interface FakePushGateway extends PushGateway {
  /** Delivers a scripted message to every listener. */
  emitMessage(message: PushMessage): void;
}

export function createFakePushGateway(permission: FakePermission): FakePushGateway {
  const listeners = new Set<(message: PushMessage) => void>();
  return {
    async register() {
      return (await permission.requestPermission()) === 'granted' ? 'fake-installation-id' : null;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
