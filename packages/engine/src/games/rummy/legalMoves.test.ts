import {
  createTestRound,
  parseCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createLayOffMove } from '../../mechanics/layOffs';
import { DRAW_STOCK_MOVE, TAKE_DISCARD_MOVE } from '../../mechanics/meldTurn';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { rummy } from '.';
import { createMeldMove } from './melding';

const HAS_DRAWN = { hasDrawn: true };

function createPosition({ hand, discard = '2D', meld0 = '', options = {}, state = HAS_DRAWN }) {
  const zones = { stock: '3D 4D', discard, meld0 };
  return createTestRound(rummy, { hands: [hand, '6D'], zones, options, state });
}

const validateMove = (round, move) => validateTestMove(rummy, round, move);
const validateMeld = (round, cards) => validateMove(round, createMeldMove(parseCards(cards)));

describe('a turn', () => {
  test('starts with a draw', () => {
    const round = createPosition({ hand: '7H 7S 7C 9C', state: {} });

    expect(validateMeld(round, '7H 7S 7C')).toEqual({ code: 'mustDrawFirst' });
  });

  test('has only one draw', () => {
    const round = createPosition({ hand: '7H 9C' });

    expect(validateMove(round, DRAW_STOCK_MOVE)).toEqual({ code: 'alreadyDrawn' });
  });

  test('cannot discard the card just taken from the discards', () => {
    const round = createPosition({ hand: '7H 9C', state: {} });
    playTestMove(rummy, round, TAKE_DISCARD_MOVE);

    expect(validateMove(round, createPlayMove('2D'))).toEqual({ code: 'cardJustTaken' });
  });

  test('can discard the card just taken if it is the last in hand', () => {
    const round = createPosition({ hand: '9C', state: { hasDrawn: true, takenCard: '9C' } });

    expect(validateMove(round, createPlayMove('9C'))).toBeNull();
  });

  test('can discard the card just drawn from the stock', () => {
    const round = createPosition({ hand: '7H 9C', state: {} });
    playTestMove(rummy, round, DRAW_STOCK_MOVE);

    expect(validateMove(round, createPlayMove('4D'))).toBeNull();
  });
});

describe('melding', () => {
  test('accepts several melds in one move', () => {
    const round = createPosition({ hand: '7H 7S 7C 2S 3S 4S 9C' });

    expect(validateMeld(round, '7H 2S 7S 3S 7C 4S')).toBeNull();
  });

  test('rejects a selection with a card left over', () => {
    const round = createPosition({ hand: '7H 7S 7C 9C KS' });

    expect(validateMeld(round, '7H 7S 7C 9C')).toEqual({ code: 'notMelds' });
  });

  test.each([
    [false, { code: 'notMelds' }],
    [true, null],
  ])('with aceHigh %s answers Q-K-A with %j', (aceHigh, expectedRejection) => {
    const round = createPosition({ hand: 'QH KH AH 9C', options: { aceHigh } });

    expect(validateMeld(round, 'QH KH AH')).toEqual(expectedRejection);
  });

  test('rejects a lay-off that does not fit', () => {
    const round = createPosition({ hand: '9H 9C', meld0: '4H 5H 6H' });

    expect(validateMove(round, createLayOffMove(['9H'], 0)).code).toBe('doesNotFitMeld');
  });

  test('rejects melding the last card when going out takes a discard', () => {
    const round = createPosition({ hand: '7H 7S 7C', options: { finalDiscard: true } });

    expect(validateMeld(round, '7H 7S 7C')).toEqual({ code: 'mustKeepDiscard' });
  });

  test('lets the last card replace a joker, which then serves as the discard', () => {
    const options = { finalDiscard: true, jokers: true };
    const round = createPosition({ hand: '5H', meld0: '4H JK1 6H', options });

    expect(validateMove(round, createLayOffMove(['5H'], 0))).toBeNull();
  });
});

