import { getHostName, isGovernmentUrl } from './links';

test.each([
  ['https://www.Example.org:8443/apply?a=1', 'example.org'],
  ['https://hec.gov.pk@example.org/', 'example.org'],
  ['not a link', null],
])('getHostName(%j) returns %j', (url, expectedHost) => {
  expect(getHostName(url)).toBe(expectedHost);
});

test.each([
  ['https://example.gov.pk/apply', true],
  ['https://jobs.example.gob.pk', true],
  ['https://example.gov.pk.example.org', false],
  ['https://examplegov.pk', false],
  ['https://example.org/example.gov.pk', false],
])('isGovernmentUrl(%j) is %j', (url, expected) => {
  expect(isGovernmentUrl(url)).toBe(expected);
});
