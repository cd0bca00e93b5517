import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@tests/support/renderWithProviders';

import { ConfirmSheet } from './ConfirmSheet';
import { Sheet } from './Sheet';

test('a closed sheet renders nothing', async () => {
  await renderWithProviders(<Sheet isOpen={false} onClose={jest.fn()} title="Filters" />);

  expect(screen.queryByText('Filters')).toBeNull();
});

test('the close button calls onClose', async () => {
  const onClose = jest.fn();
  await renderWithProviders(<Sheet isOpen onClose={onClose} title="Filters" />);

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('closing through isOpen does not call onClose', async () => {
  const onClose = jest.fn();
  const { rerender } = await renderWithProviders(<Sheet isOpen onClose={onClose} />);

  rerender(<Sheet isOpen={false} onClose={onClose} />);

  expect(onClose).not.toHaveBeenCalled();
});

test('a loading ConfirmSheet has no enabled button', async () => {
  await renderWithProviders(
    <ConfirmSheet
      isOpen
      isLoading
      title="Withdraw?"
      confirmLabel="Withdraw"
      onClose={jest.fn()}
      onConfirm={jest.fn()}
    />,
  );

  expect(screen.getAllByRole('button', { disabled: true })).toHaveLength(
    screen.getAllByRole('button').length,
  );
});
