import { act } from '@testing-library/react-native/pure';
import axios, { AxiosError } from 'axios';

import { createAxiosAdapter } from '@dev/fakeServer/createAxiosAdapter';
import { createFakeServer } from '@dev/fakeServer/createFakeServer';
import { createNotificationRoutes } from '@dev/fakeServer/notificationRoutes';
import { createProfileRoutes } from '@dev/fakeServer/profileRoutes';
import { createSavedItemRoutes } from '@dev/fakeServer/savedItemRoutes';
import { setNetInfoConnected } from '@tests/setup/netInfoMock';

/** Requests to this origin reach the fake server; all others use HTTP. */
export const fakeApiUrl = 'https://api.dareecha.test';

const httpAdapter = axios.getAdapter('http');

/** Serves what the app requests on every signed-in launch. */
function createDefaultServer() {
  return createFakeServer([
    ...createNotificationRoutes(),
    ...createProfileRoutes(),
    ...createSavedItemRoutes(),
  ]);
}

let fakeServer = createDefaultServer();
let isConnected = true;
let failureRules = [];

// An axios instance copies the default adapter when it is created, so this runs before app code.
axios.defaults.adapter = async (config) => {
  const url = new URL(axios.getUri(config));
  const code = isConnected
    ? failureRules.find(({ matches }) => matches(url, config))?.code
    : AxiosError.ERR_NETWORK;
  if (code) throw new AxiosError(`Simulated ${code} for ${url.pathname}`, code, config, {});

  return (url.origin === fakeApiUrl ? createAxiosAdapter(fakeServer) : httpAdapter)(config);
};

export function getFakeServer() {
  return fakeServer;
}

function setConnected(value) {
  isConnected = value;
  setNetInfoConnected(value);
}

/** Airplane mode: NetInfo reports no connection and every request fails. */
export async function goOffline() {
  await act(async () => setConnected(false));
}

export async function goOnline() {
  await act(async () => setConnected(true));
}

/** Fails each request for which `matches(url, config)` is true. Returns the undo function. */
export function failRequests(matches, { isTimeout = false } = {}) {
  const rule = { matches, code: isTimeout ? AxiosError.ECONNABORTED : AxiosError.ERR_NETWORK };
  failureRules.push(rule);
  return () => {
    failureRules = failureRules.filter((candidate) => candidate !== rule);
  };
}

export function resetNetwork() {
  fakeServer = createDefaultServer();
  failureRules = [];
  setConnected(true);
}
