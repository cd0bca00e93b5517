import { buildOpportunity } from '@tests/factories/opportunity';

import { searchOpportunities } from './searchOpportunities';

function buildPlainOpportunity(overrides) {
  return buildOpportunity({
    title: 'Untitled',
    description: 'No details.',
    category: 'competition',
    city: 'sibi',
    organization: null,
    tags: [],
    ...overrides,
  });
}

const LONG_TITLE =
  'Fully funded six-month diploma in marine engineering and boat repair for the youth, Gwadar';
const organization = { id: 'trust', name: 'Coastline Trust', verified: true, logoUrl: null };

test.each([
  ['Gwadar', { title: LONG_TITLE }],
  ['Gawadar', { title: 'Diploma', city: 'gwadar' }],
  ['sc', { title: 'Merit Scholarship' }],
  ['scholarships', { title: 'Merit Scholarship' }],
  ['jobs', { title: 'Teaching job' }],
  ['scolarship', { title: LONG_TITLE.replace('Gwadar', 'scholarship') }],
  ['intership', { title: 'Summer Internship' }],
  ['C++', { title: 'Learn (C++) in a month' }],
  ['coastline', { organization }],
  ['robotics', { tags: ['Robotics'] }],
  ['stipend', { description: 'Includes a monthly stipend.' }],
  ['Kech', { city: 'turbat' }],
  ['تربت', { city: 'turbat' }],
  ['\u0643وئٹہ', { title: 'کوئٹہ میں ملازمت' }],
  ['کُوئِٹہ', { title: 'کوئٹہ میں ملازمت' }],
  ['jobs in Turbat', { category: 'job', city: 'turbat' }],
  ['تربت میں نوکری', { category: 'job', city: 'turbat' }],
  ['online course', { category: 'workshop_training', mode: 'online' }],
  ["girl's award", { title: 'Girls’ Award' }],
  ['in', { title: 'Summer Internship' }],
  ['universities', { description: 'Open to any university.' }],
  ['balochistan', { city: 'all-balochistan' }],
  ['2027', { title: 'داخلے ۲۰۲۷' }],
  ['  turbat,  "TEACHER" ', { title: 'Teacher', city: 'turbat' }],
])('finds %s', (query, overrides) => {
  const expected = buildPlainOpportunity(overrides);

  expect(searchOpportunities([buildPlainOpportunity({}), expected], query)).toEqual([expected]);
});

test.each([
  ['C++', { title: 'Civil engineering course' }],
  ['Kech', { title: 'Tech fair' }],
  ['teacher turbat', { title: 'Teacher' }],
  ['nurse', { title: 'Welding course' }],
  ['IT jobs', { category: 'job' }],
  ['%%', {}],
])('does not match %s with %j', (query, overrides) => {
  expect(searchOpportunities([buildPlainOpportunity(overrides)], query)).toEqual([]);
});

test('ranks a title match above a description match', () => {
  const descriptionMatch = buildPlainOpportunity({ description: 'For a nurse.' });
  const titleMatch = buildPlainOpportunity({ title: 'Nurse' });

  expect(searchOpportunities([descriptionMatch, titleMatch], 'nurse')).toEqual([
    titleMatch,
    descriptionMatch,
  ]);
});

test('does not correct a word that an opportunity contains', () => {
  const expected = buildPlainOpportunity({ title: 'Trainer' });
  const neighbour = buildPlainOpportunity({ title: 'Trailer driver' });

  expect(searchOpportunities([neighbour, expected], 'trainer')).toEqual([expected]);
});
