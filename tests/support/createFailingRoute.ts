import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';

/** A fake server route that answers every request with the given API error. */
export function createFailingRoute(method, url, status, code, extraFields = {}) {
  return defineRoute(method, url, () => {
    throw new FakeHttpError(status, code, extraFields);
  });
}
