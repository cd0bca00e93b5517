import { CATEGORIES } from '@/constants/opportunities';

import {
  addCriteria,
  coversCriteria,
  getFilterCriteria,
  getProfileCriteria,
} from './alertCriteria';

test('a filter without a category or city means all of them', () => {
  expect(getFilterCriteria({})).toEqual({ categories: CATEGORIES, cities: [] });
});

test('a region expands to its cities', () => {
  expect(getFilterCriteria({ region: 'makran' }).cities).toEqual(
    expect.arrayContaining(['gwadar', 'turbat']),
  );
});

test('a proposal ignores free tags', () => {
  expect(getProfileCriteria(['poetry', 'job'], 'zhob')).toEqual({
    categories: ['job'],
    cities: ['zhob'],
  });
});

test.each([
  ['a first alert sets the cities', [], [], ['zhob'], ['zhob']],
  ['a further city is added', ['job'], ['quetta'], ['zhob'], ['quetta', 'zhob']],
  ['an alert for every city is not narrowed', ['job'], [], ['zhob'], []],
  ['a filter on every city widens the alert', ['job'], ['quetta'], [], []],
])('%s', (_, categories, cities, addedCities, expectedCities) => {
  const criteria = { categories: ['internship'], cities: addedCities };

  expect(addCriteria({ categories, cities }, criteria).cities).toEqual(expectedCities);
});

test.each([
  [['job'], ['quetta'], true],
  [['job'], ['zhob'], false],
  [['job'], [], false],
  [['internship'], ['quetta'], false],
])('jobs in Quetta cover %j in %j: %s', (categories, cities, expected) => {
  const preferences = { categories: ['job'], cities: ['quetta'] };

  expect(coversCriteria(preferences, { categories, cities })).toBe(expected);
});
