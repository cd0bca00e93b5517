import { act, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { defineRoute } from '@dev/fakeServer/defineRoute';
import { FakeHttpError } from '@dev/fakeServer/FakeHttpError';
import { buildSavedItem } from '@tests/factories/savedItem';
import { renderSaved } from '@tests/support/renderSaved';

import { getSavedListOptions } from './savedItemsQuery';

test('a refetch sends the stored ETag and keeps the list on 304', async () => {
  const app = await renderSaved({ savedItems: [buildSavedItem({ title: 'Grant' })] });
  const { queryKey } = getSavedListOptions('user-a');
  act(() => queryClient.setQueryData(queryKey, (list) => ({ ...list, etag: '"1"' })));
  const respondNotModified = () => Promise.reject(new FakeHttpError(304, 'not_modified'));
  app.server.addRoutes([defineRoute('GET', '/saved', respondNotModified)]);

  await act(async () => app.result.current.refresh());
  await waitFor(() => expect(app.result.current.isRefreshing).toBe(false));

  expect(app.server.requests.at(-1).headers['if-none-match']).toBe('"1"');
  expect(app.result.current.error).toBeNull();
  expect(app.listTitles()).toEqual(['Grant']);
});
