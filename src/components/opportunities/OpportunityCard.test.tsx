import { screen } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { addDays, getToday } from '@/utils/dates';
import { buildOpportunity, buildOrganizationReference } from '@tests/factories/opportunity';
import { renderWithProviders } from '@tests/support/renderWithProviders';

import { OpportunityCard } from './OpportunityCard';

afterEach(() => jest.restoreAllMocks());

test('a card reads as one sentence', async () => {
  const organization = buildOrganizationReference();
  const opportunity = buildOpportunity({ title: 'Field officer', organization });

  await renderWithProviders(<OpportunityCard opportunity={opportunity} statusLabel="You match" />);

  expect(await screen.findByRole('button')).toHaveAccessibleName(
    'Field officer, Example Trust, verified, Job, Quetta, On-site, 30 days left, You match',
  );
});

test('the Verified badge is joined to the last word of the name', async () => {
  const opportunity = buildOpportunity({ organization: buildOrganizationReference() });

  await renderWithProviders(<OpportunityCard opportunity={opportunity} />);

  const name = await screen.findByLabelText('Example Trust, verified');
  expect(name).toHaveTextContent(/^Example Trust\u00A0/, { normalizer: (text) => text });
});

test('a card reads in Urdu', async () => {
  usePreferencesStore.setState({ language: 'ur' });
  const opportunity = buildOpportunity({ title: 'استاد', city: 'all-balochistan' });

  await renderWithProviders(<OpportunityCard opportunity={opportunity} />);

  expect(await screen.findByRole('button')).toHaveAccessibleName(
    'استاد، کمیونٹی پوسٹ، ملازمت، پورا بلوچستان، بالمشافہ، 30 دن باقی',
  );
});

test.each([
  [0, undefined, 'Closes today'],
  [1, undefined, 'Closes tomorrow'],
  [7, undefined, '7 days left'],
  [7, 'updating', 'Being updated'],
  [-1, 'updating', 'Closed'],
  [7, 'closed', 'Closed'],
  [7, 'removed', 'Removed'],
])('%i days left with availability %s shows "%s"', async (daysLeft, availability, expected) => {
  const opportunity = buildOpportunity({ deadline: addDays(getToday(), daysLeft) });

  await renderWithProviders(
    <OpportunityCard opportunity={opportunity} availability={availability} />,
  );

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test.each([
  ['2031-03-15T18:59:00Z', 'Closes today'],
  ['2031-03-15T19:00:00Z', 'Closed'],
])('at %s a deadline of 15 March shows "%s"', async (instant, expected) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));

  await renderWithProviders(
    <OpportunityCard opportunity={buildOpportunity({ deadline: '2031-03-15' })} />,
  );

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});
