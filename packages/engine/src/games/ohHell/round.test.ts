import {
  createTestRound,
  playTestCards,
  playTestMove,
  validateTestMove,
} from '../../../test/createTestRound';
import { createTrickBidMove } from '../../mechanics/trickBidding';
import { createPlayMove } from '../../round/move';
import { createSeatView } from '../../round/seatView';
import { getSeatHand, getTopCard } from '../../round/zones';
import { ohHell } from '.';
import { DEFAULT_OPTIONS, createRules, listHandSizes } from './rules';

function createRoundAfterBids(bids, options) {
  const round = createTestRound(ohHell, { options: { matchLength: 5, ...options } });
  for (const bid of bids) playTestMove(ohHell, round, createTrickBidMove(bid));
  return round;
}

function createPlayingRound(hands) {
  return createTestRound(ohHell, { hands, zones: { upcard: '9C' }, state: { bids: [0, 0, 0] } });
}

describe('the deal', () => {
  test.each([
    [3, 10],
    [5, 10],
    [6, 8],
    [7, 7],
  ])('starts %i players with %i cards', (seatCount, expectedSize) => {
    expect(getSeatHand(createTestRound(ohHell, { seatCount }), 0)).toHaveLength(expectedSize);
  });

  test('has one card fewer in the next round', () => {
    const round = createTestRound(ohHell, { context: { roundIndex: 1 } });

    expect(getSeatHand(round, 0)).toHaveLength(9);
  });

  test.each([
    ['down', [3, 2, 1]],
    ['downUp', [3, 2, 1, 2, 3]],
    ['up', [1, 2, 3]],
    ['upDown', [1, 2, 3, 2, 1]],
  ])('follows the sequence %s as %j', (handSequence, expectedSizes) => {
    const rules = createRules({ ...DEFAULT_OPTIONS, matchLength: 3, handSequence });

    expect(listHandSizes(rules, 4)).toEqual(expectedSizes);
  });

  test('shows the upcard to every seat', () => {
    expect(getTopCard(createSeatView(createTestRound(ohHell), 2), 'upcard')).toMatch(/[SHDC]$/);
  });
});

describe('the bidding', () => {
  test.each([
    [
      'bars the dealer from making the bids add up',
      [1, 1, 1],
      2,
      { code: 'bidsCannotTotal', total: 5 },
    ],
    [
      'bars the dealer from zero when the bids already add up',
      [2, 2, 1],
      0,
      { code: 'bidsCannotTotal', total: 5 },
    ],
    ['leaves the dealer free after an overbid', [3, 3, 0], 0, null],
    ['lets another seat make the bids add up', [2, 2], 1, null],
    ['rejects more tricks than the hand has cards', [], 6, { code: 'moveUnavailable' }],
  ])('%s', (_title, bids, bid, expectedRejection) => {
    const round = createRoundAfterBids(bids);

    expect(validateTestMove(ohHell, round, createTrickBidMove(bid))).toEqual(expectedRejection);
  });

  test('lets the dealer make the bids add up under the house rule', () => {
    const round = createRoundAfterBids([1, 1, 1], { dealerBidRestricted: false });

    expect(validateTestMove(ohHell, round, createTrickBidMove(2))).toBeNull();
  });
});

describe('the play', () => {
  test('rejects a trump when the hand holds the led suit', () => {
    const round = createPlayingRound(['KH', '2H AC', '3H']);
    playTestCards(ohHell, round, 'KH');

    const rejection = validateTestMove(ohHell, round, createPlayMove('AC'));

    expect(rejection).toEqual({ code: 'mustFollowSuit', suit: 'H' });
  });

  test('does not oblige a void seat to trump', () => {
    const round = createPlayingRound(['KH', '2D AC', '3H']);
    playTestCards(ohHell, round, 'KH');

    expect(validateTestMove(ohHell, round, createPlayMove('2D'))).toBeNull();
  });

  test('allows a trump as the first lead', () => {
    const round = createPlayingRound(['2C KH', '', '']);

    expect(validateTestMove(ohHell, round, createPlayMove('2C'))).toBeNull();
  });

  test('gives the trick to the suit of the upcard', () => {
    const round = createPlayingRound(['AH', '2C', 'AS']);

    playTestCards(ohHell, round, 'AH 2C AS');

    expect(round.state.completedTricks[0].winnerIndex).toBe(1);
  });
});
