import { getDirectionMark, getTextDirection } from './textDirection';

test.each([
  ['Junior Web Developer', 'ltr'],
  ['+92 300 0000000', 'ltr'],
  ['3 دن باقی', 'rtl'],
  ['PIN درج کریں', 'rtl'],
  ['دریچہ means a window', 'ltr'],
  ['درخواست دیں https://example.org/jobs/apply/now', 'rtl'],
])('the direction of "%s" is %s', (text, expected) => {
  expect(getTextDirection(text)).toBe(expected);
});

test('Urdu that starts with a Latin word gets a right-to-left mark', () => {
  expect(getDirectionMark('PIN درج کریں', 'rtl')).toBe('\u200F');
});

test('text that starts in its own direction gets no mark', () => {
  expect(getDirectionMark('اپنا PIN درج کریں', 'rtl')).toBeNull();
});
