import { createCustomRules } from '@card-table/engine';

import { setCardValue } from './cardValueEdits';

const hearts = createCustomRules('hearts');
const briscola = createCustomRules('briscola');

test('the value of a rank is one entry', () => {
  expect(setCardValue(briscola, '7', 20).overrides).toEqual({ cardValues: { 7: 20 } });
});

test('the value of a rank also reaches a card that the base values on its own', () => {
  expect(setCardValue(hearts, 'Q', 5).overrides.cardValues).toEqual({ Q: 5, QS: 5 });
});

test('the value of a rank replaces an earlier value of one of its cards', () => {
  const edited = setCardValue(setCardValue(briscola, '7D', 3), '7', 20);

  expect(edited.overrides.cardValues).toEqual({ 7: 20 });
});

test('returning to the base value leaves no override', () => {
  expect(setCardValue(setCardValue(briscola, '7', 20), '7', 0).overrides).toEqual({});
});
