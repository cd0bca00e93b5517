import { parseApiUrl } from './apiUrl';

test.each([
  ['https://api.example.org/', 'https://api.example.org'],
  [' https://example.org/api ', 'https://example.org/api'],
  ['http://127.0.0.1:8000', 'http://127.0.0.1:8000'],
  ['http://192.168.1.20:8000', 'http://192.168.1.20:8000'],
])('accepts %s', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

test.each([
  undefined,
  '',
  'api.example.org',
  'http://api.example.org',
  'http://10.0.0.1.example.org',
])('rejects %s and names the setting', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL');
});
