import { fireEvent, screen } from '@testing-library/react-native';

import { buildCriteria } from '@tests/factories/criteria';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { CriteriaFields } from './CriteriaFields';

async function renderFields(value = buildCriteria()) {
  const onChange = jest.fn();
  await renderWithProviders(<CriteriaFields value={value} onChange={onChange} />);
  return onChange;
}

test.each([
  ['25', 25],
  ['۲۵', 25],
  ['', null],
])('the age text "%s" becomes %s', async (text, maxAge) => {
  const onChange = await renderFields(buildCriteria({ maxAge: 2 }));

  fireEvent.changeText(await screen.findByLabelText('Maximum age'), text);

  expect(onChange).toHaveBeenCalledWith(buildCriteria({ maxAge }));
});

test('choosing a district adds it to the others', async () => {
  const onChange = await renderFields(buildCriteria({ domicileDistricts: ['kech'] }));

  fireEvent.press(await screen.findByRole('button', { name: 'Domicile districts' }));
  fireEvent.press(await screen.findByRole('checkbox', { name: /^Awaran/ }));

  expect(onChange).toHaveBeenCalledWith(buildCriteria({ domicileDistricts: ['kech', 'awaran'] }));
});
