import { formatFriendCode, parseFriendCode } from './friendCode';

test.each([
  ['the stored form', 'K7QM2XPA'],
  ['lowercase', 'k7qm2xpa'],
  ['spaces', ' k7 qm 2x pa '],
  ['a hyphen', 'K7QM-2XPA'],
  ['an en dash', 'K7QM–2XPA'],
  ['a share message', 'Add me on Card Table! My friend code is K7QM-2XPA'],
  ['a message with an eight-letter word', 'My code is k7qm-2xpa, check your requests.'],
])('parseFriendCode accepts %s', (_form, input) => {
  expect(parseFriendCode(input)).toBe('K7QM2XPA');
});

test('parseFriendCode finds a code without digits in a message', () => {
  expect(parseFriendCode('My friend code is KTQM-BXPA.')).toBe('KTQMBXPA');
});

test.each([
  ['empty input', ''],
  ['a table code', 'K7QM2X'],
  ['nine characters', 'K7QM2XPAB'],
  ['a character outside the alphabet', 'K7QM2XP0'],
  ['a message without a code', 'Please check your requests'],
])('parseFriendCode returns null for %s', (_form, input) => {
  expect(parseFriendCode(input)).toBeNull();
});

test('formatFriendCode splits the code into two groups', () => {
  expect(formatFriendCode('K7QM2XPA')).toBe('K7QM-2XPA');
});
