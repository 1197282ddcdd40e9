import { createTestRound } from '../../../test/createTestRound';
import { createSuitBid, turnUpcard } from '../../mechanics/upcardBidding';
import { PASS_MOVE } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { euchre } from '.';
import { chooseEasyMove } from './bots';
import { createBidLikelihood } from './inference';
import { createAloneBid } from './legalMoves';

/** Seat 3 deals and turns up the queen of hearts. */
function chooseFor(seatIndex, hand, state = {}) {
  const hands = [0, 1, 2, 3].map((index) => (index === seatIndex ? hand : ''));
  const round = createTestRound(euchre, { hands, zones: { stock: 'QH' }, state });
  turnUpcard(round);
  return chooseEasyMove(createSeatView(round, seatIndex));
}

test('Easy orders a borderline hand up to its partner', () => {
  expect(chooseFor(1, 'JD 9H AS 9C 10C')).toEqual(createSuitBid('H'));
});

test('Easy does not order the same hand up to an opponent', () => {
  expect(chooseFor(0, 'JD 9H AS 9C 10C')).toEqual(PASS_MOVE);
});

test('Easy goes alone with both bowers and two more trumps', () => {
  expect(chooseFor(0, 'JH JD AH KH AS')).toEqual(createAloneBid('H'));
});

test('Easy calls its best suit as a stuck dealer', () => {
  expect(chooseFor(3, 'KS 9S 9H 9D 10C', { passCount: 7 })).toEqual(createSuitBid('S'));
});

test('Easy discards a singleton so that it can trump the suit', () => {
  const state = { contract: { makerIndex: 3, trump: 'H', isAlone: false }, isDiscarding: true };

  expect(chooseFor(3, 'JD AS KC 9D 10D', state).cards).toEqual(['KC']);
});

describe('Hard infers that', () => {
  /** Returns the likelihood that seat 0 holds `hand`, as seat 1 sees the bidding. */
  function rateFirstHand(hand, state) {
    const round = createTestRound(euchre, {
      hands: [hand, '', '', ''],
      zones: { stock: 'QH' },
      state,
    });
    turnUpcard(round);
    return createBidLikelihood(createSeatView(round, 1))(round);
  }

  test('a seat that passed has no strong trumps', () => {
    expect(rateFirstHand('JH JD AH KH AS', { passCount: 1 })).toBeLessThan(0.01);
  });

  test('a seat that ordered the upcard up has some trumps', () => {
    const state = { contract: { makerIndex: 0, trump: 'H', isAlone: false }, isDiscarding: true };

    expect(rateFirstHand('9S 10S 9C 10C 9D', state)).toBeLessThan(0.01);
  });

  test('a weak hand explains a pass', () => {
    expect(rateFirstHand('9S 10S 9C 10C 9D', { passCount: 1 })).toBeGreaterThan(0.99);
  });
});
