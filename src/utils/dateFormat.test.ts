import moment from 'moment';

import { formatDate, formatDateTime, formatRelativeTime, formatTime } from './dateFormat';

test.each([
  ['full', '22 Jan 2027'],
  ['short', '22 Jan'],
  ['weekday', 'Fri 22 Jan'],
] as const)('formatDate in the %s style gives %s', (style, expected) => {
  expect(formatDate('2027-01-22', 'en', style)).toBe(expected);
});

test('an Urdu date has Urdu names and Latin digits', () => {
  expect(formatDate('2027-01-22', 'ur')).toBe('22 جنوری 2027');
});

test('loading Urdu leaves the global locale English', () => {
  expect(moment.locale()).toBe('en');
});

test('formatTime shows Pakistan time', () => {
  expect(formatTime('2027-01-22T03:15:00Z')).toBe('08:15');
});

test('formatDateTime shows the next date after 19:00 UTC', () => {
  expect(formatDateTime('2027-01-22T19:00:00Z', 'en')).toBe('23 Jan 2027, 00:00');
});

test.each([
  ['2027-01-22T12:05:00Z', 'en', 'Just now'],
  ['2027-01-22T11:59:00Z', 'en', '1 minute ago'],
  ['2027-01-22T07:00:00Z', 'en', '5 hours ago'],
  ['2027-01-22T11:00:00Z', 'ur', '1 گھنٹہ پہلے'],
  ['2027-01-22T07:00:00Z', 'ur', '5 گھنٹے پہلے'],
  ['2027-01-16T12:00:00Z', 'en', '6 days ago'],
  ['2027-01-15T12:00:00Z', 'en', '15 Jan 2027'],
] as const)(
  'formatRelativeTime(%s, %s) at noon on 22 January is %s',
  (instant, language, expected) => {
    expect(formatRelativeTime(instant, language, '2027-01-22T12:00:00Z')).toBe(expected);
  },
);
