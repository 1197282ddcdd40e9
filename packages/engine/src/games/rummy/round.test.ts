import {
  createTestRound,
  getTestResult,
  parseCards,
  playTestCards,
  playTestMove,
} from '../../../test/createTestRound';
import { createLayOffMove } from '../../mechanics/layOffs';
import { getCards, getSeatHand } from '../../round/zones';
import { rummy } from '.';
import { JOKER_LOW, createMeldMove } from './melding';
import { MAX_REFILL_COUNT, getTableMelds } from './state';

function createPosition({ hands, zones = {}, options = {}, state = {} }) {
  return createTestRound(rummy, {
    hands,
    zones: { stock: '3D 4D', discard: '2D', ...zones },
    options,
    state: { hasDrawn: true, ...state },
  });
}

const meldCards = (round, cards) => playTestMove(rummy, round, createMeldMove(parseCards(cards)));
const formatTable = (round) => getTableMelds(round).map((cards) => cards.join(' '));

test.each([
  [2, false, 10],
  [4, false, 7],
  [5, false, 6],
  [6, true, 13],
])('deals each of %i seats, with jokers %s, %i cards', (seatCount, jokers, expectedSize) => {
  const round = createTestRound(rummy, { seatCount, options: { jokers } });

  expect(getSeatHand(round, 0)).toHaveLength(expectedSize);
});

describe('the table', () => {
  test('gets each meld of a move separately and in order', () => {
    const round = createPosition({ hands: ['4S 7H 2S 7S 3S 7C 9C', 'KD'] });

    meldCards(round, '4S 7H 2S 7S 3S 7C');

    expect(formatTable(round)).toEqual(['2S 3S 4S', '7C 7H 7S']);
  });

  test.each([
    [0, ['7S 7D 7C 7H', '4H 5H 6H']],
    [1, ['7S 7D 7C', '4H 5H 6H 7H']],
  ])('takes a card that fits a set and a run on chosen meld %i', (meldIndex, expectedTable) => {
    const zones = { meld0: '7S 7D 7C', meld1: '4H 5H 6H' };
    const round = createPosition({ hands: ['7H 9C', 'KD'], zones });

    playTestMove(rummy, round, createLayOffMove(['7H'], meldIndex));

    expect(formatTable(round)).toEqual(expectedTable);
  });

  test('puts a joker at the low end of a run on request', () => {
    const round = createPosition({ hands: ['5H 6H JK1 9C', 'KD'], options: { jokers: true } });

    playTestMove(rummy, round, { ...createMeldMove(['5H', '6H', 'JK1']), choice: JOKER_LOW });

    expect(formatTable(round)).toEqual(['JK1 5H 6H']);
  });

  test('gives a replaced joker to the seat', () => {
    const zones = { meld0: '4H JK1 6H' };
    const round = createPosition({ hands: ['5H 9C', 'KD'], zones, options: { jokers: true } });

    playTestMove(rummy, round, createLayOffMove(['5H'], 0));

    expect(getSeatHand(round, 0)).toEqual(['9C', 'JK1']);
  });
});

test('a meld continues the turn', () => {
  const round = createPosition({ hands: ['7H 7S 7C 9C', 'KD'] });

  meldCards(round, '7H 7S 7C');

  expect(rummy.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 0, isContinuation: true });
});

test('a discard passes the turn', () => {
  const round = createPosition({ hands: ['7H 9C', 'KD'] });

  playTestCards(rummy, round, '9C');

  expect(rummy.getPrompt(round)).toEqual({ kind: 'turn', seatIndex: 1, isContinuation: false });
});

test('the discards under the top one replace an empty stock', () => {
  const round = createPosition({ hands: ['7H 9C', 'KD'], zones: { stock: '', discard: '2D 3D' } });

  playTestCards(rummy, round, '9C');

  expect([...getCards(round, 'stock')].sort()).toEqual(['2D', '3D']);
});

describe('scoring', () => {
  function discardLastCard(otherHands, options = {}, openedSeatIndexes = [0]) {
    const hands = ['9C', ...otherHands];
    const round = createPosition({ hands, options, state: { openedSeatIndexes } });
    playTestCards(rummy, round, '9C');
    return getTestResult(rummy, round);
  }

  function meldWholeHand(state) {
    const round = createPosition({ hands: ['7H 7S 7C', 'KD 5S'], state });
    meldCards(round, '7H 7S 7C');
    return getTestResult(rummy, round);
  }

  function blockRound(options) {
    const round = createPosition({
      hands: ['3H 9C', 'KD', '5S'],
      zones: { stock: '' },
      options,
      state: { refillCount: MAX_REFILL_COUNT },
    });
    playTestCards(rummy, round, '9C');
    return getTestResult(rummy, round);
  }

  test('gives the seat that goes out the value of the other hands', () => {
    expect(discardLastCard(['KD AS', '5S']).points).toEqual([16, 0, 0]);
  });

  test('counts a joker 25 and a high ace 11', () => {
    expect(discardLastCard(['JK1 AS'], { jokers: true, aceHigh: true }).points).toEqual([36, 0]);
  });

  test('lets a seat go out without a discard', () => {
    expect(meldWholeHand({ openedSeatIndexes: [0] }).points).toEqual([15, 0]);
  });

  test('doubles the score of a seat that goes out on the turn of its first meld', () => {
    expect(meldWholeHand({}).items).toEqual([
      { label: { code: 'handItem', seatIndex: 1, cards: ['5S', 'KD'] }, values: [15, null] },
      { label: { code: 'rummyItem' }, values: [15, null] },
    ]);
  });

  test('charges each seat its own hand under penalty scoring', () => {
    expect(discardLastCard(['KD AS', '5S'], { penaltyScoring: true }).points).toEqual([0, 11, 5]);
  });

  test('charges 100 to a seat that never opened under penalty scoring', () => {
    const options = { penaltyScoring: true, openingMinimum: 40 };

    expect(discardLastCard(['KD AS', '5S'], options, [0, 2]).points).toEqual([0, 100, 5]);
  });

  test('gives the lowest hand of a blocked round its lead over each other hand', () => {
    expect(blockRound({}).points).toEqual([9, 0, 0]);
  });

  test('charges every hand of a blocked round under penalty scoring', () => {
    expect(blockRound({ penaltyScoring: true }).points).toEqual([3, 10, 5]);
  });
});
