import { createCustomTestRules } from '../../../test/createCustomTestRules';
import { hasStall } from '../../../test/playCustomRules';
import { RANKS_32 } from '../../cards/deck';
import { repeatItem } from '../../collections/arrays';
import { GAMES, getGame } from '../../games/registry';
import { getDealSize, getDeck } from '../rules';
import {
  createCustomRules,
  getRuleSettings,
  getSettingDeclarations,
  hashRules,
  listDifferences,
  resolveCustomRules,
  setOverride,
} from '.';

const listErrors = (baseGameId, overrides, options = {}) =>
  resolveCustomRules({ baseGameId, options, overrides }).errors;

describe.each(GAMES.map((game) => [game.id, game]))('%s', (gameId, game) => {
  test('resolves unedited to the classic rules', () => {
    expect(resolveCustomRules(createCustomRules(gameId))).toEqual({
      isValid: true,
      rules: game.defaultRules,
    });
  });

  test('keeps the classic deck and deal at every seat count when only the rounds are edited', () => {
    const describeDeals = (rules) =>
      game.defaultRules.seatCounts.map((seatCount) => [
        getDeck(rules, seatCount),
        getDealSize(rules, seatCount),
      ]);

    const rules = createCustomTestRules(gameId, { roundCount: 7 });

    expect(describeDeals(rules)).toEqual(describeDeals(game.defaultRules));
  });
});

test('states the numbers of a deal that exceeds the deck', () => {
  expect(listErrors('president', { dealSize: 10, maxSeatCount: 6 })).toEqual([
    {
      field: 'dealSize',
      code: 'deckTooSmall',
      params: { seatCount: 6, count: 10, extraCardCount: 0, requiredCardCount: 60, deckSize: 52 },
    },
  ]);
});

test('counts the table cards toward the deal', () => {
  expect(listErrors('scopa', { dealSize: 10 })[0].params).toMatchObject({
    extraCardCount: 4,
    requiredCardCount: 44,
  });
});

test.each([
  ['an unknown base', 'poker', {}, 'unknownBaseGame'],
  ['an unknown setting', 'hearts', { wildRank: '2' }, 'unknownSetting'],
  ['no win condition', 'hearts', { targetScore: null }, 'noWinCondition'],
  ['a minimum above the maximum', 'hearts', { minSeatCount: 5, maxSeatCount: 4 }, 'minAboveMax'],
  ['an unreachable target', 'euchre', { targetScore: 5000 }, 'targetUnreachable'],
  ['a setting that does not apply', 'cheat', { trump: 'S' }, 'settingUnavailable'],
  ['a trump outside the deck', 'hearts', { suits: ['S', 'H', 'C'], trump: 'D' }, 'trumpNotInDeck'],
  ['worthless cards', 'hearts', { cardValues: { H: 0, QS: 0 } }, 'noCardPoints'],
  ['a hand too large to hold', 'hearts', { copyCount: 4 }, 'handTooLarge'],
  ['an oversized chien', 'tarot', { dealSize: 10 }, 'kittyTooLarge'],
  ['a called king that is missing', 'tarot', { removedCards: ['KS'] }, 'kingsRequired'],
  ['an oversized crib', 'cribbage', { dealSize: 8 }, 'cribTooLarge'],
  [
    'a pegboard without a target',
    'cribbage',
    { targetScore: null, roundCount: 3 },
    'targetRequired',
  ],
  ['five of a kind from one deck', 'kems', { dealSize: 5 }, 'noCompleteSet'],
  [
    'too few centre cards',
    'kems',
    { ranks: RANKS_32, maxSeatCount: 6 },
    'deckTooSmallWithTableCards',
  ],
  ['a million copies', 'hearts', { copyCount: 1e6 }, 'outOfRange'],
  ['a huge card value', 'hearts', { cardValues: { A: 1e300 } }, 'outOfRange'],
  ['a deal size that is not a number', 'hearts', { dealSize: NaN }, 'outOfRange'],
  ['a fractional deal size', 'hearts', { dealSize: 4.5 }, 'invalidValue'],
  ['a huge list of ranks', 'hearts', { ranks: repeatItem('A', 100_000) }, 'invalidValue'],
  [
    'a value for an inherited property',
    'hearts',
    { cardValues: { constructor: 1 } },
    'invalidValue',
  ],
])('rejects %s', (_title, baseGameId, overrides, expectedCode) => {
  expect(listErrors(baseGameId, overrides).map(({ code }) => code)).toContain(expectedCode);
});

