import { act, renderHook } from '@testing-library/react-native';

import { useHasElapsed } from './useHasElapsed';

afterEach(() => jest.useRealTimers());

test.each([
  [699, false],
  [700, true],
])('after %i of 700 ms it returns %s', (elapsedMs, expected) => {
  jest.useFakeTimers();
  const { result } = renderHook(() => useHasElapsed(700));

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});
