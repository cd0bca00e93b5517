import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the last matching button, which is a sheet's when one is open, once it is enabled. */
export async function pressEnabledButton(name: string | RegExp): Promise<void> {
  const buttons = await screen.findAllByRole('button', { name, disabled: false });
  fireEvent.press(buttons[buttons.length - 1]);
}

export async function typeReason(text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(/^Reason/), text);
}
