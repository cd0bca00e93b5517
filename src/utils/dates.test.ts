import { execFileSync } from 'node:child_process';

import {
  addDays,
  getDaysUntil,
  getMillisecondsUntilTomorrow,
  getPakistanInstant,
  getToday,
  isOpen,
} from './dates';

test('a deadline is open at 18:59 UTC on its day', () => {
  expect(isOpen('2027-03-15', getToday('2027-03-15T18:59:59Z'))).toBe(true);
});

test('a deadline is closed at 19:00 UTC on its day', () => {
  expect(isOpen('2027-03-15', getToday('2027-03-15T19:00:00Z'))).toBe(false);
});

test.each([
  ['2027-03-14', -1],
  ['2027-03-15', 0],
  ['2027-03-16', 1],
  ['2028-03-15', 366],
])('getDaysUntil(%s) from 2027-03-15 is %i', (deadline, expected) => {
  expect(getDaysUntil(deadline, '2027-03-15')).toBe(expected);
});

test('addDays crosses a month boundary', () => {
  expect(addDays('2027-03-02', -3)).toBe('2027-02-27');
});

test('09:00 in Pakistan is 04:00 UTC', () => {
  expect(getPakistanInstant('2027-03-15', 9).toISOString()).toBe('2027-03-15T04:00:00.000Z');
});

test('tomorrow starts one minute after 18:59 UTC', () => {
  expect(getMillisecondsUntilTomorrow(Date.parse('2027-03-15T18:59:00Z'))).toBe(60_000);
});

// Jest cannot change its own time zone, so this runs in a child process.
test('dates are unchanged on a phone at UTC-5, across its daylight saving change', () => {
  const script = `
    const dates = require('./dates.ts');
    console.log(JSON.stringify({
      phoneOffset: new Date('2027-03-01').getTimezoneOffset(),
      today: dates.getToday('2027-03-15T19:00:00Z'),
      dayCount: dates.getDaysUntil('2027-03-15', '2027-03-12'),
      label: dates.parseCalendarDate('2027-03-15').format('D MMM'),
    }));`;

  const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
    cwd: __dirname,
    env: { ...process.env, TZ: 'America/New_York' },
    encoding: 'utf8',
  });

  expect(JSON.parse(output)).toEqual({
    phoneOffset: 300,
    today: '2027-03-16',
    dayCount: 3,
    label: '15 Mar',
  });
});
