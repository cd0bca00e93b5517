import { buildCriteria } from '@tests/factories/criteria';
import { buildOpportunity } from '@tests/factories/opportunity';
import { buildProfile } from '@tests/factories/profile';

import { selectForYou } from './selectForYou';

const TODAY = '2027-03-01';

test('drops unmet criteria and puts matches first, otherwise keeping the order', () => {
  const unrestricted = buildOpportunity();
  const unknown = buildOpportunity({ criteria: buildCriteria({ maxAge: 30 }) });
  const unmet = buildOpportunity({ criteria: buildCriteria({ gender: 'male' }) });
  const match = buildOpportunity({ criteria: buildCriteria({ gender: 'female' }) });
  const profile = buildProfile({ gender: 'female' });

  expect(selectForYou([unrestricted, unknown, unmet, match], profile, TODAY)).toEqual([
    match,
    unrestricted,
    unknown,
  ]);
});

test.each([
  ['its category', 'scholarship', { category: 'scholarship' as const }, 1],
  ['a tag in another case', 'Graphic Design', { tags: ['graphic design'] }, 1],
  ['a word of the title', 'python', { title: 'Learn Python, free' }, 1],
  ['only part of a word', 'art', { title: 'Startup articles' }, 0],
  ['another category', 'scholarship', { category: 'job' as const }, 0],
])('an interest that is %s', (_case, interest, overrides, expectedCount) => {
  const profile = buildProfile({ interests: [interest] });

  expect(selectForYou([buildOpportunity(overrides)], profile, TODAY)).toHaveLength(expectedCount);
});
