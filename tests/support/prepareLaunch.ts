import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { createFakeServices } from '@dev/fakes/createFakeServices';

import { fakeApiUrl, getFakeServer } from './network';

/** Fake services for the fake server, with the given members replaced. */
export function createTestServices(overrides = {}) {
  return { ...createFakeServices(fakeApiUrl), ...overrides };
}

/** `signedInAs` is a user id, or a `{ token, userId }` session. */
export async function prepareLaunch({ services: overrides, routes = [], signedInAs }) {
  const services = createTestServices(overrides);
  const server = getFakeServer();
  server.addRoutes(routes);

  if (signedInAs) {
    const { userId = signedInAs, token = `token-${userId}` } = signedInAs;
    await services.tokenStorage.setToken(token);
    await AsyncStorage.setItem('session:userId', userId);
  }
  return { services, server };
}

/** Lets the providers restore the session from storage. */
export async function flushEffects() {
  await act(async () => {});
}
