import { fireEvent, screen, waitFor } from '@testing-library/react-native';

/** Waits for the PIN pad to accept input, types `pin` and submits it. */
export async function enterPin(pin) {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Delete digit' })).toBeEnabled());
  for (const digit of pin) {
    fireEvent.press(screen.getByRole('button', { name: digit }));
  }
  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
}
