export type HttpMethod = 'GET' | 'HEAD' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** The shape of a generated `<Operation>Data` type. */
interface OperationData {
  url: string;
  path?: unknown;
  query?: unknown;
  body?: unknown;
}

export interface FakeRequest<Data extends OperationData = OperationData> {
  method: HttpMethod;
  pathname: string;
  path: NonNullable<Data['path']>;
  /** Values are strings, or string arrays for a repeated parameter. */
  query: Partial<Record<keyof NonNullable<Data['query']>, string | string[]>>;
  body: Data['body'];
  /** Names are lowercase. */
  headers: Record<string, string | undefined>;
}

export interface FakeRoute {
  method: HttpMethod;
  url: string;
  handle(request: FakeRequest): unknown;
}

/** Declares a route. The handler returns the response body, or nothing for a 204. */
export function defineRoute<Data extends OperationData, ResponseBody>(
  method: HttpMethod,
  url: Data['url'],
  handle: (request: FakeRequest<Data>) => ResponseBody | Promise<ResponseBody>,
): FakeRoute {
  return { method, url, handle };
}
