import { setLanguage } from '../../../i18n';
import { formatEditableNumber, parseNumber } from './numberText';

test.each([
  ['12', 12],
  [' 1 000 ', 1000],
  ['1,500', 1500],
  ['1.500', 1500],
  ['2,5', 2.5],
  ['−10', -10],
  ['-0', 0],
  ['', null],
  ['-', null],
  ['1e3', null],
])('parses "%s" as %s', (input, expectedValue) => {
  expect(parseNumber(input)).toBe(expectedValue);
});

test.each([
  ['en', 1501, '1501'],
  ['en', 4.5, '4.5'],
  ['de', 4.5, '4,5'],
  ['de', -10, '−10'],
])('in %s, formats %d as "%s"', async (language, value, expectedText) => {
  await setLanguage(language);

  expect(formatEditableNumber(value)).toBe(expectedText);
});
