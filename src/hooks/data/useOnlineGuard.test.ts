import { act, screen } from '@testing-library/react-native';

import { goOffline } from '@tests/support/network';
import { renderHookWithProviders } from '@tests/support/renderWithProviders';

import { useOnlineGuard } from './useOnlineGuard';

async function runGuardedAction() {
  const action = jest.fn();
  const { result } = await renderHookWithProviders(useOnlineGuard);
  await act(async () => result.current(action));
  return action;
}

test('runs the action when online', async () => {
  expect(await runGuardedAction()).toHaveBeenCalledTimes(1);
});

test('shows the toast in place of the action when offline', async () => {
  await goOffline();

  expect(await runGuardedAction()).not.toHaveBeenCalled();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});
