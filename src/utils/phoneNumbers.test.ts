import { normalizePhoneNumber, splitPhoneNumber } from './phoneNumbers';

test.each(['0300 0000000', '+92 0300 0000000', '۰۳۰۰۰۰۰۰۰۰۰', '300-0000000', '00923000000000'])(
  'normalizes %j to E.164',
  (text) => {
    expect(normalizePhoneNumber(text, 'PK')).toBe('+923000000000');
  },
);

test.each(['', '0300 000', 'none'])('refuses %j', (text) => {
  expect(normalizePhoneNumber(text, 'PK')).toBeNull();
});

test.each(['+923000000000', '+92819201234', '+96892123456'])(
  'splitting and normalizing %s returns the same number',
  (phone) => {
    const { nationalNumber, country } = splitPhoneNumber(phone);

    expect(normalizePhoneNumber(nationalNumber, country)).toBe(phone);
  },
);
