import { hearts } from '../games/hearts';
import { resolveRules } from './resolveRules';

test('applies a selected option to the rules', () => {
  expect(resolveRules(hearts, { matchLength: 50 }).rules.winCondition.targetScore).toBe(50);
});

test.each([
  ['an unknown option', { jokers: true }, 'jokers'],
  ['a value that is not offered', { matchLength: 1e9 }, 'matchLength'],
  ['an inherited property', { constructor: true }, 'constructor'],
])('rejects %s', (_title, selection, invalidOptionId) => {
  expect(resolveRules(hearts, selection)).toEqual({ isValid: false, invalidOptionId });
});

test('reports the seat count at which the deck is too small', () => {
  expect(hearts.validateRules({ ...hearts.defaultRules, dealSize: 13 })).toEqual([
    {
      field: 'dealSize',
      code: 'deckTooSmall',
      params: { seatCount: 5, count: 13, extraCardCount: 0, requiredCardCount: 65, deckSize: 50 },
    },
  ]);
});
