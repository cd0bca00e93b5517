import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type GenericAbortSignal,
} from 'axios';

import type { FakeServer } from './createFakeServer';
import type { HttpMethod } from './defineRoute';

function parseQuery(searchParams: URLSearchParams): Record<string, string | string[]> {
  return Object.fromEntries(
    [...searchParams].map(([name, value]) => {
      const values = searchParams.getAll(name);
      return [name, values.length > 1 ? values : value];
    }),
  );
}

function rejectOnAbort(signal?: GenericAbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal?.addEventListener?.('abort', () => reject(new CanceledError()));
  });
}

/** Returns an axios adapter that sends each request to `server` instead of the network. */
export function createAxiosAdapter(server: FakeServer): AxiosAdapter {
  return async (config) => {
    const url = new URL(axios.getUri(config));
    const pendingResponse = server.handleRequest({
      method: (config.method ?? 'get').toUpperCase() as HttpMethod,
      pathname: url.pathname,
      query: parseQuery(url.searchParams),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      headers: Object.fromEntries(
        Object.entries(config.headers).map(([name, value]) => [name.toLowerCase(), String(value)]),
      ),
    });
    const { status, body } = await Promise.race([pendingResponse, rejectOnAbort(config.signal)]);

    const response = { status, statusText: '', headers: {}, config, data: JSON.stringify(body) };
    if (config.validateStatus?.(status) ?? true) return response;
    const code = status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, {}, response);
  };
}
