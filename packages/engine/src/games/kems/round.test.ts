import {
  createTestRound,
  getTestResult,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createRange } from '../../collections/arrays';
import { getPartner } from '../../mechanics/sideCards';
import { PASS_MOVE } from '../../round/move';
import { listSeats } from '../../round/seats';
import { createSeatView } from '../../round/seatView';
import { getCards, getSeatHand } from '../../round/zones';
import { kems } from '.';
import { COUNTER_MOVE, KEMS_MOVE, createGestureMove, createSwapMove } from './legalMoves';

const HANDS = ['2S 3S 4S 5S', '2H 3H 4H 5H', '2D 3D 4D 5D', '2C 3C 4C 5C'];
const FOUR_KINGS = 'KS KH KD KC';
const FOUR_QUEENS = 'QS QH QD QC';
const WINK_MOVE = createGestureMove('wink');

function createPlayingRound({ hands = HANDS, stock = '7S 7H 7D 7C', options = {} } = {}) {
  const zones = { center: '9S 9H 10S 10H', stock };
  const state = { choosingSeatIndexes: [], layoutCount: 1 };
  return createTestRound(kems, { hands, zones, state, options });
}

function passSeats(round, seatIndexes = listSeats(round)) {
  for (const seatIndex of seatIndexes) playTestMove(kems, round, PASS_MOVE, seatIndex);
  return round;
}

/** Seat 0 makes `move` when the seats of `handsBySeat` hold those cards. */
function scoreCall(move, handsBySeat, { options = {}, hands = HANDS } = {}) {
  const round = createPlayingRound({ hands: Object.assign([...hands], handsBySeat), options });
  playTestMove(kems, round, move, 0);
  return getTestResult(kems, round).points;
}

test.each([
  [4, 3],
  [6, 4],
  [8, 5],
])('with %i players, the partner of seat 1 is seat %i', (seatCount, expectedIndex) => {
  expect(getPartner(createTestRound(kems, { seatCount }), 1)).toBe(expectedIndex);
});

describe('a signal', () => {
  test('is known to the team alone', () => {
    const round = createTestRound(kems);

    playTestMove(kems, round, WINK_MOVE, 0);

    const signals = listSeats(round).map((seat) => createSeatView(round, seat).privateStates[seat]);
    expect(signals).toEqual(['wink', null, 'wink', null]);
  });

  test('is chosen without an event', () => {
    const round = createTestRound(kems);

    playTestMove(kems, round, WINK_MOVE, 0);

    expect(round.events).toEqual([]);
  });

  test('is the later of the partners’ choices', () => {
    const round = createTestRound(kems);
    playTestMove(kems, round, WINK_MOVE, 0);

    playTestMove(kems, round, createGestureMove('snooze'), 2);

    expect(round.privateStates[0]).toBe('snooze');
  });

  test('from every seat turns up the centre cards', () => {
    const round = createTestRound(kems);

    for (const seatIndex of listSeats(round)) playTestMove(kems, round, WINK_MOVE, seatIndex);

    expect(getCards(round, 'center')).toHaveLength(4);
  });

  test('is not chosen when signals are made in real life', () => {
    const round = createTestRound(kems, { options: { realLifeSignals: true } });

    expect(kems.getPrompt(round).kind).toBe('race');
  });
});

describe('a swap', () => {
  test('puts the given card in the position of the taken one', () => {
    const round = createPlayingRound();

    playTestMove(kems, round, createSwapMove('2S', '9H'), 0);

    expect(getCards(round, 'center')).toEqual(['9S', '2S', '10S', '10H']);
  });

  test('puts the taken card in the hand', () => {
    const round = createPlayingRound();

    playTestMove(kems, round, createSwapMove('2S', '9H'), 0);

    expect(getSeatHand(round, 0)).toEqual(['3S', '4S', '5S', '9H']);
  });

  test('for another card succeeds after the first', () => {
    const round = createPlayingRound();
    playTestMove(kems, round, createSwapMove('2S', '9H'), 0);

    playTestMove(kems, round, createSwapMove('2H', '10S'), 1);

    expect(getCards(round, 'center')).toEqual(['9S', '2S', '2H', '10H']);
  });

  test('for a card that has just been taken is rejected', () => {
    const round = createPlayingRound();
    playTestMove(kems, round, createSwapMove('2S', '9H'), 0);

    const rejection = validateTestMove(kems, round, createSwapMove('2H', '9H'), 1);

    expect(rejection).toEqual({ code: 'cardTaken' });
  });

  test('cancels every pass', () => {
    const round = passSeats(createPlayingRound(), [1, 2]);

    playTestMove(kems, round, createSwapMove('2S', '9H'), 0);

    expect(kems.getPrompt(round).seatIndexes).toEqual([0, 1, 2, 3]);
  });

  test('is rejected after eight with the same centre cards', () => {
    const round = createPlayingRound();
    const moves = [createSwapMove('2S', '9H'), createSwapMove('9H', '2S')];
    for (const index of createRange(8)) playTestMove(kems, round, moves[index % 2], 0);

    expect(validateTestMove(kems, round, moves[0], 0)).toEqual({ code: 'tooManySwaps' });
  });
});

