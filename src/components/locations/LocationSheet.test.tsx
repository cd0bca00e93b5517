import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@tests/support/renderWithProviders';

import { LocationSheet } from './LocationSheet';

async function renderSheet(props = {}) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn() };
  await renderWithProviders(
    <LocationSheet isOpen selectedLocations={[]} {...handlers} {...props} />,
  );
  await screen.findByRole('searchbox');
  return handlers;
}

test('a single choice reports the city and closes the sheet', async () => {
  const { onChange, onClose } = await renderSheet();

  fireEvent.changeText(screen.getByRole('searchbox'), 'Kech');
  fireEvent.press(screen.getByRole('radio', { name: 'Turbat' }));

  expect(onChange).toHaveBeenCalledWith([{ type: 'city', slug: 'turbat' }]);
  expect(onClose).toHaveBeenCalled();
});

test('a region is distinct from the city with the same slug', async () => {
  await renderSheet({ hasRegions: true, selectedLocations: [{ type: 'region', slug: 'quetta' }] });

  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Quetta region');
});

test('a multiple choice adds to the selection and stays open', async () => {
  const pishin = { type: 'city', slug: 'pishin' };
  const { onChange, onClose } = await renderSheet({
    isMultiple: true,
    selectedLocations: [pishin],
  });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Quetta' }));

  expect(onChange).toHaveBeenCalledWith([pishin, { type: 'city', slug: 'quetta' }]);
  expect(onClose).not.toHaveBeenCalled();
});

test('an unknown name suggests what to try', async () => {
  await renderSheet();

  fireEvent.changeText(screen.getByRole('searchbox'), 'Atlantis');

  expect(screen.getByText('No city by that name')).toBeOnTheScreen();
});
