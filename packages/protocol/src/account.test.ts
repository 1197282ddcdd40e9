import { parseEmail, parseEmailCode } from './account';

test.each([
  ['  Ana@Example.COM ', 'ana@example.com'],
  ["o'neil+cards@mail.example.co.uk", "o'neil+cards@mail.example.co.uk"],
  ['inès@exemple.fr', 'inès@exemple.fr'],
])('parseEmail reads %j as %j', (input, expectedEmail) => {
  expect(parseEmail(input)).toBe(expectedEmail);
});

test.each([
  'ana',
  'ana@example',
  'ana..b@example.com',
  'ana@example.com, luca@example.com',
  'Ana <ana@example.com>',
  'ana@example.com\r\nBcc: luca@example.com',
  `${'a'.repeat(250)}@example.com`,
])('parseEmail refuses %j', (input) => {
  expect(parseEmail(input)).toBeNull();
});

test.each([
  ['012345', '012345'],
  [' 012 345 ', '012345'],
  ['012-345', '012345'],
  ['Your code is 012345. It lasts 10 minutes.', '012345'],
  ['01234', null],
  ['0123456', null],
])('parseEmailCode reads %j as %j', (input, expectedCode) => {
  expect(parseEmailCode(input)).toBe(expectedCode);
});