test('rejects an opening minimum that no hand reaches', () => {
  expect(listErrors('rummy', { dealSize: 3 }, { openingMinimum: 51 })[0].code).toBe(
    'openingUnreachable',
  );
});

test('removes worthless low cards until an edited deck deals evenly', () => {
  const rules = createCustomTestRules('hearts', { copyCount: 2 });

  expect(rules.seatCountOverrides[3].deck.removedCards).toEqual(['2C#2', '2D#2']);
});

test('puts an added rank above its usual neighbour', () => {
  const custom = createCustomRules('briscola');

  const edited = setOverride(custom, 'ranks', [...getRuleSettings(custom).ranks, '8']);

  expect(getRuleSettings(edited).rankOrder.join(' ')).toBe('2 4 5 6 7 8 J N K 3 A');
});

test('drops an override that is set back to the base value', () => {
  const edited = setOverride(createCustomRules('hearts'), 'copyCount', 2);

  expect(setOverride(edited, 'copyCount', 1).overrides).toEqual({});
});

test('rules out card values once a win condition replaces the scoring', () => {
  const custom = setOverride(createCustomRules('hearts'), 'mostTricks', true);

  expect(getSettingDeclarations(custom).cardValues).toEqual({
    isAvailable: false,
    reason: 'scoringReplaced',
  });
});

test('lists the settings and options that differ from the base', () => {
  const custom = {
    baseGameId: 'hearts',
    options: { noPassing: true, moonSubtracts: false },
    overrides: { trump: 'S', copyCount: 1 },
  };

  expect(listDifferences(custom)).toEqual([
    { field: 'trump', baseValue: 'none', value: 'S' },
    { field: 'options', optionId: 'noPassing', baseValue: false, value: true },
  ]);
});

test.each([
  ['tarot', { suits: ['S', 'H', 'D'] }, 14],
  ['ohHell', { ranks: RANKS_32 }, 7],
  ['ohHell', { minSeatCount: 10, maxSeatCount: 10 }, 5],
  ['rummy', { maxSeatCount: 8 }, 10],
])(
  'the deal size setting of %s with %j is the %d that is dealt',
  (baseGameId, overrides, expectedSize) => {
    const custom = { baseGameId, options: {}, overrides };
    const { rules } = resolveCustomRules(custom);

    const dealSizes = [getRuleSettings(custom).dealSize, getDealSize(rules, rules.seatCounts[0])];

    expect(dealSizes).toEqual([expectedSize, expectedSize]);
  },
);

describe('hashRules', () => {
  const hashOverrides = (overrides) => hashRules({ baseGameId: 'hearts', options: {}, overrides });

  test('ignores the order of keys', () => {
    expect(hashOverrides({ trump: 'S', copyCount: 2 })).toBe(
      hashOverrides({ copyCount: 2, trump: 'S' }),
    );
  });

  test('changes with a value', () => {
    expect(hashOverrides({ trump: 'S' })).not.toBe(hashOverrides({ trump: 'H' }));
  });
});

describe('checkForStall', () => {
  test('accepts a game that ends', () => {
    expect(
      hasStall(getGame('briscola'), createCustomTestRules('briscola', { targetScore: 1 })),
    ).toBe(false);
  });

  test('rejects a game in which the lowest cards nearly always tie', () => {
    const overrides = { ranks: ['2', '3'], copyCount: 4, minSeatCount: 10 };
    const rules = createCustomTestRules('cuckoo', overrides, { ties: 'pairsAreSafe' });

    expect(hasStall(getGame('cuckoo'), rules)).toBe(true);
  });
});
