import { normalizeTableCodeInput, parseTableCode } from './tableCode';

test.each([
  'K7QM2X',
  'k7qm2x',
  ' k7q m2x\n',
  'K7Q-M2X',
  'K7Q–M2X',
  'https://cards.example/join/K7QM2X',
  'https://cards.example/join/k7qm2x/?from=chat',
  'cardtable://join/K7QM2X',
  'Join my Hearts table! https://cards.example/join/K7QM2X.',
  'Play HEARTS with me, the code is k7qm2x!',
])('parses the code in %j', (input) => {
  expect(parseTableCode(input)).toBe('K7QM2X');
});

test('parses a code without digits in a message', () => {
  expect(parseTableCode('Join my Hearts table with code KBQMZX')).toBe('KBQMZX');
});

test.each([
  '',
  'K7QM2',
  'K7QM2XA',
  'K7QM20',
  'Join my Hearts table',
  'https://cards.example/join/K7QM2XA',
])('finds no code in %j', (input) => {
  expect(parseTableCode(input)).toBeNull();
});

test.each([
  ['k7-q', 'K7Q'],
  ['k7qm2xab', 'K7QM2X'],
  ['https://cards.example/join/K7QM2X', 'K7QM2X'],
])('normalizes the field input %j to %j', (input, expected) => {
  expect(normalizeTableCodeInput(input)).toBe(expected);
});
