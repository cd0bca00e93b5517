import { focusManager } from '@tanstack/react-query';
import { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig, isCancel } from 'axios';

import {
  checkConnectivity,
  getIsOffline,
  HEALTH_PATH,
  markServerReachable,
} from '@/offline/connectivity';
import { endSession, useSessionStore } from '@/stores/session';

import { createApiError, isTransientError } from './ApiError';
import { client } from './generated/client.gen';
import { REQUEST_TIMEOUT_MS } from './timeouts';

function getAuthorizationHeader(): string | null {
  const { token } = useSessionStore.getState();
  return token === null ? null : `Bearer ${token}`;
}

/** False for a request that was sent before the current session started. */
function isFromCurrentSession(error: AxiosError): boolean {
  return error.config?.headers.get('Authorization') === getAuthorizationHeader();
}

function prepareRequest(config: InternalAxiosRequestConfig): InternalAxiosRequestConfig {
  // On an exhausted data bundle the request would otherwise wait for its whole timeout. In the
  // background /health is not probed, so the offline state may be out of date.
  if (getIsOffline() && focusManager.isFocused() && config.url !== HEALTH_PATH) {
    throw new AxiosError('Request not sent: the app is offline', AxiosError.ERR_NETWORK, config);
  }
  const authorization = getAuthorizationHeader();
  if (authorization !== null) config.headers.set('Authorization', authorization);
  return config;
}

function handleResponse(response: AxiosResponse): AxiosResponse {
  if (response.config.url !== HEALTH_PATH) markServerReachable();
  return response;
}

function handleError(error: unknown): never {
  if (isCancel(error) || !(error instanceof AxiosError)) throw error;
  const apiError = createApiError(error);
  if (apiError.status === 401 && isFromCurrentSession(error)) void endSession('expired');
  if (isTransientError(apiError) && error.config?.url !== HEALTH_PATH) {
    void checkConnectivity();
  }
  throw apiError;
}

export function configureApiClient(baseURL: string): void {
  client.setConfig({ baseURL, timeout: REQUEST_TIMEOUT_MS, throwOnError: true });

  const { request, response } = client.instance.interceptors;
  request.clear();
  request.use(prepareRequest);
  response.clear();
  response.use(handleResponse, handleError);
}
