import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getCards, getSeatHand } from '../../round/zones';
import { thirtyOne } from '.';
import { rateHand } from './handValue';
import { KNOCK_MOVE, SWAP_ALL_MOVE, createSwapMove } from './legalMoves';

// Worth 21, 18 and 24. Seat 2 deals.
const HANDS = ['AS KS 7H', '10H 8H 7C', '7D 8D 9D'];

function createPlayingRound({ hands = HANDS, table = 'QS 9C JC', stock = '', ...setup } = {}) {
  const state = { isDealerChoosing: false, currentSeatIndex: 0 };
  return createTestRound(thirtyOne, { hands, zones: { table, stock }, state, ...setup });
}

function createDealtRound(hands = HANDS) {
  return createTestRound(thirtyOne, {
    hands,
    zones: { table: 'QS 9C JC' },
    hiddenZoneIds: ['table'],
  });
}

function playMoves(round, ...moves) {
  for (const move of moves) playTestMove(thirtyOne, round, move);
  return round;
}

const getPoints = (round) => getTestResult(thirtyOne, round).points;

test.each([
  ['the best card of three suits', 'AS KH 9D', {}, 11],
  ['the best suit', 'AS 7H 8H', {}, 15],
  ['a whole suit', 'AS KS 10S', {}, 31],
  ['three of a kind', '7S 7H 7D', {}, 30.5],
  ['three of a kind without that rule', '7S 7H 7D', { threeOfAKind: false }, 7],
  ['three aces', 'AS AH AD', {}, 33],
  ['three aces without that rule', 'AS AH AD', { threeAces: false }, 30.5],
])('rates %s', (_title, hand, options, expectedValue) => {
  const { rules } = createTestRound(thirtyOne, { options });

  expect(rateHand(rules, parseCards(hand))).toBe(expectedValue);
});

describe('the dealer', () => {
  test('cannot see the spare hand', () => {
    const view = createSeatView(createTestRound(thirtyOne), 3);

    expect(getCards(view, 'table')).toEqual(['?', '?', '?']);
  });

  test('turns up the spare hand by keeping their own', () => {
    const round = playMoves(createDealtRound(), PASS_MOVE);

    expect(getCards(createSeatView(round, 0), 'table')).toEqual(['QS', '9C', 'JC']);
  });

  test('turns up their own hand by taking the spare one', () => {
    const round = playMoves(createDealtRound(), SWAP_ALL_MOVE);

    expect(getCards(createSeatView(round, 0), 'table')).toEqual(['7D', '8D', '9D']);
  });

  test('shows nobody the spare hand that they take', () => {
    const round = playMoves(createDealtRound(), SWAP_ALL_MOVE);

    expect(getSeatHand(createSeatView(round, 0), 2)).toEqual(['?', '?', '?']);
  });

  test('ends the round with that choice if a seat was dealt 31', () => {
    const round = playMoves(createDealtRound(['AS KS 10S', '10H 8H 7C', '7D 8D 9D']), PASS_MOVE);

    expect(getPoints(round)).toEqual([0, -1, 0]);
  });
});

describe('a turn', () => {
  test('leaves the swapped card where the taken one lay', () => {
    const round = playMoves(createPlayingRound(), createSwapMove(['7H'], '9C'));

    expect(getCards(round, 'table')).toEqual(['QS', '7H', 'JC']);
  });

  test('may swap all three cards', () => {
    const round = playMoves(createPlayingRound(), SWAP_ALL_MOVE);

    expect(getSeatHand(round, 0)).toEqual(['QS', '9C', 'JC']);
  });

  test('may not swap two cards', () => {
    const move = { action: 'play', cards: ['AS', 'KS'], targetCards: ['9C', 'JC'] };

    expect(validateTestMove(thirtyOne, createPlayingRound(), move)).toEqual({
      code: 'swapOneOrAll',
    });
  });

  test('renews the table after everyone passes', () => {
    const round = playMoves(
      createPlayingRound({ stock: 'AH KH QH' }),
      PASS_MOVE,
      PASS_MOVE,
      PASS_MOVE,
    );

    expect(getCards(round, 'table')).toEqual(['QH', 'KH', 'AH']);
  });

  test('counts passes only in a row', () => {
    const round = createPlayingRound({ stock: 'AH KH QH' });

    playMoves(round, PASS_MOVE, PASS_MOVE, SWAP_ALL_MOVE, PASS_MOVE);

    expect(getCards(round, 'stock')).toHaveLength(3);
  });

  test('may not knock after another seat', () => {
    const round = playMoves(createPlayingRound(), KNOCK_MOVE);

    expect(validateTestMove(thirtyOne, round, KNOCK_MOVE)).toEqual({
      code: 'alreadyKnocked',
      seatIndex: 0,
    });
  });
});

describe('the round ends', () => {
  test('when everyone passes and the stock cannot renew the table', () => {
    const round = playMoves(
      createPlayingRound({ stock: 'AH KH' }),
      PASS_MOVE,
      PASS_MOVE,
      PASS_MOVE,
    );

    expect(getPoints(round)).toEqual([0, -1, 0]);
  });

  test('one turn for each other seat after a knock', () => {
    const round = playMoves(
      createPlayingRound(),
      KNOCK_MOVE,
      SWAP_ALL_MOVE,
      createSwapMove(['7D'], '7C'),
    );

    expect(getPoints(round)).toEqual([0, 0, -1]);
  });

  test('at once on 31', () => {
    const round = playMoves(createPlayingRound(), createSwapMove(['7H'], 'QS'));

    expect(getPoints(round)).toEqual([0, -1, 0]);
  });

  test('at once on three aces, which cost every other seat a life', () => {
    const round = createPlayingRound({ hands: ['AS AH 7H', ...HANDS.slice(1)], table: 'AC 9C JC' });

    playMoves(round, createSwapMove(['7H'], 'AC'));

    expect(getPoints(round)).toEqual([0, -1, -1]);
  });

  test('with a life lost by each of the lowest hands', () => {
    const round = createPlayingRound({ hands: ['AS KS 7H', '10H 8H 7C', '10D 8D 7S'] });

    playMoves(round, KNOCK_MOVE, PASS_MOVE, PASS_MOVE);

    expect(getPoints(round)).toEqual([0, -1, -1]);
  });
});

test.each([
  ['swims on after its last life', 1, true, false],
  ['is out when it loses while swimming', 0, true, true],
  ['is out after its last life without swimming', 1, false, true],
])('a seat %s', (_title, lifeCount, swimming, endsMatch) => {
  const context = { scores: [3, lifeCount] };
  const round = createPlayingRound({ hands: HANDS.slice(0, 2), options: { swimming }, context });

  playMoves(round, KNOCK_MOVE, PASS_MOVE);

  expect(getTestResult(thirtyOne, round).endsMatch).toBe(endsMatch);
});
