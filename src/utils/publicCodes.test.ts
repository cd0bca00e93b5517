import { parsePublicCode, parseShareLink } from './publicCodes';

const API_URL = 'https://dareecha.example.org';

test.each(['7KQ4M2XD', '7kq4 m2xd', ' 7KQ4-M2XD\n', '۷KQ۴M۲XD', '7KQ4M2XD۔'])(
  'parses the code %j',
  (text) => {
    expect(parsePublicCode(text)).toBe('7KQ4M2XD');
  },
);

test.each(['', '7KQ4', '7KQ4M2XDA', '../../me'])('refuses the code %j', (text) => {
  expect(parsePublicCode(text)).toBeNull();
});

test.each([
  `${API_URL}/p/7KQ4M2XD`,
  `${API_URL}/p/7kq4m2xd/?lang=ur`,
  `My Dareecha ID: 7KQ4M2XD\n${API_URL}/p/7KQ4M2XD`,
  `Open ${API_URL}/p/7KQ4M2XD.`,
  'dareecha://p/7KQ4M2XD',
])('parses the share link %j', (text) => {
  expect(parseShareLink(text, API_URL)).toBe('7KQ4M2XD');
});

test.each([
  'https://other.example.org/p/7KQ4M2XD',
  `${API_URL}.example.com/p/7KQ4M2XD`,
  `https://other.example.org/?next=${API_URL}/p/7KQ4M2XD`,
  `${API_URL}/o/7KQ4M2XD`,
  `${API_URL}/p/7KQ4M2XD/extra`,
  '12345678',
])('refuses the foreign link %j', (text) => {
  expect(parseShareLink(text, API_URL)).toBeNull();
});
