import { RANKS_32 } from '../../cards/deck';
import { GAMES } from '../../games/registry';
import {
  dropUnusedInvalidValues,
  getUnavailableOptions,
  listDifferences,
  resolveCustomRules,
} from '.';

const listFaces = (...ranks) =>
  ranks.flatMap((rank) => ['S', 'H', 'D', 'C'].map((suit) => rank + suit));

describe('an option without an effect', () => {
  const custom = {
    baseGameId: 'spades',
    options: { blindNil: true },
    overrides: { mostTricks: true },
  };

  test('has a reason', () => {
    expect(getUnavailableOptions(custom).blindNil).toBe('noBidding');
  });

  test('is switched off in the rules', () => {
    expect(resolveCustomRules(custom).rules.options.blindNil).toBe(false);
  });

  test('is not a difference from the base', () => {
    expect(listDifferences(custom).map(({ field }) => field)).toEqual(['mostTricks']);
  });

  test.each(GAMES.map((game) => [game.id, game]))('is one that %s has', (baseGameId, game) => {
    const overrides = { mostTricks: true, firstToEmptyHand: true, trump: 'none', ranks: RANKS_32 };

    const optionIds = Object.keys(getUnavailableOptions({ baseGameId, options: {}, overrides }));

    expect(Object.keys(game.optionValues)).toEqual(expect.arrayContaining(optionIds));
  });
});

describe.each([
  ['hearts', 'jackOfDiamonds', { removedCards: ['JD'] }],
  ['hearts', 'queenBreaksHearts', { removedCards: ['QS'] }],
  ['crazyEights', 'skip', { removedCards: listFaces('Q') }],
  ['briscola', 'trumpSwap', { removedCards: listFaces('2', '7') }],
  ['scopa', 'napola', { removedCards: ['3D'] }],
  ['scopa', 'aceTakesAll', { ranks: ['2', '3', '4', '5', '6', '7', 'J', 'N', 'K'] }],
  ['thirtyOne', 'threeAces', { removedCards: ['AS', 'AH'] }],
  ['rummy', 'aceHigh', { ranks: ['2', '3', '4', '5', '6', '7', '8', '9', '10', 'J', 'Q', 'K'] }],
])('the %s option %s with %j', (baseGameId, optionId, overrides) => {
  const custom = { baseGameId, options: { [optionId]: true }, overrides };

  test('is unavailable', () => {
    expect(getUnavailableOptions(custom)).toEqual({ [optionId]: 'cardsRemoved' });
  });

  test('leaves a game that has it enabled valid', () => {
    expect(resolveCustomRules(custom).isValid).toBe(true);
  });
});

test.each(GAMES.map(({ id }) => id))('unedited %s offers every option', (baseGameId) => {
  expect(getUnavailableOptions({ baseGameId, options: {}, overrides: {} })).toEqual({});
});

test('the options of Crazy Eights depend on the ranks of the selected card set', () => {
  const overrides = { removedCards: listFaces('7') };
  const custom = { baseGameId: 'crazyEights', options: { cardSet: 'german' }, overrides };

  expect(getUnavailableOptions(custom)).toEqual({ drawTwo: 'cardsRemoved' });
});

describe('an out-of-range card value', () => {
  const cardValues = { K: 500, 7: 5 };

  test('is dropped, apart from the valid ones, when the most tricks win', () => {
    const custom = {
      baseGameId: 'hearts',
      options: {},
      overrides: { cardValues, mostTricks: true },
    };

    expect(dropUnusedInvalidValues(custom).overrides.cardValues).toEqual({ 7: 5 });
  });

  test('is kept while card values count', () => {
    const custom = { baseGameId: 'hearts', options: {}, overrides: { cardValues } };

    expect(dropUnusedInvalidValues(custom)).toBe(custom);
  });
});
