import { act, renderHook } from '@testing-library/react-native';

import { useToday } from './useToday';

test('useToday rolls over at midnight in Pakistan', () => {
  jest.useFakeTimers({ now: Date.parse('2027-03-15T18:59:00Z') });
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(60_000));

  expect(result.current).toBe('2027-03-16');
});
