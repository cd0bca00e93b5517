import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '@tests/support/renderWithProviders';

import { DistrictSheet } from './DistrictSheet';

test.each([
  [['kech'], 'Awaran', ['kech', 'awaran']],
  [['kech', 'awaran'], 'Awaran', ['kech']],
  [['kech'], 'Any district of Balochistan', ['all-balochistan']],
  [['all-balochistan'], 'Awaran', ['awaran']],
])('with %j selected, pressing %s selects %j', async (selectedSlugs, name, expected) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DistrictSheet
      isOpen
      isMultiple
      title="Districts"
      selectedSlugs={selectedSlugs}
      onChange={onChange}
      onClose={jest.fn()}
    />,
  );

  fireEvent.press(await screen.findByRole('checkbox', { name }));

  expect(onChange).toHaveBeenCalledWith(expected);
});
