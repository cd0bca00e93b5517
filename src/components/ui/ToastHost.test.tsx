import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { showToast } from '@/utils/toast';

import { ToastHost } from './ToastHost';

function showUndoToast() {
  const onPress = jest.fn();
  jest.useFakeTimers();
  render(<ToastHost />);
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress } }));
  return onPress;
}

test('a toast is announced', () => {
  showUndoToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Removed');
});

test('the action runs and hides the toast', () => {
  const onPress = showUndoToast();

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed')).toBeNull();
});