describe('an opening', () => {
  const options = { openingMinimum: 40, jokers: true, aceHigh: true };

  test.each([
    ['the face values', '7H 7S 7C', 21],
    ['an ace below a two as 1', 'AH 2H 3H', 6],
    ['an ace above a king as 11', 'QH KH AH', 31],
    ['each ace of a set as 11', 'AH AS AC', 33],
    ['a joker as the card it replaces', '5H JK1 7H', 18],
  ])('counts %s', (_title, cards, expectedValue) => {
    const round = createPosition({ hand: `${cards} 9C`, options });

    expect(validateMeld(round, cards)).toEqual({
      code: 'openingTooLow',
      value: expectedValue,
      total: 40,
    });
  });

  test('may reach the minimum exactly, with several melds', () => {
    const round = createPosition({ hand: 'KH KS KC AS 2S 3S 4S 9C', options });

    expect(validateMeld(round, 'KH KS KC AS 2S 3S 4S')).toBeNull();
  });

  test('comes before any lay-off', () => {
    const round = createPosition({ hand: '7H 9C', meld0: '4H 5H 6H', options });

    expect(validateMove(round, createLayOffMove(['7H'], 0))).toEqual({
      code: 'mustOpenFirst',
    });
  });

  test('lifts the minimum from later melds', () => {
    const state = { hasDrawn: true, openedSeatIndexes: [0] };
    const round = createPosition({ hand: '2H 2S 2C 9C', options, state });

    expect(validateMeld(round, '2H 2S 2C')).toBeNull();
  });

  test('needs a run without a joker under the house rule', () => {
    const cards = 'KH KS KC 9S JK1 JS';
    const round = createPosition({ hand: `${cards} 9C`, options: { ...options, pureRun: true } });

    expect(validateMeld(round, cards)).toEqual({ code: 'openingLacksPureRun' });
  });

  test('splits a long run where that yields the run without a joker', () => {
    const cards = '8S 9S 10S JS JK1 KS';
    const round = createPosition({ hand: `${cards} 9C`, options: { ...options, pureRun: true } });

    expect(validateMeld(round, cards)).toBeNull();
  });
});

describe('when the discard must be used at once', () => {
  const options = { meldTakenCard: true };

  function takeDiscard(position) {
    const round = createPosition({ options, state: {}, ...position });
    playTestMove(rummy, round, TAKE_DISCARD_MOVE);
    return round;
  }

  test('rejects taking a card that fits nowhere', () => {
    const round = createPosition({ hand: '7H 7S 7C 9C', options, state: {} });

    expect(validateMove(round, TAKE_DISCARD_MOVE)).toEqual({ code: 'takeOnlyToMeld' });
  });

  test('rejects taking a card whose meld falls short of the opening', () => {
    const openingOptions = { ...options, openingMinimum: 40 };
    const round = createPosition({ hand: '2H 2S 9C', options: openingOptions, state: {} });

    expect(validateMove(round, TAKE_DISCARD_MOVE)).toEqual({ code: 'takeOnlyToOpen' });
  });

  test('rejects taking a card whose meld would leave no final discard', () => {
    const finalOptions = { ...options, finalDiscard: true };
    const round = createPosition({ hand: '2H 2S', options: finalOptions, state: {} });

    expect(validateMove(round, TAKE_DISCARD_MOVE)).toEqual({ code: 'takeOnlyToMeld' });
  });

  test('rejects a discard before the taken card is used', () => {
    const round = takeDiscard({ hand: '2H 2S 9C' });

    expect(validateMove(round, createPlayMove('9C'))).toEqual({
      code: 'mustMeldTakenCard',
      card: '2D',
    });
  });

  test('rejects another meld first, which could use up the cards that the taken one needs', () => {
    const round = takeDiscard({ hand: '2H 2S 3S 4S 9C' });

    expect(validateMeld(round, '2S 3S 4S').code).toBe('mustMeldTakenCard');
  });

  test('allows taking a card that a card in hand links to a run', () => {
    const round = takeDiscard({ hand: '7H 9C', discard: '8H', meld0: '4H 5H 6H' });

    expect(rummy.listLegalMoves(createSeatView(round, 0))).toEqual([
      createLayOffMove(['7H', '8H'], 0),
    ]);
  });

  test('allows taking a joker for a meld while another joker is in hand', () => {
    const round = createPosition({ hand: '2H 2S JK1 9C', discard: 'JK2', options, state: {} });

    expect(validateMove(round, TAKE_DISCARD_MOVE)).toBeNull();
  });

  test('allows discarding a taken joker that was used and then won back', () => {
    const round = takeDiscard({ hand: '7H', discard: 'JK1', meld0: '4H 5H 6H' });
    playTestMove(rummy, round, createLayOffMove(['JK1'], 0));
    playTestMove(rummy, round, createLayOffMove(['7H'], 0));

    expect(validateMove(round, createPlayMove('JK1'))).toBeNull();
  });
});
