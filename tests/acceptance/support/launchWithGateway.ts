import { waitFor } from '@testing-library/react-native';
import WebSocket from 'ws';

import { createPushGateway } from '@/services/push/createPushGateway';
import { createFakeBackgroundPolling } from '@dev/fakes/backgroundPolling';
import { createFakeServices } from '@dev/fakes/createFakeServices';

import { backend } from './backend';
import { launchApp } from './launchApp';

/** Unlike React Native's WebSocket, `ws` throws an error that has no listener. */
function createSocket(url) {
  return new WebSocket(url).on('error', () => undefined);
}

/** Launches the app on the real gateway and waits for the first update of its socket. */
export async function launchWithGateway(options) {
  const services = createFakeServices(backend.apiUrl);
  services.localNotifications.permission = 'granted';
  const backgroundPolling = createFakeBackgroundPolling();
  const pushGateway = createPushGateway({ ...services, backgroundPolling, createSocket });
  const listener = jest.fn();
  const unsubscribe = pushGateway.onMessage(listener);
  const app = await launchApp({ ...options, services: { ...services, pushGateway } });
  await waitFor(() => expect(listener).toHaveBeenCalled());
  unsubscribe();
  return app;
}
