import { renderHook } from '@testing-library/react-native';

import { useDeferredUntilUnmount } from './useDeferredUntilUnmount';

function renderDeferred() {
  const callback = jest.fn();
  const { result, unmount } = renderHook(() => useDeferredUntilUnmount(callback));
  return { callback, request: result.current, unmount };
}

test.each([
  [0, 0],
  [3, 1],
])('%i requests make %i calls at unmount', (requestCount, expectedCallCount) => {
  const { callback, request, unmount } = renderDeferred();

  for (let index = 0; index < requestCount; index++) request();
  unmount();

  expect(callback).toHaveBeenCalledTimes(expectedCallCount);
});

test('a request after unmount runs at once', () => {
  const { callback, request, unmount } = renderDeferred();
  unmount();

  request();

  expect(callback).toHaveBeenCalledTimes(1);
});
