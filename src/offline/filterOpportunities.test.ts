import { buildOpportunity } from '@tests/factories/opportunity';

import { filterOpportunities } from './filterOpportunities';

const TODAY = '2030-03-15';

function listTitles(overridesList, filters) {
  const opportunities = overridesList.map((overrides) =>
    buildOpportunity({ deadline: TODAY, ...overrides }),
  );
  return filterOpportunities(opportunities, filters, TODAY).map(({ title }) => title);
}

test.each([{ city: 'zhob' }, { region: 'zhob' }])(
  'matches own and all-Balochistan opportunities for %j',
  (filters) => {
    const titles = listTitles(
      [
        { title: 'Zhob', city: 'zhob', region: 'zhob' },
        { title: 'Province', city: 'all-balochistan', region: 'all-balochistan' },
        { title: 'Quetta', city: 'quetta', region: 'quetta' },
        { title: 'Abroad', city: 'outside-balochistan', region: 'outside-balochistan' },
      ],
      filters,
    );

    expect(titles.sort()).toEqual(['Province', 'Zhob']);
  },
);

test('requires every filter to match', () => {
  const titles = listTitles(
    [
      { title: 'Both', category: 'job', mode: 'online' },
      { title: 'Category', category: 'job', mode: 'onsite' },
      { title: 'Mode', category: 'internship', mode: 'online' },
    ],
    { category: 'job', mode: 'online' },
  );

  expect(titles).toEqual(['Both']);
});

test('excludes community posts when filtering by organization', () => {
  const organization = { id: 'trust', name: 'Trust', verified: true, logoUrl: null };

  const titles = listTitles(
    [
      { title: 'Own', organization },
      { title: 'Community', organization: null },
    ],
    { organizationId: 'trust' },
  );

  expect(titles).toEqual(['Own']);
});

test('keeps an opportunity through its deadline day only', () => {
  const titles = listTitles([{ title: 'Today' }, { title: 'Past', deadline: '2030-03-14' }], {});

  expect(titles).toEqual(['Today']);
});

test('sorts by approval time, newest first', () => {
  const titles = listTitles(
    [
      { title: 'Older', approvedAt: '2030-03-01T10:00:00Z' },
      { title: 'Newer', approvedAt: '2030-03-01T10:00:00.500000Z' },
    ],
    {},
  );

  expect(titles).toEqual(['Newer', 'Older']);
});

test('sorts by deadline for closing_soon', () => {
  const titles = listTitles([{ title: 'Later', deadline: '2030-04-01' }, { title: 'Sooner' }], {
    sort: 'closing_soon',
  });

  expect(titles).toEqual(['Sooner', 'Later']);
});
