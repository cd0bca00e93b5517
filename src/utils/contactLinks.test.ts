import { extractContactLinks, hasContactNotes } from './contactLinks';

test.each([
  ['0300 1234567', ['tel:+923001234567']],
  ['+92 300 1234567', ['tel:+923001234567']],
  ['(081) 9201234', ['tel:+92819201234']],
  ['رابطہ: ۰۳۰۰۱۲۳۴۵۶۷', ['tel:+923001234567']],
  ['0300-1234567 / 0333-7654321', ['tel:+923001234567', 'tel:+923337654321']],
  ['0300 1234567 0333 7654321', ['tel:+923001234567', 'tel:+923337654321']],
  ['0300-1234567 - 0333-7654321', ['tel:+923001234567', 'tel:+923337654321']],
  ['Room 12 0300 1234567 9 to 5', ['tel:+923001234567']],
  ['0300 1234567 or +923001234567', ['tel:+923001234567']],
  ['Write to hr@example.org.', ['mailto:hr@example.org']],
  ['(see https://example.org/a?b=1).', ['https://example.org/a?b=1']],
  ['wa.me/923001234567', ['https://wa.me/923001234567']],
  ['www.example.edu.pk، a@example.org', ['https://www.example.edu.pk', 'mailto:a@example.org']],
  ['Dr.Mengal, office 14, until 15-03-2027', []],
])('extractContactLinks(%j) returns %j', (text, expectedUrls) => {
  expect(extractContactLinks(text).map(({ url }) => url)).toEqual(expectedUrls);
});

test.each([
  ['0300 1234567, hr@example.org', false],
  ['Ask for Sana on 0300 1234567', true],
  ['دفتر تشریف لائیں', true],
])('hasContactNotes(%j) is %j', (text, expected) => {
  expect(hasContactNotes(text, extractContactLinks(text))).toBe(expected);
});
