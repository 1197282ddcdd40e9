import { normalizeDisplayName, validateDisplayName } from './displayName';

test.each(['Inès', 'Лена', '山田太郎', "D'Arcy 2", 'می\u200Cنا', `${'🦊'.repeat(19)}A`])(
  'accepts %j',
  (input) => {
    expect(validateDisplayName(input)).toBeNull();
  },
);

test.each([
  [' Al ', 'nameTooShort'],
  ['A'.repeat(21), 'nameTooLong'],
  ['...', 'nameInvalid'],
  ['Ann\u0000', 'nameInvalid'],
  ['Ann\u202E', 'nameInvalid'],
  ['Ann\uD800', 'nameInvalid'],
])('rejects %j with %s', (input, expectedCode) => {
  expect(validateDisplayName(input)).toBe(expectedCode);
});

test('trims and collapses whitespace', () => {
  expect(normalizeDisplayName('  Mary \n Ann ')).toBe('Mary Ann');
});
