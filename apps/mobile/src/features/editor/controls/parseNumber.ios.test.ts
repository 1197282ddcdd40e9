import { parseNumber } from './parseNumber';

test.each([
  ['12', 12],
  [' 1 000 ', 1000],
  ['2,5', 2.5],
  ['−10', -10],
  ['-0', 0],
  ['', null],
  ['-', null],
  ['1e3', null],
])('parses "%s" as %s', (input, expectedValue) => {
  expect(parseNumber(input)).toBe(expectedValue);
});
