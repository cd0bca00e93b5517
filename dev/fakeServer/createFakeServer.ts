import { defineRoute, type FakeRequest, type FakeRoute } from './defineRoute';
import { FakeHttpError } from './FakeHttpError';

export interface FakeResponse {
  status: number;
  body: unknown;
}

export interface FakeServer {
  requests: FakeRequest[];
  /** A route replaces an earlier one with the same method and URL. */
  addRoutes(routes: FakeRoute[]): void;
  handleRequest(request: Omit<FakeRequest, 'path'>): Promise<FakeResponse>;
}

const healthRoutes = [
  defineRoute('HEAD', '/health', () => undefined),
  defineRoute('GET', '/health', () => undefined),
];

/** Returns the path parameters, or null when `pathname` does not match `url`. */
function matchPath(url: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${url.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  return match && { ...match.groups };
}

/** An in-memory server for component tests. It serves /health and the given routes. */
export function createFakeServer(initialRoutes: FakeRoute[] = []): FakeServer {
  const routes = [...healthRoutes, ...initialRoutes];
  const requests: FakeRequest[] = [];

  function dispatchRequest(partialRequest: Omit<FakeRequest, 'path'>): unknown {
    const { method, pathname } = partialRequest;
    const route = routes.findLast(
      (candidate) => candidate.method === method && matchPath(candidate.url, pathname),
    );
    const request = { ...partialRequest, path: (route && matchPath(route.url, pathname)) ?? {} };
    requests.push(request);
    if (route) return route.handle(request);

    const message = `The fake server has no route for ${method} ${pathname}; pass one in \`routes\``;
    console.warn(message);
    throw new FakeHttpError(404, 'undeclared_route', { message });
  }

  return {
    requests,
    addRoutes: (additionalRoutes) => routes.push(...additionalRoutes),
    async handleRequest(request) {
      try {
        const body = await dispatchRequest(request);
        return { status: body === undefined ? 204 : 200, body };
      } catch (error) {
        if (error instanceof FakeHttpError) return { status: error.status, body: error.body };
        throw error;
      }
    },
  };
}