describe('a pass', () => {
  test('from everyone replaces the centre cards', () => {
    expect(getCards(passSeats(createPlayingRound()), 'center')).toEqual(['7C', '7D', '7H', '7S']);
  });

  test('from everyone throws the deal in once the stock is empty', () => {
    const round = passSeats(createPlayingRound({ stock: '' }));

    expect(getTestResult(kems, round).isRedeal).toBe(true);
  });

  test.each([
    ['swap', createSwapMove('2S', '9H')],
    ['gesture', WINK_MOVE],
    ['call Kems', KEMS_MOVE],
    ['counter', COUNTER_MOVE],
  ])('leaves the player free to %s', (_title, move) => {
    expect(validateTestMove(kems, passSeats(createPlayingRound(), [0]), move, 0)).toBeNull();
  });

  test('cannot be repeated', () => {
    const round = passSeats(createPlayingRound(), [0]);

    expect(validateTestMove(kems, round, PASS_MOVE, 0)).toEqual({ code: 'alreadyPassed' });
  });
});

describe('a gesture', () => {
  function useAllGestures() {
    const round = createPlayingRound();
    createRange(4).forEach(() => playTestMove(kems, round, WINK_MOVE, 0));
    return round;
  }

  test('is a public call', () => {
    const round = createPlayingRound();

    playTestMove(kems, round, WINK_MOVE, 1);

    expect(round.events).toEqual([{ kind: 'call', seatIndex: 1, message: { code: 'wink' } }]);
  });

  test('is rejected after four with the same centre cards', () => {
    const rejection = validateTestMove(kems, useAllGestures(), WINK_MOVE, 0);

    expect(rejection).toEqual({ code: 'tooManyGestures' });
  });

  test('is accepted again with new centre cards', () => {
    expect(validateTestMove(kems, passSeats(useAllGestures()), WINK_MOVE, 0)).toBeNull();
  });

  test('is rejected when signals are made in real life', () => {
    const round = createPlayingRound({ options: { realLifeSignals: true } });

    expect(validateTestMove(kems, round, WINK_MOVE, 0)).toEqual({ code: 'moveUnavailable' });
  });
});

describe('a call', () => {
  test.each([
    ['Kems with four of a kind in the partner’s hand', KEMS_MOVE, { 2: FOUR_KINGS }, [1, 0]],
    ['Kems with four of a kind in the caller’s hand only', KEMS_MOVE, { 0: FOUR_KINGS }, [0, 1]],
    ['Kems with four of a kind in both', KEMS_MOVE, { 0: FOUR_KINGS, 2: FOUR_QUEENS }, [1, 0]],
    ['counter with four of a kind in an opponent’s hand', COUNTER_MOVE, { 3: FOUR_KINGS }, [1, 0]],
    ['counter with four of a kind in the partner’s hand', COUNTER_MOVE, { 2: FOUR_KINGS }, [0, 1]],
  ])('of %s scores the team points', (_title, move, handsBySeat, expectedPoints) => {
    expect(scoreCall(move, handsBySeat)).toEqual(expectedPoints);
  });

  test('of a double Kems scores two under the house rule', () => {
    const options = { doubleKems: true };

    expect(scoreCall(KEMS_MOVE, { 0: FOUR_KINGS, 2: FOUR_QUEENS }, { options })).toEqual([2, 0]);
  });

  test('that is wrong scores for every other team', () => {
    const hands = [...HANDS, '6S 6H 8S 8H', '6D 6C 8D 8C'];

    expect(scoreCall(KEMS_MOVE, {}, { hands })).toEqual([0, 1, 1]);
  });
});
