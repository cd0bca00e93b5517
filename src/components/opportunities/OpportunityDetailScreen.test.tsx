import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createOpportunityRoutes } from '@dev/fakeServer/opportunityRoutes';
import { buildOpportunity, buildOrganizationReference } from '@tests/factories/opportunity';
import { renderApp } from '@tests/support/renderApp';

async function openDetail(overrides = {}, services = {}) {
  const opportunity = buildOpportunity(overrides);
  const routes = createOpportunityRoutes([opportunity]);
  return { opportunity, ...(await renderApp({ url: `/o/${opportunity.id}`, routes, services })) };
}

test('every text field is shown and selectable', async () => {
  const { opportunity } = await openDetail();
  await screen.findByRole('heading', { name: opportunity.title });

  for (const field of ['title', 'description', 'eligibility', 'benefits', 'howToApply']) {
    expect(screen.getByText(opportunity[field])).toHaveProp('selectable', true);
  }
});

test('dates keep their calendar day on a phone west of Pakistan', async () => {
  await openDetail({ deadline: '2099-03-15', startDate: '2099-04-01', endDate: '2099-04-30' });

  expect(await screen.findByText('15 Mar 2099')).toBeOnTheScreen();
  expect(screen.getByText('1 Apr 2099')).toBeOnTheScreen();
  expect(screen.getByText('30 Apr 2099')).toBeOnTheScreen();
});

test('Apply names the host and opens the link', async () => {
  const { services } = await openDetail({ applyUrl: 'https://www.example.org/apply?id=7' });

  fireEvent.press(await screen.findByRole('button', { name: 'Apply on example.org' }));

  await waitFor(() =>
    expect(services.linkOpener.openedUrls).toEqual(['https://www.example.org/apply?id=7']),
  );
});

test('without an apply URL the main action calls the contact', async () => {
  const { services } = await openDetail({ applyUrl: null, contact: 'Sana, 0300 1234567' });

  fireEvent.press(await screen.findByRole('button', { name: 'Call 0300 1234567' }));

  await waitFor(() => expect(services.linkOpener.openedUrls).toEqual(['tel:+923001234567']));
});

test('each contact opens its own app', async () => {
  const { services } = await openDetail({ contact: '0300 1234567, hr@example.org' });

  fireEvent.press(await screen.findByRole('link', { name: /hr@example\.org/ }));

  expect(services.linkOpener.openedUrls).toEqual(['mailto:hr@example.org']);
});

test('a link that no app handles shows a message', async () => {
  const linkOpener = { openUrl: () => Promise.reject(new Error('no handler for the URL')) };
  await openDetail({}, { linkOpener });

  fireEvent.press(await screen.findByRole('button', { name: /^Apply on/ }));

  expect(await screen.findByText(/No app on this phone can open that/)).toBeOnTheScreen();
});

test.each([
  [{ category: 'government_program' }, 1],
  [{ applyUrl: 'https://example.gob.pk/jobs' }, 1],
  [{ applyUrl: 'https://example.org/jobs' }, 0],
])('%j shows %i government notices', async (overrides, expectedCount) => {
  await openDetail(overrides);
  await screen.findByText('How to apply');

  expect(screen.queryAllByText('Unofficial information')).toHaveLength(expectedCount);
});

test('Share sends text that stands alone', async () => {
  const organization = buildOrganizationReference();
  const { services, opportunity } = await openDetail({
    title: 'Field officer',
    deadline: '2099-03-15',
    organization,
  });

  fireEvent.press(await screen.findByRole('button', { name: 'Share' }));

  expect(services.shareSheet.sharedMessages).toEqual([
    'Field officer\nExample Trust\nCity: Quetta (On-site)\nDeadline: 15 Mar 2099\n\n' +
      `Details on Dareecha:\n${services.apiUrl}/o/${opportunity.id}`,
  ]);
});

test('the poster opens full screen', async () => {
  await openDetail({ title: 'Field officer', imageUrl: 'https://example.org/poster.jpg' });

  fireEvent.press(await screen.findByRole('button', { name: 'View the poster full screen' }));

  expect(await screen.findByLabelText('Poster: Field officer')).toBeOnTheScreen();
});

test('a closed opportunity offers no Apply button', async () => {
  await openDetail({ availability: 'closed' });

  expect(await screen.findByText('Applications closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Apply/ })).toBeNull();
});

test('an opportunity with a pending edit says so', async () => {
  await openDetail({ availability: 'updating' });

  expect(await screen.findByText('The organizer is updating this')).toBeOnTheScreen();
});

test('an opportunity removed as fake warns and offers no link', async () => {
  await openDetail({ availability: 'removed' });

  expect(await screen.findByText('Removed as fake')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^(Apply|Share)/ })).toBeNull();
});

test('an unknown id leads back to the feed', async () => {
  const { getPathname } = await renderApp({ url: '/o/unknown', routes: createOpportunityRoutes() });

  fireEvent.press(await screen.findByRole('button', { name: 'See open opportunities' }));

  await waitFor(() => expect(getPathname()).toBe('/'));
});
