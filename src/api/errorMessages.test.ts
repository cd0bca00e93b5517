import { i18n } from '@/locales';

import { ApiError } from './ApiError';
import { getErrorMessage, getFieldErrorMessage } from './errorMessages';

const fieldError = { field: 'title', code: 'too_short', message: 'Server text', limit: 5 };

beforeAll(() => {
  i18n.addResourceBundle('en', 'example', {
    errors: { pin_locked: 'Locked' },
    fieldErrors: { title: { too_short: 'Longer title' } },
  });
});

test('interpolates the limit into a generic field error in Urdu', async () => {
  await i18n.changeLanguage('ur');

  expect(getFieldErrorMessage(fieldError)).toBe('کم از کم 5 حروف لکھیں۔');
});

test("prefers the feature's translation for the field", () => {
  expect(getFieldErrorMessage(fieldError, 'example')).toBe('Longer title');
});

test.each([{ code: 'unheard_of' }, { limit: null }])(
  "falls back to the server's field message for %j",
  (overrides) => {
    expect(getFieldErrorMessage({ ...fieldError, ...overrides })).toBe('Server text');
  },
);

test.each([
  [423, 'pin_locked', 'Locked'],
  [409, 'unheard_of', 'This was changed in the meantime. Reload it and try again.'],
  [500, 'internal_error', 'Something went wrong. Please try again.'],
])('translates %s %s without the technical message', (status, code, expected) => {
  const error = new ApiError({ status, code, message: 'technical' });

  expect(getErrorMessage(error, 'example')).toBe(expected);
});
