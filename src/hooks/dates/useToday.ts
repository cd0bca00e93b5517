import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getMillisecondsUntilTomorrow, getToday } from '@/utils/dates';

function subscribeToDateChange(onDateChange: () => void): () => void {
  let timeoutId = setTimeout(handleMidnight, getMillisecondsUntilTomorrow());

  function handleMidnight(): void {
    onDateChange();
    timeoutId = setTimeout(handleMidnight, getMillisecondsUntilTomorrow());
  }

  // Timers are suspended in the background, so the timeout is rescheduled on each state change.
  const subscription = AppState.addEventListener('change', () => {
    clearTimeout(timeoutId);
    handleMidnight();
  });

  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}

/** Returns today's date in Pakistan as `YYYY-MM-DD`, and re-renders when it changes. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
