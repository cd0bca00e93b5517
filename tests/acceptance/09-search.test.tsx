import { fireEvent, screen } from '@testing-library/react-native';

import { failRequests } from '@tests/support/network';

import { launchApp } from './support/launchApp';
import { waitForSync } from './support/waitForSync';

test("search finds an organization's items, and matches titles while search is down", async () => {
  const organizationName = 'Chiltan Education Trust';
  await launchApp();
  await waitForSync();
  fireEvent.press(await screen.findByRole('button', { name: 'Search opportunities' }));

  fireEvent.changeText(await screen.findByRole('searchbox'), organizationName);

  await screen.findByText(/^\d+ results$/);
  const name = new RegExp(`^Undergraduate Merit Scholarship.*, ${organizationName}`);
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  expect(screen.queryByText('Results from this phone')).toBeNull();

  failRequests((url) => url.searchParams.has('q'));
  fireEvent.changeText(screen.getByRole('searchbox'), 'Spoken English');

  expect(await screen.findByText('Results from this phone')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: /^Spoken English Circle/ })).toBeOnTheScreen();
});
