import { CITIES, type Location } from './locations';
import { searchLocations } from './searchLocations';

const cities = CITIES.map(({ slug }): Location => ({ type: 'city', slug }));

test.each([
  ['a name in capitals', ' TURBAT ', 'turbat'],
  ['an alias', 'Shalkot', 'quetta'],
  ['a district', 'Kech', 'turbat'],
  ['an Urdu name', 'تربت', 'turbat'],
  ['an Urdu name typed with the Arabic kaf', '\u0643وئٹہ', 'quetta'],
  ['a name without its spaces', 'deramurad', 'dera-murad-jamali'],
])('%s finds its city first', (_, text, expectedSlug) => {
  expect(searchLocations(cities, text)[0]?.slug).toBe(expectedSlug);
});

test('a city ranks above the other towns of its district', () => {
  const slugs = searchLocations([...cities].reverse(), 'quetta').map(({ slug }) => slug);

  expect(slugs.slice(0, 2)).toEqual(['quetta', 'kuchlak']);
});

test('an unknown name finds nothing', () => {
  expect(searchLocations(cities, 'Atlantis')).toEqual([]);
});
